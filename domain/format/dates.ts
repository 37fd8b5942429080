import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import {
  DAY_MS,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toWallClockMs,
  type EpochMs,
  type IsoDate,
  type UtcOffsets,
} from 'domain/time';

import type {Quantity} from './numbers';

dayjs.extend(utc);

/** Writes `time` on the wall clock of `utcOffsets`, with a dayjs `pattern`. */
export function formatLocal(utcOffsets: UtcOffsets, time: EpochMs, pattern: string): string {
  return dayjs.utc(toWallClockMs(utcOffsets, time)).format(pattern);
}

/** "14:05" */
export function formatTime(utcOffsets: UtcOffsets, time: EpochMs): string {
  return formatLocal(utcOffsets, time, 'HH:mm');
}

/** "9 Jan 2027" */
export function formatDate(utcOffsets: UtcOffsets, time: EpochMs): string {
  return formatIsoDate(getLocalDate(utcOffsets, time));
}

/** "9 Jan 2027, 14:05" */
export function formatDateTime(utcOffsets: UtcOffsets, time: EpochMs): string {
  return `${formatDate(utcOffsets, time)}, ${formatTime(utcOffsets, time)}`;
}

export function formatIsoDate(date: IsoDate, pattern = 'D MMM YYYY'): string {
  return dayjs.utc(date).format(pattern);
}

/** Leaves out what `time` shares with `now`: "14:05", "9 Jan, 14:05" or "9 Jan 2026, 14:05". */
export function formatRecentTime(utcOffsets: UtcOffsets, time: EpochMs, now: EpochMs): string {
  const date = getLocalDate(utcOffsets, time);
  const today = getLocalDate(utcOffsets, now);
  if (date === today) {
    return formatTime(utcOffsets, time);
  }
  return date.slice(0, 4) === today.slice(0, 4)
    ? formatLocal(utcOffsets, time, 'D MMM, HH:mm')
    : formatDateTime(utcOffsets, time);
}

/** Writes the two largest units: "40 s", "48 min", "2 h 15 min" or "3 d 4 h". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  }
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const parts = days > 0 ? [`${days} d`, `${hours} h`] : [`${hours} h`, `${minutes} min`];
  return parts.filter(part => !part.startsWith('0')).join(' ');
}

/** "UTC", "UTC+5:30" or "UTC−5" */
export function formatUtcOffset(offsetMin: number): string {
  if (offsetMin === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  return `UTC${offsetMin > 0 ? '+' : '−'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** "48 min", "2:15 h" or "3.5 d". A negative duration is "0 min". */
export function toDurationQuantity(durationMs: number): Quantity {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  if (durationMs < HOUR_MS) {
    return {value: String(minuteCount), unit: 'min'};
  }
  return durationMs < 2 * DAY_MS
    ? {value: `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`, unit: 'h'}
    : {value: (durationMs / DAY_MS).toFixed(1), unit: 'd'};
}
