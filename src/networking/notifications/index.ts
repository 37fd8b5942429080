import {collection, doc, limit, orderBy, query, setDoc, updateDoc, where} from 'firebase/firestore';

import type {InboxNotification} from 'domain/notifications/message';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  type NotificationPreferences,
} from 'domain/notifications/preferences';
import type {EpochMs} from 'domain/time';
import type {Backend} from 'src/networking/backend';
import {toAppError} from 'src/networking/errors';
import {observeDocument, observeQuery, type Observer} from 'src/networking/observe';
import type {Unsubscribe} from 'src/types/common';

const INBOX_PAGE_SIZE = 50;

export function observePreferences(
  {firestore}: Backend,
  userId: string,
  observer: Observer<NotificationPreferences>,
): Unsubscribe {
  return observeDocument<Partial<NotificationPreferences>>(doc(firestore, 'users', userId), {
    ...observer,
    onData: stored => observer.onData({...DEFAULT_NOTIFICATION_PREFERENCES, ...stored}),
  });
}

/** Offline, it settles on reconnection. */
export async function updatePreferences(
  {firestore}: Backend,
  userId: string,
  change: Partial<Omit<NotificationPreferences, 'pushToken'>>,
): Promise<void> {
  await setDoc(doc(firestore, 'users', userId), change, {merge: true}).catch(error => {
    throw toAppError(error);
  });
}

/** Observes the notifications since `minCreatedAt` that no phone has displayed, oldest first. */
export function observeInbox(
  {firestore}: Backend,
  userId: string,
  minCreatedAt: EpochMs,
  observer: Observer<InboxNotification[]>,
): Unsubscribe {
  return observeQuery(
    query(
      collection(firestore, 'users', userId, 'notifications'),
      where('displayedAt', '==', null),
      where('createdAt', '>=', minCreatedAt),
      orderBy('createdAt'),
      limit(INBOX_PAGE_SIZE),
    ),
    observer,
  );
}

export function markDisplayed(
  {firestore}: Backend,
  userId: string,
  id: string,
  displayedAt: EpochMs,
): Promise<void> {
  return updateDoc(doc(firestore, 'users', userId, 'notifications', id), {displayedAt});
}
