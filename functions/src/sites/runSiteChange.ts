import type {Transaction} from 'firebase-admin/firestore';

import type {MemberCommandContext} from 'functions/src/commands/handler';

import {refreshSiteSummary} from './refreshSiteSummary';
import {markSiteStale} from './staleSites';

/**
 * Runs a command that affects a site's statuses or summary: `apply` runs as in `runOnce` and returns the
 * site's id, and the site is refreshed before the reply.
 */
export async function runSiteChange(
  context: MemberCommandContext,
  apply: (transaction: Transaction) => Promise<string>,
): Promise<null> {
  const address = await context.runOnce(async transaction => {
    const changedSite = {orgId: context.orgId, siteId: await apply(transaction)};
    markSiteStale(context, transaction, changedSite);
    return changedSite;
  });
  await refreshSiteSummary(context, address);
  return null;
}
