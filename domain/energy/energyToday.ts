import type {AssetEnergyToday} from 'domain/assets/types';
import {MAX_CLOCK_LEAD_MIN} from 'domain/ingest/validateReadings';
import {unpackExpectedSamples, type ReadingDay} from 'domain/readings/readingDay';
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

import {unpackAssetFlows, type FlowSource} from './assetFlows';
import {calculateShortfall, getLostKwh, holdExpectedSamples, isComparable} from './losses';
import {summariseSteps, type StepFunction} from './steps';

/** Apart from counters with long gaps, the energy at a time depends only on samples this close to it. */
export const ENERGY_CONTEXT_MS = 12 * HOUR_MS;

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

/** `days` are ascending, and include those of `listLiveEnergyDates` that exist. */
export function calculateEnergyToday(
  source: FlowSource,
  days: readonly ReadingDay[],
  now: EpochMs,
): AssetEnergyToday {
  const flows = unpackAssetFlows(source, days);
  const expected = holdExpectedSamples(unpackExpectedSamples(days), isComparable);
  const today = getTodayRange(source.utcOffsets, now);
  const integrateToday = (steps: StepFunction): number | undefined =>
    summariseSteps(steps, [today])[0]?.integral;
  return {
    date: getLocalDate(source.utcOffsets, now),
    forwardKwh: integrateToday(flows.forward) ?? null,
    reverseKwh: integrateToday(flows.reverse) ?? null,
    consumptionKwh: integrateToday(flows.consumption) ?? null,
    lostKwh: getLostKwh(integrateToday(calculateShortfall(expected, flows.forward))) ?? null,
  };
}
