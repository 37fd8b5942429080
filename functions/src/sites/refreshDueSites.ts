import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import type {Site} from 'domain/sites/types';
import type {ServerContext} from 'functions/src/context';
import {isWriteConflict} from 'functions/src/writeConflict';

import {refreshSiteSummary} from './refreshSiteSummary';
import {getStaleSiteCollection, type StaleSite} from './staleSites';

const PAGE_SIZE = 25;
/** No further page starts after this much of a run. What is left is the oldest at the next run. */
const TIME_LIMIT_MS = 40_000;

/** Calls `processMatch` once for each match of an ordered query. One failure does not stop the others. */
async function processMatches<Document>(
  query: Query<Document>,
  processMatch: (snapshot: QueryDocumentSnapshot<Document>) => Promise<void>,
): Promise<void> {
  const deadline = performance.now() + TIME_LIMIT_MS;
  const errors: unknown[] = [];
  let matches = (await query.get()).docs;
  while (matches.length > 0) {
    await Promise.all(matches.map(match => processMatch(match).catch(error => errors.push(error))));
    const hasNextPage = matches.length === PAGE_SIZE && performance.now() < deadline;
    matches = hasNextPage ? (await query.startAfter(matches[PAGE_SIZE - 1]).get()).docs : [];
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} site refreshes failed`);
  }
}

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
