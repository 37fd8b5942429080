import type {CollectionReference, DocumentReference, Firestore, Timestamp} from 'firebase-admin/firestore';

import type {PublicPage} from 'domain/publicPages/types';
import type {EpochMs} from 'domain/time';
import {getOrganisationCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

/** `publicPages/{siteId}/subscribers/{SHA-256 of the address}` */
export interface Subscriber extends SiteAddress {
  id: string;
  email: string;
  confirmed: boolean;
  /** The secret in the links that confirm and end the subscription. */
  token: string;
  createdAt: EpochMs;
  /** The due time of the latest e-mail that was sent. */
  lastMailDueAt: EpochMs | null;
  /** While a job is sending an e-mail, the time until which no other may. */
  mailLeaseEnd: EpochMs | null;
  /** A TTL policy deletes an unconfirmed subscriber after this time; null once confirmed. */
  expiresAt: Timestamp | null;
}

export function getPageRef(
  firestore: Firestore,
  {orgId, siteId}: SiteAddress,
): DocumentReference<PublicPage> {
  return getOrganisationCollection<PublicPage>(firestore, orgId, 'publicPages').doc(siteId);
}

export function getSubscriberCollection(
  firestore: Firestore,
  site: SiteAddress,
): CollectionReference<Subscriber> {
  return getPageRef(firestore, site).collection('subscribers') as CollectionReference<Subscriber>;
}

/** Costs one read and is never cached, so that a change to the settings applies to the next request. */
export async function findEnabledPage(firestore: Firestore, slug: string): Promise<PublicPage | null> {
  const {docs} = await firestore.collectionGroup('publicPages').where('slug', '==', slug).limit(1).get();
  const page = docs.at(0)?.data() as PublicPage | undefined;
  return page?.enabled ? page : null;
}

export function deleteSitePage({firestore}: ServerContext, site: SiteAddress): Promise<void> {
  return firestore.recursiveDelete(getPageRef(firestore, site));
}
