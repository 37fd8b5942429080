import type {CounterKind} from 'domain/assets/types';
import type {EnergyOffset} from 'domain/energy/tailEnergy';
import {getUtcDayStart, type EpochMs, type IsoDate} from 'domain/time';

import type {Metric, Sample} from './metrics';
import {assertFormatVersion, packExpectation, packSeries, type PackedExpectation} from './packing';
import {
  createReadingDay,
  mergeExpectedSamples,
  mergeReadingDay,
  unpackExpectedSamples,
  unpackMetric,
  type PackedSamples,
  type ReadingDay,
  type SeriesOwner,
} from './readingDay';
import {countTimesBefore, sliceSeriesByIndex, toSamples} from './series';

/** More samples than the gap rules and the alert rules look back from a new one. */
export const MIN_TAIL_SAMPLE_COUNT = 16;

/** All series in two values, because the time of a write grows with its number of values. */
export interface TailSamples<Bytes = Uint8Array> {
  /** The JSON of a `TailLayout`. */
  layout: string;
  /** The packed series in the order of the layout, and then the expected power. */
  bytes: Bytes;
}

interface TailLayout {
  series: [metric: Metric, byteCount: number][];
  /** Null without expected power. */
  origins: PackedExpectation['origins'] | null;
}

/**
 * The newest samples of a steady logger. They are on its asset's document, so that a live request reads and
 * writes no day. Each rollup saves them to the day.
 */
export interface AssetTail<Bytes = Uint8Array> extends TailSamples<Bytes> {
  formatVersion: number;
  /** The UTC date of all its samples. */
  date: IsoDate;
  /** The tail holds every sample of the date from this time on, and some earlier ones. */
  start: EpochMs;
  /** What the samples outside the tail add to today's energy. */
  energyOffset: EnergyOffset;
  /** The day may lack the samples from this time on. While it is not null, a rollup of the site is scheduled. */
  unsavedFrom: EpochMs | null;
}

export interface TailOwner<Bytes = Uint8Array> {
  counterKind: CounterKind;
  tail?: AssetTail<Bytes> | null;
}

export function packTailSamples({series, expected}: PackedSamples): TailSamples {
  const entries = Object.entries(series) as [Metric, Uint8Array][];
  const layout: TailLayout = {
    series: entries.map(([metric, column]) => [metric, column.length]),
    origins: expected?.origins ?? null,
  };
  const columns = [...Object.values(series), ...(expected ? [expected.power] : [])];
  const bytes = new Uint8Array(columns.reduce((sum, {length}) => sum + length, 0));
  let offset = 0;
  for (const column of columns) {
    bytes.set(column, offset);
    offset += column.length;
  }
  return {layout: JSON.stringify(layout), bytes};
}

/** Returns a day that has only the tail's samples, to which every function on days applies. */
export function unpackTail(tail: AssetTail, owner: SeriesOwner): ReadingDay {
  assertFormatVersion({id: `tail of ${owner.assetId}`, formatVersion: tail.formatVersion});
  const {series, origins}: TailLayout = JSON.parse(tail.layout);
  const day = createReadingDay(owner, tail.date);
  let offset = 0;
  for (const [metric, byteCount] of series) {
    day.series[metric] = tail.bytes.subarray(offset, offset + byteCount);
    offset += byteCount;
  }
  day.expected = origins && {power: tail.bytes.subarray(offset), origins};
  return day;
}

/** Returns each series of `day` from its last sample before `start`, and at least MIN_TAIL_SAMPLE_COUNT samples. */
export function sliceTail(day: ReadingDay, start: EpochMs): ReadingDay {
  const dayStart = getUtcDayStart(day.id);
  const findFirstIndex = (times: readonly EpochMs[]): number =>
    Math.max(0, Math.min(countTimesBefore(times, start) - 1, times.length - MIN_TAIL_SAMPLE_COUNT));
  const series: PackedSamples['series'] = {};
  for (const metric of Object.keys(day.series) as Metric[]) {
    const samples = unpackMetric([day], metric);
    series[metric] = packSeries(sliceSeriesByIndex(samples, findFirstIndex(samples.times)), dayStart);
  }
  const expected = unpackExpectedSamples([day]);
  const expectedTail = expected.slice(findFirstIndex(expected.map(({ts}) => ts)));
  return {...day, series, expected: day.expected && packExpectation(expectedTail, dayStart)};
}

/** Returns the date whose day may lack samples of the asset's tail, if there is one. */
export function findUnsavedDate({tail}: Pick<TailOwner, 'tail'>): IsoDate | undefined {
  return tail && tail.unsavedFrom !== null ? tail.date : undefined;
}

/**
 * Returns `day` with the unsaved samples of its asset's tail, and with its dirty mark unchanged. Read the
 * asset before the day: a sample that is saved in between is then in both.
 */
export function addUnsavedSamples(day: ReadingDay, {tail, counterKind}: TailOwner): ReadingDay {
  if (tail?.date !== day.id || tail.unsavedFrom === null) {
    return day;
  }
  const {date, unsavedFrom} = tail;
  const tailDay = unpackTail(tail, day);
  const samples: Partial<Record<Metric, Sample[]>> = {};
  for (const metric of Object.keys(tailDay.series) as Metric[]) {
    samples[metric] = toSamples(unpackMetric([tailDay], metric, {firstTs: unsavedFrom, sampleCount: 0}));
  }
  const merged = mergeReadingDay(day, {owner: day, date, samples, counterKind, now: unsavedFrom}).day;
  const expected = unpackExpectedSamples([tailDay]).filter(({ts}) => ts >= unsavedFrom);
  return {...mergeExpectedSamples(merged, expected), rollupDueAt: day.rollupDueAt};
}
