import {MANAGER_ROLES} from 'domain/members/types';

import {useOrganisation} from './useOrganisation';

export function useIsManager(): boolean {
  return MANAGER_ROLES.includes(useOrganisation().member.role);
}
