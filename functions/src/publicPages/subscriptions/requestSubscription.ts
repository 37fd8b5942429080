import {randomBytes} from 'node:crypto';

import {Timestamp} from 'firebase-admin/firestore';

import {CommandError} from 'domain/commands/commandError';
import {DAY_MS, HOUR_MS} from 'domain/time';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {hashText} from 'functions/src/hashText';
import {DURABLE_ATTEMPT_COUNT, enqueueJob, type JobDefinition} from 'functions/src/jobs/job';
import {getPageRef, getSubscriberCollection} from 'functions/src/publicPages/collections';
import {consumeRateLimit, getCallerKey, type RateLimit} from 'functions/src/rateLimit';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import {buildConfirmationMail, CONFIRMATION_LIFETIME_HOURS} from './mails';
import {sendOnce} from './sendOnce';
import {isActive} from './subscribers';

const TOKEN_BYTE_COUNT = 24;

const CALLER_LIMIT: RateLimit = {
  name: 'subscriptionCaller',
  windows: [
    {maxCount: 20, durationMs: HOUR_MS},
    {maxCount: 60, durationMs: DAY_MS},
  ],
  message: 'There have been too many requests from your network.',
};

/** Counted over all pages. */
const MAILBOX_LIMIT: RateLimit = {
  name: 'subscriptionMailbox',
  windows: [
    {maxCount: 3, durationMs: DAY_MS},
    {maxCount: 6, durationMs: 30 * DAY_MS},
  ],
  message: 'This address has had too many requests.',
};

interface SubscriptionRequest extends SiteAddress {
  email: string;
}

/** Providers deliver `a.b+tag@` to the mailbox of `ab@`, so such variants share one limit. */
function getMailboxKey(email: string): string {
  const [localPart, domain] = email.split('@');
  return `${localPart.split('+')[0].replaceAll('.', '')}@${domain}`;
}

async function consumeMailboxLimit(context: ServerContext, email: string): Promise<boolean> {
  try {
    await consumeRateLimit(context, MAILBOX_LIMIT, getMailboxKey(email));
    return true;
  } catch (error) {
    if (error instanceof CommandError) {
      return false;
    }
    throw error;
  }
}

async function createSubscriber(
  {firestore, clock}: ServerContext,
  request: SubscriptionRequest,
): Promise<void> {
  const ref = getSubscriberCollection(firestore, request).doc(hashText(request.email));
  const now = clock.now();
  await firestore.runTransaction(async transaction => {
    const page = (await transaction.get(getPageRef(firestore, request))).data();
    if (page?.enabled && !isActive((await transaction.get(ref)).data(), now)) {
      transaction.set(ref, {
        ...request,
        id: ref.id,
        confirmed: false,
        token: randomBytes(TOKEN_BYTE_COUNT).toString('hex'),
        createdAt: now,
        lastMailDueAt: null,
        mailLeaseEnd: null,
        expiresAt: Timestamp.fromMillis(now + CONFIRMATION_LIFETIME_HOURS * HOUR_MS),
      });
    }
  });
}

/** An address gets one confirmation e-mail for as long as its request is pending, and none once it is confirmed. */
export const sendConfirmationJob: JobDefinition<SubscriptionRequest> = {
  type: 'sendSubscriptionConfirmation',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  async run(context, request) {
    const {firestore, clock, functionsUrl} = context;
    const ref = getSubscriberCollection(firestore, request).doc(hashText(request.email));
    if (
      !isActive((await ref.get()).data(), clock.now()) &&
      (await consumeMailboxLimit(context, request.email))
    ) {
      await createSubscriber(context, request);
    }
    const snapshot = await ref.get();
    const subscriber = snapshot.data();
    const site = (await getSiteCollection(firestore, request.orgId).doc(request.siteId).get()).data();
    if (site && subscriber && isActive(subscriber, clock.now())) {
      await sendOnce(context, snapshot, subscriber.createdAt, () =>
        buildConfirmationMail(functionsUrl, site.name, subscriber),
      );
    }
  },
};

/** Leaves all that depends on the address to a job, so that neither the reply nor its timing tells if it is known. */
export async function requestSubscription(
  context: ServerContext,
  {orgId, siteId}: SiteAddress,
  email: string,
  ipAddress: string,
): Promise<void> {
  await consumeRateLimit(context, CALLER_LIMIT, getCallerKey(ipAddress));
  const batch = context.firestore.batch();
  enqueueJob(context, batch, sendConfirmationJob, {orgId, siteId, email});
  await batch.commit();
}
