import {
  buildExpected,
  buildReportingAsset,
  buildReportingSite,
  CONNECTED_TIME,
  TODAY,
} from '__tests__/support/liveValues';
import {buildTestAsset} from '__tests__/support/sites';
import {indexAssets} from 'domain/energy/flowTree';
import {formatQuantity} from 'domain/format/numbers';
import {HOUR_MS} from 'domain/time';
import {buildAssetRows} from 'src/components/monitoring/assetRowViewModel';
import {getAssetState} from 'src/components/monitoring/assetState';
import {buildAssetStats} from 'src/components/screens/AssetLive/statsViewModel';
import {buildPower, listReadings, suggestBetterExpectation} from 'src/components/screens/AssetLive/viewModel';

const SITE = buildReportingSite({
  currency: 'GBP',
  co2KgPerKwh: null,
  tariffs: [{effectiveFrom: '2026-01-01', importPricePerKwh: 0.3, exportPricePerKwh: 0.1}],
});
const HOUR_LATER = CONNECTED_TIME.now + HOUR_MS;

function getState(asset, time = CONNECTED_TIME) {
  return getAssetState(asset, indexAssets([asset]), time.asOf);
}

function getPower(asset, time = CONNECTED_TIME) {
  return buildPower(getState(asset, time), SITE, time);
}

describe('power', () => {
  it('points out no shortfall that the rounding of a counter explains', () => {
    const counterPower = {ts: CONNECTED_TIME.now, value: 0.5, uncertaintyKw: 0.5, resolutionKwh: 1};
    const asset = buildReportingAsset({energy_kwh: 900}, {counterPower, expected: buildExpected(0.9)});

    expect(getState(asset)).toMatchObject({powerKw: 0.5, shortfallPct: null});
  });

  it('states the shortfall and where the expectation comes from', () => {
    expect(getPower(buildReportingAsset({power_kw: 5}, {expected: buildExpected(8)}))).toMatchObject({
      badge: {label: '38% below'},
      explanation: 'Expected 8.0 kW · from the measured sunlight',
      hasShortfall: true,
    });
  });

  it('draws the clear-sky curve as a maximum, and claims no shortfall against it', () => {
    expect(
      getPower(buildReportingAsset({power_kw: 2}, {expected: buildExpected(8, 'clear_sky')})),
    ).toMatchObject({
      badge: {label: 'Live'},
      expectedLabel: 'Clear-sky maximum',
      hasShortfall: false,
    });
  });

  it('calls curtailed output held back, not a shortfall', () => {
    const asset = buildReportingAsset({power_kw: 2}, {expected: {...buildExpected(8), isCurtailed: true}});
    expect(getPower(asset)).toMatchObject({
      badge: {label: 'Held back'},
      explanation: 'Held back by the export limit · 8.0 kW available',
    });
  });

  it('shows a dash and the age of the last reading for an offline asset', () => {
    const time = {now: HOUR_LATER, asOf: HOUR_LATER, isConnected: true};
    expect(getPower(buildReportingAsset({power_kw: 5}, {status: 'offline'}), time)).toMatchObject({
      power: {value: '–'},
      badge: {label: 'Offline'},
      explanation: 'Last reading 1 h ago',
    });
  });

  it('keeps the cached value, with the site’s time, while the phone is offline', () => {
    const time = {...CONNECTED_TIME, now: HOUR_LATER, isConnected: false};
    expect(getPower(buildReportingAsset({power_kw: 5}), time)).toMatchObject({
      heading: 'Power at 13:00',
      power: {value: '5.0'},
      badge: null,
    });
  });

  it('relates a heat pump’s heat to its power', () => {
    const heatPump = buildReportingAsset({power_kw: 2, heat_output_kw: 7}, {type: 'heat_pump'});
    expect(getPower(heatPump).explanation).toBe('Giving 7.0 kW of heat · 3.5× the power used');
  });

  it('words a battery’s sign', () => {
    expect(getPower(buildReportingAsset({power_kw: -3, soc_pct: 64}, {type: 'battery'}))).toMatchObject({
      heading: 'Charging now',
      power: {value: '3.0'},
      socPct: 64,
    });
  });
});

it('suggests a sensor only to a generator that lacks one', () => {
  const suggestions = [
    buildReportingAsset({}, {expected: buildExpected(8, 'clear_sky')}),
    buildReportingAsset({}, {expected: buildExpected(8)}),
    buildReportingAsset({}, {type: 'heat_pump'}),
  ].map(suggestBetterExpectation);
  expect(suggestions).toEqual([expect.stringContaining('a light sensor'), null, null]);
});

it('lists other readings without counters or a cleared fault code', () => {
  const asset = buildReportingAsset({power_kw: 5, energy_kwh: 300, fault_code: 0, temp_c: 44});
  expect(listReadings(getState(asset))).toEqual([{label: 'Temperature', value: '44.0 °C'}]);
});

describe('totals', () => {
  function listStats(asset, day, siteDay = {}) {
    const input = {
      state: getState(asset),
      site: SITE,
      days: [{date: TODAY, ...day}],
      siteDays: [{date: TODAY, ...siteDay}],
    };
    return buildAssetStats(input).map(
      ({label, quantity, context}) => `${label} ${formatQuantity(quantity)}, ${context}`,
    );
  }

  it('prices a generator’s energy and loss at the site’s average', () => {
    expect(
      listStats(buildReportingAsset({}), {forwardKwh: 49, lostKwh: 10}, {generationKwh: 100, exportKwh: 50}),
    ).toEqual([
      'Generated 49.0 kWh, 4.9 kWh per kWp',
      'Lost 10.0 kWh, about £2.00',
      'Value £9.80, revenue and savings',
    ]);
  });

  it('prices the loss of a site that generated nothing at the export price', () => {
    expect(listStats(buildReportingAsset({}), {forwardKwh: 0, lostKwh: 50}, {generationKwh: 0})).toContain(
      'Lost 50.0 kWh, about £5.00',
    );
  });

  it('never nets a grid meter’s import and export', () => {
    const meter = buildReportingAsset({}, {type: 'meter', meterRole: 'grid'});
    expect(listStats(meter, {forwardKwh: 2, reverseKwh: 3})).toEqual([
      'Imported 2.0 kWh, cost £0.60',
      'Exported 3.0 kWh, earned £0.30',
    ]);
  });
});

describe('asset rows', () => {
  it.each([
    {asset: buildTestAsset(), expected: 'Offline · no readings yet'},
    {asset: buildTestAsset({type: 'component', sourceId: ''}), expected: 'Not monitored'},
    {
      asset: buildReportingAsset({power_kw: 0, fault_code: 214}, {status: 'fault'}),
      expected: 'Fault · code 214',
    },
    {asset: buildReportingAsset({power_kw: -3, soc_pct: 64}, {type: 'battery'}), expected: 'Charging · 64%'},
    {
      asset: buildReportingAsset({power_kw: 2}, {status: 'warning', expected: buildExpected(8, 'peers')}),
      expected: '75% below its peers',
    },
    {asset: buildReportingAsset({}, {isNightStandbyEnabled: true}), expected: 'Night standby'},
    {asset: buildReportingAsset({fault_code: 214}), expected: 'OK'},
  ])('reads "$expected"', ({asset, expected}) => {
    expect(buildAssetRows([asset], [asset], SITE.utcOffsets, CONNECTED_TIME)[0].statusLabel).toBe(expected);
  });
});
