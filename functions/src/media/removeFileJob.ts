import type {EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {DURABLE_ATTEMPT_COUNT, enqueueJob, type JobDefinition} from 'functions/src/jobs/job';

import type {MediaFile} from './mediaStore';

export const removeFileJob: JobDefinition<{key: string}> = {
  type: 'removeFile',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  run: ({mediaStore}, {key}) => mediaStore.remove(key),
};

/** The removal is scheduled first, so that no crash leaves a file behind. */
export async function putTemporaryFile(
  context: ServerContext,
  key: string,
  file: MediaFile,
  expiresAt: EpochMs,
): Promise<void> {
  const batch = context.firestore.batch();
  enqueueJob(context, batch, removeFileJob, {key}, expiresAt);
  await batch.commit();
  await context.mediaStore.put(key, file);
}
