import {groupBy} from 'domain/groupBy';
import {DAY_MS, getUtcDate, type EpochMs, type IsoDate, type TimeRange} from 'domain/time';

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

export function groupByUtcDate<Item extends {ts: EpochMs}>(items: readonly Item[]): Map<IsoDate, Item[]> {
  // Formatting a date costs more than all else that is done for each reading, so it is done once a day.
  const itemsByDayNumber = groupBy(items, ({ts}) => Math.floor(ts / DAY_MS));
  return new Map(
    [...itemsByDayNumber].map(([dayNumber, dayItems]) => [getUtcDate(dayNumber * DAY_MS), dayItems]),
  );
}
