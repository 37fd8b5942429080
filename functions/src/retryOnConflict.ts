import {setTimeout as sleep} from 'node:timers/promises';

import {isWriteConflict} from './writeConflict';

const MAX_ATTEMPT_COUNT = 30;
const FIRST_RETRY_DELAY_MS = 20;
const MAX_RETRY_DELAY_MS = 2000;

/**
 * Repeats `attempt`, which reads and then commits with update-time preconditions, while it loses to other
 * writers. The delay is random, so that writers that collided once do not collide again.
 */
export async function retryOnConflict<Result>(
  attempt: (isRetry: boolean) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attempt(attemptCount > 1);
    } catch (error) {
      if (!isWriteConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
    await sleep(Math.random() * Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1)));
  }
}
