import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Badge, PressableScale} from 'src/components/common';
import {useIsOnline} from 'src/hooks/useIsOnline';
import {useQueue} from 'src/hooks/useQueue';
import {SPACING} from 'src/theme';

/** The state of work that is still on the phone. With failed items in its way, it is their Retry button. */
export function UnsentBadge({blockingItems}: {blockingItems: readonly {id: string}[]}): ReactElement {
  const queue = useQueue();
  const isOnline = useIsOnline();
  if (blockingItems.length === 0) {
    return <Badge label={isOnline ? 'Sending' : 'Waiting for signal'} tone="warning" />;
  }
  return (
    <PressableScale
      aria-label="Retry"
      style={styles.retry}
      onPress={() => queue.retryFailedItems(item => blockingItems.some(({id}) => id === item.id))}>
      <Badge label="Retry" tone="fault" icon="refresh" />
    </PressableScale>
  );
}

// The padding enlarges the touch target, and the margin takes it out of the layout.
const styles = StyleSheet.create({retry: {padding: SPACING.md, margin: -SPACING.md}});
