import type {PeriodEnergy} from 'domain/energy/periods';
import {splitRange} from 'domain/energy/steps';
import type {PublicMetric} from 'domain/publicPages/types';
import type {SeriesByMetric} from 'domain/readings/metrics';
import {DERIVED_INTERVAL_MS} from 'domain/rollups/derivedPower';
import {aggregateTotals} from 'domain/rollups/totals';
import {addDays, getLocalDate, getLocalDayRange, getLocalDayStart, listDates} from 'domain/time';

import {listPeriodFigures, roundValue, summariseDates} from './figures';
import {getPeriod, listPeriodKinds} from './periods';
import type {HistoryView, Period, ViewInput} from './types';

type Chart = Pick<HistoryView, 'buckets' | 'series'>;

const DAY_SERIES = [
  {metric: 'power', id: 'generation', label: 'Generation', source: 'power_kw'},
  {metric: 'consumption', id: 'consumption', label: 'Consumption', source: 'consumption_kw'},
] as const;

/** Returns the ids of the period figures that a bar chart draws. They share one unit. */
function listBarFigureIds(metrics: readonly PublicMetric[]): string[] {
  if (metrics.includes('energy') || metrics.includes('consumption')) {
    return ['generation', 'consumption'];
  }
  return metrics.includes('power') ? ['peakPower'] : ['co2'];
}

function buildDayChart({data, metrics}: ViewInput, {id: date}: Period, daySeries: SeriesByMetric): Chart {
  const intervals = splitRange(getLocalDayRange(data.site.utcOffsets, date), DERIVED_INTERVAL_MS);
  return {
    buckets: intervals.map(({start}) => ({start, period: null})),
    series: DAY_SERIES.filter(({metric}) => metrics.includes(metric)).flatMap(({id, label, source}) => {
      const {times = [], values = []} = daySeries[source] ?? {};
      const valuesByTime = new Map(times.map((time, index) => [time, values[index]]));
      const bucketValues = intervals.map(({start}) => roundValue(valuesByTime.get(start), 'kW'));
      return times.length > 0 ? [{id, label, unit: 'kW' as const, values: bucketValues}] : [];
    }),
  };
}

function buildBarChart(input: ViewInput, period: Period, energy: PeriodEnergy): Chart {
  const partKind = period.kind === 'year' ? 'month' : 'day';
  const parts = listDates(period.firstDate, period.lastDate)
    .filter(date => partKind === 'day' || date.endsWith('-01'))
    .map(date => getPeriod(partKind, date));
  const figuresByPart = parts.map(({id}) => {
    const days = energy.days.filter(({date}) => date.startsWith(id));
    return listPeriodFigures(input, {...energy, days, totals: aggregateTotals(days)});
  });
  const hasPartChart = listPeriodKinds(input.metrics).includes(partKind);
  return {
    buckets: parts.map(({id, firstDate}, index) => ({
      start: getLocalDayStart(input.data.site.utcOffsets, firstDate),
      period: hasPartChart && figuresByPart[index].length > 0 ? id : null,
    })),
    series: listPeriodFigures(input, energy)
      .filter(({id}) => listBarFigureIds(input.metrics).includes(id))
      .map(({id, label, unit}) => ({
        id,
        label,
        unit,
        values: figuresByPart.map(figures => figures.find(figure => figure.id === id)?.value ?? null),
      })),
  };
}

export function buildHistory(input: ViewInput, period: Period, daySeries: SeriesByMetric): HistoryView {
  const {data, metrics, now} = input;
  const {kind, firstDate, lastDate} = period;
  const today = getLocalDate(data.site.utcOffsets, now);
  const energy = summariseDates(data, period);
  const hasEarlierData = (data.days.at(0)?.date ?? today) < firstDate;
  const hasEnded = lastDate < today;
  return {
    kind,
    period: period.id,
    previousPeriod: hasEarlierData ? getPeriod(kind, addDays(firstDate, -1)).id : null,
    nextPeriod: hasEnded ? getPeriod(kind, addDays(lastDate, 1)).id : null,
    tabs: listPeriodKinds(metrics).map(tabKind => ({
      kind: tabKind,
      period: getPeriod(tabKind, hasEnded ? lastDate : today).id,
    })),
    ...(kind === 'day' ? buildDayChart(input, period, daySeries) : buildBarChart(input, period, energy)),
    figures: listPeriodFigures(input, energy),
    coverageRatio: energy.coverageRatio,
  };
}
