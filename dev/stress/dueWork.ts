/** One of each thing that the server sends, all due at the same time. */
import {DAY_MS, HOUR_MS} from 'domain/time';
import type {Visit} from 'domain/visits/types';
import {getReportCollection} from 'functions/src/reports/collections';

import type {FunctionInstance} from './functionInstance';
import {deliverJobEvents, listJobTypes, type StressHarness} from './harness';
import {sendReadings} from './requests';
import {addOverheatRules, createSite, OVERHEAT_THRESHOLD_C, type StressSite} from './site';
import {readAlerts} from './storedData';
import {confirmSubscriptions, requestSubscriptions} from './subscribers';
import {countKeys, generateEnergy} from './tally';
import {createVisit} from './visit';

/** A Monday morning at the site, after the report on June has become due. */
const DUE_TIME = Date.parse('2026-07-06T06:00:00Z');
const SUBSCRIBERS = ['ada@fieldwatt.test', 'ben@fieldwatt.test'];
const NEW_SUBSCRIBER = 'cleo@fieldwatt.test';
const REPORT_RECIPIENT = 'owner@fieldwatt.test';
const ALERT_KINDS = ['offline', 'overdue', 'threshold'];

export async function createDueWork(
  harness: StressHarness,
  instance: FunctionInstance,
): Promise<{site: StressSite; visit: Visit}> {
  const {clock, random, inbox} = harness;
  const site = await createSite(harness, 2, index => (index === 1 ? {offlineTimeoutMin: 15} : {}));
  const {siteId, assetIds, manager} = site;
  const sendTemperature = (sourceIds: string[], value: number): Promise<void> =>
    sendReadings(
      instance,
      site,
      sourceIds.map(sourceId => ({sourceId, metric: 'temp_c', ts: clock.now(), value})),
    );
  await addOverheatRules(site);
  await site.runCommand('saveReportRecipients', {
    siteId,
    memberIds: [manager.userId],
    externalEmails: [REPORT_RECIPIENT],
  });
  await requestSubscriptions(harness, site, SUBSCRIBERS);
  await deliverJobEvents(harness, instance);
  await confirmSubscriptions(harness, instance, site);
  inbox.mails.length = 0;

  const june = {start: clock.now(), end: clock.now() + DAY_MS};
  clock.setState({fixedTime: DUE_TIME - 2 * HOUR_MS});
  await sendReadings(instance, site, generateEnergy(random, assetIds, june, HOUR_MS));
  await sendTemperature(assetIds, 20);
  const visit = await createVisit(harness, site);
  await instance.deliverVisitEvent(visit);

  clock.setState({fixedTime: DUE_TIME});
  await sendTemperature([assetIds[0]], OVERHEAT_THRESHOLD_C + 10);
  await requestSubscriptions(harness, site, [NEW_SUBSCRIBER]);
  return {site, visit};
}

/** Expects each alert, push, report and e-mail exactly once. */
export async function verifyDueWork(harness: StressHarness, site: StressSite): Promise<void> {
  const {context, comparisons, inbox, pushLog} = harness;
  const alerts = await readAlerts(harness, site);
  const alertCounts = countKeys(alerts.map(({id}) => id));
  const notifications = await context.firestore.collectionGroup('notifications').get();
  const reports = await getReportCollection(context.firestore, site.orgId).get();
  const managerMails = [...ALERT_KINDS, 'report'].map(() => site.manager.email);

  comparisons.expectEqual('alerts', alerts.map(({kind}) => kind).sort(), ALERT_KINDS);
  comparisons.expectNumbers(
    'pushes',
    countKeys(pushLog.listPushes().map(({alertId}) => `${alertId}`)),
    alertCounts,
  );
  comparisons.expectNumbers('notifications', countKeys(notifications.docs.map(({id}) => id)), alertCounts);
  comparisons.expectEqual(
    'reports',
    reports.docs.map(report => report.data().state),
    ['ready'],
  );
  comparisons.expectNumbers(
    'e-mails',
    countKeys(inbox.mails.flatMap(({to}) => to)),
    countKeys([...managerMails, ...SUBSCRIBERS, NEW_SUBSCRIBER, REPORT_RECIPIENT]),
  );
  const distinctMails = new Set(inbox.mails.map(({to, subject}) => `${to} ${subject}`));
  comparisons.expectEqual(
    'e-mails that differ in recipient or subject',
    distinctMails.size,
    inbox.mails.length,
  );
  comparisons.expectEqual('jobs left', await listJobTypes(harness), []);
}
