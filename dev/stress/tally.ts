/** What the readings must add up to, worked out with none of the product's merging or energy code. */
import type {Metric, Reading} from 'domain/readings/metrics';
import {HOUR_MS, MINUTE_MS, type EpochMs, type TimeRange} from 'domain/time';

import type {Random} from './random';
import {SITE_UTC_OFFSET_MS} from './site';

export function getSampleKey(assetId: string, metric: Metric, ts: EpochMs): string {
  return `${assetId} ${metric} ${new Date(ts).toISOString()}`;
}

/** Returns a reading of `metric` for each asset and each step of `range`. */
export function generateReadings(
  assetIds: readonly string[],
  metric: Metric,
  {start, end}: TimeRange,
  stepMs: number,
  getValue: (ts: EpochMs) => number,
): Reading[] {
  const times = Array.from({length: Math.ceil((end - start) / stepMs)}, (_, index) => start + index * stepMs);
  return assetIds.flatMap(sourceId => times.map(ts => ({sourceId, metric, ts, value: getValue(ts)})));
}

/** Returns the energy of each interval, at a random 2 to 18 kW. */
export function generateEnergy(
  random: Random,
  assetIds: readonly string[],
  range: TimeRange,
  stepMs: number,
): Reading[] {
  const getEnergyKwh = (): number => Math.round((random.getInteger(2000, 18_000) * stepMs) / HOUR_MS) / 1000;
  return generateReadings(assetIds, 'energy_kwh', range, stepMs, getEnergyKwh);
}

/** Returns the samples at the stated resolution: all energy, and the latest of each minute of the rest. */
export function tallySamples(readings: readonly Reading[]): Map<string, number> {
  const latestBySlot = new Map<string, Reading>();
  for (const reading of readings) {
    const {sourceId, metric, ts} = reading;
    const slot = getSampleKey(sourceId, metric, metric.endsWith('energy_kwh') ? ts : ts - (ts % MINUTE_MS));
    if (ts >= (latestBySlot.get(slot)?.ts ?? -Infinity)) {
      latestBySlot.set(slot, reading);
    }
  }
  return new Map(
    [...latestBySlot.values()].map(({sourceId, metric, ts, value}) => [
      getSampleKey(sourceId, metric, ts),
      value,
    ]),
  );
}

/** Returns the energy by `{asset id or "site"} {local date}`. `intervals` holds each interval once. */
export function tallyEnergy(intervals: readonly Reading[]): Map<string, number> {
  const energyKwhByKey = new Map<string, number>();
  for (const {sourceId, ts, value} of intervals) {
    const [date] = new Date(ts + SITE_UTC_OFFSET_MS).toISOString().split('T');
    for (const key of [`${sourceId} ${date}`, `site ${date}`]) {
      energyKwhByKey.set(key, (energyKwhByKey.get(key) ?? 0) + value);
    }
  }
  return energyKwhByKey;
}

/** Returns how often each of `keys` occurs. */
export function countKeys(keys: readonly string[]): Map<string, number> {
  return keys.reduce((counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1), new Map<string, number>());
}
