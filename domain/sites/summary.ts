import {getOfflineAlertTime, getOfflineTime} from 'domain/assets/offline';
import {findWorst, getGroupStatus, isMonitored} from 'domain/assets/status';
import {isDerivedParent} from 'domain/assets/tree';
import type {Asset, AssetType} from 'domain/assets/types';
import {calculateSiteEnergyToday, calculateSitePower, getPowerSample} from 'domain/energy/liveFlows';
import {MINUTE_MS, type EpochMs} from 'domain/time';

import type {Site, SiteSummary} from './types';

export const EMPTY_SITE_SUMMARY: SiteSummary = {
  status: 'ok',
  worstAsset: null,
  assetTypes: [],
  assetCount: 0,
  offlineAssetCount: 0,
  openAlertCount: 0,
  openVisitAlertCount: 0,
  power: {
    generationKw: null,
    generationKwByType: {},
    consumptionKw: null,
    gridKw: null,
    batteryKw: null,
    batterySocPct: null,
    performance: null,
  },
  energyToday: null,
  lastSeenAt: null,
  refreshAt: null,
  ingestUpdatedAt: null,
  revision: 0,
};

function listAssetTypes(assets: readonly Asset[]): AssetType[] {
  const capacityKwByType = new Map<AssetType, number>();
  for (const {type, capacityKw} of assets.filter(asset => asset.type !== 'component')) {
    capacityKwByType.set(type, (capacityKwByType.get(type) ?? 0) + capacityKw);
  }
  return [...capacityKwByType].sort(([, a], [, b]) => b - a).map(([type]) => type);
}

/** Returns the times after which, with no new reading, the asset's part in the summary changes. */
function listChangeTimes(asset: Asset, site: Site, now: EpochMs): EpochMs[] {
  const {sourceId, status, lastSeenAt, offlineTimeoutMin} = asset;
  if (sourceId === '' || asset.isReadManually || lastSeenAt === null) {
    return [];
  }
  const powerLapseTime = (getPowerSample(asset)?.ts ?? -Infinity) + offlineTimeoutMin * MINUTE_MS;
  return [
    getOfflineAlertTime(asset, site),
    status === 'offline' ? null : getOfflineTime(asset, site, lastSeenAt),
    powerLapseTime >= now ? powerLapseTime : null,
  ].filter(time => time !== null);
}

/** `assets` are all assets of the site, with their current status. */
export function buildSiteSummary(
  site: Site,
  assets: readonly Asset[],
  openVisitAlertCount: number,
  now: EpochMs,
): SiteSummary {
  const monitoredAssets = assets.filter(isMonitored);
  // A parent without a data source repeats its children's status, so the child is the one to name and count.
  const primaryAssets = monitoredAssets.filter(asset => !isDerivedParent(asset, monitoredAssets));
  const worstAsset = findWorst([...primaryAssets, ...monitoredAssets]);
  const seenTimes = assets.flatMap(({lastSeenAt}) => lastSeenAt ?? []);
  const changeTimes = assets.flatMap(asset => listChangeTimes(asset, site, now));
  return {
    ...site.summary,
    status: getGroupStatus(monitoredAssets),
    worstAsset:
      worstAsset && worstAsset.status !== 'ok'
        ? {id: worstAsset.id, name: worstAsset.name, status: worstAsset.status}
        : null,
    assetTypes: listAssetTypes(assets),
    assetCount: assets.filter(({type}) => type !== 'component').length,
    offlineAssetCount: primaryAssets.filter(({status}) => status === 'offline').length,
    openAlertCount: assets.reduce(
      (count, asset) => count + asset.unresolvedAlerts.length,
      openVisitAlertCount,
    ),
    openVisitAlertCount,
    power: calculateSitePower(site, assets, now),
    energyToday: calculateSiteEnergyToday(site, assets, now),
    lastSeenAt: seenTimes.length > 0 ? Math.max(...seenTimes) : null,
    refreshAt: changeTimes.length > 0 ? Math.min(...changeTimes) : null,
  };
}
