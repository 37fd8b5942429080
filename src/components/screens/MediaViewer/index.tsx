import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatDateTime} from 'domain/format/dates';
import {getVisitUtcOffsets} from 'domain/visits/visit';
import {ConfirmSheet, EmptyState, IconButton, Row, Screen, Stack, Text} from 'src/components/common';
import {MEDIA_LABELS} from 'src/components/logbook/viewModel';
import {useIsVisitOwner} from 'src/hooks/useIsVisitOwner';
import {useLogbook} from 'src/hooks/useLogbook';
import {useQueue} from 'src/hooks/useQueue';
import {useVisit} from 'src/hooks/useVisits';
import type {RootScreenProps} from 'src/routes/types';
import {enqueueMediaRemoval} from 'src/sync/logbook/logbookOutbox';
import {SPACING} from 'src/theme';

import {AttachmentView} from './components/AttachmentView';

/** Steps through all the photos and videos of a visit, in the logbook's order. */
export function MediaViewerScreen({navigation, route}: RootScreenProps<'MediaViewer'>): ReactElement {
  const {visitId, mediaId} = route.params;
  const queue = useQueue();
  const visit = useVisit(visitId).data;
  const isOwner = useIsVisitOwner(visit);
  const [isConfirming, setIsConfirming] = useState(false);
  const pages = (useLogbook(visitId).data ?? []).flatMap(entry =>
    entry.attachments.map(attachment => ({entry, attachment})),
  );
  const index = pages.findIndex(({attachment}) => attachment.id === mediaId);

  if (!visit || index === -1) {
    return (
      <Screen title="Logbook">
        <EmptyState
          icon="hide-image"
          tone="neutral"
          title="No longer here"
          message="This file has been removed."
        />
      </Screen>
    );
  }

  const {entry, attachment} = pages[index];
  const time = formatDateTime(getVisitUtcOffsets(visit), entry.createdAt);
  const showPage = (pageIndex: number): void =>
    navigation.setParams({mediaId: pages[pageIndex].attachment.id});
  const removeAttachment = (): void => {
    setIsConfirming(false);
    navigation.goBack();
    enqueueMediaRemoval(queue, visit, attachment);
  };

  return (
    <Screen
      title={MEDIA_LABELS[attachment.kind]}
      subtitle={time}
      isScrollable={false}
      actions={
        isOwner &&
        attachment.upload === null && (
          <IconButton
            icon="delete-outline"
            label={`Remove ${attachment.kind}`}
            onPress={() => setIsConfirming(true)}
          />
        )
      }>
      <AttachmentView attachment={attachment} />
      <Stack style={styles.caption}>
        <Stack gap="xs">
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {entry.assetName ?? visit.siteName}
          </Text>
          {entry.text !== '' && (
            <Text variant="bodySmall" numberOfLines={3}>
              {entry.text}
            </Text>
          )}
        </Stack>
        {pages.length > 1 && (
          <Row justify="space-between">
            <IconButton
              icon="chevron-left"
              label="Previous"
              isDisabled={index === 0}
              onPress={() => showPage(index - 1)}
            />
            <Text weight="medium" color="secondary">
              {index + 1} of {pages.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next"
              isDisabled={index === pages.length - 1}
              onPress={() => showPage(index + 1)}
            />
          </Row>
        )}
      </Stack>
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Remove this ${attachment.kind}?`}
        removedItems={[`The ${attachment.kind}, for everyone`]}
        keptItems={['The entry’s text and its other files']}
        confirmLabel="Remove for good"
        onConfirm={removeAttachment}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({caption: {paddingBottom: SPACING.md}});
