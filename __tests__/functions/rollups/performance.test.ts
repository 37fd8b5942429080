import {createMonitoredSite} from '__tests__/support/monitoredSite';
import {listReadings, readTotalsByDate, rollUp} from '__tests__/support/rollups';
import {listRowPoints} from 'domain/charts/powerPoints';
import {MONTH_LAYOUT, unpackRows} from 'domain/rollups/rollupDocument';
import {getAssetCollection} from 'functions/src/collections';
import {getReadingMonthCollection} from 'functions/src/readings/collections';

const DATE = '2026-06-10';
const NOON = {start: '2026-06-10T11:00Z', end: '2026-06-10T13:00Z'};
const sendAtNoon = (sourceId, metric, value) => listReadings(sourceId, metric, NOON, value);
const readDay = async (site, assetId) => (await readTotalsByDate(site, assetId))[DATE];

/** A calibration that multiplies the peers' estimate by `factor`. */
function storeCalibration({context, orgId}, assetId, fittedAt, factor) {
  const peers = {peerCapacityFactor: {positions: [0], factors: [factor]}};
  const calibration = {fittedAt, weather: null, peers, profileKw: null, longestIdleMin: null};
  return getAssetCollection(context.firestore, orgId).doc(assetId).update({calibration});
}

describe('expected and lost energy', () => {
  it('separates an outage from the rest of the loss', async () => {
    const site = await createMonitoredSite({roof: {}});
    await rollUp(
      site,
      sendAtNoon('roof', 'expected_power_kw', 4),
      sendAtNoon('roof', 'power_kw', index => (index < 6 ? 0 : 3)),
    );

    expect(await readDay(site, null)).toMatchObject({
      expectedKwh: 8,
      comparedKwh: 4.5,
      lostKwh: 3.5,
      outageLostKwh: 2,
      availableHours: 1.5,
      unavailableHours: 0.5,
    });
  });

  it('draws the clear-sky curve but takes no loss from it', async () => {
    const site = await createMonitoredSite({roof: {}});
    await rollUp(site, sendAtNoon('roof', 'power_kw', 1));

    const day = await readDay(site, 'roof');
    expect(day.meanExpectedKw).toBeGreaterThan(2);
    expect([day.expectedKwh, day.lostKwh, day.referenceKwh]).toEqual([undefined, undefined, undefined]);
  });

  it('counts output that a full battery holds back as curtailed, not lost', async () => {
    const site = await createMonitoredSite({roof: {}, bank: {type: 'battery'}}, {site: {isOffGrid: true}});
    await rollUp(
      site,
      sendAtNoon('roof', 'expected_power_kw', 4),
      sendAtNoon('roof', 'power_kw', index => (index < 12 ? 4 : 1)),
      sendAtNoon('bank', 'soc_pct', index => (index < 12 ? 80 : 100)),
    );

    expect(await readDay(site, 'roof')).toMatchObject({expectedKwh: 4, lostKwh: 0, curtailedKwh: 3});
  });

  it('marks the hours of curtailment for the charts', async () => {
    const site = await createMonitoredSite({roof: {}, bank: {type: 'battery'}}, {site: {isOffGrid: true}});
    await rollUp(
      site,
      sendAtNoon('roof', 'expected_power_kw', 4),
      sendAtNoon('roof', 'power_kw', 1),
      sendAtNoon('bank', 'soc_pct', index => (index < 12 ? 80 : 100)),
    );

    const months = await getReadingMonthCollection(site.context.firestore, {
      ...site.address,
      assetId: 'roof',
    }).get();
    const rows = unpackRows([months.docs[0].data()], MONTH_LAYOUT);
    const points = listRowPoints(rows, MONTH_LAYOUT.rowMs).filter(({actualKw}) => actualKw !== null);
    expect(points.map(({isCurtailed}) => isCurtailed)).toEqual([false, true]);
  });

  it('uses irradiance that another asset sends later', async () => {
    const site = await createMonitoredSite({roof: {}, sensor: {type: 'component'}});
    await rollUp(site, sendAtNoon('roof', 'power_kw', 2));
    await rollUp(site, sendAtNoon('sensor', 'poa_irradiance_w_m2', 800));

    const day = await readDay(site, 'roof');
    expect(day).toMatchObject({nominalKwh: 8, nominalActualKwh: 4, comparedKwh: 4});
    expect(day.lostKwh).toBeGreaterThan(1);
  });

  it("finds the loss of components that fall together, with their parent's own model", async () => {
    const component = {type: 'component', parentId: 'roof'};
    const site = await createMonitoredSite({
      roof: {sourceId: '', capacityKw: 10},
      a: component,
      b: component,
    });
    await rollUp(
      site,
      sendAtNoon('a', 'power_kw', 2),
      sendAtNoon('b', 'power_kw', 2),
      sendAtNoon('a', 'poa_irradiance_w_m2', 900),
    );

    const {lostKwh} = await readDay(site, 'roof');
    expect(lostKwh).toBeGreaterThan(4);
    expect((await readDay(site, null)).lostKwh).toBe(lostKwh);
  });

  it("has today's loss on the asset equal to the rollup's", async () => {
    const site = await createMonitoredSite({roof: {}});
    await site.sendFor(30, {roof: {power_kw: 3, expected_power_kw: 4}});
    const {lostKwh} = (await site.getAsset('roof')).energyToday;
    await site.runDueTasks();

    expect(lostKwh).toBe(0.5);
    expect((await readTotalsByDate(site, 'roof'))['2026-06-16'].lostKwh).toBe(0.5);
  });
});

describe('calibration', () => {
  it('replaces nameplate values, but not those of an earlier calibration or the reference', async () => {
    const site = await createMonitoredSite({roof: {}, barn: {}});
    await rollUp(site, sendAtNoon('roof', 'power_kw', 3), sendAtNoon('barn', 'power_kw', 4));
    await storeCalibration(site, 'roof', 1, 0.75);
    await rollUp(site, sendAtNoon('roof', 'temp_c', 30));
    await storeCalibration(site, 'roof', 2, 0.5);
    await rollUp(site, sendAtNoon('roof', 'temp_c', 31));

    expect(await readDay(site, 'roof')).toMatchObject({
      expectedKwh: expect.closeTo(6),
      referenceKwh: 8,
      referenceActualKwh: 6,
    });
  });
});

describe('a generator that is silent while its peer produces', () => {
  const isReported = ({ts}) => ts <= Date.parse('2026-06-10T11:30Z') || ts >= Date.parse('2026-06-10T12:30Z');

  async function rollUpSilence(counterRiseKwh) {
    const site = await createMonitoredSite({roof: {}, barn: {}});
    const counter =
      counterRiseKwh === null
        ? []
        : sendAtNoon('roof', 'energy_kwh', index => 100 + (index > 6 ? counterRiseKwh : 0));
    await rollUp(
      site,
      sendAtNoon('barn', 'power_kw', 4),
      [...sendAtNoon('roof', 'power_kw', 4), ...counter].filter(isReported),
    );
    return readDay(site, 'roof');
  }

  it('is unavailable', async () => {
    expect(await rollUpSilence(null)).toMatchObject({
      availableHours: 1,
      unavailableHours: 1,
      silenceLostKwh: 4,
    });
  });

  it('is available if its counter rose', async () => {
    expect(await rollUpSilence(4)).toMatchObject({availableHours: 2, unavailableHours: 0});
  });
});
