import {useMemo, type ReactElement} from 'react';

import {FormLoader} from 'src/components/common';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useChannels} from 'src/hooks/useIngestLogs';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {MappingForm} from './components/MappingForm';

export function ChannelMappingScreen({route}: RootScreenProps<'ChannelMapping'>): ReactElement {
  const {siteId, channelId} = route.params;
  const site = useSite(siteId).data;
  const assets = useSiteAssets(siteId).data;
  const source = useChannels(siteId);
  const channels = source.data;
  const data = useMemo(() => {
    const channel = channels?.find(({id}) => id === channelId);
    return site && assets && channels && (channel ? {site, assets, channels, channel} : null);
  }, [site, assets, channels, channelId]);
  return (
    <FormLoader title="Channel" source={{...source, data}}>
      {props => <MappingForm {...props} />}
    </FormLoader>
  );
}
