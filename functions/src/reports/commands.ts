import {randomUUID} from 'node:crypto';

import type {Transaction} from 'firebase-admin/firestore';

import {CommandError} from 'domain/commands/commandError';
import type {reportCommands} from 'domain/commands/reports';
import {buildReport, QUEUED_FIELDS} from 'domain/reports/buildReport';
import type {Report, ReportSubject} from 'domain/reports/types';
import {getLocalDate, getUtcDate, HOUR_MS} from 'domain/time';
import {readAsset} from 'functions/src/assets/readAsset';
import type {CommandHandlers, MemberCommandContext} from 'functions/src/commands/handler';
import {readRequired} from 'functions/src/commands/readRequired';
import {enqueueJob} from 'functions/src/jobs/job';
import {readSite} from 'functions/src/sites/readSite';

import {getReportRef, getReportScheduleCollection} from './collections';
import {generateReportJob} from './generateReport';
import {purgeReportJob} from './purgeReports';
import {buildReportSchedule} from './schedule';

/** A portfolio's "today" is that of the earliest time zone. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

function queueReport(
  context: MemberCommandContext,
  transaction: Transaction,
  subject: ReportSubject,
): {reportId: string} {
  const {firestore, clock, orgId} = context;
  const reportId = randomUUID();
  const report = buildReport({id: reportId, orgId, isAutomatic: false, createdAt: clock.now()}, subject);
  transaction.create(getReportRef(firestore, {orgId, reportId}), report);
  enqueueJob(context, transaction, generateReportJob, {orgId, reportId});
  return {reportId};
}

function readReport(
  {firestore, orgId}: MemberCommandContext,
  transaction: Transaction,
  reportId: string,
): Promise<Report> {
  return readRequired(
    transaction,
    getReportRef(firestore, {orgId, reportId}),
    'This report has been deleted.',
  );
}

export const reportCommandHandlers: CommandHandlers<typeof reportCommands> = {
  createReport: (context, {siteId, periodStart, periodEnd}) =>
    context.runOnce(async transaction => {
      const now = context.clock.now();
      const site = siteId === null ? null : await readSite(context, transaction, siteId);
      if (periodEnd > (site ? getLocalDate(site.utcOffsets, now) : getUtcDate(now + MAX_UTC_OFFSET_MS))) {
        throw new CommandError('invalid-argument', 'That day hasn’t begun at the site yet.', 'periodEnd');
      }
      return queueReport(context, transaction, {
        kind: site ? 'site' : 'portfolio',
        siteId,
        assetId: null,
        subjectName: site?.name ?? context.member.organisationName,
        periodStart,
        periodEnd,
      });
    }),

  createServiceRecord: (context, {assetId}) =>
    context.runOnce(async transaction => {
      const {siteId, name, createdAt} = await readAsset(context, transaction, assetId);
      const {utcOffsets} = await readSite(context, transaction, siteId);
      return queueReport(context, transaction, {
        kind: 'service_record',
        siteId,
        assetId,
        subjectName: name,
        periodStart: getLocalDate(utcOffsets, createdAt),
        periodEnd: getLocalDate(utcOffsets, context.clock.now()),
      });
    }),

  regenerateReport: (context, {reportId}) =>
    context.runOnce(async transaction => {
      const address = {orgId: context.orgId, reportId};
      const {state, assetId} = await readReport(context, transaction, reportId);
      if (assetId !== null) {
        await readAsset(context, transaction, assetId);
      }
      if (state !== 'queued') {
        transaction.update(getReportRef(context.firestore, address), QUEUED_FIELDS);
        enqueueJob(context, transaction, generateReportJob, address);
      }
      return null;
    }),

  deleteReport: (context, {reportId}) =>
    context.runOnce(async transaction => {
      const address = {orgId: context.orgId, reportId};
      await readReport(context, transaction, reportId);
      transaction.delete(getReportRef(context.firestore, address));
      enqueueJob(context, transaction, purgeReportJob, address);
      return null;
    }),

  saveReportRecipients: (context, {siteId, memberIds, externalEmails}) =>
    context.runOnce(async transaction => {
      const site = await readSite(context, transaction, siteId);
      const ref = getReportScheduleCollection(context.firestore, context.orgId).doc(siteId);
      const schedule = (await transaction.get(ref)).data() ?? buildReportSchedule(site, context.clock.now());
      transaction.set(ref, {
        ...schedule,
        memberIds: [...new Set(memberIds)],
        externalEmails: [...new Set(externalEmails)],
      });
      return null;
    }),
};
