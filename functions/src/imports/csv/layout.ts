import {FileError} from './fileError';
import {isNumber} from './numbers';
import {assertLineCount, visitRecords, type CsvRecord} from './records';
import {findClockText, isTime, parseTimeCell} from './timeCells';

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_RECORD_COUNT = 120;
const MAX_COLUMN_COUNT = 500;
const TIME_NAME_PATTERN =
  /^(ts|day|tag|dia|epoch|unix.*|utc)$|^(local|utc|start|end)?[ _]?(date|time|datum|zeit|tijd|fecha)(?!.*(\(|\[|_)(s|min|h)\b)/i;

/** Where the table is in a file. */
export interface Layout {
  delimiter: string;
  /** The rows above the data, from the top. */
  headerRows: string[][];
  /** The line after the last of `headerRows`. */
  dataLine: number;
  /** The first rows of the data. */
  sampleRows: CsvRecord[];
  /** The columns that hold a date or time, from the left. */
  timeIndexes: number[];
}

/** The head may be cut short by a fault that only this delimiter causes; reading the data reports a real one. */
function readHead(bytes: Buffer, delimiter: string): {records: CsvRecord[]; error?: FileError} {
  const records: CsvRecord[] = [];
  try {
    visitRecords(bytes, delimiter, {maxCount: HEAD_RECORD_COUNT}, record => records.push(record));
    return {records};
  } catch (error) {
    if (error instanceof FileError) {
      return {records, error};
    }
    throw error;
  }
}

function countColumns(records: readonly CsvRecord[]): number {
  return Math.max(0, ...records.map(({cells}) => cells.length));
}

/** Returns, for each column, which of `records` have a time in it. */
function markTimes(records: readonly CsvRecord[]): boolean[][] {
  return Array.from({length: Math.min(countColumns(records), MAX_COLUMN_COUNT)}, (_, index) => {
    let isNamedAsTime = false;
    return records.map(({cells: {[index]: cell = '', length}}) => {
      isNamedAsTime ||= TIME_NAME_PATTERN.test(cell);
      return length > 1 && isTime(cell, isNamedAsTime);
    });
  });
}

/** Returns the index of the first data row, also where it is faulty or a title above it has a date. */
function findDataStart(
  records: readonly CsvRecord[],
  hasTime: readonly boolean[],
  timeIndex: number,
): number {
  const hasNumber = (index: number): boolean =>
    records[index].cells.some((cell, cellIndex) => cellIndex !== timeIndex && isNumber(cell));
  const isHeader = (index: number): boolean =>
    !hasTime[index] &&
    (index === 0 || !hasNumber(index) || TIME_NAME_PATTERN.test(records[index].cells[timeIndex] ?? ''));
  const isInRun = (index: number): boolean => hasTime[index] && (hasTime[index + 1] ?? true);
  const indexes = [...records.keys()];
  let start =
    indexes.find(index => isInRun(index) && hasNumber(index)) ??
    indexes.find(index => hasTime[index] && hasNumber(index)) ??
    hasTime.indexOf(true);
  for (let index = start - 1; index >= 0; index--) {
    if (!isHeader(index)) {
      start = index;
    } else if (records[index].cells.length > 1) {
      break;
    }
  }
  return start;
}

function findLayout(delimiter: string, records: readonly CsvRecord[]): (Layout & {timeCount: number}) | null {
  const timeMarks = markTimes(records);
  const timeCounts = timeMarks.map(hasTime => hasTime.filter(Boolean).length);
  const timeCount = Math.max(0, ...timeCounts);
  if (timeCount === 0) {
    return null;
  }
  const timeIndex = timeCounts.indexOf(timeCount);
  const start = findDataStart(records, timeMarks[timeIndex], timeIndex);
  return {
    delimiter,
    headerRows: records.slice(0, start).map(({cells}) => cells),
    dataLine: (records[start - 1]?.line ?? 0) + 1,
    sampleRows: records.slice(start),
    timeIndexes: [...timeCounts.keys()].filter(
      index => index === timeIndex || timeMarks[index].slice(start).filter(Boolean).length > timeCount / 2,
    ),
    timeCount,
  };
}

/** The delimiter is the one that leaves a time in a cell of its own in the most rows. */
export function detectLayout(bytes: Buffer): Layout {
  assertLineCount(bytes);
  const heads = DELIMITERS.map(delimiter => ({delimiter, ...readHead(bytes, delimiter)}));
  const [layout] = heads
    .flatMap(({delimiter, records}) => findLayout(delimiter, records) ?? [])
    .sort((a, b) => b.timeCount - a.timeCount || countColumns(b.sampleRows) - countColumns(a.sampleRows));
  if (layout === undefined) {
    const [{records, error}] = heads;
    throw (
      error ??
      new FileError(
        records.length === 0
          ? 'The file is empty.'
          : 'From line 1 on, no row has both a date and a value. ' +
              'Save the file as CSV, with dates such as 2025-03-30 14:00.',
      )
    );
  }
  if (countColumns(layout.sampleRows) > MAX_COLUMN_COUNT) {
    throw new FileError(
      `Line ${layout.sampleRows[0].line} and those below have over ${MAX_COLUMN_COUNT} columns.`,
    );
  }
  return layout;
}

/** Returns the column with the time of day that belongs to the dates in column `timeIndex`, or -1. */
export function findClockIndex({sampleRows}: Layout, timeIndex: number): number {
  const rows = sampleRows.map(({cells}) => cells).filter(cells => isTime(cells[timeIndex] ?? '', true));
  const dates = rows.map(cells => cells[timeIndex]);
  if (rows.length === 0 || dates.some(date => parseTimeCell(date, true)?.clockMs !== null)) {
    return -1;
  }
  // In a file with one row a day, a time of day in a distant column is that of a peak.
  const hasRepeatedDates = new Set(dates).size < dates.length;
  return rows[0].findIndex(
    (_, index) =>
      (hasRepeatedDates || Math.abs(index - timeIndex) === 1) &&
      rows.filter(cells => findClockText(cells[index] ?? '') !== null).length > rows.length / 2,
  );
}
