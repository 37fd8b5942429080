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

/** A request of any asset in a commit fails it, so a site with many loggers needs several. */
const ASSETS_PER_COMMIT = 10;

type AssetSnapshot = QueryDocumentSnapshot<Asset>;

/** Moves the unsaved samples to their days, atomically for each asset. */
async function commitTails(
  context: ServerContext,
  snapshots: readonly AssetSnapshot[],
  keepsTails: boolean,
): Promise<void> {
  const updates = snapshots.filter(({exists}) => exists).map(createAssetUpdate);
  const requests = updates.map(({asset}): DayRequest => ({asset, dates: [], days: new Map()}));
  await readWholeDays(context.firestore, requests);
  for (const {asset, days} of requests) {
    asset.tail &&=
      keepsTails && listDays(days).every(hasRoomForTail) ? {...asset.tail, unsavedFrom: null} : null;
  }
  await commitUpdates(context, updates, new Map(requests.map(({asset, days}) => [asset.id, days])));
}

/**
 * Saves the tails of the assets to their days, and tells whether there were any to save. It marks no day:
 * the rollup of each is already scheduled.
 */
export async function saveTails(
  context: ServerContext,
  snapshots: readonly AssetSnapshot[],
): Promise<boolean> {
  const unsaved = snapshots.filter(snapshot => findUnsavedDate(snapshot.data()) !== undefined);
  for (let start = 0; start < unsaved.length; start += ASSETS_PER_COMMIT) {
    const group = unsaved.slice(start, start + ASSETS_PER_COMMIT);
    await retryOnConflict(async isRetry => {
      const current = isRetry ? await context.firestore.getAll(...group.map(({ref}) => ref)) : group;
      await commitTails(context, current as AssetSnapshot[], true);
    });
  }
  return unsaved.length > 0;
}

/** Saves the asset's tail and removes it, so that its days hold all its samples and its next request reads them. */
export function removeTail(context: ServerContext, {orgId, id}: Pick<Asset, 'orgId' | 'id'>): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getAssetCollection(context.firestore, orgId).doc(id).get();
    await commitTails(context, [snapshot as AssetSnapshot], false);
  });
}
