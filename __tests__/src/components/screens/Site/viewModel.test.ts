import {buildReportingSite, CONNECTED_TIME, TODAY} from '__tests__/support/liveValues';
import {formatQuantity} from 'domain/format/numbers';
import {MINUTE_MS} from 'domain/time';
import {buildFlow} from 'src/components/screens/Site/flowViewModel';
import {buildFreshness, buildSiteStats} from 'src/components/screens/Site/viewModel';

function listNodes(site) {
  return buildFlow(site).nodes.map(({label, power, direction}) => `${label} ${power.value} ${direction}`);
}

describe('energy flow', () => {
  const school = buildReportingSite({
    power: {generationKw: 68.4, gridKw: -11.7, batteryKw: -18, batterySocPct: 64, consumptionKw: 38.7},
    summary: {assetTypes: ['solar', 'battery', 'meter']},
  });

  it('gives each flow a word and a direction in place of a sign', () => {
    expect(listNodes(school)).toEqual([
      'Solar 68.4 in',
      'Exporting 11.7 out',
      'Charging · 64% 18.0 out',
      'Consumption 38.7 out',
    ]);
  });

  it('shows the share of generation that stays on the site', () => {
    expect(buildFlow(school).hub).toMatchObject({value: '83%', label: 'on site'});
  });

  it('marks the grid as estimated without a grid meter', () => {
    expect(listNodes(buildReportingSite({power: {generationKw: 5, consumptionKw: 7}}))).toContain(
      'Importing ≈2.0 in',
    );
  });

  it('does not call the output an export when nothing measures consumption', () => {
    expect(listNodes(buildReportingSite({power: {generationKw: 5}}))).toContain('Site or grid 5.0 out');
  });

  it('does not estimate the grid while the generator is offline', () => {
    expect(listNodes(buildReportingSite({power: {consumptionKw: 7}}))).toContain('Grid – none');
  });

  it('has no grid on an off-grid site', () => {
    const site = buildReportingSite({isOffGrid: true, power: {generationKw: 5, consumptionKw: 5}});
    expect(listNodes(site)).toEqual(['Solar 5.0 in', 'Consumption 5.0 out']);
  });
});

describe('freshness', () => {
  it.each([
    {ageMin: 15, isConnected: true, expected: 'Live · 15 min ago'},
    {ageMin: 16, isConnected: true, expected: 'Last reading 16 min ago'},
    {ageMin: 1, isConnected: false, expected: 'Last reading 1 min ago'},
  ])('reads "$expected" when isConnected is $isConnected', ({ageMin, isConnected, expected}) => {
    const time = {...CONNECTED_TIME, now: CONNECTED_TIME.now + ageMin * MINUTE_MS, isConnected};
    expect(buildFreshness(buildReportingSite(), time).label).toBe(expected);
  });
});

describe('totals', () => {
  const day = {date: TODAY, generationKwh: 100, consumptionKwh: 70, importKwh: 10, exportKwh: 40};
  const listStats = site =>
    buildSiteStats(site, [day]).map(({label, quantity}) => `${label} ${formatQuantity(quantity)}`);

  it('keeps export revenue and savings apart', () => {
    const tariffs = [{effectiveFrom: '2026-01-01', importPricePerKwh: 0.3, exportPricePerKwh: 0.1}];
    expect(listStats(buildReportingSite({currency: 'GBP', tariffs, co2KgPerKwh: 0.2}))).toEqual([
      'Generated 100 kWh',
      'Consumed 70.0 kWh',
      'Export revenue £4.00',
      'Savings £18.00',
      'Import cost £3.00',
      'CO₂ avoided 20.0 kg',
    ]);
  });

  it('shows only energy without prices and a CO₂ factor', () => {
    expect(listStats(buildReportingSite({tariffs: [], co2KgPerKwh: null}))).toEqual([
      'Generated 100 kWh',
      'Consumed 70.0 kWh',
    ]);
  });
});
