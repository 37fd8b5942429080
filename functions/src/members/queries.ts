import type {CollectionReference, Firestore, Query, Transaction} from 'firebase-admin/firestore';

import type {Invitation, Member} from 'domain/members/types';
import {getMemberCollection, getOrganisationCollection} from 'functions/src/collections';

export function getInvitationCollection(
  firestore: Firestore,
  orgId: string,
): CollectionReference<Invitation> {
  return getOrganisationCollection(firestore, orgId, 'invitations');
}

/** The user's member document in each of their organisations. */
export function getMembershipQuery(firestore: Firestore, userId: string): Query<Member> {
  return firestore.collectionGroup('members').where('userId', '==', userId) as Query<Member>;
}

/** Reads the managers inside `transaction`, so that of two concurrent removals the second sees the first. */
export async function isLastManager(
  firestore: Firestore,
  transaction: Transaction,
  member: Member,
): Promise<boolean> {
  if (member.role !== 'manager') {
    return false;
  }
  const managers = await transaction.get(
    getMemberCollection(firestore, member.orgId).where('role', '==', 'manager').limit(2),
  );
  return managers.size < 2;
}
