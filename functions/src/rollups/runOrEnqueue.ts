import {SECOND_MS} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {enqueueJob, type JobDefinition} from 'functions/src/jobs/job';

/** Up to this many pieces of work cost less in the scheduled function than as a job each. */
const MAX_INLINE_COUNT = 12;
/** No further piece starts here after this long, so that the next minute's run is not delayed. */
export const INLINE_TIME_LIMIT_MS = 10 * SECOND_MS;
const MAX_BATCH_JOB_COUNT = 400;

async function enqueueJobs<Payload>(
  context: ServerContext,
  definition: JobDefinition<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  for (let start = 0; start < payloads.length; start += MAX_BATCH_JOB_COUNT) {
    const batch = context.firestore.batch();
    payloads
      .slice(start, start + MAX_BATCH_JOB_COUNT)
      .forEach(payload => enqueueJob(context, batch, definition, payload));
    await batch.commit();
  }
}

/** Runs a few quick `payloads` here, one after another, and fans others out as jobs. One failure stops no other. */
export async function runOrEnqueue<Payload>(
  context: ServerContext,
  definition: JobDefinition<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  const inlinePayloads = payloads.length <= MAX_INLINE_COUNT ? payloads : [];
  const deadline = performance.now() + INLINE_TIME_LIMIT_MS;
  const errors: unknown[] = [];
  let runCount = 0;
  while (runCount < inlinePayloads.length && performance.now() < deadline) {
    await definition.run(context, inlinePayloads[runCount]).catch(error => errors.push(error));
    runCount++;
  }
  await enqueueJobs(context, definition, payloads.slice(runCount));
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${runCount} runs of "${definition.type}" failed`);
  }
}
