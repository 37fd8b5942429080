import type {ChartPeriod} from 'domain/charts/powerChart';
import {getRecentDates, type DateRange} from 'domain/energy/periods';
import {getLocalDate, type EpochMs, type UtcOffsets} from 'domain/time';
import type {Option} from 'src/components/common';
import {PERIODS} from 'src/components/monitoring/periods';

export type EnergyPeriod = ChartPeriod | 'year';

export const ENERGY_PERIOD_OPTIONS: Option<EnergyPeriod>[] = [
  {value: '24h', label: 'Today'},
  {value: '7d', label: '7 days'},
  {value: '30d', label: '30 days'},
  {value: 'year', label: 'Year'},
];

/** Returns the site's local dates of `period`, which ends today. */
export function getEnergyDates(period: EnergyPeriod, utcOffsets: UtcOffsets, now: EpochMs): DateRange {
  if (period !== 'year') {
    return getRecentDates(utcOffsets, now, PERIODS[period].dayCount);
  }
  const today = getLocalDate(utcOffsets, now);
  return {firstDate: `${today.slice(0, 4)}-01-01`, lastDate: today};
}
