import {MAX_REQUESTS_PER_MINUTE} from 'domain/ingest/types';
import {MINUTE_MS, SECOND_MS, type EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import {CACHE_CHECK_FIELDS, listCacheCheckRefs, toCacheCheck, type CacheCheck} from './cachedSiteState';
import {HttpError} from './httpError';
import {getKeyHashCollection, hashKey, type KeyHash} from './keys';

const KEY_HASH_FIELDS = Object.keys({
  id: true,
  orgId: true,
  siteId: true,
  keyId: true,
  lastUsedAt: true,
  lastBulk: true,
} satisfies Record<keyof KeyHash, true>);

export interface Authentication {
  keyHash: KeyHash;
  /** Read with the key, if its site is cached. */
  cacheCheck: CacheCheck | undefined;
}

/** Checks keys, and counts each one's requests per clock minute in the memory of this instance. */
export class SenderAuthenticator {
  /** The keys whose last request was accepted. A key never changes its site. */
  private readonly addressByHash = new Map<string, SiteAddress>();
  private readonly requestCountByHash = new Map<string, number>();
  private windowStart = 0;

  wasAccepted(key: string): boolean {
    return this.addressByHash.has(hashKey(key));
  }

  /** Rejects with status 401 or 429. */
  async authenticate({firestore, clock, siteCache}: ServerContext, key: string): Promise<Authentication> {
    const hash = hashKey(key);
    const address = this.addressByHash.get(hash);
    // Only an accepted request restores the entry, so refused ones cost no further reads.
    this.addressByHash.delete(hash);
    const siteRefs = address && siteCache.has(address) ? listCacheCheckRefs(firestore, address) : [];
    const [keySnapshot, ...snapshots] = await firestore.getAll(
      getKeyHashCollection(firestore).doc(hash),
      ...siteRefs,
      {fieldMask: [...KEY_HASH_FIELDS, ...CACHE_CHECK_FIELDS]},
    );
    const keyHash = keySnapshot.data() as KeyHash | undefined;
    if (keyHash === undefined) {
      throw new HttpError(401, 'The key is unknown or has been revoked.');
    }
    this.countRequest(hash, clock.now());
    this.addressByHash.set(hash, {orgId: keyHash.orgId, siteId: keyHash.siteId});
    return {keyHash, cacheCheck: snapshots.length > 0 ? toCacheCheck(snapshots) : undefined};
  }

  private countRequest(hash: string, now: EpochMs): void {
    const elapsedMs = now % MINUTE_MS;
    if (now - elapsedMs !== this.windowStart) {
      this.windowStart = now - elapsedMs;
      this.requestCountByHash.clear();
    }
    const requestCount = (this.requestCountByHash.get(hash) ?? 0) + 1;
    this.requestCountByHash.set(hash, requestCount);
    if (requestCount > MAX_REQUESTS_PER_MINUTE) {
      throw new HttpError(
        429,
        `The limit is ${MAX_REQUESTS_PER_MINUTE} requests a minute for each key. Send more readings in each request.`,
        Math.ceil((MINUTE_MS - elapsedMs) / SECOND_MS),
      );
    }
  }
}
