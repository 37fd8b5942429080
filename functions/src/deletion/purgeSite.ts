import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import type {JobDefinition} from 'functions/src/jobs/job';

import {MAX_PURGE_ATTEMPT_COUNT} from './deleteMatches';

export interface DeletedSite {
  orgId: string;
  siteId: string;
}

/** What goes with a site, apart from its assets, in running order. Each step may be repeated. Visits stay. */
const PURGE_STEPS: ((context: ServerContext, site: DeletedSite) => Promise<unknown>)[] = [
  ({firestore}, {orgId, siteId}) =>
    firestore.recursiveDelete(getSiteCollection(firestore, orgId).doc(siteId)),
];

export const purgeSiteJob: JobDefinition<DeletedSite> = {
  type: 'purgeSite',
  maxAttemptCount: MAX_PURGE_ATTEMPT_COUNT,
  async run(context, site) {
    for (const runStep of PURGE_STEPS) {
      await runStep(context, site);
    }
  },
};
