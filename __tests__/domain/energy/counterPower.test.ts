import {estimateResolutionKwh, listCounterSteps, listCounterWindows} from 'domain/energy/counterPower';
import {toSeries} from 'domain/readings/series';
import {HOUR_MS, MINUTE_MS} from 'domain/time';

const NOON = Date.UTC(2026, 5, 16, 12);
const UTC = [{from: 0, offsetMin: 0}];
const INTERVAL_MS = 6 * MINUTE_MS;

function buildAsset(settings = {}) {
  return {type: 'solar', capacityKw: 10, counterKind: 'lifetime', ...settings} as const;
}

/** `values` are 6 min apart, and null is a missing reading. */
function listSteps(values, asset = buildAsset()) {
  const samples = values.flatMap((value, index) =>
    value === null ? [] : {ts: NOON + index * INTERVAL_MS, value},
  );
  return listCounterSteps(asset, UTC, toSeries(samples));
}

function listPowersKw(values, asset = buildAsset()) {
  return listCounterWindows(asset, listSteps(values, asset), 0.001).map(({value}) =>
    Number(value.toFixed(6)),
  );
}

describe('the mean power', () => {
  it.each([
    {counterKind: 'lifetime', values: [900, 900.5, 901.1, 901.8]},
    {counterKind: 'daily', values: [20, 20.5, 21.1, 21.8]},
    {counterKind: 'interval', values: [0.5, 0.6, 0.7]},
  ])('follows a $counterKind counter', ({counterKind, values}) => {
    expect(listPowersKw(values, buildAsset({counterKind}))).toEqual([5, 6, 7]);
  });

  it.each([
    {name: 'a gap', values: [900, 900.5, null, null, null, 900.6, 901.1]},
    {name: 'a reset', values: [900, 900.5, 0.1, 0.6]},
    {name: 'a dropout', values: [900, 900.5, 0, 901.5]},
  ])('is not lowered by $name', ({values}) => {
    expect(listPowersKw(values)).toEqual([5, 5]);
  });

  it('takes 2 h of a counter in whole kilowatt-hours on 10 kW', () => {
    const steps = listSteps(Array.from({length: 21}, (_, index) => 900 + Math.floor(index * 0.3)));

    expect(listCounterWindows(buildAsset(), steps, 1)).toEqual([
      {start: NOON, end: NOON + 2 * HOUR_MS, value: expect.closeTo(3), resolutionKwh: 1, uncertaintyKw: 0.5},
    ]);
  });
});

describe('the resolution', () => {
  it.each([
    {name: 'watt-hours', values: [900, 900.417, 900.835], expectedKwh: 0.001},
    {name: 'whole kilowatt-hours from an odd start', values: [900.3, 902.3, 905.3], expectedKwh: 1},
    {name: 'a counter that is seldom updated', values: [900, 900, 901.234, 901.234], expectedKwh: 1.234},
    {name: 'a counter that has not risen', values: [900, 900], expectedKwh: null},
  ])('is $expectedKwh for $name', ({values, expectedKwh}) => {
    expect(estimateResolutionKwh(listSteps(values))).toBe(expectedKwh);
  });

  it('stays as it was through a standstill', () => {
    expect(estimateResolutionKwh(listSteps([900, 900, 900]), 0.1)).toBe(0.1);
  });
});
