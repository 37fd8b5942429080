import type {DayTotals} from 'domain/rollups/totals';
import {calculateMedian, calculateQuantile} from 'domain/statistics';
import {addDays, getLocalDate, type EpochMs, type IsoDate, type UtcOffsets} from 'domain/time';

import type {DailyValue} from './degradation';

/** The reference is the median of this many of the first healthy days. */
export const REFERENCE_DAY_COUNT = 60;
/** A fall is judged over this many days, of which at least half must be comparable. */
const FALL_WINDOW_DAY_COUNT = 30;
const FALL_OPEN_RATIO = 0.9;
const FALL_CLEAR_RATIO = 0.93;
/** Even the better days must be low, which a week of snow or dust does not cause. */
const BETTER_DAY_QUANTILE = 0.75;
/** A day with less energy than this many hours at capacity is mostly noise. */
const MIN_FULL_LOAD_HOURS = 0.5;
/** As in RdTools, a day outside these multiples of the usual ratio is an outage or a sensor fault. */
const PLAUSIBLE_RATIOS = {min: 0.3, max: 1.5};

/** An asset's output against the uncalibrated model during its first healthy months. */
export interface FixedReference {
  ratio: number;
  firstDate: IsoDate;
  lastDate: IsoDate;
}

/** Returns actual over uncalibrated energy for each day that has enough of both. */
export function listDailyRatios(days: readonly DayTotals[], capacityKw: number): DailyValue[] {
  const ratios = days.flatMap(({date, referenceKwh, referenceActualKwh = 0}) =>
    referenceKwh && referenceActualKwh >= capacityKw * MIN_FULL_LOAD_HOURS
      ? {date, value: referenceActualKwh / referenceKwh}
      : [],
  );
  const usualRatio = calculateMedian(ratios.map(({value}) => value));
  return ratios.filter(
    ({value}) => value >= usualRatio * PLAUSIBLE_RATIOS.min && value <= usualRatio * PLAUSIBLE_RATIOS.max,
  );
}

/** The reference starts anew after a calibration reset at `resetAt`. Returns null until it has enough days. */
export function findFixedReference(
  ratios: readonly DailyValue[],
  utcOffsets: UtcOffsets,
  resetAt: EpochMs | null,
): FixedReference | null {
  const resetDate = getLocalDate(utcOffsets, resetAt ?? 0);
  const days = ratios.filter(({date}) => date > resetDate).slice(0, REFERENCE_DAY_COUNT);
  if (days.length < REFERENCE_DAY_COUNT) {
    return null;
  }
  return {
    ratio: calculateMedian(days.map(({value}) => value)),
    firstDate: days[0].date,
    lastDate: days[days.length - 1].date,
  };
}

export interface ReferenceComparison {
  firstDate: IsoDate;
  /** The median day, as a multiple of the reference. */
  ratio: number;
  /** Null between the two limits, where an open warning stays open and none opens. */
  isLastingFall: boolean | null;
}

/** Compares the days before `today` with the reference. Returns null when too few of them follow it. */
export function compareWithReference(
  ratios: readonly DailyValue[],
  reference: FixedReference,
  today: IsoDate,
): ReferenceComparison | null {
  const firstDate = addDays(today, -FALL_WINDOW_DAY_COUNT);
  const values = ratios
    .filter(({date}) => date >= firstDate && date < today && date > reference.lastDate)
    .map(({value}) => value / reference.ratio);
  if (values.length < FALL_WINDOW_DAY_COUNT / 2) {
    return null;
  }
  const betterDayRatio = calculateQuantile(values, BETTER_DAY_QUANTILE);
  const isBetweenLimits = betterDayRatio >= FALL_OPEN_RATIO && betterDayRatio < FALL_CLEAR_RATIO;
  return {
    firstDate,
    ratio: calculateMedian(values),
    isLastingFall: isBetweenLimits ? null : betterDayRatio < FALL_OPEN_RATIO,
  };
}
