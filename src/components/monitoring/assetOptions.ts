import type {Asset} from 'domain/assets/types';
import type {Option} from 'src/components/common';
import {ASSET_APPEARANCE} from 'src/theme';

/** A component is named with its parent, since several can share a name, and so it follows its parent. */
export function listAssetOptions(siteAssets: readonly Asset[]): Option<string>[] {
  const namesById = new Map(siteAssets.map(({id, name}) => [id, name]));
  return siteAssets
    .map(({id, name, parentId, type}) => {
      const parentName = parentId === null ? undefined : namesById.get(parentId);
      const label = parentName === undefined ? name : `${parentName} › ${name}`;
      return {value: id, label, ...ASSET_APPEARANCE[type]};
    })
    .sort((first, second) => first.label.localeCompare(second.label));
}
