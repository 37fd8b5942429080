import {getQualifiedName} from 'domain/assets/qualifiedName';
import type {Asset} from 'domain/assets/types';
import type {Option} from 'src/components/common';
import {ASSET_APPEARANCE} from 'src/theme';

/** Sorted by qualified name, so that a component follows its parent. */
export function listAssetOptions(siteAssets: readonly Asset[]): Option<string>[] {
  return siteAssets
    .map(asset => ({
      value: asset.id,
      label: getQualifiedName(asset, siteAssets),
      ...ASSET_APPEARANCE[asset.type],
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
