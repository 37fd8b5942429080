import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import type {ParsedReading} from 'domain/ingest/types';
import type {Site} from 'domain/sites/types';
import {DAY_MS, floorTime, SECOND_MS, type EpochMs} from 'domain/time';
import {createAssetUpdate, hasChanges, toAssetUpdate} from 'functions/src/assets/assetUpdate';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {getRollupStateRef} from 'functions/src/rollups/rollupState';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import type {SiteState} from 'functions/src/sites/siteState';

import {findCommittedTail, type LoadedDay, type TailsByAssetId} from './assetDays';
import type {CachedAsset} from './siteCache';
import type {StoredSlice} from './storeSlice';

/** What tells whether a site's cache entry is current. */
export interface SiteSnapshots {
  siteSnapshot: DocumentSnapshot<Site>;
  rolledUpAt: Timestamp | undefined;
}

/**
 * Returns the cached assets that the request's first attempt is certain to write, because it extends their
 * series. Its preconditions fail if one of them is out of date.
 */
function listGuardedAssets(
  cachedAssets: readonly CachedAsset[],
  parsedReadings: readonly ParsedReading[],
  now: EpochMs,
): CachedAsset[] {
  const lastSeenBySourceId = new Map(cachedAssets.map(({asset}) => [asset.sourceId, asset.lastSeenAt ?? 0]));
  const extendedSourceIds = new Set<string>();
  for (const reading of parsedReadings) {
    if ('reason' in reading || floorTime(reading.ts, DAY_MS) !== floorTime(now, DAY_MS)) {
      return [];
    }
    if (floorTime(reading.ts, SECOND_MS) > (lastSeenBySourceId.get(reading.sourceId) ?? Infinity)) {
      extendedSourceIds.add(reading.sourceId);
    }
  }
  return cachedAssets.filter(({asset}) => extendedSourceIds.has(asset.sourceId));
}

/** On a miss the assets outside the cache are read twice, so they must be few. */
function isMajority(cachedAssets: readonly CachedAsset[], assetIds: readonly string[]): boolean {
  return cachedAssets.length * 2 > assetIds.length;
}

export async function readSiteSnapshots(firestore: Firestore, address: SiteAddress): Promise<SiteSnapshots> {
  const refs: DocumentReference[] = [
    getSiteCollection(firestore, address.orgId).doc(address.siteId),
    getRollupStateRef(firestore, address),
  ];
  const [siteSnapshot, rollupSnapshot] = await firestore.getAll(...refs);
  return {siteSnapshot: siteSnapshot as DocumentSnapshot<Site>, rolledUpAt: rollupSnapshot.updateTime};
}

/** Reads the site and only those assets that the commit does not guard. Returns null on a cache miss. */
export async function readCachedSiteState(
  {firestore, clock, siteCache}: ServerContext,
  address: SiteAddress,
  parsedReadings: readonly ParsedReading[],
  siteSnapshots: SiteSnapshots | undefined,
): Promise<{state: SiteState; tails: TailsByAssetId} | null> {
  const cached = siteCache.take(address);
  const guardedAssets = cached ? listGuardedAssets(cached.writtenAssets, parsedReadings, clock.now()) : [];
  if (cached === undefined || !isMajority(guardedAssets, cached.assetIds)) {
    return null;
  }
  const {siteSnapshot, rolledUpAt} = siteSnapshots ?? (await readSiteSnapshots(firestore, address));
  const site = siteSnapshot.data();
  if (!site || !siteSnapshot.updateTime?.isEqual(cached.siteUpdateTime)) {
    return null;
  }
  const guardedIds = new Set(guardedAssets.map(({asset}) => asset.id));
  const assets = getAssetCollection(firestore, address.orgId);
  const refs = cached.assetIds.filter(id => !guardedIds.has(id)).map(id => assets.doc(id));
  const assetSnapshots = (
    refs.length > 0 ? await firestore.getAll(...refs) : []
  ) as QueryDocumentSnapshot<Asset>[];
  if (assetSnapshots.some(({exists}) => !exists)) {
    return null;
  }
  const updates = [
    ...guardedAssets.map(({asset, updateTime}) => toAssetUpdate(asset, updateTime)),
    ...assetSnapshots.map(createAssetUpdate),
  ];
  // A rollup writes the days too. Reading them again costs less than a commit that is certain to fail.
  const tails = new Map<string, LoadedDay>();
  for (const {asset, updateTime, tail} of guardedAssets) {
    if (tail !== undefined && (rolledUpAt === undefined || rolledUpAt < updateTime)) {
      tails.set(asset.id, tail);
    }
  }
  return {
    state: {site, siteSnapshot, updates: updates.sort((a, b) => (a.asset.id < b.asset.id ? -1 : 1))},
    tails,
  };
}

/** `slice` is the one that made the changes in `state`. */
export function cacheSiteState(
  {siteCache}: ServerContext,
  {site, updates}: SiteState,
  {commitTimesByAssetId, daysByAssetId}: StoredSlice,
  siteUpdateTime: Timestamp,
): void {
  const writtenAssets = updates.filter(hasChanges).flatMap(({asset}) => {
    const updateTime = commitTimesByAssetId.get(asset.id);
    const days = daysByAssetId.get(asset.id);
    return updateTime ? {asset, updateTime, tail: days && findCommittedTail(days, updateTime)} : [];
  });
  const assetIds = updates.map(({asset}) => asset.id);
  if (isMajority(writtenAssets, assetIds)) {
    siteCache.put({orgId: site.orgId, siteId: site.id}, {siteUpdateTime, assetIds, writtenAssets});
  }
}
