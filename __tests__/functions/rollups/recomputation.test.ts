import {buildAssetInput, createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {listReadings, readTotalsByDate, rollUp} from '__tests__/support/rollups';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {getOrganisationCollection} from 'functions/src/collections';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {readDayTotals} from 'functions/src/readings/readTotals';
import {requestSiteRollup} from 'functions/src/rollups/rollupState';
import {refreshSiteRollups, runDueRollups} from 'functions/src/rollups/runRollups';

// The clock starts at 2026-06-16T11:00Z, and the site's days start at 23:00Z.
const TODAY = '2026-06-16';
const DATE = '2026-06-10';
const NOON = {start: '2026-06-10T11:00Z', end: '2026-06-10T13:00Z'};
const LAST_HOUR = {start: '2026-06-16T10:00Z', end: '2026-06-16T11:00Z'};

function updateAsset(site, assetId, settings) {
  return site.run('updateAsset', buildAssetInput(assetId, settings));
}

async function rebuildRollups(site) {
  const batch = site.context.firestore.batch();
  requestSiteRollup(site.context, batch, site.address);
  await batch.commit();
  await site.runDueTasks();
}

async function listRollupUpdateTimes({context: {firestore}}) {
  const results = await Promise.all(
    ['readingDays', 'readingMonths', 'readingYears'].map(name =>
      firestore.collectionGroup(name).select().get(),
    ),
  );
  return results.flatMap(({docs}) => docs.map(({updateTime}) => updateTime.valueOf()));
}

describe('late and repeated readings', () => {
  it('recomputes the rollup when 11:00 arrives after 12:00, and leaves the live value at 12:00', async () => {
    const site = await createMonitoredSite({roof: {}}, {startTime: Date.parse('2026-06-16T12:00Z')});
    await rollUp(
      site,
      listReadings('roof', 'power_kw', {start: '2026-06-16T11:30Z', end: '2026-06-16T12:00Z'}, 2),
    );
    await rollUp(
      site,
      listReadings('roof', 'power_kw', {start: '2026-06-16T11:00Z', end: '2026-06-16T11:25Z'}, 4),
    );

    expect((await readTotalsByDate(site, 'roof'))[TODAY].forwardKwh).toBe(3);
    expect(await site.getAsset('roof')).toMatchObject({
      latestSamples: {power_kw: {ts: site.clock.now(), value: 2}},
      energyToday: {forwardKwh: 3},
    });
  });

  it('gives the same totals, and rewrites nothing, for the same request twice', async () => {
    const site = await createMonitoredSite({roof: {counterKind: 'interval'}});
    const readings = listReadings('roof', 'energy_kwh', NOON, 0.25);
    await rollUp(site, readings);
    const updateTimes = await listRollupUpdateTimes(site);
    await rollUp(site, readings);

    expect((await readTotalsByDate(site, null))[DATE].generationKwh).toBeCloseTo(6.25);
    expect(await listRollupUpdateTimes(site)).toEqual(updateTimes);
  });

  it("completes the previous day's last interval when the next day's first reading arrives", async () => {
    const site = await createMonitoredSite({roof: {}}, {site: {timezone: 'UTC'}});
    await rollUp(
      site,
      listReadings('roof', 'power_kw', {start: '2026-06-10T23:00Z', end: '2026-06-10T23:55Z'}, 3),
    );
    await rollUp(site, {sourceId: 'roof', metric: 'power_kw', ts: Date.parse('2026-06-11T00:00Z'), value: 3});

    expect((await readTotalsByDate(site, 'roof'))[DATE].forwardKwh).toBe(3);
  });

  it('equals a rebuild after senders and rollups have run concurrently', async () => {
    const site = await createMonitoredSite({roof: {}, barn: {}});
    const days = {start: '2026-06-08T00:00Z', end: '2026-06-12T00:00Z', stepMin: 15};
    const readings = [
      ...listReadings('roof', 'power_kw', days, index => index % 5),
      ...listReadings('barn', 'energy_kwh', days, index => 100 + index / 2),
    ];
    await Promise.all(
      [0, 1, 2, 3].map(async senderIndex => {
        await site.ingest(readings.filter((_, index) => index % 4 === senderIndex));
        await refreshSiteRollups(site.context, site.address);
      }),
    );
    const totals = await readTotalsByDate(site, null);
    await rebuildRollups(site);

    expect(totals[DATE].generationKwh).toBeCloseTo(96, 0);
    expect(await readTotalsByDate(site, null)).toEqual(totals);
  });
});

describe('scheduling', () => {
  it('rolls up live readings only after 10 min', async () => {
    const site = await createMonitoredSite({roof: {}});
    await site.sendFor(5, {roof: {power_kw: 3}});
    site.advanceMin(4);
    await site.runDueTasks();
    const earlyTotals = await readTotalsByDate(site, 'roof');
    site.advanceMin(1);
    await site.runDueTasks();

    expect(earlyTotals).toEqual({});
    expect((await readTotalsByDate(site, 'roof'))[TODAY].forwardKwh).toBe(0.25);
  });

  it('takes in live readings at once when a site is refreshed', async () => {
    const site = await createMonitoredSite({roof: {}, grid: {type: 'meter', meterRole: 'grid'}});
    await site.sendFor(5, {roof: {power_kw: 3}, grid: {power_kw: -1.5}});
    await refreshSiteRollups(site.context, site.address);
    await site.runDueTasks();

    const {date, ...liveEnergy} = (await site.getSummary()).energyToday;
    expect(liveEnergy).toEqual({generationKwh: 0.25, consumptionKwh: 0.125, importKwh: 0, exportKwh: 0.125});
    expect((await readTotalsByDate(site, null))[date]).toMatchObject(liveEnergy);
  });

  it('fans many sites out as jobs, and finishes those whose job was lost', async () => {
    const {context, orgId, advanceMin, runDueTasks} = await createMonitoredSite({});
    const addresses = await Promise.all(
      Array.from({length: 13}, async () => {
        const site = await createTestSite(context, orgId);
        await createTestAsset(context, site);
        const address = {orgId, siteId: site.id};
        await ingestReadings(context, address, listReadings('inv-1', 'power_kw', NOON, 1), {isImport: true});
        return address;
      }),
    );
    await runDueRollups(context);
    const jobs = await context.firestore.collection('jobs').where('type', '==', 'rollUpSite').get();
    await jobs.docs[0].ref.delete();
    advanceMin(5);
    await runDueTasks();

    const dates = {firstDate: DATE, lastDate: DATE};
    const totals = await Promise.all(
      addresses.map(address => readDayTotals(context.firestore, {...address, assetId: null}, dates)),
    );
    expect(jobs.size).toBe(13);
    expect(totals.flat().map(({generationKwh}) => generationKwh)).toEqual(Array(13).fill(2));
  });

  it('leaves nothing behind for a site that is deleted with readings pending', async () => {
    const site = await createMonitoredSite({roof: {}});
    await site.ingest(listReadings('roof', 'power_kw', NOON, 1));
    await site.run('deleteSite', {siteId: SITE_ID});
    await site.runDueTasks();

    expect(await listRollupUpdateTimes(site)).toEqual([]);
    expect((await site.context.firestore.collectionGroup('rollupStates').get()).size).toBe(0);
  });
});

describe('a change of settings', () => {
  it('moves energy to the days of a new time zone', async () => {
    const site = await createMonitoredSite({roof: {}});
    await rollUp(site, listReadings('roof', 'power_kw', NOON, 1));
    const settings = {
      ...DEFAULT_SITE_SETTINGS,
      name: 'Mill Lane',
      lat: 50.7,
      lng: -3.5,
      timezone: 'Pacific/Auckland',
    };
    await site.run('updateSite', {...settings, siteId: SITE_ID});
    await site.runDueTasks();

    expect(await readTotalsByDate(site, null)).toMatchObject({
      [DATE]: {generationKwh: 1},
      '2026-06-11': {generationKwh: 1},
    });
  });

  it("corrects today's live energy for a new counter kind", async () => {
    const site = await createMonitoredSite({roof: {}});
    await rollUp(site, listReadings('roof', 'energy_kwh', LAST_HOUR, 0.25));
    await updateAsset(site, 'roof', {counterKind: 'interval'});
    await site.runDueTasks();

    expect((await site.getSummary()).energyToday.generationKwh).toBe(3.25);
    expect((await readTotalsByDate(site, null))[TODAY].generationKwh).toBe(3.25);
  });

  it('stops counting an inverter that is moved below a generation meter', async () => {
    const site = await createMonitoredSite({meter: {type: 'meter', meterRole: 'generation'}, roof: {}});
    await rollUp(site, listReadings('meter', 'power_kw', NOON, 2), listReadings('roof', 'power_kw', NOON, 2));
    await updateAsset(site, 'roof', {parentId: 'meter'});
    await site.runDueTasks();

    expect((await readTotalsByDate(site, null))[DATE].generationKwh).toBe(4);
  });

  it("removes a deleted asset's energy from the site", async () => {
    const site = await createMonitoredSite({roof: {}});
    await rollUp(site, listReadings('roof', 'power_kw', NOON, 1));
    await site.run('deleteAsset', {assetId: 'roof'});
    await site.runDueTasks();

    expect(await listRollupUpdateTimes(site)).toEqual([]);
  });
});

describe('the portfolio curve', () => {
  it('sums the sites in 15 min means, with null where nothing was measured', async () => {
    const site = await createMonitoredSite({roof: {}});
    const {context, orgId} = site;
    const otherSite = await createTestSite(context, orgId);
    await createTestAsset(context, otherSite);
    const otherReadings = listReadings('inv-1', 'power_kw', LAST_HOUR, 4);
    await ingestReadings(context, {orgId, siteId: otherSite.id}, otherReadings, {isImport: false});
    await rollUp(site, listReadings('roof', 'power_kw', LAST_HOUR, 1));

    const {samples} = (
      await getOrganisationCollection(context.firestore, orgId, 'portfolioDays').doc(TODAY).get()
    ).data();
    expect(samples.slice(-4).map(({generationKw}) => generationKw)).toEqual([null, 5, 5, 5]);
  });
});
