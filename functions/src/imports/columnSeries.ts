import type {CounterKind} from 'domain/assets/types';
import {calculateAssetFlows} from 'domain/energy/assetFlows';
import {isPlausibleRise} from 'domain/energy/counter';
import {appendIntervalEnergy, toIntervalSeries} from 'domain/energy/intervalSamples';
import {restrictSteps} from 'domain/energy/steps';
import {formatSetting} from 'domain/format/numbers';
import {METRIC_LABELS} from 'domain/format/labels';
import type {TimeMark} from 'domain/imports/types';
import {getTimeRejection, getValueRejection} from 'domain/ingest/validateReadings';
import {calculateMedianIntervalMs, MIN_GAP_LIMIT_MS} from 'domain/readings/gapLimit';
import type {Metric, Series} from 'domain/readings/metrics';
import {concatSeries} from 'domain/readings/series';
import {
  DAY_MS,
  floorTime,
  getLocalDate,
  getLocalDayStart,
  MINUTE_MS,
  SECOND_MS,
  type EpochMs,
} from 'domain/time';

import type {ColumnSamples, LineSeries} from './csv/columnSamples';
import type {Rejections} from './csv/rejections';
import {TIME_FORMS} from './csv/rowTimes';
import {listDayWindows, sliceWithContext} from './dayWindows';
import type {ImportTarget} from './detectColumns';
import {isDailyOrCoarser} from './detectCounterKind';

export interface SeriesContext extends ImportTarget {
  timeMark: TimeMark;
  rejections: Rejections;
}

/** Returns the samples for which `getRejection` gives no reason. */
function keepValidSamples<Samples extends LineSeries>(
  samples: Samples,
  rejections: Rejections,
  getRejection: (index: number) => string | null,
): Samples {
  const isValid = samples.lines.map((line, index) => {
    const reason = getRejection(index);
    if (reason !== null) {
      rejections.add(line, reason);
    }
    return reason === null;
  });
  const keepValid = (column: number[]): number[] => column.filter((_, index) => isValid[index]);
  return isValid.includes(false)
    ? {
        ...samples,
        times: keepValid(samples.times),
        values: keepValid(samples.values),
        lines: keepValid(samples.lines),
      }
    : samples;
}

/** Applies the limits of ingest, so that a review shows what the import will reject. */
export function validateValues(
  samples: ColumnSamples,
  metric: Metric,
  context: SeriesContext,
): ColumnSamples {
  return keepValidSamples(
    samples,
    context.rejections,
    index =>
      getValueRejection({metric, value: samples.values[index]}, context.asset.capacityKw)
        ?.replace(metric, METRIC_LABELS[metric].name)
        .replace('divide it by 1000', 'choose W as the unit') ?? null,
  );
}

/** Reduces an instantaneous metric to the resolution at which it is stored. */
export function keepLatestOfMinute({times, values}: Series): Series {
  const latest: Series = {times: [], values: []};
  for (let index = 0; index < times.length; index++) {
    if (index === times.length - 1 || floorTime(times[index + 1], MINUTE_MS) > times[index]) {
      latest.times.push(floorTime(times[index], SECOND_MS));
      latest.values.push(values[index]);
    }
  }
  return latest;
}

/** A date without a time stands for at least a day. */
export function getRowIntervalMs(samples: ColumnSamples): number {
  return Math.max(
    calculateMedianIntervalMs(samples.times),
    samples.timeForm === TIME_FORMS.date ? DAY_MS : 0,
  );
}

function listIntervalStarts(
  samples: ColumnSamples,
  kind: CounterKind,
  intervalMs: number,
  {utcOffsets, timeMark}: SeriesContext,
): EpochMs[] {
  const {times, timeForm} = samples;
  const isEndMarked = timeMark === 'end' && timeForm !== TIME_FORMS.date;
  // A day's total belongs to the date that it is written with, whatever time of day stands beside it.
  if (isDailyOrCoarser(intervalMs) && (kind === 'daily' || timeForm !== TIME_FORMS.instant)) {
    return times.map(ts => getLocalDayStart(utcOffsets, getLocalDate(utcOffsets, isEndMarked ? ts - 1 : ts)));
  }
  return isEndMarked ? times.map(ts => ts - intervalMs) : times;
}

function readIntervalEnergy(samples: ColumnSamples, kind: CounterKind, context: SeriesContext): Series {
  const {asset, now, rejections} = context;
  const intervalMs = getRowIntervalMs(samples);
  const starts = listIntervalStarts(samples, kind, intervalMs, context);
  const {times, values} = keepValidSamples({...samples, times: starts}, rejections, index => {
    const [start, value] = [starts[index], samples.values[index]];
    const untilNextMs = Math.min(DAY_MS, (starts[index + 1] ?? Infinity) - start);
    const end = start + Math.max(intervalMs, untilNextMs, MIN_GAP_LIMIT_MS);
    if (!isPlausibleRise({ts: start, value: 0}, {ts: end, value}, asset.capacityKw)) {
      return `${formatSetting(value)} kWh is more than an asset of ${formatSetting(asset.capacityKw)} kW can give in this time.`;
    }
    if (isDailyOrCoarser(intervalMs) && start === starts[index - 1]) {
      return `Line ${samples.lines[index - 1]} has the total of the same day.`;
    }
    // Imported energy takes precedence, so an unfinished interval would hide the readings that follow.
    return getTimeRejection(start, now) ?? (start + intervalMs > now ? 'This period isn’t over yet.' : null);
  });
  const series: Series = {times: [], values: []};
  times.forEach((ts, index) => appendIntervalEnergy(series, floorTime(ts, SECOND_MS), values[index]));
  return series;
}

/** Tells whether most rises of a counter are too steep for the asset, which a wrong unit causes. */
export function risesTooFast({times, values}: Series, capacityKw: number): boolean {
  let balance = 0;
  for (let index = 1; index < times.length; index++) {
    const from = {ts: times[index - 1], value: values[index - 1]};
    const to = {ts: times[index], value: values[index]};
    // The rise from a dropout, and a spike that falls back, tell nothing about the unit.
    if (from.value > 0 && to.value > from.value && !(values[index + 1] < to.value)) {
      balance += isPlausibleRise(from, to, capacityKw) ? -1 : 1;
    }
  }
  return balance > 0;
}

/** Returns a column of any `kind` as energy per interval, which is how imported energy is stored. */
export function readEnergy(samples: ColumnSamples, kind: CounterKind, context: SeriesContext): Series {
  const {asset, utcOffsets} = context;
  if (kind === 'interval' || (kind === 'daily' && isDailyOrCoarser(getRowIntervalMs(samples)))) {
    return readIntervalEnergy(samples, kind, context);
  }
  const source = {asset: {...asset, counterKind: kind}, flow: 'load', utcOffsets} as const;
  const counter = keepLatestOfMinute(samples);
  const range = {start: counter.times[0], end: counter.times[counter.times.length - 1] + 1};
  const parts = listDayWindows(range, utcOffsets).map(window => {
    const {forward} = calculateAssetFlows(source, {
      energy_kwh: sliceWithContext(counter, window, kind === 'lifetime'),
    });
    return toIntervalSeries(restrictSteps(forward, [{...window, value: 0}]), utcOffsets);
  });
  return concatSeries(parts);
}
