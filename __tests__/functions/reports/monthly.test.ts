import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {HOUR_MS} from 'domain/time';
import {generateMonthlyReportJob} from 'functions/src/reports/generateReport';
import {mailReportJob} from 'functions/src/reports/mailReport';
import {startDueReports} from 'functions/src/reports/startDueReports';
import {createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {listReports} from '__tests__/support/reports';
import {listReadings, rollUp} from '__tests__/support/rollups';

const DUE_TIME = Date.parse('2026-07-03T00:00:00+01:00');
const FUNDER_EMAIL = 'funder@example.org';

/** Returns a site with readings in June, whose report goes to its viewer and a funder, at the time it is due. */
async function createDueSite(siteSettings = {}) {
  const site = await createMonitoredSite({roof: {}}, {site: siteSettings});
  await rollUp(
    site,
    listReadings('roof', 'power_kw', {start: '2026-06-10T07:00Z', end: '2026-06-10T17:00Z'}, 4),
  );
  const recipients = {memberIds: [site.viewer.userId], externalEmails: [FUNDER_EMAIL, site.viewer.email]};
  await site.run('saveReportRecipients', {siteId: SITE_ID, ...recipients});
  site.clock.setTime(DUE_TIME);
  return {
    ...site,
    recipients,
    listReportMails: () => site.inbox.mails.filter(({attachments}) => attachments.length > 0),
  };
}

it('makes the report two days after the local month ends, and not before', async () => {
  const site = await createDueSite();
  site.clock.setTime(DUE_TIME - 1);
  await site.runDueTasks();
  expect(await listReports(site)).toEqual([]);

  site.clock.setTime(DUE_TIME);
  await site.runDueTasks();
  expect(await listReports(site)).toMatchObject([
    {state: 'ready', isAutomatic: true, periodStart: '2026-06-01', periodEnd: '2026-06-30'},
  ]);
});

it('sends each recipient one e-mail of their own, with the PDF and the name as text', async () => {
  const site = await createDueSite({name: '<b>Mill</b>'});
  await site.runDueTasks();
  const mails = site.listReportMails();
  expect(mails.map(({to}) => to).sort()).toEqual([[FUNDER_EMAIL], [site.viewer.email]].sort());
  expect(mails[0].attachments).toMatchObject([{filename: 'b-Mill-b-Performance-report-June-2026.pdf'}]);
  expect(mails[0].html).toContain('&lt;b&gt;Mill');
});

it('makes no second report or e-mail when every task and job is repeated', async () => {
  const site = await createDueSite();
  await Promise.all([startDueReports(site.context), startDueReports(site.context)]);
  await site.runDueTasks();
  const address = {orgId: site.orgId, reportId: (await listReports(site))[0].id};
  await generateMonthlyReportJob.run(site.context, address);
  await mailReportJob.run(site.context, {...address, ...site.recipients});
  await site.run('regenerateReport', address);
  await site.runDueTasks();
  expect([(await listReports(site)).length, site.listReportMails().length]).toEqual([1, 2]);
});

it('delivers after the media store and then SMTP have refused for hours', async () => {
  const site = await createDueSite();
  const runTasksHourly = async hourCount => {
    for (let hour = 0; hour < hourCount; hour++) {
      await site.runDueTasks();
      site.clock.advance(HOUR_MS);
    }
  };
  getDiskMediaStore(site.context).setFaults({isFailing: true});
  await runTasksHourly(4);
  getDiskMediaStore(site.context).setFaults({});
  site.inbox.isRefusing = true;
  await runTasksHourly(2);
  site.inbox.isRefusing = false;
  await site.runDueTasks();
  expect(site.listReportMails()).toHaveLength(2);
});

it('does not e-mail a member who has left', async () => {
  const site = await createDueSite();
  await site.run('saveReportRecipients', {
    siteId: SITE_ID,
    ...site.recipients,
    externalEmails: [FUNDER_EMAIL],
  });
  await site.run('removeMember', {userId: site.viewer.userId});
  await site.runDueTasks();
  expect(site.listReportMails().map(({to}) => to)).toEqual([[FUNDER_EMAIL]]);
});

it('makes no report for a site that has never sent a reading', async () => {
  const site = await createMonitoredSite({roof: {}});
  site.clock.setTime(DUE_TIME);
  await site.runDueTasks();
  expect(await listReports(site)).toEqual([]);
});
