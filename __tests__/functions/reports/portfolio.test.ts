import {createFleet} from 'dev/benchmark/fleet';
import {DAY_MS} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {getSiteCollection} from 'functions/src/collections';
import {readPortfolioFigures} from 'functions/src/reports/readFigures';
import {buildTestAlert} from '__tests__/support/alerts';
import {MAY} from '__tests__/support/reports';
import {createTestServer} from '__tests__/support/testServer';
import {createTestVisit} from '__tests__/support/visits';

async function createPortfolio(size) {
  const {context} = await createTestServer();
  const fleet = await createFleet(context, {assetsPerSite: 1, ...size});
  return {
    ...fleet,
    context,
    readSites: async () =>
      (await readPortfolioFigures(context, fleet.orgId, MAY, async () => {})).listSites(),
  };
}

it('gives each site its own assets across several pages of sites', async () => {
  const {readSites} = await createPortfolio({siteCount: 102, firstSiteAssetCount: 3});

  expect((await readSites()).map(({capacityKw}) => capacityKw)).toEqual([60, ...Array(101).fill(20)]);
});

it('counts a visit by the local days of its own site', async () => {
  const {context, orgId, manager, sites, readSites} = await createPortfolio({siteCount: 2});
  await getSiteCollection(context.firestore, orgId).doc(sites[1].siteId).update({timezone: 'Asia/Tokyo'});
  for (const {site} of sites) {
    await createTestVisit(context, site, manager, {checkInAt: Date.parse('2026-04-30T18:00Z')});
  }

  expect((await readSites()).map(({visits}) => visits.length)).toEqual([0, 1]);
});

it('finds the visit that answered one site’s alert before the period', async () => {
  const {context, orgId, manager, sites, readSites} = await createPortfolio({siteCount: 2});
  const {site, siteId, assets} = sites[1];
  const openedAt = Date.parse('2026-04-10T12:00Z');
  const alert = buildTestAlert({orgId, siteId, assetId: assets[0].id, openedAt});
  await getAlertCollection(context.firestore, orgId).doc(alert.id).set(alert);
  await createTestVisit(context, site, manager, {checkInAt: openedAt + DAY_MS, alertId: alert.id});

  expect((await readSites()).map(({alerts}) => alerts)).toMatchObject([[], [{arriveMs: DAY_MS}]]);
});
