import type {Asset} from './types';

type TreeNode = Pick<Asset, 'id' | 'parentId'>;

/** Returns the parent of `asset` first, and the root last. */
export function listAncestors<SiteAsset extends TreeNode>(
  asset: TreeNode,
  siteAssets: readonly SiteAsset[],
): SiteAsset[] {
  const parent = asset.parentId === null ? undefined : siteAssets.find(({id}) => id === asset.parentId);
  return parent ? [parent, ...listAncestors(parent, siteAssets)] : [];
}

/** True for a parent without a data source, whose values and status are derived from its children. */
export function isDerivedParent({id, sourceId}: Asset, siteAssets: readonly TreeNode[]): boolean {
  return sourceId === '' && siteAssets.some(({parentId}) => parentId === id);
}
