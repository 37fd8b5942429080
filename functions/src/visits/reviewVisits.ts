import type {Query, Transaction} from 'firebase-admin/firestore';

import {isReviewNeeded, reviewVisit} from 'domain/visits/review';
import type {Visit} from 'domain/visits/types';
import type {ServerContext} from 'functions/src/context';
import {PAGE_SIZE, processMatches} from 'functions/src/processMatches';
import {refreshSiteSummary} from 'functions/src/sites/refreshSiteSummary';
import {markSiteStale} from 'functions/src/sites/staleSites';

import {getVisitCollection} from './collections';
import {receiveCheckIn} from './receiveCheckIn';
import {updateVisitAlerts} from './visitAlerts';

/**
 * Reviews `visit`, which is `storedVisit` as read in `transaction` with any change of the caller's, and
 * writes it with its alerts. Returns whether an alert may have opened or ended.
 */
export async function writeVisitReview(
  context: ServerContext,
  transaction: Transaction,
  storedVisit: Visit,
  visit = storedVisit,
): Promise<boolean> {
  const receivedVisit =
    visit.verification === null ? await receiveCheckIn(context, transaction, visit) : visit;
  const reviewedVisit = reviewVisit(receivedVisit, context.clock.now());
  const hasAlertChange = await updateVisitAlerts(context, transaction, storedVisit, reviewedVisit);
  transaction.set(getVisitCollection(context.firestore, visit.orgId).doc(visit.id), reviewedVisit);
  return hasAlertChange;
}

async function reviewStoredVisit(context: ServerContext, {id, orgId, siteId}: Visit): Promise<void> {
  const hasAlertChange = await context.firestore.runTransaction(async transaction => {
    const visit = (await transaction.get(getVisitCollection(context.firestore, orgId).doc(id))).data();
    if (visit === undefined || !(await writeVisitReview(context, transaction, visit))) {
      return false;
    }
    markSiteStale(context, transaction, {orgId, siteId});
    return true;
  });
  if (hasAlertChange) {
    await refreshSiteSummary(context, {orgId, siteId});
  }
}

/** The trigger's work. The review reads the visit again, so events may repeat or arrive in any order. */
export async function handleVisitWrite(context: ServerContext, visit: Visit | undefined): Promise<void> {
  if (visit !== undefined && isReviewNeeded(visit, context.clock.now())) {
    await reviewStoredVisit(context, visit);
  }
}

export function reviewDueVisits(context: ServerContext): Promise<void> {
  const dueVisits = context.firestore
    .collectionGroup('visits')
    .where('reviewDueAt', '<=', context.clock.now())
    .orderBy('reviewDueAt')
    .limit(PAGE_SIZE) as Query<Visit>;
  return processMatches(dueVisits, visit => reviewStoredVisit(context, visit.data()));
}
