import {formatRatio, getReportFileName} from 'domain/reports/labels';
import {formatPeriod, getMonthlyReportTime, getPresetDates, getPreviousDates} from 'domain/reports/periods';
import {reportRequestSchema} from 'domain/reports/schemas';
import {buildTestSite} from '__tests__/support/sites';

const toDates = text => ({firstDate: text.slice(0, 10), lastDate: text.slice(11)});

it.each([
  {preset: 'last_month', today: '2026-01-01', expected: '2025-12-01 2025-12-31'},
  {preset: 'last_month', today: '2024-03-31', expected: '2024-02-01 2024-02-29'},
  {preset: 'last_30_days', today: '2026-06-16', expected: '2026-05-17 2026-06-15'},
  {preset: 'last_quarter', today: '2026-06-30', expected: '2026-01-01 2026-03-31'},
  {preset: 'last_quarter', today: '2026-01-01', expected: '2025-10-01 2025-12-31'},
  {preset: 'year_to_date', today: '2026-01-01', expected: '2025-01-01 2025-12-31'},
  {preset: 'last_year', today: '2026-12-31', expected: '2025-01-01 2025-12-31'},
])('gives $preset on $today as $expected', ({preset, today, expected}) => {
  expect(getPresetDates(preset, today)).toEqual(toDates(expected));
});

it.each([
  {dates: '2026-03-01 2026-03-31', name: 'March 2026', previous: '2026-02-01 2026-02-28'},
  {dates: '2026-01-01 2026-03-31', name: 'Q1 2026', previous: '2025-10-01 2025-12-31'},
  {dates: '2025-01-01 2025-12-31', name: '2025', previous: '2024-01-01 2024-12-31'},
  {dates: '2026-05-03 2026-05-09', name: '3 – 9 May 2026', previous: '2026-04-26 2026-05-02'},
  {dates: '2025-12-31 2026-01-01', name: '31 Dec 2025 – 1 Jan 2026', previous: '2025-12-29 2025-12-30'},
])('names $name and finds the period before it', ({dates, name, previous}) => {
  expect([formatPeriod(toDates(dates)), getPreviousDates(toDates(dates))]).toEqual([name, toDates(previous)]);
});

it('makes the monthly report due two days after the local month ends', () => {
  const {utcOffsets} = buildTestSite({timezone: 'Australia/Sydney'});
  expect(getMonthlyReportTime(utcOffsets, '2026-05-01')).toBe(Date.parse('2026-06-03T00:00:00+10:00'));
});

it.each([
  {periodStart: '2026-05-02', periodEnd: '2026-05-01', message: 'can’t be before the first'},
  {periodStart: '2025-01-01', periodEnd: '2026-01-02', message: 'one year at most'},
  {periodStart: '1999-12-31', periodEnd: '2000-01-02', message: '2000 or later'},
  {periodStart: '2026-02-30', periodEnd: '2026-03-05', message: 'Choose a date'},
])('refuses $periodStart to $periodEnd', ({message, ...period}) => {
  expect(() => reportRequestSchema.validateSync({siteId: null, ...period})).toThrow(message);
});

it('writes 100% only for all', () => {
  expect([0.99996, 1, 1.012].map(ratio => formatRatio(ratio))).toEqual(['99.9%', '100%', '101.2%']);
});

it('keeps path and header characters out of the file name', () => {
  const report = {
    kind: 'site',
    subjectName: '../Πάρκο "A"\\<b>',
    periodStart: '2026-05-01',
    periodEnd: '2026-05-31',
  };
  expect(getReportFileName(report)).toBe('Πάρκο-A-b-Performance-report-May-2026.pdf');
});
