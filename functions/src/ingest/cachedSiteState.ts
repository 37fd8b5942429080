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

export function listSiteRefs(firestore: Firestore, address: SiteAddress): DocumentReference[] {
  return [
    getSiteCollection(firestore, address.orgId).doc(address.siteId),
    getRollupStateRef(firestore, address),
  ];
}

/** Takes the snapshots of `listSiteRefs`. */
export function toSiteSnapshots([siteSnapshot, rollupSnapshot]: DocumentSnapshot[]): SiteSnapshots {
  return {siteSnapshot: siteSnapshot as DocumentSnapshot<Site>, rolledUpAt: rollupSnapshot.updateTime};
}

/** Reads the site and only those assets that the commit does not guard. Returns null on a cache miss. */
export async function readCachedSiteState(
  {firestore, clock, siteCache}: ServerContext,
  address: SiteAddress,
  parsedReadings: readonly ParsedReading[],
  siteSnapshots: SiteSnapshots | undefined,
): Promise<SiteState | null> {
  const cached = siteCache.take(address);
  const guardedAssets = cached ? listGuardedAssets(cached.writtenAssets, parsedReadings, clock.now()) : [];
  if (cached === undefined || !isMajority(guardedAssets, cached.assetIds)) {
    return null;
  }
  const {siteSnapshot, rolledUpAt} =
    siteSnapshots ?? toSiteSnapshots(await firestore.getAll(...listSiteRefs(firestore, address)));
  const site = siteSnapshot.data();
  if (!site || !siteSnapshot.updateTime?.isEqual(cached.siteUpdateTime)) {
    return null;
  }
  // A rollup saves the assets' tails. Reading them again costs less than a commit that is certain to fail.
  const currentAssets = guardedAssets.filter(({updateTime}) => !rolledUpAt || rolledUpAt < updateTime);
  const currentIds = new Set(currentAssets.map(({asset}) => asset.id));
  const assets = getAssetCollection(firestore, address.orgId);
  const refs = cached.assetIds.filter(id => !currentIds.has(id)).map(id => assets.doc(id));
  const assetSnapshots = (
    refs.length > 0 ? await firestore.getAll(...refs) : []
  ) as QueryDocumentSnapshot<Asset>[];
  if (assetSnapshots.some(({exists}) => !exists)) {
    return null;
  }
  const updates = [
    ...currentAssets.map(({asset, updateTime}) => toAssetUpdate(asset, updateTime)),
    ...assetSnapshots.map(createAssetUpdate),
  ];
  return {site, siteSnapshot, updates: updates.sort((a, b) => (a.asset.id < b.asset.id ? -1 : 1))};
}

/** `slice` is the one that made the changes in `state`. */
export function cacheSiteState(
  {siteCache}: ServerContext,
  {site, updates}: SiteState,
  {commitTimesByAssetId}: StoredSlice,
  siteUpdateTime: Timestamp,
): void {
  const writtenAssets = updates.filter(hasChanges).flatMap(({asset}) => {
    const updateTime = commitTimesByAssetId.get(asset.id);
    return updateTime ? {asset, updateTime} : [];
  });
  const assetIds = updates.map(({asset}) => asset.id);
  if (isMajority(writtenAssets, assetIds)) {
    siteCache.put({orgId: site.orgId, siteId: site.id}, {siteUpdateTime, assetIds, writtenAssets});
  }
}
