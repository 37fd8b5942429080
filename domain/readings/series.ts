import {concatArrays} from 'domain/concatArrays';
import {groupBy} from 'domain/groupBy';
import {getUtcDate, type EpochMs, type IsoDate, type TimeRange} from 'domain/time';

import type {Sample, Series} from './metrics';

export function toSamples({times, values}: Series): Sample[] {
  return times.map((ts, index) => ({ts, value: values[index]}));
}

export function toSeries(samples: readonly Sample[]): Series {
  return {times: samples.map(({ts}) => ts), values: samples.map(({value}) => value)};
}

/** `parts` are ascending, and do not overlap. */
export function concatSeries(parts: readonly Series[]): Series {
  return {
    times: concatArrays(parts.map(({times}) => times)),
    values: concatArrays(parts.map(({values}) => values)),
  };
}

export function isInRange({start, end}: TimeRange, ts: EpochMs): boolean {
  return ts >= start && ts < end;
}

/** Returns how many of the ascending `times` are before `ts`. */
export function countTimesBefore(times: readonly EpochMs[], ts: EpochMs): number {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (times[middle] < ts) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function sliceSeriesByIndex({times, values}: Series, startIndex: number, endIndex?: number): Series {
  return {times: times.slice(startIndex, endIndex), values: values.slice(startIndex, endIndex)};
}

export function sliceSeries(series: Series, {start, end}: TimeRange): Series {
  return sliceSeriesByIndex(
    series,
    countTimesBefore(series.times, start),
    countTimesBefore(series.times, end),
  );
}

export function groupByUtcDate<Item extends {ts: EpochMs}>(items: readonly Item[]): Map<IsoDate, Item[]> {
  return groupBy(items, ({ts}) => getUtcDate(ts));
}
