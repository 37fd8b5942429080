import {FIELD_ROLES} from 'domain/members/types';

import {useOrganisation} from './useOrganisation';

/** True for an engineer or a manager. */
export function useHasFieldRole(): boolean {
  return FIELD_ROLES.includes(useOrganisation().member.role);
}
