import type {ExpectedPower} from 'domain/assets/types';
import {SECOND_MS, type EpochMs} from 'domain/time';

import type {Series} from './metrics';

/** The version of every packed layout; docs/data-formats.md describes them. */
export const FORMAT_VERSION = 1;

const VALUE_SIZE = Float64Array.BYTES_PER_ELEMENT;
const SECOND_SIZE = Uint32Array.BYTES_PER_ELEMENT;
const SAMPLE_SIZE = VALUE_SIZE + SECOND_SIZE;
const IS_LITTLE_ENDIAN = true;

export interface ExpectedSample extends ExpectedPower {
  /** True while a full battery or the export limit holds the output back, which is no loss. */
  isCurtailed: boolean;
}

type ExpectationOrigin = Omit<ExpectedSample, 'ts' | 'expectedPowerKw'>;

export interface PackedExpectation<Bytes = Uint8Array> {
  power: Bytes;
  /** Run-length encoded: each entry describes the next `sampleCount` samples of `power`. */
  origins: (ExpectationOrigin & {sampleCount: number})[];
}

export function assertFormatVersion({id, formatVersion}: {id: string; formatVersion: number}): void {
  if (formatVersion !== FORMAT_VERSION) {
    throw new RangeError(`Document ${id} has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`);
  }
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function writeValues(view: DataView, values: readonly number[]): void {
  values.forEach((value, index) => view.setFloat64(index * VALUE_SIZE, value, IS_LITTLE_ENDIAN));
}

function readValues(view: DataView, startIndex: number, endIndex: number): number[] {
  const values: number[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    values.push(view.getFloat64(index * VALUE_SIZE, IS_LITTLE_ENDIAN));
  }
  return values;
}

/** `view` is a packed series of `count` samples. */
function readTime(view: DataView, count: number, index: number, dayStart: EpochMs): EpochMs {
  return dayStart + view.getUint32(count * VALUE_SIZE + index * SECOND_SIZE, IS_LITTLE_ENDIAN) * SECOND_MS;
}

export function packColumn(values: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(values.length * VALUE_SIZE);
  writeValues(createView(bytes), values);
  return bytes;
}

export function unpackColumn(bytes: Uint8Array): number[] {
  return readValues(createView(bytes), 0, bytes.byteLength / VALUE_SIZE);
}

/** Returns a column of Float64 values followed by a column of Uint32 seconds since `dayStart`. */
export function packSeries({times, values}: Series, dayStart: EpochMs): Uint8Array {
  const bytes = new Uint8Array(times.length * SAMPLE_SIZE);
  const view = createView(bytes);
  writeValues(view, values);
  times.forEach((ts, index) =>
    view.setUint32(
      times.length * VALUE_SIZE + index * SECOND_SIZE,
      (ts - dayStart) / SECOND_MS,
      IS_LITTLE_ENDIAN,
    ),
  );
  return bytes;
}

/** Leaves out the samples before `startIndex`. */
export function unpackSeries(bytes: Uint8Array, dayStart: EpochMs, startIndex = 0): Series {
  const view = createView(bytes);
  const count = countPackedSamples(bytes);
  const times: EpochMs[] = [];
  for (let index = startIndex; index < count; index++) {
    times.push(readTime(view, count, index, dayStart));
  }
  return {times, values: readValues(view, startIndex, count)};
}

export function countPackedSamples(bytes: Uint8Array): number {
  return bytes.byteLength / SAMPLE_SIZE;
}

/** It searches from the end, where the times of new readings are. */
export function countPackedSamplesBefore(bytes: Uint8Array, dayStart: EpochMs, ts: EpochMs): number {
  const view = createView(bytes);
  const count = countPackedSamples(bytes);
  let index = count;
  while (index > 0 && readTime(view, count, index - 1, dayStart) >= ts) {
    index--;
  }
  return index;
}

export function hasPositiveValue(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  for (let index = countPackedSamples(bytes) - 1; index >= 0; index--) {
    if (view.getFloat64(index * VALUE_SIZE, IS_LITTLE_ENDIAN) > 0) {
      return true;
    }
  }
  return false;
}

/** Returns `firstCount` samples of `first` followed by those of `second`, which are later ones of the same day. */
export function concatPackedSeries(
  first: Uint8Array,
  second: Uint8Array,
  firstCount = countPackedSamples(first),
): Uint8Array {
  const firstTimeStart = countPackedSamples(first) * VALUE_SIZE;
  const secondTimeStart = countPackedSamples(second) * VALUE_SIZE;
  const timeStart = firstCount * VALUE_SIZE + secondTimeStart;
  const bytes = new Uint8Array(firstCount * SAMPLE_SIZE + second.length);
  bytes.set(first.subarray(0, firstCount * VALUE_SIZE));
  bytes.set(second.subarray(0, secondTimeStart), firstCount * VALUE_SIZE);
  bytes.set(first.subarray(firstTimeStart, firstTimeStart + firstCount * SECOND_SIZE), timeStart);
  bytes.set(second.subarray(secondTimeStart), timeStart + firstCount * SECOND_SIZE);
  return bytes;
}

function appendOrigin(
  origins: PackedExpectation['origins'],
  origin: ExpectationOrigin,
  sampleCount: number,
): void {
  const {source, modelVersion, isCurtailed} = origin;
  const last = origins.at(-1);
  if (last?.source === source && last.modelVersion === modelVersion && last.isCurtailed === isCurtailed) {
    last.sampleCount += sampleCount;
  } else {
    origins.push({source, modelVersion, isCurtailed, sampleCount});
  }
}

export function concatExpectations(first: PackedExpectation, second: PackedExpectation): PackedExpectation {
  const origins: PackedExpectation['origins'] = [];
  [...first.origins, ...second.origins].forEach(origin => appendOrigin(origins, origin, origin.sampleCount));
  return {power: concatPackedSeries(first.power, second.power), origins};
}

export function packExpectation(samples: readonly ExpectedSample[], dayStart: EpochMs): PackedExpectation {
  const origins: PackedExpectation['origins'] = [];
  samples.forEach(sample => appendOrigin(origins, sample, 1));
  const series = {times: samples.map(({ts}) => ts), values: samples.map(sample => sample.expectedPowerKw)};
  return {power: packSeries(series, dayStart), origins};
}

export function unpackExpectation({power, origins}: PackedExpectation, dayStart: EpochMs): ExpectedSample[] {
  const {times, values} = unpackSeries(power, dayStart);
  const samples: ExpectedSample[] = [];
  for (const {source, modelVersion, isCurtailed, sampleCount} of origins) {
    const endIndex = samples.length + sampleCount;
    for (let index = samples.length; index < endIndex; index++) {
      samples.push({ts: times[index], expectedPowerKw: values[index], source, modelVersion, isCurtailed});
    }
  }
  return samples;
}

export function areBytesEqual(a: Uint8Array | undefined, b: Uint8Array | undefined): boolean {
  return a && b ? a.length === b.length && a.every((byte, index) => byte === b[index]) : a === b;
}

type Columns = Partial<Record<string, Uint8Array>>;

export function areColumnsEqual(a: Columns, b: Columns): boolean {
  return Object.keys({...a, ...b}).every(name => areBytesEqual(a[name], b[name]));
}

export function areExpectationsEqual(a: PackedExpectation | null, b: PackedExpectation | null): boolean {
  const describeOrigins = (expectation: PackedExpectation | null): string | undefined =>
    expectation?.origins
      .map(origin => [origin.source, origin.modelVersion, origin.isCurtailed, origin.sampleCount])
      .join();
  return areBytesEqual(a?.power, b?.power) && describeOrigins(a) === describeOrigins(b);
}
