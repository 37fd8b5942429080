import type {DocumentSnapshot} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {HOUR_MS, MINUTE_MS} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {isWriteConflict} from 'functions/src/writeConflict';

import {jobDefinitions} from './definitions';
import {getJobCollection, JOB_LEASE_MS, type Job, type Postponement} from './job';

const MAX_RETRY_DELAY_MS = HOUR_MS;

function getRetryDelayMs(attemptCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, MINUTE_MS * 2 ** (attemptCount - 1));
}

/** Returns false when another invocation changed the job since `snapshot` was read. */
async function acquireLease(
  context: ServerContext,
  snapshot: DocumentSnapshot<Job>,
  attemptCount: number,
): Promise<boolean> {
  try {
    await snapshot.ref.update(
      {runAt: context.clock.now() + JOB_LEASE_MS, attemptCount},
      {lastUpdateTime: snapshot.updateTime},
    );
    return true;
  } catch (error) {
    if (isWriteConflict(error)) {
      return false;
    }
    throw error;
  }
}

async function executeAttempt(
  context: ServerContext,
  job: Job,
  attemptCount: number,
): Promise<Postponement | void> {
  const definition = jobDefinitions.find(({type}) => type === job.type);
  if (definition === undefined) {
    throw new Error(`No job definition has type "${job.type}"`);
  }
  if (attemptCount <= definition.maxAttemptCount) {
    return definition.run(context, job.payload);
  }
  logger.error(`Job of type "${job.type}" failed ${definition.maxAttemptCount} times and is discarded`);
  await definition.handleFailure?.(context, job.payload);
}

/** Runs one attempt, if the job exists and is due. */
export async function runJobById(context: ServerContext, jobId: string): Promise<void> {
  const snapshot = await getJobCollection(context.firestore).doc(jobId).get();
  const job = snapshot.data();
  if (job === undefined || job.runAt > context.clock.now()) {
    return;
  }
  const attemptCount = job.attemptCount + 1;
  if (!(await acquireLease(context, snapshot, attemptCount))) {
    return;
  }
  try {
    const postponement = await executeAttempt(context, job, attemptCount);
    await (postponement ? snapshot.ref.update({...postponement, attemptCount: 0}) : snapshot.ref.delete());
  } catch (error) {
    logger.warn(`Attempt ${attemptCount} of job ${snapshot.id} (${job.type}) failed`, error);
    await snapshot.ref.update({runAt: context.clock.now() + getRetryDelayMs(attemptCount)});
  }
}
