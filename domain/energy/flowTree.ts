import {isGeneratorType, type Asset} from 'domain/assets/types';
import {sumKnown} from 'domain/statistics';

/** What an asset's power is. `consumption` is the whole site's, and `load` one consumer's. */
export type FlowKind = 'generation' | 'load' | 'consumption' | 'grid' | 'storage';

/** Below this absolute power, a flow is shown as idle. */
export const MIN_FLOW_KW = 0.05;

export type FlowAsset = Pick<Asset, 'id' | 'parentId' | 'type' | 'meterRole'>;

export interface FlowNode<SiteAsset = Asset> {
  asset: SiteAsset;
  flow: FlowKind | null;
  children: FlowNode<SiteAsset>[];
}

/** Returns `asset`, or for a component its nearest ancestor of another type, if it has one. */
export function findTypedAsset(
  asset: FlowAsset,
  assetsById: ReadonlyMap<string, FlowAsset>,
): FlowAsset | undefined {
  if (asset.type !== 'component') {
    return asset;
  }
  const parent = asset.parentId === null ? undefined : assetsById.get(asset.parentId);
  return parent && findTypedAsset(parent, assetsById);
}

/** A component has its ancestors' flow; without a typed ancestor it has none and adds to no site total. */
export function getFlowKind(asset: FlowAsset, assetsById: ReadonlyMap<string, FlowAsset>): FlowKind | null {
  const typedAsset = findTypedAsset(asset, assetsById);
  if (typedAsset === undefined) {
    return null;
  }
  if (isGeneratorType(typedAsset.type)) {
    return 'generation';
  }
  if (typedAsset.type === 'meter') {
    return typedAsset.meterRole;
  }
  return typedAsset.type === 'battery' ? 'storage' : 'load';
}

export function indexAssets<SiteAsset extends FlowAsset>(
  assets: readonly SiteAsset[],
): Map<string, SiteAsset> {
  return new Map(assets.map(asset => [asset.id, asset]));
}

/** Returns the roots of a site's assets. Siblings are ordered by id, so that sums round the same way. */
export function buildFlowTree<SiteAsset extends FlowAsset>(
  assets: readonly SiteAsset[],
): FlowNode<SiteAsset>[] {
  const assetsById = indexAssets(assets);
  const nodes = new Map<string | null, FlowNode<SiteAsset>>();
  for (const asset of [...assets].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    nodes.set(asset.id, {asset, flow: getFlowKind(asset, assetsById), children: []});
  }
  const roots: FlowNode<SiteAsset>[] = [];
  for (const node of nodes.values()) {
    (nodes.get(node.asset.parentId)?.children ?? roots).push(node);
  }
  return roots;
}

/** Returns `nodes` and all their descendants, parents first. */
export function listNodes<SiteAsset>(nodes: readonly FlowNode<SiteAsset>[]): FlowNode<SiteAsset>[] {
  const listedNodes: FlowNode<SiteAsset>[] = [];
  const visitNode = (node: FlowNode<SiteAsset>): void => {
    listedNodes.push(node);
    node.children.forEach(visitNode);
  };
  nodes.forEach(visitNode);
  return listedNodes;
}

/**
 * Returns the nodes that add to a total: those that measure it, unless an ancestor does. The children of
 * a meter therefore stand in for it only while it has no value.
 */
export function findCountedNodes<SiteAsset>(
  nodes: readonly FlowNode<SiteAsset>[],
  isMeasuring: (node: FlowNode<SiteAsset>) => boolean,
): FlowNode<SiteAsset>[] {
  const countedNodes: FlowNode<SiteAsset>[] = [];
  const visitNode = (node: FlowNode<SiteAsset>): void => {
    if (isMeasuring(node)) {
      countedNodes.push(node);
    } else {
      node.children.forEach(visitNode);
    }
  };
  nodes.forEach(visitNode);
  return countedNodes;
}

/** Sums `getValue` over the assets of `flow`, each counted once. A null `flow` takes assets of any flow. */
export function sumFlow<SiteAsset>(
  nodes: readonly FlowNode<SiteAsset>[],
  flow: FlowKind | null,
  getValue: (asset: SiteAsset) => number | undefined,
): number | undefined {
  const countedNodes = findCountedNodes(
    nodes,
    node => (flow === null || node.flow === flow) && getValue(node.asset) !== undefined,
  );
  return sumKnown(countedNodes.map(({asset}) => getValue(asset)));
}

/** A generator that is made of components is compared as a whole with its own model. */
export function isModelledAsWhole({asset, children}: FlowNode): boolean {
  return isGeneratorType(asset.type) && !listNodes(children).some(node => isGeneratorType(node.asset.type));
}
