import type {Firestore, Timestamp} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {concatArrays} from 'domain/concatArrays';
import {groupBy} from 'domain/groupBy';
import {addUnsavedSamples, findUnsavedDate} from 'domain/readings/assetTail';
import type {Metric, Reading, Sample} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import {
  createReadingDay,
  mergeExpectedSamples,
  mergeReadingDay,
  type ReadingDay,
} from 'domain/readings/readingDay';
import {groupByUtcDate} from 'domain/readings/series';
import type {EpochMs, IsoDate} from 'domain/time';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {getAssetOwner, sortDays} from 'functions/src/readings/readDays';

export interface LoadedDay {
  day: ReadingDay;
  /** Null unless `day` was read from its document. */
  updateTime: Timestamp | null;
  isChanged: boolean;
  /** True while `day` has only the samples of the asset's tail. It is then stored with the asset. */
  isTailOnly: boolean;
}

/** The days of one asset that a request has in hand: whole days, or only the tail. */
export type AssetDays = Map<IsoDate, LoadedDay>;

export interface DayRequest {
  asset: Asset;
  dates: readonly IsoDate[];
  days: AssetDays;
}

/**
 * Replaces the `days` of each request by its whole `dates`, in one round trip. They include the date of the
 * asset's unsaved samples, with those samples as a change.
 */
export async function readWholeDays(firestore: Firestore, requests: readonly DayRequest[]): Promise<void> {
  const targets = requests.flatMap(({asset, dates, days}) => {
    days.clear();
    const collection = getReadingDayCollection(firestore, getAssetOwner(asset));
    return [...new Set([...dates, findUnsavedDate(asset)])]
      .filter(date => date !== undefined)
      .map(date => ({asset, days, ref: collection.doc(date)}));
  });
  const snapshots = targets.length > 0 ? await firestore.getAll(...targets.map(({ref}) => ref)) : [];
  snapshots.forEach((snapshot, index) => {
    const {id, updateTime = null} = snapshot;
    const {asset, days} = targets[index];
    const isChanged = id === findUnsavedDate(asset);
    if (snapshot.exists || isChanged) {
      const stored =
        (snapshot.data() as ReadingDay | undefined) ?? createReadingDay(getAssetOwner(asset), id);
      days.set(id, {day: addUnsavedSamples(stored, asset), updateTime, isChanged, isTailOnly: false});
    }
  });
}

/** Ascending by date. */
export function listDays(days: AssetDays): ReadingDay[] {
  return sortDays([...days.values()].map(({day}) => day));
}

/** Merges `readings` into `days`, and returns those that did not fit. */
export function mergeReadings(
  days: AssetDays,
  asset: Asset,
  readingsByDate: ReadonlyMap<IsoDate, readonly Reading[]>,
  now: EpochMs,
): Sample[] {
  const overflowByDate = [...readingsByDate].map(([date, readings]) => {
    const {day: stored, updateTime = null, isTailOnly = false} = days.get(date) ?? {};
    const samples: Partial<Record<Metric, Sample[]>> = Object.fromEntries(
      groupBy(readings, ({metric}) => metric),
    );
    const change = {owner: getAssetOwner(asset), date, samples, counterKind: asset.counterKind, now};
    const {day, isChanged, overflowSamples} = mergeReadingDay(stored, change);
    if (isChanged) {
      days.set(date, {day, updateTime, isChanged, isTailOnly});
    }
    return overflowSamples;
  });
  return concatArrays(overflowByDate);
}

export function mergeExpectations(days: AssetDays, samples: readonly ExpectedSample[]): void {
  for (const [date, daySamples] of groupByUtcDate(samples)) {
    const loadedDay = days.get(date);
    if (loadedDay !== undefined) {
      loadedDay.day = mergeExpectedSamples(loadedDay.day, daySamples);
      loadedDay.isChanged = true;
    }
  }
}
