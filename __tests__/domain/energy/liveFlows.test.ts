import {buildTestAsset} from '__tests__/support/sites';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {calculateSiteEnergyToday, calculateSitePower, deriveParentFlows} from 'domain/energy/liveFlows';
import {MINUTE_MS} from 'domain/time';

const NOW = Date.parse('2026-06-10T12:00Z');
const SITE = {isOffGrid: false, utcOffsets: [{from: 0, offsetMin: 0}]};
const GRID = {type: 'meter', meterRole: 'grid'};
const GENERATION_METER = {type: 'meter', meterRole: 'generation'};

function createAsset(id, values, overrides = {}) {
  const latestSamples = Object.fromEntries(
    Object.entries(values).map(([metric, value]) => [metric, {ts: NOW, value}]),
  );
  return {...buildTestAsset(), id, sourceId: id, status: 'ok', lastSeenAt: NOW, latestSamples, ...overrides};
}

function expectPower(expectedPowerKw, overrides = {}) {
  return {
    expected: {
      ts: NOW,
      expectedPowerKw,
      source: 'weather',
      modelVersion: '1',
      isCurtailed: false,
      ...overrides,
    },
  };
}

function createEnergy(forwardKwh, overrides = {}) {
  return {
    energyToday: {
      date: '2026-06-10',
      forwardKwh,
      reverseKwh: 0,
      consumptionKwh: null,
      lostKwh: null,
      ...overrides,
    },
  };
}

describe('calculateSitePower', () => {
  const calculatePower = (assets, site = {}) => calculateSitePower({...SITE, ...site}, assets, NOW);
  const inverters = [
    createAsset('east', {power_kw: 6}, {parentId: 'meter'}),
    createAsset('west', {power_kw: 4}, {parentId: 'meter', type: 'wind'}),
  ];

  it('counts a generation meter of 10 kW over inverters of 6 and 4 kW once', () => {
    expect(
      calculatePower([createAsset('meter', {power_kw: 10}, GENERATION_METER), ...inverters]),
    ).toMatchObject({
      generationKw: 10,
      generationKwByType: {solar: 6, wind: 4},
    });
  });

  it('counts the inverters while their meter is offline', () => {
    const meter = createAsset('meter', {power_kw: 99}, {...GENERATION_METER, status: 'offline'});
    expect(calculatePower([meter, ...inverters]).generationKw).toBe(10);
  });

  it('gives generation 0 and consumption 0.5 kW for a standby draw of 0.08 kW and an import of 0.5 kW', () => {
    const assets = [createAsset('roof', {power_kw: -0.08}), createAsset('grid', {power_kw: 0.5}, GRID)];
    expect(calculatePower(assets)).toMatchObject({generationKw: 0, consumptionKw: 0.5, gridKw: 0.5});
  });

  it('counts a battery below an inverter as storage', () => {
    const battery = createAsset('battery', {power_kw: -2, soc_pct: 40}, {type: 'battery', parentId: 'roof'});
    expect(calculatePower([createAsset('roof', {power_kw: 5}), battery], {isOffGrid: true})).toMatchObject({
      generationKw: 5,
      batteryKw: -2,
      batterySocPct: 40,
      consumptionKw: 3,
    });
  });

  it('takes consumption from a consumption meter, a report, the balance or the loads, in that order', () => {
    const sources = [
      createAsset('house', {power_kw: 7}, {type: 'meter', meterRole: 'consumption'}),
      createAsset('roof', {consumption_kw: 6}),
      createAsset('grid', {power_kw: 5}, GRID),
      createAsset('pump', {consumption_kw: 2}, {type: 'heat_pump'}),
    ];
    expect(sources.map((_, index) => calculatePower(sources.slice(index)).consumptionKw)).toEqual([
      7, 6, 5, 2,
    ]);
  });

  it('leaves consumption unknown while the grid meter is offline', () => {
    const assets = [
      createAsset('roof', {power_kw: 3}),
      createAsset('grid', {power_kw: 1}, {...GRID, status: 'offline'}),
    ];
    expect(calculatePower(assets)).toMatchObject({generationKw: 3, gridKw: null, consumptionKw: null});
  });

  it('drops a power value that has lapsed although the asset reports other metrics', () => {
    const latestSamples = {power_kw: {ts: NOW - 16 * MINUTE_MS, value: 3}, temp_c: {ts: NOW, value: 20}};
    expect(calculatePower([createAsset('roof', {}, {latestSamples})]).generationKw).toBeNull();
  });

  it.each([
    {reason: 'a clear-sky curve', expected: expectPower(8, {source: 'clear_sky'})},
    {reason: 'curtailment', expected: expectPower(8, {isCurtailed: true})},
    {reason: 'an expectation below 5% of capacity', expected: expectPower(0.2)},
  ])('has no performance figure for $reason', ({expected}) => {
    expect(calculatePower([createAsset('roof', {power_kw: 0.1}, expected)]).performance).toBeNull();
  });

  it("compares a generator without a source with its own model, not its components' peers", () => {
    const component = {type: 'component', parentId: 'roof', ...expectPower(3, {source: 'peers'})};
    const assets = [
      createAsset('roof', {}, {sourceId: '', ...expectPower(9)}),
      createAsset('a', {power_kw: 3}, component),
      createAsset('b', {power_kw: 3}, component),
    ];
    expect(calculatePower(assets).performance).toEqual({actualKw: 6, expectedKw: 9});
  });
});

describe('calculateSiteEnergyToday', () => {
  it("counts an offline asset's energy, but not yesterday's", () => {
    const assets = [
      createAsset('roof', {}, {status: 'offline', ...createEnergy(4)}),
      createAsset('barn', {}, createEnergy(30, {date: '2026-06-09'})),
    ];
    expect(calculateSiteEnergyToday(SITE, assets, NOW)).toMatchObject({date: '2026-06-10', generationKwh: 4});
  });

  it('prefers the inverters to the morning’s reading of their meter', () => {
    const assets = [
      createAsset('meter', {}, {...GENERATION_METER, isReadManually: true, ...createEnergy(1)}),
      createAsset('roof', {}, {parentId: 'meter', ...createEnergy(9)}),
    ];
    expect(calculateSiteEnergyToday(SITE, assets, NOW)).toMatchObject({generationKwh: 9});
  });

  it('is null before the first reading of the day', () => {
    expect(calculateSiteEnergyToday(SITE, [createAsset('roof', {})], NOW)).toBeNull();
  });
});

describe('a parent without a data source', () => {
  const assets = [
    createAsset('bank', {}, {type: 'battery', sourceId: ''}),
    createAsset('rack', {}, {type: 'component', sourceId: '', parentId: 'bank'}),
    createAsset(
      'a',
      {power_kw: -2},
      {type: 'component', parentId: 'rack', ...createEnergy(1, {reverseKwh: 5})},
    ),
    createAsset(
      'b',
      {power_kw: -1},
      {type: 'component', parentId: 'bank', ...createEnergy(2, {reverseKwh: 1})},
    ),
    createAsset('roof', {power_kw: 9}, {parentId: 'bank', ...createEnergy(50)}),
  ];

  it('gives its flow to components at any depth', () => {
    expect(getFlowKind(assets[2], indexAssets(assets))).toBe('storage');
  });

  it('sums its descendants of the same flow', () => {
    expect(deriveParentFlows(assets[0], assets, SITE.utcOffsets, NOW)).toMatchObject({
      power: {ts: NOW, value: -3},
      energyToday: {forwardKwh: 3, reverseKwh: 6},
    });
  });
});
