import {useQuery} from '@tanstack/react-query';

import {useDevice} from 'src/device';
import {useBackend} from 'src/networking/backend';
import {sendCommand} from 'src/networking/commands';
import {updatePreferences} from 'src/networking/notifications';
import {createId} from 'src/utils/ids';

const REGISTERED_TIMEZONE_KEY = 'push/registeredTimezone';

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
        // After a sign-out the key would outlast the session, and keep the next user from registering.
        if (!signal.aborted) {
          storage.set(REGISTERED_TIMEZONE_KEY, timezone);
        }
      }
      return timezone;
    },
  });
}
