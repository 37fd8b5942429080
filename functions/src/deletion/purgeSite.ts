import {purgeSiteAlerts} from 'functions/src/alerts/purgeAlerts';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {deleteSiteKeys} from 'functions/src/ingest/keys';
import {DURABLE_ATTEMPT_COUNT, type JobDefinition} from 'functions/src/jobs/job';
import {deleteSitePage} from 'functions/src/publicPages/collections';
import {purgeSiteReports} from 'functions/src/reports/purgeReports';
import {markPortfolioStale} from 'functions/src/rollups/portfolio';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

/** What goes with a site, apart from its assets, in running order. Each step may be repeated. Visits stay. */
const PURGE_STEPS: ((context: ServerContext, site: SiteAddress) => Promise<unknown>)[] = [
  deleteSiteKeys,
  deleteSitePage,
  purgeSiteAlerts,
  purgeSiteReports,
  markPortfolioStale,
  ({firestore}, {orgId, siteId}) =>
    firestore.recursiveDelete(getSiteCollection(firestore, orgId).doc(siteId)),
];

export const purgeSiteJob: JobDefinition<SiteAddress> = {
  type: 'purgeSite',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  async run(context, site) {
    for (const runStep of PURGE_STEPS) {
      await runStep(context, site);
    }
  },
};
