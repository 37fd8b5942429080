import type {ReactElement} from 'react';

import {DataBoundary, Skeleton, SkeletonList} from 'src/components/common';
import {AssetTabScreen, useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {useSiteNotes} from 'src/hooks/useNotebook';

import {NotebookContent} from './components/NotebookContent';

const SKELETON = (
  <>
    <Skeleton height={136} />
    <SkeletonList rowCount={3} />
  </>
);

export function AssetNotebookScreen(): ReactElement {
  const source = useSiteNotes(useAssetScope().site.id);
  return (
    <AssetTabScreen hasConnectionNotice={false}>
      <DataBoundary source={source} skeleton={SKELETON}>
        {siteNotes => <NotebookContent siteNotes={siteNotes} />}
      </DataBoundary>
    </AssetTabScreen>
  );
}
