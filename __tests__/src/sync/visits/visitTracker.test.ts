import {buildTestSite} from '__tests__/support/sites';
import {buildTestVisit} from '__tests__/support/visits';
import {FIXED_START_TIME} from 'dev/clockState';
import {createFakeClock} from 'dev/fakes/clock';
import {createFakeConnectivity} from 'dev/fakes/connectivity';
import {createFakeLocation} from 'dev/fakes/location';
import {createFakeNotifications} from 'dev/fakes/notifications';
import {createFakePermissions} from 'dev/fakes/permissions';
import {createFakeStorage} from 'dev/fakes/storage';
import {MINUTE_MS} from 'domain/time';
import {offsetPosition} from 'src/device/mapViewport';
import {SyncQueue} from 'src/sync/syncQueue';
import {VisitTracker} from 'src/sync/visits/visitTracker';
import {AppError} from 'src/utils/appError';

const site = buildTestSite();
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Checks in for 120 min on a phone whose server confirms everything at once. */
async function checkIn({isOnline = true, overrides = {}} = {}) {
  const clock = createFakeClock(FIXED_START_TIME);
  const permissions = createFakePermissions();
  const device = {
    clock,
    permissions,
    connectivity: createFakeConnectivity(isOnline),
    location: createFakeLocation(clock, permissions, site),
    notifications: createFakeNotifications(clock, permissions),
    storage: createFakeStorage(),
  };
  const sentOperations = [];
  const phone = {
    ...device,
    sentOperations,
    /** While set, every attempt is rejected with it. */
    sendError: null,
    queue: undefined,
    tracker: undefined as VisitTracker,
    stopApp: () => {},
    async startApp(userId = 'sam') {
      phone.queue = new SyncQueue(device, userId, async ({operation}) => {
        if (phone.sendError) {
          throw phone.sendError;
        }
        sentOperations.push(operation);
      });
      phone.tracker = new VisitTracker(device, userId, phone.queue);
      const stops = [phone.queue.start(), phone.tracker.start()];
      phone.stopApp = () => stops.forEach(stop => stop());
      await flushPromises();
    },
    async advanceMin(durationMin: number) {
      for (let minute = 0; minute < durationMin; minute++) {
        clock.advance(MINUTE_MS);
        await flushPromises();
      }
    },
    getVisit: () => phone.tracker.store.getState().localVisits[0]?.visit,
    listNotificationTitles: () => device.notifications.state.getState().history.map(({title}) => title),
    listLossReports: () => sentOperations.filter(({name}) => name === 'reportTrackingLost'),
    isTracking: () => device.location.state.getState().backgroundNotice !== null,
  };
  await phone.startApp();
  phone.tracker.checkIn(buildTestVisit(site, {userId: 'sam', displayName: 'Sam'}, overrides), null);
  await flushPromises();
  return phone;
}

it('allows one active visit', async () => {
  const phone = await checkIn();

  expect(() => phone.tracker.checkIn({...phone.getVisit(), id: 'second'}, null)).toThrow('still active');
});

it('sends 30 updates and 12 points in an hour of standing still, and raises nothing', async () => {
  const phone = await checkIn();

  await phone.advanceMin(60);

  const updates = phone.sentOperations.filter(({kind}) => kind === 'visitProgress');
  expect(updates).toHaveLength(30);
  expect(updates.flatMap(({points}) => points)).toHaveLength(12);
  expect(phone.listNotificationTitles()).toEqual([]);
});

it('queues one update for an hour offline, and later sends every point once', async () => {
  const phone = await checkIn({isOnline: false});
  for (let minute = 0; minute < 60; minute++) {
    phone.location.moveTo(offsetPosition(site, {eastM: (minute % 2) * 50, northM: 0}));
    await phone.advanceMin(1);
  }
  expect(phone.queue.items).toHaveLength(2);

  phone.tracker.checkOut();
  phone.connectivity.setOnline(true);
  await flushPromises();

  const route = phone.tracker.store.getState().routes[phone.getVisit().id];
  expect(route.length).toBeGreaterThanOrEqual(60);
  expect(phone.sentOperations.flatMap(({points = []}) => points)).toEqual(route);
});

it('sends the route that failed under a weak signal once the server answers again', async () => {
  const phone = await checkIn();
  phone.sendError = new AppError('unavailable');
  await phone.advanceMin(20);

  phone.sendError = null;
  await phone.advanceMin(4);

  expect(phone.queue.items).toEqual([]);
  expect(new Set(phone.sentOperations.flatMap(({points = []}) => points))).toEqual(
    new Set(phone.tracker.store.getState().routes[phone.getVisit().id]),
  );
});

it('leaves progress that the server refused to the user', async () => {
  const phone = await checkIn();
  phone.sendError = new AppError('permission-denied');
  await phone.advanceMin(5);

  phone.sendError = null;
  await phone.advanceMin(4);

  expect(phone.queue.items).toMatchObject([{lastFailure: {isTransient: false}}]);
});

it('notifies and reports once when fixes stop for 10 min', async () => {
  const phone = await checkIn();
  await phone.advanceMin(3);
  phone.location.setReporting(false);

  await phone.advanceMin(9);
  expect(phone.listNotificationTitles()).toEqual([]);
  await phone.advanceMin(20);

  expect(phone.listNotificationTitles()).toEqual(['Tracking lost']);
  expect(phone.listLossReports()).toMatchObject([{input: {lastFixAt: FIXED_START_TIME + 3 * MINUTE_MS}}]);
});

it('has the system notify while the app is closed, and reports the gap when it resumes', async () => {
  const phone = await checkIn();
  phone.stopApp();

  await phone.advanceMin(15);
  expect(phone.listNotificationTitles()).toEqual(['Tracking lost']);
  await phone.startApp();

  expect(phone.listLossReports()).toHaveLength(1);
  expect(phone.getVisit()).toMatchObject({state: 'active', trackingResumedAt: phone.clock.now()});
  expect(phone.isTracking()).toBe(true);
});

it('reminds 10 min before the planned end, as extended', async () => {
  const phone = await checkIn();
  phone.tracker.extendPlannedEnd(30 * MINUTE_MS);

  await phone.advanceMin(139);
  expect(phone.listNotificationTitles()).toEqual([]);
  await phone.advanceMin(1);

  expect(phone.listNotificationTitles()).toEqual(['Your visit is planned to end at 15:30']);
});

it('is overdue, and starts no tracking, when the app opens after the limit', async () => {
  const phone = await checkIn();
  phone.stopApp();
  await phone.advanceMin(200);

  await phone.startApp();

  expect(phone.getVisit().state).toBe('overdue');
  expect(phone.isTracking()).toBe(false);
  expect(phone.listNotificationTitles()).toContain('Checked out of Test Site');
});

it('leaves no tracking and no scheduled notification after a check-out', async () => {
  const phone = await checkIn();

  phone.tracker.checkOut();

  expect(phone.isTracking()).toBe(false);
  expect(phone.notifications.state.getState().scheduled).toEqual([]);
});

it('uses no location for an untracked visit', async () => {
  const phone = await checkIn({overrides: {checkInMethod: 'none', isTracked: false}});

  await phone.advanceMin(20);

  expect(phone.isTracking()).toBe(false);
  expect(phone.sentOperations).toMatchObject([{kind: 'visitCheckIn'}]);
});

it('resumes the tracking when a withdrawn permission is granted again', async () => {
  const phone = await checkIn();
  phone.stopApp();
  phone.permissions.setStatus('location', 'denied');
  await phone.startApp();
  expect(phone.isTracking()).toBe(false);

  phone.permissions.setStatus('location', 'granted');
  await phone.advanceMin(1);

  expect(phone.isTracking()).toBe(true);
});

it('does not resume the visit for another user', async () => {
  const phone = await checkIn();
  phone.stopApp();

  await phone.startApp('alex');

  expect(phone.getVisit()).toBeUndefined();
  expect(phone.isTracking()).toBe(false);
});

it.each([
  {isOnline: true, isKept: false},
  {isOnline: false, isKept: true},
])('keeps a finished visit across a restart only while it is unsent: $isKept', async ({isOnline, isKept}) => {
  const phone = await checkIn({isOnline});
  phone.tracker.checkOut();
  phone.tracker.closeSummary(phone.getVisit().id);
  await flushPromises();
  phone.stopApp();

  await phone.startApp();

  expect(phone.storage.getAllKeys().length > 0).toBe(isKept);
});
