import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import type {Site} from 'domain/sites/types';
import type {ServerContext} from 'functions/src/context';
import {PAGE_SIZE, processMatches} from 'functions/src/processMatches';
import {isWriteConflict} from 'functions/src/writeConflict';

import {refreshSiteSummary} from './refreshSiteSummary';
import {getStaleSiteCollection, type StaleSite} from './staleSites';

/** Refreshes the sites on which, with no new reading, an asset has gone offline or a value has lapsed. */
export function refreshSilentSites(context: ServerContext): Promise<void> {
  const dueSites = context.firestore
    .collectionGroup('sites')
    .where('summary.refreshAt', '<', context.clock.now())
    .orderBy('summary.refreshAt')
    .limit(PAGE_SIZE) as Query<Site>;
  return processMatches(dueSites, site =>
    refreshSiteSummary(context, {orgId: site.get('orgId'), siteId: site.id}),
  );
}

async function refreshStaleSite(
  context: ServerContext,
  mark: QueryDocumentSnapshot<StaleSite>,
): Promise<void> {
  await refreshSiteSummary(context, mark.data());
  try {
    await mark.ref.delete({lastUpdateTime: mark.updateTime});
  } catch (error) {
    // A mark that was renewed during the refresh stays for the next run.
    if (!isWriteConflict(error)) {
      throw error;
    }
  }
}

export function refreshStaleSites(context: ServerContext): Promise<void> {
  const marks = getStaleSiteCollection(context.firestore)
    .where('markedAt', '<=', context.clock.now())
    .orderBy('markedAt')
    .limit(PAGE_SIZE);
  return processMatches(marks, mark => refreshStaleSite(context, mark));
}
