import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';

import type {EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {getPageRef, getSubscriberCollection, type Subscriber} from 'functions/src/publicPages/collections';

/** True for a confirmed subscriber, and for a pending one until it expires. TTL deletion can lag by a day. */
export function isActive(subscriber: Subscriber | undefined, now: EpochMs): boolean {
  return subscriber !== undefined && (subscriber.expiresAt?.toMillis() ?? Infinity) > now;
}

export async function findSubscriber(
  {firestore, clock}: ServerContext,
  token: string,
): Promise<Subscriber | null> {
  const {docs} = await firestore.collectionGroup('subscribers').where('token', '==', token).limit(1).get();
  const subscriber = docs.at(0)?.data() as Subscriber | undefined;
  return subscriber && isActive(subscriber, clock.now()) ? subscriber : null;
}

function getSubscriberRef({firestore}: ServerContext, subscriber: Subscriber): DocumentReference<Subscriber> {
  return getSubscriberCollection(firestore, subscriber).doc(subscriber.id);
}

export function confirmSubscriber(context: ServerContext, subscriber: Subscriber): Promise<void> {
  const ref = getSubscriberRef(context, subscriber);
  return context.firestore.runTransaction(async transaction => {
    if ((await transaction.get(ref)).data()?.confirmed === false) {
      transaction.update(ref, {confirmed: true, expiresAt: null});
      transaction.update(getPageRef(context.firestore, subscriber), {
        subscriberCount: FieldValue.increment(1),
      });
    }
  });
}

export function deleteSubscriber(context: ServerContext, subscriber: Subscriber): Promise<void> {
  const ref = getSubscriberRef(context, subscriber);
  const pageRef = getPageRef(context.firestore, subscriber);
  return context.firestore.runTransaction(async transaction => {
    const isCounted =
      (await transaction.get(ref)).data()?.confirmed && (await transaction.get(pageRef)).exists;
    if (isCounted) {
      transaction.update(pageRef, {subscriberCount: FieldValue.increment(-1)});
    }
    transaction.delete(ref);
  });
}
