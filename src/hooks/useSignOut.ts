import {useCallback} from 'react';

import {useDevice} from 'src/device';
import {endSession} from 'src/networking/auth';
import {useBackend} from 'src/networking/backend';

import {unregisterPushToken} from './usePushRegistration';
import {useSessionStore} from './useSession';

/** Returns a function that ends the session. The session store then clears the phone. */
export function useSignOut(): () => Promise<void> {
  const backend = useBackend();
  const device = useDevice();
  const store = useSessionStore();
  return useCallback(async () => {
    store.setState({isSigningOut: true});
    try {
      await unregisterPushToken(backend, device);
      await endSession(backend);
    } catch (error) {
      store.setState({isSigningOut: false});
      throw error;
    }
  }, [backend, device, store]);
}
