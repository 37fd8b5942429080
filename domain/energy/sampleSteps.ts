import {calculateGapLimitMs, MIN_GAP_LIMIT_MS} from 'domain/readings/gapLimit';
import type {Series} from 'domain/readings/metrics';
import {
  DAY_MS,
  getLocalDate,
  getLocalDayRange,
  HOUR_MS,
  MINUTE_MS,
  type EpochMs,
  type UtcOffsets,
} from 'domain/time';

import {spreadEnergy, type Step} from './steps';

/** The intervals on one side of a sample that tell its usual interval. */
interface Neighbourhood {
  intervalCount: number;
  maxDistanceMs: number;
}

/** A side with fewer intervals shows no pattern of its own. */
const MIN_SIDE_INTERVAL_COUNT = 3;
const POWER_NEIGHBOURHOOD: Neighbourhood = {intervalCount: 12, maxDistanceMs: 8 * HOUR_MS};
const ENERGY_NEIGHBOURHOOD: Neighbourhood = {intervalCount: MIN_SIDE_INTERVAL_COUNT, maxDistanceMs: Infinity};
/** How many samples of a counter on each side of a time decide its energy then. */
export const CONTEXT_SAMPLE_COUNT = ENERGY_NEIGHBOURHOOD.intervalCount + 1;
const REGULAR_TOLERANCE_MS = MINUTE_MS;
/** An instantaneous value is never held for longer, however sparse its series is. */
const MAX_HOLD_MS = 4 * HOUR_MS;
/** An interval longer than this multiple of the usual one has a row missing. */
export const MISSING_ROW_INTERVAL_RATIO = 1.5;
/** Monthly rows are the coarsest. */
export const MAX_ENERGY_INTERVAL_MS = 32 * DAY_MS;
/** A local day is 23 to 25 hours long. */
const DAY_LENGTH_TOLERANCE_MS = 2 * HOUR_MS;

/** Returns the intervals from `times[index]` onwards in `direction`. */
function listSideIntervalsMs(
  times: readonly EpochMs[],
  index: number,
  direction: 1 | -1,
  {intervalCount, maxDistanceMs}: Neighbourhood,
): number[] {
  const intervalsMs: number[] = [];
  for (let next = index + direction; next >= 0 && next < times.length; next += direction) {
    if (intervalsMs.length === intervalCount || Math.abs(times[next] - times[index]) > maxDistanceMs) {
      break;
    }
    intervalsMs.push(Math.abs(times[next] - times[next - direction]));
  }
  return intervalsMs;
}

/** Lost readings only lengthen intervals, so a logger's own interval is among the shorter ones. */
function getLowerQuartile(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 4)];
}

/**
 * Returns the usual interval around the one after `times[index]`, or null without neighbours. Each side is
 * judged by itself, so that hourly history stays whole up to where a faster logger takes over.
 */
function getUsualIntervalMs(
  times: readonly EpochMs[],
  index: number,
  neighbourhood: Neighbourhood,
): number | null {
  const sides = [
    listSideIntervalsMs(times, index, -1, neighbourhood),
    listSideIntervalsMs(times, index + 1, 1, neighbourhood),
  ];
  const fullSides = sides.filter(side => side.length >= MIN_SIDE_INTERVAL_COUNT);
  const patterns = fullSides.length > 0 ? fullSides : [sides.flat()];
  return patterns[0].length > 0 ? Math.max(...patterns.map(getLowerQuartile)) : null;
}

/** Tells whether the interval after `times[index]` is one of three in a row that are equally long. */
function isRegular(times: readonly EpochMs[], index: number): boolean {
  const intervalMs = times[index + 1] - times[index];
  const isEqual = (offset: number): boolean =>
    Math.abs(times[index + offset + 1] - times[index + offset] - intervalMs) <= REGULAR_TOLERANCE_MS;
  return (isEqual(-1) && (isEqual(-2) || isEqual(1))) || (isEqual(1) && isEqual(2));
}

function isGap(times: readonly EpochMs[], index: number): boolean {
  const intervalMs = times[index + 1] - times[index];
  if (intervalMs <= MIN_GAP_LIMIT_MS) {
    return false;
  }
  const usualIntervalMs = isRegular(times, index)
    ? intervalMs
    : getUsualIntervalMs(times, index, POWER_NEIGHBOURHOOD);
  return intervalMs > Math.min(MAX_HOLD_MS, calculateGapLimitMs(usualIntervalMs ?? 0));
}

/**
 * Holds each sample of an instantaneous metric until the next one, unless a gap follows it. Unlike the
 * trapezoidal rule, this is exact for interval means and for loggers that report on change. NaN is unknown.
 */
export function holdSamples(series: Series | undefined): Step[] {
  const {times = [], values = []} = series ?? {};
  const steps: Step[] = [];
  for (let index = 0; index < times.length - 1; index++) {
    if (!isGap(times, index) && !Number.isNaN(values[index])) {
      steps.push({start: times[index], end: times[index + 1], value: values[index]});
    }
  }
  return steps;
}

/** Tells whether the interval after `times[index]` is no longer than any of a full side before it. */
function isNoLongerThanPrevious(times: readonly EpochMs[], index: number): boolean {
  const intervalMs = times[index + 1] - times[index];
  for (let previous = index - ENERGY_NEIGHBOURHOOD.intervalCount; previous < index; previous++) {
    if (previous < 0 || times[previous + 1] - times[previous] < intervalMs) {
      return false;
    }
  }
  return true;
}

/** Returns the end of the interval that starts at `times[index]`. */
function getIntervalEnd(times: readonly EpochMs[], index: number, utcOffsets: UtcOffsets): EpochMs {
  const start = times[index];
  const nextStart = times[index + 1] ?? Infinity;
  // Most intervals are as long as those before them, and then the usual one is no shorter.
  if (nextStart - start <= MAX_ENERGY_INTERVAL_MS && isNoLongerThanPrevious(times, index)) {
    return nextStart;
  }
  const usualMs = Math.min(
    getUsualIntervalMs(times, index, ENERGY_NEIGHBOURHOOD) ??
      (nextStart - start <= HOUR_MS ? HOUR_MS : MIN_GAP_LIMIT_MS),
    MAX_ENERGY_INTERVAL_MS,
  );
  if (nextStart - start <= Math.min(usualMs * MISSING_ROW_INTERVAL_RATIO, MAX_ENERGY_INTERVAL_MS)) {
    return nextStart;
  }
  if (usualMs > DAY_MS + DAY_LENGTH_TOLERANCE_MS) {
    return Math.min(nextStart, start + usualMs);
  }
  // An assumed end must not move energy into the next day.
  const dayEnd = getLocalDayRange(utcOffsets, getLocalDate(utcOffsets, start)).end;
  const isDailyRow = usualMs >= DAY_MS - DAY_LENGTH_TOLERANCE_MS;
  return Math.min(nextStart, dayEnd, isDailyRow ? dayEnd : start + usualMs);
}

/** Returns the mean power of each interval. A sample's time is the start of its interval. */
export function spreadIntervalEnergy({times, values}: Series, utcOffsets: UtcOffsets): Step[] {
  return times.map((start, index) =>
    spreadEnergy(start, getIntervalEnd(times, index, utcOffsets), values[index]),
  );
}
