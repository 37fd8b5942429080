import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, type ComponentProps, type ReactElement} from 'react';

import type {Asset} from 'domain/assets/types';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {formatSetting} from 'domain/format/numbers';
import type {Site} from 'domain/sites/types';
import {ConnectionNotice, IconButton, Screen} from 'src/components/common';
import {useIsManager} from 'src/hooks/useIsManager';
import type {LiveData} from 'src/hooks/useLiveData';

/** What Asset Detail has loaded for its tabs. */
export interface AssetScope {
  site: Site;
  asset: Asset;
  siteAssets: Asset[];
  /** The listener behind `asset` and `siteAssets`. */
  source: LiveData<unknown>;
}

export const AssetScopeContext = createContext<AssetScope | null>(null);

export function useAssetScope(): AssetScope {
  const scope = useContext(AssetScopeContext);
  if (scope === null) {
    throw new Error('useAssetScope requires an AssetScopeContext provider');
  }
  return scope;
}

interface AssetTabScreenProps extends Omit<ComponentProps<typeof Screen>, 'title' | 'subtitle'> {
  /** False when the tab has a DataBoundary of its own, which brings the notice. */
  hasConnectionNotice?: boolean;
}

/** The Screen of every tab: the asset's header, and the offline notice. */
export function AssetTabScreen({
  children,
  hasConnectionNotice = true,
  ...props
}: AssetTabScreenProps): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const {site, asset, siteAssets, source} = useAssetScope();
  const parent = asset.type === 'component' ? siteAssets.find(({id}) => id === asset.parentId) : undefined;
  return (
    <Screen
      title={asset.name}
      subtitle={`${(parent ?? site).name} · ${ASSET_TYPE_LABELS[asset.type]} · ${formatSetting(asset.capacityKw)} kW`}
      actions={
        isManager && (
          <IconButton
            icon="edit"
            label="Edit asset"
            onPress={() => navigation.navigate('AssetEdit', {siteId: site.id, assetId: asset.id})}
          />
        )
      }
      {...props}>
      {hasConnectionNotice && <ConnectionNotice source={source} />}
      {children}
    </Screen>
  );
}
