import {useIsAuthReachable} from './useIsAuthReachable';
import {useIsOnline} from './useIsOnline';

/** The `disabledReason` of a button whose action needs the server; null while that can be reached. */
export function useOfflineReason(): string | null {
  const isOnline = useIsOnline();
  const isAuthReachable = useIsAuthReachable();
  if (!isOnline) {
    return 'Needs a connection';
  }
  return isAuthReachable ? null : 'Paused until the sign-in service can be reached';
}
