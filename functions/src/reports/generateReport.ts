import type {Report, ReportStage} from 'domain/reports/types';
import type {ServerContext} from 'functions/src/context';
import {DURABLE_ATTEMPT_COUNT, enqueueJob, type JobDefinition} from 'functions/src/jobs/job';

import {getReportFileKey, getReportRef, getReportScheduleCollection, type ReportAddress} from './collections';
import {composeReport, type ReportContent} from './composeReport';
import {mailReportJob} from './mailReport';
import {mapInBatches} from './mapInBatches';
import {buildReportBasis, getReportBasisCollection, markReportIfOutdated} from './outdatedReports';

/** The progress at which each stage begins. Reading advances with the assets, sites or visits read. */
const STAGE_START_RATIOS: Record<ReportStage, number> = {waiting: 0, reading: 0.1, drawing: 0.7, saving: 0.9};

/** Does nothing unless the report is still queued, so that a repeated job has no second effect. */
async function finishReport(
  context: ServerContext,
  address: ReportAddress,
  outcome: Partial<Report>,
): Promise<void> {
  const {firestore, mediaStore} = context;
  const ref = getReportRef(firestore, address);
  const isDeleted = await firestore.runTransaction(async transaction => {
    const report = (await transaction.get(ref)).data();
    if (report?.state !== 'queued') {
      return report === undefined;
    }
    if (outcome.state === 'ready' && report.isMailPending && report.siteId !== null) {
      const schedule = (
        await transaction.get(getReportScheduleCollection(firestore, address.orgId).doc(report.siteId))
      ).data();
      const {memberIds = [], externalEmails = []} = schedule ?? {};
      enqueueJob(context, transaction, mailReportJob, {...address, memberIds, externalEmails});
    }
    transaction.update(ref, outcome);
    return false;
  });
  if (isDeleted) {
    await mediaStore.remove(getReportFileKey(address));
  }
}

function saveBases(
  {firestore}: ServerContext,
  {orgId, reportId}: ReportAddress,
  {sites}: ReportContent,
): Promise<unknown> {
  return mapInBatches(sites, ({site, period}) =>
    getReportBasisCollection(firestore, {orgId, siteId: site.id}).doc(reportId).set(buildReportBasis(period)),
  );
}

function failReport(context: ServerContext, address: ReportAddress): Promise<void> {
  return finishReport(context, address, {state: 'failed'});
}

async function generateReport(context: ServerContext, address: ReportAddress): Promise<void> {
  const {firestore, clock, mediaStore} = context;
  const ref = getReportRef(firestore, address);
  const fileKey = getReportFileKey(address);
  const report = (await ref.get()).data();
  if (report === undefined) {
    // An earlier attempt may have stored the file after the report was deleted.
    return mediaStore.remove(fileKey);
  }
  if (report.state !== 'queued') {
    return;
  }
  const setProgress = (stage: ReportStage, progressRatio = STAGE_START_RATIOS[stage]): Promise<unknown> =>
    ref.update({stage, progressRatio});
  const {reading, drawing} = STAGE_START_RATIOS;

  await setProgress('reading');
  const content = await composeReport(context, report, doneRatio =>
    setProgress('reading', reading + doneRatio * (drawing - reading)),
  );
  if (content === null) {
    return failReport(context, address);
  }
  await setProgress('drawing');
  const {bytes, pageCount} = await content.render();
  await setProgress('saving');
  await mediaStore.put(fileKey, {contentType: 'application/pdf', bytes});
  await saveBases(context, address, content);
  await finishReport(context, address, {
    state: 'ready',
    progressRatio: 1,
    fileKey,
    pageCount,
    headline: content.headline,
    readyAt: clock.now(),
    isOutdated: false,
    isMailPending: false,
  });
  // Readings may have been rolled up since the totals were read.
  await mapInBatches(content.sites, ({site, period}) =>
    markReportIfOutdated(
      context,
      {orgId: site.orgId, siteId: site.id},
      address.reportId,
      buildReportBasis(period),
    ),
  );
}

/** Someone is waiting, so the report fails after a few minutes and offers a retry. */
export const generateReportJob: JobDefinition<ReportAddress> = {
  type: 'generateReport',
  maxAttemptCount: 3,
  run: generateReport,
  handleFailure: failReport,
};

export const generateMonthlyReportJob: JobDefinition<ReportAddress> = {
  ...generateReportJob,
  type: 'generateMonthlyReport',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
};
