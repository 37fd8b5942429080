import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {hasRoomForTail} from 'domain/energy/tailEnergy';
import {findUnsavedDate} from 'domain/readings/assetTail';
import {createAssetUpdate} from 'functions/src/assets/assetUpdate';
import {getAssetCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {retryOnConflict} from 'functions/src/retryOnConflict';

import {listDays, readWholeDays, type DayRequest} from './assetDays';
import {commitUpdates} from './commitUpdates';
import type {SavedVersion} from './savedVersions';

/** A request of any asset in a commit fails it, so a site with many loggers needs several. */
const ASSETS_PER_COMMIT = 10;

type AssetSnapshot = QueryDocumentSnapshot<Asset>;

/** Moves the unsaved samples to their days, atomically for each asset. */
async function commitTails(
  context: ServerContext,
  snapshots: readonly AssetSnapshot[],
  keepsTails: boolean,
): Promise<SavedVersion[]> {
  const updates = snapshots.filter(({exists}) => exists).map(createAssetUpdate);
  const requests = updates.map(({asset}): DayRequest => ({asset, dates: [], days: new Map()}));
  await readWholeDays(context.firestore, requests);
  for (const {asset, days} of requests) {
    asset.tail &&=
      keepsTails && listDays(days).every(hasRoomForTail) ? {...asset.tail, unsavedFrom: null} : null;
  }
  const after = await commitUpdates(
    context,
    updates,
    new Map(requests.map(({asset, days}) => [asset.id, days])),
  );
  return updates.flatMap(({asset, storedAsset, updateTime}) =>
    after && asset.tail && findUnsavedDate(storedAsset) ? {assetId: asset.id, before: updateTime, after} : [],
  );
}

/** Saves the unsaved tails of `snapshots` to their days. It marks no day: their rollup is already scheduled. */
export async function saveTails(
  context: ServerContext,
  snapshots: readonly AssetSnapshot[],
): Promise<SavedVersion[]> {
  const versions: SavedVersion[] = [];
  for (let start = 0; start < snapshots.length; start += ASSETS_PER_COMMIT) {
    const group = snapshots.slice(start, start + ASSETS_PER_COMMIT);
    await retryOnConflict(async isRetry => {
      const current = isRetry ? await context.firestore.getAll(...group.map(({ref}) => ref)) : group;
      versions.push(...(await commitTails(context, current as AssetSnapshot[], true)));
    });
  }
  return versions;
}

/** Saves the asset's tail and removes it, so that its days hold all its samples and its next request reads them. */
export function removeTail(context: ServerContext, {orgId, id}: Pick<Asset, 'orgId' | 'id'>): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getAssetCollection(context.firestore, orgId).doc(id).get();
    await commitTails(context, [snapshot as AssetSnapshot], false);
  });
}
