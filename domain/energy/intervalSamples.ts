import type {Series} from 'domain/readings/metrics';
import {MIN_GAP_LIMIT_MS} from 'domain/readings/gapLimit';
import {calculateMedian} from 'domain/statistics';
import {
  floorTime,
  getLocalDate,
  getLocalDayRange,
  HOUR_MS,
  MINUTE_MS,
  type EpochMs,
  type UtcOffsets,
} from 'domain/time';

import {MISSING_ROW_INTERVAL_RATIO} from './sampleSteps';
import type {StepFunction} from './steps';

/** Appends an interval's energy, or adds it to the previous interval if both start in the same minute. */
export function appendIntervalEnergy({times, values}: Series, start: EpochMs, energyKwh: number): void {
  if (times.length > 0 && floorTime(start, MINUTE_MS) <= times[times.length - 1]) {
    values[values.length - 1] += energyKwh;
  } else {
    times.push(start);
    values.push(energyKwh);
  }
}

/**
 * Returns interval energy with the same daily totals as the power `steps`. An interval has no stored end,
 * so a step is split at local midnight, and wherever it is long enough to be taken for a missing row.
 */
export function toIntervalSeries(steps: StepFunction, utcOffsets: UtcOffsets): Series {
  const series: Series = {times: [], values: []};
  if (steps.length === 0) {
    return series;
  }
  const usualMs = Math.max(MIN_GAP_LIMIT_MS, calculateMedian(steps.map(({start, end}) => end - start)));
  let dayEnd = -Infinity;
  for (const step of steps) {
    for (let {start} = step; start < step.end;) {
      if (start >= dayEnd) {
        dayEnd = getLocalDayRange(utcOffsets, getLocalDate(utcOffsets, start)).end;
      }
      const limit = Math.min(step.end, dayEnd);
      const end =
        limit - start > usualMs * MISSING_ROW_INTERVAL_RATIO ? floorTime(start + usualMs, MINUTE_MS) : limit;
      appendIntervalEnergy(series, start, (step.value * (end - start)) / HOUR_MS);
      start = end;
    }
  }
  return series;
}
