import {FieldValue} from 'firebase-admin/firestore';

import type {Alert, AlertDelivery} from 'domain/alerts/alert';
import type {Member} from 'domain/members/types';
import {buildAlertMessage} from 'domain/notifications/message';
import {
  hasPrecedence,
  isDelivered,
  isRecipient,
  listCoveringAlerts,
  needsNotification,
} from 'domain/notifications/policy';
import {
  isChannelEnabled,
  type NotificationChannel,
  type NotificationPreferences,
} from 'domain/notifications/preferences';
import {MINUTE_MS, type EpochMs} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {getMemberCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {DURABLE_ATTEMPT_COUNT, type JobDefinition} from 'functions/src/jobs/job';

import {buildAlertMail} from './alertMail';
import {readPreferences} from './collections';
import type {SendResult} from './pushService';
import {getMutedUntil} from './quietHours';
import {toUserTime} from './userTime';

/** How long an alert waits for the delivery of a critical one that would stand for it. */
const PRECEDENCE_TIMEOUT_MS = MINUTE_MS;

interface DeliveryPayload extends AlertDelivery {
  orgId: string;
  alertId: string;
  enqueuedAt: EpochMs;
}

/** Returns the alerts that share the notification of `alert`, oldest first. */
async function readGroup({firestore}: ServerContext, alert: Alert): Promise<Alert[]> {
  if (alert.kind !== 'offline') {
    return [alert];
  }
  const group = await getAlertCollection(firestore, alert.orgId).where('groupId', '==', alert.id).get();
  return group.docs.map(snapshot => snapshot.data()).sort((a, b) => a.openedAt - b.openedAt);
}

/** Nothing stands for an offline alert, because its notification also speaks for other assets. */
async function readCoveringAlerts({firestore}: ServerContext, alert: Alert): Promise<Alert[]> {
  if (alert.assetId === null || alert.kind === 'offline') {
    return [];
  }
  const alerts = getAlertCollection(firestore, alert.orgId);
  const results = await Promise.all([
    alerts.where('assetId', '==', alert.assetId).where('isResolved', '==', false).get(),
    alerts.where('supersededBy', '==', alert.id).get(),
  ]);
  return listCoveringAlerts(
    alert,
    results.flatMap(({docs}) => docs.map(snapshot => snapshot.data())),
  );
}

async function sendMessage(
  {firestore, clock, mailer, pushService}: ServerContext,
  channel: NotificationChannel,
  {member, preferences}: {member: Member; preferences: NotificationPreferences},
  group: Alert[],
): Promise<SendResult> {
  const [{orgId, siteId, severity}] = group;
  const site = (await getSiteCollection(firestore, orgId).doc(siteId).get()).data();
  const utcOffsets = site?.utcOffsets ?? [{from: 0, offsetMin: 0}];
  const userOffsetMin = toUserTime(preferences.timezone, clock.now()).offset;
  const message = buildAlertMessage(group, utcOffsets, userOffsetMin, clock.now());
  if (channel === 'push') {
    return pushService.send(member.userId, message);
  }
  const mutedUntil = getMutedUntil(preferences, severity, clock.now());
  if (mutedUntil === null) {
    await mailer.send(buildAlertMail(member, message, group, utcOffsets));
  }
  return {mutedUntil};
}

/** Tells one member of one alert on one channel. It reads everything afresh, since it may run hours later. */
export const deliverAlertJob: JobDefinition<DeliveryPayload> = {
  type: 'deliverAlert',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  async run(context, {orgId, alertId, enqueuedAt, ...delivery}) {
    const {firestore, clock} = context;
    const {userId, channel} = delivery;
    const alerts = getAlertCollection(firestore, orgId);
    const [alertSnapshot, memberSnapshot, preferences] = await Promise.all([
      alerts.doc(alertId).get(),
      getMemberCollection(firestore, orgId).doc(userId).get(),
      readPreferences(firestore, userId),
    ]);
    const [alert, member] = [alertSnapshot.data(), memberSnapshot.data()] as const;
    if (
      alert === undefined ||
      member === undefined ||
      !isRecipient(alert, member) ||
      !isChannelEnabled(preferences, channel, alert.severity) ||
      isDelivered(alert, delivery)
    ) {
      return;
    }

    const group = (await readGroup(context, alert)).filter(other =>
      needsNotification(other, userId, clock.now()),
    );
    const coveringAlerts = await readCoveringAlerts(context, alert);
    if (group.length === 0 || coveringAlerts.some(other => isDelivered(other, delivery))) {
      return;
    }
    const waitEnd = enqueuedAt + PRECEDENCE_TIMEOUT_MS;
    if (clock.now() < waitEnd && coveringAlerts.some(other => hasPrecedence(other, alert))) {
      return {runAt: waitEnd};
    }

    const {mutedUntil} = await sendMessage(context, channel, {member, preferences}, group);
    if (mutedUntil !== null) {
      return {runAt: mutedUntil};
    }
    const batch = firestore.batch();
    for (const id of new Set([alertId, ...group.map(other => other.id)])) {
      batch.update(alerts.doc(id), {deliveries: FieldValue.arrayUnion(delivery)});
    }
    await batch.commit();
  },
};
