import {DEFAULT_OFFLINE_TIMEOUT_MIN} from 'domain/assets/types';
import {formatDuration, formatRecentTime, formatUtcOffset} from 'domain/format/dates';
import {
  DAY_MS,
  getUtcOffsetMin,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type EpochMs,
  type UtcOffsets,
} from 'domain/time';

const JUST_NOW_MS = 10 * SECOND_MS;

export interface DataTime {
  now: EpochMs;
  /** The time that the data describes: `now` while it follows the server, else that of its last update. */
  asOf: EpochMs;
  isConnected: boolean;
}

/** True while a reading taken at `time` may be called live. */
export function isCurrent(
  time: EpochMs | null,
  now: EpochMs,
  timeoutMin = DEFAULT_OFFLINE_TIMEOUT_MIN,
): boolean {
  return time !== null && now - time <= timeoutMin * MINUTE_MS;
}

/** "just now", "20 s ago", "48 min ago" or "3 h ago"; the date and time after 24 h. */
export function formatAge(utcOffsets: UtcOffsets, time: EpochMs, now: EpochMs): string {
  const ageMs = now - time;
  if (ageMs < JUST_NOW_MS) {
    return 'just now';
  }
  if (ageMs >= DAY_MS) {
    return formatRecentTime(utcOffsets, time, now);
  }
  return `${formatDuration(ageMs < HOUR_MS ? ageMs : ageMs - (ageMs % HOUR_MS))} ago`;
}

/** "Last updated 14:12 (48 min ago)." */
export function formatLastUpdated(utcOffsets: UtcOffsets, time: EpochMs, now: EpochMs): string {
  const age = now - time < DAY_MS ? ` (${formatAge(utcOffsets, time, now)})` : '';
  return `Last updated ${formatRecentTime(utcOffsets, time, now)}${age}.`;
}

/** Says that times are the site's, or returns null when the phone's clock agrees with it. */
export function describeSiteTime(
  siteOffsets: UtcOffsets,
  phoneOffsets: UtcOffsets,
  now: EpochMs,
): string | null {
  const offsetMin = getUtcOffsetMin(siteOffsets, now);
  return offsetMin === getUtcOffsetMin(phoneOffsets, now)
    ? null
    : `Site time (${formatUtcOffset(offsetMin)})`;
}
