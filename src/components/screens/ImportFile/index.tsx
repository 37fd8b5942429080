import type {ReactElement} from 'react';

import {SiteAssetsLoader} from 'src/components/history/SiteAssetsLoader';
import type {RootScreenProps} from 'src/routes/types';

import {FileChooser} from './components/FileChooser';

export function ImportFileScreen({route}: RootScreenProps<'ImportFile'>): ReactElement {
  return (
    <SiteAssetsLoader title="Import a file" siteId={route.params.siteId}>
      {data => <FileChooser {...data} initialAssetId={route.params.assetId} />}
    </SiteAssetsLoader>
  );
}
