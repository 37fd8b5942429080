import {downsamplePoints} from 'domain/charts/downsample';
import {calculateAssetFlows} from 'domain/energy/assetFlows';
import {MAX_ENERGY_INTERVAL_MS} from 'domain/energy/sampleSteps';
import {summariseSteps} from 'domain/energy/steps';
import type {ImportChart, ImportSummary} from 'domain/imports/types';
import {sumKnown} from 'domain/statistics';
import {
  getLocalDate,
  getLocalDayRange,
  listDates,
  MINUTE_MS,
  type IsoDate,
  type TimeRange,
} from 'domain/time';

import {listDayWindows, sliceWithContext} from './dayWindows';
import type {ImportTarget} from './detectColumns';
import type {ImportedColumn, ImportFile} from './readImportFile';

/** A shorter file is charted by its own samples. */
const MIN_CHARTED_DAY_COUNT = 3;
/** A longer series is thinned before its peaks are picked for the chart. */
const MAX_CHARTED_SAMPLE_COUNT = 20_000;

export interface DayEnergy extends TimeRange {
  date: IsoDate;
  forwardKwh: number | undefined;
  reverseKwh: number | undefined;
}

/** From the first sample of any of the non-empty `columns` until just after the last. */
export function getSampleRange(columns: readonly ImportedColumn[]): TimeRange {
  return {
    start: Math.min(...columns.map(({series: {times}}) => times[0])),
    end: Math.max(...columns.map(({series: {times}}) => times[times.length - 1])) + 1,
  };
}

/** Returns each local day of the file with the energy that the rollups will compute from its columns. */
export function calculateDayEnergy(columns: readonly ImportedColumn[], target: ImportTarget): DayEnergy[] {
  const {utcOffsets} = target;
  const {start, end} = getSampleRange(columns);
  // The last interval may reach beyond the last sample.
  const days = listDayWindows({start, end: end + MAX_ENERGY_INTERVAL_MS}, utcOffsets).flatMap(window => {
    const {forward, reverse} = calculateAssetFlows(
      target,
      Object.fromEntries(
        columns.map(({metric, series}) => [metric, sliceWithContext(series, window, false)]),
      ),
    );
    const dates = listDates(getLocalDate(utcOffsets, window.start), getLocalDate(utcOffsets, window.end - 1));
    const ranges = dates.map(date => getLocalDayRange(utcOffsets, date));
    const [forwardSums, reverseSums] = [summariseSteps(forward, ranges), summariseSteps(reverse, ranges)];
    return dates.map((date, index) => ({
      date,
      ...ranges[index],
      forwardKwh: forwardSums[index]?.integral,
      reverseKwh: reverseSums[index]?.integral,
    }));
  });
  return days.filter(day => day.start < end || (day.forwardKwh ?? day.reverseKwh) !== undefined);
}

function buildChart(
  {columns}: ImportFile,
  days: readonly DayEnergy[],
  {utcOffsets}: ImportTarget,
): ImportChart {
  const field = days.some(({forwardKwh}) => forwardKwh !== undefined) ? 'forwardKwh' : 'reverseKwh';
  const isDaily = days.filter(day => day[field] !== undefined).length >= MIN_CHARTED_DAY_COUNT;
  const [{metric, series}] = columns;
  const stride = Math.ceil(series.times.length / MAX_CHARTED_SAMPLE_COUNT);
  const points: ImportChart['points'] = isDaily
    ? days.map(day => ({ts: day.start, actual: day[field] ?? null}))
    : series.times.flatMap((ts, index) => (index % stride === 0 ? {ts, actual: series.values[index]} : []));
  const start = points[0].ts;
  const range = {start, end: Math.max(start + MINUTE_MS, points[points.length - 1].ts)};
  return {
    metric: isDaily ? null : metric,
    points: downsamplePoints(points, ({actual}) => actual),
    range,
    utcOffsets,
  };
}

/** `file` has no questions. */
export function summariseImport(
  file: ImportFile,
  target: ImportTarget,
): {summary: ImportSummary; chart: ImportChart} {
  const days = calculateDayEnergy(file.columns, target);
  const hasReverse = target.flow === 'grid' || target.flow === 'storage';
  const summary = {
    firstDate: days[0].date,
    lastDate: days[days.length - 1].date,
    readingCount: file.columns.reduce((count, column) => count + column.readingCount, 0),
    forwardKwh: sumKnown(days.map(day => day.forwardKwh)) ?? null,
    reverseKwh: hasReverse ? (sumKnown(days.map(day => day.reverseKwh)) ?? null) : null,
    rejectedRowCount: file.rejections.count,
    rejectedRows: file.rejections.listedRows,
  };
  return {summary, chart: buildChart(file, days, target)};
}
