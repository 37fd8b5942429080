import type {Transaction} from 'firebase-admin/firestore';

import type {Member} from 'domain/members/types';
import {HOUR_MS, MINUTE_MS} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {enqueueJob} from 'functions/src/jobs/job';
import {getMembershipQuery} from 'functions/src/members/queries';

import {deleteUserDataJob} from './deleteUserDataJob';
import {ignoreMissingUser} from './users';

/** Longer than the life of an ID token, with which another phone can still write the user's preferences. */
const SECOND_PASS_DELAY_MS = HOUR_MS + 5 * MINUTE_MS;

/** Deletes the memberships and the account at once, and the rest by a job. `checkMember` may throw to refuse. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  checkMember?: (transaction: Transaction, member: Member) => Promise<void>,
): Promise<void> {
  const {auth, firestore, clock} = context;
  await firestore.runTransaction(async transaction => {
    const memberships = await transaction.get(getMembershipQuery(firestore, userId));
    for (const membership of memberships.docs) {
      await checkMember?.(transaction, membership.data());
    }
    memberships.docs.forEach(({ref}) => transaction.delete(ref));
    enqueueJob(context, transaction, deleteUserDataJob, {userId});
    enqueueJob(context, transaction, deleteUserDataJob, {userId}, clock.now() + SECOND_PASS_DELAY_MS);
  });
  await auth.deleteUser(userId).catch(ignoreMissingUser);
}
