import type {CounterKind} from 'domain/assets/types';
import {isPlausibleRise} from 'domain/energy/counter';
import type {Series} from 'domain/readings/metrics';
import {calculateMedian} from 'domain/statistics';
import {DAY_MS, HOUR_MS} from 'domain/time';

import {normaliseName} from './csv/headers';

/** Fewer changes than this in one direction can be chance. */
const MIN_PATTERN_CHANGE_COUNT = 10;
/** Energy per interval falls about as often as it rises; a counter only when it resets or glitches. */
const MIN_INTERVAL_FALL_RATIO = 0.3;
const MAX_LIFETIME_FALL_RATIO = 0.05;
/** A local day is 23 to 25 hours long. */
const MIN_DAY_MS = 22 * HOUR_MS;

const STATED_KINDS: [RegExp, CounterKind][] = [
  [/\blifetime\b/, 'lifetime'],
  [/\bdaily counter\b/, 'daily'],
  [/\bper (interval|day)\b/, 'interval'],
];

export function isDailyOrCoarser(intervalMs: number): boolean {
  return intervalMs >= MIN_DAY_MS;
}

/** Zeros are left out: they are night in an interval series, and a dropout or a reset in a counter. */
function countChanges(positiveValues: readonly number[]): {
  changeCount: number;
  fallCount: number;
  resetCount: number;
} {
  const counts = {changeCount: 0, fallCount: 0, resetCount: 0};
  for (let index = 1; index < positiveValues.length; index++) {
    const ratio = positiveValues[index] / positiveValues[index - 1];
    counts.changeCount += Number(ratio !== 1);
    counts.fallCount += Number(ratio < 1);
    counts.resetCount += Number(ratio < 0.5);
  }
  return counts;
}

/**
 * Tells how a column of energy in kWh counts, by its name or else by how its values rise and fall. Returns
 * null where two kinds fit, as for one morning's rising values. `intervalMs` is the usual time between rows.
 */
export function detectCounterKind(
  name: string,
  {times, values}: Series,
  intervalMs: number,
  capacityKw: number,
): CounterKind | null {
  const statedKind = STATED_KINDS.find(([pattern]) => pattern.test(normaliseName(name)))?.[1];
  const positiveValues = values.filter(value => value > 0);
  if (statedKind !== undefined || positiveValues.length === 0) {
    return statedKind ?? 'interval';
  }
  const {changeCount, fallCount, resetCount} = countChanges(positiveValues);
  const fallRatio = changeCount === 0 ? 0 : fallCount / changeCount;
  const hasPattern = changeCount >= MIN_PATTERN_CHANGE_COUNT;
  const usualValue = calculateMedian(positiveValues);
  const fitsDuration = (durationMs: number): boolean =>
    isPlausibleRise({ts: 0, value: 0}, {ts: durationMs, value: usualValue}, capacityKw);
  const dayCount = (times[times.length - 1] - times[0]) / DAY_MS;

  if (fallRatio >= MIN_INTERVAL_FALL_RATIO || changeCount === 0) {
    const hasEvidence = hasPattern || fallCount !== 1 || resetCount === 0 || isDailyOrCoarser(intervalMs);
    return hasPattern || (hasEvidence && fitsDuration(intervalMs)) ? 'interval' : null;
  }
  if (!isDailyOrCoarser(intervalMs) && resetCount > 0 && resetCount >= dayCount / 3) {
    // A daily counter falls once a day, and from its highest value.
    const resetsOnly = resetCount >= fallCount * 0.8 && resetCount <= dayCount + 1;
    return resetsOnly && hasPattern && fitsDuration(DAY_MS) ? 'daily' : null;
  }
  const isTooLarge = !fitsDuration(Math.max(DAY_MS, intervalMs));
  const risesAcrossDays = hasPattern && dayCount >= 2 && fallRatio <= MAX_LIFETIME_FALL_RATIO;
  return (isTooLarge && fallRatio <= MAX_LIFETIME_FALL_RATIO) || risesAcrossDays ? 'lifetime' : null;
}
