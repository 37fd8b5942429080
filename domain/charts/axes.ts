import {formatIsoDate, formatTime} from 'domain/format/dates';
import {formatSetting} from 'domain/format/numbers';
import {
  DAY_MS,
  getLocalDate,
  getLocalDayStart,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  toWallClockMs,
  type EpochMs,
  type IsoDate,
  type TimeRange,
  type UtcOffsets,
} from 'domain/time';

import {calculateRoundStep} from './roundStep';
import type {ValueDomain} from './types';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const CLOCK_STEPS_MS = [0.25, 0.5, 1, 2, 3, 6, 12].map(hours => hours * HOUR_MS);
/** The longest ranges whose ticks are times of day, weekdays, days and months. */
const MAX_CLOCK_SPAN_MS = 2 * DAY_MS;
const MAX_WEEKDAY_SPAN_MS = 8 * DAY_MS;
const MAX_DAY_SPAN_MS = 100 * DAY_MS;
const MAX_MONTH_SPAN_MS = 3 * 365 * DAY_MS;

export interface TimeTick {
  ts: EpochMs;
  label: string;
}

/** Returns round limits around `values`, at least `minSpan` apart. */
export function calculateValueDomain(values: readonly number[], minSpan = 0): ValueDomain {
  const lowest = values.length > 0 ? Math.min(...values) : 0;
  const highest = values.length > 0 ? Math.max(...values) : 0;
  const padding = Math.max(0, minSpan - (highest - lowest)) / 2;
  const [min, max] = [lowest - padding, highest + padding];
  if (min === max) {
    return [min === 0 ? 0 : min - 1, max + 1];
  }
  const step = calculateRoundStep(max - min);
  // A standby draw just below zero must not cost the chart a whole step.
  const isStandbyDraw = min < 0 && -min < step / 10;
  return [isStandbyDraw ? min : Math.floor(min / step) * step, Math.ceil(max / step) * step];
}

/** Every tick of `domain` has the same suffix, which its largest magnitude decides. */
export function formatValueTick(value: number, [min, max]: ValueDomain): string {
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  if (value === 0 || magnitude < 10_000) {
    return formatSetting(value);
  }
  return magnitude < 1_000_000 ? `${formatSetting(value / 1000)}k` : `${formatSetting(value / 1_000_000)}M`;
}

function listClockTicks({start, end}: TimeRange, utcOffsets: UtcOffsets, maxCount: number): TimeTick[] {
  const stepMs = CLOCK_STEPS_MS.find(step => (end - start) / step <= maxCount) ?? DAY_MS;
  const ticks: TimeTick[] = [];
  for (let ts = Math.ceil(start / QUARTER_HOUR_MS) * QUARTER_HOUR_MS; ts <= end; ts += QUARTER_HOUR_MS) {
    if (toWallClockMs(utcOffsets, ts) % stepMs === 0) {
      ticks.push({ts, label: formatTime(utcOffsets, ts)});
    }
  }
  return ticks;
}

function selectDateFormat(spanMs: number): {dateSuffix: string; pattern: string} {
  if (spanMs <= MAX_DAY_SPAN_MS) {
    return {dateSuffix: '', pattern: spanMs <= MAX_WEEKDAY_SPAN_MS ? 'ddd D' : 'D MMM'};
  }
  return spanMs <= MAX_MONTH_SPAN_MS
    ? {dateSuffix: '-01', pattern: 'MMM ’YY'}
    : {dateSuffix: '-01-01', pattern: 'YYYY'};
}

/** Returns about `maxCount` ticks at most, on round local times or at the start of local days. */
export function listTimeTicks(range: TimeRange, utcOffsets: UtcOffsets, maxCount: number): TimeTick[] {
  const spanMs = range.end - range.start;
  if (spanMs <= MAX_CLOCK_SPAN_MS) {
    return listClockTicks(range, utcOffsets, maxCount);
  }
  const {dateSuffix, pattern} = selectDateFormat(spanMs);
  const isTickDate = (date: IsoDate): boolean =>
    date.endsWith(dateSuffix) && getLocalDayStart(utcOffsets, date) >= range.start;
  const dates = listDates(getLocalDate(utcOffsets, range.start), getLocalDate(utcOffsets, range.end)).filter(
    isTickDate,
  );
  const stride = Math.ceil(dates.length / maxCount);
  return dates
    .filter((_, index) => index % stride === 0)
    .map(date => ({ts: getLocalDayStart(utcOffsets, date), label: formatIsoDate(date, pattern)}));
}
