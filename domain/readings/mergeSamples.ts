import type {CounterKind} from 'domain/assets/types';
import {floorTime, MINUTE_MS, SECOND_MS, type EpochMs} from 'domain/time';

import {INTERVAL_METRICS, isCounterMetric, isIntervalMetric, type Metric, type Sample} from './metrics';

export const ENERGY_METRICS = [
  'energy_kwh',
  'import_energy_kwh',
  'export_energy_kwh',
  ...INTERVAL_METRICS,
] as const satisfies readonly Metric[];
export type EnergyMetric = (typeof ENERGY_METRICS)[number];

/** Returns how `metric` counts on an asset whose setting is `assetCounterKind`. */
export function getCounterKind(metric: EnergyMetric, assetCounterKind: CounterKind): CounterKind {
  return isIntervalMetric(metric) ? 'interval' : assetCounterKind;
}

/**
 * One sample every 10 s and a margin. With every metric at its limit, a day still fits a Firestore document.
 * A packed field must also fit Hermes's 131,072 stack registers, because Firestore's React Native build
 * passes each of its bytes as an argument of one call.
 */
export const MAX_SAMPLES_PER_DAY = 10_000;

interface Timed {
  ts: EpochMs;
}

/** Tells whether `incoming` are in whole seconds, ascending, and all later than `stored`. */
function isExtension(stored: readonly Timed[], incoming: readonly Timed[]): boolean {
  let previousTs = stored.at(-1)?.ts ?? -Infinity;
  for (const {ts} of incoming) {
    if (ts <= previousTs || ts !== floorTime(ts, SECOND_MS)) {
      return false;
    }
    previousTs = ts;
  }
  return true;
}

/** Merges at a resolution of one second. Within a second, an incoming sample replaces a stored one. */
export function mergeByTime<Item extends Timed>(stored: readonly Item[], incoming: readonly Item[]): Item[] {
  if (isExtension(stored, incoming)) {
    return stored.concat(incoming);
  }
  const flooredIncoming = [...incoming]
    .sort((a, b) => a.ts - b.ts)
    .map(item => (item.ts % SECOND_MS === 0 ? item : {...item, ts: floorTime(item.ts, SECOND_MS)}));
  return stored
    .concat(flooredIncoming)
    .sort((a, b) => a.ts - b.ts)
    .filter((item, index, items) => items[index + 1]?.ts !== item.ts);
}

/** A predicate for `filter` on items in ascending order. */
export function isLatestOfMinute({ts}: Timed, index: number, items: readonly Timed[]): boolean {
  return index === items.length - 1 || floorTime(items[index + 1].ts, MINUTE_MS) > ts;
}

function selectStoredSamples(samples: Sample[], metric: Metric, counterKind: CounterKind): Sample[] {
  if (counterKind === 'interval' && isCounterMetric(metric)) {
    return samples;
  }
  if (metric === 'fault_code') {
    return samples.filter(
      (sample, index) =>
        sample.value !== samples[index - 1]?.value || isLatestOfMinute(sample, index, samples),
    );
  }
  return samples.filter(isLatestOfMinute);
}

/**
 * Returns the samples of `metric` at the stored resolution. `overflowSamples` are the members of `incoming`
 * that are not in it because of `maxCount`; a stored sample never makes room for a new one.
 */
export function mergeSamples(
  stored: readonly Sample[],
  incoming: readonly Sample[],
  metric: Metric,
  counterKind: CounterKind,
  maxCount: number,
): {samples: Sample[]; overflowSamples: Sample[]} {
  const samples = selectStoredSamples(mergeByTime(stored, incoming), metric, counterKind);
  if (samples.length <= maxCount) {
    return {samples, overflowSamples: []};
  }
  const storedTimes = new Set(stored.map(({ts}) => ts));
  const newTimes = samples.map(({ts}) => ts).filter(ts => !storedTimes.has(ts));
  const overflowTimes = new Set(newTimes.slice(maxCount - samples.length));
  return {
    samples: samples.filter(({ts}) => !overflowTimes.has(ts)),
    overflowSamples: incoming.filter(({ts}) => overflowTimes.has(floorTime(ts, SECOND_MS))),
  };
}
