import type {AssetEnergyToday} from 'domain/assets/types';
import {concatArrays} from 'domain/concatArrays';
import {MAX_CLOCK_LEAD_MIN} from 'domain/ingest/validateReadings';
import type {Series, SeriesByMetric} from 'domain/readings/metrics';
import {unpackExpectedSamples, unpackMetrics, type ReadingDay} from 'domain/readings/readingDay';
import {
  getLocalDate,
  getLocalDayRange,
  getUtcDate,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  type EpochMs,
  type IsoDate,
  type TimeRange,
  type UtcOffsets,
} from 'domain/time';

import {calculateAssetFlows, FLOW_METRICS, type FlowSource} from './assetFlows';
import {calculateShortfall, getLostKwh, isComparable, toExpectedSeries} from './losses';
import {holdSamples} from './sampleSteps';
import {summariseSteps, type StepFunction} from './steps';

/** Apart from counters with long gaps, the energy at a time depends only on samples this close to it. */
export const ENERGY_CONTEXT_MS = 12 * HOUR_MS;
const ROUNDING_TOLERANCE_KWH = 1e-6;

/** Returns the UTC dates whose documents hold what is needed for the energy of `range`, up to `now`. */
export function listContextDates({start, end}: TimeRange, now: EpochMs): IsoDate[] {
  const lastTime = Math.min(end + ENERGY_CONTEXT_MS - 1, now + MAX_CLOCK_LEAD_MIN * MINUTE_MS);
  return listDates(getUtcDate(start - ENERGY_CONTEXT_MS), getUtcDate(lastTime));
}

export function getTodayRange(utcOffsets: UtcOffsets, now: EpochMs): TimeRange {
  return getLocalDayRange(utcOffsets, getLocalDate(utcOffsets, now));
}

export function listLiveEnergyDates(utcOffsets: UtcOffsets, now: EpochMs): IsoDate[] {
  return listContextDates(getTodayRange(utcOffsets, now), now);
}

/** Today's integrals in kWh; null is unknown. Unlike the loss, the shortfall is signed, so its parts add up. */
export type EnergyIntegrals = Record<'forward' | 'reverse' | 'consumption' | 'shortfall', number | null>;

/** All that today's energy is computed from. */
export interface EnergySamples {
  series: SeriesByMetric;
  /** NaN where an expectation enters no loss. */
  expected: Series;
  meterReplacementTimes: EpochMs[];
}

/** `days` are ascending. */
export function unpackEnergySamples(days: readonly ReadingDay[]): EnergySamples {
  return {
    series: unpackMetrics(days, FLOW_METRICS),
    expected: toExpectedSeries(unpackExpectedSamples(days), isComparable),
    meterReplacementTimes: concatArrays(days.map(day => day.meterReplacementTimes)),
  };
}

export function integrateSamples(source: FlowSource, samples: EnergySamples, now: EpochMs): EnergyIntegrals {
  const flows = calculateAssetFlows(source, samples.series, samples.meterReplacementTimes);
  const today = getTodayRange(source.utcOffsets, now);
  const integrate = (steps: StepFunction): number | null =>
    summariseSteps(steps, [today])[0]?.integral ?? null;
  return {
    forward: integrate(flows.forward),
    reverse: integrate(flows.reverse),
    consumption: integrate(flows.consumption),
    shortfall: integrate(calculateShortfall(holdSamples(samples.expected), flows.forward)),
  };
}

/** `days` are ascending. */
export function integrateToday(
  source: FlowSource,
  days: readonly ReadingDay[],
  now: EpochMs,
): EnergyIntegrals {
  return integrateSamples(source, unpackEnergySamples(days), now);
}

export function toEnergyToday(
  integrals: EnergyIntegrals,
  utcOffsets: UtcOffsets,
  now: EpochMs,
): AssetEnergyToday {
  return {
    date: getLocalDate(utcOffsets, now),
    forwardKwh: integrals.forward,
    reverseKwh: integrals.reverse,
    consumptionKwh: integrals.consumption,
    lostKwh: getLostKwh(integrals.shortfall ?? undefined) ?? null,
  };
}

/** `days` are ascending, and include those of `listLiveEnergyDates` that exist. */
export function calculateEnergyToday(
  source: FlowSource,
  days: readonly ReadingDay[],
  now: EpochMs,
): AssetEnergyToday {
  return toEnergyToday(integrateToday(source, days, now), source.utcOffsets, now);
}

/** Tells whether two results differ by no more than the rounding of sums in another order. */
export function isSameEnergy(a: AssetEnergyToday, b: AssetEnergyToday | null): boolean {
  return (
    a.date === b?.date &&
    (['forwardKwh', 'reverseKwh', 'consumptionKwh', 'lostKwh'] as const).every(
      field =>
        a[field] === b[field] || Math.abs((a[field] ?? NaN) - (b[field] ?? NaN)) <= ROUNDING_TOLERANCE_KWH,
    )
  );
}
