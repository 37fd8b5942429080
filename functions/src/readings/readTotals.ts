import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {DateRange} from 'domain/energy/periods';
import type {SeriesOwner} from 'domain/readings/readingDay';
import {unpackDayTotals, YEAR_LAYOUT, type RollupDocument} from 'domain/rollups/rollupDocument';
import type {DayTotals} from 'domain/rollups/totals';
import {readByIds} from 'functions/src/collections';

import {getReadingYearCollection} from './collections';

/** A report's period and the one before it. Of a longer range, most years usually have no document. */
const MAX_YEAR_COUNT_BY_ID = 3;

async function readYears(
  years: CollectionReference<RollupDocument>,
  firstId: string,
  lastId: string,
): Promise<RollupDocument[]> {
  const yearCount = Number(lastId) - Number(firstId) + 1;
  if (yearCount < 1 || yearCount > MAX_YEAR_COUNT_BY_ID) {
    const {docs} = await years.where('id', '>=', firstId).where('id', '<=', lastId).orderBy('id').get();
    return docs.map(snapshot => snapshot.data());
  }
  return readByIds(
    years,
    Array.from({length: yearCount}, (_, index) => String(Number(firstId) + index)),
  );
}

/** Returns the local days that have a value, ascending. It reads at most one document for each year. */
export async function readDayTotals(
  firestore: Firestore,
  owner: SeriesOwner,
  {firstDate, lastDate}: DateRange,
): Promise<DayTotals[]> {
  const years = await readYears(
    getReadingYearCollection(firestore, owner),
    firstDate.slice(0, YEAR_LAYOUT.idLength),
    lastDate.slice(0, YEAR_LAYOUT.idLength),
  );
  return unpackDayTotals(years).filter(({date}) => date >= firstDate && date <= lastDate);
}
