import {
  DATE_ORDERS,
  type DateOrder,
  type ImportQuestion,
  type ImportSettings,
  type TimeBasis,
} from 'domain/imports/types';
import {MINUTE_MS, type UtcOffsets} from 'domain/time';

import {sampleCells} from './cells';
import {quoteCell} from './fileError';
import {normaliseName} from './headers';
import type {Rejections} from './rejections';
import {INTERVAL_END_PATTERN, type Table} from './table';
import {parseDate, parseDateFormat, parseTimeCell} from './timeCells';

/** What the value in `RowTimes.times` is. */
export const TIME_FORMS = {instant: 0, wallClock: 1, date: 2} as const;

/** The time of each row of a table, or NaN. A wall-clock time or a date is given as if it were UTC. */
export interface RowTimes {
  times: Float64Array;
  forms: Uint8Array;
}

type TimeSettings = Pick<ImportSettings, 'dateOrder' | 'timeBasis' | 'timeMark'>;

interface TimeCells extends RowTimes {
  /** Each distinct date once, so that the calendar is consulted once a day and not once a row. */
  dates: {text: string; rowIndex: number}[];
  dateIndexes: Int32Array;
}

/** `times` holds each row's time since the midnight of its date. */
function splitTimeCells({timeCells, lines}: Table): TimeCells {
  const {length} = timeCells;
  const cells: TimeCells = {
    times: new Float64Array(length).fill(NaN),
    forms: new Uint8Array(length),
    dates: [],
    dateIndexes: new Int32Array(length),
  };
  const indexesByDate = new Map<string, number>();
  const sample = sampleCells(timeCells, cell => cell !== '');
  const allowsNumber = sample.filter(cell => /^[\d.,]+$/.test(cell)).length > sample.length / 2;
  lines.forEach((_, rowIndex) => {
    const cell = parseTimeCell(timeCells.get(rowIndex), allowsNumber);
    if (cell === null) {
      return;
    }
    const {dateText, clockMs, offsetMin} = cell;
    const dateIndex = indexesByDate.get(dateText) ?? cells.dates.push({text: dateText, rowIndex}) - 1;
    indexesByDate.set(dateText, dateIndex);
    cells.dateIndexes[rowIndex] = dateIndex;
    cells.times[rowIndex] = (clockMs ?? 0) - (offsetMin ?? 0) * MINUTE_MS;
    cells.forms[rowIndex] =
      TIME_FORMS[clockMs === null ? 'date' : offsetMin === null ? 'wallClock' : 'instant'];
  });
  return cells;
}

/** An order is detected when it reads every date that any order reads, and no other order does so differently. */
function chooseDateOrder(
  {timeHeader, lines}: Table,
  dates: TimeCells['dates'],
  midnightsByOrder: Record<DateOrder, number[]>,
  chosenOrder: DateOrder | null,
): DateOrder | ImportQuestion | null {
  const doOrdersDiffer = (a: DateOrder, b: DateOrder, index: number): boolean =>
    !Object.is(midnightsByOrder[a][index], midnightsByOrder[b][index]);
  const dependentIndexes = [...dates.keys()].filter(index =>
    DATE_ORDERS.some(order => doOrdersDiffer(order, 'dmy', index)),
  );
  if (dependentIndexes.length === 0 || chosenOrder !== null) {
    return dependentIndexes.length === 0 ? null : chosenOrder;
  }
  const orders = DATE_ORDERS.filter(order =>
    dependentIndexes.every(index => !Number.isNaN(midnightsByOrder[order][index])),
  );
  const ambiguousIndex = dependentIndexes.find(index =>
    orders.some(order => doOrdersDiffer(order, orders[0], index)),
  );
  if (orders.length > 0 && ambiguousIndex === undefined) {
    return orders[0];
  }
  const statedOrder = orders.find(order => order === parseDateFormat(timeHeader.text));
  const exampleIndex =
    ambiguousIndex ?? dependentIndexes.find(index => Number.isNaN(midnightsByOrder.dmy[index]));
  const {text, rowIndex} = dates[exampleIndex ?? 0];
  const example = `The date ${quoteCell(text)} on line ${lines[rowIndex]}`;
  return (
    statedOrder ?? {
      field: 'dateOrder',
      columnName: null,
      message:
        orders.length === 0
          ? `${example} is in another order than other dates. Choose the date format.`
          : `${example} could be ${orders.includes('ymd') ? 'year-first' : 'day-first or month-first'}. Choose the date format.`,
    }
  );
}

/** Returns null when the time column names an offset that the site never has. */
function detectTimeBasis(headerText: string, utcOffsets: UtcOffsets): TimeBasis | null {
  const match = /(?<![a-z])(?:utc|gmt)(?![a-z]) ?(?:([+-])(\d{1,2}):?(\d{2})?)?/i.exec(headerText);
  if (match === null) {
    return 'site';
  }
  const [, sign, hours = 0, minutes = 0] = match;
  const statedMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  if (statedMin === 0) {
    return 'utc';
  }
  return utcOffsets.some(({offsetMin}) => offsetMin === statedMin) ? 'site' : null;
}

/** Returns the rows' times unless there are questions, and the settings that apply to them. */
export function readRowTimes(
  table: Table,
  chosen: TimeSettings,
  utcOffsets: UtcOffsets,
  rejections: Rejections,
): {settings: TimeSettings; questions: ImportQuestion[]; rowTimes: RowTimes | null} {
  const {times, forms, dates, dateIndexes} = splitTimeCells(table);
  const listMidnights = (order: DateOrder): number[] => dates.map(({text}) => parseDate(text, order));
  const midnightsByOrder = {dmy: listMidnights('dmy'), mdy: listMidnights('mdy'), ymd: listMidnights('ymd')};
  const order = chooseDateOrder(table, dates, midnightsByOrder, chosen.dateOrder);
  const hasWallClock = forms.includes(TIME_FORMS.wallClock);
  const hasOnlyDates = forms.every((form, index) => form === TIME_FORMS.date || Number.isNaN(times[index]));
  const isEndNamed = INTERVAL_END_PATTERN.test(normaliseName(table.timeHeader.name));
  const settings: TimeSettings = {
    dateOrder: typeof order === 'string' ? order : null,
    timeBasis: hasWallClock ? (chosen.timeBasis ?? detectTimeBasis(table.timeHeader.text, utcOffsets)) : null,
    timeMark: hasOnlyDates ? null : (chosen.timeMark ?? (isEndNamed ? 'end' : 'start')),
  };
  const questions = order !== null && typeof order === 'object' ? [order] : [];
  if (hasWallClock && settings.timeBasis === null) {
    const message = `The column ${quoteCell(table.timeHeader.name)} names another time zone than the site’s.`;
    questions.push({field: 'timeBasis', columnName: null, message});
  }
  if (questions.length > 0) {
    return {settings, questions, rowTimes: null};
  }
  const midnights = midnightsByOrder[settings.dateOrder ?? 'ymd'];
  table.lines.forEach((line, rowIndex) => {
    times[rowIndex] += midnights[dateIndexes[rowIndex]];
    if (Number.isNaN(times[rowIndex])) {
      const cell = table.timeCells.get(rowIndex);
      rejections.add(
        line,
        cell === '' ? 'The row has no date.' : `${quoteCell(cell)} isn’t a date in this file’s format.`,
      );
    }
  });
  return {settings, questions, rowTimes: {times, forms}};
}
