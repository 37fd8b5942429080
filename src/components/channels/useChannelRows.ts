import {useMemo} from 'react';

import {MINUTE_MS} from 'domain/time';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useChannels} from 'src/hooks/useIngestLogs';
import type {LiveData} from 'src/hooks/useLiveData';
import {useNow} from 'src/hooks/useNow';
import {useSite} from 'src/hooks/useSites';

import {buildChannelRows, type ChannelRowViewModel} from './channelRows';

/** `data` is null when the site has been deleted. */
export function useChannelRows(siteId: string): LiveData<ChannelRowViewModel[] | null> {
  const site = useSite(siteId).data;
  const assets = useSiteAssets(siteId).data;
  const channels = useChannels(siteId);
  const now = useNow(MINUTE_MS);
  return useMemo(
    () => ({
      ...channels,
      data: site && assets && channels.data && buildChannelRows(channels.data, assets, site.utcOffsets, now),
    }),
    [site, assets, channels, now],
  );
}
