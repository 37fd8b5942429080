import type {Firestore} from 'firebase-admin/firestore';

import type {DateRange} from 'domain/energy/periods';
import type {SeriesOwner} from 'domain/readings/readingDay';
import {unpackDayTotals, YEAR_LAYOUT} from 'domain/rollups/rollupDocument';
import type {DayTotals} from 'domain/rollups/totals';

import {getReadingYearCollection} from './collections';

/** Returns the local days that have a value, ascending. It reads one document for each year with data. */
export async function readDayTotals(
  firestore: Firestore,
  owner: SeriesOwner,
  {firstDate, lastDate}: DateRange,
): Promise<DayTotals[]> {
  const {docs} = await getReadingYearCollection(firestore, owner)
    .where('id', '>=', firstDate.slice(0, YEAR_LAYOUT.idLength))
    .where('id', '<=', lastDate.slice(0, YEAR_LAYOUT.idLength))
    .orderBy('id')
    .get();
  return unpackDayTotals(docs.map(snapshot => snapshot.data())).filter(
    ({date}) => date >= firstDate && date <= lastDate,
  );
}
