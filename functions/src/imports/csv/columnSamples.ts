import type {DecimalMark, TimeBasis} from 'domain/imports/types';
import type {Unit} from 'domain/imports/units';
import {getTimeRejection} from 'domain/ingest/validateReadings';
import {convertToStoredUnit} from 'domain/readings/inputUnits';
import type {Series} from 'domain/readings/metrics';
import type {EpochMs, UtcOffsets} from 'domain/time';

import {quoteCell} from './fileError';
import {resolveInstants} from './localTimes';
import {isMissing, parseNumber} from './numbers';
import type {Rejections} from './rejections';
import {TIME_FORMS, type RowTimes} from './rowTimes';
import type {Table, ValueColumn} from './table';

/** A column's values in their metric's unit, with the line of each. */
export interface LineSeries extends Series {
  lines: number[];
}

export interface ColumnSamples extends LineSeries {
  /** What the first sample's time was written as. */
  timeForm: number;
  /** The lines that give another value for the time of an earlier line. */
  conflictingLines: number[];
}

export interface SampleSource {
  table: Table;
  rowTimes: RowTimes;
  timeBasis: TimeBasis;
  decimalMark: DecimalMark;
  utcOffsets: UtcOffsets;
  now: EpochMs;
  rejections: Rejections;
}

const SKIPPED_TIME_REASON = 'This time doesn’t exist at the site, because the clocks went forward.';

/** Returns the cell's value in the base unit, or the reason why it has none. */
function readValue(cell: string, unit: Unit, decimalMark: DecimalMark): number | string {
  const number = parseNumber(cell, decimalMark);
  if (number === null || !Number.isFinite(number.value)) {
    return `${quoteCell(cell)} isn’t a number.`;
  }
  return number.unit !== null && number.unit.baseSymbol !== unit.baseSymbol
    ? `${quoteCell(cell)} isn’t in ${unit.symbol}.`
    : convertToStoredUnit(number.value, (number.unit ?? unit).symbol);
}

/** Returns the samples in ascending order. An empty cell and an exact repeat of a row are left out silently. */
export function readColumnSamples(
  {table: {lines}, rowTimes, timeBasis, decimalMark, utcOffsets, now, rejections}: SampleSource,
  {cells, rowIndexes: groupRowIndexes}: ValueColumn,
  unit: Unit,
): ColumnSamples {
  const rowIndexes = groupRowIndexes ?? lines.map((_, index) => index);
  const instants = resolveInstants(rowTimes, rowIndexes, utcOffsets, timeBasis);
  const values = new Float64Array(cells.length);
  const acceptedIndexes: number[] = [];
  rowIndexes.forEach((rowIndex, index) => {
    const cell = cells.get(index);
    if (isMissing(cell) || Number.isNaN(rowTimes.times[rowIndex])) {
      return;
    }
    const timeReason = Number.isNaN(instants[index])
      ? SKIPPED_TIME_REASON
      : getTimeRejection(instants[index], now);
    const value = timeReason ?? readValue(cell, unit, decimalMark);
    if (typeof value === 'string') {
      rejections.add(lines[rowIndex], value);
    } else {
      values[index] = value;
      acceptedIndexes.push(index);
    }
  });
  acceptedIndexes.sort((a, b) => instants[a] - instants[b]);

  const timeForm = rowTimes.forms[rowIndexes[acceptedIndexes[0]]] ?? TIME_FORMS.instant;
  const samples: ColumnSamples = {times: [], values: [], lines: [], timeForm, conflictingLines: []};
  for (const index of acceptedIndexes) {
    const line = lines[rowIndexes[index]];
    const lastIndex = samples.times.length - 1;
    if (lastIndex < 0 || instants[index] > samples.times[lastIndex]) {
      samples.times.push(instants[index]);
      samples.values.push(values[index]);
      samples.lines.push(line);
    } else if (values[index] !== samples.values[lastIndex]) {
      samples.conflictingLines.push(line);
      rejections.add(line, `Line ${samples.lines[lastIndex]} has another value for the same time.`);
    }
  }
  return samples;
}
