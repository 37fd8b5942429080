import {DateTime, Info} from 'luxon';

import {DATE_ORDERS, type DateOrder} from 'domain/imports/types';
import {DAY_MS, getUtcDate, HOUR_MS, MINUTE_MS, SECOND_MS} from 'domain/time';

const DATE_FORMS = [
  /\d{1,4}[-/.] ?\d{1,2}[-/.] ?\d{2,4}\.?/,
  /\d{4}[-/.]\d{1,2}[-/.]\d/,
  /\d{1,2}\.?[- ][a-z]{3,9}\.?[-, ]+\d{2,4}/,
  /[a-z]{3,9}\.?[- ](?:\d{1,2},? )?\d{4}/,
  /\d{4}-\d{2}/,
  /\d{8}(?=[T ])/,
];
const WEEKDAY = /(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? )?/.source;
const CLOCK = /(\d{1,2}):(\d{2})(?::(\d{2}(?:[.,]\d+)?))? ?(?:([ap])\.?m\.?)?/.source;
const ZONE = / ?(z|utc|gmt)?(?:([+-])(\d{1,2}):?(\d{2})?)?/.source;
const DATE = DATE_FORMS.map(({source}) => source).join('|');
const TIME_PATTERN = new RegExp(`^${WEEKDAY}(${DATE})(?:(?:T|,? +)${CLOCK}${ZONE})?$`, 'i');
/** A time of day, or a span such as "00:00 - 00:30". */
const CLOCK_PATTERN = new RegExp(`^(${CLOCK})(?: ?[-–] ?${CLOCK})?$`, 'i');
const MONTH_NAMES = Info.months('long', {locale: 'en'}).map(name => name.toLowerCase());
/** The serial number by which spreadsheets store 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

/** A cell's time before its date order and its zone are known. */
export interface TimeCell {
  dateText: string;
  /** Since midnight; null for a date without a time. */
  clockMs: number | null;
  offsetMin: number | null;
}

function splitEpochTime(time: number, offsetMin: number | null): TimeCell {
  return {dateText: getUtcDate(time), clockMs: time % DAY_MS, offsetMin};
}

/** Reads 20240131, Unix seconds and milliseconds, and a spreadsheet's serial days from 2000 on. */
function parseNumericTime(cell: string): TimeCell | null {
  if (/^20\d{6}$/.test(cell)) {
    return {dateText: cell, clockMs: null, offsetMin: null};
  }
  const value = /^\d+([.,]\d+)?$/.test(cell) ? Number(cell.replace(',', '.')) : NaN;
  if (value >= 36_526 && value < 73_051) {
    const time = splitEpochTime(
      Math.round(((value - UNIX_EPOCH_SERIAL) * DAY_MS) / SECOND_MS) * SECOND_MS,
      null,
    );
    return Number.isInteger(value) ? {...time, clockMs: null} : time;
  }
  const time = [value * SECOND_MS, value].find(ms => ms >= Date.UTC(2000, 0) && ms < Date.UTC(2100, 0));
  return time === undefined ? null : splitEpochTime(Math.round(time), 0);
}

/** Returns null when `cell` does not have the form of a time. Only a column named as a time may hold numbers. */
export function parseTimeCell(cell: string, allowsNumber: boolean): TimeCell | null {
  const match = TIME_PATTERN.exec(cell);
  if (match === null) {
    return allowsNumber ? parseNumericTime(cell) : null;
  }
  const [, dateText, hourText, minuteText, secondText = '0', meridiem, utc, sign, zoneHours, zoneMinutes] =
    match;
  if (hourText === undefined) {
    return {dateText, clockMs: null, offsetMin: null};
  }
  const [hour, minute, second] = [Number(hourText), Number(minuteText), Number(secondText.replace(',', '.'))];
  const dayHour = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
  const clockMs = dayHour * HOUR_MS + minute * MINUTE_MS + Math.round(second * SECOND_MS);
  const zoneMin = Number(zoneHours ?? 0) * 60 + Number(zoneMinutes ?? 0);
  if (minute > 59 || second >= 60 || clockMs > DAY_MS || (meridiem && hour > 12) || zoneMin > 14 * 60) {
    return null;
  }
  return {dateText, clockMs, offsetMin: utc || sign ? (sign === '-' ? -zoneMin : zoneMin) : null};
}

/** Returns the time of day in a cell that holds only that, or the start of a span; otherwise null. */
export function findClockText(cell: string): string | null {
  return CLOCK_PATTERN.exec(cell)?.[1] ?? null;
}

/** Returns the year, month and day as written. A month's name or a leading four-digit year overrides `order`. */
function splitDate(dateText: string, order: DateOrder): [string, string, string] {
  const numbers = dateText.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const monthName = /[a-z]+/.exec(dateText.toLowerCase())?.[0];
  if (monthName !== undefined) {
    const month = MONTH_NAMES.findIndex(name => name.startsWith(monthName)) + 1;
    return [numbers[numbers.length - 1], String(month), numbers.length > 1 ? (numbers[0] ?? '') : '1'];
  }
  const [first = '', second, third = '1'] = numbers;
  if (first.length === 4 || order === 'ymd') {
    return [first, second, third];
  }
  return order === 'dmy' ? [third, second, first] : [third, first, second];
}

/** Returns the date's midnight as if it were UTC, or NaN when `order` makes it no date. */
export function parseDate(dateText: string, order: DateOrder): number {
  const [year, month, day] = splitDate(dateText, order);
  return (year.length === 2 || year.length === 4) && day.length <= 2
    ? DateTime.utc(Number(year.padStart(4, '20')), Number(month), Number(day)).toMillis()
    : NaN;
}

export function isTime(cell: string, allowsNumber = false): boolean {
  const dateText = parseTimeCell(cell, allowsNumber)?.dateText;
  return dateText !== undefined && DATE_ORDERS.some(order => !Number.isNaN(parseDate(dateText, order)));
}

/** Reads the order from a pattern such as "DD.MM.YYYY hh:mm", "%m/%d/%Y" or "mdy", or from "day-first". */
export function parseDateFormat(format: string): DateOrder | null {
  const text = format.toLowerCase();
  const field = '%?(d+|m+|y+|j+|t+)';
  const match = new RegExp(`(?<![a-z:])${field}[-/. ]?${field}[-/., ]*${field}`).exec(text);
  const initials = match?.slice(1).map(part => part[0].replace('j', 'y').replace('t', 'd'));
  const firstField = /^(day|month|year)[-_ ]?first$/.exec(text)?.[1];
  return (
    DATE_ORDERS.find(order => (firstField ? order[0] === firstField[0] : order === initials?.join(''))) ??
    null
  );
}
