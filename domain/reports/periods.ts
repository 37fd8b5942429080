import type {DateRange} from 'domain/energy/periods';
import {formatIsoDate} from 'domain/format/dates';
import {
  addDays,
  countDaysBetween,
  getLocalDayStart,
  getUtcDate,
  type EpochMs,
  type IsoDate,
  type TimeRange,
  type UtcOffsets,
} from 'domain/time';

import type {ReportSubject} from './types';

export const MAX_PERIOD_DAY_COUNT = 366;
/** Leaves time for loggers that upload once a day. */
const MONTHLY_REPORT_DELAY_DAYS = 2;

export const PERIOD_PRESETS = [
  'last_month',
  'last_30_days',
  'last_quarter',
  'year_to_date',
  'last_year',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns the first date of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const index = getMonthIndex(date) + monthOffset;
  return getUtcDate(Date.UTC(Math.floor(index / 12), index % 12, 1));
}

export function getMonthsFrom(firstDate: IsoDate, monthCount: number): DateRange {
  return {firstDate, lastDate: addDays(getMonthStart(firstDate, monthCount), -1)};
}

export function countDays({firstDate, lastDate}: DateRange): number {
  return countDaysBetween(firstDate, lastDate) + 1;
}

/** Returns null unless `dates` are whole calendar months. */
function countWholeMonths({firstDate, lastDate}: DateRange): number | null {
  const endDate = addDays(lastDate, 1);
  return firstDate.endsWith('-01') && endDate.endsWith('-01')
    ? getMonthIndex(endDate) - getMonthIndex(firstDate)
    : null;
}

export function getReportDates({
  periodStart,
  periodEnd,
}: Pick<ReportSubject, 'periodStart' | 'periodEnd'>): DateRange {
  return {firstDate: periodStart, lastDate: periodEnd};
}

export function getPeriodRange(utcOffsets: UtcOffsets, {firstDate, lastDate}: DateRange): TimeRange {
  return {
    start: getLocalDayStart(utcOffsets, firstDate),
    end: getLocalDayStart(utcOffsets, addDays(lastDate, 1)),
  };
}

/** Returns as many months as `dates` has if those are whole, and otherwise as many days. */
export function getPreviousDates(dates: DateRange): DateRange {
  const monthCount = countWholeMonths(dates);
  return monthCount === null
    ? {firstDate: addDays(dates.firstDate, -countDays(dates)), lastDate: addDays(dates.firstDate, -1)}
    : getMonthsFrom(getMonthStart(dates.firstDate, -monthCount), monthCount);
}

/** Every preset ends before `today`, so that its report stays up to date. */
export function getPresetDates(preset: PeriodPreset, today: IsoDate): DateRange {
  const yesterday = addDays(today, -1);
  const monthOfYear = getMonthIndex(today) % 12;
  switch (preset) {
    case 'last_month':
      return getMonthsFrom(getMonthStart(today, -1), 1);
    case 'last_30_days':
      return {firstDate: addDays(today, -30), lastDate: yesterday};
    case 'last_quarter':
      return getMonthsFrom(getMonthStart(today, -(monthOfYear % 3) - 3), 3);
    case 'year_to_date':
      return {firstDate: `${yesterday.slice(0, 4)}-01-01`, lastDate: yesterday};
    case 'last_year':
      return getMonthsFrom(getMonthStart(today, -monthOfYear - 12), 12);
  }
}

export function getMonthlyReportDate(monthStart: IsoDate): IsoDate {
  return addDays(getMonthStart(monthStart, 1), MONTHLY_REPORT_DELAY_DAYS);
}

export function getMonthlyReportTime(utcOffsets: UtcOffsets, monthStart: IsoDate): EpochMs {
  return getLocalDayStart(utcOffsets, getMonthlyReportDate(monthStart));
}

/** "3 – 9 May 2026", "20 Apr – 9 May 2026" or "20 Dec 2025 – 9 May 2026" */
export function formatDateRange({firstDate, lastDate}: DateRange): string {
  if (firstDate === lastDate) {
    return formatIsoDate(lastDate);
  }
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const sameYearPattern = getMonthIndex(firstDate) === getMonthIndex(lastDate) ? 'D' : 'D MMM';
  return `${formatIsoDate(firstDate, isSameYear ? sameYearPattern : undefined)} – ${formatIsoDate(lastDate)}`;
}

/** Names a calendar month, quarter or year ("May 2026", "Q1 2026", "2025"), and gives the dates of any other period. */
export function formatPeriod(dates: DateRange): string {
  const monthCount = countWholeMonths(dates);
  const monthOfYear = getMonthIndex(dates.firstDate) % 12;
  const year = dates.firstDate.slice(0, 4);
  if (monthCount === 1) {
    return formatIsoDate(dates.firstDate, 'MMMM YYYY');
  }
  if (monthCount === 3 && monthOfYear % 3 === 0) {
    return `Q${monthOfYear / 3 + 1} ${year}`;
  }
  return monthCount === 12 && monthOfYear === 0 ? year : formatDateRange(dates);
}
