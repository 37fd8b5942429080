import {useMemo, type ReactElement} from 'react';

import {FormLoader} from 'src/components/common';
import {useSiteAssets} from 'src/hooks/useAssets';
import type {RootScreenProps} from 'src/routes/types';

import {FileReview} from './components/FileReview';

const TITLE = 'Check the file';

export function ImportReviewScreen({route}: RootScreenProps<'ImportReview'>): ReactElement {
  const {siteId, assetId, ...file} = route.params;
  const source = useSiteAssets(siteId);
  const assets = source.data;
  const data = useMemo(() => {
    const asset = assets?.find(({id}) => id === assetId);
    return assets && (asset ? {asset, assets} : null);
  }, [assets, assetId]);
  return (
    <FormLoader title={TITLE} source={{...source, data}}>
      {props => <FileReview {...props} title={TITLE} file={file} />}
    </FormLoader>
  );
}
