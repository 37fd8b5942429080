import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {formatCount} from 'domain/format/numbers';
import {Card, ListRow, SectionLabel} from 'src/components/common';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';
import {useQueueState} from 'src/hooks/useQueue';
import {hasFailed} from 'src/sync/queueItem';
import type {Appearance} from 'src/theme';

function describeQueue(itemCount: number, failedCount: number): Appearance & {subtitle: string} {
  if (failedCount > 0) {
    return {
      icon: 'sync-problem',
      tone: 'fault',
      subtitle: `${formatCount(failedCount, 'item')} couldn’t be sent`,
    };
  }
  return itemCount > 0
    ? {
        icon: 'cloud-upload',
        tone: 'warning',
        subtitle: `${formatCount(itemCount, 'item')} waiting`,
      }
    : {icon: 'cloud-done', tone: 'ok', subtitle: 'Everything is sent'};
}

/** A viewer sees it only for work from another organisation, or from an earlier role. */
export function UnsentWorkSection(): ReactElement | null {
  const navigation = useNavigation();
  const items = useQueueState(state => state.items);
  return !useHasFieldRole() && items.length === 0 ? null : (
    <>
      <SectionLabel>This phone</SectionLabel>
      <Card padding="rows">
        <ListRow
          title="Unsent work"
          {...describeQueue(items.length, items.filter(hasFailed).length)}
          onPress={() => navigation.navigate('UnsentWork')}
        />
      </Card>
    </>
  );
}
