import {collectionGroup, doc, query, where, writeBatch} from 'firebase/firestore';

import type {Invitation, Member} from 'domain/members/types';
import type {Backend} from 'src/networking/backend';
import {toAppError} from 'src/networking/errors';
import {observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

/** Observes the user's member document in each organisation that they belong to. */
export function observeMemberships(
  {firestore}: Backend,
  userId: string,
  observer: Observer<Member[]>,
): Unsubscribe {
  return observeQuery(query(collectionGroup(firestore, 'members'), where('userId', '==', userId)), observer);
}

export function observeMembers(backend: OrganisationBackend, observer: Observer<Member[]>): Unsubscribe {
  return observeQuery(getOrganisationCollection(backend, 'members'), observer);
}

export function observeInvitations(
  backend: OrganisationBackend,
  observer: Observer<Invitation[]>,
): Unsubscribe {
  return observeQuery(getOrganisationCollection(backend, 'invitations'), observer);
}

/** Writes the fields that a user owns to each of their `memberships`. Offline, it settles on reconnection. */
export async function updateOwnMemberships(
  {firestore}: Backend,
  memberships: Member[],
  change: Partial<Pick<Member, 'displayName' | 'tourDone'>>,
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const {orgId, userId} of memberships) {
    batch.update(doc(firestore, 'organisations', orgId, 'members', userId), change);
  }
  await batch.commit().catch(error => {
    throw toAppError(error);
  });
}
