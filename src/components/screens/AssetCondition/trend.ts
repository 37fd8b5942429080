import type {ChartPoint} from 'domain/charts/types';
import type {DateRange} from 'domain/energy/periods';
import {groupBy} from 'domain/groupBy';
import {calculateMedian} from 'domain/statistics';
import {
  addDays,
  countDaysBetween,
  getLocalDayStart,
  type IsoDate,
  type TimeRange,
  type UtcOffsets,
} from 'domain/time';

/** A chart has a point for each day, week or 30 days, whichever keeps it below about 100 points. */
const BUCKET_SIZES = [
  {maxDayCount: 100, dayCount: 1, label: 'Daily'},
  {maxDayCount: 731, dayCount: 7, label: 'Weekly'},
  {maxDayCount: Infinity, dayCount: 30, label: 'Monthly'},
];
const MIN_TREND_POINT_COUNT = 6;

export interface Trend {
  points: ChartPoint[];
  range: TimeRange;
  /** What one point covers, such as "Weekly". */
  bucketLabel: string;
  /** The median of the last third of the points minus that of the first; null with too few points. */
  change: number | null;
}

function calculateChange(points: readonly ChartPoint[]): number | null {
  const values = points.flatMap(({actual}) => actual ?? []);
  const thirdCount = Math.floor(values.length / 3);
  return values.length < MIN_TREND_POINT_COUNT
    ? null
    : calculateMedian(values.slice(-thirdCount)) - calculateMedian(values.slice(0, thirdCount));
}

/** Summarises `days` in equal buckets that end on `lastDate`. A bucket without a value is a gap. */
export function buildTrend<Day extends {date: IsoDate}>(
  days: readonly Day[],
  {firstDate, lastDate}: DateRange,
  utcOffsets: UtcOffsets,
  summariseBucket: (days: Day[]) => number | null,
): Trend {
  const spanDayCount = Math.max(1, countDaysBetween(firstDate, lastDate));
  const [{dayCount, label}] = BUCKET_SIZES.filter(({maxDayCount}) => spanDayCount <= maxDayCount);
  const daysByBucketAge = groupBy(days, ({date}) => Math.floor(countDaysBetween(date, lastDate) / dayCount));
  const oldestAge = Math.floor(spanDayCount / dayCount);
  const points = Array.from({length: oldestAge + 1}, (_, index): ChartPoint => {
    const age = oldestAge - index;
    const bucket = daysByBucketAge.get(age);
    return {
      ts: getLocalDayStart(utcOffsets, addDays(lastDate, -age * dayCount)),
      actual: bucket ? summariseBucket(bucket) : null,
    };
  });
  const range = {start: points[0].ts, end: points[oldestAge].ts};
  return {points, range, bucketLabel: label, change: calculateChange(points)};
}
