import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {ListRow, Text} from 'src/components/common';

import {addBreakPoints, type ChannelRowViewModel} from './channelRows';

export function ChannelRow({siteId, row}: {siteId: string; row: ChannelRowViewModel}): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={row.icon}
      tone={row.tone}
      title={addBreakPoints(row.name)}
      subtitle={
        <>
          <Text variant="caption" color="secondary">
            <Text variant="caption" weight="semibold">
              {row.value}
            </Text>
            {` · ${row.age}`}
          </Text>
          <Text variant="caption" color={row.isMapped ? row.tone : 'tertiary'}>
            {row.target}
          </Text>
        </>
      }
      accessibilityLabel={row.accessibilityLabel}
      onPress={() => navigation.navigate('ChannelMapping', {siteId, channelId: row.id})}
    />
  );
}
