import {getGapLimitMs} from 'domain/readings/gapLimit';
import type {Series} from 'domain/readings/metrics';
import {toSamples} from 'domain/readings/series';
import type {EpochMs} from 'domain/time';

import {downsamplePoints} from './downsample';

/** A null is a gap in the line. */
export type MetricPoint = {ts: EpochMs; actual: number | null};

export function listMetricPoints(series: Series): MetricPoint[] {
  const gapLimitMs = getGapLimitMs(series.times);
  const points = toSamples(series).flatMap(({ts, value}, index): MetricPoint[] => {
    const point = {ts, actual: value};
    const isBeforeGap = (series.times[index + 1] ?? ts) - ts > gapLimitMs;
    return isBeforeGap ? [point, {ts: ts + 1, actual: null}] : [point];
  });
  return downsamplePoints(points, ({actual}) => actual);
}
