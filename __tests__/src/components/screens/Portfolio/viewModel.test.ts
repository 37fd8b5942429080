import {buildReportingSite, CONNECTED_TIME, TODAY} from '__tests__/support/liveValues';
import {MINUTE_MS} from 'domain/time';
import {buildSiteCard} from 'src/components/screens/Portfolio/siteCardViewModel';
import {buildSummary, listFilters, selectSites} from 'src/components/screens/Portfolio/viewModel';

const UTC = [{from: 0, offsetMin: 0}];

describe('summary', () => {
  it('adds up the sites by source', () => {
    const sites = [
      buildReportingSite({power: {generationKw: 1000, generationKwByType: {solar: 1000}}}),
      buildReportingSite({power: {generationKw: 840, generationKwByType: {solar: 40, wind: 800}}}),
    ];
    const {generation, shares} = buildSummary(sites, UTC, CONNECTED_TIME);
    expect([generation.value, ...shares.map(({label}) => label)]).toEqual([
      '1,840',
      'Solar 1,040 kW',
      'Wind 800 kW',
    ]);
  });

  it('compares only the sites that have an expectation', () => {
    const sites = [
      buildReportingSite({power: {generationKw: 8, performance: {actualKw: 8, expectedKw: 10}}}),
      buildReportingSite({power: {generationKw: 500}}),
    ];
    expect(buildSummary(sites, UTC, CONNECTED_TIME).performance).toBe('80% of expected');
  });

  it('leaves yesterday’s energy out of today', () => {
    const sites = [
      buildReportingSite({summary: {energyToday: {date: TODAY, generationKwh: 120}}}),
      buildReportingSite({summary: {energyToday: {date: '2026-06-15', generationKwh: 900}}}),
    ];
    expect(buildSummary(sites, UTC, CONNECTED_TIME).figures[0].quantity.value).toBe('120');
  });

  it('shows a dash, not zero, when nothing is measured', () => {
    expect(buildSummary([buildReportingSite()], UTC, CONNECTED_TIME).generation.value).toBe('–');
  });

  it('dates cached values and does not call them live', () => {
    const time = {...CONNECTED_TIME, now: CONNECTED_TIME.now + 5 * MINUTE_MS, isConnected: false};
    expect(buildSummary([buildReportingSite()], UTC, time)).toMatchObject({
      heading: 'Generation at 11:00',
      isLive: false,
    });
  });

  it('says how many offline assets are left out', () => {
    const sites = [buildReportingSite({summary: {offlineAssetCount: 2}})];
    expect(buildSummary(sites, UTC, CONNECTED_TIME).offlineNote).toBe('2 offline assets not counted');
  });
});

describe('site list', () => {
  const sites = [
    buildReportingSite({name: 'Field 10'}),
    buildReportingSite({name: 'Field 2'}),
    buildReportingSite({name: 'Mühle', summary: {status: 'warning', assetTypes: ['hydro']}}),
    buildReportingSite({name: 'Ridge', summary: {status: 'fault'}}),
  ];
  const listNames = (filter, searchText = '') => selectSites(sites, filter, searchText).map(({name}) => name);

  it('lists problems first, then by name and number', () => {
    expect(listNames('all')).toEqual(['Ridge', 'Mühle', 'Field 2', 'Field 10']);
  });

  it('searches without regard to case or accents', () => {
    expect(listNames('all', ' MUHL ')).toEqual(['Mühle']);
  });

  it('filters by attention and by type', () => {
    expect([listNames('attention'), listNames('hydro')]).toEqual([['Ridge', 'Mühle'], ['Mühle']]);
  });

  it('offers only filters that narrow the list', () => {
    expect(listFilters(sites).map(({label}) => label)).toEqual([
      'All 4',
      'Needs attention 2',
      'Solar',
      'Hydro',
    ]);
    expect(listFilters(sites.slice(0, 2)).map(({label}) => label)).toEqual(['All 2']);
  });
});

describe('site card', () => {
  it('names the asset behind a fault', () => {
    const site = buildReportingSite({
      name: 'Ridge',
      power: {generationKw: 652, performance: {actualKw: 71, expectedKw: 100}},
      summary: {status: 'fault', worstAsset: {id: 't2', name: 'Turbine 2', status: 'fault'}},
    });
    expect(buildSiteCard(site, TODAY)).toMatchObject({
      accessibilityLabel: 'Ridge, Fault · Turbine 2, 652 kW, 71% of expected',
      isUnderperforming: true,
    });
  });

  it('leads with consumption on a site without a generator', () => {
    const site = buildReportingSite({
      power: {consumptionKw: 44},
      summary: {assetTypes: ['meter', 'ev_charger']},
    });
    expect(buildSiteCard(site, TODAY)).toMatchObject({
      icon: 'ev-station',
      power: {value: '44.0'},
      context: 'Consuming',
    });
  });
});
