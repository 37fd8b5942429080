import {calculateMedian, calculateQuantile} from 'domain/statistics';
import {DAY_MS, getUtcDayStart, type EpochMs, type IsoDate} from 'domain/time';

const YEAR_MS = 365 * DAY_MS;
/** With less, some seasons have no pair and would bias the rate. */
const MIN_DEGRADATION_SPAN_MS = 2 * YEAR_MS;
/** A day is paired with one whose anniversary is up to this long before it. */
const PAIRING_TOLERANCE_MS = 8 * DAY_MS;
const MIN_PAIR_COUNT = 30;
const NORMAL_QUANTILE_95 = 1.96;

export interface DailyValue {
  date: IsoDate;
  value: number;
}

/** In percent of the first year's level, per year. A loss is negative. */
export interface DegradationRate {
  ratePct: number;
  /** The bounds of the 95% confidence interval. */
  lowerPct: number;
  upperPct: number;
}

/** 29 February's anniversary is the 28th. */
function getAnniversary(date: IsoDate): EpochMs {
  return getUtcDayStart(`${Number(date.slice(0, 4)) + 1}${date.slice(4).replace('-02-29', '-02-28')}`);
}

/** Returns the change per year from each day's counterpart a year earlier. */
function listYearlyChanges(days: readonly DailyValue[]): number[] {
  const anniversaries = days.map(({date}) => getAnniversary(date));
  let pairIndex = -1;
  return days.flatMap(({date, value}) => {
    const time = getUtcDayStart(date);
    while (anniversaries[pairIndex + 1] <= time) {
      pairIndex++;
    }
    if (pairIndex < 0 || time - anniversaries[pairIndex] > PAIRING_TOLERANCE_MS) {
      return [];
    }
    const pair = days[pairIndex];
    return (value - pair.value) / ((time - getUtcDayStart(pair.date)) / YEAR_MS);
  });
}

/**
 * The year-on-year method of Jordan, Deline, Kurtz, Kimball and Anderson (2018): the median change between
 * days a year apart, which seasons and outliers do not move. `days` holds normalised energy, ascending by
 * date. Returns null for under two years of data.
 */
export function calculateDegradationRate(days: readonly DailyValue[]): DegradationRate | null {
  const changes = listYearlyChanges(days);
  if (changes.length < MIN_PAIR_COUNT) {
    return null;
  }
  const start = getUtcDayStart(days[0].date);
  if (getUtcDayStart(days[days.length - 1].date) + DAY_MS - start < MIN_DEGRADATION_SPAN_MS) {
    return null;
  }
  const firstYear = days.filter(({date}) => getUtcDayStart(date) < start + YEAR_MS);
  const firstYearLevel = calculateMedian(firstYear.map(({value}) => value));
  const ratesPct = changes.map(change => (100 * change) / firstYearLevel);
  // The rank of the true median is binomial, which gives its interval without resampling.
  const rankMargin = NORMAL_QUANTILE_95 / (2 * Math.sqrt(ratesPct.length));
  return {
    ratePct: calculateMedian(ratesPct),
    lowerPct: calculateQuantile(ratesPct, 0.5 - rankMargin),
    upperPct: calculateQuantile(ratesPct, 0.5 + rankMargin),
  };
}
