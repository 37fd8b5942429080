import {groupBy} from 'domain/groupBy';
import type {ColumnOption} from 'domain/imports/types';
import type {Unit} from 'domain/imports/units';

import {PackedCells, sampleCells, selectCells, type Cells} from './cells';
import {FileError, truncateText} from './fileError';
import {findNameUnit, normaliseName, readHeaders, type Header} from './headers';
import {detectLayout, findClockIndex, type Layout} from './layout';
import {findCellUnit, isMissing, isNumber} from './numbers';
import {visitRecords} from './records';
import {isSystematic, type Rejections} from './rejections';
import {findClockText, isTime} from './timeCells';

/** In a file with a row for each sensor and time, the column that names the sensor. */
const GROUP_NAME_PATTERN = /^(entity|statistic|source|asset|device|sensor|channel|inverter)( ?(id|name))?$/;
const INDEX_NAME_PATTERN = /^(|no|nr|id|index|row|serial( n\w+)?)$/;
const SUMMARY_PATTERN = /^(grand )?(total|totaal|sum|gesamt|average|mean|max|min)/i;
const COMMENT_PATTERN = /^(#|```)/;
export const INTERVAL_END_PATTERN = /\b(end|ending|ende|until)\b|^((date|time|valid) )?to$/;
const MAX_GROUP_COUNT = 300;
const MAX_EXAMPLE_LENGTH = 40;

export interface ValueColumn extends ColumnOption {
  /** The name above the column, without that of the group. */
  headerName: string;
  /** The sensor or asset whose rows these are, in a file that has a column for that. */
  groupName: string | null;
  unit: Unit | null;
  cells: Cells;
  /** The table's row of each cell; null when the column has every row. */
  rowIndexes: number[] | null;
}

export interface Table {
  delimiter: string;
  timeHeader: Header;
  timeColumns: ColumnOption[];
  /** The line number and the time cell of each row. */
  lines: number[];
  timeCells: Cells;
  valueColumns: ValueColumn[];
}

interface Rows {
  lines: number[];
  timeCells: PackedCells;
  cellsByColumn: Map<number, PackedCells>;
}

/** Tells whether a row without a time is a total, a comment, or a header that a later page repeats. */
function isAnnotation(cells: readonly string[], timeCell: string, {headerRows}: Layout): boolean {
  return (
    [timeCell, cells[0]].some(cell => SUMMARY_PATTERN.test(cell)) ||
    COMMENT_PATTERN.test(cells[0]) ||
    headerRows.some(headerCells => headerCells.every((cell, index) => cell === cells[index]))
  );
}

function readRows(
  bytes: Buffer,
  layout: Layout,
  width: number,
  timeIndex: number,
  rejections: Rejections,
): Rows {
  const clockIndex = findClockIndex(layout, timeIndex);
  const indexes = [...Array(width).keys()].filter(
    index => index !== clockIndex && !layout.timeIndexes.includes(index),
  );
  const rows: Rows = {
    lines: [],
    timeCells: new PackedCells(),
    cellsByColumn: new Map(indexes.map(index => [index, new PackedCells()])),
  };
  const wideLines: number[] = [];
  visitRecords(bytes, layout.delimiter, {fromLine: layout.dataLine}, ({line, cells}) => {
    const timeCell = cells[timeIndex] ?? '';
    if (!/^\d/.test(timeCell) && isAnnotation(cells, timeCell, layout) && !isTime(timeCell)) {
      return;
    }
    if (cells.findLastIndex(cell => cell !== '') >= width) {
      wideLines.push(line);
      rejections.add(line, 'The row has more cells than the table has columns.');
      return;
    }
    rows.lines.push(line);
    rows.timeCells.push(
      clockIndex < 0 ? timeCell : `${timeCell} ${findClockText(cells[clockIndex] ?? '') ?? '?'}`,
    );
    rows.cellsByColumn.forEach((columnCells, index) => columnCells.push(cells[index] ?? ''));
  });
  if (isSystematic(wideLines.length, wideLines.length + rows.lines.length) || rows.lines.length === 0) {
    throw new FileError(
      `Line ${wideLines[0] ?? layout.sampleRows[0].line} has more cells than the table has columns. ` +
        'If its numbers have commas in them, save the file with semicolons between the cells.',
    );
  }
  return rows;
}

/** Returns null for a column that holds mostly text. A column with no value at all is kept. */
function describeValues(cells: Cells): {example: string; cellUnit: Unit | null} | null {
  const sample = sampleCells(cells, cell => !isMissing(cell));
  const numbers = sample.filter(isNumber);
  const example = numbers.find(cell => /[1-9]/.test(cell)) ?? numbers[0] ?? '';
  return numbers.length * 3 < sample.length ? null : {example, cellUnit: findCellUnit(example)};
}

function listValueColumns(headers: readonly Header[], {lines, cellsByColumn}: Rows): ValueColumn[] {
  const groupIndex = headers.findIndex(({name}) => GROUP_NAME_PATTERN.test(normaliseName(name)));
  const groupCells = cellsByColumn.get(groupIndex);
  const groups: Map<string | null, number[] | null> = groupCells
    ? groupBy(lines.keys(), rowIndex => groupCells.get(rowIndex))
    : new Map([[null, null]]);
  if (groups.size > MAX_GROUP_COUNT) {
    throw new FileError(
      `Line ${lines[0]} and those below name over ${MAX_GROUP_COUNT} sensors. Export fewer at a time.`,
    );
  }
  const hasNames = [...cellsByColumn.keys()].some(index => headers[index].isNamed);
  const columns = [...cellsByColumn].filter(
    ([index]) =>
      index !== groupIndex &&
      (headers[index].isNamed ? !INDEX_NAME_PATTERN.test(normaliseName(headers[index].name)) : !hasNames),
  );
  return [...groups].flatMap(([groupCell, rowIndexes]) =>
    columns.flatMap(([index, allCells]) => {
      const header = headers[index];
      const cells = rowIndexes ? selectCells(allCells, rowIndexes) : allCells;
      const values = describeValues(cells);
      if (values === null || (groups.size > 1 && values.example === '')) {
        return [];
      }
      // An export puts an apostrophe before a name that a spreadsheet would run as a formula.
      const groupName = groupCell && truncateText(groupCell.replace(/^'/, ''), 200);
      return {
        name: groups.size > 1 ? `${groupName} · ${header.name}` : header.name,
        example: values.example,
        headerName: header.name,
        groupName,
        unit:
          values.cellUnit ??
          header.unit ??
          (groupName?.startsWith('sensor.') ? findNameUnit(groupName) : null),
        cells,
        rowIndexes,
      };
    }),
  );
}

/** Reads a CSV file's cells. Without a `timeColumn`, the times are the first that do not mark an interval's end. */
export function readTable(bytes: Buffer, timeColumn: string | null, rejections: Rejections): Table {
  const layout = detectLayout(bytes);
  const {delimiter, timeIndexes, sampleRows} = layout;
  const headers = readHeaders(layout);
  const timeIndex =
    timeIndexes.find(index => headers[index].name === timeColumn) ??
    timeIndexes.find(index => !INTERVAL_END_PATTERN.test(normaliseName(headers[index].name))) ??
    timeIndexes[0];
  const rows = readRows(bytes, layout, headers.length, timeIndex, rejections);
  const valueColumns = listValueColumns(headers, rows);
  if (valueColumns.length === 0) {
    throw new FileError(`Line ${rows.lines[0]} and those below have no column of numbers.`);
  }
  return {
    delimiter,
    timeHeader: headers[timeIndex],
    timeColumns: timeIndexes.map(index => ({
      name: headers[index].name,
      example: truncateText(
        index === timeIndex ? rows.timeCells.get(0) : (sampleRows[0].cells[index] ?? ''),
        MAX_EXAMPLE_LENGTH,
      ),
    })),
    lines: rows.lines,
    timeCells: rows.timeCells,
    valueColumns,
  };
}
