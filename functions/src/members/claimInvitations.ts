import type {Query} from 'firebase-admin/firestore';

import {createMember} from 'domain/members/createMember';
import {deriveDisplayName} from 'domain/members/displayName';
import {isInvitationExpired} from 'domain/members/invitations';
import type {Invitation} from 'domain/members/types';
import {requireActiveUser} from 'functions/src/accounts/users';
import {getMemberCollection} from 'functions/src/collections';
import type {SignedInCommandContext} from 'functions/src/commands/handler';

import {getMembershipQuery} from './queries';

/** Turns the valid invitations to the caller's verified address into memberships, and returns their number. */
export async function claimInvitations(context: SignedInCommandContext): Promise<number> {
  const {firestore, clock, account} = context;
  const {userId, email} = account;
  if (email === null || !account.isEmailVerified) {
    return 0;
  }
  const invitationQuery = firestore
    .collectionGroup('invitations')
    .where('email', '==', email) as Query<Invitation>;
  // Every launch asks, and nearly always there is none.
  if ((await invitationQuery.get()).empty) {
    return 0;
  }
  const user = await requireActiveUser(context);
  if (!user.emailVerified || user.email?.toLowerCase() !== email) {
    return 0;
  }

  return firestore.runTransaction(async transaction => {
    const invitations = await transaction.get(invitationQuery);
    const memberships = (await transaction.get(getMembershipQuery(firestore, userId))).docs.map(doc =>
      doc.data(),
    );
    const claimableInvitations = invitations.docs.filter(
      doc =>
        !isInvitationExpired(doc.data(), clock.now()) &&
        !memberships.some(({orgId}) => orgId === doc.data().orgId),
    );
    for (const doc of claimableInvitations) {
      const {orgId, organisationName, role} = doc.data();
      const member = createMember(
        {id: orgId, name: organisationName},
        {
          userId,
          email,
          role,
          displayName: memberships[0]?.displayName ?? deriveDisplayName(email, user.displayName),
          tourDone: memberships.some(({tourDone}) => tourDone),
          joinedAt: clock.now(),
        },
      );
      transaction.create(getMemberCollection(firestore, orgId).doc(userId), member);
      transaction.delete(doc.ref);
    }
    return claimableInvitations.length;
  });
}
