import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Site} from 'domain/sites/types';
import {AlertRow} from 'src/components/alerts/AlertRow';
import {DataBoundary, SectionLabel} from 'src/components/common';
import {useAlerts} from 'src/hooks/useAlerts';

const MAX_LISTED_ALERT_COUNT = 2;

/** The newest open alerts, and the way to the rest. */
export function AlertsSection({site}: {site: Site}): ReactElement {
  const navigation = useNavigation();
  const siteId = site.id;
  const source = useAlerts('site', {isResolved: false, severity: null, siteId}, MAX_LISTED_ALERT_COUNT);
  const {openAlertCount} = site.summary;
  const label = openAlertCount > MAX_LISTED_ALERT_COUNT ? `See all ${openAlertCount}` : 'See all';
  return (
    <>
      <SectionLabel action={{label, onPress: () => navigation.navigate('SiteAlerts', {siteId})}}>
        Open alerts
      </SectionLabel>
      <DataBoundary source={source} isCompact>
        {alerts =>
          alerts.map(alert => (
            <AlertRow key={alert.id} alert={alert} utcOffsets={site.utcOffsets} scope="site" />
          ))
        }
      </DataBoundary>
    </>
  );
}
