import {getUtcDayStart, type EpochMs} from 'domain/time';

import type {Metric} from './metrics';
import {
  concatExpectations,
  concatPackedSeries,
  countPackedSamples,
  packExpectation,
  packSeries,
} from './packing';
import {unpackExpectedSamples, unpackMetric, type PackedSamples, type ReadingDay} from './readingDay';
import {countTimesBefore, sliceSeriesByIndex} from './series';

/** More samples than the gap rules and the alert rules look back from a new one. */
export const MIN_TAIL_SAMPLE_COUNT = 16;

function concatParts<Part>(
  head: Part | null | undefined,
  tail: Part,
  concat: (a: Part, b: Part) => Part,
): Part {
  return head ? concat(head, tail) : tail;
}

export function concatSamples(head: PackedSamples, tail: PackedSamples): PackedSamples {
  const series = {...head.series};
  for (const [metric, bytes] of Object.entries(tail.series) as [Metric, Uint8Array][]) {
    series[metric] = concatParts(series[metric], bytes, concatPackedSeries);
  }
  const expected = tail.expected
    ? concatParts(head.expected, tail.expected, concatExpectations)
    : head.expected;
  return {series, expected};
}

/** Returns the whole day from its stored form. */
export function joinTail(day: ReadingDay): ReadingDay {
  return day.tail ? {...day, ...concatSamples(day, day.tail), tail: null} : day;
}

export function countLargestSeries({series}: PackedSamples): number {
  return Math.max(0, ...Object.values(series).map(countPackedSamples));
}

/**
 * Divides a whole day. The tail takes each series from its last sample before `start`,
 * and at least MIN_TAIL_SAMPLE_COUNT samples.
 */
export function splitTail(day: ReadingDay, start: EpochMs): {head: PackedSamples; tail: PackedSamples} {
  const dayStart = getUtcDayStart(day.id);
  const getHeadCount = (times: readonly EpochMs[]): number =>
    Math.max(0, Math.min(countTimesBefore(times, start) - 1, times.length - MIN_TAIL_SAMPLE_COUNT));
  const head: PackedSamples = {series: {}, expected: null};
  const tail: PackedSamples = {series: {}, expected: null};
  for (const metric of Object.keys(day.series) as Metric[]) {
    const series = unpackMetric([day], metric);
    const headCount = getHeadCount(series.times);
    head.series[metric] = packSeries(sliceSeriesByIndex(series, 0, headCount), dayStart);
    tail.series[metric] = packSeries(sliceSeriesByIndex(series, headCount), dayStart);
  }
  if (day.expected) {
    const samples = unpackExpectedSamples([day]);
    const headCount = getHeadCount(samples.map(({ts}) => ts));
    head.expected = packExpectation(samples.slice(0, headCount), dayStart);
    tail.expected = packExpectation(samples.slice(headCount), dayStart);
  }
  return {head, tail};
}

/** Returns a day that has only the given samples, to which every function on days applies. */
export function toTailDay(
  day: Omit<ReadingDay, 'series' | 'expected'>,
  {series, expected}: PackedSamples,
): ReadingDay {
  return {...day, series, expected, tail: null};
}
