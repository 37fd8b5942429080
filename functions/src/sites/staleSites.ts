import {randomUUID} from 'node:crypto';

import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import type {DocumentWriter} from 'functions/src/documentWriter';

import type {SiteAddress} from './siteAddress';

/**
 * `/staleSites/{orgId}:{siteId}`: the site's summary may lack a change. The mark is not on the site,
 * because every write there reaches each phone that shows Portfolio.
 */
export interface StaleSite extends SiteAddress {
  markedAt: EpochMs;
  /** Firestore keeps a document's update time when a write changes nothing; this makes each mark a change. */
  markId: string;
}

export function getStaleSiteCollection(firestore: Firestore): CollectionReference<StaleSite> {
  return firestore.collection('staleSites') as CollectionReference<StaleSite>;
}

/** Makes `processDueTasks` refresh the site's summary, also if this process stops after the commit. */
export function markSiteStale(
  {firestore, clock}: ServerContext,
  writer: DocumentWriter,
  {orgId, siteId}: SiteAddress,
): void {
  const mark = {orgId, siteId, markedAt: clock.now(), markId: randomUUID()};
  writer.set(getStaleSiteCollection(firestore).doc(`${orgId}:${siteId}`), mark);
}
