import {listAncestors} from 'domain/assets/tree';
import {isGeneratorType, type Asset} from 'domain/assets/types';
import {calculateMedian} from 'domain/statistics';

import type {ModelAsset, ModelInputs, NameplateEstimate} from './types';

/** At or below this share of its capacity, a generator has no output. */
export const NO_OUTPUT_CAPACITY_FACTOR = 0.005;

type TreeAsset = Pick<Asset, 'id' | 'parentId' | 'type' | 'sourceId'>;

export interface PeerPower {
  powerKw: number;
  capacityKw: number;
}

export function hasOutput({powerKw, capacityKw}: PeerPower): boolean {
  return powerKw > capacityKw * NO_OUTPUT_CAPACITY_FACTOR;
}

/**
 * Returns the measured assets that share the weather with `asset`: generators of its type, or sibling
 * components of a generator. Loads and batteries have no peers, because each follows its own demand.
 */
export function findPeers<SiteAsset extends TreeAsset>(
  asset: TreeAsset,
  siteAssets: readonly SiteAsset[],
): SiteAsset[] {
  const ancestors = listAncestors(asset, siteAssets);
  const candidates = siteAssets.filter(
    ({id, type, sourceId}) => id !== asset.id && type === asset.type && sourceId !== '',
  );
  if (asset.type === 'component') {
    const isInGenerator = ancestors.some(({type}) => isGeneratorType(type));
    return isInGenerator ? candidates.filter(({parentId}) => parentId === asset.parentId) : [];
  }
  const isUnrelated = (candidate: SiteAsset): boolean =>
    !ancestors.includes(candidate) && !listAncestors(candidate, siteAssets).some(({id}) => id === asset.id);
  return isGeneratorType(asset.type) ? candidates.filter(isUnrelated) : [];
}

/** The median over the peers that have output, so that a stopped peer does not lower the expectation. */
export function calculatePeerCapacityFactor(peers: readonly PeerPower[]): number | undefined {
  if (peers.length === 0) {
    return undefined;
  }
  const capacityFactors = peers.filter(hasOutput).map(({powerKw, capacityKw}) => powerKw / capacityKw);
  return capacityFactors.length > 0 ? calculateMedian(capacityFactors) : 0;
}

/** Returns null without a current peer. */
export function estimatePeerPower(asset: ModelAsset, inputs: ModelInputs): NameplateEstimate | null {
  const peerCapacityFactor = inputs.readPeerCapacityFactor?.();
  if (peerCapacityFactor === undefined) {
    return null;
  }
  return {powerKw: peerCapacityFactor * asset.capacityKw, features: {peerCapacityFactor}};
}
