import type {QueryDocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {STORED_METRICS, type Metric, type Sample, type Series} from 'domain/readings/metrics';
import {packSeries} from 'domain/readings/packing';
import {unpackMetric, unpackMetrics, type ReadingDay} from 'domain/readings/readingDay';
import {isInRange, toSamples, toSeries} from 'domain/readings/series';
import {addDays, getUtcDate, getUtcDayStart, type EpochMs, type IsoDate, type TimeRange} from 'domain/time';
import {createAssetUpdate, hasChanges, writeAssetUpdate} from 'functions/src/assets/assetUpdate';
import {scheduleCalibration} from 'functions/src/calibration/schedule';
import {getAssetCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {removeTail} from 'functions/src/ingest/saveTails';
import {retryOnConflict} from 'functions/src/retryOnConflict';
import {requestSiteRollup} from 'functions/src/rollups/rollupState';
import {markSiteStale} from 'functions/src/sites/staleSites';

import {getReadingDayCollection} from './collections';
import {getAssetOwner, queryReadingDays, readDays} from './readDays';

export type AssetAddress = Pick<Asset, 'id' | 'orgId' | 'siteId'>;

/** With days of the usual size, their rewrites stay far below the size limit of a commit. */
const DAYS_PER_PAGE = 16;

export interface SampleRemoval {
  /** No sample outside it is selected. */
  range: TimeRange;
  /** Returns the times to remove from `stored`, which spans several days. */
  selectTimes(metric: Metric, stored: Series): EpochMs[];
  removesMeterReplacements: boolean;
}

/** Returns null when the day stays as it is. */
function removeFromDay(
  day: ReadingDay,
  timesByMetric: ReadonlyMap<Metric, ReadonlySet<EpochMs>>,
  {range, removesMeterReplacements}: SampleRemoval,
): ReadingDay | null {
  const meterReplacementTimes = day.meterReplacementTimes.filter(
    ts => !(removesMeterReplacements && isInRange(range, ts)),
  );
  const series: ReadingDay['series'] = {};
  const positiveMetrics = new Set<Metric>();
  let isChanged = meterReplacementTimes.length < day.meterReplacementTimes.length;
  for (const [metric, removedTimes] of timesByMetric) {
    const storedSamples = toSamples(unpackMetric([day], metric));
    const samples = storedSamples.filter(({ts}) => !removedTimes.has(ts));
    isChanged ||= samples.length < storedSamples.length;
    if (samples.length > 0) {
      series[metric] = packSeries(toSeries(samples), getUtcDayStart(day.id));
    }
    if (samples.some(({value}) => value > 0)) {
      positiveMetrics.add(metric);
    }
  }
  const energyMetrics = day.energyMetrics.filter(metric => positiveMetrics.has(metric));
  return isChanged ? {...day, series, energyMetrics, meterReplacementTimes} : null;
}

/** Returns the dates that `batch` now changes. */
function writeRemoval(
  batch: WriteBatch,
  snapshots: readonly QueryDocumentSnapshot<ReadingDay>[],
  removal: SampleRemoval,
): IsoDate[] {
  const stored = unpackMetrics(snapshots.map(snapshot => snapshot.data()));
  const timesByMetric = new Map(
    STORED_METRICS.flatMap(metric => {
      const series = stored[metric];
      return series ? [[metric, new Set(removal.selectTimes(metric, series))] as const] : [];
    }),
  );
  return snapshots.flatMap(snapshot => {
    const day = removeFromDay(snapshot.data(), timesByMetric, removal);
    const precondition = {lastUpdateTime: snapshot.updateTime};
    if (day === null) {
      return [];
    }
    if (Object.keys(day.series).length + day.meterReplacementTimes.length === 0) {
      batch.delete(snapshot.ref, precondition);
    } else {
      batch.update(snapshot.ref, {...day}, precondition);
    }
    return day.id;
  });
}

/** Returns the date at which the next page starts, or null after the last. */
async function removePage(
  context: ServerContext,
  asset: AssetAddress,
  firstDate: IsoDate,
  removal: SampleRemoval,
): Promise<IsoDate | null> {
  const lastDate = getUtcDate(removal.range.end - 1);
  const {docs} = await queryReadingDays(context.firestore, getAssetOwner(asset), firstDate, lastDate)
    .limit(DAYS_PER_PAGE)
    .get();
  const batch = context.firestore.batch();
  const measuredDays = docs.filter(snapshot => !snapshot.data().isDerived);
  const changedDates = writeRemoval(batch, measuredDays, removal);
  if (changedDates.length > 0) {
    requestSiteRollup(context, batch, asset, changedDates);
    scheduleCalibration(context, batch, asset);
    await batch.commit();
  }
  return docs.length === DAYS_PER_PAGE ? addDays(docs[docs.length - 1].id, 1) : null;
}

/** Returns the newest stored sample of each of `metrics`, looking back from `lastDate`. */
async function findLatestSamples(
  {firestore}: ServerContext,
  asset: AssetAddress,
  metrics: readonly Metric[],
  lastDate: IsoDate,
): Promise<Map<Metric, Sample>> {
  const samples = new Map<Metric, Sample>();
  for (let date: IsoDate | null = lastDate; date !== null && samples.size < metrics.length;) {
    const days: ReadingDay[] = await readDays(
      getReadingDayCollection(firestore, getAssetOwner(asset))
        .where('id', '<=', date)
        .orderBy('id', 'desc')
        .limit(DAYS_PER_PAGE),
    );
    for (const metric of metrics.filter(candidate => !samples.has(candidate))) {
      const day = days.find(({series, isDerived}) => series[metric] && !isDerived);
      const sample = day && toSamples(unpackMetric([day], metric)).at(-1);
      if (sample) {
        samples.set(metric, sample);
      }
    }
    date = days.length === DAYS_PER_PAGE ? addDays(days[days.length - 1].id, -1) : null;
  }
  return samples;
}

/** Replaces the live values within `range` by the newest that are stored. The rollup corrects today's energy. */
async function restoreLatestSamples(
  context: ServerContext,
  address: AssetAddress,
  range: TimeRange,
): Promise<void> {
  const snapshot = await getAssetCollection(context.firestore, address.orgId).doc(address.id).get();
  if (!snapshot.exists) {
    return;
  }
  const update = createAssetUpdate(snapshot as QueryDocumentSnapshot<Asset>);
  const {asset} = update;
  const latestSamples = new Map(Object.entries(asset.latestSamples) as [Metric, Sample][]);
  const metrics = [...latestSamples].filter(([, {ts}]) => isInRange(range, ts)).map(([metric]) => metric);
  const storedSamples = await findLatestSamples(context, address, metrics, getUtcDate(range.end - 1));
  metrics.forEach(metric => latestSamples.delete(metric));
  asset.latestSamples = Object.fromEntries([...latestSamples, ...storedSamples]);
  const times = Object.values(asset.latestSamples).map(({ts}) => ts);
  asset.lastSeenAt = times.length > 0 ? Math.max(...times) : null;
  asset.expected = asset.expected && asset.expected.ts <= (asset.lastSeenAt ?? 0) ? asset.expected : null;
  if (metrics.length > 0 && hasChanges(update)) {
    const batch = context.firestore.batch();
    writeAssetUpdate(context, batch, update);
    markSiteStale(context, batch, asset);
    await batch.commit();
  }
}

/** Removes stored samples, and has the rollups, live values and calibration follow. It may be repeated. */
export async function removeSamples(
  context: ServerContext,
  asset: AssetAddress,
  removal: SampleRemoval,
): Promise<void> {
  await removeTail(context, asset);
  for (let date: IsoDate | null = getUtcDate(removal.range.start); date !== null;) {
    const firstDate: IsoDate = date;
    date = await retryOnConflict(() => removePage(context, asset, firstDate, removal));
  }
  // A request may have made a new tail from a day that still had the samples.
  await removeTail(context, asset);
  await retryOnConflict(() => restoreLatestSamples(context, asset, removal.range));
}
