import {formatIsoDate} from 'domain/format/dates';
import {formatEnergy} from 'domain/format/units';
import {groupBy} from 'domain/groupBy';
import {ENERGY_VERBS} from 'domain/reports/labels';
import {
  getEnergyKwh,
  getExpectedKwh,
  mergeDays,
  MIN_COMPARABLE_COVERAGE_RATIO,
  type PeriodTotals,
} from 'domain/reports/periodFigures';
import {formatPeriod} from 'domain/reports/periods';
import type {SummaryFigures} from 'domain/reports/siteFigures';

import {AVAILABILITY_COLUMN, COVERAGE_COLUMN, createEnergyColumn, PERFORMANCE_COLUMN} from '../cells';
import {addDailyEnergyChart, DAILY_CHART_HEIGHT} from '../dailyChart';
import type {PageFlow} from '../pageFlow';
import {addTable, type Column} from '../table';

const MAX_WEEKLY_TABLE_DAY_COUNT = 62;
const ENERGY_TITLES = {generation: 'Generated', consumption: 'Consumed', storage: 'Discharged'};

/** Returns calendar months, runs of seven days or single days, by the length of the period. */
function groupDays(days: readonly PeriodTotals[]): PeriodTotals[] {
  const getKey = ([index, {dates}]: [number, PeriodTotals]): string | number => {
    if (days.length > MAX_WEEKLY_TABLE_DAY_COUNT) {
      return dates.firstDate.slice(0, 'YYYY-MM'.length);
    }
    return days.length > 7 ? Math.floor(index / 7) : index;
  };
  return [...groupBy(days.entries(), getKey).values()].map(entries =>
    mergeDays(entries.map(([, day]) => day)),
  );
}

function describeExtremes({profile, period}: SummaryFigures): string {
  const completeDays = period.days
    .filter(({coverageRatio}) => coverageRatio >= MIN_COMPARABLE_COVERAGE_RATIO)
    .flatMap(({dates, totals}) => {
      const energyKwh = getEnergyKwh(profile, totals);
      return energyKwh === null ? [] : {date: dates.firstDate, energyKwh};
    })
    .sort((a, b) => a.energyKwh - b.energyKwh)
    .map(({date, energyKwh}) => `${formatEnergy(energyKwh)} on ${formatIsoDate(date, 'D MMMM')}`);
  return completeDays.length < 2
    ? `The energy ${ENERGY_VERBS[profile]} on each local day.`
    : `The highest day was ${completeDays.at(-1)}, and the lowest complete day ${completeDays[0]}.`;
}

export function addDailyEnergy(flow: PageFlow, figures: SummaryFigures): void {
  const {profile, period} = figures;
  if (getEnergyKwh(profile, period.totals) === null) {
    return;
  }
  flow.addSection('Daily energy', describeExtremes(figures), DAILY_CHART_HEIGHT);
  addDailyEnergyChart(flow, profile, period.days);
  const columns: Column<PeriodTotals>[] = [
    {title: 'Period', getCell: row => (row === period ? 'Total' : formatPeriod(row.dates))},
    createEnergyColumn(ENERGY_TITLES[profile], ({totals}) => getEnergyKwh(profile, totals)),
    {...createEnergyColumn<PeriodTotals>('Expected', ({totals}) => getExpectedKwh(totals)), isOptional: true},
    ...[PERFORMANCE_COLUMN, AVAILABILITY_COLUMN, COVERAGE_COLUMN].map(column => ({...column, width: 58})),
  ];
  flow.y += 8;
  addTable(flow, columns, groupDays(period.days), [period]);
}
