import {useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useState} from 'react';

import {useBackend} from 'src/networking/backend';
import {sendCommand} from 'src/networking/commands';
import {observeMemberships} from 'src/networking/members';
import type {AppError} from 'src/utils/appError';
import {createId} from 'src/utils/ids';

import {useSessionStore} from './useSession';

export interface MembershipSync {
  /** True once the server has confirmed the memberships and has been asked for invitations. */
  isSettled: boolean;
  isChecking: boolean;
  error: AppError | null;
  /** Looks for invitations and memberships again. */
  refresh(): void;
}

/** Follows the user's memberships, and claims their invitations at launch, on return and on reconnection. */
export function useMembershipSync(userId: string): MembershipSync {
  const backend = useBackend();
  const store = useSessionStore();
  const [subscriptionCount, setSubscriptionCount] = useState(0);
  const [listener, setListener] = useState({isConfirmed: false, error: null as AppError | null});

  const resubscribe = useCallback(() => {
    setListener({isConfirmed: false, error: null});
    setSubscriptionCount(count => count + 1);
  }, []);

  useEffect(
    () =>
      observeMemberships(backend, userId, {
        onData(memberships) {
          if (store.getState().account?.userId === userId) {
            store.getState().setMemberships(memberships);
            setListener({isConfirmed: true, error: null});
          }
        },
        onError: error => setListener({isConfirmed: false, error}),
      }),
    [backend, store, userId, subscriptionCount],
  );

  const claim = useQuery<unknown, AppError>({
    queryKey: ['claimInvitations', userId],
    gcTime: 0,
    staleTime: 0,
    async queryFn() {
      const result = await sendCommand(backend, {
        name: 'claimInvitations',
        commandId: createId(),
        orgId: null,
        input: {},
      });
      // The reply can overtake the snapshot, and the earlier empty result must not count as settled.
      if (result.claimedCount > 0) {
        resubscribe();
      }
      return result;
    },
  });

  return {
    isSettled: listener.isConfirmed && claim.isSuccess,
    isChecking: claim.isFetching,
    error: listener.error ?? claim.error,
    refresh() {
      if (listener.error !== null) {
        resubscribe();
      }
      void claim.refetch();
    },
  };
}
