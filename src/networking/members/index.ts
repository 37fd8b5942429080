import {collectionGroup, query, where} from 'firebase/firestore';

import type {Member} from 'domain/members/types';
import type {Backend} from 'src/networking/backend';
import {observeQuery, type Observer} from 'src/networking/observe';
import type {Unsubscribe} from 'src/types/common';

/** Observes the user's member document in each organisation that they belong to. */
export function observeMemberships(
  {firestore}: Backend,
  userId: string,
  observer: Observer<Member[]>,
): Unsubscribe {
  return observeQuery(query(collectionGroup(firestore, 'members'), where('userId', '==', userId)), observer);
}
