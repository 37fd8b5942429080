import type {Unsubscribe} from 'src/types/common';

import {getFunctionsUrl, getOrigin, type Endpoints} from './endpoints';

export interface NetworkConditions {
  isOnline(): boolean;
  isAuthReachable(): boolean;
}

/**
 * Makes the app's calls to Auth and to `runCommand` fail as on a phone with no network. Firestore and the
 * file system follow the device's connectivity by themselves.
 */
export function blockRequests(endpoints: Endpoints, conditions: NetworkConditions): Unsubscribe {
  const originalFetch = globalThis.fetch;
  const authOrigin = getOrigin(endpoints, 'auth');
  const commandUrl = `${getFunctionsUrl(endpoints)}/runCommand`;

  function isBlocked(url: string): boolean {
    if (url.startsWith(authOrigin)) {
      return !conditions.isOnline() || !conditions.isAuthReachable();
    }
    return url === commandUrl && !conditions.isOnline();
  }

  globalThis.fetch = (input, init) =>
    isBlocked(String(input))
      ? Promise.reject(new TypeError('Network request failed'))
      : originalFetch(input, init);
  return () => {
    globalThis.fetch = originalFetch;
  };
}
