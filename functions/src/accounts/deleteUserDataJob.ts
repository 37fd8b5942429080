import {DURABLE_ATTEMPT_COUNT, type JobDefinition} from 'functions/src/jobs/job';

import {ignoreMissingUser} from './users';

/** Deletes the account and what is personal to it. Visits and their logbooks are the organisation's, and stay. */
export const deleteUserDataJob: JobDefinition<{userId: string}> = {
  type: 'deleteUserData',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  async run({auth, firestore}, {userId}) {
    await auth.deleteUser(userId).catch(ignoreMissingUser);
    await firestore.recursiveDelete(firestore.collection('users').doc(userId));
    // The query also finds visits in organisations that the user left earlier.
    const visits = await firestore.collectionGroup('visits').where('userId', '==', userId).select().get();
    for (const visit of visits.docs) {
      await firestore.recursiveDelete(visit.ref.collection('routePoints'));
    }
  },
};
