import type {Transaction} from 'firebase-admin/firestore';

import type {Site} from 'domain/sites/types';
import {getSiteCollection} from 'functions/src/collections';
import type {MemberCommandContext} from 'functions/src/commands/handler';
import {readRequired} from 'functions/src/commands/readRequired';

/** Returns the site of the caller's organisation, or refuses the command. */
export function readSite(
  {firestore, orgId}: MemberCommandContext,
  transaction: Transaction,
  siteId: string,
): Promise<Site> {
  const ref = getSiteCollection(firestore, orgId).doc(siteId);
  return readRequired(transaction, ref, 'This site has been deleted.');
}
