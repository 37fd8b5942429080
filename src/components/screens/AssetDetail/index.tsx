import {useMemo, type ReactElement} from 'react';

import {DataBoundary, Screen, SkeletonCard, SkeletonList} from 'src/components/common';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {AssetTabs} from './AssetTabs';
import {AssetScopeContext} from './AssetTabScreen';

const SKELETON = (
  <>
    <SkeletonCard height={400} />
    <SkeletonList rowCount={2} />
  </>
);

export function AssetDetailScreen({route}: RootScreenProps<'AssetDetail'>): ReactElement {
  const {siteId, assetId} = route.params;
  const siteSource = useSite(siteId);
  const source = useSiteAssets(siteId);
  const site = siteSource.data;
  const scope = useMemo(() => {
    const asset = source.data?.find(({id}) => id === assetId);
    return site && source.data && asset ? {site, asset, siteAssets: source.data, source} : null;
  }, [site, source, assetId]);

  if (scope !== null) {
    return (
      <AssetScopeContext value={scope}>
        <AssetTabs />
      </AssetScopeContext>
    );
  }
  // A cached list may be older than the asset, so only the server can tell that it is gone.
  const isDeleted = site === null || (site !== undefined && source.isConnected);
  return (
    <Screen title="Asset">
      <DataBoundary
        source={{...(site ? source : siteSource), data: isDeleted ? null : undefined}}
        skeleton={SKELETON}
        missing={{message: 'This asset has been deleted.'}}>
        {() => null}
      </DataBoundary>
    </Screen>
  );
}
