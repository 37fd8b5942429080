import {isSilent} from 'domain/assets/offline';
import {getAlertStatus, getGroupStatus, isMonitored} from 'domain/assets/status';
import {isGeneratorType, type Asset} from 'domain/assets/types';
import {buildFlowTree, listNodes, type FlowNode} from 'domain/energy/flowTree';
import {deriveParentFlows} from 'domain/energy/liveFlows';
import type {Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';

function deriveFromChildren(
  site: Site,
  siteAssets: readonly Asset[],
  parent: Asset,
  children: readonly Asset[],
  now: EpochMs,
): Partial<Asset> {
  const {power, expected, energyToday} = deriveParentFlows(parent, siteAssets, site.utcOffsets, now);
  const seenTimes = children.flatMap(({lastSeenAt}) => lastSeenAt ?? []);
  return {
    status: children.every(({status}) => status === 'offline')
      ? 'offline'
      : getGroupStatus([...children, {status: getAlertStatus(parent.unresolvedAlerts)}]),
    lastSeenAt: seenTimes.length > 0 ? Math.max(...seenTimes) : null,
    latestSamples: power === null ? {} : {power_kw: power},
    // A generator has a model of its own, which also sees what affects all its components alike.
    expected: isGeneratorType(parent.type) ? parent.expected : expected,
    energyToday,
  };
}

/** Sets, in place, the status of the node's asset, and its live values if it has no data source. */
export function deriveAssetState(
  site: Site,
  siteAssets: readonly Asset[],
  {asset, children}: FlowNode,
  now: EpochMs,
): void {
  if (asset.sourceId === '') {
    const monitoredChildren = children.map(child => child.asset).filter(isMonitored);
    Object.assign(asset, deriveFromChildren(site, siteAssets, asset, monitoredChildren, now));
  } else {
    asset.status = isSilent(asset, site, now) ? 'offline' : getAlertStatus(asset.unresolvedAlerts);
  }
}

/** Applies `deriveAssetState` to all assets of a site, children first. */
export function deriveAssetStates(site: Site, siteAssets: readonly Asset[], now: EpochMs): void {
  for (const node of listNodes(buildFlowTree(siteAssets)).reverse()) {
    deriveAssetState(site, siteAssets, node, now);
  }
}
