import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatLocal} from 'domain/format/dates';
import {getLocalDate} from 'domain/time';
import type {Visit} from 'domain/visits/types';
import {getVisitUtcOffsets} from 'domain/visits/visit';
import {Badge, Card, PressableScale, ProgressBar, Row, Stack, Text} from 'src/components/common';
import {UnsentBadge} from 'src/components/unsent/UnsentBadge';
import {useAttachmentUri} from 'src/hooks/useLogbook';
import {useQueueState} from 'src/hooks/useQueue';
import type {Attachment, LogbookEntry} from 'src/sync/logbook/overlayLogbook';
import {SPACING} from 'src/theme';

import {MediaTile} from './MediaTile';
import {getEntryStatus, MEDIA_LABELS} from './viewModel';

const TILE_SIZE = 64;

function PhotoTile({attachment}: {attachment: Attachment}): ReactElement {
  return <MediaTile media={attachment} uri={useAttachmentUri(attachment).data} size={TILE_SIZE} />;
}

function describeEntry(visit: Visit, {createdAt, assetName}: LogbookEntry): string {
  const utcOffsets = getVisitUtcOffsets(visit);
  const isOnVisitDate = getLocalDate(utcOffsets, createdAt) === getLocalDate(utcOffsets, visit.checkInAt);
  const time = formatLocal(utcOffsets, createdAt, isOnVisitDate ? 'HH:mm' : 'D MMM, HH:mm');
  return assetName === null ? time : `${time} · ${assetName}`;
}

interface LogEntryCardProps {
  visit: Visit;
  entry: LogbookEntry;
  isOwner: boolean;
}

export function LogEntryCard({visit, entry, isOwner}: LogEntryCardProps): ReactElement {
  const navigation = useNavigation();
  const progress = useQueueState(state => state.progress);
  const {badge, sentRatio} = getEntryStatus(entry, progress);
  const {text, attachments, blockingItems} = entry;

  return (
    <Card style={styles.card}>
      <Row justify="space-between" gap="sm">
        <Stack isFlexible>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {describeEntry(visit, entry)}
          </Text>
        </Stack>
        {badge === null ? (
          <UnsentBadge blockingItems={blockingItems} />
        ) : (
          (isOwner || badge.tone !== 'ok') && <Badge {...badge} />
        )}
      </Row>
      {text !== '' && <Text selectable>{text}</Text>}
      {attachments.length > 0 && (
        <Row gap="sm" wraps>
          {attachments.map((attachment, index) => (
            <PressableScale
              key={attachment.id}
              aria-label={`${MEDIA_LABELS[attachment.kind]}, ${index + 1} of ${attachments.length}`}
              onPress={() => navigation.navigate('MediaViewer', {visitId: visit.id, mediaId: attachment.id})}>
              {attachment.kind === 'photo' ? (
                <PhotoTile attachment={attachment} />
              ) : (
                <MediaTile media={attachment} size={TILE_SIZE} />
              )}
            </PressableScale>
          ))}
        </Row>
      )}
      {sentRatio !== null && <ProgressBar progress={sentRatio} label="Upload" tone="info" />}
      {blockingItems.length > 0 && (
        <Text variant="caption" color="fault">
          {blockingItems[0].lastFailure?.message} It’s still on this phone.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.sm}});
