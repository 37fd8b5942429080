import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Site} from 'domain/sites/types';
import {AlertRow} from 'src/components/alerts/AlertRow';
import {DataBoundary, SectionLabel} from 'src/components/common';
import {useAlerts, useOpenAlerts} from 'src/hooks/useAlerts';

const MAX_LISTED_ALERT_COUNT = 2;

/** The newest open alerts, and the way to the rest. */
export function AlertsSection({site}: {site: Site}): ReactElement {
  const navigation = useNavigation();
  const siteId = site.id;
  const source = useAlerts('site', {isResolved: false, severity: null, siteId}, MAX_LISTED_ALERT_COUNT);
  // An engineer with no signal may never have opened this site, but has the organisation's alerts.
  const knownAlerts = useOpenAlerts().data?.filter(alert => alert.siteId === siteId) ?? [];
  const fallback = knownAlerts.length > 0 ? knownAlerts.slice(0, MAX_LISTED_ALERT_COUNT) : undefined;
  const {openAlertCount} = site.summary;
  const label = openAlertCount > MAX_LISTED_ALERT_COUNT ? `See all ${openAlertCount}` : 'See all';
  return (
    <>
      <SectionLabel action={{label, onPress: () => navigation.navigate('SiteAlerts', {siteId})}}>
        Open alerts
      </SectionLabel>
      <DataBoundary source={{...source, data: source.data ?? fallback}} isCompact>
        {alerts =>
          alerts.map(alert => (
            <AlertRow key={alert.id} alert={alert} utcOffsets={site.utcOffsets} scope="site" />
          ))
        }
      </DataBoundary>
    </>
  );
}
