import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Card, ListRow, SectionLabel} from 'src/components/common';

export function NotificationsSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>Alerts</SectionLabel>
      <Card padding="rows">
        <ListRow
          icon="notifications"
          tone="warning"
          title="Notifications"
          subtitle="Severities, e-mail and quiet hours"
          onPress={() => navigation.navigate('NotificationPreferences')}
        />
      </Card>
    </>
  );
}
