import {useQuery} from '@tanstack/react-query';

import {SECOND_MS} from 'domain/time';
import {useDevice, type Device} from 'src/device';
import {useBackend, type Backend} from 'src/networking/backend';
import {sendCommand} from 'src/networking/commands';
import {updatePreferences} from 'src/networking/notifications';
import {createId} from 'src/utils/ids';

const REGISTERED_TIMEZONE_KEY = 'push/registeredTimezone';
const REGISTERED_TOKEN_KEY = 'push/registeredToken';
const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Tells the server of this phone and its zone after a sign-in, which starts with empty storage, and again
 * when the zone has changed. It checks at launch, on return and on reconnection.
 */
export function usePushRegistration(userId: string, isEnabled: boolean): void {
  const backend = useBackend();
  const {clock, storage} = useDevice();
  useQuery({
    queryKey: ['pushRegistration', userId],
    enabled: isEnabled,
    gcTime: 0,
    staleTime: 0,
    async queryFn({signal}) {
      const timezone = clock.getTimezone();
      if (storage.getString(REGISTERED_TIMEZONE_KEY) !== timezone) {
        const input = {token: createId()};
        await sendCommand(backend, {name: 'registerPushToken', commandId: createId(), orgId: null, input});
        await updatePreferences(backend, userId, {timezone});
        // After a sign-out the keys would outlast the session, and keep the next user from registering.
        if (!signal.aborted) {
          storage.set(REGISTERED_TIMEZONE_KEY, timezone);
          storage.set(REGISTERED_TOKEN_KEY, input.token);
        }
      }
      return timezone;
    },
  });
}

/** Never rejects, and gives up after `UNREGISTER_TIMEOUT_MS`: signing out must not depend on the server. */
export async function unregisterPushToken(backend: Backend, {connectivity, storage}: Device): Promise<void> {
  const token = storage.getString(REGISTERED_TOKEN_KEY);
  if (token === undefined || !connectivity.isOnline()) {
    return;
  }
  const call = {commandId: createId(), orgId: null, input: {token}};
  await Promise.race([
    sendCommand(backend, {...call, name: 'unregisterPushToken'}).catch(() => undefined),
    new Promise<void>(resolve => setTimeout(resolve, UNREGISTER_TIMEOUT_MS)),
  ]);
}
