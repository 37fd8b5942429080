import fc from 'fast-check';

import {calculateAssetFlows} from 'domain/energy/assetFlows';
import {splitRange, summariseSteps} from 'domain/energy/steps';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time';

const MIDNIGHT = Date.parse('2026-06-10T00:00Z');
const NOON = MIDNIGHT + 12 * HOUR_MS;
const ALL_TIME = {start: 0, end: Infinity};
const UTC = [{from: 0, offsetMin: 0}];
const PROPERTY_OPTIONS = {seed: 20260610, numRuns: 200};

function createSeries(values, {start = NOON, stepMin = 5} = {}) {
  return {times: values.map((_, index) => start + index * stepMin * MINUTE_MS), values};
}

/** `samples` maps hours since MIDNIGHT to values. */
function createHourlySeries(samples) {
  const entries = Object.entries(samples).sort(([a], [b]) => Number(a) - Number(b));
  return {
    times: entries.map(([hour]) => MIDNIGHT + Number(hour) * HOUR_MS),
    values: entries.map(([, value]) => value),
  };
}

function calculateFlows(series, {flow = 'generation', replacementTimes = [], ...settings} = {}) {
  const asset = {type: 'solar', capacityKw: 5, counterKind: 'lifetime', ...settings};
  return calculateAssetFlows({asset, flow, utcOffsets: UTC}, series, replacementTimes);
}

function integrateSteps(steps, range = ALL_TIME) {
  return summariseSteps(steps, [range])[0]?.integral;
}

function integrateDays(steps, dayCount) {
  const days = splitRange({start: MIDNIGHT, end: MIDNIGHT + dayCount * DAY_MS}, DAY_MS);
  return summariseSteps(steps, days).map(summary => summary && Number(summary.integral.toFixed(6)));
}

describe('a lifetime counter', () => {
  it.each([
    {kind: 'drops out', values: [300, 0, 300.2], expectedKwh: 0.2},
    {kind: 'really resets', values: [5000, 0, 0.3, 0.6], expectedKwh: 0.6},
    {kind: 'spikes', values: [100, 2113405, 100.1], expectedKwh: 0.1},
    {kind: 'spikes for several readings', values: [100, 9000, 9000, 9000.1, 100.4], expectedKwh: 0.4},
    {kind: 'spikes by a plausible amount', values: [100, 101.5, 100.1, 100.2], expectedKwh: 0.2},
    {kind: 'starts with a dropout', values: [0, 0, 300, 300.2], expectedKwh: 0.2},
    {kind: 'starts from zero', values: [0, 0.3, 0.6], expectedKwh: 0.6},
    {kind: 'repeats an old value', values: [100, 100.4, 100.8, 100.2, 101.2], expectedKwh: 1.2},
    {kind: 'jitters', values: [300, 299.9, 300, 299.9, 299.9, 300, 300.2], expectedKwh: 0.2},
    {kind: 'jumps up for good', values: [100, 100.2, 5000, 5000.3], expectedKwh: 0.5},
    {kind: 'jumps down for good', values: [5000, 5000.2, 40, 40.3], expectedKwh: 0.5},
    {kind: 'is refreshed only hourly', values: [...Array(12).fill(100), 104.5], expectedKwh: 4.5},
    {kind: 'shows whole kilowatt-hours', values: [7, 7, 8, 8, 9], expectedKwh: 2},
  ])('books $expectedKwh kWh when it $kind', ({values, expectedKwh}) => {
    expect(integrateSteps(calculateFlows({energy_kwh: createSeries(values)}).forward)).toBeCloseTo(
      expectedKwh,
      9,
    );
  });

  it('books no energy for a night of zeros, however large the asset', () => {
    const series = createSeries([300, ...Array(150).fill(0), 300.2]);
    expect(integrateSteps(calculateFlows({energy_kwh: series}, {capacityKw: 500}).forward)).toBeCloseTo(0.2);
  });

  it('spreads its rise over a gap', () => {
    const {forward} = calculateFlows({energy_kwh: createHourlySeries({12: 100, 60: 148})});
    expect(integrateDays(forward, 3)).toEqual([12, 24, 12]);
  });

  it('books nothing between an old meter and its replacement', () => {
    const series = createHourlySeries({0: 4900, 240: 5000, 264: 5100, 480: 5150});
    const {forward} = calculateFlows({energy_kwh: series}, {replacementTimes: [MIDNIGHT + 264 * HOUR_MS]});
    expect(integrateSteps(forward)).toBeCloseTo(150);
  });

  it('books exactly its rise, whatever dropouts and spikes lie between good readings', () => {
    const reading = fc.record({
      riseKwh: fc.double({min: 0, max: 0.4, noNaN: true}),
      glitches: fc.array(fc.constantFrom(0, 2113405, 65535), {maxLength: 4}),
    });
    fc.assert(
      fc.property(fc.array(reading, {minLength: 1, maxLength: 80}), readings => {
        let counterKwh = 1000;
        const values = [
          1000,
          ...readings.flatMap(({riseKwh, glitches}) => [...glitches, (counterKwh += riseKwh)]),
        ];
        expect(integrateSteps(calculateFlows({energy_kwh: createSeries(values)}).forward)).toBeCloseTo(
          counterKwh - 1000,
          6,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a daily counter', () => {
  const calculateDaily = series => calculateFlows({energy_kwh: series}, {counterKind: 'daily'}).forward;

  it.each([
    {kind: "yesterday's total reappears", values: [0, 12.4, 0.1], expectedKwh: 0.1},
    {kind: "it wakes with yesterday's total", values: [12.4, 12.4, 0, 0.1], expectedKwh: 0.1},
    {kind: 'it drops out', values: [6, 0, 6.1], expectedKwh: 6.1},
    {kind: 'it falls to zero at dusk', values: [12.3, 12.4, 0, 0], expectedKwh: 12.4},
    {kind: 'the device restarts', values: [6, 6.2, 0, 0.3], expectedKwh: 6.5},
    {kind: 'its first reading is at noon', values: [9], expectedKwh: 9},
  ])('books $expectedKwh kWh when $kind', ({values, expectedKwh}) => {
    expect(integrateSteps(calculateDaily(createSeries(values)))).toBeCloseTo(expectedKwh, 9);
  });

  it("does not count yesterday's total while it is the only value so far", () => {
    expect(integrateDays(calculateDaily(createHourlySeries({10: 5, 18: 12.4, 29: 12.4})), 2)).toEqual([
      12.4, 0,
    ]);
  });

  it('counts a first reading that is higher than the previous total from zero', () => {
    expect(integrateDays(calculateDaily(createHourlySeries({10: 1, 16: 2, 34: 3, 40: 8})), 2)).toEqual([
      2, 8,
    ]);
  });

  it.each([-2, 0, 1, 5])('follows a 1 kW load whose device resets %d h from local midnight', shiftHours => {
    const values = Array.from(
      {length: 4 * 96 + 1},
      (_, index) => ((index / 4 - shiftHours + 23.75) % 24) + 0.25,
    );
    const days = integrateDays(calculateDaily(createSeries(values, {start: MIDNIGHT, stepMin: 15})), 4);
    expect(days.slice(1)).toEqual([24, 24, 24]);
  });
});

describe('interval energy', () => {
  const calculateInterval = series => calculateFlows({energy_kwh: series}, {counterKind: 'interval'}).forward;

  it('belongs to the interval that starts at its timestamp', () => {
    expect(integrateDays(calculateInterval(createHourlySeries({22: 1, 23: 2, 24: 4})), 2)).toEqual([3, 4]);
  });

  it('leaves the hour of a missing row uncovered', () => {
    const steps = calculateInterval(createHourlySeries({8: 1, 9: 1, 10: 1, 12: 1}));
    expect(summariseSteps(steps, [ALL_TIME])[0]).toMatchObject({integral: 4, knownHours: 4});
  });

  it('adds up to the sum of its rows at any spacing', () => {
    const row = fc.record({
      gapMin: fc.integer({min: 1, max: 5000}),
      kwh: fc.double({min: 0, max: 50, noNaN: true}),
    });
    fc.assert(
      fc.property(fc.array(row, {minLength: 1, maxLength: 60}), rows => {
        let ts = MIDNIGHT;
        const series = {
          times: rows.map(({gapMin}) => (ts += gapMin * MINUTE_MS)),
          values: rows.map(({kwh}) => kwh),
        };
        expect(integrateSteps(calculateInterval(series))).toBeCloseTo(
          series.values.reduce((a, b) => a + b),
          6,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('power', () => {
  it('is not integrated from 0 kW at 18:00 to 1 kW at 08:00', () => {
    expect(
      integrateSteps(calculateFlows({power_kw: createHourlySeries({18: 0, 32: 1})}).forward),
    ).toBeUndefined();
  });

  it.each([
    {stepMin: 5, silenceMin: 15, isGap: false},
    {stepMin: 5, silenceMin: 16, isGap: true},
    {stepMin: 60, silenceMin: 150, isGap: false},
    {stepMin: 60, silenceMin: 151, isGap: true},
  ])(
    'sent every $stepMin min and silent for $silenceMin min has a gap: $isGap',
    ({stepMin, silenceMin, isGap}) => {
      const {times} = createSeries([1, 1, 1, 1], {stepMin});
      const series = {times: [...times, times[3] + silenceMin * MINUTE_MS], values: [1, 1, 1, 1, 1]};
      const coveredMin = 3 * stepMin + (isGap ? 0 : silenceMin);
      expect(integrateSteps(calculateFlows({power_kw: series}).forward)).toBeCloseTo(coveredMin / 60);
    },
  );

  it('is integrated over hourly history that is followed by readings each minute', () => {
    const hourly = createSeries(Array(6).fill(2), {start: NOON - 6 * HOUR_MS, stepMin: 60});
    const live = createSeries(Array(61).fill(2), {stepMin: 1});
    const series = {times: [...hourly.times, ...live.times], values: [...hourly.values, ...live.values]};
    expect(integrateSteps(calculateFlows({power_kw: series}).forward)).toBeCloseTo(14);
  });

  it('keeps the gaps of a patchy stretch, although its intervals are mostly long', () => {
    const intervalsMin = [...Array(12).fill(15), 30, 45, 30, 60, 45, 30, ...Array(12).fill(15)];
    let ts = NOON;
    const times = [ts, ...intervalsMin.map(intervalMin => (ts += intervalMin * MINUTE_MS))];
    const {forward} = calculateFlows({power_kw: {times, values: times.map(() => 1)}});
    expect(integrateSteps(forward)).toBeCloseTo((24 * 15 + 3 * 30) / 60);
  });

  it('gives 2 and 3 kWh for a meter that imports 2 kWh and then exports 3 kWh', () => {
    const series = createSeries([...Array(12).fill(2), ...Array(13).fill(-3)]);
    const {forward, reverse} = calculateFlows({power_kw: series}, {type: 'meter', flow: 'grid'});
    expect([integrateSteps(forward), integrateSteps(reverse)]).toEqual([2, 3]);
  });

  it('gives no generation for a standby draw', () => {
    expect(integrateSteps(calculateFlows({power_kw: createSeries([-0.08, -0.08])}).forward)).toBe(0);
  });

  it('is used only where no counter covers the time', () => {
    const series = {
      power_kw: createSeries(Array(25).fill(3)),
      energy_kwh: createSeries([10, 12], {stepMin: 60}),
    };
    expect(integrateSteps(calculateFlows(series).forward)).toBeCloseTo(2 + 3);
  });

  it('has the same total however the time is split into periods', () => {
    const values = fc.array(fc.double({min: -5, max: 5, noNaN: true}), {minLength: 2, maxLength: 100});
    fc.assert(
      fc.property(values, fc.integer({min: 1, max: 600}), (powersKw, bucketMin) => {
        const {forward} = calculateFlows({power_kw: createSeries(powersKw)});
        const buckets = splitRange({start: MIDNIGHT, end: MIDNIGHT + DAY_MS}, bucketMin * MINUTE_MS);
        const partsKwh = summariseSteps(forward, buckets).map(summary => summary?.integral ?? 0);
        expect(partsKwh.reduce((a, b) => a + b)).toBeCloseTo(integrateSteps(forward), 9);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('import and export counters', () => {
  const counters = {
    import_energy_kwh: createHourlySeries({12: 10, 14: 12}),
    export_energy_kwh: createHourlySeries({12: 20, 14: 23}),
  };

  it.each([
    {type: 'meter', flow: 'grid', expectedKwh: [2, 3]},
    {type: 'battery', flow: 'storage', expectedKwh: [3, 2]},
    {type: 'solar', flow: 'generation', expectedKwh: [undefined, undefined]},
  ])('of a $type give $expectedKwh kWh forward and reverse', ({type, flow, expectedKwh}) => {
    const {forward, reverse} = calculateFlows(counters, {type, flow});
    expect([integrateSteps(forward), integrateSteps(reverse)]).toEqual(expectedKwh);
  });
});
