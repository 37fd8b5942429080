import type {Firestore, Query} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {CONTEXT_SAMPLE_COUNT, MAX_ENERGY_INTERVAL_MS} from 'domain/energy/sampleSteps';
import {ENERGY_METRICS, getCounterKind, type EnergyMetric} from 'domain/readings/mergeSamples';
import type {SeriesByMetric} from 'domain/readings/metrics';
import {unpackMetric, unpackMetrics, type ReadingDay, type SeriesOwner} from 'domain/readings/readingDay';
import {sliceSeries, toSamples} from 'domain/readings/series';
import {DAY_MS, getUtcDate, getUtcDayStart, type IsoDate, type TimeRange} from 'domain/time';

import {getReadingDayCollection} from './collections';

export function getAssetOwner({id, orgId, siteId}: Pick<Asset, 'id' | 'orgId' | 'siteId'>): SeriesOwner {
  return {orgId, siteId, assetId: id};
}

/** Both dates are included. The result is ascending. */
export function queryReadingDays(
  firestore: Firestore,
  owner: SeriesOwner,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Query<ReadingDay> {
  return getReadingDayCollection(firestore, owner)
    .where('id', '>=', firstDate)
    .where('id', '<=', lastDate)
    .orderBy('id');
}

export async function readDays(query: Query<ReadingDay>): Promise<ReadingDay[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** Returns the stored samples within `range`. It reads one document for each UTC day with data. */
export async function readSeries(
  firestore: Firestore,
  owner: SeriesOwner,
  range: TimeRange,
): Promise<SeriesByMetric> {
  const days = await readDays(
    queryReadingDays(firestore, owner, getUtcDate(range.start), getUtcDate(range.end - 1)),
  );
  return Object.fromEntries(
    Object.entries(unpackMetrics(days)).map(([metric, series]) => [metric, sliceSeries(series, range)]),
  );
}

/** The documents of consecutive `dates` that exist, and the range whose energy is to be computed from them. */
export interface DayWindow {
  days: readonly ReadingDay[];
  dates: readonly IsoDate[];
  range: TimeRange;
}

function listContextQueries(
  firestore: Firestore,
  asset: Asset,
  metric: EnergyMetric,
  {days, dates, range}: DayWindow,
): Query<ReadingDay>[] {
  const latest = asset.latestSamples[metric];
  const counterKind = getCounterKind(metric, asset.counterKind);
  const isInterval = counterKind === 'interval';
  if (
    counterKind === 'daily' ||
    latest === undefined ||
    latest.ts < range.start - (isInterval ? MAX_ENERGY_INTERVAL_MS : 0)
  ) {
    return [];
  }
  const [firstDate, lastDate] = [dates[0], dates[dates.length - 1]];
  const hasLaterDays = latest.ts >= getUtcDayStart(lastDate) + DAY_MS;
  const samples = toSamples(unpackMetric(days, metric)).filter(({value}) => isInterval || value > 0);
  if (!isInterval && samples.length === 0 && !hasLaterDays) {
    return [];
  }
  const counterDays = getReadingDayCollection(firestore, getAssetOwner(asset))
    .where('energyMetrics', 'array-contains', metric)
    .limit(CONTEXT_SAMPLE_COUNT);
  const isEarlierNeeded = samples.filter(({ts}) => ts < range.start).length < CONTEXT_SAMPLE_COUNT;
  const isLaterNeeded = samples.filter(({ts}) => ts >= range.end).length < CONTEXT_SAMPLE_COUNT;
  return [
    ...(isEarlierNeeded ? [counterDays.where('id', '<', firstDate).orderBy('id', 'desc')] : []),
    ...(isLaterNeeded && hasLaterDays ? [counterDays.where('id', '>', lastDate).orderBy('id')] : []),
  ];
}

/**
 * Returns the days outside `window` that hold the nearest samples of a counter with a long gap, such as
 * a meter that is read monthly. A counter that reports steadily causes no read.
 */
export async function readCounterContext(
  firestore: Firestore,
  asset: Asset,
  window: DayWindow,
): Promise<ReadingDay[]> {
  const queries = ENERGY_METRICS.flatMap(metric => listContextQueries(firestore, asset, metric, window));
  return (await Promise.all(queries.map(readDays))).flat();
}

/** Returns `days` in ascending order. Of two with the same date, the later in `days` is kept. */
export function sortDays(days: readonly ReadingDay[]): ReadingDay[] {
  return [...new Map(days.map(day => [day.id, day])).values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}
