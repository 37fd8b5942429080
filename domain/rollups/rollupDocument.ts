import {assertFormatVersion, FORMAT_VERSION, packColumn, unpackColumn} from 'domain/readings/packing';
import type {SeriesOwner} from 'domain/readings/readingDay';
import {DAY_MS, getUtcDate, getUtcDayStart, HOUR_MS, type EpochMs} from 'domain/time';

import {TOTAL_FIELDS, type DayTotals, type TotalField, type Totals} from './totals';

/** `readingMonths/{YYYY-MM}` or `readingYears/{YYYY}` under an asset or site. */
export interface RollupDocument<Bytes = Uint8Array> extends SeriesOwner {
  id: string;
  formatVersion: number;
  /** A Float64 for each row up to the last known one, with NaN for unknown. An unknown column is absent. */
  columns: Partial<Record<TotalField, Bytes>>;
}

/** `ts` is the start of a UTC hour in a month, and the UTC midnight of the local date's name in a year. */
export interface RollupRow {
  ts: EpochMs;
  totals: Totals;
}

export interface RollupLayout {
  /** A document's id is this many leading characters of the dates in it. */
  idLength: number;
  rowMs: number;
  fields: readonly TotalField[];
}

/** Hours hold what charts draw. Every other figure is kept by day. */
export const MONTH_LAYOUT: RollupLayout = {
  idLength: 'YYYY-MM'.length,
  rowMs: HOUR_MS,
  fields: [
    'meanPowerKw',
    'maxPowerKw',
    'meanExpectedKw',
    'meanConsumptionKw',
    'meanTempC',
    'meanEfficiencyPct',
    'meanSocPct',
    'forwardKwh',
    'reverseKwh',
    'generationKwh',
    'consumptionKwh',
    'importKwh',
    'exportKwh',
    'curtailedKwh',
  ],
};

export const YEAR_LAYOUT: RollupLayout = {idLength: 'YYYY'.length, rowMs: DAY_MS, fields: TOTAL_FIELDS};

export function getRollupId(layout: RollupLayout, ts: EpochMs): string {
  return getUtcDate(ts).slice(0, layout.idLength);
}

function getFirstRowTime(id: string): EpochMs {
  return getUtcDayStart(`${id}-01-01`.slice(0, 'YYYY-MM-DD'.length));
}

export function createRollupDocument({orgId, siteId, assetId}: SeriesOwner, id: string): RollupDocument {
  return {id, orgId, siteId, assetId, formatVersion: FORMAT_VERSION, columns: {}};
}

/** Returns `document` with each of `rows` in place of the stored one. The rows lie in its period. */
export function replaceRows(
  document: RollupDocument,
  layout: RollupLayout,
  rows: readonly RollupRow[],
): RollupDocument {
  assertFormatVersion(document);
  const firstRowTime = getFirstRowTime(document.id);
  const columns: RollupDocument['columns'] = {};
  for (const field of layout.fields) {
    const storedBytes = document.columns[field];
    const values = storedBytes ? unpackColumn(storedBytes) : [];
    for (const {ts, totals} of rows) {
      const index = (ts - firstRowTime) / layout.rowMs;
      while (values.length < index) {
        values.push(NaN);
      }
      values[index] = totals[field] ?? NaN;
    }
    while (Number.isNaN(values.at(-1))) {
      values.pop();
    }
    if (values.length > 0) {
      columns[field] = packColumn(values);
    }
  }
  return {...document, columns};
}

/** Returns the rows that have a value, in the order of `documents`. */
export function unpackRows(documents: readonly RollupDocument[], layout: RollupLayout): RollupRow[] {
  return documents.flatMap(document => {
    assertFormatVersion(document);
    const sparseRows: Totals[] = [];
    for (const field of layout.fields) {
      const bytes = document.columns[field];
      (bytes ? unpackColumn(bytes) : []).forEach((value, index) => {
        if (!Number.isNaN(value)) {
          (sparseRows[index] ??= {})[field] = value;
        }
      });
    }
    const firstRowTime = getFirstRowTime(document.id);
    return sparseRows.flatMap((totals, index) => ({ts: firstRowTime + index * layout.rowMs, totals}));
  });
}

export function unpackDayTotals(years: readonly RollupDocument[]): DayTotals[] {
  return unpackRows(years, YEAR_LAYOUT).map(({ts, totals}) => ({date: getUtcDate(ts), ...totals}));
}
