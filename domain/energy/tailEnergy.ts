/**
 * Today's energy from an asset's tail alone. While every series is steady, a new sample changes the energy
 * only near the end of the tail, so the difference between the whole days' energy and the tail's is constant.
 */
import type {Asset} from 'domain/assets/types';
import {MIN_TAIL_SAMPLE_COUNT, packTailSamples, sliceTail, type AssetTail} from 'domain/readings/assetTail';
import {MIN_GAP_LIMIT_MS} from 'domain/readings/gapLimit';
import {ENERGY_METRICS, getCounterKind, MAX_SAMPLES_PER_DAY} from 'domain/readings/mergeSamples';
import type {Series, SeriesByMetric} from 'domain/readings/metrics';
import {FORMAT_VERSION} from 'domain/readings/packing';
import {countLargestSeries, unpackMetrics, type ReadingDay} from 'domain/readings/readingDay';
import {countTimesBefore} from 'domain/readings/series';
import type {EpochMs} from 'domain/time';

import type {FlowSource} from './assetFlows';
import {isPlausibleRise, MAX_GLITCH_MS} from './counter';
import {
  getTodayRange,
  integrateSamples,
  unpackEnergySamples,
  type EnergyIntegrals,
  type EnergySamples,
} from './energyToday';
import {MAX_ENERGY_INTERVAL_MS} from './sampleSteps';

/** Ingest saves a longer tail at once, and does not wait for the rollup. */
export const MAX_TAIL_SAMPLE_COUNT = 120;
/** A saved tail is shortened above this length, and not after each rollup, because that costs a second integration. */
export const MAX_SAVED_TAIL_SAMPLE_COUNT = 40;
/** A tail takes this many samples of a metric in one request. */
export const MAX_APPENDED_SAMPLE_COUNT = MAX_SAMPLES_PER_DAY / 4;

export interface EnergyOffset extends EnergyIntegrals {
  /** The day, the settings and the reporting series for which the offset holds. */
  basis: string;
}

export interface TailSource extends FlowSource {
  asset: FlowSource['asset'] & Pick<Asset, 'latestSamples'>;
}

function listEnergySeries({series, expected}: EnergySamples): [name: string, series: Series][] {
  return [...Object.entries(series), ['expected', expected]];
}

/** Returns the index of the last of the ascending `times` before `start`, or 0. */
function findAnchorIndex(times: readonly EpochMs[], start: EpochMs): number {
  return Math.max(0, countTimesBefore(times, start) - 1);
}

/** Tells whether a series covers the time from `start` with enough samples, and with nothing like a gap. */
function isContinuous({times}: Series, start: EpochMs): boolean {
  const anchorIndex = findAnchorIndex(times, start);
  return (
    times[anchorIndex] <= start &&
    times.length - anchorIndex >= MIN_TAIL_SAMPLE_COUNT &&
    times.every((ts, index) => index <= anchorIndex || ts - times[index - 1] <= MIN_GAP_LIMIT_MS)
  );
}

function isRising({times, values}: Series, start: EpochMs, capacityKw: number): boolean {
  for (let index = findAnchorIndex(times, start) + 1; index < times.length; index++) {
    const previous = {ts: times[index - 1], value: values[index - 1]};
    if (
      previous.value <= 0 ||
      !isPlausibleRise(previous, {ts: times[index], value: values[index]}, capacityKw)
    ) {
      return false;
    }
  }
  return true;
}

/** Tells whether no counter has a dropout, a reset or a spike from `start` on, which later samples reinterpret. */
function areCountersRising({asset}: TailSource, series: SeriesByMetric, start: EpochMs): boolean {
  return ENERGY_METRICS.every(metric => {
    const counter = series[metric];
    return (
      counter === undefined ||
      getCounterKind(metric, asset.counterKind) === 'interval' ||
      isRising(counter, start, asset.capacityKw)
    );
  });
}

/** The last interval of such a series may reach into the tail from an earlier document. */
function hasOpenInterval({asset}: TailSource, start: EpochMs): boolean {
  return ENERGY_METRICS.some(metric => {
    const latestTs = asset.latestSamples[metric]?.ts ?? -Infinity;
    const isInterval = getCounterKind(metric, asset.counterKind) === 'interval';
    return isInterval && latestTs < start && start - latestTs <= MAX_ENERGY_INTERVAL_MS;
  });
}

/** Returns null unless each series of `tail` either is steady from `start` on or has ended before it. */
function describeBasis(source: TailSource, tail: EnergySamples, start: EpochMs, now: EpochMs): string | null {
  const reportingSeries = listEnergySeries(tail).filter(([, {times}]) => times[times.length - 1] >= start);
  const isSteady =
    tail.meterReplacementTimes.length === 0 &&
    reportingSeries.every(([, series]) => isContinuous(series, start)) &&
    areCountersRising(source, tail.series, start) &&
    !hasOpenInterval(source, start);
  const {asset, flow, utcOffsets} = source;
  const today = getTodayRange(utcOffsets, now);
  const settings = [today.start, today.end, asset.type, asset.capacityKw, asset.counterKind, flow];
  return isSteady ? [...settings, ...reportingSeries.map(([name]) => name)].join() : null;
}

function addIntegrals(a: EnergyIntegrals, b: EnergyIntegrals, bSign: 1 | -1): EnergyIntegrals {
  const add = (field: keyof EnergyIntegrals): number | null =>
    b[field] === null ? a[field] : (a[field] ?? 0) + bSign * b[field];
  return {
    forward: add('forward'),
    reverse: add('reverse'),
    consumption: add('consumption'),
    shortfall: add('shortfall'),
  };
}

/** Returns the latest time from which each series that still reports has MIN_TAIL_SAMPLE_COUNT samples. */
function findTailStart(day: ReadingDay): EpochMs | null {
  const timesBySeries = listEnergySeries(unpackEnergySamples([day]))
    .map(([, {times}]) => times)
    .filter(times => times.length > 0);
  const lastTs = Math.max(...timesBySeries.map(times => times[times.length - 1]));
  const start = Math.min(
    ...timesBySeries
      .filter(times => lastTs - times[times.length - 1] <= MIN_GAP_LIMIT_MS)
      .map(times => times.at(-MIN_TAIL_SAMPLE_COUNT) ?? NaN),
  );
  return Number.isFinite(start) ? start : null;
}

/** Tells whether `day` stays within its limit of samples, whatever a tail takes before it is saved again. */
export function hasRoomForTail(day: ReadingDay): boolean {
  return countLargestSeries(day) <= MAX_SAMPLES_PER_DAY / 2;
}

export interface TailInput {
  /** Ascending: the whole days behind `integrals`, or a longer tail for which `integrateFromTail` gave them. */
  days: readonly ReadingDay[];
  /** Today's integrals. */
  integrals: EnergyIntegrals;
  unsavedFrom: EpochMs | null;
}

/** Returns the shortest tail of `day` that has its unsaved samples, or null unless its series are steady. */
export function createTail(
  source: TailSource,
  day: ReadingDay,
  {days, integrals, unsavedFrom}: TailInput,
  now: EpochMs,
): AssetTail | null {
  const latestStart = findTailStart(day);
  if (latestStart === null) {
    return null;
  }
  const start = Math.min(latestStart, unsavedFrom ?? Infinity);
  const tailDay = sliceTail(day, start);
  const samples = unpackEnergySamples([tailDay]);
  const basis = describeBasis(source, samples, start, now);
  if (
    basis === null ||
    countLargestSeries(tailDay) > MAX_TAIL_SAMPLE_COUNT ||
    !areCountersRising(source, unpackMetrics(days, ENERGY_METRICS), start - MAX_GLITCH_MS)
  ) {
    return null;
  }
  const offset = addIntegrals(integrals, integrateSamples(source, samples, now), -1);
  const {layout, bytes} = packTailSamples(tailDay);
  const energyOffset = {...offset, basis};
  return {formatVersion: FORMAT_VERSION, date: day.id, start, energyOffset, unsavedFrom, layout, bytes};
}

/**
 * Returns today's integrals, or null when they need the whole days. `tailDay` has the samples of `tail`
 * and new ones, each later than `tail.start` and than the stored samples of its series.
 */
export function integrateFromTail(
  source: TailSource,
  {start, energyOffset}: AssetTail,
  tailDay: ReadingDay,
  now: EpochMs,
): EnergyIntegrals | null {
  const samples = unpackEnergySamples([tailDay]);
  return describeBasis(source, samples, start, now) === energyOffset.basis
    ? addIntegrals(energyOffset, integrateSamples(source, samples, now), 1)
    : null;
}
