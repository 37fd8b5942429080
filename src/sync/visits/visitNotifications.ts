import {formatDuration, formatTime} from 'domain/format/dates';
import {MINUTE_MS, type EpochMs} from 'domain/time';
import {OVERDUE_DELAY_MS, TRACKING_TIMEOUT_MS} from 'domain/visits/limits';
import type {Visit} from 'domain/visits/types';
import {getOverdueTime, getVisitUtcOffsets} from 'domain/visits/visit';
import type {LocalNotification, LocalNotifications} from 'src/device/notifications';

const REMINDER_LEAD_MS = 10 * MINUTE_MS;

type NotificationName = 'reminder' | 'tracking' | 'end';

function getNotificationId({id}: Visit, name: NotificationName): string {
  return `visit-${id}-${name}`;
}

function buildNotification(
  visit: Visit,
  name: NotificationName,
  title: string,
  body: string,
): LocalNotification {
  const data = {orgId: visit.orgId, visitId: visit.id};
  return {id: getNotificationId(visit, name), title, body, severity: 'warning', data};
}

function buildEndNotification(visit: Visit, reason: string): LocalNotification {
  return buildNotification(visit, 'end', `Checked out of ${visit.siteName}`, `${reason} Add your summary.`);
}

function listTriggers(visit: Visit): {notification: LocalNotification; time: EpochMs}[] {
  const plannedEnd = formatTime(getVisitUtcOffsets(visit), visit.plannedEndAt);
  const reminder = buildNotification(
    visit,
    'reminder',
    `Your visit is planned to end at ${plannedEnd}`,
    `Still working at ${visit.siteName}? Add time, or check out when you’re done.`,
  );
  const overdue = buildEndNotification(
    visit,
    `You were ${formatDuration(OVERDUE_DELAY_MS)} past your planned end.`,
  );
  const trackingLost = buildNotification(
    visit,
    'tracking',
    'Tracking lost',
    `No position for ${formatDuration(TRACKING_TIMEOUT_MS)} at ${visit.siteName}. Open Fieldwatt to pick it up again.`,
  );
  return [
    {notification: reminder, time: visit.plannedEndAt - REMINDER_LEAD_MS},
    {notification: overdue, time: getOverdueTime(visit)},
    ...(visit.isTracked ? [{notification: trackingLost, time: visit.lastFixAt + TRACKING_TIMEOUT_MS}] : []),
  ];
}

function logFailures(requests: Promise<void>[]): void {
  Promise.all(requests).catch(error => console.error('Failed to update the notifications of a visit', error));
}

/** Hands the time limits to the system, which shows them also while the app is suspended or closed. */
export function scheduleVisitNotifications(
  notifications: LocalNotifications,
  visit: Visit,
  now: EpochMs,
): void {
  logFailures(
    listTriggers(visit)
      .filter(({time}) => time > now)
      .map(({notification, time}) => notifications.schedule(notification, time)),
  );
}

export function cancelVisitNotifications(
  notifications: LocalNotifications,
  visit: Visit,
  names: NotificationName[] = ['reminder', 'tracking', 'end'],
): void {
  logFailures(names.map(name => notifications.cancel(getNotificationId(visit, name))));
}

/** The notification of an overdue visit was scheduled ahead, and stays. */
export function notifyOfCheckOut(notifications: LocalNotifications, visit: Visit): void {
  const isManual = visit.checkOutReason === 'manual';
  cancelVisitNotifications(notifications, visit, isManual ? undefined : ['reminder', 'tracking']);
  if (visit.checkOutReason === 'left_site') {
    logFailures([notifications.display(buildEndNotification(visit, 'You left the site.'))]);
  }
}
