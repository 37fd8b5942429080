import type {WriteBatch} from 'firebase-admin/firestore';

import {buildSiteSummary} from 'domain/sites/summary';
import type {Site, SiteSummary} from 'domain/sites/types';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {updateOfflineAlerts} from 'functions/src/alerts/offlineAlerts';
import {hasChanges, writeAssetUpdate} from 'functions/src/assets/assetUpdate';
import {deriveAssetStates} from 'functions/src/assets/deriveStates';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {retryOnConflict} from 'functions/src/retryOnConflict';

import type {SiteAddress} from './siteAddress';
import {readSiteState, type SiteVersion} from './siteState';

/** Returns the site as `batch` leaves it. Its commit fails if the site has changed since its version. */
export function writeSummary(
  {firestore}: ServerContext,
  batch: WriteBatch,
  {site, siteUpdateTime}: SiteVersion,
  newSummary: SiteSummary,
): Site {
  const summary = {...newSummary, revision: newSummary.revision + 1};
  batch.update(
    getSiteCollection(firestore, site.orgId).doc(site.id),
    {summary},
    {lastUpdateTime: siteUpdateTime},
  );
  return {...site, summary};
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
    writeSummary(context, batch, state, buildSiteSummary(site, assets, openVisitAlertCount, now));
    await batch.commit();
  });
}
