import {useMemo, type ReactElement} from 'react';

import {FormLoader} from 'src/components/common';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {ReadingForm} from './components/ReadingForm';

export function MeterReadingScreen({route}: RootScreenProps<'MeterReading'>): ReactElement {
  const {siteId, assetId, isReplacement = false} = route.params;
  const site = useSite(siteId).data;
  const source = useSiteAssets(siteId);
  const siteAssets = source.data;
  const data = useMemo(() => {
    const asset = siteAssets?.find(({id}) => id === assetId);
    return site && siteAssets && (asset ? {site, siteAssets, asset} : null);
  }, [site, siteAssets, assetId]);
  const title = isReplacement ? 'Meter replaced' : 'New reading';
  return (
    <FormLoader title={title} source={{...source, data}}>
      {props => <ReadingForm {...props} title={title} isReplacement={isReplacement} />}
    </FormLoader>
  );
}
