import {useMemo, type ReactElement} from 'react';

import type {Asset} from 'domain/assets/types';
import type {Site} from 'domain/sites/types';
import {FormLoader} from 'src/components/common';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useSite} from 'src/hooks/useSites';

export interface SiteAssets {
  site: Site;
  /** By name. */
  assets: Asset[];
}

interface SiteAssetsLoaderProps {
  title: string;
  siteId: string;
  /** Renders the whole screen. */
  children: (data: SiteAssets) => ReactElement;
}

export function SiteAssetsLoader({title, siteId, children}: SiteAssetsLoaderProps): ReactElement {
  const siteSource = useSite(siteId);
  const assetSource = useSiteAssets(siteId);
  const [site, assets] = [siteSource.data, assetSource.data];
  const data = useMemo(
    () => site && assets && {site, assets: [...assets].sort((a, b) => a.name.localeCompare(b.name))},
    [site, assets],
  );
  return (
    <FormLoader title={title} source={{...(site ? assetSource : siteSource), data}}>
      {children}
    </FormLoader>
  );
}
