import {isDeepStrictEqual} from 'node:util';

import type {Timestamp, WriteBatch} from 'firebase-admin/firestore';

import {buildSiteSummary} from 'domain/sites/summary';
import type {SiteSummary} from 'domain/sites/types';
import {SECOND_MS} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {updateOfflineAlerts} from 'functions/src/alerts/offlineAlerts';
import {hasChanges, writeAssetUpdate} from 'functions/src/assets/assetUpdate';
import {deriveAssetStates} from 'functions/src/assets/deriveStates';
import type {ServerContext} from 'functions/src/context';
import {retryOnConflict} from 'functions/src/retryOnConflict';
import {isWriteConflict} from 'functions/src/writeConflict';

import type {SiteAddress} from './siteAddress';
import {readSiteState, type SiteState} from './siteState';
import {markSiteStale} from './staleSites';

const MIN_INGEST_UPDATE_INTERVAL_MS = 10 * SECOND_MS;

function writeSummary(batch: WriteBatch, {siteSnapshot}: SiteState, summary: SiteSummary): WriteBatch {
  return batch.update(
    siteSnapshot.ref,
    {summary: {...summary, revision: summary.revision + 1}},
    {lastUpdateTime: siteSnapshot.updateTime},
  );
}

async function countOpenVisitAlerts(
  {firestore}: ServerContext,
  {orgId, siteId}: SiteAddress,
): Promise<number> {
  const result = await getAlertCollection(firestore, orgId)
    .where('siteId', '==', siteId)
    .where('assetId', '==', null)
    .where('isResolved', '==', false)
    .count()
    .get();
  return result.data().count;
}

/**
 * Brings up to date all that derives from a site's assets, its alerts and the time: offline alerts,
 * statuses, parents without a data source, and the summary. It does nothing for a deleted site.
 */
export function refreshSiteSummary(context: ServerContext, address: SiteAddress): Promise<void> {
  return retryOnConflict(async () => {
    const state = await readSiteState(context, address);
    if (state === null) {
      return;
    }
    const {site, updates} = state;
    const openVisitAlertCount = await countOpenVisitAlerts(context, address);
    const now = context.clock.now();
    const assets = updates.map(({asset}) => asset);
    updateOfflineAlerts(updates, site, now);
    deriveAssetStates(site, assets, now);

    const batch = context.firestore.batch();
    updates.filter(hasChanges).forEach(update => writeAssetUpdate(context, batch, update));
    await writeSummary(batch, state, buildSiteSummary(site, assets, openVisitAlertCount, now)).commit();
  });
}

function getHealth({status, worstAsset, offlineAssetCount, openAlertCount}: SiteSummary): unknown[] {
  return [status, worstAsset, offlineAssetCount, openAlertCount];
}

/**
 * Follows the commit of the updates in `state`, with one write. A change of status or alerts is shown at
 * once. Other values are written at most every 10 s, and left to `processDueTasks` in between. It resolves
 * with the site's update time, or null when that is unknown.
 */
export async function updateSummaryAfterIngest(
  context: ServerContext,
  state: SiteState,
): Promise<Timestamp | null> {
  const {site, updates} = state;
  const address = {orgId: site.orgId, siteId: site.id};
  const now = context.clock.now();
  const assets = updates.map(({asset}) => asset);
  const summary = buildSiteSummary(site, assets, site.summary.openVisitAlertCount, now);
  const isDue = now - (site.summary.ingestUpdatedAt ?? -Infinity) >= MIN_INGEST_UPDATE_INTERVAL_MS;
  const hasHealthChanged = !isDeepStrictEqual(getHealth(summary), getHealth(site.summary));
  if (isDue || hasHealthChanged) {
    try {
      const batch = writeSummary(context.firestore.batch(), state, {...summary, ingestUpdatedAt: now});
      return (await batch.commit())[0].writeTime;
    } catch (error) {
      if (!isWriteConflict(error)) {
        throw error;
      }
    }
  }
  if (hasHealthChanged) {
    await refreshSiteSummary(context, address);
    return null;
  }
  const batch = context.firestore.batch();
  markSiteStale(context, batch, address);
  await batch.commit();
  return state.siteSnapshot.updateTime ?? null;
}
