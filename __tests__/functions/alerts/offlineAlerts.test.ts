import {WriteBatch} from 'firebase-admin/firestore';
import {getTimes} from 'suncalc';

import {createMonitoredSite, toReadings} from '__tests__/support/monitoredSite';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from 'domain/time';
import {refreshSilentSites} from 'functions/src/sites/refreshDueSites';

const POWER = {roof: {power_kw: 3}};

afterEach(() => jest.restoreAllMocks());

async function createReportingSite(settings = {}) {
  const site = await createMonitoredSite({roof: settings});
  await site.send(POWER);
  return site;
}

async function checkAfter(site, minuteCount) {
  site.advanceMin(minuteCount);
  await site.runDueTasks();
}

it('keeps an asset online for exactly 15 min of silence', async () => {
  const site = await createReportingSite();
  await checkAfter(site, 15);

  expect((await site.getAsset('roof')).status).toBe('ok');
});

it('opens one alert after 15 min and takes the asset out of the live totals', async () => {
  const site = await createReportingSite();
  const startedAt = site.clock.now();
  site.clock.advance(SECOND_MS);
  await checkAfter(site, 15);
  await checkAfter(site, 30);

  expect((await site.getAsset('roof')).status).toBe('offline');
  expect(await site.listAlerts()).toMatchObject([{kind: 'offline', state: 'open', startedAt}]);
  expect(await site.getSummary()).toMatchObject({
    status: 'warning',
    offlineAssetCount: 1,
    openAlertCount: 1,
    power: {generationKw: null},
    refreshAt: null,
  });
});

it('opens no alert before the first reading', async () => {
  const site = await createMonitoredSite({roof: {}});
  await checkAfter(site, 60);

  expect(await site.listAlerts()).toEqual([]);
});

it('waits for a longer offlineTimeoutMin', async () => {
  const site = await createReportingSite({offlineTimeoutMin: 90});
  await checkAfter(site, 90);
  expect(await site.listAlerts()).toEqual([]);

  await checkAfter(site, 1);
  expect(await site.listAlerts()).toHaveLength(1);
});

it('resolves the alert at the next reading', async () => {
  const site = await createReportingSite();
  await checkAfter(site, 16);
  await site.send(POWER);

  expect(await site.listAlerts()).toMatchObject([{state: 'resolved', resolution: 'cleared'}]);
  expect(await site.getSummary()).toMatchObject({status: 'ok', openAlertCount: 0});
});

it('keeps the alert open when only an old reading arrives', async () => {
  const site = await createReportingSite();
  await checkAfter(site, 60);
  await site.ingest(toReadings(POWER, site.clock.now() - 30 * MINUTE_MS));

  expect(await site.listAlerts()).toMatchObject([{state: 'open'}]);
});

it('opens a new alert a timeout after a manual resolve', async () => {
  const site = await createReportingSite();
  await checkAfter(site, 16);
  await site.run('resolveAlert', {alertId: (await site.listAlerts())[0].id});
  await checkAfter(site, 15);
  expect(await site.listAlerts()).toHaveLength(1);

  await checkAfter(site, 1);
  expect(await site.listAlerts()).toMatchObject([{state: 'resolved'}, {state: 'open'}]);
});

it('leaves an asset online with no alert when a reading arrives during the offline check', async () => {
  const site = await createReportingSite();
  site.advanceMin(16);
  const commit = WriteBatch.prototype.commit;
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function () {
    await site.send(POWER);
    return commit.call(this);
  });
  await refreshSilentSites(site.context);

  expect((await site.getAsset('roof')).status).toBe('ok');
  expect(await site.listAlerts()).toEqual([]);
});

it('gives night standby until an hour after sunrise', async () => {
  const getSunTimes = date => getTimes(new Date(`${date}T12:00:00Z`), 50.7, -3.5);
  const startTime = getSunTimes('2026-06-16').sunset.getTime();
  const site = await createMonitoredSite({roof: {isNightStandbyEnabled: true}}, {startTime});
  await site.send({roof: {power_kw: 0.05}});
  site.clock.setTime(getSunTimes('2026-06-17').sunrise.getTime() + HOUR_MS - MINUTE_MS);
  await site.runDueTasks();
  expect(await site.getSummary()).toMatchObject({status: 'ok', openAlertCount: 0, power: {generationKw: 0}});

  await checkAfter(site, 2);
  expect(await site.listAlerts()).toMatchObject([{kind: 'offline'}]);
});

it('puts 30 assets that go silent together in one notification group', async () => {
  const assetIds = Array.from({length: 30}, (_, index) => `inverter-${index}`);
  const site = await createMonitoredSite(Object.fromEntries(assetIds.map(id => [id, {}])));
  const now = site.clock.now();
  await site.ingest(
    assetIds.flatMap((id, index) => toReadings({[id]: {power_kw: 3}}, now - (index % 3) * MINUTE_MS)),
  );
  for (const minuteCount of [14, 1, 1]) {
    await checkAfter(site, minuteCount);
  }

  const alerts = await site.listAlerts();
  expect(await site.getSummary()).toMatchObject({offlineAssetCount: 30, openAlertCount: 30});
  expect(new Set(alerts.map(({groupId}) => groupId)).size).toBe(1);
  expect(alerts.filter(({id, groupId}) => id === groupId)).toHaveLength(1);
});

it('gives an asset that goes silent an hour later a group of its own', async () => {
  const site = await createMonitoredSite({roof: {}, hall: {}});
  await site.send(POWER);
  await checkAfter(site, 60);
  await site.send({hall: {power_kw: 3}});
  await checkAfter(site, 16);

  expect((await site.listAlerts()).filter(({id, groupId}) => id === groupId)).toHaveLength(2);
});
