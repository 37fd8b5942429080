import {FieldValue} from 'firebase-admin/firestore';

import {buildAssetInput, SITE_ID, toReadings} from '__tests__/support/monitoredSite';
import {listReadings} from '__tests__/support/rollups';
import {createSteadySite} from '__tests__/support/steadySite';
import {MAX_SAVED_TAIL_SAMPLE_COUNT, MAX_TAIL_SAMPLE_COUNT} from 'domain/energy/tailEnergy';
import {sliceTail} from 'domain/readings/assetTail';
import {packSeries} from 'domain/readings/packing';
import {LIVE_ROLLUP_DELAY_MS, unpackMetric} from 'domain/readings/readingDay';
import {sliceSeriesByIndex} from 'domain/readings/series';
import {getUtcDayStart, MINUTE_MS} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {SiteCache} from 'functions/src/ingest/siteCache';
import {deleteReadingRange} from 'functions/src/readings/deleteReadings';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';

const TODAY = '2026-06-16';

function listMinutesUntil(lastTs, minuteCount) {
  return Array.from({length: minuteCount}, (_, index) => lastTs - (minuteCount - 1 - index) * MINUTE_MS);
}

describe('a request of a steady logger', () => {
  it('moves a few kilobytes, however large its days are', async () => {
    const site = await createSteadySite();
    const {receivedByteCount, sentByteCount} = await site.countOperations(() => site.sendMinutes());

    expect(receivedByteCount + sentByteCount).toBeLessThan(12_000);
  });

  it('writes each asset and the site, and no day', async () => {
    const site = await createSteadySite({east: {}, west: {}});
    await site.sendMinutes();

    expect((await site.countOperations(() => site.sendMinutes())).writeCount).toBe(3);
  });

  it('reads no asset after a rollup, and commits once', async () => {
    const site = await createSteadySite({east: {}, west: {}});
    await site.sendMinutes();
    const steady = await site.countOperations(() => site.sendMinutes());
    await refreshSiteRollups(site.context, site.address);
    const afterRollup = await site.countOperations(() => site.sendMinutes());

    // The further write is the dirty mark that schedules the next rollup.
    expect(afterRollup).toMatchObject({readCount: steady.readCount, writeCount: steady.writeCount + 1});
  });

  it('keeps a change to its asset that follows a rollup', async () => {
    const site = await createSteadySite();
    await site.sendMinutes();
    await refreshSiteRollups(site.context, site.address);
    await ingestReadings(
      {...site.context, siteCache: new SiteCache()},
      site.address,
      toReadings({roof: {temp_c: 40}}, site.clock.now()),
      {isImport: false},
    );
    await site.sendMinutes();

    expect((await site.getAsset('roof')).latestSamples.temp_c.value).toBe(40);
  });

  it('is stored after a backfill that changed a day and not the asset', async () => {
    const site = await createSteadySite();
    const ts = Date.parse('2026-06-01T12:00Z');
    await site.ingest(toReadings({roof: {power_kw: 1}}, ts));
    await site.ingest(toReadings({roof: {power_kw: 2}}, ts));

    expect((await site.sendMinutes()).acceptedCount).toBe(2);
  });

  it('is stored although the day of its tail has been deleted', async () => {
    const site = await createSteadySite();
    await site.getTodayRef('roof').delete();
    await site.sendMinutes();

    expect(await site.getLastSavedTime('roof')).toBe(site.clock.now());
  });
});

describe('a tail', () => {
  it('is saved by the due tasks when its logger has stopped', async () => {
    const site = await createSteadySite({east: {}, west: {}});
    await site.sendMinutes();
    await site.sendMinutes();
    const lastTs = site.clock.now();
    site.clock.advance(LIVE_ROLLUP_DELAY_MS);
    await site.runDueTasks();

    expect([await site.getLastSavedTime('east'), await site.getLastSavedTime('west')]).toEqual([
      lastTs,
      lastTs,
    ]);
  });

  it('does not postpone its rollup with later readings', async () => {
    const site = await createSteadySite();
    await site.sendMinutes();
    await site.sendMinutes(LIVE_ROLLUP_DELAY_MS / MINUTE_MS);
    await site.runDueTasks();

    expect(await site.getLastSavedTime('roof')).toBe(site.clock.now());
  });

  it('is shortened by the request after a rollup', async () => {
    const site = await createSteadySite();
    const {bytes} = (await site.getAsset('roof')).tail;
    await site.sendMinutes(MAX_SAVED_TAIL_SAMPLE_COUNT);
    await refreshSiteRollups(site.context, site.address);
    await site.sendMinutes();

    expect((await site.getAsset('roof')).tail.bytes).toHaveLength(bytes.length);
  });

  it('is saved by the request that makes it too long', async () => {
    const site = await createSteadySite();
    const {times} = await site.getStoredSeries('roof');
    await site.sendMinutes(MAX_TAIL_SAMPLE_COUNT);

    expect(await site.getLastSavedTime('roof')).toBe(site.clock.now());
    expect((await site.getStoredSeries('roof')).times).toEqual([
      ...times,
      ...listMinutesUntil(site.clock.now(), MAX_TAIL_SAMPLE_COUNT),
    ]);
  });

  it('is saved by the first request of the next UTC day', async () => {
    const site = await createSteadySite();
    const dayRef = site.getTodayRef('roof');
    await site.sendMinutes((Date.parse(`${TODAY}T23:57Z`) - site.clock.now()) / MINUTE_MS);
    await site.sendMinutes(2);
    await site.sendMinutes();

    expect(unpackMetric([(await dayRef.get()).data()], 'power_kw').times).toHaveLength(24 * 60);
  });

  it('is part of an export before it is saved', async () => {
    const site = await createSteadySite();
    await site.sendMinutes(1, {power_kw: 1.234, expected_power_kw: 4});
    const input = {siteId: SITE_ID, assetId: 'roof', content: 'readings', firstDate: TODAY, lastDate: TODAY};
    const {url} = await site.run('exportReadings', input);
    const csv = await site.context.mediaStore.read(new URL(url).pathname.split('/files/')[1]);

    expect(csv.toString()).toContain('1.234');
  });

  it('does not bring back deleted readings', async () => {
    const site = await createSteadySite();
    const keptTs = site.clock.now() - 2 * MINUTE_MS;
    await site.sendMinutes(3);
    await deleteReadingRange(site.context, await site.getAsset('roof'), {
      start: keptTs + 1,
      end: site.clock.now() + 1,
    });
    await site.sendMinutes();
    await refreshSiteRollups(site.context, site.address);

    expect((await site.getStoredSeries('roof')).times.slice(-2)).toEqual([keptTs, site.clock.now()]);
  });

  it('does not undo the correction of one of its samples', async () => {
    const site = await createSteadySite();
    await site.sendMinutes(3);
    await site.ingest([{sourceId: 'roof', metric: 'power_kw', ts: site.clock.now() - MINUTE_MS, value: 1}]);
    await site.sendMinutes();
    await refreshSiteRollups(site.context, site.address);

    expect((await site.getStoredSeries('roof')).values.slice(-4)).toEqual([3, 1, 3, 3]);
  });
});

describe("today's energy from a tail", () => {
  it.each([
    ['a minute', 1],
    ['more than a tail holds', MAX_TAIL_SAMPLE_COUNT],
  ])('is that of the rollup after %s', async (_, minuteCount) => {
    const site = await createSteadySite();
    await site.sendMinutes(minuteCount, {power_kw: 2, expected_power_kw: 4});
    await site.sendMinutes();

    expect(await site.getRollupDifferenceKwh()).toBeCloseTo(0, 9);
  });

  it("takes in a late correction of the local day's first hour, which is in yesterday's document", async () => {
    const site = await createSteadySite();
    const range = {start: '2026-06-15T23:00Z', end: '2026-06-15T23:30Z', stepMin: 1};
    await site.ingest(listReadings('roof', 'power_kw', range, 1));
    await site.sendMinutes();

    expect(await site.getRollupDifferenceKwh()).toBeCloseTo(0, 9);
  });

  it('takes in a change of its settings at the next reading', async () => {
    const site = await createSteadySite();
    await site.run('updateAsset', buildAssetInput('roof', {capacityKw: 8}));
    await site.sendMinutes();

    expect(await site.getRollupDifferenceKwh()).toBeCloseTo(0, 9);
  });

  it('takes in a corrected expectation of the newest sample, which had no energy yet', async () => {
    const site = await createSteadySite();
    await site.ingest(toReadings({roof: {expected_power_kw: 5}}, site.clock.now()));
    await refreshSiteRollups(site.context, site.address);
    await site.sendMinutes();

    expect(await site.getRollupDifferenceKwh()).toBeCloseTo(0, 9);
  });

  it('takes in expected values that the rollup has corrected', async () => {
    const site = await createSteadySite();
    const range = {start: '2026-06-16T08:00Z', end: '2026-06-16T09:00Z', stepMin: 1};
    await site.ingest(listReadings('roof', 'expected_power_kw', range, 5));
    await refreshSiteRollups(site.context, site.address);
    await site.sendMinutes();

    expect(await site.getRollupDifferenceKwh()).toBeCloseTo(0, 9);
  });
});

it('keeps every sample of a day that version 1.1.0 stored with a tail of its own', async () => {
  const site = await createSteadySite();
  const {times} = await site.getStoredSeries('roof');
  const day = (await site.getTodayRef('roof').get()).data();
  const {series} = sliceTail(day, site.clock.now());
  const power = unpackMetric([day], 'power_kw');
  const headCount = power.times.length - unpackMetric([{...day, series}], 'power_kw').times.length;
  await site.getTodayRef('roof').update({
    'series.power_kw': packSeries(sliceSeriesByIndex(power, 0, headCount), getUtcDayStart(TODAY)),
    tail: {series: {power_kw: series.power_kw}, expected: null},
  });
  await getAssetCollection(site.context.firestore, site.orgId)
    .doc('roof')
    .update({tail: FieldValue.delete()});
  await site.sendMinutes();
  await site.sendMinutes();

  expect((await site.getStoredSeries('roof')).times).toEqual([
    ...times,
    ...listMinutesUntil(site.clock.now(), 2),
  ]);
});
