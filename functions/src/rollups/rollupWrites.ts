import type {DocumentReference, Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {groupBy} from 'domain/groupBy';
import {areColumnsEqual, areExpectationsEqual} from 'domain/readings/packing';
import type {ReadingDay, SeriesOwner} from 'domain/readings/readingDay';
import type {OwnerRollup} from 'domain/rollups/rollupContext';
import {
  createRollupDocument,
  getRollupId,
  MONTH_LAYOUT,
  replaceRows,
  YEAR_LAYOUT,
  type RollupDocument,
} from 'domain/rollups/rollupDocument';
import {getUtcDayStart, type IsoDate} from 'domain/time';
import {
  getReadingDayCollection,
  getReadingMonthCollection,
  getReadingYearCollection,
} from 'functions/src/readings/collections';

/** A document that only the rollup writes. Null deletes it. */
export interface RollupWrite {
  ref: DocumentReference<unknown>;
  document: RollupDocument | ReadingDay | null;
}

/** Returns the months and years that `rollups`, which begin on `firstDate`, change. */
export async function listPeriodWrites(
  firestore: Firestore,
  rollups: readonly (OwnerRollup & SeriesOwner)[],
  firstDate: IsoDate,
): Promise<RollupWrite[]> {
  const targets = rollups.flatMap(rollup =>
    [
      {layout: MONTH_LAYOUT, periods: rollup.hours, collection: getReadingMonthCollection(firestore, rollup)},
      {layout: YEAR_LAYOUT, periods: rollup.days, collection: getReadingYearCollection(firestore, rollup)},
    ].flatMap(({layout, periods, collection}) => {
      const start = getUtcDayStart(firstDate);
      const allRows = periods.map((totals, index) => ({ts: start + index * layout.rowMs, totals}));
      const rowsById = groupBy(allRows, ({ts}) => getRollupId(layout, ts));
      return [...rowsById].map(([id, rows]) => ({owner: rollup, layout, rows, ref: collection.doc(id)}));
    }),
  );
  const snapshots = await firestore.getAll(...targets.map(({ref}) => ref));
  return targets.flatMap(({owner, layout, rows, ref}, index) => {
    const stored =
      (snapshots[index].data() as RollupDocument | undefined) ?? createRollupDocument(owner, ref.id);
    const document = replaceRows(stored, layout, rows);
    const isEmpty = Object.keys(document.columns).length === 0;
    return areColumnsEqual(document.columns, stored.columns)
      ? []
      : {ref, document: isEmpty ? null : document};
  });
}

/** Returns the derived days among `dates` that `rollup` adds, changes or no longer has. */
export function listDerivedDayWrites(
  firestore: Firestore,
  rollup: OwnerRollup & SeriesOwner,
  storedSnapshots: readonly QueryDocumentSnapshot<ReadingDay>[],
  dates: readonly IsoDate[],
): RollupWrite[] {
  const indexDerived = (days: readonly ReadingDay[]): Map<IsoDate, ReadingDay> =>
    new Map(days.filter(({isDerived}) => isDerived).map(day => [day.id, day]));
  const storedDays = indexDerived(storedSnapshots.map(snapshot => snapshot.data()));
  const days = indexDerived(rollup.readingDays);
  return dates.flatMap(date => {
    const [stored, day] = [storedDays.get(date), days.get(date)];
    const isUnchanged =
      areColumnsEqual(stored?.series ?? {}, day?.series ?? {}) &&
      areExpectationsEqual(stored?.expected ?? null, day?.expected ?? null);
    return isUnchanged
      ? []
      : {ref: getReadingDayCollection(firestore, rollup).doc(date), document: day ?? null};
  });
}

function getSizeBytes({document}: RollupWrite): number {
  const columns =
    document &&
    ('columns' in document ? document.columns : {...document.series, expected: document.expected?.power});
  return Object.values(columns ?? {}).reduce((sum, bytes) => sum + (bytes?.length ?? 0), 0);
}

/** Firestore takes 10 MiB in a request, and its emulator 4 MiB. */
const MAX_BATCH_SIZE_BYTES = 3_000_000;
const MAX_BATCH_WRITE_COUNT = 400;

/** Returns at least one batch. */
export function splitWrites(writes: readonly RollupWrite[]): RollupWrite[][] {
  const batches: RollupWrite[][] = [[]];
  let sizeBytes = 0;
  for (const write of writes) {
    sizeBytes += getSizeBytes(write);
    if (sizeBytes > MAX_BATCH_SIZE_BYTES || batches[batches.length - 1].length === MAX_BATCH_WRITE_COUNT) {
      batches.push([]);
      sizeBytes = getSizeBytes(write);
    }
    batches[batches.length - 1].push(write);
  }
  return batches;
}
