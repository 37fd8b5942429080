import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Card, ListRow, SectionLabel} from 'src/components/common';
import {useSession} from 'src/hooks/useSession';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const hasPassword = useSession(state => state.account?.hasPassword);
  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <Card padding="rows">
        <ListRow
          icon="key"
          tone="hydro"
          title={hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon="explore"
          tone="wind"
          title="Replay the tour"
          onPress={() => navigation.navigate('Tour')}
        />
      </Card>
    </>
  );
}
