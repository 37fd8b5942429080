import {calculateMedian} from 'domain/statistics';
import {MINUTE_MS, type EpochMs} from 'domain/time';

export const MIN_GAP_LIMIT_MS = 15 * MINUTE_MS;
const GAP_LIMIT_INTERVAL_RATIO = 2.5;

/** Returns the median time between the ascending `times`, or 0 for fewer than two. */
export function calculateMedianIntervalMs(times: readonly EpochMs[]): number {
  return times.length > 1 ? calculateMedian(times.slice(1).map((ts, index) => ts - times[index])) : 0;
}

export function calculateGapLimitMs(usualIntervalMs: number): number {
  return Math.max(MIN_GAP_LIMIT_MS, usualIntervalMs * GAP_LIMIT_INTERVAL_RATIO);
}

/** Returns the longest time between two of the ascending `times` that is not a gap. */
export function getGapLimitMs(times: readonly EpochMs[]): number {
  let longIntervalCount = 0;
  for (let index = 1; index < times.length; index++) {
    longIntervalCount += calculateGapLimitMs(times[index] - times[index - 1]) > MIN_GAP_LIMIT_MS ? 1 : 0;
  }
  // Then the median is short too, which saves sorting the intervals of most series.
  if (longIntervalCount === 0 || longIntervalCount * 2 < times.length - 1) {
    return MIN_GAP_LIMIT_MS;
  }
  return calculateGapLimitMs(calculateMedianIntervalMs(times));
}
