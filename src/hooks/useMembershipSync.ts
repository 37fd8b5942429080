import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {MINUTE_MS} from 'domain/time';
import {useDevice} from 'src/device';
import {useBackend} from 'src/networking/backend';
import {sendCommand} from 'src/networking/commands';
import {observeMemberships} from 'src/networking/members';
import type {AppError} from 'src/utils/appError';
import {createId} from 'src/utils/ids';

import {useSession, useSessionStore} from './useSession';

const LISTENER_RETRY_INTERVAL_MS = MINUTE_MS;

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
  const {clock} = useDevice();
  const store = useSessionStore();
  const reloadCount = useSession(state => state.membershipReloadCount);
  const reloadMemberships = useSession(state => state.reloadMemberships);
  const [outcome, setOutcome] = useState<{reloadCount: number; error: AppError | null}>();
  const hasOutcome = outcome?.reloadCount === reloadCount;
  const listenerError = hasOutcome ? outcome.error : null;

  useEffect(
    () =>
      observeMemberships(backend, userId, {
        onData(memberships) {
          if (store.getState().account?.userId === userId) {
            store.getState().setMemberships(memberships);
            setOutcome({reloadCount, error: null});
          }
        },
        onError: error => setOutcome({reloadCount, error}),
      }),
    [backend, store, userId, reloadCount],
  );

  // A failed listener has ended, and without it a removal would go unnoticed.
  useEffect(
    () => (listenerError ? clock.scheduleInterval(LISTENER_RETRY_INTERVAL_MS, reloadMemberships) : undefined),
    [clock, listenerError, reloadMemberships],
  );

  const claim = useQuery<unknown, AppError>({
    queryKey: ['claimInvitations', userId],
    gcTime: 0,
    async queryFn() {
      const result = await sendCommand(backend, {
        name: 'claimInvitations',
        commandId: createId(),
        orgId: null,
        input: {},
      });
      // The reply can overtake the snapshot, and the earlier empty result must not count as settled.
      if (result.claimedCount > 0) {
        reloadMemberships();
      }
      return result;
    },
  });

  return {
    isSettled: hasOutcome && listenerError === null && claim.isSuccess,
    isChecking: claim.isFetching,
    error: listenerError ?? claim.error,
    refresh() {
      if (listenerError !== null) {
        reloadMemberships();
      }
      void claim.refetch();
    },
  };
}
