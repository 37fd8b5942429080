import {useEffect} from 'react';
import {AppState} from 'react-native';

import {MINUTE_MS} from 'domain/time';
import {useDevice} from 'src/device';
import {observeAccount, verifySession} from 'src/networking/auth';
import {useBackend} from 'src/networking/backend';

import {useIsOnline} from './useIsOnline';
import {useSession, useSessionStore} from './useSession';

const VERIFICATION_INTERVAL_MS = 15 * MINUTE_MS;
const VERIFICATION_RETRY_INTERVAL_MS = MINUTE_MS / 2;

/** Keeps the session store in step with Firebase Auth. Mounted once. */
export function useSessionSync(): void {
  const backend = useBackend();
  const {clock} = useDevice();
  const store = useSessionStore();
  const isOnline = useIsOnline();
  const userId = useSession(state => state.account?.userId);
  const isAuthReachable = useSession(state => state.isAuthReachable);

  useEffect(() => observeAccount(backend, store.getState().setAccount), [backend, store]);

  // An ID token stays valid for an hour after its session is revoked, so the app asks.
  useEffect(() => {
    if (userId === undefined || !isOnline) {
      return;
    }
    let isActive = true;
    const runVerification = async (): Promise<void> => {
      const result = await verifySession(backend);
      if (isActive) {
        store.setState(result);
      }
    };
    void runVerification();
    const intervalMs = isAuthReachable ? VERIFICATION_INTERVAL_MS : VERIFICATION_RETRY_INTERVAL_MS;
    const stopInterval = clock.scheduleInterval(intervalMs, runVerification);
    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state === 'active' && runVerification(),
    );
    return () => {
      isActive = false;
      stopInterval();
      appStateSubscription.remove();
    };
  }, [backend, clock, store, userId, isOnline, isAuthReachable]);
}
