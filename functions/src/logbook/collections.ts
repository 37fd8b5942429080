import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {LogEntry, Media} from 'domain/logbook/types';
import {getVisitCollection} from 'functions/src/visits/collections';

export function getLogEntryCollection(
  firestore: Firestore,
  orgId: string,
  visitId: string,
): CollectionReference<LogEntry> {
  const visitRef = getVisitCollection(firestore, orgId).doc(visitId);
  return visitRef.collection('logEntries') as CollectionReference<LogEntry>;
}

export function getMediaCollection(
  firestore: Firestore,
  orgId: string,
  visitId: string,
): CollectionReference<Media> {
  return getVisitCollection(firestore, orgId).doc(visitId).collection('media') as CollectionReference<Media>;
}
