import {randomUUID} from 'node:crypto';

import {runCommand} from '__tests__/support/commands';
import {createMonitoredSite, SITE_ID, toReadings} from '__tests__/support/monitoredSite';
import {getAlertKey} from 'domain/alerts/alert';
import {buildAlert} from 'domain/alerts/buildAlert';
import {BUILT_IN_RULES} from 'domain/alerts/builtInRules';
import {DAY_MS, MINUTE_MS} from 'domain/time';
import {getBuiltInRuleId} from 'functions/src/alerts/assetRules';
import {getAlertRuleCollection} from 'functions/src/alerts/collections';
import {findUnresolvedAlert, openAlert} from 'functions/src/alerts/lifecycle';
import {refreshSiteSummary} from 'functions/src/sites/refreshSiteSummary';

const HOT = {roof: {temp_c: 75}};

async function createSiteWithAlert() {
  const site = await createMonitoredSite({roof: {}});
  const ruleId = await site.saveRule('roof');
  await site.sendFor(15, HOT);
  const [{id: alertId}] = await site.listAlerts();
  return {...site, ruleId, alertId};
}

async function listRules({context, orgId}) {
  return (await getAlertRuleCollection(context.firestore, orgId).get()).docs.map(rule => rule.data());
}

describe('handling an alert', () => {
  it('records who acknowledged it, once', async () => {
    const {context, engineer, alertId, run, listAlerts} = await createSiteWithAlert();
    await runCommand(context, engineer, 'acknowledgeAlert', {alertId});
    await run('acknowledgeAlert', {alertId});

    expect(await listAlerts()).toMatchObject([
      {
        state: 'acknowledged',
        ackBy: engineer.userId,
        events: [{type: 'opened'}, {type: 'acknowledged', actor: {displayName: engineer.displayName}}],
      },
    ]);
  });

  it('resolves it with a note and updates the statuses', async () => {
    const site = await createSiteWithAlert();
    await site.run('resolveAlert', {alertId: site.alertId, note: 'Cleaned the fan.'});

    expect(await site.listAlerts()).toMatchObject([
      {state: 'resolved', resolution: 'manual', note: 'Cleaned the fan.'},
    ]);
    expect((await site.getAsset('roof')).status).toBe('ok');
    expect(await site.getSummary()).toMatchObject({status: 'ok', openAlertCount: 0});
  });

  it('opens a new alert after the duration when it was resolved too early', async () => {
    const site = await createSiteWithAlert();
    await site.run('resolveAlert', {alertId: site.alertId});
    site.advanceMin(5);
    await site.sendFor(10, HOT);
    expect(await site.listAlerts()).toHaveLength(1);

    await site.sendFor(5, HOT);
    expect(await site.listAlerts()).toMatchObject([{state: 'resolved'}, {state: 'open'}]);
  });

  it('keeps a note for an alert that cleared meanwhile', async () => {
    const site = await createSiteWithAlert();
    site.advanceMin(5);
    await site.sendFor(15, {roof: {temp_c: 50}});
    await site.run('resolveAlert', {alertId: site.alertId, note: 'Cleaned the fan.'});

    expect(await site.listAlerts()).toMatchObject([{resolution: 'cleared', note: 'Cleaned the fan.'}]);
  });

  it('refuses to acknowledge a resolved alert', async () => {
    const {run, alertId} = await createSiteWithAlert();
    await run('resolveAlert', {alertId});

    await expect(run('acknowledgeAlert', {alertId})).rejects.toMatchObject({code: 'failed-precondition'});
  });

  it('refuses a viewer', async () => {
    const {context, viewer, alertId} = await createSiteWithAlert();

    await expect(runCommand(context, viewer, 'resolveAlert', {alertId})).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('rules', () => {
  it('gives generators and batteries their built-in rules', async () => {
    const site = await createMonitoredSite({
      roof: {},
      battery: {type: 'battery'},
      charger: {type: 'ev_charger'},
    });

    expect(await listRules(site)).toMatchObject([
      {assetId: 'battery', builtInKind: 'low_charge'},
      {assetId: 'roof', builtInKind: 'deviation', ...BUILT_IN_RULES.deviation},
      {assetId: 'roof', builtInKind: 'outage'},
    ]);
  });

  it('exchanges the built-in rules when the type changes', async () => {
    const site = await createMonitoredSite({roof: {}});
    await site.run('updateAsset', {...(await site.getAsset('roof')), assetId: 'roof', type: 'battery'});

    expect(await listRules(site)).toMatchObject([{builtInKind: 'low_charge'}]);
    expect((await site.getAsset('roof')).monitoring.rules).toMatchObject([{settings: {metric: 'soc_pct'}}]);
  });

  it('refuses to delete a built-in rule or to change what it watches', async () => {
    const site = await createMonitoredSite({roof: {}});
    const ruleId = getBuiltInRuleId('roof', 'deviation');

    await expect(site.run('deleteAlertRule', {ruleId})).rejects.toMatchObject({code: 'failed-precondition'});
    await expect(site.saveRule('roof', {ruleId})).rejects.toMatchObject({code: 'failed-precondition'});
  });

  it.each([
    {field: 'metric', rule: {operator: 'deviation_pct', threshold: 20}},
    {field: 'threshold', rule: {metric: 'power_kw', operator: 'deviation_pct', threshold: 120}},
    {field: 'durationMin', rule: {durationMin: -1}},
  ])('refuses an invalid $field', async ({field, rule}) => {
    const site = await createMonitoredSite({roof: {}});

    await expect(site.saveRule('roof', rule)).rejects.toMatchObject({code: 'invalid-argument', field});
  });

  it('keeps the alert of a rule that is saved unchanged', async () => {
    const site = await createSiteWithAlert();
    await site.saveRule('roof', {ruleId: site.ruleId});

    expect(await site.listAlerts()).toMatchObject([{state: 'open'}]);
  });

  it('withdraws the alert of a rule that is changed', async () => {
    const site = await createSiteWithAlert();
    await site.saveRule('roof', {ruleId: site.ruleId, threshold: 80});

    expect(await site.listAlerts()).toMatchObject([{resolution: 'withdrawn'}]);
    expect((await site.getSummary()).status).toBe('ok');
  });

  it('stops evaluating a deleted rule', async () => {
    const site = await createSiteWithAlert();
    await site.run('deleteAlertRule', {ruleId: site.ruleId});
    await site.sendFor(20, HOT);

    expect(await site.listAlerts()).toMatchObject([{resolution: 'withdrawn'}]);
  });

  it('removes the rules with the asset and keeps its alerts with its name', async () => {
    const site = await createSiteWithAlert();
    await site.run('deleteAsset', {assetId: 'roof'});
    await site.runDueTasks();

    expect(await listRules(site)).toEqual([]);
    expect(await site.listAlerts()).toMatchObject([{assetName: 'roof', resolution: 'withdrawn'}]);
    expect(await site.getSummary()).toMatchObject({status: 'ok', assetCount: 0, openAlertCount: 0});
  });

  it('previews how often a rule would have fired in 30 days', async () => {
    const site = await createMonitoredSite({roof: {}});
    const now = site.clock.now();
    const temperatures = [75, 75, 75, 75, 60, 60, 60, 60];
    await site.ingest(
      [31, 20, 2].flatMap(ageDayCount =>
        temperatures.flatMap((temp_c, index) =>
          toReadings({roof: {temp_c}}, now - ageDayCount * DAY_MS + index * 5 * MINUTE_MS),
        ),
      ),
    );
    const rule = {assetId: 'roof', metric: 'temp_c', operator: 'gt', threshold: 70, durationMin: 15};

    expect(await site.run('previewAlertRule', rule)).toEqual({
      alertCount: 2,
      lastOpenedAt: now - 2 * DAY_MS + 15 * MINUTE_MS,
      evaluatedSampleCount: 16,
    });
  });
});

describe('a visit alert', () => {
  const SUBJECT = {visitId: 'visit', kind: 'overdue'};

  function openOverdueAlert({context, orgId, clock}) {
    return context.firestore.runTransaction(async transaction => {
      if ((await findUnresolvedAlert(context, transaction, orgId, getAlertKey(SUBJECT))) === null) {
        const times = {startedAt: clock.now(), openedAt: clock.now()};
        const site = {orgId, siteId: SITE_ID, siteName: 'Mill Lane'};
        openAlert(
          context,
          transaction,
          buildAlert({...SUBJECT, ...times, ...site, id: randomUUID(), severity: 'critical'}),
        );
      }
    });
  }

  it('opens once under concurrent transactions', async () => {
    const site = await createMonitoredSite({});
    await Promise.all([openOverdueAlert(site), openOverdueAlert(site), openOverdueAlert(site)]);

    expect(await site.listAlerts()).toHaveLength(1);
  });

  it('counts for its site until it is resolved', async () => {
    const site = await createMonitoredSite({roof: {}});
    await openOverdueAlert(site);
    await refreshSiteSummary(site.context, site.address);
    await site.send({roof: {power_kw: 3}});
    expect((await site.getSummary()).openAlertCount).toBe(1);

    await site.run('resolveAlert', {alertId: (await site.listAlerts())[0].id});
    expect((await site.getSummary()).openAlertCount).toBe(0);
  });
});
