import type {ReactElement} from 'react';

import {DataBoundary} from 'src/components/common';
import {AssetTabScreen, useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {useSiteNotes} from 'src/hooks/useNotebook';

import {NotebookContent} from './components/NotebookContent';

export function AssetNotebookScreen(): ReactElement {
  const source = useSiteNotes(useAssetScope().site.id);
  return (
    <AssetTabScreen hasConnectionNotice={false}>
      <DataBoundary source={source}>{siteNotes => <NotebookContent siteNotes={siteNotes} />}</DataBoundary>
    </AssetTabScreen>
  );
}
