import type {CollectionReference, Transaction} from 'firebase-admin/firestore';

import {MAX_COMPONENT_DEPTH, type Asset} from 'domain/assets/types';
import {CommandError} from 'domain/commands/commandError';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_SIZE = 30;

/**
 * The checks of this module read inside the command's transaction. Transactions are serializable, so two
 * concurrent commands cannot both pass a check that their combined result would fail.
 */
export interface AssetReader {
  assets: CollectionReference<Asset>;
  transaction: Transaction;
}

async function readChildIds({assets, transaction}: AssetReader, parentIds: string[]): Promise<string[]> {
  const childIds: string[] = [];
  for (let start = 0; start < parentIds.length; start += MAX_IN_FILTER_SIZE) {
    const children = await transaction.get(
      assets.where('parentId', 'in', parentIds.slice(start, start + MAX_IN_FILTER_SIZE)).select(),
    );
    childIds.push(...children.docs.map(({id}) => id));
  }
  return childIds;
}

/** Returns the ids of an asset's subtree by level; the first level is the asset itself. */
export async function readSubtreeLevels(reader: AssetReader, assetId: string): Promise<string[][]> {
  const levels: string[][] = [];
  for (let ids = [assetId]; ids.length > 0; ids = await readChildIds(reader, ids)) {
    levels.push(ids);
  }
  return levels;
}

function createParentError(message: string): CommandError {
  return new CommandError('failed-precondition', message, 'parentId');
}

/** Refuses a parent that is missing, on another site, within the asset's own subtree, or too deep. */
export async function assertValidParent(
  reader: AssetReader,
  {id, siteId, parentId}: Asset,
  subtreeHeight: number,
): Promise<void> {
  let depth = subtreeHeight;
  for (let ancestorId = parentId; ancestorId !== null; depth++) {
    if (ancestorId === id) {
      throw createParentError('An asset can’t be part of itself or of one of its own components.');
    }
    const ancestor: Asset | undefined = (await reader.transaction.get(reader.assets.doc(ancestorId))).data();
    if (ancestor?.siteId !== siteId) {
      throw createParentError('Choose an asset on this site.');
    }
    ancestorId = ancestor.parentId;
  }
  if (depth > MAX_COMPONENT_DEPTH) {
    throw createParentError(`Components can be at most ${MAX_COMPONENT_DEPTH} levels deep.`);
  }
}

/** Refuses a `sourceId` that another asset of the site has. */
export async function assertUnusedSourceId(
  {assets, transaction}: AssetReader,
  {id, siteId, sourceId}: Asset,
): Promise<void> {
  if (sourceId === '') {
    return;
  }
  const matches = await transaction.get(
    assets.where('siteId', '==', siteId).where('sourceId', '==', sourceId),
  );
  const otherAsset = matches.docs.find(match => match.id !== id)?.data();
  if (otherAsset !== undefined) {
    throw new CommandError('already-exists', `${otherAsset.name} already uses this ID.`, 'sourceId');
  }
}
