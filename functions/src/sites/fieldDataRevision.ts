import {FieldValue, type Transaction} from 'firebase-admin/firestore';

import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

import type {SiteAddress} from './siteAddress';

/** Tells the phones of engineers and managers to fetch the site's assets and notes again. */
export function markFieldDataChanged(
  {firestore}: ServerContext,
  transaction: Transaction,
  {orgId, siteId}: SiteAddress,
): void {
  transaction.update(getSiteCollection(firestore, orgId).doc(siteId), {
    fieldDataRevision: FieldValue.increment(1),
  });
}
