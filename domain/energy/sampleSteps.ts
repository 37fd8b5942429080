import {calculateGapLimitMs, MIN_GAP_LIMIT_MS} from 'domain/readings/gapLimit';
import type {Series} from 'domain/readings/metrics';
import {DAY_MS, getLocalDate, getLocalDayRange, HOUR_MS, type EpochMs, type UtcOffsets} from 'domain/time';

import {spreadEnergy, type Step} from './steps';

/** The usual interval is taken from this many intervals on each side, so that it follows a change of logger. */
const NEIGHBOUR_INTERVAL_COUNT = 3;
/** How many samples of a counter on each side of a time decide its energy then. */
export const CONTEXT_SAMPLE_COUNT = NEIGHBOUR_INTERVAL_COUNT + 1;
/** An instantaneous value is never held for longer, however sparse its series is. */
const MAX_HOLD_MS = 4 * HOUR_MS;
/** An interval longer than this multiple of the usual one has a row missing. */
const MISSING_ROW_INTERVAL_RATIO = 1.5;
/** Monthly rows are the coarsest. */
export const MAX_ENERGY_INTERVAL_MS = 32 * DAY_MS;
/** A local day is 23 to 25 hours long. */
const DAY_LENGTH_TOLERANCE_MS = 2 * HOUR_MS;

/** Returns the lower median of the intervals around the one after `times[index]`, or null if there are none. */
function getUsualIntervalMs(times: readonly EpochMs[], index: number, maxDistanceMs: number): number | null {
  const intervalsMs: number[] = [];
  const firstIndex = Math.max(0, index - NEIGHBOUR_INTERVAL_COUNT);
  const lastIndex = Math.min(times.length - 2, index + NEIGHBOUR_INTERVAL_COUNT);
  for (let other = firstIndex; other <= lastIndex; other++) {
    const distanceMs = other < index ? times[index] - times[other] : times[other + 1] - times[index + 1];
    if (other !== index && distanceMs <= maxDistanceMs) {
      intervalsMs.push(times[other + 1] - times[other]);
    }
  }
  return intervalsMs.sort((a, b) => a - b)[Math.floor((intervalsMs.length - 1) / 2)] ?? null;
}

function isGap(times: readonly EpochMs[], index: number): boolean {
  const intervalMs = times[index + 1] - times[index];
  return (
    intervalMs > MIN_GAP_LIMIT_MS &&
    intervalMs >
      Math.min(MAX_HOLD_MS, calculateGapLimitMs(getUsualIntervalMs(times, index, MAX_HOLD_MS) ?? 0))
  );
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

/** Returns the end of the interval that starts at `times[index]`. */
function getIntervalEnd(times: readonly EpochMs[], index: number, utcOffsets: UtcOffsets): EpochMs {
  const start = times[index];
  const nextStart = times[index + 1] ?? Infinity;
  const usualMs = Math.min(
    getUsualIntervalMs(times, index, Infinity) ?? (nextStart - start <= HOUR_MS ? HOUR_MS : MIN_GAP_LIMIT_MS),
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
