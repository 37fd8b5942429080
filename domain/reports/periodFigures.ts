import {calculateCoverageRatio, type DateRange} from 'domain/energy/periods';
import {
  aggregateTotals,
  calculateRatio,
  type DayTotals,
  type TotalField,
  type Totals,
} from 'domain/rollups/totals';
import {listDates, type EpochMs, type IsoDate, type UtcOffsets} from 'domain/time';

import type {EnergyProfile} from './types';

/** Below this coverage a total is too incomplete to be compared with another. */
export const MIN_COMPARABLE_COVERAGE_RATIO = 0.9;

const ENERGY_FIELDS: Record<EnergyProfile, TotalField> = {
  generation: 'generationKwh',
  consumption: 'consumptionKwh',
  storage: 'dischargeKwh',
};

export interface ReportClock {
  utcOffsets: UtcOffsets;
  now: EpochMs;
}

/** A site's or a portfolio's totals over some dates. */
export interface PeriodTotals {
  dates: DateRange;
  totals: Totals;
  coverageRatio: number;
}

export interface PeriodFigures extends PeriodTotals {
  /** One for every date, also without data. */
  days: PeriodTotals[];
}

export function selectDays(days: readonly DayTotals[], {firstDate, lastDate}: DateRange): DayTotals[] {
  return days.filter(({date}) => date >= firstDate && date <= lastDate);
}

/** A period without data has a coverage of zero. */
export function getCoverageRatio(
  coveredHours: number | undefined,
  dates: DateRange,
  {utcOffsets, now}: ReportClock,
): number {
  return calculateCoverageRatio(coveredHours, dates, utcOffsets, now) ?? 0;
}

export function calculatePeriodFigures(
  allDays: readonly DayTotals[],
  dates: DateRange,
  clock: ReportClock,
): PeriodFigures {
  const days = selectDays(allDays, dates);
  const totalsByDate = new Map<IsoDate, Totals>(days.map(day => [day.date, day]));
  const addCoverage = (range: DateRange, totals: Totals): PeriodTotals => ({
    dates: range,
    totals,
    coverageRatio: getCoverageRatio(totals.coveredHours, range, clock),
  });
  return {
    ...addCoverage(dates, aggregateTotals(days)),
    days: listDates(dates.firstDate, dates.lastDate).map(date =>
      addCoverage({firstDate: date, lastDate: date}, totalsByDate.get(date) ?? {}),
    ),
  };
}

/** Joins consecutive days into one period. */
export function mergeDays(days: readonly PeriodTotals[]): PeriodTotals {
  return {
    dates: {firstDate: days[0].dates.firstDate, lastDate: days[days.length - 1].dates.lastDate},
    totals: aggregateTotals(days.map(({totals}) => totals)),
    coverageRatio: days.reduce((sum, day) => sum + day.coverageRatio, 0) / days.length,
  };
}

export function getEnergyKwh(profile: EnergyProfile, totals: Totals): number | null {
  return totals[ENERGY_FIELDS[profile]] ?? null;
}

/** Returns actual over expected energy, during the time when both are known. */
export function getPerformanceRatio({comparedKwh, expectedKwh}: Totals): number | null {
  return calculateRatio(comparedKwh, expectedKwh);
}

/** Returns the generation that was expected, taking the actual energy wherever no model applies. */
export function getExpectedKwh({generationKwh, comparedKwh = 0, expectedKwh}: Totals): number | null {
  return generationKwh === undefined || expectedKwh === undefined
    ? null
    : generationKwh - comparedKwh + expectedKwh;
}

export function getAvailabilityRatio({availableHours = 0, unavailableHours = 0}: Totals): number | null {
  return calculateRatio(availableHours, availableHours + unavailableHours);
}
