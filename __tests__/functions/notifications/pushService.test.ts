import {createTestServer} from '__tests__/support/testServer';
import {HOUR_MS} from 'domain/time';
import {
  getInboxCollection,
  getPreferencesRef,
  readPreferences,
} from 'functions/src/notifications/collections';
import {InboxPushService} from 'functions/src/notifications/inboxPushService';

const USER_ID = 'user';
const WARNING = {orgId: 'org', alertId: 'alert', severity: 'warning', title: 'Title', body: 'Body'};
/** The clock starts at 11:00 UTC. */
const QUIET_HOURS = {quietStart: '10:00', quietEnd: '12:00', timezone: 'UTC'};

const IMPLEMENTATIONS = {
  InboxPushService: ({firestore, clock}) => new InboxPushService(firestore, clock),
  FakePushService: ({pushService}) => pushService,
};

describe.each(Object.keys(IMPLEMENTATIONS))('%s', name => {
  async function setUpService(preferences = {}) {
    const {context, clock} = await createTestServer();
    const inbox = getInboxCollection(context.firestore, USER_ID);
    await getPreferencesRef(context.firestore, USER_ID).set(preferences);
    const listInbox = async () => (await inbox.get()).docs.map(snapshot => snapshot.data());
    return {context, clock, inbox, listInbox, service: IMPLEMENTATIONS[name](context)};
  }

  it('stores the token and keeps the preferences', async () => {
    const {context, service} = await setUpService({info: false});

    await service.registerToken(USER_ID, 'token');

    expect(await readPreferences(context.firestore, USER_ID)).toMatchObject({
      pushToken: 'token',
      info: false,
    });
  });

  it('keeps the token of a newer phone when an earlier one is unregistered', async () => {
    const {context, service} = await setUpService({pushToken: 'newer'});

    await service.unregisterToken(USER_ID, 'earlier');

    expect(await readPreferences(context.firestore, USER_ID)).toMatchObject({pushToken: 'newer'});
  });

  it('puts an alert in the user’s inbox', async () => {
    const {service, listInbox} = await setUpService();

    expect(await service.send(USER_ID, WARNING)).toEqual({mutedUntil: null});
    expect(await listInbox()).toMatchObject([{...WARNING, displayedAt: null}]);
  });

  it('does not show an alert again when it is sent again', async () => {
    const {service, inbox, listInbox} = await setUpService();
    await service.send(USER_ID, WARNING);
    await inbox.doc(WARNING.alertId).update({displayedAt: 1});

    await service.send(USER_ID, WARNING);

    expect(await listInbox()).toMatchObject([{displayedAt: 1}]);
  });

  it('mutes a warning until quiet hours end', async () => {
    const {service, clock, listInbox} = await setUpService(QUIET_HOURS);

    expect(await service.send(USER_ID, WARNING)).toEqual({mutedUntil: clock.now() + HOUR_MS});
    expect(await listInbox()).toEqual([]);
  });

  it('sends a critical alert during quiet hours', async () => {
    const {service, listInbox} = await setUpService(QUIET_HOURS);

    await service.send(USER_ID, {...WARNING, severity: 'critical'});

    expect(await listInbox()).toHaveLength(1);
  });

  it('sends each test alert during quiet hours', async () => {
    const {service, listInbox} = await setUpService(QUIET_HOURS);

    await service.sendTest(USER_ID);
    await service.sendTest(USER_ID);

    expect(await listInbox()).toMatchObject([{title: 'Test alert'}, {title: 'Test alert'}]);
  });
});
