import {useState, type ReactElement} from 'react';

import type {Asset} from 'domain/assets/types';
import {FormLoader} from 'src/components/common';
import {useAsset, useSiteAssets} from 'src/hooks/useAssets';
import type {RootScreenProps} from 'src/routes/types';

import {AssetForm} from './components/AssetForm';
import {createAssetValues, toAssetValues} from './viewModel';

interface SiteProps {
  siteId: string;
  siteAssets: Asset[];
}

export function AssetEditScreen({route}: RootScreenProps<'AssetEdit'>): ReactElement {
  const {siteId, assetId, parentId = null} = route.params;
  const title = assetId === undefined ? 'New asset' : 'Edit asset';
  const assets = useSiteAssets(siteId);
  return (
    <FormLoader title={title} source={assets}>
      {siteAssets =>
        assetId === undefined ? (
          <NewAsset siteId={siteId} siteAssets={siteAssets} parentId={parentId} />
        ) : (
          <StoredAsset siteId={siteId} siteAssets={siteAssets} assetId={assetId} />
        )
      }
    </FormLoader>
  );
}

function NewAsset({parentId, ...site}: SiteProps & {parentId: string | null}): ReactElement {
  const [values] = useState(() => createAssetValues(parentId, site.siteAssets));
  return <AssetForm {...site} asset={null} values={values} />;
}

function StoredAsset({assetId, ...site}: SiteProps & {assetId: string}): ReactElement {
  return (
    <FormLoader title="Edit asset" source={useAsset(assetId)}>
      {asset => <AssetForm {...site} asset={asset} values={toAssetValues(asset)} />}
    </FormLoader>
  );
}
