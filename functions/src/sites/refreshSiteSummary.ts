import {isDeepStrictEqual} from 'node:util';

import type {WriteBatch} from 'firebase-admin/firestore';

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
    deriveAssetStates(site, assets, new Set(assets), now);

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
 * once. Other values are written at most every 10 s, and left to `processDueTasks` in between.
 */
export async function updateSummaryAfterIngest(context: ServerContext, state: SiteState): Promise<void> {
  const {site, updates} = state;
  const address = {orgId: site.orgId, siteId: site.id};
  const now = context.clock.now();
  const assets = updates.map(({asset}) => asset);
  const summary = buildSiteSummary(site, assets, site.summary.openVisitAlertCount, now);
  const isDue = now - (site.summary.ingestUpdatedAt ?? -Infinity) >= MIN_INGEST_UPDATE_INTERVAL_MS;
  const hasHealthChanged = !isDeepStrictEqual(getHealth(summary), getHealth(site.summary));
  if (isDue || hasHealthChanged) {
    try {
      await writeSummary(context.firestore.batch(), state, {...summary, ingestUpdatedAt: now}).commit();
      return;
    } catch (error) {
      if (!isWriteConflict(error)) {
        throw error;
      }
    }
  }
  if (hasHealthChanged) {
    await refreshSiteSummary(context, address);
  } else {
    const batch = context.firestore.batch();
    markSiteStale(context, batch, address);
    await batch.commit();
  }
}
