import type {Alert, AlertDelivery} from 'domain/alerts/alert';
import type {Member} from 'domain/members/types';
import {HOUR_MS, type EpochMs} from 'domain/time';

/** Longer than a deviation rule usually takes to follow the fault of a stopped machine. */
const INCIDENT_WINDOW_MS = 3 * HOUR_MS;
const MAX_PAST_GAP_AGE_MS = HOUR_MS;

export function isRecipient(
  {kind, visitUser}: Pick<Alert, 'kind' | 'visitUser'>,
  {role, userId}: Pick<Member, 'role' | 'userId'>,
): boolean {
  switch (kind) {
    case 'overdue':
      return role === 'manager' || userId === visitUser?.userId;
    case 'tracking_lost':
      return role === 'manager';
    default:
      return true;
  }
}

/** A phone reports lost tracking when it reconnects, so that alert is news although it has cleared. */
export function needsNotification(alert: Alert, userId: string, now: EpochMs): boolean {
  if (!alert.isResolved) {
    return alert.ackBy !== userId;
  }
  return (
    alert.kind === 'tracking_lost' &&
    alert.resolution === 'cleared' &&
    now - alert.openedAt < MAX_PAST_GAP_AGE_MS
  );
}

export function isDelivered({deliveries}: Alert, {userId, channel}: AlertDelivery): boolean {
  return deliveries.some(delivery => delivery.userId === userId && delivery.channel === channel);
}

/**
 * `relatedAlerts` are the asset's unresolved ones and those that `alert` superseded.
 * Returns those whose notification stands for its own.
 */
export function listCoveringAlerts(alert: Alert, relatedAlerts: readonly Alert[]): Alert[] {
  return relatedAlerts.filter(
    ({id, severity, openedAt}) =>
      id !== alert.id && severity === 'critical' && Math.abs(alert.openedAt - openedAt) <= INCIDENT_WINDOW_MS,
  );
}

/** Orders the alerts of one incident, so that of those that open together exactly one is sent first. */
export function hasPrecedence(criticalAlert: Alert, alert: Alert): boolean {
  const order = criticalAlert.openedAt - alert.openedAt || criticalAlert.id.localeCompare(alert.id);
  return !criticalAlert.isResolved && (alert.severity !== 'critical' || order < 0);
}
