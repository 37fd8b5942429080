import type {ChartPeriod} from 'domain/charts/powerChart';
import {FULL_COVERAGE_RATIO} from 'domain/energy/periods';
import {formatCoverage} from 'domain/format/numbers';
import {formatEnergy} from 'domain/format/units';

/** A chart covers the last 24 hours, 7 days or 30 days, and the totals beside it whole local days up to today. */
export const PERIODS: Record<ChartPeriod, {dayCount: number; chartLabel: string; totalsLabel: string}> = {
  '24h': {dayCount: 1, chartLabel: 'the last 24 hours', totalsLabel: 'Today'},
  '7d': {dayCount: 7, chartLabel: 'the last 7 days', totalsLabel: 'Last 7 days'},
  '30d': {dayCount: 30, chartLabel: 'the last 30 days', totalsLabel: 'Last 30 days'},
};

export const PERIOD_KEYS = Object.keys(PERIODS) as ChartPeriod[];

/** `dayCount` counts the days that have a value. Returns null for a single day. */
export function describeDailyRate(energyKwh: number | null, dayCount: number): string | null {
  return energyKwh === null || dayCount < 2 ? null : `${formatEnergy(energyKwh / dayCount)} a day`;
}

/** Returns null when the totals rest on readings for the whole period, or on none. */
export function describeCoverage(coverageRatio: number | null): string | null {
  return coverageRatio && coverageRatio < FULL_COVERAGE_RATIO
    ? `Readings cover ${formatCoverage(coverageRatio)} of this period. Gaps are left out.`
    : null;
}
