import {useEffect} from 'react';

import {ROLE_LABELS} from 'domain/members/roles';
import {showToast} from 'src/components/common';
import {useSessionStore} from 'src/hooks/useSession';

/** Says why screens have just changed when the user joins or leaves an organisation, or gets another role. */
export function useAccessChangeToasts(): void {
  const store = useSessionStore();
  useEffect(
    () =>
      store.subscribe(({memberships}, {memberships: previousMemberships}) => {
        if (memberships === null || !previousMemberships?.length) {
          return;
        }
        for (const {orgId, organisationName, role} of memberships) {
          const previousRole = previousMemberships.find(member => member.orgId === orgId)?.role;
          if (previousRole === undefined) {
            showToast(`You’ve joined ${organisationName}. Switch to it in Settings.`);
          } else if (previousRole !== role) {
            showToast(`Your role in ${organisationName} is now ${ROLE_LABELS[role]}.`);
          }
        }
        for (const {orgId, organisationName} of previousMemberships) {
          if (!memberships.some(member => member.orgId === orgId)) {
            showToast(`You’re no longer a member of ${organisationName}.`, 'error');
          }
        }
      }),
    [store],
  );
}
