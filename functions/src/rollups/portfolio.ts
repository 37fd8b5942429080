import type {DocumentReference, Firestore} from 'firebase-admin/firestore';

import {LIVE_ROLLUP_DELAY_MS} from 'domain/readings/readingDay';
import {groupByUtcDate} from 'domain/readings/series';
import {
  calculatePortfolioSamples,
  PORTFOLIO_SAMPLE_INTERVAL_MS,
  type PortfolioDay,
} from 'domain/rollups/portfolio';
import {DAY_MS, floorTime, getUtcDate, MINUTE_MS, type EpochMs} from 'domain/time';
import {getOrganisationCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import type {JobDefinition} from 'functions/src/jobs/job';
import {queryReadingDays, readDays} from 'functions/src/readings/readDays';

import {runOrEnqueue} from './runOrEnqueue';

const DUE_PAGE_SIZE = 400;
/** Every live site is rolled up to this long ago. A later sample would lack some sites, and show a dip. */
const SETTLING_TIME_MS = LIVE_ROLLUP_DELAY_MS + 5 * MINUTE_MS;

interface OrganisationAddress {
  orgId: string;
}

/** `organisations/{orgId}/portfolioStates/current` */
interface PortfolioState extends OrganisationAddress {
  /** Null while no site's recent series has changed. */
  dueAt: EpochMs | null;
  sampledAt?: EpochMs;
}

function getPortfolioStateRef(firestore: Firestore, orgId: string): DocumentReference<PortfolioState> {
  return getOrganisationCollection<PortfolioState>(firestore, orgId, 'portfolioStates').doc('current');
}

/** Has the portfolio sampled again, at most once in each sample interval. Call it after the change. */
export async function markPortfolioStale(
  {firestore, clock}: ServerContext,
  {orgId}: OrganisationAddress,
): Promise<void> {
  const ref = getPortfolioStateRef(firestore, orgId);
  const {dueAt = null, sampledAt = -Infinity} = (await ref.get()).data() ?? {};
  if (dueAt === null) {
    await ref.set(
      {orgId, dueAt: Math.max(clock.now(), sampledAt + PORTFOLIO_SAMPLE_INTERVAL_MS)},
      {merge: true},
    );
  }
}

/** Samples come from the sites' derived series, so late readings and a backfill reach the curve too. */
export const samplePortfolioJob: JobDefinition<OrganisationAddress> = {
  type: 'samplePortfolio',
  maxAttemptCount: 3,
  async run({firestore, clock}, {orgId}) {
    const now = clock.now();
    const range = {
      start: floorTime(now - DAY_MS, DAY_MS),
      end: floorTime(now - SETTLING_TIME_MS, PORTFOLIO_SAMPLE_INTERVAL_MS),
    };
    const sites = await getSiteCollection(firestore, orgId).select().get();
    const daysBySite = await Promise.all(
      sites.docs.map(({id: siteId}) =>
        readDays(
          queryReadingDays(
            firestore,
            {orgId, siteId, assetId: null},
            getUtcDate(range.start),
            getUtcDate(now),
          ),
        ),
      ),
    );
    const batch = firestore.batch();
    const portfolioDays = getOrganisationCollection<PortfolioDay>(firestore, orgId, 'portfolioDays');
    for (const [id, samples] of groupByUtcDate(calculatePortfolioSamples(daysBySite, range))) {
      batch.set(portfolioDays.doc(id), {id, samples});
    }
    await batch.commit();
  },
};

export async function sampleDuePortfolios(context: ServerContext): Promise<void> {
  const {firestore, clock} = context;
  const now = clock.now();
  const {docs} = await firestore
    .collectionGroup('portfolioStates')
    .where('dueAt', '<=', now)
    .limit(DUE_PAGE_SIZE)
    .get();
  if (docs.length === 0) {
    return;
  }
  const batch = firestore.batch();
  docs.forEach(({ref}) => batch.update(ref, {dueAt: null, sampledAt: now}));
  await batch.commit();
  await runOrEnqueue(
    context,
    samplePortfolioJob,
    docs.map(snapshot => ({orgId: (snapshot.data() as PortfolioState).orgId})),
  );
}
