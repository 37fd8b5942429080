import type {ReactElement} from 'react';

import type {Account} from 'domain/accounts/types';
import {NoOrganisationScreen} from 'src/components/screens/NoOrganisation';
import {FirstTourScreen} from 'src/components/screens/Tour';
import {useMembershipSync} from 'src/hooks/useMembershipSync';
import {useSession} from 'src/hooks/useSession';
import {selectActiveMember} from 'src/store/sessionStore';

import {OrganisationProvider} from './OrganisationProvider';
import {RootStack} from './RootStack';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';
import {useAccessChangeToasts} from './useAccessChangeToasts';
import {useNotifications} from './useNotifications';
import {useScreenOpener} from './useScreenOpener';

/** Stays mounted while one user is signed in, whichever organisation they have open. */
export function SignedInRouter({account}: {account: Account}): ReactElement {
  const membershipSync = useMembershipSync(account.userId);
  const member = useSession(selectActiveMember);
  const demotionCount = useSession(state => state.demotionCount);
  const {navigationRef, openScreen, dispatchPendingAction} = useScreenOpener();
  useAccessChangeToasts();
  useNotifications(account.userId, openScreen);

  if (member === undefined) {
    return <NoOrganisationScreen account={account} membershipSync={membershipSync} />;
  }
  if (!member.tourDone) {
    return <FirstTourScreen />;
  }
  return (
    <OrganisationProvider key={`${member.orgId}/${demotionCount}`} member={member}>
      <ThemedNavigationContainer ref={navigationRef} onReady={dispatchPendingAction}>
        <RootStack />
      </ThemedNavigationContainer>
    </OrganisationProvider>
  );
}
