import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {JOB_LEASE_MS, getJobCollection} from 'functions/src/jobs/job';
import {getReportRef, getReportScheduleCollection} from 'functions/src/reports/collections';
import {generateReportJob} from 'functions/src/reports/generateReport';
import {runCommand} from '__tests__/support/commands';
import {createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {createTestOrganisation} from '__tests__/support/organisations';
import {generateReport, getReport, listReports, MAY_PERIOD} from '__tests__/support/reports';
import {listReadings, rollUp} from '__tests__/support/rollups';

/** Ten hours at 4 kW, which is 40 kWh. */
const listDayReadings = date =>
  listReadings('roof', 'power_kw', {start: `${date}T07:00Z`, end: `${date}T17:00Z`, stepMin: 15}, 4);

async function createSiteWithReadings() {
  const site = await createMonitoredSite({roof: {}});
  await site.ingest(listDayReadings('2026-05-10'));
  return site;
}

async function runTasksFor(site, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute++) {
    await site.runDueTasks();
    site.advanceMin(1);
  }
}

it('takes in readings that are not rolled up yet', async () => {
  const site = await createSiteWithReadings();
  const {reportId} = await site.run('createReport', {siteId: SITE_ID, ...MAY_PERIOD});
  await generateReportJob.run(site.context, {orgId: site.orgId, reportId});
  expect(await getReport(site, reportId)).toMatchObject({
    state: 'ready',
    isOutdated: false,
    headline: {energyKwh: 40},
  });
});

it('refuses a period that has not begun, and the site of another organisation', async () => {
  const site = await createMonitoredSite({});
  const {manager} = await createTestOrganisation(site.context, 'Other Energy');
  const request = {siteId: SITE_ID, ...MAY_PERIOD};
  await expect(site.run('createReport', {...request, periodEnd: '2026-06-17'})).rejects.toMatchObject({
    field: 'periodEnd',
  });
  await expect(runCommand(site.context, manager, 'createReport', request)).rejects.toMatchObject({
    code: 'not-found',
  });
});

it('fails within minutes while the media store refuses, and succeeds on a retry', async () => {
  const site = await createSiteWithReadings();
  getDiskMediaStore(site.context).setFaults({isFailing: true});
  const {reportId} = await site.run('createReport', {siteId: SITE_ID, ...MAY_PERIOD});
  await runTasksFor(site, 8);
  expect((await getReport(site, reportId)).state).toBe('failed');

  getDiskMediaStore(site.context).setFaults({});
  await site.run('regenerateReport', {reportId});
  await site.runDueTasks();
  expect((await getReport(site, reportId)).state).toBe('ready');
});

it('completes a report whose job was killed, once the lease has expired', async () => {
  const site = await createSiteWithReadings();
  const {reportId} = await site.run('createReport', {siteId: SITE_ID, ...MAY_PERIOD});
  const [job] = (await getJobCollection(site.context.firestore).where('type', '==', 'generateReport').get())
    .docs;
  await job.ref.update({runAt: site.clock.now() + JOB_LEASE_MS, attemptCount: 1});
  await getReportRef(site.context.firestore, {orgId: site.orgId, reportId}).update({stage: 'drawing'});
  site.clock.advance(JOB_LEASE_MS);
  await site.runDueTasks();
  expect((await getReport(site, reportId)).state).toBe('ready');
});

it('marks site and portfolio reports as out of date when their period gains readings', async () => {
  const site = await createSiteWithReadings();
  await generateReport(site);
  await generateReport(site, {siteId: null});
  await rollUp(site, listDayReadings('2026-05-20'));
  expect(await listReports(site)).toMatchObject([{isOutdated: true}, {isOutdated: true}]);
});

it('keeps a report up to date through a resend and through readings of the next day', async () => {
  const site = await createSiteWithReadings();
  const {id} = await generateReport(site);
  await rollUp(site, listDayReadings('2026-05-10'), listDayReadings('2026-06-01'));
  expect((await getReport(site, id)).isOutdated).toBe(false);
});

it('updates an outdated report in place', async () => {
  const site = await createSiteWithReadings();
  const {id} = await generateReport(site);
  await rollUp(site, listDayReadings('2026-05-20'));
  await site.run('regenerateReport', {reportId: id});
  await site.runDueTasks();
  expect(await listReports(site)).toMatchObject([
    {state: 'ready', isOutdated: false, headline: {energyKwh: 80}},
  ]);
});

it('deletes a report with its file', async () => {
  const site = await createSiteWithReadings();
  const {id, fileKey} = await generateReport(site);
  await site.run('deleteReport', {reportId: id});
  await site.runDueTasks();
  expect([await listReports(site), await site.context.mediaStore.getInfo(fileKey)]).toEqual([[], null]);
});

it('deletes the reports, files and recipients of a deleted site', async () => {
  const site = await createSiteWithReadings();
  const {fileKey} = await generateReport(site);
  await site.run('deleteSite', {siteId: SITE_ID});
  await site.runDueTasks();
  const schedules = await getReportScheduleCollection(site.context.firestore, site.orgId).get();
  expect([await listReports(site), await site.context.mediaStore.getInfo(fileKey), schedules.size]).toEqual([
    [],
    null,
    0,
  ]);
});
