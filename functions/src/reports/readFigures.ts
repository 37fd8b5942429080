import type {Asset} from 'domain/assets/types';
import type {DateRange} from 'domain/energy/periods';
import {calculateAssetFigures, listReportAssets, type AssetFigures} from 'domain/reports/assetFigures';
import {getPeriodRange, getPreviousDates} from 'domain/reports/periods';
import {calculateSiteFigures, type SiteFigures} from 'domain/reports/siteFigures';
import {DAY_MS} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';
import type {ServerContext} from 'functions/src/context';
import {getAssetOwner} from 'functions/src/readings/readDays';
import {readDayTotals} from 'functions/src/readings/readTotals';
import {readRollupSite} from 'functions/src/rollups/readRollupInput';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import {getVisitCollection} from 'functions/src/visits/collections';

import {mapInBatches} from './mapInBatches';

/** A generator's history is one document a year, and degradation takes in this many. */
const MAX_HISTORY_YEAR_COUNT = 20;
/** A visit this long after the period can still answer one of its alerts. */
const VISIT_LOOKAHEAD_MS = 31 * DAY_MS;

/** Brings the site's rollups up to date first. Returns null for a deleted site. */
export async function readSiteFigures(
  context: ServerContext,
  address: SiteAddress,
  dates: DateRange,
): Promise<{figures: SiteFigures; assets: Asset[]} | null> {
  const {firestore, clock} = context;
  const {orgId, siteId} = address;
  await refreshSiteRollups(context, address);
  const stored = await readRollupSite(context, address);
  if (stored === null) {
    return null;
  }
  const {site, assets} = stored;
  const {start, end} = getPeriodRange(site.utcOffsets, dates);
  const siteAlerts = getAlertCollection(firestore, orgId).where('siteId', '==', siteId);
  const [days, resolvedAlerts, unresolvedAlerts] = await Promise.all([
    readDayTotals(
      firestore,
      {orgId, siteId, assetId: null},
      {...dates, firstDate: getPreviousDates(dates).firstDate},
    ),
    siteAlerts.where('resolvedAt', '>=', start).get(),
    siteAlerts.where('isResolved', '==', false).get(),
  ]);
  // An alert that is resolved between the two queries is in both.
  const alerts = [
    ...new Map(
      [...unresolvedAlerts.docs, ...resolvedAlerts.docs].map(alert => [alert.id, alert.data()]),
    ).values(),
  ];
  const visits = await getVisitCollection(firestore, orgId)
    .where('siteId', '==', siteId)
    .where(
      'checkInAt',
      '>=',
      alerts.reduce((earliest, {openedAt}) => Math.min(earliest, openedAt), start),
    )
    .where('checkInAt', '<', end + VISIT_LOOKAHEAD_MS)
    .orderBy('checkInAt', 'desc')
    .get();
  const records = {site, assets, days, alerts, visits: visits.docs.map(visit => visit.data()).reverse()};
  return {figures: calculateSiteFigures(records, dates, clock.now()), assets};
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
