import {randomUUID} from 'node:crypto';

import type {DocumentReference, Query} from 'firebase-admin/firestore';

import {buildReport} from 'domain/reports/buildReport';
import {getMonthlyReportTime, getMonthsFrom, getMonthStart} from 'domain/reports/periods';
import type {ReportSchedule} from 'domain/reports/types';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {enqueueJob} from 'functions/src/jobs/job';
import {PAGE_SIZE, processMatches} from 'functions/src/processMatches';

import {getReportRef} from './collections';
import {generateMonthlyReportJob} from './generateReport';

/** The report is created in the commit that moves the schedule on, so a month is reported once. */
function startMonthlyReport(
  context: ServerContext,
  scheduleRef: DocumentReference<ReportSchedule>,
): Promise<void> {
  const {firestore, clock} = context;
  return firestore.runTransaction(async transaction => {
    const schedule = (await transaction.get(scheduleRef)).data();
    if (schedule === undefined || schedule.dueAt > clock.now()) {
      return;
    }
    const {id: siteId, orgId, monthStart} = schedule;
    const site = (await transaction.get(getSiteCollection(firestore, orgId).doc(siteId))).data();
    if (site === undefined) {
      transaction.delete(scheduleRef);
      return;
    }
    const nextMonthStart = getMonthStart(monthStart, 1);
    transaction.update(scheduleRef, {
      monthStart: nextMonthStart,
      dueAt: getMonthlyReportTime(site.utcOffsets, nextMonthStart),
    });
    // A site that is not connected yet has nothing to report.
    if (site.summary.lastSeenAt !== null) {
      const address = {orgId, reportId: randomUUID()};
      const periodEnd = getMonthsFrom(monthStart, 1).lastDate;
      const report = buildReport(
        {id: address.reportId, orgId, isAutomatic: true, createdAt: clock.now()},
        {kind: 'site', siteId, assetId: null, subjectName: site.name, periodStart: monthStart, periodEnd},
      );
      transaction.create(getReportRef(firestore, address), report);
      enqueueJob(context, transaction, generateMonthlyReportJob, address);
    }
  });
}

export function startDueReports(context: ServerContext): Promise<void> {
  const dueSchedules = context.firestore
    .collectionGroup('reportSchedules')
    .where('dueAt', '<=', context.clock.now())
    .orderBy('dueAt')
    .limit(PAGE_SIZE) as Query<ReportSchedule>;
  return processMatches(dueSchedules, ({ref}) => startMonthlyReport(context, ref));
}
