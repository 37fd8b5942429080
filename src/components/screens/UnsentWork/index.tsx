import {useState, type ReactElement} from 'react';

import {formatCount} from 'domain/format/numbers';
import {Button, ConfirmSheet, EmptyState, Notice, Screen, ScreenList} from 'src/components/common';
import {useDiscardUnsentItem} from 'src/hooks/useDiscardUnsentItem';
import {useQueue, useQueueState} from 'src/hooks/useQueue';
import {dependsOn, hasFailed} from 'src/sync/queueItem';

import {UnsentItemCard} from './components/UnsentItemCard';
import {describeOperation} from './viewModel';

export function UnsentWorkScreen(): ReactElement {
  const queue = useQueue();
  const discardItem = useDiscardUnsentItem();
  const items = useQueueState(state => state.items);
  const [discardedId, setDiscardedId] = useState<string | null>(null);
  const failedItems = items.filter(hasFailed);
  const discardedItem = failedItems.find(({id}) => id === discardedId);
  const dependentCount = discardedItem ? items.filter(item => dependsOn(item, discardedItem)).length : 0;

  return (
    <Screen
      title="Unsent work"
      subtitle={items.length > 0 ? `${formatCount(items.length, 'item')} on this phone` : undefined}
      isScrollable={false}
      footer={
        failedItems.length > 1 && (
          <Button label="Retry all" icon="refresh" onPress={() => queue.retryFailedItems()} />
        )
      }>
      {items.length === 0 ? (
        <EmptyState
          icon="cloud-done"
          title="Everything is sent"
          message="Visits, logbook entries and notebook edits wait here while you have no signal."
        />
      ) : (
        <ScreenList
          data={items}
          keyExtractor={({id}) => id}
          ListHeaderComponent={
            <Notice
              tone="neutral"
              message="This is saved on your phone, and is sent in order while Fieldwatt is open and has signal."
            />
          }
          renderItem={({item}) => <UnsentItemCard item={item} onDiscard={() => setDiscardedId(item.id)} />}
        />
      )}
      {discardedItem && (
        <ConfirmSheet
          isVisible
          title="Discard this work?"
          message="It’s only on this phone, so this can’t be undone."
          removedItems={[
            describeOperation(discardedItem.operation).title,
            ...(dependentCount > 0 ? [`${formatCount(dependentCount, 'later item')} belonging to it`] : []),
          ]}
          keptItems={['Everything that is already sent']}
          confirmLabel="Discard for good"
          onConfirm={() => discardItem(discardedItem.id)}
          onClose={() => setDiscardedId(null)}
        />
      )}
    </Screen>
  );
}
