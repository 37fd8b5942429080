import {COUNTER_KINDS} from 'domain/assets/types';
import {
  DETECTED_SETTINGS,
  type ColumnSettings,
  type DateOrder,
  type ImportQuestion,
} from 'domain/imports/types';
import {findUnit} from 'domain/imports/units';
import {MAX_UPLOAD_BYTES} from 'domain/media/keys';
import type {EpochMs, IsoDate} from 'domain/time';
import {normaliseName} from 'functions/src/imports/csv/headers';
import type {ValueColumn} from 'functions/src/imports/csv/table';
import {parseDateFormat} from 'functions/src/imports/csv/timeCells';
import type {ImportTarget} from 'functions/src/imports/detectColumns';
import {readImportFile} from 'functions/src/imports/readImportFile';
import {calculateDayEnergy} from 'functions/src/imports/summariseImport';
import {getTimezoneOffsets} from 'functions/src/sites/timezones';

export interface PreviewOptions {
  timezone: string;
  capacityKw: number;
  column?: string;
  kind?: string;
  unit?: string;
  dateFormat?: string;
}

export interface PreviewResult {
  dailyEnergyKwh: Record<IsoDate, number>;
  rejectedRowCount: number;
}

/** Enough for a watt-hour counter, without the noise of floating-point sums. */
const FRACTION_DIGITS = 6;

const OPTION_HINTS: Partial<Record<ImportQuestion['field'], string>> = {
  dateOrder: 'Pass --date-format, such as DD/MM/YYYY or MM/DD/YYYY.',
  decimalMark: 'Save the file with commas between cells, a decimal point and no thousands separators.',
  timeBasis: 'Pass that zone as --timezone.',
  kind: 'Pass --kind lifetime, daily or interval.',
};

function findColumn(columns: readonly ValueColumn[], name: string | undefined): ValueColumn {
  const key = normaliseName(name ?? '');
  const listAliases = (column: ValueColumn): string[] => [
    column.name,
    column.groupName ?? column.name,
    column.headerName,
    column.headerName.replace(/[([].*[)\]]/, ''),
    `${column.headerName} ${column.unit?.symbol}`,
  ];
  const exactMatch = name === undefined ? columns[0] : columns.find(column => column.name === name);
  const matches = exactMatch
    ? [exactMatch]
    : columns.filter(column => listAliases(column).some(alias => normaliseName(alias) === key));
  if (matches.length !== 1) {
    const names = (matches.length > 0 ? matches : columns).map(column => `"${column.name}"`);
    throw new Error(`--column "${name}" must name one of the value columns ${names.join(', ')}`);
  }
  return matches[0];
}

function selectColumn(columns: readonly ValueColumn[], options: PreviewOptions): ColumnSettings {
  const column = findColumn(columns, options.column);
  const unit = options.unit === undefined ? column.unit : findUnit(options.unit);
  if (unit === null) {
    throw new Error(
      `Column "${column.name}" states no unit of power or energy. Pass --unit, or another --column.`,
    );
  }
  if (unit?.baseSymbol !== 'kW' && unit?.baseSymbol !== 'kWh') {
    throw new Error(
      `The unit "${options.unit ?? unit?.symbol}" of column "${column.name}" is not W, kW, MW, Wh, kWh or MWh. ` +
        'Pass another --unit or --column.',
    );
  }
  const isPower = unit.baseSymbol === 'kW';
  const kind = COUNTER_KINDS.find(counterKind => counterKind === options.kind) ?? null;
  if (options.kind !== undefined && (isPower ? options.kind !== 'power' : kind === null)) {
    const expectedKinds = isPower ? 'power' : 'lifetime, daily or interval';
    throw new Error(
      `--kind ${options.kind} does not fit column "${column.name}" in ${unit.symbol}; expected ${expectedKinds}`,
    );
  }
  return {name: column.name, metric: isPower ? 'power_kw' : 'energy_kwh', unit: unit.symbol, kind};
}

function readDateOrder(dateFormat: string | undefined): DateOrder | null {
  const order =
    dateFormat === undefined ? null : /^iso/i.test(dateFormat) ? 'ymd' : parseDateFormat(dateFormat);
  if (dateFormat !== undefined && order === null) {
    throw new Error(`--date-format "${dateFormat}" must order day, month and year, as DD/MM/YYYY does`);
  }
  return order;
}

/** Returns what importing one column into a generator would give. It throws where the app would ask. */
export function previewImport(bytes: Buffer, options: PreviewOptions, now: EpochMs): PreviewResult {
  const {timezone, capacityKw, dateFormat} = options;
  if (!(capacityKw > 0 && Number.isFinite(capacityKw))) {
    throw new Error(`--capacity-kw must be a number above 0; got ${capacityKw}`);
  }
  if (bytes.length > MAX_UPLOAD_BYTES) {
    throw new Error(`The file has ${bytes.length} bytes; the limit is ${MAX_UPLOAD_BYTES / 1e6} MB`);
  }
  const target: ImportTarget = {
    asset: {name: '', type: 'solar', capacityKw, counterKind: 'lifetime'},
    flow: 'generation',
    utcOffsets: getTimezoneOffsets(timezone, now),
    now,
  };
  const settings = {...DETECTED_SETTINGS, dateOrder: readDateOrder(dateFormat)};
  const file = readImportFile(bytes, settings, target, columns => [selectColumn(columns, options)]);
  if (file.questions.length > 0) {
    throw new Error(
      file.questions.map(({field, message}) => `${message} ${OPTION_HINTS[field] ?? ''}`.trim()).join('\n'),
    );
  }
  const totals = calculateDayEnergy(file.columns, target).flatMap(({date, forwardKwh}) =>
    forwardKwh === undefined ? [] : [[date, Number(forwardKwh.toFixed(FRACTION_DIGITS))] as const],
  );
  if (totals.length === 0) {
    throw new Error(
      `Column "${file.columns[0].name}" gives no energy: its power samples are too few or too far apart`,
    );
  }
  return {dailyEnergyKwh: Object.fromEntries(totals), rejectedRowCount: file.rejections.count};
}
