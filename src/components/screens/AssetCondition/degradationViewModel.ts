import type {Asset} from 'domain/assets/types';
import {calculateDegradationRate, type DegradationRate} from 'domain/condition/degradation';
import {compareWithReference, findFixedReference, listDailyRatios} from 'domain/condition/reference';
import {formatIsoDate} from 'domain/format/dates';
import {formatNumber, formatPercent} from 'domain/format/numbers';
import type {DayTotals} from 'domain/rollups/totals';
import {calculateMedian} from 'domain/statistics';
import type {IsoDate, UtcOffsets} from 'domain/time';

import {buildTrend} from './trend';
import {addBaseline, type TrendCardViewModel} from './viewModel';

const MIN_AXIS_SPAN_PCT = 10;

export interface DegradationViewModel {
  card: TrendCardViewModel;
  /** The last 30 days against the fixed reference; null until both exist. */
  comparison: {message: string; isWarning: boolean} | null;
}

function formatRate(ratePct: number): string {
  return `${ratePct >= 0.05 ? '+' : ''}${formatNumber(ratePct, 1)}`;
}

function describeRate(
  rate: DegradationRate | null,
  firstDate: IsoDate,
): Pick<TrendCardViewModel, 'quantity' | 'context'> {
  return rate === null
    ? {
        quantity: null,
        context: `It’s too early for a yearly rate, which takes two years of readings. This is the trend since ${formatIsoDate(firstDate)}.`,
      }
    : {
        quantity: {value: formatRate(rate.ratePct), unit: '% a year'},
        context: `Between ${formatRate(rate.lowerPct)}% and ${formatRate(rate.upperPct)}% with 95% confidence, comparing each day with a year earlier`,
      };
}

/** Returns null for an asset that has no day to compare with a model. */
export function buildDegradation(
  asset: Asset,
  allDays: readonly DayTotals[],
  today: IsoDate,
  utcOffsets: UtcOffsets,
): DegradationViewModel | null {
  const ratios = listDailyRatios(allDays, asset.capacityKw);
  if (ratios.length === 0) {
    return null;
  }
  const reference = findFixedReference(ratios, utcOffsets, asset.calibrationResetAt);
  const recent = reference && compareWithReference(ratios, reference, today);
  const baselineRatio = reference?.ratio ?? calculateMedian(ratios.map(({value}) => value));
  const firstDate = ratios[0].date;
  const trend = buildTrend(
    ratios,
    {firstDate, lastDate: today},
    utcOffsets,
    days => (100 * calculateMedian(days.map(({value}) => value))) / baselineRatio,
  );
  const rate = calculateDegradationRate(ratios);
  return {
    card: {
      heading: 'Degradation',
      ...describeRate(rate, firstDate),
      badge: rate === null ? {label: 'Too early', tone: 'neutral', icon: 'hourglass-empty'} : null,
      chart: {
        ...addBaseline(trend),
        title: 'Output for the same conditions over all time',
        actualLabel: 'Like-for-like output',
        expectedLabel: reference ? 'Reference' : 'Usual',
        minValueSpan: MIN_AXIS_SPAN_PCT,
        formatValue: value => formatPercent(value),
      },
    },
    comparison: recent && {
      message: `The last 30 days were at ${formatPercent(recent.ratio * 100)} of its reference, ${formatIsoDate(reference.firstDate)} to ${formatIsoDate(reference.lastDate)}.`,
      isWarning: recent.isLastingFall === true,
    },
  };
}
