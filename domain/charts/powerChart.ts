import type {Asset} from 'domain/assets/types';
import {getPowerSample} from 'domain/energy/liveFlows';
import {MIN_GAP_LIMIT_MS} from 'domain/readings/gapLimit';
import {DAY_MS, MINUTE_MS, type EpochMs, type TimeRange} from 'domain/time';

import {downsamplePoints} from './downsample';
import {createGapPoint, createSamplePoint, type PowerPoint} from './powerPoints';

export const CHART_PERIOD_MS = {'24h': DAY_MS, '7d': 7 * DAY_MS, '30d': 30 * DAY_MS} as const;
export type ChartPeriod = keyof typeof CHART_PERIOD_MS;

/** The gap limit, and the resolution of a parent's derived series, whose last point lags by that much. */
export const MAX_APPEND_INTERVAL_MS = MIN_GAP_LIMIT_MS + 5 * MINUTE_MS;

export interface PowerHistory {
  range: TimeRange;
  points: PowerPoint[];
  /** The time of the newest reading that `points` take in, or null without any. */
  lastSampleTime: EpochMs | null;
}

export interface PowerChart {
  range: TimeRange;
  /** At most 500, ascending. */
  points: PowerPoint[];
  /** The highest sample in the range, which a line of hourly means does not reach. */
  peakKw: number | null;
}

export function getLivePoint(asset: Asset): PowerPoint | null {
  const sample = getPowerSample(asset);
  const {expected} = asset;
  return (
    sample && createSamplePoint(sample.ts, sample.value, expected?.ts === sample.ts ? expected : undefined)
  );
}

/** Returns the points of `history` and the newer of the ascending `livePoints` that lie in `range`. */
export function buildPowerChart(
  history: PowerHistory,
  livePoints: readonly PowerPoint[],
  range: TimeRange,
): PowerChart {
  const allPoints = [...history.points];
  let previousTs = history.lastSampleTime ?? -Infinity;
  for (const point of livePoints.filter(({ts}) => ts > previousTs)) {
    if (allPoints.length > 0 && point.ts - previousTs > MAX_APPEND_INTERVAL_MS) {
      allPoints.push(createGapPoint(previousTs));
    }
    allPoints.push(point);
    previousTs = point.ts;
  }
  const points = allPoints.filter(({ts}) => ts >= range.start && ts <= range.end);
  const peaksKw = points.flatMap(({actualKw, maxKw}) => maxKw ?? actualKw ?? []);
  return {
    range,
    points: downsamplePoints(points, ({actualKw}) => actualKw),
    peakKw: peaksKw.length > 0 ? peaksKw.reduce((a, b) => Math.max(a, b)) : null,
  };
}
