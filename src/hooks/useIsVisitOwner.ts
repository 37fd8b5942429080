import type {Visit} from 'domain/visits/types';

import {useHasFieldRole} from './useHasFieldRole';
import {useOrganisation} from './useOrganisation';

/** True when the rules let the user add to the visit. */
export function useIsVisitOwner(visit: Visit | null | undefined): boolean {
  const {userId} = useOrganisation().member;
  return useHasFieldRole() && visit?.userId === userId;
}
