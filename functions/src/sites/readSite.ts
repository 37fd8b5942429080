import type {Transaction} from 'firebase-admin/firestore';

import {CommandError} from 'domain/commands/commandError';
import type {Site} from 'domain/sites/types';
import {getSiteCollection} from 'functions/src/collections';
import type {MemberCommandContext} from 'functions/src/commands/handler';

/** Returns the site of the caller's organisation, or refuses the command. */
export async function readSite(
  {firestore, orgId}: MemberCommandContext,
  transaction: Transaction,
  siteId: string,
): Promise<Site> {
  const site = (await transaction.get(getSiteCollection(firestore, orgId).doc(siteId))).data();
  if (site === undefined) {
    throw new CommandError('not-found', 'This site has been deleted.');
  }
  return site;
}
