import type {UserRecord} from 'firebase-admin/auth';

import {CommandError} from 'domain/commands/commandError';
import {SECOND_MS} from 'domain/time';
import type {SignedInCommandContext} from 'functions/src/commands/handler';

/** A `catch` handler for Firebase Auth calls that turns "no such user" into null. */
export function ignoreMissingUser(error: unknown): null {
  if ((error as {code?: unknown}).code === 'auth/user-not-found') {
    return null;
  }
  throw error;
}

/** Returns the caller's current record. Their ID token may outlast deletion or revocation by an hour. */
export async function requireActiveUser({auth, account}: SignedInCommandContext): Promise<UserRecord> {
  const user = await auth.getUser(account.userId).catch(ignoreMissingUser);
  const revokedAt = user?.tokensValidAfterTime === undefined ? 0 : Date.parse(user.tokensValidAfterTime);
  if (user === null || user.disabled || account.authTimeSec * SECOND_MS < revokedAt) {
    throw new CommandError('unauthenticated', 'Your session has ended. Sign in again.');
  }
  return user;
}
