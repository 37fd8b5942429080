import type {Alert} from 'domain/alerts/alert';
import {isRecipient} from 'domain/notifications/policy';
import {NOTIFICATION_CHANNELS} from 'domain/notifications/preferences';
import {getMemberCollection} from 'functions/src/collections';
import {runWithReceipt} from 'functions/src/commands/receipts';
import {DURABLE_ATTEMPT_COUNT, enqueueJob, type JobDefinition} from 'functions/src/jobs/job';

import {deliverAlertJob} from './deliverAlertJob';

/** Enqueues a delivery for each recipient and channel, so that one that fails holds back no other. */
export const notifyMembersJob: JobDefinition<Pick<Alert, 'id' | 'orgId' | 'kind' | 'visitUser'>> = {
  type: 'notifyMembers',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  async run(context, alert) {
    const {id: alertId, orgId} = alert;
    const members = await getMemberCollection(context.firestore, orgId).get();
    const recipients = members.docs.map(member => member.data()).filter(member => isRecipient(alert, member));
    const enqueuedAt = context.clock.now();
    await runWithReceipt(context, `notifyMembers:${orgId}:${alertId}`, async transaction => {
      for (const {userId} of recipients) {
        for (const channel of NOTIFICATION_CHANNELS) {
          enqueueJob(context, transaction, deliverAlertJob, {orgId, alertId, userId, channel, enqueuedAt});
        }
      }
    });
  },
};
