import {formatEnergy} from 'domain/format/units';
import {ENERGY_VERBS, formatRatio, formatReportPeriod, getReportFileName} from 'domain/reports/labels';
import type {Report, ReportRecipients} from 'domain/reports/types';
import {getMemberCollection, getOrganisationRef} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {hashText} from 'functions/src/hashText';
import {DURABLE_ATTEMPT_COUNT, type JobDefinition} from 'functions/src/jobs/job';
import {renderMail, type MailContent} from 'functions/src/mail/layout';

import {getReportRef, type ReportAddress} from './collections';

function buildContent(report: Report, organisationName: string): MailContent {
  const {subjectName, headline} = report;
  return {
    heading: `${subjectName} in ${formatReportPeriod(report)}`,
    paragraphs: ['The month’s performance report is attached as a PDF.'],
    figures: headline
      ? [
          {label: `Energy ${ENERGY_VERBS[headline.profile]}`, value: formatEnergy(headline.energyKwh)},
          ...(headline.performanceRatio === null
            ? []
            : [{label: 'Against expected', value: formatRatio(headline.performanceRatio)}]),
          {label: 'Data coverage', value: formatRatio(headline.coverageRatio)},
        ]
      : [],
    footer: `A manager at ${organisationName} chose you to receive this site’s monthly report. Ask them if you no longer want it.`,
  };
}

async function listAddresses(
  {firestore}: ServerContext,
  orgId: string,
  {memberIds, externalEmails}: ReportRecipients,
): Promise<Set<string>> {
  const members = await Promise.all(memberIds.map(id => getMemberCollection(firestore, orgId).doc(id).get()));
  return new Set([...members.flatMap(member => member.data()?.email ?? []), ...externalEmails]);
}

/**
 * Sends each recipient their own e-mail, and records it in `reports/{reportId}/deliveries`, so that a repeat
 * sends only what is left. One refused address stops no other.
 */
export const mailReportJob: JobDefinition<ReportAddress & ReportRecipients> = {
  type: 'mailReport',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  async run(context, payload) {
    const {firestore, clock, mailer, mediaStore} = context;
    const reportRef = getReportRef(firestore, payload);
    const report = (await reportRef.get()).data();
    const addresses = await listAddresses(context, payload.orgId, payload);
    const content = addresses.size > 0 && report?.fileKey ? await mediaStore.read(report.fileKey) : null;
    if (report === undefined || content === null) {
      return;
    }
    const organisation = await getOrganisationRef(firestore, payload.orgId).get();
    const message = {
      subject: `${report.subjectName}: report for ${formatReportPeriod(report)}`,
      ...renderMail(buildContent(report, organisation.get('name'))),
      attachments: [{filename: getReportFileName(report), content}],
    };
    const errors: unknown[] = [];
    for (const to of addresses) {
      const deliveryRef = reportRef.collection('deliveries').doc(hashText(to));
      if (!(await deliveryRef.get()).exists) {
        await mailer.send({...message, to}).then(
          () => deliveryRef.set({sentAt: clock.now()}),
          error => errors.push(error),
        );
      }
    }
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `${errors.length} of ${addresses.size} e-mails of report ${report.id} were refused`,
      );
    }
  },
};
