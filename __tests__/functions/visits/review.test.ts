import {runCommand} from '__tests__/support/commands';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestSite} from '__tests__/support/sites';
import {createTestServer} from '__tests__/support/testServer';
import {createTestVisit} from '__tests__/support/visits';
import {FIXED_START_TIME} from 'dev/clockState';
import {MINUTE_MS} from 'domain/time';
import {CHECK_IN_POINT_ID, type Visit} from 'domain/visits/types';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {getSiteCollection} from 'functions/src/collections';
import {getRoutePointCollection, getVisitCollection} from 'functions/src/visits/collections';
import {handleVisitWrite} from 'functions/src/visits/reviewVisits';

const toTime = (elapsedMin: number) => FIXED_START_TIME + elapsedMin * MINUTE_MS;
const UNTRACKED = {checkInMethod: 'none', isTracked: false} as const;

/** The visit is planned for 120 min. Each write is followed by the trigger's work. */
async function setUpVisit(overrides: Partial<Visit> = {}) {
  const {context, clock, runDueTasks} = await createTestServer();
  const {firestore} = context;
  const members = await createTestOrganisation(context);
  const site = await createTestSite(context, members.orgId);
  const sentVisit = await createTestVisit(context, site, members.engineer, overrides);
  const visitRef = getVisitCollection(firestore, site.orgId).doc(sentVisit.id);
  const siteRef = getSiteCollection(firestore, site.orgId).doc(site.id);
  const getVisit = async () => (await visitRef.get()).data();
  const runTrigger = async () => handleVisitWrite(context, await getVisit());
  return {
    ...members,
    context,
    site,
    siteRef,
    visitRef,
    sentVisit,
    getVisit,
    runTrigger,
    listEventTypes: async () => (await getVisit()).events.map(({type}) => type),
    listAlerts: async () =>
      (await getAlertCollection(firestore, site.orgId).get()).docs.map(doc => doc.data()),
    async sendProgress(progress: Partial<Visit>) {
      await visitRef.update(progress);
      await runTrigger();
    },
    async waitUntilMin(elapsedMin: number) {
      clock.setTime(toTime(elapsedMin));
      await runDueTasks();
    },
    reportLoss: (lastFixAt: number, member = members.engineer) =>
      runCommand(context, member, 'reportTrackingLost', {visitId: sentVisit.id, lastFixAt}),
  };
}

describe('verification', () => {
  it('checks the fix of a proximity check-in against the stored site', async () => {
    const forgedGeofence = {lat: 10, lng: 10, radiusM: 150};
    const test = await setUpVisit({checkInMethod: 'proximity', geofence: forgedGeofence});
    const point = {
      id: CHECK_IN_POINT_ID,
      visitId: test.sentVisit.id,
      ts: toTime(0),
      lat: 10,
      lng: 10,
      accuracyM: 8,
    };
    await getRoutePointCollection(test.context.firestore, test.orgId, point.visitId).doc(point.id).set(point);

    await test.runTrigger();

    expect(await test.getVisit()).toMatchObject({
      verification: {isVerified: false},
      geofence: {lat: test.site.lat},
    });
  });

  it('uses the member’s stored name', async () => {
    const test = await setUpVisit({userName: 'Somebody Else'});

    await test.runTrigger();

    expect((await test.getVisit()).userName).toBe(test.engineer.displayName);
  });

  it('refuses a code that was replaced before the check-in arrived', async () => {
    const test = await setUpVisit();
    await runCommand(test.context, test.manager, 'replaceSiteQrCode', {siteId: test.site.id});

    await test.runTrigger();

    expect((await test.getVisit()).verification.isVerified).toBe(false);
  });

  it('stands when the first event is repeated after the code was replaced', async () => {
    const test = await setUpVisit();
    await test.runTrigger();
    await test.waitUntilMin(1);
    await runCommand(test.context, test.manager, 'replaceSiteQrCode', {siteId: test.site.id});

    await handleVisitWrite(test.context, test.sentVisit);

    expect(await test.getVisit()).toMatchObject({verification: {isVerified: true}, receivedAt: toTime(0)});
  });

  it('is done by the due task when no trigger fires, also for a deleted site', async () => {
    const test = await setUpVisit();
    await test.siteRef.delete();

    await test.waitUntilMin(1);

    expect(await test.getVisit()).toMatchObject({verification: {isVerified: false}, siteName: 'Test Site'});
  });
});

describe('overdue', () => {
  it('does not apply before 30 min past the planned end, and no tracking alert does without location', async () => {
    const test = await setUpVisit(UNTRACKED);

    await test.waitUntilMin(149.9);

    expect((await test.getVisit()).state).toBe('active');
    expect(await test.listAlerts()).toEqual([]);
  });

  it('opens one critical alert when the phone is silent, and counts it on the site', async () => {
    const test = await setUpVisit(UNTRACKED);

    await Promise.all([test.waitUntilMin(150), handleVisitWrite(test.context, test.sentVisit)]);

    expect(await test.getVisit()).toMatchObject({
      state: 'overdue',
      checkOutAt: toTime(150),
      reviewDueAt: null,
    });
    expect(await test.listAlerts()).toMatchObject([
      {kind: 'overdue', severity: 'critical', visitUser: {userId: test.engineer.userId}},
    ]);
    expect((await test.siteRef.get()).data().summary.openAlertCount).toBe(1);
  });

  it.each([
    {
      name: 'check-out',
      progress: {reportedCheckOut: {ts: toTime(100), reason: 'manual'}},
      state: 'completed',
    },
    {name: 'extension', progress: {plannedEndAt: toTime(180)}, state: 'active'},
  ] as const)('is corrected by a late $name, and the timeline keeps both', async ({progress, state}) => {
    const test = await setUpVisit(UNTRACKED);
    await test.waitUntilMin(160);

    await test.sendProgress(progress);

    expect((await test.getVisit()).state).toBe(state);
    expect(await test.listEventTypes()).toEqual(['overdue', 'overdue_corrected']);
    expect(await test.listAlerts()).toMatchObject([{kind: 'overdue', resolution: 'cleared'}]);
  });

  it('stands when the phone confirms it', async () => {
    const test = await setUpVisit(UNTRACKED);
    await test.waitUntilMin(160);

    await test.sendProgress({reportedCheckOut: {ts: toTime(150), reason: 'overdue'}});

    expect(await test.listEventTypes()).toEqual(['overdue']);
    expect(await test.listAlerts()).toMatchObject([{state: 'open'}]);
  });
});

describe('tracking', () => {
  it('costs the server no write for a routine fix', async () => {
    const test = await setUpVisit();
    await test.waitUntilMin(2);
    const {writeTime} = await test.visitRef.update({lastFixAt: toTime(2)});

    await test.runTrigger();

    expect((await test.visitRef.get()).updateTime).toEqual(writeTime);
  });

  it('is lost 10 min after the newest fix', async () => {
    const test = await setUpVisit();
    await test.sendProgress({lastFixAt: toTime(2)});

    await test.waitUntilMin(11.9);
    expect(await test.listAlerts()).toEqual([]);
    await test.waitUntilMin(12);
    expect(await test.listAlerts()).toMatchObject([
      {kind: 'tracking_lost', startedAt: toTime(2), state: 'open'},
    ]);
  });

  it.each([
    {trackingResumedAt: null, eventType: 'tracking_corrected'},
    {trackingResumedAt: toTime(29), eventType: 'tracking_resumed'},
  ])('resolves the alert on a new fix, as $eventType', async ({trackingResumedAt, eventType}) => {
    const test = await setUpVisit();
    await test.waitUntilMin(30);

    await test.sendProgress({lastFixAt: toTime(30), trackingResumedAt});

    expect(await test.listEventTypes()).toEqual(['tracking_lost', eventType]);
    expect(await test.listAlerts()).toMatchObject([{resolution: 'cleared'}]);
  });

  it('opens no second alert when the phone reports the gap that the server noticed', async () => {
    const test = await setUpVisit();
    await test.waitUntilMin(30);
    await test.sendProgress({lastFixAt: toTime(30), trackingResumedAt: toTime(29)});

    await test.reportLoss(toTime(1));

    expect(await test.listAlerts()).toHaveLength(1);
  });

  it('keeps the alert of a past gap open for 15 min', async () => {
    const test = await setUpVisit({
      lastFixAt: toTime(60),
      reportedCheckOut: {ts: toTime(60), reason: 'manual'},
    });
    await test.waitUntilMin(200);

    await test.reportLoss(toTime(20));

    await test.waitUntilMin(214);
    expect(await test.listAlerts()).toMatchObject([{kind: 'tracking_lost', state: 'open'}]);
    await test.waitUntilMin(215);
    expect(await test.listAlerts()).toMatchObject([{state: 'resolved'}]);
  });

  it('takes a report only from the visit’s user', async () => {
    const test = await setUpVisit();

    await expect(test.reportLoss(toTime(0), test.manager)).rejects.toMatchObject({code: 'not-found'});
  });

  it('refuses a report from before the visit', async () => {
    const test = await setUpVisit();

    await expect(test.reportLoss(toTime(-1))).rejects.toMatchObject({code: 'invalid-argument'});
  });
});
