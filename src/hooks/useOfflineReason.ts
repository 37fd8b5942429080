import {useIsOnline} from './useIsOnline';

/** The `disabledReason` of a button whose action needs the server; null while online. */
export function useOfflineReason(): string | null {
  return useIsOnline() ? null : 'Needs a connection';
}
