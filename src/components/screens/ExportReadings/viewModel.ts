import type {Asset} from 'domain/assets/types';
import {getAllDates, getRecentDates, type DateRange} from 'domain/energy/periods';
import type {ExportContent} from 'domain/imports/types';
import {getPresetDates} from 'domain/reports/periods';
import {getLocalDate, type EpochMs, type UtcOffsets} from 'domain/time';
import type {Option} from 'src/components/common';
import {listAssetOptions} from 'src/components/history/viewModel';

export type ExportPeriod = 'last_30_days' | 'last_month' | 'last_year' | 'all' | 'custom';

export const PERIOD_OPTIONS: Option<ExportPeriod>[] = [
  {value: 'last_30_days', label: '30 days'},
  {value: 'last_month', label: 'Last month'},
  {value: 'last_year', label: 'Last year'},
  {value: 'all', label: 'All'},
];

export const CONTENT_OPTIONS: Option<ExportContent>[] = [
  {value: 'daily', label: 'Daily totals'},
  {value: 'readings', label: 'Every reading'},
];

export const CONTENT_HINTS: Record<ExportContent, string> = {
  daily: 'One row for each asset and day, in kWh.',
  readings: 'One row for each asset and time, with the energy of each interval. Up to 20 MB.',
};

export function listScopeOptions(assets: readonly Asset[]): Option<string | null>[] {
  return [
    {value: null, label: 'Whole site', description: 'Every asset', icon: 'place', tone: 'accent'},
    ...listAssetOptions(assets, assets),
  ];
}

export function getPeriodDates(period: ExportPeriod, utcOffsets: UtcOffsets, now: EpochMs): DateRange {
  if (period === 'last_month' || period === 'last_year') {
    return getPresetDates(period, getLocalDate(utcOffsets, now));
  }
  return period === 'all' ? getAllDates(utcOffsets, now) : getRecentDates(utcOffsets, now, 30);
}

/** Returns the preset that `dates` equal. */
export function findPeriod(
  {firstDate, lastDate}: DateRange,
  utcOffsets: UtcOffsets,
  now: EpochMs,
): ExportPeriod {
  const isSameRange = (dates: DateRange): boolean =>
    dates.firstDate === firstDate && dates.lastDate === lastDate;
  return (
    PERIOD_OPTIONS.find(({value}) => isSameRange(getPeriodDates(value, utcOffsets, now)))?.value ?? 'custom'
  );
}
