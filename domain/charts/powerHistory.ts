import type {FlowSource} from 'domain/energy/assetFlows';
import type {ReadingDay} from 'domain/readings/readingDay';
import {
  getRollupId,
  MONTH_LAYOUT,
  unpackRows,
  YEAR_LAYOUT,
  type RollupDocument,
  type RollupLayout,
} from 'domain/rollups/rollupDocument';
import {getUtcDate, listDates, type EpochMs, type TimeRange} from 'domain/time';

import type {PowerHistory} from './powerChart';
import {calculateHourRows, listRowPoints, listSamplePoints} from './powerPoints';

const MAX_DOCUMENT_COUNT = 4;

/** Document ids; both are included. */
export interface IdRange {
  firstId: string;
  lastId: string;
}

/** Reads the documents of one asset that exist, ascending. */
export interface SeriesReader {
  /** The last minutes of a steady logger are in its tail, which takes one more document. */
  readDays(ids: IdRange, options?: {withTail: boolean}): Promise<ReadingDay[]>;
  readMonths(ids: IdRange): Promise<RollupDocument[]>;
  readYears(ids: IdRange): Promise<RollupDocument[]>;
}

function getIdRange(layout: RollupLayout, {start, end}: TimeRange): IdRange {
  return {firstId: getRollupId(layout, start), lastId: getRollupId(layout, end)};
}

/** Returns the power in `range` at the finest resolution that four documents give: samples, hours or days. */
export async function loadPowerHistory(
  reader: SeriesReader,
  source: FlowSource,
  range: TimeRange,
  now: EpochMs,
): Promise<PowerHistory> {
  const dates = listDates(getUtcDate(range.start), getUtcDate(range.end));
  if (dates.length <= MAX_DOCUMENT_COUNT) {
    const days = await reader.readDays(
      {firstId: getUtcDate(range.start), lastId: getUtcDate(range.end)},
      {withTail: dates.length < MAX_DOCUMENT_COUNT},
    );
    const points = listSamplePoints(source, days).filter(({ts}) => ts >= range.start);
    return {range, points, lastSampleTime: points.at(-1)?.ts ?? null};
  }

  const monthCount = new Set(dates.map(date => date.slice(0, MONTH_LAYOUT.idLength))).size;
  if (monthCount >= MAX_DOCUMENT_COUNT) {
    const rows = unpackRows(await reader.readYears(getIdRange(YEAR_LAYOUT, range)), YEAR_LAYOUT);
    const points = listRowPoints(rows, YEAR_LAYOUT.rowMs).filter(({ts}) => ts >= range.start);
    return {range, points, lastSampleTime: points.at(-1)?.ts ?? null};
  }

  // The rollup lags behind live readings, so today's hours come from today's samples.
  const today = getUtcDate(now);
  const [months, days] = await Promise.all([
    reader.readMonths(getIdRange(MONTH_LAYOUT, range)),
    dates.includes(today)
      ? reader.readDays({firstId: today, lastId: today}, {withTail: monthCount + 1 < MAX_DOCUMENT_COUNT})
      : [],
  ]);
  const rows = [...unpackRows(months, MONTH_LAYOUT), ...days.flatMap(day => calculateHourRows(source, day))];
  const points = listRowPoints(rows, MONTH_LAYOUT.rowMs).filter(({ts}) => ts >= range.start);
  return {
    range,
    points,
    lastSampleTime: (listSamplePoints(source, days).at(-1) ?? points.at(-1))?.ts ?? null,
  };
}
