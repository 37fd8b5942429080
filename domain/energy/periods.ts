import {LIVE_ROLLUP_DELAY_MS} from 'domain/readings/readingDay';
import {aggregateTotals, type DayTotals, type Totals} from 'domain/rollups/totals';
import {
  addDays,
  getLocalDate,
  getLocalDayStart,
  HOUR_MS,
  type EpochMs,
  type IsoDate,
  type UtcOffsets,
} from 'domain/time';

/** From this coverage on, a period counts as complete and its gaps are not mentioned. */
export const FULL_COVERAGE_RATIO = 0.98;

/** A site's local dates; both are included. */
export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export interface PeriodEnergy extends DateRange {
  /** The days that have a value, ascending. */
  days: DayTotals[];
  totals: Totals;
  /** The share of the elapsed time whose energy is known; null until some of the period is rolled up. */
  coverageRatio: number | null;
}

/** Returns today and the `dayCount - 1` days before it. */
export function getRecentDates(utcOffsets: UtcOffsets, now: EpochMs, dayCount: number): DateRange {
  const today = getLocalDate(utcOffsets, now);
  return {firstDate: addDays(today, 1 - dayCount), lastDate: today};
}

/** Returns every date up to today on which a reading can have been stored. */
export function getAllDates(utcOffsets: UtcOffsets, now: EpochMs): DateRange {
  return {firstDate: '2000-01-01', lastDate: getLocalDate(utcOffsets, now)};
}

/** Returns the share of the period, as far as the rollups can have covered it at `readAt`, in `coveredHours`. */
export function calculateCoverageRatio(
  coveredHours: number | undefined,
  {firstDate, lastDate}: DateRange,
  utcOffsets: UtcOffsets,
  readAt: EpochMs,
): number | null {
  const end = Math.min(getLocalDayStart(utcOffsets, addDays(lastDate, 1)), readAt - 2 * LIVE_ROLLUP_DELAY_MS);
  const elapsedHours = (end - getLocalDayStart(utcOffsets, firstDate)) / HOUR_MS;
  return coveredHours === undefined || elapsedHours <= 0 ? null : Math.min(1, coveredHours / elapsedHours);
}

/** Today's values on an asset or site, which are newer than its rollup. */
export type LiveDayTotals = {date: IsoDate} & {[Field in keyof Totals]?: number | null};

/** Returns the energy of `dates` from the rollups as they were at `readAt`, and from today's live values. */
export function summarisePeriod(
  {days: storedDays, readAt}: {days: readonly DayTotals[]; readAt: EpochMs},
  liveDay: LiveDayTotals | null,
  dates: DateRange,
  utcOffsets: UtcOffsets,
): PeriodEnergy {
  const daysByDate = new Map(storedDays.map(day => [day.date, day]));
  if (liveDay) {
    const knownValues = Object.fromEntries(Object.entries(liveDay).filter(([, value]) => value !== null));
    daysByDate.set(liveDay.date, {...daysByDate.get(liveDay.date), ...knownValues, date: liveDay.date});
  }
  const days = [...daysByDate.values()]
    .filter(({date}) => date >= dates.firstDate && date <= dates.lastDate)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const totals = aggregateTotals(days);
  return {
    ...dates,
    days,
    totals,
    coverageRatio: calculateCoverageRatio(totals.coveredHours, dates, utcOffsets, readAt),
  };
}
