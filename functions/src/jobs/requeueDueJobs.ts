import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {MINUTE_MS, type EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {PAGE_SIZE, processMatches} from 'functions/src/processMatches';
import {isWriteConflict} from 'functions/src/writeConflict';

import {getJobCollection, type Job} from './job';

/** Requeueing voids a pending creation event, so a backlog of events gets this long to reach the job. */
export const EVENT_TIMEOUT_MS = 10 * MINUTE_MS;

/** An attempt moves `runAt` past `requeuedAt`. */
function hasPendingEvent({runAt, requeuedAt = -Infinity}: Job, now: EpochMs): boolean {
  return requeuedAt >= runAt && now - requeuedAt < EVENT_TIMEOUT_MS;
}

async function requeueJob(
  {clock, firestore}: ServerContext,
  snapshot: QueryDocumentSnapshot<Job>,
): Promise<void> {
  const now = clock.now();
  if (hasPendingEvent(snapshot.data(), now)) {
    return;
  }
  try {
    await firestore
      .batch()
      .delete(snapshot.ref, {lastUpdateTime: snapshot.updateTime})
      .create(getJobCollection(firestore).doc(), {...snapshot.data(), requeuedAt: now})
      .commit();
  } catch (error) {
    // On a conflict, another invocation has leased or requeued the job.
    if (!isWriteConflict(error)) {
      throw error;
    }
  }
}

/**
 * Moves each due job to a new document, whose creation event runs it in an invocation of its own. That
 * covers delayed jobs, retries, expired leases and lost events.
 */
export function requeueDueJobs(context: ServerContext): Promise<void> {
  const dueJobs = getJobCollection(context.firestore).where('runAt', '<=', context.clock.now());
  return processMatches(dueJobs.orderBy('runAt').limit(PAGE_SIZE), snapshot => requeueJob(context, snapshot));
}
