import {concatArrays} from 'domain/concatArrays';
import type {Sample} from 'domain/readings/metrics';
import {HOUR_MS, type EpochMs} from 'domain/time';

import {spreadEnergy, type Step} from './steps';

/** The same margin over the nameplate as ingest allows for power. */
const MAX_CAPACITY_RATIO = 3;
/** Some counters show whole kilowatt-hours only. */
const COUNTER_RESOLUTION_KWH = 1;
/** How long a counter may stay at a wrong value and still be recognised as having returned from it. */
export const MAX_GLITCH_MS = 6 * HOUR_MS;

/** Tells whether an asset of `capacityKw` can have moved its counter from `from` to `to`. */
export function isPlausibleRise(from: Sample, to: Sample, capacityKw: number): boolean {
  const riseKwh = to.value - from.value;
  const hours = (to.ts - from.ts) / HOUR_MS;
  return riseKwh >= 0 && riseKwh <= capacityKw * MAX_CAPACITY_RATIO * hours + COUNTER_RESOLUTION_KWH;
}

/**
 * A logger that cannot reach its meter often reports 0. Zeros stay only where the counter starts from
 * them: before its first value, or before a value below the previous one.
 */
export function removeDropouts(samples: readonly Sample[]): Sample[] {
  const result: Sample[] = [];
  let zeroCount = 0;
  samples.forEach((sample, index) => {
    if (sample.value === 0) {
      zeroCount++;
      return;
    }
    if (zeroCount > 0 && sample.value < (result.at(-1)?.value ?? Infinity)) {
      result.push(samples[index - 1]);
    }
    result.push(sample);
    zeroCount = 0;
  });
  return result;
}

/** Returns the index at which the counter continues from `anchor` after the outlier at `index`, or -1. */
function findRecovery(samples: readonly Sample[], index: number, anchor: Sample, capacityKw: number): number {
  const outlier = samples[index];
  for (let next = index + 1; next < samples.length; next++) {
    if (next > index + 1 && samples[next].ts - outlier.ts > MAX_GLITCH_MS) {
      break;
    }
    const hasReturned = outlier.value < anchor.value || samples[next].value < outlier.value;
    if (hasReturned && isPlausibleRise(anchor, samples[next], capacityKw)) {
      return next;
    }
  }
  return -1;
}

/**
 * Returns the index in `run` from which the counter reaches `sample` if the later members of `run` are
 * wrong, because they were a spike or a value that had stopped updating, or -1.
 */
function findEarlierAnchor(run: readonly Sample[], sample: Sample, capacityKw: number): number {
  const last = run[run.length - 1];
  for (let index = run.length - 2; index >= 0 && last.ts - run[index + 1].ts <= MAX_GLITCH_MS; index--) {
    if (sample.value > last.value && run[index].value !== last.value) {
      break;
    }
    if (isPlausibleRise(run[index], sample, capacityKw)) {
      return index;
    }
  }
  return -1;
}

/**
 * Returns the runs in which a counter rises plausibly, without its glitches. A new run starts where the
 * counter was reset or jumped for good; the energy between two runs is unknown.
 */
export function findCounterRuns(samples: readonly Sample[], capacityKw: number): Sample[][] {
  const runs: Sample[][] = samples.length > 0 ? [[samples[0]]] : [];
  for (let index = 1; index < samples.length; index++) {
    const sample = samples[index];
    const run = runs[runs.length - 1];
    const anchor = run[run.length - 1];
    if (isPlausibleRise(anchor, sample, capacityKw)) {
      run.push(sample);
      continue;
    }
    if (sample.value === 0) {
      runs.push([sample]);
      continue;
    }
    const recoveryIndex = findRecovery(samples, index, anchor, capacityKw);
    const anchorIndex = findEarlierAnchor(run, sample, capacityKw);
    const isAnchorSpike = sample.value < anchor.value && anchorIndex >= 0 && recoveryIndex !== index + 1;
    if (recoveryIndex >= 0 && !isAnchorSpike) {
      run.push(samples[recoveryIndex]);
      index = recoveryIndex;
    } else if (anchorIndex >= 0) {
      run.splice(anchorIndex + 1, Infinity, sample);
    } else {
      runs.push([sample]);
    }
  }
  return runs;
}

/** Returns the runs of a lifetime counter. Each of the ascending `replacementTimes` starts a new meter. */
export function findLifetimeRuns(
  samples: readonly Sample[],
  capacityKw: number,
  replacementTimes: readonly EpochMs[],
): Sample[][] {
  const runsByMeter = [-Infinity, ...replacementTimes].map((start, index) => {
    const end = replacementTimes[index] ?? Infinity;
    return findCounterRuns(removeDropouts(samples.filter(({ts}) => ts >= start && ts < end)), capacityKw);
  });
  return concatArrays(runsByMeter);
}

/** Spreads each rise evenly over the time between its two samples, however long that is. */
export function spreadCounterRuns(runs: readonly Sample[][]): Step[] {
  const steps: Step[] = [];
  for (const run of runs) {
    for (let index = 1; index < run.length; index++) {
      steps.push(spreadEnergy(run[index - 1].ts, run[index].ts, run[index].value - run[index - 1].value));
    }
  }
  return steps;
}
