import type {ServerContext} from 'functions/src/context';
import {deleteMatches} from 'functions/src/deletion/deleteMatches';

import {getAccessNoteCollection, getNoteCollection, getSnapshotCollection} from './collections';

export async function purgeNotebook(
  {firestore}: ServerContext,
  {orgId, assetId}: {orgId: string; assetId: string},
): Promise<void> {
  await deleteMatches(getNoteCollection(firestore, orgId).where('assetId', '==', assetId));
  await deleteMatches(getAccessNoteCollection(firestore, orgId).where('assetId', '==', assetId));
  await deleteMatches(getSnapshotCollection(firestore, orgId).where('assetId', '==', assetId));
}
