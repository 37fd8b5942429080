import type {Alert} from 'domain/alerts/alert';
import type {Severity} from 'domain/alerts/types';
import {describeAlert, describeAlertStart, describeAlertSubject} from 'domain/alerts/wording';
import {getUtcOffsetMin, type EpochMs, type UtcOffsets} from 'domain/time';

export interface PushMessage {
  title: string;
  body: string;
  severity: Severity;
  /** The alert that a press opens; both are null for the test alert. */
  orgId: string | null;
  alertId: string | null;
}

export interface AlertMessage extends PushMessage {
  orgId: string;
  alertId: string;
}

/** `users/{userId}/notifications/{id}` */
export interface InboxNotification extends PushMessage {
  id: string;
  createdAt: EpochMs;
  /** Written by the phone that displayed it. */
  displayedAt: EpochMs | null;
}

export const TEST_MESSAGE: PushMessage = {
  title: 'Test alert',
  body: 'This is how Fieldwatt tells you that something needs attention.',
  severity: 'warning',
  orgId: null,
  alertId: null,
};

/** `group` holds the alerts that share this notification, the one that a press opens first. */
export function buildAlertMessage(
  group: readonly Alert[],
  utcOffsets: UtcOffsets,
  userOffsetMin: number,
  now: EpochMs,
): AlertMessage {
  const [alert] = group;
  const isSingle = group.length === 1;
  const subject = isSingle ? describeAlertSubject(alert) : alert.siteName;
  const start = describeAlertStart(alert, utcOffsets, now);
  const needsZoneNote = alert.kind !== 'degradation' && getUtcOffsetMin(utcOffsets, now) !== userOffsetMin;
  return {
    title: isSingle ? describeAlert(alert) : `${group.length} assets stopped sending readings`,
    body: `${subject}. ${needsZoneNote ? start.replace(/\.$/, ', site time.') : start}`,
    severity: alert.severity,
    orgId: alert.orgId,
    alertId: alert.id,
  };
}
