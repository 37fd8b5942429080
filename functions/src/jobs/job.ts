import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';

import {MINUTE_MS, type EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';

/** `jobs/{jobId}`: server work that outlasts a crash. The document is deleted when the work is done. */
export interface Job {
  type: string;
  payload: unknown;
  /** The job does not start before this time. While it runs, this is the end of its lease. */
  runAt: EpochMs;
  attemptCount: number;
  /** When the scheduled function moved the job to this document. */
  requeuedAt?: EpochMs;
}

/** Returned by a job that cannot do its work yet. It runs again at `runAt`, with all its attempts. */
export interface Postponement {
  runAt: EpochMs;
}

/** A job runs at least once, so `run` must give the same result when it is repeated. */
export interface JobDefinition<Payload> {
  type: string;
  maxAttemptCount: number;
  run(context: ServerContext, payload: Payload): Promise<Postponement | void>;
  /** Called in place of `run` once the attempts are used up. */
  handleFailure?(context: ServerContext, payload: Payload): Promise<void>;
}

/** A `WriteBatch` or a `Transaction`. */
interface JobWriter {
  create(ref: DocumentReference<Job>, job: Job): unknown;
}

/** Longer than the timeout of the function that runs jobs, so that two attempts never overlap. */
export const JOB_LEASE_MS = 10 * MINUTE_MS;

/** For work that must be done although nobody waits for it. With the backoff, it outlasts an outage of two days. */
export const DURABLE_ATTEMPT_COUNT = 55;

export function getJobCollection(firestore: Firestore): CollectionReference<Job> {
  return firestore.collection('jobs') as CollectionReference<Job>;
}

/** Adds a job to `writer`, so that it exists exactly when the change that calls for it is committed. */
export function enqueueJob<Payload>(
  {firestore, clock}: ServerContext,
  writer: JobWriter,
  definition: JobDefinition<Payload>,
  payload: Payload,
  runAt: EpochMs = clock.now(),
): void {
  writer.create(getJobCollection(firestore).doc(), {type: definition.type, payload, runAt, attemptCount: 0});
}
