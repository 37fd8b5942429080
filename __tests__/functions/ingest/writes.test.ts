import {WriteBatch} from 'firebase-admin/firestore';

import {createMonitoredSite, toReadings} from '__tests__/support/monitoredSite';
import {MAX_READINGS_PER_REQUEST} from 'domain/ingest/types';
import {MAX_SAMPLES_PER_DAY} from 'domain/readings/mergeSamples';
import {METRICS} from 'domain/readings/metrics';
import {DAY_MS, MINUTE_MS, SECOND_MS} from 'domain/time';

const VALUES = {
  east: {power_kw: 3, temp_c: 40, poa_irradiance_w_m2: 700},
  west: {power_kw: 3, temp_c: 40},
  battery: {power_kw: -1, soc_pct: 60},
};

afterEach(() => jest.restoreAllMocks());

async function createReportingSite() {
  const site = await createMonitoredSite({east: {}, west: {}, battery: {type: 'battery'}});
  await site.send(VALUES);
  await site.runDueTasks();
  return site;
}

/** Returns the collection of each document that `action` writes, sorted. */
async function listWrittenCollections(action) {
  const spies = ['create', 'set', 'update', 'delete'].map(method => jest.spyOn(WriteBatch.prototype, method));
  await action();
  return spies.flatMap(({mock}) => mock.calls.map(([ref]) => ref.parent.id)).sort();
}

describe('the writes of a request', () => {
  it('are two for each asset and one for the site', async () => {
    const site = await createReportingSite();
    site.advanceMin(1);

    expect(await listWrittenCollections(() => site.send(VALUES))).toEqual([
      ...Array(3).fill('assets'),
      ...Array(3).fill('readingDays'),
      'sites',
    ]);
  });

  it('leave the site alone within 10 s of the last summary', async () => {
    const site = await createReportingSite();
    site.clock.advance(9 * SECOND_MS);

    expect(await listWrittenCollections(() => site.send({east: {power_kw: 1}}))).toEqual([
      'assets',
      'readingDays',
      'staleSites',
    ]);
  });

  it('are followed by a summary from the due tasks when it was held back', async () => {
    const site = await createReportingSite();
    site.clock.advance(SECOND_MS);
    await site.send({east: {power_kw: 1}});
    await site.runDueTasks();

    expect((await site.getSummary()).power.generationKw).toBe(4);
    expect(await listWrittenCollections(site.runDueTasks)).not.toContain('sites');
  });

  it('are completed by a resend after a failure between the readings and the summary', async () => {
    const site = await createMonitoredSite({east: {}});
    const commit = WriteBatch.prototype.commit;
    jest
      .spyOn(WriteBatch.prototype, 'commit')
      .mockImplementationOnce(commit)
      .mockRejectedValueOnce(new Error('Connection lost'));
    await expect(site.send({east: {power_kw: 3}})).rejects.toThrow('Connection lost');
    await site.send({east: {power_kw: 3}});

    expect(await site.getSummary()).toMatchObject({status: 'ok', power: {generationKw: 3}});
  });
});

describe('concurrent senders', () => {
  it('lose no reading of overlapping batches and open one alert', async () => {
    const site = await createMonitoredSite({east: {}, west: {}});
    await site.saveRule('east', {durationMin: 0});
    const start = site.clock.now() - 21 * MINUTE_MS;
    const times = Array.from({length: 22}, (_, index) => start + index * MINUTE_MS);
    const batches = Array.from({length: 20}, (_, index) =>
      times
        .slice(index, index + 3)
        .flatMap(ts => toReadings({east: {power_kw: 3, temp_c: 75}, west: {power_kw: 3}}, ts)),
    );
    await Promise.all(batches.map(batch => site.ingest(batch)));
    await site.runDueTasks();

    expect((await site.getStoredSeries('east')).times).toEqual(times);
    expect((await site.getStoredSeries('west')).times).toEqual(times);
    expect(await site.listAlerts()).toHaveLength(1);
    expect(await site.getSummary()).toMatchObject({
      openAlertCount: 1,
      lastSeenAt: site.clock.now(),
      energyToday: {generationKwh: expect.closeTo(2.1)},
    });
  });

  it('on separate assets all reach the summary', async () => {
    const site = await createMonitoredSite({a: {}, b: {}, c: {}, d: {}});
    await Promise.all(['a', 'b', 'c', 'd'].map(id => site.send({[id]: {power_kw: 2}})));

    expect(await site.getSummary()).toMatchObject({status: 'ok', power: {generationKw: 8}});
  });
});

describe('large requests', () => {
  it('stores the largest request, newest first', async () => {
    const site = await createMonitoredSite({east: {}});
    const readings = Array.from({length: MAX_READINGS_PER_REQUEST}, (_, index) =>
      toReadings({east: {power_kw: 1}}, site.clock.now() - index * MINUTE_MS),
    ).flat();

    expect((await site.ingest(readings)).acceptedCount).toBe(MAX_READINGS_PER_REQUEST);
    expect((await site.getStoredSeries('east')).times).toHaveLength(MAX_READINGS_PER_REQUEST);
  });

  it('stores more days than one commit holds', async () => {
    const site = await createMonitoredSite({east: {}});
    const readings = Array.from({length: 600}, (_, index) =>
      toReadings({east: {energy_kwh: 10_000 - index}}, site.clock.now() - index * DAY_MS),
    ).flat();
    await site.ingest(readings, {isImport: true});

    expect((await site.getStoredSeries('east', 'energy_kwh')).times).toHaveLength(600);
  });

  it('stores more bytes of one asset than one commit holds', async () => {
    const site = await createMonitoredSite({east: {}});
    const values = {east: Object.fromEntries(METRICS.map(metric => [metric, 1]))};
    const minuteCount = 15 * 24 * 60;
    const readings = Array.from({length: minuteCount}, (_, index) =>
      toReadings(values, site.clock.now() - 5 * DAY_MS - index * MINUTE_MS),
    ).flat();
    await site.ingest(readings, {isImport: true});

    expect((await site.getStoredSeries('east')).times).toHaveLength(minuteCount);
  });

  it('rejects by index the interval energy that does not fit its day', async () => {
    const site = await createMonitoredSite({east: {counterKind: 'interval'}});
    const start = site.clock.now() - DAY_MS;
    const readings = Array.from({length: MAX_SAMPLES_PER_DAY + 1}, (_, index) =>
      toReadings({east: {energy_kwh: 0.001}}, start + index * SECOND_MS),
    ).flat();

    expect(await site.ingest(readings)).toEqual({
      acceptedCount: MAX_SAMPLES_PER_DAY,
      rejectedReadings: [{index: MAX_SAMPLES_PER_DAY, reason: expect.stringContaining('limit')}],
    });
  });
});
