import {useEffect, useState} from 'react';

import type {InboxNotification} from 'domain/notifications/message';
import {DAY_MS} from 'domain/time';
import {useDevice, type Device} from 'src/device';
import {useBackend} from 'src/networking/backend';
import {markDisplayed, observeInbox} from 'src/networking/notifications';

import {useSession} from './useSession';

/** What waited longer for the app to open is left to the Alerts tab. */
const MAX_NOTIFICATION_AGE_MS = DAY_MS;

async function displayNotifications(
  {notifications, permissions}: Device,
  inbox: readonly InboxNotification[],
  onDisplayed: (id: string) => void,
): Promise<void> {
  // With an alert to show, the system's prompt explains itself.
  if ((await permissions.getStatus('notifications')) === 'undetermined') {
    await permissions.request('notifications');
  }
  for (const {id, title, body, severity, orgId, alertId} of inbox) {
    await notifications.display({id, title, body, severity, data: orgId && alertId ? {orgId, alertId} : {}});
    onDisplayed(id);
  }
}

/** Displays what arrives in the user's inbox, from every organisation that they still belong to. */
export function useInboxDisplay(userId: string): void {
  const backend = useBackend();
  const device = useDevice();
  const memberships = useSession(state => state.memberships);
  const [inbox, setInbox] = useState<InboxNotification[]>([]);
  const [handledIds] = useState(() => new Set<string>());

  useEffect(
    () =>
      observeInbox(backend, userId, device.clock.now() - MAX_NOTIFICATION_AGE_MS, {
        onData: setInbox,
        onError: error => console.warn('The notification inbox listener ended', error),
      }),
    [backend, device, userId],
  );

  useEffect(() => {
    const newNotifications = inbox.filter(
      ({id, orgId}) =>
        !handledIds.has(id) && (orgId === null || memberships?.some(member => member.orgId === orgId)),
    );
    if (newNotifications.length === 0) {
      return;
    }
    newNotifications.forEach(({id}) => handledIds.add(id));
    const logFailure = (error: unknown): void =>
      console.warn('Failed to display or mark a notification', error);
    // Offline, a write does not settle, so the next notification does not wait for it.
    displayNotifications(device, newNotifications, id => {
      markDisplayed(backend, userId, id, device.clock.now()).catch(logFailure);
    }).catch(logFailure);
  }, [backend, device, handledIds, inbox, memberships, userId]);
}
