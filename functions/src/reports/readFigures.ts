import type {Asset} from 'domain/assets/types';
import type {DateRange} from 'domain/energy/periods';
import {groupBy} from 'domain/groupBy';
import {calculateAssetFigures, listReportAssets, type AssetFigures} from 'domain/reports/assetFigures';
import {getPeriodRange, getPreviousDates} from 'domain/reports/periods';
import {PortfolioAccumulator} from 'domain/reports/portfolioAccumulator';
import {calculateSiteFigures, type SiteFigures} from 'domain/reports/siteFigures';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {getAssetOwner} from 'functions/src/readings/readDays';
import {readDayTotals} from 'functions/src/readings/readTotals';
import {readRollupSites, type RollupSite} from 'functions/src/rollups/readRollupInput';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';
import type {SiteAddress, SiteGroup} from 'functions/src/sites/siteAddress';

import {mapInBatches, splitBatches} from './mapInBatches';
import {readSiteEvents} from './readSiteEvents';

/** A generator's history is one document a year, and degradation takes in this many. */
const MAX_HISTORY_YEAR_COUNT = 20;
/** The sites whose assets one query reads, and that are in memory together. */
const SITE_PAGE_SIZE = 100;

/** `sites` share a time zone, and so the instants at which the period starts and ends. */
async function readZoneFigures(
  {firestore, clock}: ServerContext,
  sites: readonly RollupSite[],
  dates: DateRange,
): Promise<SiteFigures[]> {
  const {orgId, utcOffsets} = sites[0].site;
  const siteIds = sites.map(({site}) => site.id);
  const comparedDates = {...dates, firstDate: getPreviousDates(dates).firstDate};
  const [days, events] = await Promise.all([
    Promise.all(
      siteIds.map(siteId => readDayTotals(firestore, {orgId, siteId, assetId: null}, comparedDates)),
    ),
    readSiteEvents(firestore, {orgId, siteIds}, getPeriodRange(utcOffsets, dates)),
  ]);
  return sites.map(({site, assets}, index) =>
    calculateSiteFigures({site, assets, days: days[index], ...events[index]}, dates, clock.now()),
  );
}

/** Brings the sites' rollups up to date first. `group` is as `readRollupSites` takes it. */
async function readCurrentSites(context: ServerContext, group: SiteGroup): Promise<RollupSite[]> {
  await mapInBatches(group.siteIds, siteId => refreshSiteRollups(context, {orgId: group.orgId, siteId}));
  return readRollupSites(context, group);
}

/** Returns null for a deleted site. */
export async function readSiteFigures(
  context: ServerContext,
  {orgId, siteId}: SiteAddress,
  dates: DateRange,
): Promise<{figures: SiteFigures; assets: Asset[]} | null> {
  const sites = await readCurrentSites(context, {orgId, siteIds: [siteId]});
  if (sites.length === 0) {
    return null;
  }
  const [figures] = await readZoneFigures(context, sites, dates);
  return {figures, assets: sites[0].assets};
}

export async function readPortfolioFigures(
  context: ServerContext,
  orgId: string,
  dates: DateRange,
  onProgress: (doneRatio: number) => Promise<unknown>,
): Promise<PortfolioAccumulator> {
  const {docs} = await getSiteCollection(context.firestore, orgId).select().get();
  const accumulator = new PortfolioAccumulator(dates);
  let doneCount = 0;
  for (const page of splitBatches(docs, SITE_PAGE_SIZE)) {
    const sites = await readCurrentSites(context, {orgId, siteIds: page.map(({id}) => id)});
    const zones = [...groupBy(sites, ({site}) => site.timezone).values()];
    for (const batch of zones.flatMap(zoneSites => splitBatches(zoneSites))) {
      (await readZoneFigures(context, batch, dates)).forEach(figures => accumulator.addSite(figures));
      doneCount += batch.length;
      await onProgress(doneCount / docs.length);
    }
  }
  return accumulator;
}

export function readAssetFigures(
  {firestore, clock}: ServerContext,
  {site, period: {dates}}: SiteFigures,
  assets: readonly Asset[],
  onProgress: (doneRatio: number) => Promise<unknown>,
): Promise<AssetFigures[]> {
  const historyStart = `${Number(dates.lastDate.slice(0, 4)) - MAX_HISTORY_YEAR_COUNT + 1}-01-01`;
  const reportClock = {utcOffsets: site.utcOffsets, now: clock.now()};
  return mapInBatches(
    listReportAssets(assets),
    async listed => {
      const firstDate = listed.flow === 'generation' ? historyStart : dates.firstDate;
      const history = await readDayTotals(firestore, getAssetOwner(listed.asset), {...dates, firstDate});
      return calculateAssetFigures(listed, history, dates, reportClock);
    },
    onProgress,
  );
}
