import type {SiteDayEnergy} from 'domain/energy/money';
import type {DateRange} from 'domain/energy/periods';
import {formatIsoDate} from 'domain/format/dates';
import {formatEnergy} from 'domain/format/units';
import {groupBy} from 'domain/groupBy';
import {getMonthStart} from 'domain/reports/periods';
import {sumKnown} from 'domain/statistics';
import {listDates, type IsoDate} from 'domain/time';
import type {Tone} from 'src/theme';

import type {EnergyPeriod} from './energyPeriods';

const MONTHS_PER_YEAR = 12;
const DAYS_PER_WEEK = 7;

/** A day or a month. Null is a gap. */
export type EnergyBar = {
  date: IsoDate;
  axisLabel: string;
  title: string;
  generationKwh: number | null;
  consumptionKwh: number | null;
};

export interface EnergySeries {
  key: 'generationKwh' | 'consumptionKwh';
  label: string;
  tone: Tone;
}

const SERIES: EnergySeries[] = [
  {key: 'generationKwh', label: 'Generated', tone: 'accent'},
  {key: 'consumptionKwh', label: 'Consumed', tone: 'info'},
];

/** Returns a bar for each month of a year, and for each day of any other period. */
export function listEnergyBars(
  period: EnergyPeriod,
  {days, firstDate, lastDate}: DateRange & {days: readonly SiteDayEnergy[]},
): EnergyBar[] {
  const isMonthly = period === 'year';
  const dates = isMonthly
    ? Array.from({length: MONTHS_PER_YEAR}, (_, index) => getMonthStart(firstDate, index))
    : listDates(firstDate, lastDate);
  const daysByBarDate = groupBy(days, ({date}) => (isMonthly ? getMonthStart(date) : date));
  const dayPattern = period === '7d' ? 'ddd' : 'D MMM';
  return dates.map((date, index) => {
    const hasAxisLabel = period !== '30d' || index % DAYS_PER_WEEK === 0;
    const sumDays = (key: EnergySeries['key']): number | null =>
      sumKnown(daysByBarDate.get(date)?.map(day => day[key]) ?? []) ?? null;
    return {
      date,
      axisLabel: hasAxisLabel ? formatIsoDate(date, isMonthly ? 'MMM' : dayPattern) : '',
      title: formatIsoDate(date, isMonthly ? 'MMMM' : 'ddd D MMM'),
      generationKwh: sumDays('generationKwh'),
      consumptionKwh: sumDays('consumptionKwh'),
    };
  });
}

/** Returns the series that have a value in `bars`. */
export function listEnergySeries(bars: readonly EnergyBar[]): EnergySeries[] {
  return SERIES.filter(({key}) => bars.some(bar => bar[key] !== null));
}

/** Returns what a screen reader says in place of the chart. */
export function describeEnergyBars(bars: readonly EnergyBar[]): string {
  return listEnergySeries(bars)
    .map(({key, label}) => {
      const highest = bars.reduce((best, bar) =>
        (bar[key] ?? -Infinity) > (best[key] ?? -Infinity) ? bar : best,
      );
      return `Most ${label.toLowerCase()}: ${highest.title}, ${formatEnergy(highest[key])}.`;
    })
    .join(' ');
}
