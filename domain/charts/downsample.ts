import type {EpochMs} from 'domain/time';

export const MAX_CHART_POINT_COUNT = 500;
/** The lowest value, the highest, and a gap. */
const MAX_POINTS_PER_BUCKET = 3;

/**
 * Returns at most MAX_CHART_POINT_COUNT of the ascending `points`. It keeps the first and the last, and of
 * each equal span of time the lowest value, the highest and one null, so that peaks and gaps survive.
 */
export function downsamplePoints<Point extends {ts: EpochMs}>(
  points: readonly Point[],
  getValue: (point: Point) => number | null,
): Point[] {
  if (points.length <= MAX_CHART_POINT_COUNT) {
    return [...points];
  }
  const [first, last] = [points[0], points[points.length - 1]];
  const bucketCount = Math.floor((MAX_CHART_POINT_COUNT - 2) / MAX_POINTS_PER_BUCKET);
  const buckets = Array.from({length: bucketCount}, (): {min?: Point; max?: Point; gap?: Point} => ({}));
  const readValue = (point: Point | undefined): number | null => (point ? getValue(point) : null);
  for (const point of points) {
    const bucket = buckets[Math.floor(((point.ts - first.ts) / (last.ts - first.ts + 1)) * bucketCount)];
    const value = getValue(point);
    if (value === null) {
      bucket.gap ??= point;
    } else {
      bucket.min = value < (readValue(bucket.min) ?? Infinity) ? point : bucket.min;
      bucket.max = value >= (readValue(bucket.max) ?? -Infinity) ? point : bucket.max;
    }
  }
  const keptPoints = new Set([first, last, ...buckets.flatMap(({min, max, gap}) => [min, max, gap])]);
  return points.filter(point => keptPoints.has(point));
}
