import type {
  DocumentReference,
  DocumentSnapshot,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import type {ParsedReading} from 'domain/ingest/types';
import {validateReadings} from 'domain/ingest/validateReadings';
import type {Site} from 'domain/sites/types';
import {DAY_MS, floorTime, SECOND_MS, type EpochMs} from 'domain/time';
import {createAssetChange, createAssetUpdate, hasChanges} from 'functions/src/assets/assetUpdate';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import type {SiteState} from 'functions/src/sites/siteState';

import type {CachedAsset} from './siteCache';

/**
 * Returns the cached assets that the request's first commit is certain to write, because it extends their
 * series. That commit's preconditions fail if one of them is out of date.
 */
function listGuardedAssets(
  cachedAssets: readonly CachedAsset[],
  parsedReadings: readonly ParsedReading[],
  now: EpochMs,
): CachedAsset[] {
  const assets = cachedAssets.map(({asset}) => asset);
  const {acceptedReadings} = validateReadings(parsedReadings, assets, now);
  const lastSeenBySourceId = new Map(assets.map(({sourceId, lastSeenAt}) => [sourceId, lastSeenAt ?? 0]));
  const extendedSourceIds = new Set<string>();
  for (const {sourceId, ts} of acceptedReadings) {
    if (floorTime(ts, SECOND_MS) > (lastSeenBySourceId.get(sourceId) ?? Infinity)) {
      extendedSourceIds.add(sourceId);
    }
  }
  const isOneSlice = parsedReadings.every(
    reading => 'reason' in reading || floorTime(reading.ts, DAY_MS) === floorTime(now, DAY_MS),
  );
  return isOneSlice ? cachedAssets.filter(({asset}) => extendedSourceIds.has(asset.sourceId)) : [];
}

/** Reads the site and only those assets that the commit does not guard. Returns null on a cache miss. */
export async function readCachedSiteState(
  {firestore, clock, siteCache}: ServerContext,
  address: SiteAddress,
  parsedReadings: readonly ParsedReading[],
): Promise<SiteState | null> {
  const cached = siteCache.take(address);
  const guardedAssets = cached ? listGuardedAssets(cached.writtenAssets, parsedReadings, clock.now()) : [];
  // On a miss the other assets are read twice, so they must be few.
  if (cached === undefined || guardedAssets.length * 2 <= cached.assetIds.length) {
    return null;
  }
  const guardedIds = new Set(guardedAssets.map(({asset}) => asset.id));
  const assets = getAssetCollection(firestore, address.orgId);
  const refs: DocumentReference[] = [
    getSiteCollection(firestore, address.orgId).doc(address.siteId),
    ...cached.assetIds.filter(id => !guardedIds.has(id)).map(id => assets.doc(id)),
  ];
  const [siteSnapshot, ...assetSnapshots] = (await firestore.getAll(...refs)) as [
    DocumentSnapshot<Site>,
    ...QueryDocumentSnapshot<Asset>[],
  ];
  const site = siteSnapshot.data();
  if (
    !site ||
    !siteSnapshot.updateTime?.isEqual(cached.siteUpdateTime) ||
    assetSnapshots.some(({exists}) => !exists)
  ) {
    return null;
  }
  const updates = [
    ...guardedAssets.map(({asset, updateTime}) => ({
      ...createAssetChange(asset),
      storedAsset: asset,
      updateTime,
    })),
    ...assetSnapshots.map(createAssetUpdate),
  ];
  return {site, siteSnapshot, updates: updates.sort((a, b) => (a.asset.id < b.asset.id ? -1 : 1))};
}

/** `commitTime` is that of the one commit that wrote every change in `state`. */
export function cacheSiteState(
  {siteCache}: ServerContext,
  {site, updates}: SiteState,
  commitTime: Timestamp,
  siteUpdateTime: Timestamp,
): void {
  siteCache.put(
    {orgId: site.orgId, siteId: site.id},
    {
      siteUpdateTime,
      assetIds: updates.map(({asset}) => asset.id),
      writtenAssets: updates.filter(hasChanges).map(({asset}) => ({asset, updateTime: commitTime})),
    },
  );
}
