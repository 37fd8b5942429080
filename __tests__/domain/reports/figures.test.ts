import {buildTestAlert} from '__tests__/support/alerts';
import {calculateAssetFigures, listReportAssets} from 'domain/reports/assetFigures';
import {getAvailabilityRatio, getExpectedKwh} from 'domain/reports/periodFigures';
import {PortfolioAccumulator} from 'domain/reports/portfolioAccumulator';
import {summariseInSentences} from 'domain/reports/sentences';
import {calculateEnergyChange} from 'domain/reports/siteFigures';
import {HOUR_MS} from 'domain/time';
import {APRIL, buildSiteFigures, listDays, MAY, REPORT_TIME} from '__tests__/support/reports';
import {buildTestAsset, buildTestSite} from '__tests__/support/sites';
import {buildTestVisit} from '__tests__/support/visits';

const OPENED_AT = Date.parse('2026-05-10T10:00:00Z');
const SITE = buildTestSite();
const CLOCK = {utcOffsets: SITE.utcOffsets, now: REPORT_TIME};

const buildVisitAt = (checkInAt, overrides) =>
  buildTestVisit(SITE, {userId: 'sam', displayName: 'Sam'}, {checkInAt, ...overrides});

function buildRoofAlert(overrides = {}) {
  return buildTestAlert({id: 'alert', startedAt: OPENED_AT, openedAt: OPENED_AT, ...overrides});
}

describe('a site', () => {
  it('prices export and own use apart', () => {
    const figures = buildSiteFigures({
      days: listDays(MAY, {generationKwh: 50, exportKwh: 30, importKwh: 10}),
    });
    const amounts = [figures.exportRevenue, figures.savings, figures.importCost].map(([{amount}]) => amount);
    expect([...amounts, figures.co2AvoidedKg].map(Math.round)).toEqual([93, 186, 93, 620]);
  });

  it('counts missing days against coverage, and not against availability', () => {
    const {period} = buildSiteFigures({
      days: listDays(MAY, {generationKwh: 50, availableHours: 12}).slice(0, 10),
    });
    expect([period.coverageRatio, getAvailabilityRatio(period.totals)]).toEqual([10 / 31, 1]);
  });

  it('covers a month with a 23-hour day fully in 743 hours', () => {
    const dates = {firstDate: '2026-03-01', lastDate: '2026-03-31'};
    const days = listDays(dates, index => ({generationKwh: 1, coveredHours: index === 28 ? 23 : 24}));
    const {period} = buildSiteFigures({dates, days});
    expect([period, ...period.days].every(({coverageRatio}) => coverageRatio === 1)).toBe(true);
  });

  it('compares with the previous period only when both are covered', () => {
    const [april, may] = [listDays(APRIL, {generationKwh: 31}), listDays(MAY, {generationKwh: 33})];
    expect(calculateEnergyChange(buildSiteFigures({days: [...april, ...may]}))).toBeCloseTo(0.1);
    expect(calculateEnergyChange(buildSiteFigures({days: [...april.slice(15), ...may]}))).toBeNull();
  });

  it('expects the actual energy wherever no model applies', () => {
    expect(getExpectedKwh({generationKwh: 100, comparedKwh: 40, expectedKwh: 50})).toBe(110);
  });

  it('splits lost energy by cause', () => {
    const totals = {generationKwh: 50, lostKwh: 10, outageLostKwh: 6, silenceLostKwh: 2, curtailedKwh: 1};
    const {losses} = buildSiteFigures({days: listDays(MAY, totals).slice(0, 1)});
    expect(Object.values(losses).map(({energyKwh}) => energyKwh)).toEqual([6, 4, 2, 1]);
  });

  it.each([
    {types: ['battery', 'solar'], profile: 'generation'},
    {types: ['battery', 'ev_charger'], profile: 'consumption'},
    {types: ['battery'], profile: 'storage'},
  ])('leads with $profile for $types', ({types, profile}) => {
    expect(buildSiteFigures({assets: types.map(type => buildTestAsset({type}))}).profile).toBe(profile);
  });
});

describe('alerts', () => {
  it('times the acknowledgement, the first visit for the asset and the resolution', () => {
    const alert = buildRoofAlert({
      events: [{type: 'acknowledged', ts: OPENED_AT + HOUR_MS}],
      resolvedAt: OPENED_AT + 5 * HOUR_MS,
      resolution: 'manual',
    });
    const visits = [
      buildVisitAt(OPENED_AT - HOUR_MS, {assetIds: ['roof']}),
      buildVisitAt(OPENED_AT + 2 * HOUR_MS, {assetIds: ['other']}),
      buildVisitAt(OPENED_AT + 3 * HOUR_MS, {assetIds: ['roof']}),
    ];
    expect(buildSiteFigures({alerts: [alert], visits}).alerts).toMatchObject([
      {acknowledgeMs: HOUR_MS, arriveMs: 3 * HOUR_MS, resolveMs: 5 * HOUR_MS},
    ]);
  });

  it('lists those that were open in the period, and no alert on a visit', () => {
    const earlier = Date.parse('2026-04-10T10:00:00Z');
    const alerts = [
      buildRoofAlert({id: 'stillOpen', openedAt: earlier}),
      buildRoofAlert({id: 'resolvedBefore', openedAt: earlier, resolvedAt: earlier + HOUR_MS}),
      buildRoofAlert({id: 'openedAfter', openedAt: REPORT_TIME}),
      buildRoofAlert({id: 'overdue', assetId: null}),
    ];
    expect(buildSiteFigures({alerts}).alerts.map(({alert}) => alert.id)).toEqual(['stillOpen']);
  });
});

describe('an asset', () => {
  const calculateFigures = (overrides, days) =>
    calculateAssetFigures(listReportAssets([buildTestAsset(overrides)])[0], days, MAY, CLOCK);

  it('has a yield, a capacity factor and a performance ratio', () => {
    const figures = calculateFigures(
      {},
      listDays(MAY, {forwardKwh: 48, nominalKwh: 60, nominalActualKwh: 48}),
    );
    expect(figures).toMatchObject({
      specificYield: 148.8,
      capacityFactor: expect.closeTo(0.2),
      insolationRatio: 0.8,
    });
  });

  it('dates a meter’s readings by the first and last day that has one', () => {
    const days = listDays(MAY, index => ({
      forwardKwh: 5,
      openingForwardKwh: 5 * index,
      closingForwardKwh: 5 * index + 5,
    }));
    expect(calculateFigures({type: 'meter', meterRole: 'grid'}, days.slice(2)).registers).toEqual([
      {
        direction: 'forward',
        opening: {date: '2026-05-03', valueKwh: 10},
        closing: {date: '2026-05-31', valueKwh: 155},
        countedKwh: 145,
      },
    ]);
  });

  it('is compared with its first healthy months', () => {
    const early = listDays(
      {firstDate: '2026-01-01', lastDate: APRIL.lastDate},
      {referenceKwh: 50, referenceActualKwh: 50},
    );
    const {degradation} = calculateFigures({}, [
      ...early,
      ...listDays(MAY, {referenceKwh: 50, referenceActualKwh: 45}),
    ]);
    expect(degradation).toMatchObject({referenceRatio: 0.9, rate: null});
  });
});

describe('a portfolio', () => {
  const days = listDays(MAY, {generationKwh: 100});

  function sumSites(sites) {
    const accumulator = new PortfolioAccumulator(MAY);
    sites.forEach(site => accumulator.addSite(site));
    return accumulator.calculateFigures();
  }

  it('sums the days of many sites, and only of those that generate', () => {
    const depot = buildSiteFigures({
      assets: [buildTestAsset({type: 'ev_charger'})],
      days: listDays(MAY, {consumptionKwh: 7}),
    });
    const {profile, period} = sumSites([depot, ...Array(50).fill(buildSiteFigures({days: days.slice(1)}))]);
    expect({profile, ...period, days: period.days.slice(0, 2)}).toMatchObject({
      profile: 'generation',
      totals: {generationKwh: 150_000},
      coverageRatio: expect.closeTo(30 / 31),
      days: [{coverageRatio: 0}, {coverageRatio: 1, totals: {generationKwh: 5000}}],
    });
  });

  it('adds money within a currency only', () => {
    const sites = ['EUR', 'GBP', 'EUR'].map(currency => buildSiteFigures({site: {currency}, days}));
    expect(sumSites(sites).exportRevenue).toEqual([
      {currency: 'EUR', amount: 620},
      {currency: 'GBP', amount: 310},
    ]);
  });

  it('counts a silent site against coverage by its capacity, and not one that never reported', () => {
    const silentSite = {createdAt: 0, summary: {lastSeenAt: 1}};
    const sites = [
      buildSiteFigures({days}),
      buildSiteFigures({site: silentSite, assets: [buildTestAsset({capacityKw: 30})]}),
      buildSiteFigures(),
    ];
    expect(sumSites(sites).period.coverageRatio).toBe(0.25);
  });
});

describe('the three sentences', () => {
  it('state the energy, the loss and the response', () => {
    const totals = {generationKwh: 33, comparedKwh: 33, expectedKwh: 36, lostKwh: 3, outageLostKwh: 2};
    const alert = buildRoofAlert({isResolved: true, resolvedAt: OPENED_AT + 2 * HOUR_MS});
    const figures = buildSiteFigures({
      days: [...listDays(APRIL, {generationKwh: 31}), ...listDays(MAY, totals)],
      alerts: [alert],
    });
    const sources = [
      {name: 'East roof', totals: {lostKwh: 3}},
      {name: 'West roof', totals: {lostKwh: 90}},
    ];
    expect(summariseInSentences(figures, 'site', sources)).toEqual([
      'The site generated 1,023 kWh, 91.7% of what was expected and 10% more than in April 2026.',
      'About 93.0 kWh, worth €9.30, was lost, mainly to outages; West roof lost the most.',
      'There was 1 alert, resolved in 2 h, and no site visit was recorded.',
    ]);
  });

  it('say that a total rests on part of the period', () => {
    const figures = buildSiteFigures({days: listDays(MAY, {generationKwh: 50}).slice(0, 10)});
    expect(summariseInSentences(figures, 'site', [])[0]).toBe(
      'The site generated 500 kWh in the 32% of the period that has readings.',
    );
  });

  it('do not turn missing data into zero', () => {
    expect(summariseInSentences(buildSiteFigures(), 'site', [])[0]).toContain('unknown, not zero');
  });
});
