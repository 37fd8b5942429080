import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';

import {useTrackerState} from 'src/hooks/useVisitTracker';
import type {RootScreenProps} from 'src/routes/types';

import {ActiveVisit} from './components/ActiveVisit';
import {VisitDetail} from './components/VisitDetail';

/** The phone that runs a visit shows its controls, and goes on to the summary however the visit ends. */
export function VisitScreen({navigation, route}: RootScreenProps<'Visit'>): ReactElement {
  const {visitId} = route.params;
  const local = useTrackerState(({localVisits}) => localVisits.find(({visit}) => visit.id === visitId));
  const isActive = local?.visit.state === 'active';
  const [wasActive] = useState(isActive);
  const shouldOpenSummary = useIsFocused() && wasActive && local?.isSummaryDue === true;

  useEffect(() => {
    if (shouldOpenSummary) {
      navigation.replace('VisitSummary', {visitId});
    }
  }, [navigation, visitId, shouldOpenSummary]);

  return local && (isActive || shouldOpenSummary) ? (
    <ActiveVisit local={local} />
  ) : (
    <VisitDetail visitId={visitId} />
  );
}
