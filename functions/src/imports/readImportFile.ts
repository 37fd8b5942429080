import {formatSetting} from 'domain/format/numbers';
import type {ColumnSettings, FileDescription, ImportQuestion, ImportSettings} from 'domain/imports/types';
import {findUnit} from 'domain/imports/units';
import {isCounterMetric, type Metric, type Series} from 'domain/readings/metrics';

import {
  getRowIntervalMs,
  keepLatestOfMinute,
  readEnergy,
  risesTooFast,
  validateValues,
  type SeriesContext,
} from './columnSeries';
import {readColumnSamples, type SampleSource} from './csv/columnSamples';
import {FileError, quoteCell} from './csv/fileError';
import {detectDecimalMark} from './csv/numbers';
import {isSystematic, Rejections} from './csv/rejections';
import {readRowTimes} from './csv/rowTimes';
import {readTable, type Table, type ValueColumn} from './csv/table';
import {completeColumn, getStoredMetric, selectDefaultColumns, type ImportTarget} from './detectColumns';
import {detectCounterKind} from './detectCounterKind';

/** A column as it is stored. */
export interface ImportedColumn {
  name: string;
  metric: Metric;
  series: Series;
  /** The cells of the file that it was made from. */
  readingCount: number;
}

export interface ImportFile extends FileDescription {
  /** Complete only when there are no questions. */
  columns: ImportedColumn[];
  rejections: Rejections;
}

/** Chooses what to import from the columns of a file. */
export type ColumnSelector = (columns: readonly ValueColumn[]) => ColumnSettings[];

function findColumn({valueColumns}: Table, name: string): ValueColumn {
  const column = valueColumns.find(candidate => candidate.name === name);
  if (column === undefined) {
    throw new FileError(`The file has no column ${quoteCell(name)}.`);
  }
  return column;
}

function createQuestion(
  {name}: ColumnSettings,
  field: keyof ColumnSettings,
  message: string,
): ImportQuestion {
  return {field, columnName: name, message};
}

function findOpenSetting(
  column: ColumnSettings,
  allColumns: readonly ColumnSettings[],
): ImportQuestion | null {
  const name = quoteCell(column.name);
  if (column.metric === null) {
    return createQuestion(column, 'metric', `The file doesn’t say what ${name} measures.`);
  }
  const first = allColumns.find(({metric}) => metric === column.metric) ?? column;
  if (first !== column) {
    return createQuestion(
      column,
      'metric',
      `${quoteCell(first.name)} measures the same. Import only one of them.`,
    );
  }
  return column.unit === null
    ? createQuestion(column, 'unit', `The file doesn’t give the unit of ${name}.`)
    : null;
}

/** Reads a column whose metric and unit are known. It completes `settings.kind`. */
function readColumn(
  source: SampleSource,
  context: SeriesContext,
  settings: ColumnSettings,
): ImportedColumn | ImportQuestion | null {
  const {name, metric} = settings;
  const unit = findUnit(settings.unit ?? '');
  if (metric === null || unit === undefined) {
    return null;
  }
  const {capacityKw} = context.asset;
  const allSamples = readColumnSamples(source, findColumn(source.table, name), unit);
  const {conflictingLines} = allSamples;
  if (isSystematic(conflictingLines.length, conflictingLines.length + allSamples.times.length)) {
    const message = `Line ${conflictingLines[0]} and many others repeat an earlier time with another value.`;
    return createQuestion(settings, 'name', `${message} The file needs one row for each date and time.`);
  }
  const samples = validateValues(allSamples, metric, context);
  const readingCount = samples.times.length;
  let series: Series;
  if (readingCount > 0 && isCounterMetric(metric)) {
    settings.kind ??= detectCounterKind(name, samples, getRowIntervalMs(samples), capacityKw);
    if (settings.kind === null) {
      const message = `The values don’t show whether ${quoteCell(name)} is a counter or energy per interval.`;
      return createQuestion(settings, 'kind', message);
    }
    if (settings.kind !== 'interval' && risesTooFast(samples, capacityKw)) {
      const message = `In ${unit.symbol}, ${quoteCell(name)} rises faster than an asset of ${formatSetting(capacityKw)} kW can.`;
      return createQuestion(settings, 'unit', `${message} Check the unit and the asset’s capacity.`);
    }
    series = readEnergy(samples, settings.kind, context);
  } else {
    series = keepLatestOfMinute(samples);
  }
  if (series.times.length === 0) {
    const [row] = source.rejections.listedRows;
    const cause = row ? `Line ${row.line}: ${row.reason}` : 'It is empty, or a counter that doesn’t rise.';
    return createQuestion(settings, 'name', `${quoteCell(name)} gives no readings. ${cause}`);
  }
  const isCounter = settings.kind === 'lifetime' || settings.kind === 'daily';
  return {
    name,
    metric: getStoredMetric(metric),
    series,
    readingCount: isCounter ? readingCount : series.times.length,
  };
}

/**
 * Reads a CSV file into the series to store, or into questions. It throws a FileError for a file that no
 * settings can read. `selectColumns` applies when `chosen` names no columns.
 */
export function readImportFile(
  bytes: Buffer,
  chosen: ImportSettings,
  target: ImportTarget,
  selectColumns: ColumnSelector = columns => selectDefaultColumns(columns, target),
): ImportFile {
  const rejections = new Rejections();
  const table = readTable(bytes, chosen.timeColumn, rejections);
  const {
    settings: timeSettings,
    questions,
    rowTimes,
  } = readRowTimes(table, chosen, target.utcOffsets, rejections);
  const columnSettings = (chosen.columns.length > 0 ? chosen.columns : selectColumns(table.valueColumns)).map(
    column => completeColumn(findColumn(table, column.name), column, target.flow),
  );

  const mark =
    chosen.decimalMark ??
    detectDecimalMark(
      columnSettings.map(({name}) => findColumn(table, name).cells),
      table.valueColumns.map(({cells}) => cells),
      {
        delimiter: table.delimiter,
        isInWatts: columnSettings.every(({unit}) => unit === 'W' || unit === 'Wh'),
      },
    );
  if (typeof mark === 'object') {
    const message = `${quoteCell(mark.ambiguousCell)} could have decimals or a thousands separator.`;
    questions.push({field: 'decimalMark', columnName: null, message});
  }
  const decimalMark = typeof mark === 'object' ? null : mark;

  const context = {...target, timeMark: timeSettings.timeMark ?? 'start', rejections};
  const timeBasis = timeSettings.timeBasis ?? 'site';
  const source = rowTimes && decimalMark && {...target, table, rowTimes, timeBasis, decimalMark, rejections};
  const results = columnSettings.flatMap(
    column =>
      findOpenSetting(column, columnSettings) ?? (source && readColumn(source, context, column)) ?? [],
  );
  return {
    settings: {timeColumn: table.timeHeader.name, ...timeSettings, decimalMark, columns: columnSettings},
    timeColumns: table.timeColumns,
    valueColumns: table.valueColumns.map(({name, example}) => ({name, example})),
    questions: [...questions, ...results.filter(result => 'field' in result)],
    columns: results.filter(result => 'series' in result),
    rejections,
  };
}
