import {toSeriesByMetric} from '__tests__/support/modelSeries';
import {buildTestAsset, buildTestSite} from '__tests__/support/sites';
import {calculateExpectedSeries} from 'domain/models/expectedSeries';
import {createSiteReadings} from 'domain/models/inputs';
import {MINUTE_MS} from 'domain/time';

const NOON = Date.parse('2026-06-16T11:00:00Z');

/** Each of `entries` has an asset's settings and its `values` at `ts`. Returns the first asset's expectation. */
function calculateExpectation(entries, siteSettings = {}) {
  const assets = entries.map((entry, index) => buildTestAsset({id: `asset-${index}`, ...entry}));
  const seriesByAssetId = Object.fromEntries(
    entries.map(({ts = NOON, values = {}}, index) => [assets[index].id, toSeriesByMetric([{ts, ...values}])]),
  );
  const context = {
    asset: assets[0],
    site: buildTestSite(siteSettings),
    calibration: null,
    readings: createSiteReadings(assets, seriesByAssetId),
  };
  const [{expected, isCurtailed}] = calculateExpectedSeries(context, [NOON]);
  return {...expected, isCurtailed};
}

const buildSensor = (values, ts = NOON) => ({type: 'meter', meterRole: 'consumption', values, ts});
const SUNSHINE = {poa_irradiance_w_m2: 800};

describe('source', () => {
  it.each([
    ['reported', [{values: {expected_power_kw: 8, ...SUNSHINE}}]],
    ['weather', [{}, buildSensor(SUNSHINE), {values: {power_kw: 5}}]],
    ['weather', [{}, buildSensor({ghi_w_m2: 800})]],
    ['peers', [{}, {values: {power_kw: 5}}]],
    ['clear_sky', [{}]],
    [undefined, [{type: 'wind'}]],
  ])('is %s for the best input at hand', (source, entries) => {
    expect(calculateExpectation(entries).source).toBe(source);
  });

  it('uses weather up to the gap limit and no longer', () => {
    expect(calculateExpectation([{}, buildSensor(SUNSHINE, NOON - 15 * MINUTE_MS)]).source).toBe('weather');
    expect(calculateExpectation([{}, buildSensor(SUNSHINE, NOON - 16 * MINUTE_MS)]).source).toBe('clear_sky');
  });

  it.each([0, 1900])('ignores a light sensor that reads %d W/m² at noon', value => {
    expect(calculateExpectation([{values: {poa_irradiance_w_m2: value}}]).source).toBe('clear_sky');
  });

  it('ignores the light sensor of an array that faces another way', () => {
    expect(calculateExpectation([{azimuthDeg: 90}, {azimuthDeg: 270, values: SUNSHINE}]).source).toBe(
      'clear_sky',
    );
  });

  it('needs the head or a calibration for hydro', () => {
    expect(calculateExpectation([{type: 'hydro', values: {flow_m3_s: 1}}]).source).toBeUndefined();
  });
});

it('does not depend on the asset’s own power', () => {
  const [low, high] = [1, 9].map(powerKw =>
    calculateExpectation([{values: {...SUNSHINE, power_kw: powerKw}}]),
  );

  expect(low).toEqual(high);
});

it('models a component as a share of its array, whatever its own temperature', () => {
  const array = {id: 'array', capacityKw: 20, acLimitKw: 18, values: {...SUNSHINE, temp_c: 40}};

  const component = calculateExpectation([
    {type: 'component', parentId: 'array', values: {temp_c: 80}},
    array,
  ]);

  expect(component.expectedPowerKw).toBeCloseTo(calculateExpectation([array]).expectedPowerKw / 2);
});

describe('peers', () => {
  it('scales them by capacity and leaves out a stopped one', () => {
    const peers = [{capacityKw: 20, values: {power_kw: 12}}, {values: {power_kw: 0}}];

    expect(calculateExpectation([{}, ...peers]).expectedPowerKw).toBeCloseTo(6);
  });

  it('leaves out one that is under an alert', () => {
    const unresolvedAlerts = [{kind: 'deviation', startedAt: NOON - MINUTE_MS}];

    expect(calculateExpectation([{}, {unresolvedAlerts, values: {power_kw: 2}}]).source).toBe('clear_sky');
  });

  it('does not count the asset’s own parent', () => {
    expect(calculateExpectation([{parentId: 'plant'}, {id: 'plant', values: {power_kw: 5}}]).source).toBe(
      'clear_sky',
    );
  });

  it('gives a load none', () => {
    expect(
      calculateExpectation([{type: 'ev_charger'}, {type: 'ev_charger', values: {power_kw: 7}}]).source,
    ).toBeUndefined();
  });
});

describe('curtailment', () => {
  const battery = socPct => ({type: 'battery', values: {soc_pct: socPct}});
  const gridMeter = powerKw => ({type: 'meter', meterRole: 'grid', values: {power_kw: powerKw}});

  it.each([
    ['a full battery off the grid', true, {isOffGrid: true}, battery(98)],
    ['a charging battery off the grid', false, {isOffGrid: true}, battery(70)],
    ['a full battery on the grid', false, {}, battery(100)],
    ['export at the limit', true, {exportLimitKw: 5}, gridMeter(-4.9)],
    ['export below the limit', false, {exportLimitKw: 5}, gridMeter(-3)],
    ['no import under a limit of zero', true, {exportLimitKw: 0}, gridMeter(0.05)],
    ['import under a limit of zero', false, {exportLimitKw: 0}, gridMeter(2)],
  ])('with %s is %s', (_, isCurtailed, siteSettings, other) => {
    expect(calculateExpectation([{}, other], siteSettings).isCurtailed).toBe(isCurtailed);
  });
});
