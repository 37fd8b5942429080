import {calculateMedian} from 'domain/statistics';
import {MINUTE_MS, type EpochMs} from 'domain/time';

export const MIN_GAP_LIMIT_MS = 15 * MINUTE_MS;
const GAP_LIMIT_INTERVAL_RATIO = 2.5;

export function calculateGapLimitMs(usualIntervalMs: number): number {
  return Math.max(MIN_GAP_LIMIT_MS, usualIntervalMs * GAP_LIMIT_INTERVAL_RATIO);
}

/** Returns the longest time between two of the ascending `times` that is not a gap. */
export function getGapLimitMs(times: readonly EpochMs[]): number {
  const intervalsMs = times.slice(1).map((ts, index) => ts - times[index]);
  const usualIntervalMs = intervalsMs.length > 0 ? calculateMedian(intervalsMs) : 0;
  return calculateGapLimitMs(usualIntervalMs);
}
