import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {FileImport} from 'domain/imports/types';
import {getOrganisationCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {deleteMatches} from 'functions/src/deletion/deleteMatches';

export function getImportCollection(firestore: Firestore, orgId: string): CollectionReference<FileImport> {
  return getOrganisationCollection(firestore, orgId, 'imports');
}

/** An uploaded file expires by itself. */
export function purgeAssetImports(
  {firestore}: ServerContext,
  {orgId, assetId}: {orgId: string; assetId: string},
): Promise<void> {
  return deleteMatches(getImportCollection(firestore, orgId).where('assetId', '==', assetId));
}
