import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import type {ParsedReading} from 'domain/ingest/types';
import {DAY_MS, floorTime, SECOND_MS, type EpochMs} from 'domain/time';
import {createAssetUpdate, hasChanges, toAssetUpdate} from 'functions/src/assets/assetUpdate';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {getRollupStateRef} from 'functions/src/rollups/rollupState';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import type {SiteState, SiteVersion} from 'functions/src/sites/siteState';

import {applySavedVersions} from './savedVersions';
import type {CachedAsset} from './siteCache';
import type {StoredGroup} from './storeSlice';

/** What tells whether a site's cache entry is current. */
export interface CacheCheck {
  siteUpdateTime: Timestamp | undefined;
  rolledUpAt: Timestamp | undefined;
  savedVersions: string;
}

/** What `toCacheCheck` needs beside the update times. */
export const CACHE_CHECK_FIELDS = ['savedVersions'];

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

export function listCacheCheckRefs(firestore: Firestore, address: SiteAddress): DocumentReference[] {
  return [
    getSiteCollection(firestore, address.orgId).doc(address.siteId),
    getRollupStateRef(firestore, address),
  ];
}

/** Takes the snapshots of `listCacheCheckRefs`. */
export function toCacheCheck([site, rollupState]: readonly DocumentSnapshot[]): CacheCheck {
  return {
    siteUpdateTime: site.updateTime,
    rolledUpAt: rollupState.updateTime,
    savedVersions: rollupState.get('savedVersions') ?? '[]',
  };
}

/** A rollup writes assets. To read those of unknown version costs less than a commit that is certain to fail. */
function listCurrentAssets(
  assets: readonly CachedAsset[],
  {rolledUpAt, savedVersions}: CacheCheck,
): CachedAsset[] {
  const isNewer = ({updateTime}: CachedAsset): boolean => rolledUpAt === undefined || rolledUpAt < updateTime;
  const olderAssets = assets.filter(asset => !isNewer(asset));
  return [
    ...assets.filter(isNewer),
    ...(olderAssets.length > 0 ? applySavedVersions(olderAssets, savedVersions) : []),
  ];
}

/** Reads only those assets that the request's commit does not guard. Returns null on a cache miss. */
export async function readCachedSiteState(
  {firestore, clock, siteCache}: ServerContext,
  address: SiteAddress,
  parsedReadings: readonly ParsedReading[],
  cacheCheck: CacheCheck | undefined,
): Promise<SiteState | null> {
  const cached = siteCache.take(address);
  const guardedAssets = cached ? listGuardedAssets(cached.writtenAssets, parsedReadings, clock.now()) : [];
  if (cached === undefined || !isMajority(guardedAssets, cached.assetIds)) {
    return null;
  }
  const check = cacheCheck ?? toCacheCheck(await firestore.getAll(...listCacheCheckRefs(firestore, address)));
  const {site, siteUpdateTime} = cached;
  if (!check.siteUpdateTime?.isEqual(siteUpdateTime)) {
    return null;
  }
  const currentAssets = listCurrentAssets(guardedAssets, check);
  const currentIds = new Set(currentAssets.map(({asset}) => asset.id));
  const assets = getAssetCollection(firestore, address.orgId);
  const refs = cached.assetIds.filter(id => !currentIds.has(id)).map(id => assets.doc(id));
  const snapshots = (
    refs.length > 0 ? await firestore.getAll(...refs) : []
  ) as QueryDocumentSnapshot<Asset>[];
  if (snapshots.some(({exists}) => !exists)) {
    return null;
  }
  const updates = [
    ...currentAssets.map(({asset, updateTime}) => toAssetUpdate(asset, updateTime)),
    ...snapshots.map(createAssetUpdate),
  ];
  return {
    site,
    siteUpdateTime,
    updates: updates.sort((a, b) => (a.asset.id < b.asset.id ? -1 : 1)),
  };
}

/** `groups` are those that made the changes in `state`. A site of unknown `version` is not cached. */
export function cacheSiteState(
  {siteCache}: ServerContext,
  {updates}: SiteState,
  groups: readonly StoredGroup[],
  version: SiteVersion | null,
): void {
  const writtenAssets = groups.flatMap(group =>
    group.updates
      .filter(hasChanges)
      .flatMap(({asset}) => (group.commitTime ? {asset, updateTime: group.commitTime} : [])),
  );
  const assetIds = updates.map(({asset}) => asset.id);
  if (version !== null && isMajority(writtenAssets, assetIds)) {
    const {site, siteUpdateTime} = version;
    siteCache.put({orgId: site.orgId, siteId: site.id}, {site, siteUpdateTime, assetIds, writtenAssets});
  }
}
