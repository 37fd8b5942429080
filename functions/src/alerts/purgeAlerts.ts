import type {Query} from 'firebase-admin/firestore';

import type {Alert} from 'domain/alerts/alert';
import type {ServerContext} from 'functions/src/context';
import {deleteMatches} from 'functions/src/deletion/deleteMatches';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import {getAlertCollection, getAlertRuleCollection} from './collections';
import {resolveAlert} from './lifecycle';

function withdrawAlerts(context: ServerContext, alerts: Query<Alert>): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const unresolvedAlerts = await transaction.get(alerts.where('isResolved', '==', false));
    for (const alert of unresolvedAlerts.docs) {
      resolveAlert(context, transaction, alert.data(), {
        resolution: 'withdrawn',
        resolvedAt: context.clock.now(),
      });
    }
  });
}

/** Removes a deleted asset's rules and withdraws its alerts, which stay as history. */
export async function purgeAssetAlerts(
  context: ServerContext,
  {orgId, assetId}: {orgId: string; assetId: string},
): Promise<void> {
  await deleteMatches(getAlertRuleCollection(context.firestore, orgId).where('assetId', '==', assetId));
  await withdrawAlerts(context, getAlertCollection(context.firestore, orgId).where('assetId', '==', assetId));
}

/** Withdraws a deleted site's alerts, those of its visits included. */
export function purgeSiteAlerts(context: ServerContext, {orgId, siteId}: SiteAddress): Promise<void> {
  return withdrawAlerts(context, getAlertCollection(context.firestore, orgId).where('siteId', '==', siteId));
}
