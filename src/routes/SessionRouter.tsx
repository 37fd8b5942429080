import type {ReactElement} from 'react';

import {Logo, Screen, Stack} from 'src/components/common';
import {AuthReachabilityContext} from 'src/hooks/useIsAuthReachable';
import {useNetworkSync} from 'src/hooks/useNetworkSync';
import {useSession} from 'src/hooks/useSession';
import {useSessionSync} from 'src/hooks/useSessionSync';

import {QueueProvider} from './QueueProvider';
import {SignedInRouter} from './SignedInRouter';
import {SignedOutStack} from './SignedOutStack';
import {VisitTrackerProvider} from './VisitTrackerProvider';

/** A stored account opens the app at once, without waiting for Firebase Auth. */
export function SessionRouter(): ReactElement {
  useNetworkSync();
  useSessionSync();
  const account = useSession(state => state.account);
  const isRestoring = useSession(state => state.isRestoring);
  const isAuthReachable = useSession(state => state.isAuthReachable);

  if (account !== null) {
    return (
      <AuthReachabilityContext value={isAuthReachable}>
        <QueueProvider key={account.userId} userId={account.userId}>
          <VisitTrackerProvider userId={account.userId}>
            <SignedInRouter account={account} />
          </VisitTrackerProvider>
        </QueueProvider>
      </AuthReachabilityContext>
    );
  }
  if (isRestoring) {
    return (
      <Screen isScrollable={false}>
        <Stack isFlexible align="center" justify="center">
          <Logo size={88} />
        </Stack>
      </Screen>
    );
  }
  return <SignedOutStack />;
}
