import {formatDuration, formatTime} from 'domain/format/dates';
import {
  DAY_MS,
  floorTime,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  toWallClockMs,
  type EpochMs,
  type UtcOffsets,
} from 'domain/time';
import {checkProximity, type QrCodeResult} from 'domain/visits/checkIn';
import {calculateDistanceM} from 'domain/visits/geofence';
import {MAX_FIX_ACCURACY_M} from 'domain/visits/limits';
import type {LocationFix} from 'domain/visits/locationFix';
import type {CheckInMethod, Geofence} from 'domain/visits/types';
import type {Option} from 'src/components/common';
import {formatDistance} from 'src/components/visits/visitLabels';
import type {IconName, Tone} from 'src/theme';

export const METHOD_OPTIONS: Option<CheckInMethod>[] = [
  {value: 'qr', label: 'QR code'},
  {value: 'proximity', label: 'Proximity'},
  {value: 'none', label: 'None'},
];

export const METHOD_HINTS: Record<CheckInMethod, string> = {
  qr: 'Scan the Fieldwatt code that’s put up on the site.',
  proximity: 'Check in from within the circle on the map.',
  none: 'The visit will be marked unverified.',
};

export const SCAN_ERRORS: Record<Exclude<QrCodeResult, 'match'>, string> = {
  other_site: 'This code belongs to another site',
  not_a_site_code: 'This isn’t a Fieldwatt check-in code',
};

/** A duration from the check-in, or `HH:mm` on the site's clock. */
export type PlannedEnd = number | string;

export const DEFAULT_PLANNED_END: PlannedEnd = 2 * HOUR_MS;

export const DURATION_OPTIONS: Option<PlannedEnd>[] = [
  30 * MINUTE_MS,
  HOUR_MS,
  2 * HOUR_MS,
  4 * HOUR_MS,
  8 * HOUR_MS,
].map(durationMs => ({value: durationMs, label: formatDuration(durationMs)}));

/** A time of day means its next occurrence. */
export function resolvePlannedEnd(plannedEnd: PlannedEnd, utcOffsets: UtcOffsets, now: EpochMs): EpochMs {
  const minuteStart = floorTime(now, MINUTE_MS);
  if (typeof plannedEnd === 'number') {
    return minuteStart + plannedEnd;
  }
  const [hours, minutes] = plannedEnd.split(':').map(Number);
  const delayMs = hours * HOUR_MS + minutes * MINUTE_MS - (toWallClockMs(utcOffsets, minuteStart) % DAY_MS);
  return minuteStart + (delayMs > 0 ? delayMs : delayMs + DAY_MS);
}

export function formatPlannedEnd(utcOffsets: UtcOffsets, time: EpochMs, now: EpochMs): string {
  const isToday = getLocalDate(utcOffsets, time) === getLocalDate(utcOffsets, now);
  return `${formatTime(utcOffsets, time)}${isToday ? '' : ' tomorrow'}`;
}

export interface PositionStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** Why a proximity check-in is not possible; null when it is. */
  refusal: string | null;
}

export function describePosition(geofence: Geofence, fix: LocationFix | null): PositionStatus {
  if (fix === null) {
    return {
      icon: 'location-searching',
      tone: 'neutral',
      title: 'Finding your position…',
      detail: 'It’s quickest outdoors.',
      refusal: 'Waiting for your position',
    };
  }
  const distance = formatDistance(calculateDistanceM(geofence, fix));
  const detail = `${distance} from the site’s pin · accurate to ${formatDistance(Math.abs(fix.accuracyM))}`;
  switch (checkProximity(geofence, fix)) {
    case 'within':
      return {icon: 'my-location', tone: 'ok', title: 'You’re on site', detail, refusal: null};
    case 'too_far':
      return {
        icon: 'near-me',
        tone: 'warning',
        title: 'You’re not on site yet',
        detail,
        refusal: `Move to within ${formatDistance(geofence.radiusM)} of the site`,
      };
    case 'inaccurate':
      return {
        icon: 'location-searching',
        tone: 'warning',
        title: 'Waiting for a better position…',
        detail,
        refusal: `Needs a position accurate to ${formatDistance(MAX_FIX_ACCURACY_M)}`,
      };
  }
}
