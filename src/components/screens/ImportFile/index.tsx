import {useState, type ReactElement} from 'react';

import {SiteAssetsLoader, type SiteAssets} from 'src/components/history/SiteAssetsLoader';
import {getInitialAssetId, listAssetsWithOwnReadings} from 'src/components/history/viewModel';
import type {UploadedFile} from 'src/hooks/useImports';
import type {RootScreenProps} from 'src/routes/types';

import {ChooseStep} from './components/ChooseStep';
import {ReviewStep} from './components/ReviewStep';

export function ImportFileScreen({route}: RootScreenProps<'ImportFile'>): ReactElement {
  return (
    <SiteAssetsLoader title="Import a file" siteId={route.params.siteId}>
      {data => <ImportSteps {...data} initialAssetId={route.params.assetId} />}
    </SiteAssetsLoader>
  );
}

function ImportSteps({site, assets, initialAssetId}: SiteAssets & {initialAssetId?: string}): ReactElement {
  const targets = listAssetsWithOwnReadings(assets);
  const [chosenAssetId, setChosenAssetId] = useState(initialAssetId);
  const [file, setFile] = useState<UploadedFile | null>(null);
  const assetId = getInitialAssetId(targets, chosenAssetId);
  const asset = targets.find(({id}) => id === assetId);

  return file && asset ? (
    <ReviewStep file={file} asset={asset} assets={assets} onBack={() => setFile(null)} />
  ) : (
    <ChooseStep
      site={site}
      assets={assets}
      targets={targets}
      assetId={assetId}
      onSelectAsset={setChosenAssetId}
      onUpload={setFile}
    />
  );
}
