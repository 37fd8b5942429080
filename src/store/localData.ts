import type {Member} from 'domain/members/types';
import type {Device} from 'src/device';

import {APPEARANCE_STORAGE_KEY} from './appearanceStore';
import {DocumentCache} from './documentCache';

/** Unsent work outlasts its user's session. The prefix applies to storage keys and to `documents` paths. */
const QUEUE_PREFIX = 'queue/';

function removeStorageKeys({storage}: Device, shouldRemove: (key: string) => boolean): void {
  storage
    .getAllKeys()
    .filter(shouldRemove)
    .forEach(key => storage.remove(key));
}

/** Downloaded files and notifications are not kept apart by organisation, so all of them are removed. */
function clearFilesAndNotifications({files, notifications}: Device): void {
  Promise.all([files.remove(files.getUri('cache', '')), notifications.cancelAll()]).catch(error =>
    console.error('Failed to remove cached files or notifications', error),
  );
}

/** Removes everything but unsent work and the appearance preference. */
export function clearSessionData(device: Device): void {
  removeStorageKeys(device, key => !key.startsWith(QUEUE_PREFIX) && key !== APPEARANCE_STORAGE_KEY);
  clearFilesAndNotifications(device);
}

/** Removes what the phone holds of one organisation. What the user may still read is fetched again. */
export function clearOrganisationData(device: Device, {userId, orgId}: Member): void {
  new DocumentCache(device.storage, userId, orgId).clear();
  clearFilesAndNotifications(device);
}

/** Removes the unsent work of a deleted account, which nobody can send any more. */
export function clearUnsentWork(device: Device, userId: string): Promise<void> {
  removeStorageKeys(device, key => key.startsWith(`${QUEUE_PREFIX}${userId}/`));
  return device.files.remove(device.files.getUri('documents', QUEUE_PREFIX + userId));
}
