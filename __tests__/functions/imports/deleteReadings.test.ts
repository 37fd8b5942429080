import {getAssetCollection} from 'functions/src/collections';
import {importFile, readEnergyByDate, runJobsAndRollups} from '__tests__/support/imports';
import {createMonitoredSite} from '__tests__/support/monitoredSite';
import {listReadings, rollUp} from '__tests__/support/rollups';

const TODAY = '2026-06-16';

/** 2 kW from midnight on 14 June, site time, until 11:00 today. */
async function createSiteWithPower() {
  const site = await createMonitoredSite({roof: {}});
  await rollUp(
    site,
    listReadings('roof', 'power_kw', {start: '2026-06-13T23:00Z', end: '2026-06-16T10:00Z', stepMin: 60}, 2),
  );
  return site;
}

async function deleteDay(site, date) {
  await site.run('deleteReadings', {assetId: 'roof', firstDate: date, lastDate: date});
  await runJobsAndRollups(site);
}

it('removes the site’s local day from the totals of the asset and the site', async () => {
  const site = await createSiteWithPower();
  await deleteDay(site, '2026-06-14');
  const expectedTotals = {'2026-06-15': 48, [TODAY]: 22};
  expect(await readEnergyByDate(site, 'roof')).toEqual(expectedTotals);
  expect(await readEnergyByDate(site, null, 'generationKwh')).toEqual(expectedTotals);
});

it('takes the live values back to the newest reading that stays', async () => {
  const site = await createSiteWithPower();
  await deleteDay(site, TODAY);
  const ts = Date.parse('2026-06-15T22:00Z');
  expect(await site.getAsset('roof')).toMatchObject({
    lastSeenAt: ts,
    latestSamples: {power_kw: {ts}},
    energyToday: {forwardKwh: null},
  });
  expect((await site.getSummary()).lastSeenAt).toBe(ts);
});

it('discards a calibration that may have learnt from the readings', async () => {
  const site = await createSiteWithPower();
  const assetRef = getAssetCollection(site.context.firestore, site.orgId).doc('roof');
  await assetRef.update({calibration: {weather: null, peers: null, profileKw: null}});
  await deleteDay(site, '2026-06-15');
  expect((await site.getAsset('roof')).calibration).toBeNull();
});

it('refuses an import until the deletion is done', async () => {
  const site = await createSiteWithPower();
  await site.run('deleteReadings', {assetId: 'roof', firstDate: TODAY, lastDate: TODAY});
  await expect(importFile(site, 'roof', ['Date,kWh', '2026-03-01,12'])).rejects.toThrow(
    'still being deleted',
  );
});

it('refuses a last day before the first', async () => {
  const site = await createMonitoredSite({roof: {}});
  await expect(
    site.run('deleteReadings', {assetId: 'roof', firstDate: TODAY, lastDate: '2026-06-15'}),
  ).rejects.toThrow('before the first');
});
