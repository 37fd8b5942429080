import {getPageUrl} from 'domain/publicPages/links';
import type {PublicPage} from 'domain/publicPages/types';
import type {EpochMs} from 'domain/time';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {DURABLE_ATTEMPT_COUNT, enqueueJob, type JobDefinition} from 'functions/src/jobs/job';
import {PAGE_SIZE, processMatches} from 'functions/src/processMatches';
import {getPageRef, getSubscriberCollection} from 'functions/src/publicPages/collections';
import {readSiteData} from 'functions/src/publicPages/readSiteData';
import {listShownMetrics} from 'functions/src/publicPages/view/figures';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import {buildUpdateContent, buildUpdateMail} from './mails';
import {sendOnce} from './sendOnce';
import {getNextUpdateTime} from './updateSchedule';

/** So many e-mails fit a job's time limit even when each runs into the SMTP timeout. */
const RECIPIENTS_PER_JOB = 25;

interface WeeklyUpdate extends SiteAddress {
  dueAt: EpochMs;
}

/** Reads the settings anew, so that a retry sends nothing that has been hidden since. */
export const sendUpdateJob: JobDefinition<WeeklyUpdate & {subscriberIds: string[]}> = {
  type: 'sendWeeklyUpdate',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  async run(context, {dueAt, subscriberIds, ...site}) {
    const {firestore, clock, functionsUrl} = context;
    const page = (await getPageRef(firestore, site).get()).data();
    const data = page?.enabled ? await readSiteData(context, site) : null;
    if (page === undefined || data === null) {
      return;
    }
    const input = {data, metrics: listShownMetrics(data, page.metrics), now: clock.now()};
    const content = buildUpdateContent(input, dueAt, getPageUrl(functionsUrl, page.slug));
    const errors: unknown[] = [];
    for (const subscriberId of subscriberIds) {
      const snapshot = await getSubscriberCollection(firestore, site).doc(subscriberId).get();
      if (snapshot.data()?.confirmed) {
        await sendOnce(context, snapshot, dueAt, subscriber =>
          buildUpdateMail(functionsUrl, content, subscriber),
        ).catch(error => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `${errors.length} of ${subscriberIds.length} weekly updates were not sent`,
      );
    }
  },
};

export const fanOutUpdateJob: JobDefinition<WeeklyUpdate> = {
  type: 'fanOutWeeklyUpdate',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  async run(context, update) {
    const {firestore} = context;
    const {docs} = await getSubscriberCollection(firestore, update)
      .where('confirmed', '==', true)
      .select()
      .get();
    const batch = firestore.batch();
    for (let index = 0; index < docs.length; index += RECIPIENTS_PER_JOB) {
      const subscriberIds = docs.slice(index, index + RECIPIENTS_PER_JOB).map(({id}) => id);
      enqueueJob(context, batch, sendUpdateJob, {...update, subscriberIds});
    }
    await batch.commit();
  },
};

function startUpdate(context: ServerContext, {orgId, siteId}: SiteAddress): Promise<void> {
  const {firestore, clock} = context;
  const pageRef = getPageRef(firestore, {orgId, siteId});
  return firestore.runTransaction(async transaction => {
    const page = (await transaction.get(pageRef)).data();
    const dueAt = page?.nextUpdateAt ?? Infinity;
    const site = (await getSiteCollection(firestore, orgId).doc(siteId).get()).data();
    if (page === undefined || site === undefined || dueAt > clock.now()) {
      return;
    }
    transaction.update(pageRef, {nextUpdateAt: getNextUpdateTime(site.utcOffsets, clock.now())});
    if (page.subscriberCount > 0) {
      enqueueJob(context, transaction, fanOutUpdateJob, {orgId, siteId, dueAt});
    }
  });
}

export function startDueUpdates(context: ServerContext): Promise<void> {
  const duePages = context.firestore
    .collectionGroup('publicPages')
    .where('nextUpdateAt', '<=', context.clock.now())
    .orderBy('nextUpdateAt')
    .limit(PAGE_SIZE);
  return processMatches(duePages, snapshot => startUpdate(context, snapshot.data() as PublicPage));
}
