import type {ServerContext} from 'functions/src/context';
import {DURABLE_ATTEMPT_COUNT, type JobDefinition} from 'functions/src/jobs/job';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import {
  getReportCollection,
  getReportFileKey,
  getReportRef,
  getReportScheduleCollection,
  type ReportAddress,
} from './collections';
import {mapInBatches} from './mapInBatches';

/** The file goes first, so that a repeat still finds the report. */
async function purgeReport({firestore, mediaStore}: ServerContext, address: ReportAddress): Promise<void> {
  await mediaStore.remove(getReportFileKey(address));
  await firestore.recursiveDelete(getReportRef(firestore, address));
}

export const purgeReportJob: JobDefinition<ReportAddress> = {
  type: 'purgeReport',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  run: purgeReport,
};

/** Portfolio reports that include the site stay. */
export async function purgeSiteReports(context: ServerContext, {orgId, siteId}: SiteAddress): Promise<void> {
  await getReportScheduleCollection(context.firestore, orgId).doc(siteId).delete();
  const {docs} = await getReportCollection(context.firestore, orgId)
    .where('siteId', '==', siteId)
    .select()
    .get();
  await mapInBatches(docs, ({id}) => purgeReport(context, {orgId, reportId: id}));
}
