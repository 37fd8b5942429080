import type {ReactElement} from 'react';

import type {Account} from 'domain/accounts/types';
import {DeleteAccountButton} from 'src/components/account/DeleteAccountButton';
import {SignOutButton} from 'src/components/account/SignOutButton';
import {DataBoundary, EmptyState, Screen} from 'src/components/common';
import type {MembershipSync} from 'src/hooks/useMembershipSync';

function describeNextStep({email, isEmailVerified}: Account): string {
  return isEmailVerified
    ? `You aren’t in an organisation yet. Once a manager invites ${email}, you join it here.`
    : 'Your e-mail address isn’t confirmed. If you have an invitation, sign out and choose “E-mail me a code”.';
}

interface Props {
  account: Account;
  membershipSync: MembershipSync;
}

/** For a user with no known membership. Only the server's answer, never its absence, asks for an invitation. */
export function NoOrganisationScreen({account, membershipSync}: Props): ReactElement {
  const {isSettled, isChecking, error, refresh} = membershipSync;
  return (
    <Screen
      isRoot
      title="Fieldwatt"
      subtitle={account.email ?? undefined}
      footer={
        <>
          <SignOutButton />
          {isSettled && <DeleteAccountButton userId={account.userId} />}
        </>
      }>
      <DataBoundary
        source={{
          data: isSettled ? account : undefined,
          updatedAt: undefined,
          isConnected: isSettled,
          error,
          refresh,
        }}>
        {() => (
          <EmptyState
            icon="group-add"
            title="Ask your administrator for an invite"
            message={describeNextStep(account)}
            action={{label: 'Check again', icon: 'refresh', isBusy: isChecking, onPress: refresh}}
          />
        )}
      </DataBoundary>
    </Screen>
  );
}
