import {buildTestAlert} from '__tests__/support/alerts';
import {runCommand} from '__tests__/support/commands';
import {createMonitoredSite} from '__tests__/support/monitoredSite';
import {openAlert} from 'functions/src/alerts/lifecycle';
import {getMemberCollection} from 'functions/src/collections';
import {getPreferencesRef} from 'functions/src/notifications/collections';
import {deliverAlertJob} from 'functions/src/notifications/deliverAlertJob';
import {notifyMembersJob} from 'functions/src/notifications/notifyMembersJob';

const ROLES = ['manager', 'engineer', 'viewer'];
const FAULT = {roof: {fault_code: 7}};
const FAULT_TITLE = 'Reporting fault code 7';
const OVERHEATING = {roof: {temp_c: 75}};
const OVERHEATING_TITLE = 'Temperature above 70 °C';
const NIGHT = {quietStart: '21:00', quietEnd: '07:00', timezone: 'Asia/Tokyo'};
const AFTER_MIDNIGHT = Date.parse('2026-06-17T00:30+09:00');
const END_OF_NIGHT = Date.parse('2026-06-17T07:00+09:00');

/** The asset's long timeout keeps offline alerts out of the tests that let hours pass. */
async function setUpSite({assets = {roof: {offlineTimeoutMin: 1440}}, startTime = undefined} = {}) {
  const site = await createMonitoredSite(assets, {startTime});
  const listPushTitles = role =>
    site.pushLog.listPushes().flatMap(({userId, title}) => (userId === site[role].userId ? title : []));
  const listMails = role => site.inbox.mails.filter(({to}) => to.includes(site[role].email));
  return {
    ...site,
    listPushTitles,
    listMails,
    listPushedRoles: () => ROLES.filter(role => listPushTitles(role).length > 0),
    listMailedRoles: () => ROLES.filter(role => listMails(role).length > 0),
    setPreferences: (role, preferences) =>
      getPreferencesRef(site.context.firestore, site[role].userId).set(preferences),
    async raiseOverheating(severity = 'warning') {
      await site.saveRule('roof', {durationMin: 0, severity});
      await site.send(OVERHEATING);
      await site.runDueTasks();
    },
    async runTasksAt(time) {
      site.clock.setTime(time);
      await site.runDueTasks();
    },
    async runTasksAfterMin(minuteCount) {
      site.advanceMin(minuteCount);
      await site.runDueTasks();
    },
  };
}

describe('recipients', () => {
  it('tells every member of an asset alert, by push and e-mail', async () => {
    const site = await setUpSite();

    await site.raiseOverheating();

    expect(site.listPushedRoles()).toEqual(ROLES);
    expect(site.listMails('viewer')).toMatchObject([
      {subject: `Warning: ${OVERHEATING_TITLE} (roof · Mill Lane)`},
    ]);
  });

  it('does not e-mail an info alert by default', async () => {
    const site = await setUpSite();

    await site.raiseOverheating('info');

    expect(site.listPushedRoles()).toEqual(ROLES);
    expect(site.listMailedRoles()).toEqual([]);
  });

  it('follows each member’s severities and e-mail setting', async () => {
    const site = await setUpSite();
    await site.setPreferences('viewer', {warning: false});
    await site.setPreferences('engineer', {minEmailSeverity: 'critical'});

    await site.raiseOverheating();

    expect(site.listPushedRoles()).toEqual(['manager', 'engineer']);
    expect(site.listMailedRoles()).toEqual(['manager']);
  });

  it.each([
    {kind: 'overdue', expectedRoles: ['manager', 'engineer']},
    {kind: 'tracking_lost', expectedRoles: ['manager']},
  ])('sends $kind to $expectedRoles', async ({kind, expectedRoles}) => {
    const site = await setUpSite();
    const visitUser = {userId: site.engineer.userId, displayName: 'Sam'};
    const batch = site.context.firestore.batch();
    openAlert(site.context, batch, buildTestAlert({orgId: site.orgId, kind, assetId: null, visitUser}));
    await batch.commit();

    await site.runDueTasks();

    expect(site.listPushedRoles()).toEqual(expectedRoles);
  });

  it('says that the time is the site’s only to a member in another zone', async () => {
    const site = await setUpSite();
    await site.setPreferences('viewer', {timezone: 'Europe/London'});

    await site.raiseOverheating();

    expect(site.listMails('viewer')[0].text).toContain('Since 12:00.');
    expect(site.listMails('manager')[0].text).toContain('Since 12:00, site time.');
  });

  it('keeps an asset’s name as text in the e-mail', async () => {
    const site = await setUpSite({assets: {roof: {name: '<b>Roof</b>'}}});

    await site.raiseOverheating();

    expect(site.listMails('viewer')[0].html).toContain('&lt;b&gt;Roof&lt;/b&gt;');
  });
});

describe('failures and repeats', () => {
  it('retries a refused push, and sends the e-mail meanwhile and only once', async () => {
    const site = await setUpSite();
    site.pushLog.setBehaviour({isRefusing: true});
    await site.raiseOverheating();
    expect([site.listPushedRoles(), site.listMailedRoles()]).toEqual([[], ROLES]);

    site.pushLog.setBehaviour({isRefusing: false});
    await site.runTasksAfterMin(1);

    expect(site.listPushedRoles()).toEqual(ROLES);
    expect(site.inbox.mails).toHaveLength(ROLES.length);
  });

  it('retries a refused e-mail', async () => {
    const site = await setUpSite();
    site.inbox.isRefusing = true;
    await site.raiseOverheating();

    site.inbox.isRefusing = false;
    await site.runTasksAfterMin(1);

    expect(site.listMailedRoles()).toEqual(ROLES);
  });

  it('reaches the other recipients when the push to one is refused', async () => {
    const site = await setUpSite();
    const {pushService} = site.context;
    const send = pushService.send.bind(pushService);
    pushService.send = (userId, alert) =>
      userId === site.manager.userId ? Promise.reject(new Error('Refused')) : send(userId, alert);

    await site.raiseOverheating();

    expect(site.listPushedRoles()).toEqual(['engineer', 'viewer']);
  });

  it('sends nothing twice when the jobs run again', async () => {
    const site = await setUpSite();
    await site.raiseOverheating();
    const [alert] = await site.listAlerts();

    await notifyMembersJob.run(site.context, alert);
    for (const delivery of alert.deliveries) {
      await deliverAlertJob.run(site.context, {
        ...delivery,
        orgId: site.orgId,
        alertId: alert.id,
        enqueuedAt: 0,
      });
    }
    await site.runDueTasks();

    expect(site.pushLog.listPushes()).toHaveLength(ROLES.length);
    expect(site.inbox.mails).toHaveLength(ROLES.length);
  });
});

describe('quiet hours', () => {
  async function muteViewersWarning() {
    const site = await setUpSite({startTime: AFTER_MIDNIGHT});
    await site.setPreferences('viewer', NIGHT);
    await site.raiseOverheating();
    return site;
  }

  it('mutes a warning at 00:30 in the user’s zone and delivers it at 07:00', async () => {
    const site = await muteViewersWarning();

    await site.runTasksAt(END_OF_NIGHT - 1);
    expect([...site.listPushTitles('viewer'), ...site.listMails('viewer')]).toEqual([]);
    await site.runTasksAt(END_OF_NIGHT);

    expect(site.listPushTitles('viewer')).toEqual([OVERHEATING_TITLE]);
    expect(site.listMails('viewer')).toHaveLength(1);
  });

  it('drops a muted alert that was resolved meanwhile', async () => {
    const site = await muteViewersWarning();
    await site.run('resolveAlert', {alertId: (await site.listAlerts())[0].id});

    await site.runTasksAt(END_OF_NIGHT);

    expect(site.listPushedRoles()).toEqual(['manager', 'engineer']);
  });

  it('drops a muted alert for a user who was removed meanwhile', async () => {
    const site = await muteViewersWarning();
    await getMemberCollection(site.context.firestore, site.orgId).doc(site.viewer.userId).delete();

    await site.runTasksAt(END_OF_NIGHT);

    expect(site.listMailedRoles()).toEqual(['manager', 'engineer']);
  });

  it('delivers a group whose first asset has come back, for those that have not', async () => {
    const site = await setUpSite({assets: {east: {}, west: {}}, startTime: AFTER_MIDNIGHT});
    await site.setPreferences('viewer', NIGHT);
    await site.send({east: {power_kw: 1}, west: {power_kw: 1}});
    await site.runTasksAfterMin(16);
    const alerts = await site.listAlerts();
    site.clock.setTime(END_OF_NIGHT);

    await site.send({[alerts.find(({id, groupId}) => id === groupId).assetId]: {power_kw: 1}});
    await site.runDueTasks();

    expect(site.pushLog.listPushes().filter(({userId}) => userId === site.viewer.userId)).toMatchObject([
      {alertId: alerts.find(({id, groupId}) => id !== groupId).id},
    ]);
  });
});

describe('one message for one incident', () => {
  it('sends one notification when 30 assets of a site go silent together', async () => {
    const assetIds = Array.from({length: 30}, (_, index) => `inverter-${index}`);
    const site = await setUpSite({assets: Object.fromEntries(assetIds.map(id => [id, {}]))});
    await site.send(Object.fromEntries(assetIds.map(id => [id, {power_kw: 1}])));

    await site.runTasksAfterMin(16);

    expect(await site.getSummary()).toMatchObject({offlineAssetCount: 30});
    expect(site.listPushTitles('manager')).toEqual(['30 assets stopped sending readings']);
    expect(site.listMails('manager')).toHaveLength(1);
  });

  it('sends one of a fault and a threshold alert that open together', async () => {
    const site = await setUpSite();
    await site.saveRule('roof', {durationMin: 0, severity: 'critical'});

    await site.send({roof: {temp_c: 80, fault_code: 7}});
    await site.runDueTasks();
    await site.runTasksAfterMin(1);

    expect(await site.listAlerts()).toHaveLength(2);
    expect(site.listPushTitles('manager')).toHaveLength(1);
    expect(site.listMails('manager')).toHaveLength(1);
  });

  it('does not send a fault that supersedes a delivered outage', async () => {
    const site = await setUpSite();
    await site.sendFor(45, {roof: {power_kw: 0}});
    await site.runDueTasks();

    await site.send(FAULT);
    await site.runTasksAfterMin(1);

    expect(site.listPushTitles('manager')).toEqual([expect.stringContaining('Stopped producing')]);
  });

  it('sends a fault that supersedes an outage before its delivery', async () => {
    const site = await setUpSite();
    await site.sendFor(45, {roof: {power_kw: 0}});

    await site.send(FAULT);
    await site.runDueTasks();

    expect(site.listPushTitles('manager')).toEqual([FAULT_TITLE]);
  });

  it('sends the later warning to a member who did not get the critical alert', async () => {
    const site = await setUpSite();
    await site.setPreferences('viewer', {critical: false});
    await site.send(FAULT);

    await site.raiseOverheating();
    await site.runTasksAfterMin(1);

    expect(site.listPushTitles('viewer')).toEqual([OVERHEATING_TITLE]);
    expect(site.listPushTitles('manager')).toEqual([FAULT_TITLE]);
  });

  it('sends an alert that opens long after the critical one', async () => {
    const site = await setUpSite();
    await site.send(FAULT);
    await site.runDueTasks();
    site.advanceMin(181);

    await site.raiseOverheating();

    expect(site.listPushTitles('manager')).toEqual([FAULT_TITLE, OVERHEATING_TITLE]);
  });
});

describe('sendTestAlert', () => {
  it('reaches only the caller, on both channels', async () => {
    const site = await setUpSite();

    await runCommand(site.context, site.viewer, 'sendTestAlert', {});

    expect([site.listPushedRoles(), site.listMailedRoles()]).toEqual([['viewer'], ['viewer']]);
  });

  it('tells the caller when the push service refuses', async () => {
    const site = await setUpSite();
    site.pushLog.setBehaviour({isRefusing: true});

    await expect(site.run('sendTestAlert', {})).rejects.toMatchObject({code: 'unavailable'});
  });
});
