import {getAlertKey} from 'domain/alerts/alert';
import {getOfflineAlertTime, isSilent} from 'domain/assets/offline';
import {DEFAULT_OFFLINE_TIMEOUT_MIN, type Asset} from 'domain/assets/types';
import type {Site} from 'domain/sites/types';
import {MINUTE_MS, type EpochMs} from 'domain/time';
import {addAssetAlert, removeAssetAlert, type AssetUpdate} from 'functions/src/assets/assetUpdate';

/** Assets whose last readings lie within this time of each other went silent together. */
const GROUP_WINDOW_MS = DEFAULT_OFFLINE_TIMEOUT_MIN * MINUTE_MS;

function getOfflineAlertKey(asset: Asset): string {
  return getAlertKey({assetId: asset.id, kind: 'offline'});
}

/** Resolves the offline alert of an asset that reports again, or that no longer has a logger. */
export function clearOfflineAlert(update: AssetUpdate, site: Site, now: EpochMs): void {
  const {asset} = update;
  if (asset.sourceId === '' || !isSilent(asset, site, now)) {
    const resolution = asset.sourceId === '' || asset.isReadManually ? 'withdrawn' : 'cleared';
    removeAssetAlert(update, getOfflineAlertKey(asset), {resolution, resolvedAt: now});
  }
}

function findGroupId(updates: readonly AssetUpdate[], lastSeenAt: EpochMs): string | undefined {
  return updates
    .flatMap(({asset}) => asset.unresolvedAlerts)
    .find(
      ({id, groupId, kind, startedAt}) =>
        kind === 'offline' && id === groupId && Math.abs(startedAt - lastSeenAt) <= GROUP_WINDOW_MS,
    )?.id;
}

/** Opens and resolves the offline alerts of a site. `updates` holds all its assets. */
export function updateOfflineAlerts(updates: readonly AssetUpdate[], site: Site, now: EpochMs): void {
  updates.forEach(update => clearOfflineAlert(update, site, now));
  const scope = {site, siteAssets: updates.map(({asset}) => asset)};
  for (const update of updates) {
    const {lastSeenAt} = update.asset;
    const alertTime = getOfflineAlertTime(update.asset, site);
    if (lastSeenAt !== null && alertTime !== null && now > alertTime) {
      const groupId = findGroupId(updates, lastSeenAt);
      addAssetAlert(update, scope, {
        kind: 'offline',
        severity: 'warning',
        startedAt: lastSeenAt,
        openedAt: now,
        ...(groupId && {groupId}),
      });
    }
  }
}
