import {sumKnown} from 'domain/statistics';
import type {IsoDate} from 'domain/time';

/** What a generator did against what it could have done. A site's or parent's figure sums its generators'. */
export const PERFORMANCE_FIELDS = [
  // Expected and actual energy over the same time: a performance source, and no curtailment.
  'expectedKwh',
  'comparedKwh',
  'lostKwh',
  // The part of `lostKwh` during which there was no output at all.
  'outageLostKwh',
  // Not part of `lostKwh`: estimated from the peers while the asset sent nothing.
  'silenceLostKwh',
  // Not part of `lostKwh`: held back by a full battery or the export limit.
  'curtailedKwh',
  // The uncalibrated model, which never changes, and the actual energy over the same time with output.
  'referenceKwh',
  'referenceActualKwh',
  // Capacity times insolation, and the actual energy over the same time: the performance ratio's two terms.
  'nominalKwh',
  'nominalActualKwh',
  // Hours with output, and hours without although output was expected.
  'availableHours',
  'unavailableHours',
] as const;

/** The two terms of a heat pump's COP, over the time when both were measured. */
export const HEAT_FIELDS = ['heatKwh', 'heatInputKwh'] as const;

/** How the values of each field combine into the value of a longer period. */
const FIELDS_BY_AGGREGATION = {
  sum: [
    // An asset's two directions, as in AssetEnergyToday.
    'forwardKwh',
    'reverseKwh',
    // A site's flows. An asset has `consumptionKwh` if it reports the site's consumption.
    'generationKwh',
    'consumptionKwh',
    'importKwh',
    'exportKwh',
    'dischargeKwh',
    'chargeKwh',
    // The hours whose energy is known: of an asset, or of a site's generation or else consumption.
    'coveredHours',
    'consumptionCoveredHours',
    'gridCoveredHours',
    ...PERFORMANCE_FIELDS,
    ...HEAT_FIELDS,
  ],
  // A site's power is its generation. `meanExpectedKw` takes every source, and is only for charts.
  mean: [
    'meanPowerKw',
    'meanConsumptionKw',
    'meanExpectedKw',
    'meanTempC',
    'meanEfficiencyPct',
    'meanSocPct',
  ],
  min: ['minTempC', 'minEfficiencyPct', 'minSocPct'],
  max: ['maxPowerKw', 'maxTempC', 'maxEfficiencyPct', 'maxSocPct'],
  // The readings of a lifetime counter, interpolated to the start and the end of the period.
  first: ['openingForwardKwh', 'openingReverseKwh'],
  last: ['closingForwardKwh', 'closingReverseKwh'],
} as const;

type Aggregation = keyof typeof FIELDS_BY_AGGREGATION;
export type TotalField = (typeof FIELDS_BY_AGGREGATION)[Aggregation][number];

export const TOTAL_FIELDS: readonly TotalField[] = Object.values(FIELDS_BY_AGGREGATION).flat();

/** The figures of an asset or site for one period. An absent field is unknown, which is not zero. */
export type Totals = Partial<Record<TotalField, number>>;

export interface DayTotals extends Totals {
  /** The site's local date. */
  date: IsoDate;
}

const AGGREGATORS: Record<Aggregation, (values: number[]) => number | undefined> = {
  sum: sumKnown,
  mean: values => (sumKnown(values) ?? 0) / values.length,
  min: values => values.reduce((a, b) => Math.min(a, b)),
  max: values => values.reduce((a, b) => Math.max(a, b)),
  first: values => values[0],
  last: values => values.at(-1),
};

/** Returns the totals of consecutive `periods` of the same length, such as a month from its days. */
export function aggregateTotals(periods: readonly Totals[]): Totals {
  const totals: Totals = {};
  for (const aggregation of Object.keys(AGGREGATORS) as Aggregation[]) {
    for (const field of FIELDS_BY_AGGREGATION[aggregation]) {
      const values = periods.flatMap(period => period[field] ?? []);
      if (values.length > 0) {
        totals[field] = AGGREGATORS[aggregation](values);
      }
    }
  }
  return totals;
}

/** Returns null when either term is unknown or the denominator is zero. */
export function calculateRatio(
  numerator: number | undefined,
  denominator: number | undefined,
): number | null {
  return numerator === undefined || !denominator ? null : numerator / denominator;
}
