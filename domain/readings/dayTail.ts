import type {Metric} from './metrics';
import {concatExpectations, concatPackedSeries} from './packing';
import type {ReadingDay} from './readingDay';

/** Returns the whole day from its stored form, which has a `tail` if version 1.1.0 or earlier wrote it last. */
export function joinTail(day: ReadingDay): ReadingDay {
  const {tail} = day;
  if (!tail) {
    return day;
  }
  const series = {...day.series};
  for (const [metric, bytes] of Object.entries(tail.series) as [Metric, Uint8Array][]) {
    const head = series[metric];
    series[metric] = head ? concatPackedSeries(head, bytes) : bytes;
  }
  const expected =
    day.expected && tail.expected
      ? concatExpectations(day.expected, tail.expected)
      : (day.expected ?? tail.expected);
  return {...day, series, expected, tail: null};
}
