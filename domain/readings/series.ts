import type {EpochMs, TimeRange} from 'domain/time';

import type {Sample, Series} from './metrics';

export function toSamples({times, values}: Series): Sample[] {
  return times.map((ts, index) => ({ts, value: values[index]}));
}

export function toSeries(samples: readonly Sample[]): Series {
  return {times: samples.map(({ts}) => ts), values: samples.map(({value}) => value)};
}

export function isInRange({start, end}: TimeRange, ts: EpochMs): boolean {
  return ts >= start && ts < end;
}

export function sliceSeries({times, values}: Series, range: TimeRange): Series {
  return {
    times: times.filter(ts => isInRange(range, ts)),
    values: values.filter((_, index) => isInRange(range, times[index])),
  };
}
