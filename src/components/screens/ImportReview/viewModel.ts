import {METRIC_LABELS} from 'domain/format/labels';
import type {
  ColumnOption,
  ColumnSettings,
  DateOrder,
  DecimalMark,
  FileDescription,
  ImportSettings,
  TimeBasis,
  TimeMark,
} from 'domain/imports/types';
import {listInputUnits} from 'domain/readings/inputUnits';
import {isCounterMetric, METRICS} from 'domain/readings/metrics';
import type {Option} from 'src/components/common';
import {COUNTER_KIND_OPTIONS} from 'src/components/screens/AssetEdit/viewModel';

export interface SettingRow {
  label: string;
  value: string | null;
  text: string;
  options: readonly Option<string | null>[];
  /** Why the user has to choose; null when the setting is settled. */
  question: string | null;
  /** Returns the user's choices with the value of one of `options`. */
  choose(value: string | null): ImportSettings;
}

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  {value: 'dmy', label: 'Day first', description: '03/04/2025 is 3 April'},
  {value: 'mdy', label: 'Month first', description: '03/04/2025 is 4 March'},
  {value: 'ymd', label: 'Year first', description: '25/04/03 is 3 April'},
];
const TIME_BASIS_OPTIONS: Option<TimeBasis>[] = [
  {value: 'site', label: 'The site’s time', description: 'As a clock on the wall shows it'},
  {value: 'standard', label: 'Winter time all year', description: 'The logger ignores daylight saving'},
  {value: 'utc', label: 'UTC'},
];
const TIME_MARK_OPTIONS: Option<TimeMark>[] = [
  {value: 'start', label: 'Start of the period', description: '14:00 holds the energy after 14:00'},
  {value: 'end', label: 'End of the period', description: '14:00 holds the energy up to 14:00'},
];
const DECIMAL_MARK_OPTIONS: Option<DecimalMark>[] = [
  {value: '.', label: 'Decimal point', description: '1,234.5'},
  {value: ',', label: 'Decimal comma', description: '1.234,5'},
];
const METRIC_OPTIONS = METRICS.map(metric => ({value: metric, label: METRIC_LABELS[metric].name}));
const REMOVE_OPTION: Option<null> = {value: null, label: 'Leave this column out'};

function toColumnOption({name, example}: ColumnOption): Option<string> {
  return {value: name, label: name, description: example === '' ? 'Empty' : `Such as ${example}`};
}

function createColumnChoice(name: string): ColumnSettings {
  return {name, metric: null, unit: null, kind: null};
}

/** Until the user changes a column, the columns are the detected ones. */
function listColumnChoices({settings}: FileDescription, choices: ImportSettings): ColumnSettings[] {
  return choices.columns.length > 0
    ? choices.columns
    : settings.columns.map(({name}) => createColumnChoice(name));
}

function withText(row: Omit<SettingRow, 'text'>): SettingRow {
  return {...row, text: row.options.find(({value}) => value === row.value)?.label ?? 'Not set'};
}

function buildColumnRows(description: FileDescription, choices: ImportSettings, index: number): SettingRow[] {
  const columns = listColumnChoices(description, choices);
  const selectedColumn = columns[index];
  const detected =
    description.settings.columns.find(({name}) => name === selectedColumn.name) ?? selectedColumn;
  const metric = selectedColumn.metric ?? detected.metric;
  const buildRow = (
    field: keyof ColumnSettings,
    label: string,
    options: SettingRow['options'],
    baseSettings: ColumnSettings,
  ): SettingRow =>
    withText({
      label,
      options,
      value: selectedColumn[field] ?? detected[field],
      question:
        description.questions.find(
          question => question.field === field && question.columnName === selectedColumn.name,
        )?.message ?? null,
      choose: value => ({
        ...choices,
        columns: columns.flatMap(column =>
          column !== selectedColumn ? column : value === null ? [] : {...baseSettings, [field]: value},
        ),
      }),
    });
  const columnOptions = description.valueColumns
    .filter(({name}) => name === selectedColumn.name || !columns.some(column => column.name === name))
    .map(toColumnOption);
  const units = metric === null ? [] : listInputUnits(metric);
  const kindRow = buildRow('kind', 'Kind', COUNTER_KIND_OPTIONS, selectedColumn);
  // Another column or metric has another unit and kind, so those choices are not kept.
  const unsetColumn = createColumnChoice(selectedColumn.name);
  const unitRow = buildRow(
    'unit',
    'Unit',
    units.map(unit => ({value: unit, label: unit})),
    selectedColumn,
  );
  return [
    buildRow(
      'name',
      'Column',
      columns.length > 1 ? [...columnOptions, REMOVE_OPTION] : columnOptions,
      unsetColumn,
    ),
    buildRow('metric', 'Measures', METRIC_OPTIONS, unsetColumn),
    ...(metric !== null && !units.includes('none') ? [unitRow] : []),
    ...(metric !== null && isCounterMetric(metric) && (kindRow.value ?? kindRow.question) !== null
      ? [kindRow]
      : []),
  ];
}

function buildFileRows(
  {settings, timeColumns, questions}: FileDescription,
  choices: ImportSettings,
): SettingRow[] {
  const buildRow = (
    field: Exclude<keyof ImportSettings, 'columns'>,
    label: string,
    options: SettingRow['options'],
  ): SettingRow =>
    withText({
      label,
      options,
      value: settings[field] === null ? null : (choices[field] ?? settings[field]),
      question: questions.find(question => question.field === field)?.message ?? null,
      choose: value => ({...choices, [field]: value}),
    });
  const hasIntervals = settings.columns.some(({kind}) => kind === 'interval');
  return [
    buildRow('timeColumn', 'Time column', timeColumns.map(toColumnOption)),
    buildRow('dateOrder', 'Date format', DATE_ORDER_OPTIONS),
    buildRow('timeBasis', 'Time zone', TIME_BASIS_OPTIONS),
    ...(hasIntervals ? [buildRow('timeMark', 'Times mark', TIME_MARK_OPTIONS)] : []),
    buildRow('decimalMark', 'Numbers', DECIMAL_MARK_OPTIONS),
  ].filter(({value, question}) => value !== null || question !== null);
}

/** Leaves out the settings that don't apply to the file, such as the date order of ISO dates. */
export function buildSettingGroups(
  description: FileDescription,
  choices: ImportSettings,
): {title: string; rows: SettingRow[]}[] {
  const columns = listColumnChoices(description, choices);
  return [
    {title: 'Dates and numbers', rows: buildFileRows(description, choices)},
    ...columns.map((_, index) => ({
      title: columns.length === 1 ? 'Values' : `Values ${index + 1} of ${columns.length}`,
      rows: buildColumnRows(description, choices, index),
    })),
  ];
}

/** Returns null when no column is left to add. */
export function buildAddColumnRow(description: FileDescription, choices: ImportSettings): SettingRow | null {
  const columns = listColumnChoices(description, choices);
  const unusedColumns = description.valueColumns.filter(
    ({name}) => !columns.some(column => column.name === name),
  );
  return unusedColumns.length === 0 || columns.length >= METRICS.length
    ? null
    : withText({
        label: 'Add a column',
        value: null,
        options: unusedColumns.map(toColumnOption),
        question: null,
        choose: name => ({...choices, columns: [...columns, createColumnChoice(name ?? '')]}),
      });
}
