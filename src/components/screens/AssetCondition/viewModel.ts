import type {DateRange} from 'domain/energy/periods';
import {METRIC_LABELS} from 'domain/format/labels';
import {formatNumber, formatQuantity, type Quantity} from 'domain/format/numbers';
import {formatEnergy} from 'domain/format/units';
import {aggregateTotals, calculateRatio, type DayTotals, type Totals} from 'domain/rollups/totals';
import {addDays, type IsoDate, type UtcOffsets} from 'domain/time';
import type {IconName, Tone} from 'src/theme';

import {buildTrend, type Trend} from './trend';

export const CONDITION_PERIODS = {
  month: {label: '30 days', description: 'the last 30 days', dayCount: 30},
  year: {label: 'Year', description: 'the last year', dayCount: 365},
  all: {label: 'All time', description: 'all time', dayCount: null},
};
export type ConditionPeriod = keyof typeof CONDITION_PERIODS;

export interface TrendCardViewModel {
  heading: string;
  /** Null when there is no figure yet, only a trend. */
  quantity: Quantity | null;
  context: string;
  badge: {label: string; tone: Tone; icon: IconName} | null;
  chart: Trend & {
    title: string;
    actualLabel: string;
    expectedLabel?: string;
    minValueSpan: number;
    formatValue: (value: number | null) => string;
  };
}

interface Scale {
  unit: string;
  fractionDigits: number;
  /** A smaller change over the period reads as steady. */
  minChange: number;
  isFallBad: boolean;
}

interface Indicator extends Scale {
  name: string;
  getValue(totals: Totals): number | null;
  describe(totals: Totals, formatValue: (value: number | null) => string): string;
  /** Draws a dashed line at 100%. */
  expectedLabel?: string;
}

function createSensorIndicator(
  name: string,
  field: 'TempC' | 'EfficiencyPct' | 'SocPct',
  scale: Scale,
): Indicator {
  return {
    ...scale,
    name,
    getValue: totals => totals[`mean${field}`] ?? null,
    describe: (totals, formatValue) =>
      `Average · from ${formatValue(totals[`min${field}`] ?? null)} to ${formatValue(totals[`max${field}`] ?? null)}`,
  };
}

/** A change of this many times a scale's `minChange` is large. */
const LARGE_CHANGE_RATIO = 5;

const INDICATORS: Indicator[] = [
  {
    name: 'Performance',
    unit: '%',
    fractionDigits: 0,
    minChange: 2,
    isFallBad: true,
    expectedLabel: 'Expected',
    getValue: ({comparedKwh, expectedKwh}) => calculateRatio(comparedKwh && comparedKwh * 100, expectedKwh),
    describe: ({comparedKwh = 0, expectedKwh = 0}) =>
      `${formatEnergy(comparedKwh)} of an expected ${formatEnergy(expectedKwh)}`,
  },
  {
    name: 'Heat output (COP)',
    unit: '',
    fractionDigits: 1,
    minChange: 0.1,
    // The outdoor temperature moves it more than wear does.
    isFallBad: false,
    getValue: ({heatKwh, heatInputKwh}) => calculateRatio(heatKwh, heatInputKwh),
    describe: ({heatKwh = 0, heatInputKwh = 0}) =>
      `${formatEnergy(heatKwh)} of heat from ${formatEnergy(heatInputKwh)} of electricity`,
  },
  createSensorIndicator(METRIC_LABELS.temp_c.name, 'TempC', {
    unit: '°C',
    fractionDigits: 1,
    minChange: 1,
    isFallBad: false,
  }),
  createSensorIndicator(METRIC_LABELS.efficiency_pct.name, 'EfficiencyPct', {
    unit: '%',
    fractionDigits: 1,
    minChange: 0.5,
    isFallBad: true,
  }),
  createSensorIndicator(METRIC_LABELS.soc_pct.name, 'SocPct', {
    unit: '%',
    fractionDigits: 0,
    minChange: 3,
    isFallBad: false,
  }),
];

function toQuantity({unit, fractionDigits}: Scale, value: number | null): Quantity {
  return {value: formatNumber(value, fractionDigits), unit};
}

function describeTrend(
  scale: Scale,
  {points, change}: Trend,
  overallValue: number | null,
): TrendCardViewModel['badge'] {
  // The change compares thirds of the period, and would call a fall in its last days steady.
  const latestValue = points.flatMap(({actual}) => actual ?? []).at(-1) ?? Infinity;
  if (
    scale.isFallBad &&
    overallValue !== null &&
    overallValue - latestValue >= scale.minChange * LARGE_CHANGE_RATIO
  ) {
    return {
      label: `Lately ${formatQuantity(toQuantity(scale, latestValue))}`,
      tone: 'warning',
      icon: 'trending-down',
    };
  }
  if (change === null) {
    return null;
  }
  if (Math.abs(change) < scale.minChange) {
    return {label: 'Steady', tone: 'neutral', icon: 'trending-flat'};
  }
  const amount = formatQuantity(
    toQuantity({...scale, unit: scale.unit === '%' ? 'points' : scale.unit}, Math.abs(change)),
  );
  return change > 0
    ? {label: `Up ${amount}`, tone: 'neutral', icon: 'trending-up'}
    : {label: `Down ${amount}`, tone: scale.isFallBad ? 'warning' : 'neutral', icon: 'trending-down'};
}

/** Adds the dashed line at 100%. */
export function addBaseline(trend: Trend): Trend {
  return {...trend, points: trend.points.map(point => ({...point, expected: 100}))};
}

function buildCard(
  indicator: Indicator,
  days: readonly DayTotals[],
  dates: DateRange,
  period: ConditionPeriod,
  utcOffsets: UtcOffsets,
): TrendCardViewModel {
  const {name, getValue, expectedLabel} = indicator;
  const formatValue = (value: number | null): string => formatQuantity(toQuantity(indicator, value));
  const totals = aggregateTotals(days);
  const value = getValue(totals);
  const trend = buildTrend(days, dates, utcOffsets, bucket => getValue(aggregateTotals(bucket)));
  return {
    heading: name,
    quantity: toQuantity(indicator, value),
    context: value === null ? 'Nothing measured in this period' : indicator.describe(totals, formatValue),
    badge: describeTrend(indicator, trend, value),
    chart: {
      ...(expectedLabel ? addBaseline(trend) : trend),
      title: `${name} over ${CONDITION_PERIODS[period].description}`,
      actualLabel: `${trend.bucketLabel} average`,
      expectedLabel,
      minValueSpan: indicator.minChange * LARGE_CHANGE_RATIO,
      formatValue,
    },
  };
}

/** Returns a card for each indicator that the asset has ever had a value for. `allDays` is ascending. */
export function listIndicatorCards(
  allDays: readonly DayTotals[],
  period: ConditionPeriod,
  today: IsoDate,
  utcOffsets: UtcOffsets,
): TrendCardViewModel[] {
  const {dayCount} = CONDITION_PERIODS[period];
  return INDICATORS.flatMap(indicator => {
    const firstDay = allDays.find(day => indicator.getValue(day) !== null);
    if (firstDay === undefined) {
      return [];
    }
    const firstDate = dayCount === null ? firstDay.date : addDays(today, 1 - dayCount);
    const days = allDays.filter(({date}) => date >= firstDate);
    return buildCard(indicator, days, {firstDate, lastDate: today}, period, utcOffsets);
  });
}
