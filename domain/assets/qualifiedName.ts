import type {Asset} from './types';

/** Prefixes the name of the parent, as in "Turbine 3 › Gearbox", since several components can share a name. */
export function getQualifiedName({name, parentId}: Asset, siteAssets: readonly Asset[]): string {
  const parent = parentId === null ? undefined : siteAssets.find(({id}) => id === parentId);
  return parent === undefined ? name : `${parent.name} › ${name}`;
}
