import {useNavigation} from '@react-navigation/native';
import {Fragment, useState, type ReactElement} from 'react';

import type {IngestKey} from 'domain/ingest/types';
import {MINUTE_MS, type UtcOffsets} from 'domain/time';
import {addBreakPoints} from 'src/components/channels/channelRows';
import {Card, ConnectionNotice, Divider, ListRow, SectionLabel, Text} from 'src/components/common';
import {useRejections} from 'src/hooks/useIngestLogs';
import {useNow} from 'src/hooks/useNow';

import {buildRejectionRows, type RejectionRow} from '../rejectionsViewModel';

const INITIAL_ROW_COUNT = 2;

interface RejectionsSectionProps {
  siteId: string;
  keys: readonly IngestKey[];
  utcOffsets: UtcOffsets;
}

/** Takes no room while nothing has been rejected. */
export function RejectionsSection({siteId, keys, utcOffsets}: RejectionsSectionProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const source = useRejections(siteId);
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = buildRejectionRows(source.data ?? [], keys, utcOffsets, now);
  if (rows.length === 0) {
    return <ConnectionNotice source={source} isErrorOnly />;
  }
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${rows.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const getPressHandler = ({channelId}: RejectionRow): (() => void) | undefined =>
    channelId === null ? undefined : () => navigation.navigate('ChannelMapping', {siteId, channelId});
  return (
    <>
      <SectionLabel action={rows.length > INITIAL_ROW_COUNT ? toggleAction : undefined}>
        Recently rejected
      </SectionLabel>
      <Card padding="rows">
        {rows.slice(0, isExpanded ? undefined : INITIAL_ROW_COUNT).map((row, index) => (
          <Fragment key={row.id}>
            {index > 0 && <Divider />}
            <ListRow
              icon="warning-amber"
              tone={row.isOngoing ? 'warning' : 'neutral'}
              title={addBreakPoints(row.subject)}
              subtitle={
                <>
                  <Text variant="caption" color="secondary">
                    {row.reason}
                  </Text>
                  <Text variant="caption" color="tertiary">
                    {row.context}
                  </Text>
                </>
              }
              accessibilityLabel={`Rejected: ${row.subject}. ${row.reason} ${row.context}`}
              onPress={getPressHandler(row)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
