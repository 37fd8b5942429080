import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';

import {ChannelRow} from 'src/components/channels/ChannelRow';
import {useChannelRows} from 'src/components/channels/useChannelRows';
import {Card, DataBoundary, Divider, ListRow, Notice, SectionLabel} from 'src/components/common';

const MAX_ROW_COUNT = 5;

export function ChannelsSection({siteId}: {siteId: string}): ReactElement {
  const navigation = useNavigation();
  const source = useChannelRows(siteId);
  const rowCount = source.data?.length ?? 0;
  const showAll = (): void => navigation.navigate('Channels', {siteId});
  return (
    <>
      <SectionLabel
        action={rowCount > MAX_ROW_COUNT ? {label: `See all ${rowCount}`, onPress: showAll} : undefined}>
        Channels
      </SectionLabel>
      <DataBoundary source={source} isCompact>
        {rows => (
          <>
            {rows.length > 0 && !rows.some(({isMapped}) => isMapped) && (
              <Notice message="Your logger is connected. Tap a channel to say which asset it belongs to; until then its values aren’t stored." />
            )}
            <Card padding="rows">
              {rows.length === 0 && (
                <ListRow
                  icon="stream"
                  tone="neutral"
                  title="No channels yet"
                  subtitle="What Home Assistant, evcc, Telegraf or emonHub sends appears here."
                />
              )}
              {rows.slice(0, MAX_ROW_COUNT).map((row, index) => (
                <Fragment key={row.id}>
                  {index > 0 && <Divider />}
                  <ChannelRow siteId={siteId} row={row} />
                </Fragment>
              ))}
            </Card>
          </>
        )}
      </DataBoundary>
    </>
  );
}
