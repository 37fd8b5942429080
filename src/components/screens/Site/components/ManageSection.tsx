import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Card, ListRow, SectionLabel} from 'src/components/common';

/** The settings of a site that have screens of their own, for managers. */
export function ManageSection({siteId}: {siteId: string}): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>Manage</SectionLabel>
      <Card padding="rows">
        <ListRow
          icon="sensors"
          tone="info"
          title="Data sources"
          subtitle="Connect loggers and inverters"
          onPress={() => navigation.navigate('DataSources', {siteId})}
        />
        <ListRow
          icon="qr-code-2"
          tone="accent"
          title="Check-in code"
          subtitle="The QR code that engineers scan on site"
          onPress={() => navigation.navigate('SiteQrCode', {siteId})}
        />
        <ListRow
          icon="public"
          tone="wind"
          title="Public page"
          subtitle="Share live figures with your community"
          onPress={() => navigation.navigate('PublicPageSettings', {siteId})}
        />
      </Card>
    </>
  );
}
