import type {DocumentReference, DocumentSnapshot, Firestore, Timestamp} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {concatArrays} from 'domain/concatArrays';
import {groupBy} from 'domain/groupBy';
import {concatSamples, joinTail, toTailDay} from 'domain/readings/dayTail';
import {ENERGY_METRICS} from 'domain/readings/mergeSamples';
import type {Metric, Reading, Sample} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import {
  mergeExpectedSamples,
  mergeReadingDay,
  type DayTail,
  type PackedSamples,
  type ReadingDay,
} from 'domain/readings/readingDay';
import {groupByUtcDate} from 'domain/readings/series';
import type {EpochMs, IsoDate} from 'domain/time';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {getAssetOwner, sortDays} from 'functions/src/readings/readDays';

/** The fields of a day that ingest needs beside its tail. */
const TAIL_FIELDS = [
  'tail',
  'formatVersion',
  'energyMetrics',
  'meterReplacementTimes',
  'rollupDueAt',
] as const;

/** The fields of a day that a new reading can change, beside its samples. */
type DayMarks = Pick<ReadingDay, 'energyMetrics' | 'rollupDueAt'>;

export interface LoadedDay {
  day: ReadingDay;
  /** Null for a day that is not stored yet. */
  updateTime: Timestamp | null;
  isChanged: boolean;
  /** What the document held when it was loaded, beside its samples. */
  storedMarks: Partial<DayMarks>;
  storedTail: DayTail | null;
  /** True while `day` has only the samples of the tail. */
  isTailOnly: boolean;
}

const UNSTORED_DAY = {updateTime: null, storedMarks: {}, storedTail: null, isTailOnly: false};

/** The day documents of one asset that a request has in hand: whole days, or only today's tail. */
export type AssetDays = Map<IsoDate, LoadedDay>;

export type TailsByAssetId = ReadonlyMap<string, LoadedDay>;

export interface DayRequest {
  asset: Asset;
  dates: readonly IsoDate[];
  days: AssetDays;
}

export function getDayMarks({energyMetrics, rollupDueAt}: DayMarks): DayMarks {
  return {energyMetrics, rollupDueAt};
}

function getStoredDayRef(firestore: Firestore, asset: Asset, date: IsoDate): DocumentReference {
  return getReadingDayCollection(firestore, getAssetOwner(asset)).withConverter(null).doc(date);
}

async function readSnapshots(
  firestore: Firestore,
  refs: readonly DocumentReference[],
  fieldMask?: string[],
): Promise<DocumentSnapshot[]> {
  return refs.length > 0 ? firestore.getAll(...refs, ...(fieldMask ? [{fieldMask}] : [])) : [];
}

/** Keeps the update time of `tailOnly`, so that a day that has changed since then fails the commit. */
function completeDay(stored: ReadingDay, tailOnly: LoadedDay): LoadedDay {
  const {series, expected} = concatSamples(stored, tailOnly.day);
  return {...tailOnly, day: {...tailOnly.day, series, expected}, isTailOnly: false};
}

/** Adds the whole `dates` of each request to its `days`, in one round trip. A tail keeps its changes. */
export async function readWholeDays(firestore: Firestore, requests: readonly DayRequest[]): Promise<void> {
  const targets = requests.flatMap(({asset, dates, days}) =>
    [...new Set(dates)].map(date => ({days, ref: getStoredDayRef(firestore, asset, date)})),
  );
  const snapshots = await readSnapshots(
    firestore,
    targets.map(({ref}) => ref),
  );
  snapshots.forEach((snapshot, index) => {
    const {id, updateTime} = snapshot;
    if (updateTime === undefined) {
      return;
    }
    const {days} = targets[index];
    const stored = snapshot.data() as ReadingDay;
    const tailOnly = days.get(id);
    days.set(
      id,
      tailOnly
        ? completeDay(stored, tailOnly)
        : {
            day: joinTail(stored),
            updateTime,
            isChanged: false,
            storedMarks: getDayMarks(stored),
            storedTail: stored.tail,
            isTailOnly: false,
          },
    );
  });
}

/** Reads the samples before each asset's tail of `date`, in one round trip. A deleted day has none. */
export async function readHeads(
  firestore: Firestore,
  assets: readonly Asset[],
  date: IsoDate,
): Promise<PackedSamples[]> {
  const refs = assets.map(asset => getStoredDayRef(firestore, asset, date));
  const snapshots = await readSnapshots(firestore, refs, ['series', 'expected']);
  return snapshots.map(
    snapshot => (snapshot.data() as PackedSamples | undefined) ?? {series: {}, expected: null},
  );
}

function toLoadedTail(
  day: Omit<ReadingDay, keyof PackedSamples>,
  tail: DayTail,
  updateTime: Timestamp,
): LoadedDay {
  return {
    day: toTailDay(day, tail),
    updateTime,
    isChanged: false,
    storedMarks: getDayMarks(day),
    storedTail: tail,
    isTailOnly: true,
  };
}

/** Returns what `readTails` would read after the commit of `days` at `commitTime`, if that wrote a tail. */
export function findCommittedTail(days: AssetDays, commitTime: Timestamp): LoadedDay | undefined {
  for (const {day, isChanged, isTailOnly, storedTail} of days.values()) {
    const {series, expected} = day;
    const tail = isTailOnly && storedTail ? {...storedTail, series, expected} : day.tail;
    if (isChanged && tail) {
      return toLoadedTail(day, tail, commitTime);
    }
  }
  return undefined;
}

/** Reads each asset's tail of `date` in one round trip. An asset without one is absent from the result. */
export async function readTails(
  firestore: Firestore,
  assets: readonly Asset[],
  date: IsoDate,
): Promise<TailsByAssetId> {
  const refs = assets.map(asset => getStoredDayRef(firestore, asset, date));
  const snapshots = await readSnapshots(firestore, refs, [...TAIL_FIELDS]);
  const tails = new Map<string, LoadedDay>();
  assets.forEach((asset, index) => {
    const {updateTime} = snapshots[index];
    const fields = snapshots[index].data() as Pick<ReadingDay, (typeof TAIL_FIELDS)[number]> | undefined;
    if (updateTime !== undefined && fields?.tail) {
      const day = {...fields, ...getAssetOwner(asset), id: date, isDerived: false};
      tails.set(asset.id, toLoadedTail(day, fields.tail, updateTime));
    }
  });
  return tails;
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
    const stored = days.get(date);
    const samples: Partial<Record<Metric, Sample[]>> = Object.fromEntries(
      groupBy(readings, ({metric}) => metric),
    );
    const change = {owner: getAssetOwner(asset), date, samples, counterKind: asset.counterKind, now};
    const {day, isChanged, overflowSamples} = mergeReadingDay(stored?.day, change);
    // The samples before the tail may be the ones above zero.
    if (stored?.isTailOnly) {
      day.energyMetrics = ENERGY_METRICS.filter(metric =>
        [stored.day, day].some(({energyMetrics}) => energyMetrics.includes(metric)),
      );
    }
    if (isChanged) {
      days.set(date, {...(stored ?? UNSTORED_DAY), day, isChanged});
    }
    return overflowSamples;
  });
  return concatArrays(overflowByDate);
}

export function mergeExpectations(days: AssetDays, samples: readonly ExpectedSample[]): void {
  for (const [date, daySamples] of groupByUtcDate(samples)) {
    const loadedDay = days.get(date);
    if (loadedDay !== undefined) {
      days.set(date, {...loadedDay, day: mergeExpectedSamples(loadedDay.day, daySamples), isChanged: true});
    }
  }
}
