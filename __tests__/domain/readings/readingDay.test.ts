import fc from 'fast-check';

import {calculateEnergyToday} from 'domain/energy/energyToday';
import {MAX_SAMPLES_PER_DAY} from 'domain/readings/mergeSamples';
import {METRICS} from 'domain/readings/metrics';
import {
  createReadingDay,
  LIVE_ROLLUP_DELAY_MS,
  mergeExpectedSamples,
  mergeReadingDay,
  unpackExpectedSamples,
  unpackMetric,
} from 'domain/readings/readingDay';
import {toSamples} from 'domain/readings/series';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from 'domain/time';

const DATE = '2026-06-10';
const DAY_START = Date.parse(DATE);
const NOW = DAY_START + 12 * HOUR_MS;
const OWNER = {orgId: 'org', siteId: 'site', assetId: 'roof'};
const PROPERTY_OPTIONS = {seed: 20260610, numRuns: 100};
/** The default of `MaxNumRegisters` in Hermes's RuntimeConfig.h, which React Native keeps. */
const HERMES_REGISTER_COUNT = 128 * 1024;
/** Left for the callers of Firestore's Base64 decoder. */
const CALL_FRAME_REGISTER_COUNT = 10_000;
const FIRESTORE_DOCUMENT_LIMIT_BYTES = 1_048_576;

function mergeDay(day, samples, {counterKind = 'lifetime', now = NOW} = {}) {
  return mergeReadingDay(day, {owner: OWNER, date: DATE, samples, counterKind, now});
}

/** `valuesBySecond` maps seconds since the day's start to values. */
function createSamples(valuesBySecond) {
  return Object.entries(valuesBySecond).map(([second, value]) => ({
    ts: DAY_START + Number(second) * SECOND_MS,
    value,
  }));
}

function readSamples(day, metric) {
  return toSamples(unpackMetric([day], metric));
}

function arbitrarySamples(value, maxSecond = 86_399) {
  const ts = fc.integer({min: 0, max: maxSecond}).map(second => DAY_START + second * SECOND_MS);
  return fc.uniqueArray(fc.record({ts, value}), {
    selector: sample => sample.ts,
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
}

describe('the stored resolution', () => {
  it('is the latest sample of each minute for an instantaneous metric', () => {
    const {day} = mergeDay(undefined, {power_kw: createSamples({10: 1, 50: 2, 60: 3})});
    expect(readSamples(mergeDay(day, {power_kw: createSamples({30: 9})}).day, 'power_kw')).toEqual(
      createSamples({50: 2, 60: 3}),
    );
  });

  it('keeps every sample of interval energy', () => {
    const samples = createSamples({10: 0.1, 20: 0.1, 30: 0.2});
    expect(
      readSamples(mergeDay(undefined, {energy_kwh: samples}, {counterKind: 'interval'}).day, 'energy_kwh'),
    ).toEqual(samples);
  });

  it('keeps every change of a fault code', () => {
    const {day} = mergeDay(undefined, {
      fault_code: createSamples({0: 0, 5: 0, 10: 42, 15: 42, 20: 0, 25: 0, 55: 0}),
    });
    expect(readSamples(day, 'fault_code')).toEqual(createSamples({0: 0, 10: 42, 20: 0, 55: 0}));
  });

  it('replaces a sample that is sent again with another value', () => {
    const {day} = mergeDay(undefined, {power_kw: createSamples({0: 4200})});
    expect(readSamples(mergeDay(day, {power_kw: createSamples({0: 4.2})}).day, 'power_kw')).toEqual(
      createSamples({0: 4.2}),
    );
  });
});

describe('packing', () => {
  it('returns every time and value exactly', () => {
    fc.assert(
      fc.property(arbitrarySamples(fc.double({noNaN: true})), samples => {
        const {day} = mergeDay(undefined, {energy_kwh: samples}, {counterKind: 'interval'});
        expect(readSamples(day, 'energy_kwh')).toEqual([...samples].sort((a, b) => a.ts - b.ts));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns each expected value with its source, model version and curtailment', () => {
    const origin = fc.record({
      expectedPowerKw: fc.double({noNaN: true}),
      source: fc.constantFrom('weather', 'peers'),
      modelVersion: fc.constantFrom('1/nameplate', '1/5'),
      isCurtailed: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(origin, {maxLength: 50}), origins => {
        const samples = origins.map((sample, index) => ({...sample, ts: DAY_START + index * MINUTE_MS}));
        expect(unpackExpectedSamples([mergeExpectedSamples(createReadingDay(OWNER, DATE), samples)])).toEqual(
          samples,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('refuses a document of another format version', () => {
    const {day} = mergeDay(undefined, {power_kw: createSamples({0: 1})});
    expect(() => unpackMetric([{...day, formatVersion: 2}], 'power_kw')).toThrow('formatVersion 2');
  });
});

describe('order, resends and splitting', () => {
  it.each([
    {metric: 'power_kw', counterKind: 'lifetime'},
    {metric: 'energy_kwh', counterKind: 'lifetime'},
    {metric: 'energy_kwh', counterKind: 'daily'},
    {metric: 'energy_kwh', counterKind: 'interval'},
  ])('change neither the samples nor the energy of $metric ($counterKind)', ({metric, counterKind}) => {
    const source = {
      asset: {type: 'solar', capacityKw: 5, counterKind},
      flow: 'generation',
      utcOffsets: [{from: 0, offsetMin: 0}],
    };
    const deliveries = arbitrarySamples(fc.double({min: 0, max: 5, noNaN: true}), 7200).chain(samples =>
      fc.record({
        samples: fc.constant(samples),
        delivered: fc.shuffledSubarray([...samples, ...samples], {minLength: samples.length * 2}),
        batchSize: fc.integer({min: 1, max: 60}),
      }),
    );
    fc.assert(
      fc.property(deliveries, ({samples, delivered, batchSize}) => {
        const expectedDay = mergeDay(undefined, {[metric]: samples}, {counterKind}).day;
        let day;
        for (let start = 0; start < delivered.length; start += batchSize) {
          day = mergeDay(day, {[metric]: delivered.slice(start, start + batchSize)}, {counterKind}).day;
        }
        expect(day.series).toEqual(expectedDay.series);
        expect(calculateEnergyToday(source, [day], NOW)).toEqual(
          calculateEnergyToday(source, [expectedDay], NOW),
        );
      }),
      {...PROPERTY_OPTIONS, numRuns: 40},
    );
  });
});

describe('the dirty mark', () => {
  const liveSamples = ts => ({power_kw: [{ts, value: 1}]});

  it('is delayed for live readings, and not postponed by more of them', () => {
    const {day} = mergeDay(undefined, liveSamples(NOW));
    const later = NOW + MINUTE_MS;
    expect(mergeDay(day, liveSamples(later), {now: later}).day.rollupDueAt).toBe(NOW + LIVE_ROLLUP_DELAY_MS);
  });

  it('is due at once for a backfill', () => {
    expect(mergeDay(undefined, liveSamples(NOW - HOUR_MS)).day.rollupDueAt).toBe(NOW);
  });

  it('is not set by a resend', () => {
    const day = {...mergeDay(undefined, liveSamples(NOW)).day, rollupDueAt: null};
    expect(mergeDay(day, liveSamples(NOW))).toMatchObject({isChanged: false, day: {rollupDueAt: null}});
  });
});

describe('the size limit', () => {
  const createChangingSamples = (count, stepSeconds, firstSecond = 0) =>
    Array.from({length: count}, (_, index) => ({
      ts: DAY_START + (firstSecond + index * stepSeconds) * SECOND_MS,
      value: index,
    }));

  it('returns the new samples that do not fit, and keeps the stored ones', () => {
    const stored = createChangingSamples(MAX_SAMPLES_PER_DAY - 1, 1, 100);
    const {day} = mergeDay(undefined, {energy_kwh: stored}, {counterKind: 'interval'});
    const incoming = createChangingSamples(3, 1);
    const merged = mergeDay(day, {energy_kwh: incoming}, {counterKind: 'interval'});
    expect(merged.overflowSamples).toEqual(incoming.slice(1));
    expect(readSamples(merged.day, 'energy_kwh')).toEqual([incoming[0], ...stored]);
  });

  it('keeps the longest packed field within the argument limit of Hermes', () => {
    const samples = createChangingSamples(86_400, 1);
    const {day} = mergeDay(undefined, {energy_kwh: samples}, {counterKind: 'interval'});
    expect(day.series.energy_kwh.length).toBeLessThan(HERMES_REGISTER_COUNT - CALL_FRAME_REGISTER_COUNT);
  });

  it('keeps the fullest possible day within a Firestore document', () => {
    const samples = createChangingSamples(86_400 / 5, 5);
    const {day} = mergeDay(undefined, Object.fromEntries(METRICS.map(metric => [metric, samples])), {
      counterKind: 'interval',
    });
    const {series, expected} = mergeExpectedSamples(
      day,
      createChangingSamples(1440, 60).map(({ts, value}) => ({
        ts,
        expectedPowerKw: value,
        source: 'clear_sky',
        modelVersion: `1/${NOW + value}`,
        isCurtailed: false,
      })),
    );
    const packedBytes = [...Object.values(series), expected.power].reduce(
      (sum, bytes) => sum + bytes.length,
      0,
    );
    // JSON is longer than Firestore's encoding of the same fields.
    const otherBytes = JSON.stringify({...day, series: METRICS, expected: expected.origins}).length;
    expect(packedBytes + otherBytes).toBeLessThan(FIRESTORE_DOCUMENT_LIMIT_BYTES);
  });
});
