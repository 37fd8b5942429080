import {useNavigation} from '@react-navigation/native';

import type {Visit} from 'domain/visits/types';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useSession} from 'src/hooks/useSession';

/** Opens the visit, or its summary once it has ended. For another organisation's visit it switches there. */
export function useOpenOwnVisit(): (visit: Visit) => void {
  const navigation = useNavigation();
  const {orgId} = useOrganisation().member;
  const switchOrganisation = useSession(state => state.switchOrganisation);
  return visit => {
    if (visit.orgId === orgId) {
      navigation.navigate(
        visit.state === 'active' ? 'Visit' : 'VisitSummary',
        {visitId: visit.id},
        {pop: true},
      );
    } else {
      switchOrganisation(visit.orgId);
    }
  };
}
