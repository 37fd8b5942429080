import {MAX_REQUESTS_PER_MINUTE} from 'domain/ingest/types';
import {MINUTE_MS, SECOND_MS} from 'domain/time';
import type {ServerContext} from 'functions/src/context';

import {HttpError} from './httpError';
import {findKeyHash, type KeyHash} from './keys';

/** Resolves with the record of `key`, or rejects with status 401 or 429. */
export type SenderAuthenticator = (context: ServerContext, key: string) => Promise<KeyHash>;

/** The authenticator counts each key's requests per clock minute, in the memory of this instance. */
export function createSenderAuthenticator(): SenderAuthenticator {
  const requestCountByHash = new Map<string, number>();
  let windowStart = 0;

  return async (context, key) => {
    const keyHash = await findKeyHash(context, key);
    if (keyHash === null) {
      throw new HttpError(401, 'The key is unknown or has been revoked.');
    }
    const now = context.clock.now();
    const elapsedMs = now % MINUTE_MS;
    if (now - elapsedMs !== windowStart) {
      windowStart = now - elapsedMs;
      requestCountByHash.clear();
    }
    const requestCount = (requestCountByHash.get(keyHash.id) ?? 0) + 1;
    requestCountByHash.set(keyHash.id, requestCount);
    if (requestCount > MAX_REQUESTS_PER_MINUTE) {
      throw new HttpError(
        429,
        `The limit is ${MAX_REQUESTS_PER_MINUTE} requests a minute for each key. Send more readings in each request.`,
        Math.ceil((MINUTE_MS - elapsedMs) / SECOND_MS),
      );
    }
    return keyHash;
  };
}
