import {simulateSolarRows, toSourceReadings} from '__tests__/support/modelSeries';
import {createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {readTotalsByDate} from '__tests__/support/rollups';
import {buildAlert} from 'domain/alerts/buildAlert';
import {calculateExpectedPower} from 'domain/models/expectedPower';
import {DAY_MS, getUtcDate, HOUR_MS} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {getNextNightTime, getScheduleCollection} from 'functions/src/calibration/schedule';
import {getSiteCollection} from 'functions/src/collections';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';

async function createSolarSite() {
  const site = await createMonitoredSite({roof: {}});
  const {context, clock, orgId} = site;
  const siteDocument = (await getSiteCollection(context.firestore, orgId).doc(SITE_ID).get()).data();
  const model = {asset: await site.getAsset('roof'), site: siteDocument, calibration: null};
  const calculateNoonKw = calibration =>
    calculateExpectedPower({...model, calibration}, Date.parse('2026-06-16T12:00:00Z'), {
      poa_irradiance_w_m2: 600,
    }).expectedPowerKw;
  return {
    ...site,
    /** Imports the `dayCount` days up to now, and lets the calibration that follows run. */
    async importDays(dayCount, getPowerFactor) {
      const period = {start: clock.now() - dayCount * DAY_MS, dayCount, stepMin: 60, model};
      const rows = simulateSolarRows(period, day => ({powerFactor: getPowerFactor(day)}));
      await site.ingest(toSourceReadings('roof', rows), {isImport: true});
      await refreshSiteRollups(context, site.address);
      site.advanceMin(5);
      await site.runDueTasks();
    },
    async runNextNight() {
      clock.setTime(getNextNightTime(siteDocument.utcOffsets, clock.now()));
      await site.runDueTasks();
    },
    getFactor: async () => calculateNoonKw((await site.getAsset('roof')).calibration) / calculateNoonKw(null),
    listDegradationAlerts: async () => (await site.listAlerts()).filter(({kind}) => kind === 'degradation'),
  };
}

it('calibrates after a backfill', async () => {
  const site = await createSolarSite();

  await site.importDays(6, () => 0.9);

  expect(await site.getFactor()).toBeCloseTo(0.9, 2);
});

it('replaces the nameplate’s expectation in the history after the first fit', async () => {
  const site = await createSolarSite();
  await site.importDays(6, () => 0.9);

  await refreshSiteRollups(site.context, site.address);

  const {comparedKwh, expectedKwh} = (await readTotalsByDate(site, 'roof'))[
    getUtcDate(site.clock.now() - 3 * DAY_MS)
  ];
  expect(comparedKwh / expectedKwh).toBeCloseTo(1, 1);
});

it('calibrates again at 01:00 in the site’s zone, and not before', async () => {
  const site = await createSolarSite();
  await site.importDays(6, () => 0.9);
  const getFitTime = async () => (await site.getAsset('roof')).calibration.fittedAt;
  const firstFitTime = await getFitTime();

  site.clock.advance(6 * HOUR_MS);
  await site.runDueTasks();
  expect(await getFitTime()).toBe(firstFitTime);

  await site.runNextNight();
  expect(await getFitTime()).toBe(Date.parse('2026-06-17T01:00:00+01:00'));
});

it('learns nothing from the period of a resolved alert', async () => {
  const site = await createSolarSite();
  const [now, orgId] = [site.clock.now(), site.orgId];
  const startedAt = now - 8 * DAY_MS;
  const subject = {orgId, siteId: SITE_ID, siteName: 'Mill Lane', assetId: 'roof'};
  const alert = buildAlert({
    ...subject,
    id: 'alert',
    kind: 'deviation',
    severity: 'warning',
    startedAt,
    openedAt: startedAt,
  });
  await getAlertCollection(site.context.firestore, orgId)
    .doc(alert.id)
    .set({...alert, isResolved: true, resolvedAt: now});

  await site.importDays(12, day => (day < 4 ? 1 : 0.8));

  expect(await site.getFactor()).toBeCloseTo(1, 2);
});

it('learns only from what follows a reset', async () => {
  const site = await createSolarSite();
  await site.importDays(10, () => 1);

  await site.run('resetCalibration', {assetId: 'roof'});
  expect((await site.getAsset('roof')).calibration).toBeNull();

  site.clock.advance(4 * DAY_MS);
  await site.importDays(4, () => 0.6);
  expect(await site.getFactor()).toBeCloseTo(0.6, 2);
});

it('discards the calibration when the capacity is corrected', async () => {
  const site = await createSolarSite();
  await site.importDays(6, () => 0.8);

  await site.run('updateAsset', {...(await site.getAsset('roof')), assetId: 'roof', capacityKw: 4});

  expect((await site.getAsset('roof')).calibration).toBeNull();
});

it('stops scheduling a deleted site', async () => {
  const site = await createSolarSite();
  await site.run('deleteSite', {siteId: SITE_ID});

  await site.runNextNight();

  expect((await getScheduleCollection(site.context.firestore).get()).empty).toBe(true);
});

describe('a fall of 15% against the first months', () => {
  async function createFallenSite() {
    const site = await createSolarSite();
    await site.importDays(95, day => (day < 62 ? 1 : 0.85));
    return site;
  }

  it('opens one warning, although calibration follows the fall', async () => {
    const site = await createFallenSite();
    expect(await site.getFactor()).toBeLessThan(0.9);

    await site.runNextNight();

    expect(await site.listDegradationAlerts()).toMatchObject([
      {severity: 'warning', state: 'open', evidence: {value: expect.closeTo(15, 0)}},
    ]);
  });

  it('does not reopen the night after a manual resolve', async () => {
    const site = await createFallenSite();
    const [{id}] = await site.listDegradationAlerts();
    await site.run('resolveAlert', {alertId: id, note: 'Panels cleaned'});

    await site.runNextNight();

    expect(await site.listDegradationAlerts()).toMatchObject([{state: 'resolved'}]);
  });

  it('is withdrawn by a reset', async () => {
    const site = await createFallenSite();

    await site.run('resetCalibration', {assetId: 'roof'});

    expect(await site.listDegradationAlerts()).toMatchObject([{resolution: 'withdrawn'}]);
  });
});
