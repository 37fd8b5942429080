import type {CounterKind} from 'domain/assets/types';
import {concatArrays} from 'domain/concatArrays';
import {floorTime, getUtcDayStart, MINUTE_MS, type EpochMs, type IsoDate} from 'domain/time';

import {
  ENERGY_METRICS,
  isLatestOfMinute,
  MAX_SAMPLES_PER_DAY,
  mergeByTime,
  mergeSamples,
  type EnergyMetric,
} from './mergeSamples';
import {STORED_METRICS, type Metric, type Sample, type Series, type SeriesByMetric} from './metrics';
import {
  areBytesEqual,
  assertFormatVersion,
  concatExpectations,
  concatPackedSeries,
  countPackedSamples,
  countPackedSamplesBefore,
  FORMAT_VERSION,
  hasPositiveValue,
  packExpectation,
  packSeries,
  unpackExpectation,
  unpackSeries,
  type ExpectedSample,
  type PackedExpectation,
} from './packing';
import {concatSeries, toSamples, toSeries} from './series';

/** Live readings are rolled up together after this delay, so that rollups are not rewritten every minute. */
export const LIVE_ROLLUP_DELAY_MS = 10 * MINUTE_MS;
/** An older reading is a backfill, and is rolled up at once. */
const MAX_LIVE_READING_AGE_MS = 20 * MINUTE_MS;
const NO_SAMPLES = new Uint8Array();

/** The asset that a series belongs to, or with `assetId` null the site. */
export interface SeriesOwner {
  orgId: string;
  siteId: string;
  assetId: string | null;
}

export interface PackedSamples<Bytes = Uint8Array> {
  series: Partial<Record<Metric, Bytes>>;
  expected: PackedExpectation<Bytes> | null;
}

/** `readingDays/{UTC date}` under an asset or site. */
export interface ReadingDay<Bytes = Uint8Array> extends SeriesOwner, PackedSamples<Bytes> {
  id: IsoDate;
  formatVersion: number;
  /** Later samples, stored up to version 1.1.0. Every reader applies `joinTail`, which leaves null. */
  tail: PackedSamples<Bytes> | null;
  /** The energy metrics with a value above zero, by which a query finds the samples beyond a long gap. */
  energyMetrics: EnergyMetric[];
  /** The times of a new meter's first readings. No energy is booked between the two meters. */
  meterReplacementTimes: EpochMs[];
  /** True when the rollup computed the series from other assets' readings. */
  isDerived: boolean;
  /** The dirty mark: when the rollups must take in this day's changes. Null once that is under way. */
  rollupDueAt: EpochMs | null;
}

export interface ReadingDayChange {
  owner: SeriesOwner;
  date: IsoDate;
  /** Samples of the UTC `date`, in any order. */
  samples: Partial<Record<Metric, readonly Sample[]>>;
  counterKind: CounterKind;
  now: EpochMs;
}

export interface MergedReadingDay {
  day: ReadingDay;
  isChanged: boolean;
  overflowSamples: Sample[];
}

export function createReadingDay({orgId, siteId, assetId}: SeriesOwner, date: IsoDate): ReadingDay {
  return {
    id: date,
    orgId,
    siteId,
    assetId,
    formatVersion: FORMAT_VERSION,
    series: {},
    expected: null,
    tail: null,
    energyMetrics: [],
    meterReplacementTimes: [],
    isDerived: false,
    rollupDueAt: null,
  };
}

export function countLargestSeries({series}: PackedSamples): number {
  return Math.max(0, ...Object.values(series).map(countPackedSamples));
}

/** A time, and how many of a day's samples before it are needed as context. */
export interface Lookback {
  firstTs: EpochMs;
  sampleCount: number;
}

function findLookbackIndex(bytes: Uint8Array, dayStart: EpochMs, {firstTs, sampleCount}: Lookback): number {
  return Math.max(0, countPackedSamplesBefore(bytes, dayStart, firstTs) - sampleCount);
}

/** `days` are ascending, here and in the other unpack functions. Samples before `lookback` are left out. */
export function unpackMetric(days: readonly ReadingDay[], metric: Metric, lookback?: Lookback): Series {
  const parts: Series[] = [];
  for (const day of days) {
    assertFormatVersion(day);
    const bytes = day.series[metric];
    if (bytes) {
      const dayStart = getUtcDayStart(day.id);
      parts.push(unpackSeries(bytes, dayStart, lookback && findLookbackIndex(bytes, dayStart, lookback)));
    }
  }
  return parts.length === 1 ? parts[0] : concatSeries(parts);
}

/** A metric without samples is absent from the result. */
export function unpackMetrics(
  days: readonly ReadingDay[],
  metrics: readonly Metric[] = STORED_METRICS,
): SeriesByMetric {
  const seriesByMetric: SeriesByMetric = {};
  for (const metric of metrics) {
    if (days.some(({series}) => series[metric])) {
      seriesByMetric[metric] = unpackMetric(days, metric);
    }
  }
  return seriesByMetric;
}

export function unpackExpectedSamples(days: readonly ReadingDay[]): ExpectedSample[] {
  const parts = days.map(day => {
    assertFormatVersion(day);
    return day.expected ? unpackExpectation(day.expected, getUtcDayStart(day.id)) : [];
  });
  return concatArrays(parts);
}

/** Returns the start of the earliest minute of `samples`. They cannot replace a stored sample before it. */
function findFirstMinute(samples: readonly {ts: EpochMs}[]): EpochMs {
  return floorTime(
    samples.reduce((firstTs, {ts}) => Math.min(firstTs, ts), Infinity),
    MINUTE_MS,
  );
}

/** Unpacks only the stored samples that `incoming` can replace, and the one before, which tells a change. */
function mergeMetric(
  day: ReadingDay,
  metric: Metric,
  incoming: readonly Sample[],
  counterKind: CounterKind,
): {bytes: Uint8Array; overflowSamples: Sample[]} {
  const dayStart = getUtcDayStart(day.id);
  const storedBytes = day.series[metric] ?? NO_SAMPLES;
  const keptCount = findLookbackIndex(storedBytes, dayStart, {
    firstTs: findFirstMinute(incoming),
    sampleCount: 1,
  });
  const stored = toSamples(unpackSeries(storedBytes, dayStart, keptCount));
  const maxCount = MAX_SAMPLES_PER_DAY - keptCount;
  const {samples, overflowSamples} = mergeSamples(stored, incoming, metric, counterKind, maxCount);
  const bytes = concatPackedSeries(storedBytes, packSeries(toSeries(samples), dayStart), keptCount);
  return {bytes, overflowSamples};
}

/** Returns `stored` with the new samples and, if they change it, the dirty mark. */
export function mergeReadingDay(
  stored: ReadingDay | undefined,
  {owner, date, samples, counterKind, now}: ReadingDayChange,
): MergedReadingDay {
  const base = stored && !stored.isDerived ? stored : createReadingDay(owner, date);
  assertFormatVersion(base);
  const series = {...base.series};
  let overflowSamples: Sample[] = [];
  let rollupDueAt = Infinity;

  for (const metric of Object.keys(samples) as Metric[]) {
    const incoming = samples[metric];
    if (!incoming?.length) {
      continue;
    }
    const merged = mergeMetric(base, metric, incoming, counterKind);
    overflowSamples = overflowSamples.concat(merged.overflowSamples);
    series[metric] = merged.bytes;
    if (!areBytesEqual(merged.bytes, base.series[metric])) {
      const isBackfill = incoming.some(({ts}) => now - ts > MAX_LIVE_READING_AGE_MS);
      rollupDueAt = Math.min(rollupDueAt, isBackfill ? now : now + LIVE_ROLLUP_DELAY_MS);
    }
  }

  if (rollupDueAt === Infinity) {
    return {day: base, isChanged: false, overflowSamples};
  }
  const day = {
    ...base,
    series,
    energyMetrics: ENERGY_METRICS.filter(metric =>
      samples[metric]?.length
        ? hasPositiveValue(series[metric] ?? NO_SAMPLES)
        : base.energyMetrics.includes(metric),
    ),
    rollupDueAt: Math.min(rollupDueAt, base.rollupDueAt ?? Infinity),
  };
  return {day, isChanged: true, overflowSamples};
}

/** `samples` lie on the day's UTC date. The latest of each minute is kept. */
export function mergeExpectedSamples(day: ReadingDay, samples: readonly ExpectedSample[]): ReadingDay {
  if (samples.length === 0) {
    return day;
  }
  const {expected} = day;
  const dayStart = getUtcDayStart(day.id);
  const isAppended =
    expected !== null &&
    countPackedSamplesBefore(expected.power, dayStart, findFirstMinute(samples)) ===
      countPackedSamples(expected.power);
  const stored = isAppended ? [] : unpackExpectedSamples([day]);
  const merged = packExpectation(mergeByTime(stored, samples).filter(isLatestOfMinute), dayStart);
  return {...day, expected: isAppended ? concatExpectations(expected, merged) : merged};
}
