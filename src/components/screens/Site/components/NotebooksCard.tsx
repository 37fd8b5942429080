import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Card, ListRow} from 'src/components/common';

export function NotebooksCard({siteId}: {siteId: string}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card padding="rows">
      <ListRow
        icon="menu-book"
        tone="accent"
        title="Notebooks"
        subtitle="Access details, wiring and quirks"
        accessibilityLabel="Notebooks"
        onPress={() => navigation.navigate('SiteNotebooks', {siteId})}
      />
    </Card>
  );
}
