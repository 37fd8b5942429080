import type {Transaction} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {CommandError} from 'domain/commands/commandError';
import {getAssetCollection} from 'functions/src/collections';
import type {MemberCommandContext} from 'functions/src/commands/handler';

/** Returns the asset of the caller's organisation, or refuses the command. */
export async function readAsset(
  {firestore, orgId}: MemberCommandContext,
  transaction: Transaction,
  assetId: string,
): Promise<Asset> {
  const asset = (await transaction.get(getAssetCollection(firestore, orgId).doc(assetId))).data();
  if (asset === undefined) {
    throw new CommandError('not-found', 'This asset has been deleted.');
  }
  return asset;
}
