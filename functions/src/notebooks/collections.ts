import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {Note, Snapshot} from 'domain/notebooks/types';
import {getOrganisationCollection} from 'functions/src/collections';

export function getNoteCollection(firestore: Firestore, orgId: string): CollectionReference<Note> {
  return getOrganisationCollection(firestore, orgId, 'notes');
}

export function getAccessNoteCollection(firestore: Firestore, orgId: string): CollectionReference<Note> {
  return getOrganisationCollection(firestore, orgId, 'accessNotes');
}

export function getSnapshotCollection(firestore: Firestore, orgId: string): CollectionReference<Snapshot> {
  return getOrganisationCollection(firestore, orgId, 'snapshots');
}
