import {isPerformanceSource} from 'domain/models/expectedPower';
import {HOUR_MS, type EpochMs} from 'domain/time';

import type {RuleSample} from './evaluateRule';

/** The shortfall in the interval that ends at `ts`. */
export interface LossStep {
  ts: EpochMs;
  lostEnergyKwh: number;
}

/** Adds two energies, of which null is unknown. */
export function addEnergyKwh(totalKwh: number | null, addedKwh: number | null): number | null {
  return addedKwh === null ? totalKwh : (totalKwh ?? 0) + addedKwh;
}

/**
 * Returns a step for each power sample whose expectation may enter a loss and that follows no gap.
 * `previousTs` is the time of the sample before the first.
 */
export function listLossSteps(
  samples: readonly RuleSample[],
  previousTs: EpochMs,
  gapLimitMs: number,
): LossStep[] {
  const steps: LossStep[] = [];
  samples.forEach(({ts, value, expected, isCurtailed}, index) => {
    const intervalMs = ts - (index === 0 ? previousTs : samples[index - 1].ts);
    if (
      expected !== null &&
      isPerformanceSource(expected.source) &&
      !isCurtailed &&
      intervalMs <= gapLimitMs
    ) {
      const shortfallKw = Math.max(0, expected.expectedPowerKw - Math.max(0, value));
      steps.push({ts, lostEnergyKwh: (shortfallKw * intervalMs) / HOUR_MS});
    }
  });
  return steps;
}

/** Returns a function that sums the steps up to and including a time, each step in one call only. */
export function createLossReader(steps: readonly LossStep[]): (ts: EpochMs) => number | null {
  let index = 0;
  return ts => {
    let totalKwh: number | null = null;
    for (; index < steps.length && steps[index].ts <= ts; index++) {
      totalKwh = addEnergyKwh(totalKwh, steps[index].lostEnergyKwh);
    }
    return totalKwh;
  };
}
