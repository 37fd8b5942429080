import {useEffect, useState} from 'react';

import {SECOND_MS} from 'domain/time';
import {useDevice} from 'src/device';

import {useIsOnline} from './useIsOnline';

/** A listener that takes longer than this to reach the server is reported to the user. */
const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;

export type ConnectionState = 'connected' | 'connecting' | 'unreachable' | 'offline';

/** Tells a listener that is still connecting from one that cannot, given its `isConnected`. */
export function useConnectionState(isConnected: boolean): ConnectionState {
  const {clock} = useDevice();
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isConnecting = isOnline && !isConnected;

  useEffect(() => {
    if (!isConnecting) {
      return undefined;
    }
    const cancelInterval = clock.scheduleInterval(CONNECTION_TIMEOUT_MS, () => setHasTimedOut(true));
    return () => {
      cancelInterval();
      setHasTimedOut(false);
    };
  }, [clock, isConnecting]);

  if (!isOnline) {
    return 'offline';
  }
  if (isConnected) {
    return 'connected';
  }
  return hasTimedOut ? 'unreachable' : 'connecting';
}
