import type {Asset} from 'domain/assets/types';
import {CONTEXT_SAMPLE_COUNT, MAX_ENERGY_INTERVAL_MS} from 'domain/energy/sampleSteps';
import {ENERGY_METRICS, getCounterKind} from 'domain/readings/mergeSamples';
import {unpackMetric, type ReadingDay} from 'domain/readings/readingDay';
import {
  addDays,
  DAY_MS,
  getUtcDate,
  getUtcDayStart,
  listDates,
  type IsoDate,
  type TimeRange,
} from 'domain/time';

/** Bounds the memory of one step of a rollup. */
const MAX_ASSET_DAY_COUNT = 300;
const MAX_CHUNK_DAY_COUNT = 120;
/** The days that are read on both sides of a chunk, together. Nearer dates share one chunk. */
const CONTEXT_DAY_COUNT = 6;

/** Returns the first run of the ascending `pendingDates` that a site of `assetCount` can roll up at once. */
export function selectChunk(pendingDates: readonly IsoDate[], assetCount: number): IsoDate[] {
  const maxDayCount = Math.min(
    MAX_CHUNK_DAY_COUNT,
    Math.floor(MAX_ASSET_DAY_COUNT / assetCount) - CONTEXT_DAY_COUNT,
  );
  const limitDate = addDays(pendingDates[0], Math.max(2, maxDayCount));
  const endIndex = pendingDates.findIndex(
    (date, index) =>
      date >= limitDate || (index > 0 && date > addDays(pendingDates[index - 1], CONTEXT_DAY_COUNT)),
  );
  return pendingDates.slice(0, endIndex < 0 ? undefined : endIndex);
}

/** A UTC day overlaps the local days before and after it, and ends the last step of the previous day. */
export function listWrittenDates(chunk: readonly IsoDate[]): IsoDate[] {
  return listDates(addDays(chunk[0], -1), addDays(chunk[chunk.length - 1], 1));
}

export function listUtcDates({start, end}: TimeRange): IsoDate[] {
  return listDates(getUtcDate(start), getUtcDate(end));
}

/** Returns the time over which a change on the dates of `chunk` can move the energy of the asset's counters. */
export function listCounterReach(
  asset: Asset,
  days: readonly ReadingDay[],
  chunk: readonly IsoDate[],
): TimeRange[] {
  const start = getUtcDayStart(chunk[0]);
  const end = getUtcDayStart(chunk[chunk.length - 1]) + DAY_MS - 1;
  return ENERGY_METRICS.flatMap(metric => {
    const counterKind = getCounterKind(metric, asset.counterKind);
    const isInterval = counterKind === 'interval';
    const series = unpackMetric(days, metric);
    const times = series.times.filter((_, index) => isInterval || series.values[index] > 0);
    if (counterKind === 'daily' || times.length === 0) {
      return [];
    }
    const earlierTimes = times.filter(ts => ts < start).slice(-CONTEXT_SAMPLE_COUNT);
    const laterTimes = times.filter(ts => ts > end).slice(0, CONTEXT_SAMPLE_COUNT);
    // The length of the last interval is inferred from the others.
    const tailMs = isInterval && laterTimes.length < CONTEXT_SAMPLE_COUNT ? MAX_ENERGY_INTERVAL_MS : 0;
    return {start: earlierTimes[0] ?? start, end: (laterTimes.at(-1) ?? end) + tailMs};
  });
}
