import {getDocsFromServer, limit, orderBy, query, where} from 'firebase/firestore';

import type {Note, Snapshot} from 'domain/notebooks/types';
import {getAssetCollection} from 'src/networking/assets';
import {observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

export type NoteCollection = 'notes' | 'accessNotes';

/** What an engineer needs of a site without a signal, apart from the site itself. */
export const FIELD_DATA_COLLECTIONS = ['assets', 'notes', 'accessNotes'] as const;

export function observeSiteNotes(
  backend: OrganisationBackend,
  collection: NoteCollection,
  siteId: string,
  observer: Observer<Note[]>,
): Unsubscribe {
  const notes = getOrganisationCollection(backend, collection);
  return observeQuery(query(notes, where('siteId', '==', siteId)), observer);
}

export function observeLatestSnapshots(
  backend: OrganisationBackend,
  assetId: string,
  maxCount: number,
  observer: Observer<Snapshot[]>,
): Unsubscribe {
  const snapshots = getOrganisationCollection(backend, 'snapshots');
  return observeQuery(
    query(snapshots, where('assetId', '==', assetId), orderBy('takenAt', 'desc'), limit(maxCount)),
    observer,
  );
}

/** Firestore allows up to 30 `siteIds`. */
export async function fetchFieldData(
  backend: OrganisationBackend,
  collection: (typeof FIELD_DATA_COLLECTIONS)[number],
  siteIds: string[],
): Promise<{id: string; siteId: string}[]> {
  const documents =
    collection === 'assets' ? getAssetCollection(backend) : getOrganisationCollection(backend, collection);
  const {docs} = await getDocsFromServer(query(documents, where('siteId', 'in', siteIds)));
  return docs.map(doc => doc.data() as {id: string; siteId: string});
}
