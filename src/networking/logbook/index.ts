import {doc, getDocFromServer, writeBatch, type CollectionReference} from 'firebase/firestore';

import type {LogEntry, Media} from 'domain/logbook/types';
import {observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

function getLogEntryCollection(backend: OrganisationBackend, visitId: string): CollectionReference {
  return getOrganisationCollection(backend, 'visits', visitId, 'logEntries');
}

function getMediaCollection(backend: OrganisationBackend, visitId: string): CollectionReference {
  return getOrganisationCollection(backend, 'visits', visitId, 'media');
}

export function observeLogEntries(
  backend: OrganisationBackend,
  visitId: string,
  observer: Observer<LogEntry[]>,
): Unsubscribe {
  return observeQuery(getLogEntryCollection(backend, visitId), observer);
}

export function observeMedia(
  backend: OrganisationBackend,
  visitId: string,
  observer: Observer<Media[]>,
): Unsubscribe {
  return observeQuery(getMediaCollection(backend, visitId), observer);
}

/** The rules accept a replay, since it changes no value. */
export function createLogEntry(
  backend: OrganisationBackend,
  entry: LogEntry,
  mediaRecords: readonly Media[],
): Promise<void> {
  const batch = writeBatch(backend.firestore);
  batch.set(doc(getLogEntryCollection(backend, entry.visitId), entry.id), entry);
  for (const media of mediaRecords) {
    batch.set(doc(getMediaCollection(backend, entry.visitId), media.id), media);
  }
  return batch.commit();
}

export async function isMediaUploaded(backend: OrganisationBackend, {visitId, id}: Media): Promise<boolean> {
  return (await getDocFromServer(doc(getMediaCollection(backend, visitId), id))).get('uploaded') === true;
}
