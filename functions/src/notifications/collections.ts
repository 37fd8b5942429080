import type {CollectionReference, DocumentReference, Firestore, Timestamp} from 'firebase-admin/firestore';

import type {InboxNotification} from 'domain/notifications/message';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  type NotificationPreferences,
} from 'domain/notifications/preferences';

/** A TTL policy deletes the document after `expiresAt`. */
type StoredNotification = InboxNotification & {expiresAt: Timestamp};

export function getPreferencesRef(
  firestore: Firestore,
  userId: string,
): DocumentReference<Partial<NotificationPreferences>> {
  return firestore.collection('users').doc(userId);
}

export function getInboxCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<StoredNotification> {
  return getPreferencesRef(firestore, userId).collection(
    'notifications',
  ) as CollectionReference<StoredNotification>;
}

export async function readPreferences(
  firestore: Firestore,
  userId: string,
): Promise<NotificationPreferences> {
  return {...DEFAULT_NOTIFICATION_PREFERENCES, ...(await getPreferencesRef(firestore, userId).get()).data()};
}
