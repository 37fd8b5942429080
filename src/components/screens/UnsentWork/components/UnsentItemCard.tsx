import type {ReactElement} from 'react';

import {formatRecentTime} from 'domain/format/dates';
import {Badge, Button, Card, IconContainer, ProgressBar, Row, Stack, Text} from 'src/components/common';
import {MediaTile} from 'src/components/logbook/MediaTile';
import {UnsentBadge} from 'src/components/unsent/UnsentBadge';
import {useDevice} from 'src/device';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {useQueue, useQueueState} from 'src/hooks/useQueue';
import {getCopyUri} from 'src/sync/logbook/mediaFiles';
import type {Operation} from 'src/sync/operations';
import {findBlockingItem, hasFailed, type QueueItem} from 'src/sync/queueItem';

import {describeOperation} from '../viewModel';

const TILE_SIZE = 48;

interface UnsentItemCardProps {
  item: QueueItem<Operation>;
  onDiscard: () => void;
}

export function UnsentItemCard({item, onDiscard}: UnsentItemCardProps): ReactElement {
  const {operation} = item;
  const {clock, files} = useDevice();
  const queue = useQueue();
  const sentRatio = useQueueState(({progress}) => (progress?.itemId === item.id ? progress.sentRatio : null));
  const isBlocked = useQueueState(({items}) => findBlockingItem(items, item) !== undefined);
  const time = formatRecentTime(usePhoneUtcOffsets(), item.createdAt, clock.now());
  const {icon, title, text} = describeOperation(operation);
  const isFailed = hasFailed(item);

  return (
    <Card>
      <Row>
        {operation.kind === 'mediaUpload' ? (
          <MediaTile media={operation.copy} uri={getCopyUri(files, operation.copy)} size={TILE_SIZE} />
        ) : (
          <IconContainer icon={icon} tone={isFailed ? 'fault' : 'neutral'} size={TILE_SIZE} />
        )}
        <Stack gap="xs" isFlexible>
          <Text weight="semibold">{title}</Text>
          <Row gap="sm" wraps>
            {isBlocked ? (
              <Badge
                label={isFailed ? 'Not sent' : 'Waits for an earlier item'}
                tone={isFailed ? 'fault' : 'neutral'}
              />
            ) : (
              <UnsentBadge blockingItems={[]} />
            )}
            <Text variant="caption" color="secondary">
              {time}
            </Text>
          </Row>
        </Stack>
      </Row>
      {text ? (
        <Text variant="bodySmall" selectable numberOfLines={isBlocked ? undefined : 2}>
          {text}
        </Text>
      ) : null}
      {sentRatio !== null && <ProgressBar progress={sentRatio} label="Upload" tone="info" />}
      {isFailed && (
        <>
          <Text variant="caption" color="fault">
            {item.lastFailure?.message}
          </Text>
          <Row gap="sm" wraps>
            <Button label="Discard" variant="secondary" isCompact isFlexible onPress={onDiscard} />
            <Button
              label="Retry"
              icon="refresh"
              isCompact
              isFlexible
              onPress={() => queue.retryFailedItems(({id}) => id === item.id)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
