import type {ReactElement} from 'react';

import {DataBoundary, EmptyState, Screen} from 'src/components/common';
import {useOpenOwnVisit} from 'src/components/visits/useOpenOwnVisit';
import {useSite} from 'src/hooks/useSites';
import {useActiveVisit} from 'src/hooks/useVisitTracker';
import type {RootScreenProps} from 'src/routes/types';

import {CheckInForm} from './components/CheckInForm';

export function VisitStartScreen({route}: RootScreenProps<'VisitStart'>): ReactElement {
  const {siteId, alertId = null} = route.params;
  const source = useSite(siteId);
  const activeVisit = useActiveVisit();
  const openVisit = useOpenOwnVisit();

  if (source.data && activeVisit === null) {
    return <CheckInForm site={source.data} alertId={alertId} />;
  }
  return (
    <Screen title="Start visit" subtitle={source.data?.name}>
      {activeVisit === null ? (
        <DataBoundary source={source} missing={{message: 'This site has been deleted.'}}>
          {() => null}
        </DataBoundary>
      ) : (
        <EmptyState
          icon="engineering"
          title="You’re already on a visit"
          message={`Check out of ${activeVisit.siteName} before you start another.`}
          action={{label: 'Go to that visit', onPress: () => openVisit(activeVisit)}}
        />
      )}
    </Screen>
  );
}
