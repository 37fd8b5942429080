import type {ReactElement} from 'react';

import {AlertInbox} from 'src/components/alerts/AlertInbox';
import {Screen} from 'src/components/common';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

export function SiteAlertsScreen({route}: RootScreenProps<'SiteAlerts'>): ReactElement {
  const {siteId} = route.params;
  return (
    <Screen isScrollable={false} title="Alerts" subtitle={useSite(siteId).data?.name}>
      <AlertInbox siteId={siteId} />
    </Screen>
  );
}
