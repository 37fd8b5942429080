import {buildAssetInput, createMonitoredSite} from '__tests__/support/monitoredSite';
import {listReadings, readTotalsByDate} from '__tests__/support/rollups';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';

const TODAY = '2026-06-16';
const VALUES = {roof: {power_kw: 3, expected_power_kw: 4}};

/** A roof that has reported each minute since yesterday, so that today's document has a tail. */
async function createSteadySite() {
  const site = await createMonitoredSite({roof: {}});
  const range = {start: '2026-06-15T11:00Z', end: '2026-06-16T11:00Z', stepMin: 1};
  await site.ingest([
    ...listReadings('roof', 'power_kw', range, 3),
    ...listReadings('roof', 'expected_power_kw', range, 4),
  ]);
  site.advanceMin(1);
  await site.send(VALUES);
  return site;
}

async function sendNextMinute(site) {
  site.advanceMin(1);
  await site.send(VALUES);
}

/** Returns the larger difference between the live and the rolled-up figure, of today's energy and loss. */
async function getRollupDifferenceKwh(site) {
  const {energyToday} = await site.getAsset('roof');
  await refreshSiteRollups(site.context, site.address);
  const totals = (await readTotalsByDate(site, 'roof'))[TODAY];
  return Math.max(...['forwardKwh', 'lostKwh'].map(field => Math.abs(energyToday[field] - totals[field])));
}

describe('a steady logger', () => {
  it('moves a few kilobytes a request, however large its days are', async () => {
    const site = await createSteadySite();
    const {receivedByteCount, sentByteCount} = await site.countOperations(() => sendNextMinute(site));

    expect(receivedByteCount + sentByteCount).toBeLessThan(12_000);
  });

  it('has the energy of the rollup', async () => {
    const site = await createSteadySite();
    await sendNextMinute(site);

    expect(await getRollupDifferenceKwh(site)).toBeCloseTo(0, 9);
  });

  it('keeps every sample when its tail is cut again', async () => {
    const site = await createSteadySite();
    const {times} = await site.getStoredSeries('roof');
    const range = {start: '2026-06-16T11:02Z', end: '2026-06-16T14:01Z', stepMin: 1};
    const readings = listReadings('roof', 'power_kw', range, 2);
    site.advanceMin(180);
    await site.ingest(readings);

    expect((await site.getStoredSeries('roof')).times).toEqual([...times, ...readings.map(({ts}) => ts)]);
    expect(await getRollupDifferenceKwh(site)).toBeCloseTo(0, 9);
  });

  it('reads only the day of today when its tail is cut again', async () => {
    const site = await createSteadySite();
    const steady = await site.countOperations(() => sendNextMinute(site));
    const range = {start: '2026-06-16T11:03Z', end: '2026-06-16T14:02Z', stepMin: 1};
    site.advanceMin(180);
    const readings = ['power_kw', 'expected_power_kw'].flatMap(metric =>
      listReadings('roof', metric, range, 2),
    );
    const cut = await site.countOperations(() => site.ingest(readings));

    expect(cut.readCount).toBe(steady.readCount + 1);
  });

  it('reads its tail again after a rollup, and commits once', async () => {
    const site = await createSteadySite();
    const steady = await site.countOperations(() => sendNextMinute(site));
    await refreshSiteRollups(site.context, site.address);
    const afterRollup = await site.countOperations(() => sendNextMinute(site));

    expect(afterRollup).toMatchObject({readCount: steady.readCount + 1, writeCount: steady.writeCount});
  });

  it('keeps a change to its day that the cached tail lacks', async () => {
    const site = await createSteadySite();
    const days = getReadingDayCollection(site.context.firestore, {...site.address, assetId: 'roof'});
    await days.doc(TODAY).update({tail: null});
    const {times} = await site.getStoredSeries('roof');
    await sendNextMinute(site);

    expect((await site.getStoredSeries('roof')).times).toEqual([...times, site.clock.now()]);
  });

  it("takes in a late correction of the local day's first hour, which is in yesterday's document", async () => {
    const site = await createSteadySite();
    const range = {start: '2026-06-15T23:00Z', end: '2026-06-15T23:30Z', stepMin: 1};
    await site.ingest(listReadings('roof', 'power_kw', range, 1));
    await sendNextMinute(site);

    expect(await getRollupDifferenceKwh(site)).toBeCloseTo(0, 9);
  });

  it('takes in a change of its settings at the next reading', async () => {
    const site = await createSteadySite();
    await site.run('updateAsset', buildAssetInput('roof', {capacityKw: 8}));
    await sendNextMinute(site);

    expect(await getRollupDifferenceKwh(site)).toBeCloseTo(0, 9);
  });

  it('takes in expected values that the rollup has corrected', async () => {
    const site = await createSteadySite();
    const range = {start: '2026-06-16T08:00Z', end: '2026-06-16T09:00Z', stepMin: 1};
    await site.ingest(listReadings('roof', 'expected_power_kw', range, 5));
    await refreshSiteRollups(site.context, site.address);
    await sendNextMinute(site);

    expect(await getRollupDifferenceKwh(site)).toBeCloseTo(0, 9);
  });
});
