import {memoize} from './memoize';

/** Milliseconds since 1970-01-01T00:00:00Z. Every stored point in time has this type. */
export type EpochMs = number;

/** A calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The half-open interval from `start` up to, but not including, `end`. */
export interface TimeRange {
  start: EpochMs;
  end: EpochMs;
}

export interface UtcOffsetChange {
  from: EpochMs;
  offsetMin: number;
}

/**
 * A time zone as its offset changes in ascending order; the first also applies before its `from`.
 * The server derives it from the IANA zone, because Hermes's `Intl` is unreliable for time zones.
 */
export type UtcOffsets = readonly UtcOffsetChange[];

export function getUtcOffsetMin(utcOffsets: UtcOffsets, time: EpochMs): number {
  let index = utcOffsets.length - 1;
  while (index > 0 && utcOffsets[index].from > time) {
    index--;
  }
  return utcOffsets[index].offsetMin;
}

/** Shifts `time` so that its UTC fields read as the local wall clock. */
export function toWallClockMs(utcOffsets: UtcOffsets, time: EpochMs): number {
  return time + getUtcOffsetMin(utcOffsets, time) * MINUTE_MS;
}

/** The inverse of `toWallClockMs`. A time that an offset change skips or repeats gives one of its two readings. */
export function fromWallClockMs(utcOffsets: UtcOffsets, wallClockMs: number): EpochMs {
  const estimate = wallClockMs - getUtcOffsetMin(utcOffsets, wallClockMs) * MINUTE_MS;
  return wallClockMs - getUtcOffsetMin(utcOffsets, estimate) * MINUTE_MS;
}

/** Returns the latest multiple of `unitMs` that is not after `time`. */
export function floorTime(time: EpochMs, unitMs: number): EpochMs {
  return Math.floor(time / unitMs) * unitMs;
}

// Ingest converts the same few dates for every series of every asset.
const formatDayNumber = memoize((dayNumber: number) =>
  new Date(dayNumber * DAY_MS).toISOString().slice(0, 10),
);
const parseDate = memoize((date: IsoDate) => Date.parse(`${date}T00:00:00Z`));

export function getUtcDate(time: EpochMs): IsoDate {
  return formatDayNumber(Math.floor(time / DAY_MS));
}

export function getUtcDayStart(date: IsoDate): EpochMs {
  return parseDate(date);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(getUtcDayStart(date) + dayCount * DAY_MS);
}

/** Returns 0 for equal dates, and a negative number when `lastDate` is the earlier one. */
export function countDaysBetween(firstDate: IsoDate, lastDate: IsoDate): number {
  return (getUtcDayStart(lastDate) - getUtcDayStart(firstDate)) / DAY_MS;
}

/** Returns every date from `firstDate` to `lastDate`, both included. */
export function listDates(firstDate: IsoDate, lastDate: IsoDate): IsoDate[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({length: Math.max(0, dayCount)}, (_, index) => addDays(firstDate, index));
}

export function getLocalDate(utcOffsets: UtcOffsets, time: EpochMs): IsoDate {
  return getUtcDate(toWallClockMs(utcOffsets, time));
}

/** Returns the first instant of the local `date`, also where an offset change skips or repeats midnight. */
export function getLocalDayStart(utcOffsets: UtcOffsets, date: IsoDate): EpochMs {
  const midnight = getUtcDayStart(date);
  const startByEarlierOffset = midnight - getUtcOffsetMin(utcOffsets, midnight - DAY_MS) * MINUTE_MS;
  const startByLaterOffset = midnight - getUtcOffsetMin(utcOffsets, midnight + DAY_MS) * MINUTE_MS;
  const earliestStart = Math.min(startByEarlierOffset, startByLaterOffset);
  return getLocalDate(utcOffsets, earliestStart) === date
    ? earliestStart
    : Math.max(startByEarlierOffset, startByLaterOffset);
}

export function getLocalDayRange(utcOffsets: UtcOffsets, date: IsoDate): TimeRange {
  return {start: getLocalDayStart(utcOffsets, date), end: getLocalDayStart(utcOffsets, addDays(date, 1))};
}
