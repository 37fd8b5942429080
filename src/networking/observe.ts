import {onSnapshot, type DocumentReference, type Query} from 'firebase/firestore';

import type {Unsubscribe} from 'src/types/common';
import type {AppError} from 'src/utils/appError';

import {toAppError} from './errors';

export interface Observer<Data> {
  /** Receives only what the server confirmed. Offline, Firestore reports empty results, which are not data. */
  onData(data: Data): void;
  /** The listener is out of step with the server until the next `onData`. */
  onDisconnect?(): void;
  /** The listener has ended. */
  onError(error: AppError): void;
}

/** A document that did not change keeps its object identity, so that memoised rows do not render again. */
export function observeQuery<Document>(query: Query, observer: Observer<Document[]>): Unsubscribe {
  const documentsByPath = new Map<string, Document>();
  return onSnapshot(
    query,
    {includeMetadataChanges: true},
    snapshot => {
      for (const {type, doc} of snapshot.docChanges()) {
        if (type === 'removed') {
          documentsByPath.delete(doc.ref.path);
        } else {
          documentsByPath.set(doc.ref.path, doc.data() as Document);
        }
      }
      if (snapshot.metadata.fromCache) {
        observer.onDisconnect?.();
      } else {
        observer.onData(snapshot.docs.map(doc => documentsByPath.get(doc.ref.path) as Document));
      }
    },
    error => observer.onError(toAppError(error)),
  );
}

/** Reports null for a document that does not exist. */
export function observeDocument<Document>(
  ref: DocumentReference,
  observer: Observer<Document | null>,
): Unsubscribe {
  return onSnapshot(
    ref,
    {includeMetadataChanges: true},
    snapshot => {
      if (snapshot.metadata.fromCache) {
        observer.onDisconnect?.();
      } else {
        observer.onData((snapshot.data() as Document | undefined) ?? null);
      }
    },
    error => observer.onError(toAppError(error)),
  );
}
