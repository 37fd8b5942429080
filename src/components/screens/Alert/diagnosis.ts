import type {Alert} from 'domain/alerts/alert';
import {calculateDeviationPct} from 'domain/alerts/evaluateRule';
import {listAncestors} from 'domain/assets/tree';
import type {Asset, AssetType} from 'domain/assets/types';
import {indexAssets} from 'domain/energy/flowTree';
import {formatCount} from 'domain/format/numbers';
import {findPeers} from 'domain/models/peers';
import type {Site} from 'domain/sites/types';
import {getLocalDate, type EpochMs} from 'domain/time';
import {getAssetState} from 'src/components/monitoring/assetState';

/** A component is named when it has lost more than this share of what all its siblings and itself have. */
const MIN_RESPONSIBLE_LOSS_RATIO = 2 / 3;

const SHARED_CAUSES: Partial<Record<AssetType, string>> = {
  solar: 'cloud',
  wind: 'a lull',
  hydro: 'low water',
};

/** An alert on an asset that still exists. */
export interface AssetAlertScope {
  alert: Alert;
  site: Site;
  asset: Asset;
  siteAssets: Asset[];
}

export function isShortfallAlert({kind}: Alert): boolean {
  return kind === 'deviation' || kind === 'outage';
}

/** Returns the deepest part of the asset that accounts for most of today's loss, if the alert covers today. */
export function findResponsibleComponent(scope: AssetAlertScope, now: EpochMs): Asset | null {
  const {alert, site, asset, siteAssets} = scope;
  const lastDate = getLocalDate(site.utcOffsets, alert.resolvedAt ?? now);
  const losses = siteAssets.flatMap(child => {
    const {parentId, energyToday} = child;
    return parentId === asset.id && energyToday?.date === lastDate && energyToday.lostKwh !== null
      ? {child, lostKwh: energyToday.lostKwh}
      : [];
  });
  const totalKwh = losses.reduce((sum, {lostKwh}) => sum + lostKwh, 0);
  const worst = losses.find(({lostKwh}) => lostKwh > totalKwh * MIN_RESPONSIBLE_LOSS_RATIO);
  if (!isShortfallAlert(alert) || losses.length < 2 || worst === undefined) {
    return null;
  }
  return findResponsibleComponent({...scope, asset: worst.child}, now) ?? worst.child;
}

/** Says whether the assets that share the weather are normal at `asOf`; null when none can be judged. */
function describePeers({asset, siteAssets}: AssetAlertScope, asOf: EpochMs): string | null {
  const assetsById = indexAssets(siteAssets);
  const peers = findPeers(asset, siteAssets)
    .map(peer => getAssetState(peer, assetsById, asOf))
    .filter(
      ({asset: peer, powerKw, expected}) =>
        powerKw !== null && calculateDeviationPct(powerKw, expected, peer.capacityKw) !== null,
    );
  if (peers.length === 0) {
    return null;
  }
  const normalPeers = peers.filter(({shortfallPct}) => shortfallPct === null);
  const namedPeers = normalPeers.length > 0 ? normalPeers : peers;
  const subject =
    namedPeers.length === 1
      ? `${namedPeers[0].asset.name} is`
      : `${namedPeers.length} similar assets here are`;
  return normalPeers.length > 0
    ? `${subject} normal, so this isn’t ${SHARED_CAUSES[peers[0].machineType] ?? 'the weather'}.`
    : `${subject} low too, so look for a cause that they share.`;
}

function describeOfflineGroup({alert, asset, siteAssets}: AssetAlertScope): string | null {
  const otherCount = siteAssets.filter(
    ({id, unresolvedAlerts}) =>
      id !== asset.id && unresolvedAlerts.some(({groupId}) => groupId === alert.groupId),
  ).length;
  return otherCount === 0
    ? null
    : `${formatCount(otherCount, 'other asset')} went silent with it, so check the site’s logger and connection.`;
}

/** Returns the sentences that point to a cause. Those from live values apply only to an unresolved alert. */
export function listFindings(scope: AssetAlertScope, asOf: EpochMs): string[] {
  const {alert, asset, siteAssets} = scope;
  const ancestorNames = listAncestors(asset, siteAssets).map(({name}) => name);
  const component = findResponsibleComponent(scope, asOf);
  return [
    asset.type === 'component' && ancestorNames.length > 0
      ? `It’s part of ${ancestorNames.join(' in ')}.`
      : null,
    !alert.isResolved && isShortfallAlert(alert) ? describePeers(scope, asOf) : null,
    !alert.isResolved && alert.kind === 'offline' ? describeOfflineGroup(scope) : null,
    component && `${component.name} accounts for most of the shortfall.`,
  ].filter(sentence => sentence !== null);
}
