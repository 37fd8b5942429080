import {formatDuration, formatRecentTime} from 'domain/format/dates';
import {formatNumber} from 'domain/format/numbers';
import {getLocalDate, HOUR_MS, MINUTE_MS, SECOND_MS, type EpochMs} from 'domain/time';
import type {CheckInMethod, Visit} from 'domain/visits/types';
import {getVisitUtcOffsets} from 'domain/visits/visit';
import type {IconName, Tone} from 'src/theme';

export interface VisitBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const CHECK_IN_LABELS: Record<CheckInMethod, string> = {
  qr: 'Checked in by QR code',
  proximity: 'Checked in by proximity',
  none: 'Checked in without proof',
};

export const UNVERIFIED_BADGE: VisitBadge = {label: 'Unverified', tone: 'neutral', icon: 'help-outline'};

export function getVerificationBadge({verification, checkInMethod}: Visit): VisitBadge {
  if (verification?.isVerified) {
    return {label: 'Verified', tone: 'ok', icon: 'verified'};
  }
  return verification === null && checkInMethod !== 'none'
    ? {label: 'Not verified yet', tone: 'warning', icon: 'schedule'}
    : UNVERIFIED_BADGE;
}

export function getStateBadge({state, trackingLoss, lastFixAt}: Visit): VisitBadge {
  if (state === 'active') {
    return trackingLoss !== null && trackingLoss.lastFixAt >= lastFixAt
      ? {label: 'Tracking lost', tone: 'warning', icon: 'location-disabled'}
      : {label: 'In progress', tone: 'info'};
  }
  return state === 'overdue' ? {label: 'Overdue', tone: 'fault'} : {label: 'Completed', tone: 'neutral'};
}

export function getElapsedMs({checkInAt, checkOutAt}: Visit, now: EpochMs): number {
  return Math.max(0, (checkOutAt ?? now) - checkInAt);
}

/** "0:42:18" */
export function formatTimer(durationMs: number): string {
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  return [
    Math.floor(durationMs / HOUR_MS),
    ...[minutes, seconds].map(part => String(part).padStart(2, '0')),
  ].join(':');
}

/** "40 m" or "2.3 km" */
export function formatDistance(distanceM: number): string {
  return distanceM < 1000
    ? `${formatNumber(distanceM)} m`
    : `${formatNumber(distanceM / 1000, distanceM < 100_000 ? 1 : 0)} km`;
}

/** "9 Jan, 14:05 · 1 h 20 min" */
export function describeVisitTime(visit: Visit, now: EpochMs): string {
  const utcOffsets = getVisitUtcOffsets(visit);
  const start = formatRecentTime(utcOffsets, visit.checkInAt, now);
  const isToday = getLocalDate(utcOffsets, visit.checkInAt) === getLocalDate(utcOffsets, now);
  return visit.state === 'active'
    ? `Since ${start}`
    : `${isToday ? 'Today, ' : ''}${start} · ${formatDuration(getElapsedMs(visit, now))}`;
}
