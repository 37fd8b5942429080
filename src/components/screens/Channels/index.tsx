import {useState, type ReactElement} from 'react';

import {MAX_UNMAPPED_CHANNELS} from 'domain/channels/types';
import {ChannelRow} from 'src/components/channels/ChannelRow';
import {filterChannelRows} from 'src/components/channels/channelRows';
import {useChannelRows} from 'src/components/channels/useChannelRows';
import {Card, DataBoundary, EmptyState, Notice, Screen, ScreenList, SearchInput} from 'src/components/common';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

const FULL_LIST_MESSAGE = `Only the ${MAX_UNMAPPED_CHANNELS} unused channels that look most like energy data are listed. If yours is missing, have the logger send fewer.`;

export function ChannelsScreen({route}: RootScreenProps<'Channels'>): ReactElement {
  const {siteId} = route.params;
  const site = useSite(siteId).data;
  const source = useChannelRows(siteId);
  const [searchText, setSearchText] = useState('');
  return (
    <Screen title="Channels" subtitle={site?.name} isScrollable={false}>
      <DataBoundary source={source} missing={{message: 'This site has been deleted.'}}>
        {rows => (
          <>
            <SearchInput label="Search channels" value={searchText} onChangeText={setSearchText} />
            <ScreenList
              data={filterChannelRows(rows, searchText)}
              keyExtractor={({id}) => id}
              renderItem={({item}) => (
                <Card padding="rows">
                  <ChannelRow siteId={siteId} row={item} />
                </Card>
              )}
              ListHeaderComponent={
                rows.filter(({isMapped}) => !isMapped).length >= MAX_UNMAPPED_CHANNELS ? (
                  <Notice tone="neutral" message={FULL_LIST_MESSAGE} />
                ) : undefined
              }
              ListEmptyComponent={
                <EmptyState
                  icon="search-off"
                  tone="neutral"
                  title="No such channel"
                  message="A channel is listed about a minute after its logger first sends it."
                />
              }
            />
          </>
        )}
      </DataBoundary>
    </Screen>
  );
}
