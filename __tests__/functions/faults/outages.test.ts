import {createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {listReports} from '__tests__/support/reports';
import {listReadings, rollUp} from '__tests__/support/rollups';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {MAX_OFFLINE_TIMEOUT_MIN} from 'domain/assets/schemas';
import {getJobCollection} from 'functions/src/jobs/job';

/** The delay between attempts doubles from a minute to an hour, so this many fail in 48 hours. */
const TWO_DAY_ATTEMPT_COUNT = 53;

function createSite() {
  return createMonitoredSite({roof: {offlineTimeoutMin: MAX_OFFLINE_TIMEOUT_MIN}});
}

/** Leaves the jobs that have just failed as two days of failures would, and runs them when they are due. */
async function runJobsAfterTwoDays(site) {
  for (const {ref} of (await getJobCollection(site.context.firestore).get()).docs) {
    await ref.update({attemptCount: TWO_DAY_ATTEMPT_COUNT});
  }
  site.advanceMin(60);
  await site.runDueTasks();
}

it('delivers an alert after SMTP and push have refused it for two days', async () => {
  const site = await createSite();
  site.inbox.isRefusing = true;
  site.pushLog.setBehaviour({isRefusing: true});
  await site.send({roof: {fault_code: 7}});
  await site.runDueTasks();

  site.inbox.isRefusing = false;
  site.pushLog.setBehaviour({isRefusing: false});
  await runJobsAfterTwoDays(site);

  expect([site.inbox.mails.length, site.pushLog.listPushes().length]).toEqual([3, 3]);
});

it('makes and e-mails the monthly report after two days without the media store and two without SMTP', async () => {
  const site = await createSite();
  await rollUp(
    site,
    listReadings('roof', 'power_kw', {start: '2026-06-10T07:00Z', end: '2026-06-10T08:00Z'}, 4),
  );
  await site.run('saveReportRecipients', {
    siteId: SITE_ID,
    memberIds: [site.viewer.userId],
    externalEmails: [],
  });
  site.clock.setTime(Date.parse('2026-07-03T12:00Z'));
  getDiskMediaStore(site.context).setFaults({isFailing: true});
  site.inbox.isRefusing = true;
  await site.runDueTasks();

  getDiskMediaStore(site.context).setFaults({});
  await runJobsAfterTwoDays(site);
  site.inbox.isRefusing = false;
  await runJobsAfterTwoDays(site);

  expect(await listReports(site)).toMatchObject([{state: 'ready'}]);
  expect(site.inbox.mails.filter(({attachments}) => attachments.length > 0)).toHaveLength(1);
});
