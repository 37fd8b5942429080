import type {DocumentReference, Query} from 'firebase-admin/firestore';

import {DAY_MS, getUtcDate, SECOND_MS} from 'domain/time';
import {scheduleCalibration} from 'functions/src/calibration/schedule';
import type {ServerContext} from 'functions/src/context';
import {enqueueJob, type JobDefinition} from 'functions/src/jobs/job';
import {retryOnConflict} from 'functions/src/retryOnConflict';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import {rollUpChunk} from './rollUpChunk';
import {addRollupWork, ROLLUP_TIMEOUT_MS} from './rollupState';
import {runOrEnqueue} from './runOrEnqueue';

const DUE_PAGE_SIZE = 200;
const CLAIM_PAGE_SIZE = 400;
/** No further page or chunk starts after this much of a run. */
const TIME_LIMIT_MS = 20 * SECOND_MS;

/** Returns all the site's days with a dirty mark, due or not, so that its assets are rolled up together. */
async function listDirtyDays({firestore}: ServerContext, address: SiteAddress): Promise<DocumentReference[]> {
  const {docs} = await firestore
    .collectionGroup('readingDays')
    .where('orgId', '==', address.orgId)
    .where('siteId', '==', address.siteId)
    .where('rollupDueAt', '>=', 0)
    .select()
    .get();
  return docs.map(({ref}) => ref);
}

/** Moves dirty marks into the pending work. The days are read afterwards, and a later reading sets a new mark. */
async function claimDays(
  context: ServerContext,
  address: SiteAddress,
  dirtyDays: readonly DocumentReference[],
): Promise<void> {
  const {firestore, clock} = context;
  // A site without marks is claimed too, which postpones the retry of its pending work.
  for (let start = 0; start === 0 || start < dirtyDays.length; start += CLAIM_PAGE_SIZE) {
    const days = dirtyDays.slice(start, start + CLAIM_PAGE_SIZE);
    const batch = firestore.batch();
    days.forEach(ref => batch.update(ref, {rollupDueAt: null}));
    const dates = [...new Set(days.map(({id}) => id))];
    addRollupWork(firestore, batch, address, dates, clock.now() + ROLLUP_TIMEOUT_MS);
    const isBackfill = dates.some(date => date < getUtcDate(clock.now() - DAY_MS));
    if (isBackfill) {
      scheduleCalibration(context, batch, address);
    }
    await batch.commit();
  }
}

/** Returns false when work is left at `deadline`, a `performance.now()` time. */
async function rollUpPendingWork(
  context: ServerContext,
  address: SiteAddress,
  deadline: number,
): Promise<boolean> {
  while (await retryOnConflict(() => rollUpChunk(context, address))) {
    if (performance.now() > deadline) {
      return false;
    }
  }
  return true;
}

/** The site's `retryAt` takes up the work again after a failure, so the job itself is not retried. */
export const rollUpSiteJob: JobDefinition<SiteAddress> = {
  type: 'rollUpSite',
  maxAttemptCount: 1,
  async run(context, address) {
    if (!(await rollUpPendingWork(context, address, performance.now() + TIME_LIMIT_MS))) {
      const batch = context.firestore.batch();
      enqueueJob(context, batch, rollUpSiteJob, address);
      await batch.commit();
    }
  },
};

/** Resolves when the rollups of the site and its assets take in every reading stored before the call. */
export async function refreshSiteRollups(context: ServerContext, address: SiteAddress): Promise<void> {
  await retryOnConflict(async () => {
    const dirtyDays = await listDirtyDays(context, address);
    if (dirtyDays.length > 0) {
      await claimDays(context, address, dirtyDays);
    }
  });
  await rollUpPendingWork(context, address, Infinity);
}

/** Claims the sites of the documents that `dueDocuments` matches, which makes them stop matching. */
async function claimSites(context: ServerContext, dueDocuments: Query): Promise<SiteAddress[]> {
  const deadline = performance.now() + TIME_LIMIT_MS;
  const claimedSites: SiteAddress[] = [];
  let isPageFull = true;
  while (isPageFull && performance.now() < deadline) {
    const {docs} = await dueDocuments.select('orgId', 'siteId').limit(DUE_PAGE_SIZE).get();
    const sites = removeDuplicates(docs.map(snapshot => snapshot.data() as SiteAddress));
    await Promise.all(
      sites.map(site =>
        retryOnConflict(async () => claimDays(context, site, await listDirtyDays(context, site))),
      ),
    );
    claimedSites.push(...sites);
    isPageFull = docs.length === DUE_PAGE_SIZE;
  }
  return claimedSites;
}

function removeDuplicates(sites: readonly SiteAddress[]): SiteAddress[] {
  return [...new Map(sites.map(site => [`${site.orgId}/${site.siteId}`, site])).values()];
}

export async function runDueRollups(context: ServerContext): Promise<void> {
  const {firestore, clock} = context;
  const now = clock.now();
  const sites = [
    ...(await claimSites(context, firestore.collectionGroup('readingDays').where('rollupDueAt', '<=', now))),
    ...(await claimSites(context, firestore.collectionGroup('rollupStates').where('retryAt', '<=', now))),
  ];
  await runOrEnqueue(context, rollUpSiteJob, removeDuplicates(sites));
}
