import type {ServerContext} from 'functions/src/context';
import {enqueueJob, type JobDefinition} from 'functions/src/jobs/job';

/** Up to this many pieces of work cost less in the scheduled function than as a job each. */
const MAX_INLINE_COUNT = 12;
const MAX_BATCH_JOB_COUNT = 400;

/** Runs a few `payloads` here, one after another, and fans many out as jobs. One failure stops no other. */
export async function runOrEnqueue<Payload>(
  context: ServerContext,
  definition: JobDefinition<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  if (payloads.length > MAX_INLINE_COUNT) {
    for (let start = 0; start < payloads.length; start += MAX_BATCH_JOB_COUNT) {
      const batch = context.firestore.batch();
      payloads
        .slice(start, start + MAX_BATCH_JOB_COUNT)
        .forEach(payload => enqueueJob(context, batch, definition, payload));
      await batch.commit();
    }
    return;
  }
  const errors: unknown[] = [];
  for (const payload of payloads) {
    await definition.run(context, payload).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${payloads.length} runs of "${definition.type}" failed`,
    );
  }
}
