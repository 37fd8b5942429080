import type {Transaction} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {getAssetCollection} from 'functions/src/collections';
import type {MemberCommandContext} from 'functions/src/commands/handler';
import {readRequired} from 'functions/src/commands/readRequired';

/** Returns the asset of the caller's organisation, or refuses the command. */
export function readAsset(
  {firestore, orgId}: MemberCommandContext,
  transaction: Transaction,
  assetId: string,
): Promise<Asset> {
  const ref = getAssetCollection(firestore, orgId).doc(assetId);
  return readRequired(transaction, ref, 'This asset has been deleted.');
}
