import type {Timestamp} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {groupBy} from 'domain/groupBy';
import type {Metric, Reading, Sample} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import {mergeExpectedSamples, mergeReadingDay, type ReadingDay} from 'domain/readings/readingDay';
import {groupByUtcDate} from 'domain/readings/series';
import type {EpochMs, IsoDate} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {getAssetOwner, sortDays} from 'functions/src/readings/readDays';

export interface LoadedDay {
  day: ReadingDay;
  /** Null for a day that is not stored yet. */
  updateTime: Timestamp | null;
  isChanged: boolean;
}

/** The day documents of one asset that a request has in hand. */
export type AssetDays = Map<IsoDate, LoadedDay>;

/** Reads the given dates of each asset in one round trip. The result is keyed by asset id. */
export async function readAssetDays(
  {firestore}: ServerContext,
  requests: readonly {asset: Asset; dates: readonly IsoDate[]}[],
): Promise<Map<string, AssetDays>> {
  const daysByAssetId = new Map<string, AssetDays>(requests.map(({asset}) => [asset.id, new Map()]));
  const targets = requests.flatMap(({asset, dates}) => {
    const days = getReadingDayCollection(firestore, getAssetOwner(asset));
    return [...new Set(dates)].map(date => ({assetId: asset.id, ref: days.doc(date)}));
  });
  const snapshots = targets.length > 0 ? await firestore.getAll(...targets.map(({ref}) => ref)) : [];
  snapshots.forEach((snapshot, index) => {
    if (snapshot.updateTime !== undefined) {
      const loadedDay = {
        day: snapshot.data() as ReadingDay,
        updateTime: snapshot.updateTime,
        isChanged: false,
      };
      daysByAssetId.get(targets[index].assetId)?.set(snapshot.id, loadedDay);
    }
  });
  return daysByAssetId;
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
  return [...readingsByDate].flatMap(([date, readings]) => {
    const stored = days.get(date);
    const samples: Partial<Record<Metric, Sample[]>> = Object.fromEntries(
      groupBy(readings, ({metric}) => metric),
    );
    const change = {owner: getAssetOwner(asset), date, samples, counterKind: asset.counterKind, now};
    const {day, isChanged, overflowSamples} = mergeReadingDay(stored?.day, change);
    if (isChanged) {
      days.set(date, {day, updateTime: stored?.updateTime ?? null, isChanged});
    }
    return overflowSamples;
  });
}

export function mergeExpectations(days: AssetDays, samples: readonly ExpectedSample[]): void {
  for (const [date, daySamples] of groupByUtcDate(samples)) {
    const loadedDay = days.get(date);
    if (loadedDay !== undefined) {
      days.set(date, {...loadedDay, day: mergeExpectedSamples(loadedDay.day, daySamples), isChanged: true});
    }
  }
}
