import {createMonitoredSite, toReadings} from '__tests__/support/monitoredSite';
import {BUILT_IN_RULES} from 'domain/alerts/builtInRules';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time';
import {calibrateAssetsJob} from 'functions/src/calibration/calibrateAssets';

/** A 10 kW roof that sends a counter, rounded down to `resolutionKwh`, and no power. */
async function createCounterSite({
  resolutionKwh = 0.001,
  intervalMin = 10,
  counterKind = 'lifetime',
  site = {},
} = {}) {
  const server = await createMonitoredSite(
    {roof: {capacityKw: 10, counterKind, offlineTimeoutMin: 90}},
    {site},
  );
  const intervalMs = intervalMin * MINUTE_MS;
  let totalKwh = 20;
  let readingCount = 0;

  function listNextReadings(powerKw, otherValues) {
    // Real output never repeats to the watt-hour.
    const energyKwh = ((powerKw * intervalMs) / HOUR_MS) * (1 + (readingCount++ % 3) / 500);
    totalKwh += energyKwh;
    server.clock.advance(intervalMs);
    const now = server.clock.now();
    const [ts, value] = counterKind === 'interval' ? [now - intervalMs, energyKwh] : [now, totalKwh];
    return [
      ...toReadings({roof: {energy_kwh: Math.floor(value / resolutionKwh) * resolutionKwh}}, ts),
      ...toReadings({roof: otherValues}, now),
    ];
  }

  return {
    ...server,
    listNextReadings,
    /** Sends a request for each interval. */
    async produceFor(durationMin, powerKw, otherValues = {}) {
      for (let elapsedMin = 0; elapsedMin < durationMin; elapsedMin += intervalMin) {
        await server.ingest(listNextReadings(powerKw, otherValues));
      }
    },
  };
}

it.each(['lifetime', 'daily', 'interval'])('shows the power of a %s counter', async counterKind => {
  const site = await createCounterSite({counterKind});
  await site.produceFor(50, 6);

  expect((await site.getSummary()).power.generationKw).toBeCloseTo(6, 1);
});

it('shows measured power once the asset sends it', async () => {
  const site = await createCounterSite();
  await site.produceFor(50, 6);
  await site.produceFor(10, 6, {power_kw: 2});

  expect((await site.getSummary()).power.generationKw).toBe(2);
});

it('opens a deviation alert with its loss', async () => {
  const site = await createCounterSite();
  await site.produceFor(40, 8, {expected_power_kw: 8});
  await site.produceFor(100, 5, {expected_power_kw: 8});

  expect(await site.listAlerts()).toMatchObject([{kind: 'deviation', lostEnergyKwh: expect.closeTo(4.5, 1)}]);
});

it('opens an outage alert without a sensor', async () => {
  const site = await createCounterSite();
  await site.produceFor(40, 8);
  await site.produceFor(70, 0);

  expect(await site.listAlerts()).toMatchObject([{kind: 'outage'}]);
});

it('compares an hourly counter with the mean expectation of its hour', async () => {
  const site = await createCounterSite({intervalMin: 60});
  for (const expectedKw of [0, 1, 2, 4, 8]) {
    await site.produceFor(60, expectedKw * 0.75, {expected_power_kw: expectedKw});
  }

  expect(await site.listAlerts()).toEqual([]);
  expect((await site.getAsset('roof')).expected.expectedPowerKw).toBeCloseTo(6);
});

it('raises nothing at the export limit of a site without a grid meter', async () => {
  const site = await createCounterSite({site: {exportLimitKw: 5}});
  await site.produceFor(150, 5, {expected_power_kw: 8});

  expect(await site.listAlerts()).toEqual([]);
});

describe('a counter in whole kilowatt-hours', () => {
  it('raises nothing for low output that is as expected', async () => {
    const site = await createCounterSite({resolutionKwh: 1});
    await site.saveRule('roof', {
      metric: 'power_kw',
      operator: 'deviation_pct',
      threshold: 20,
      durationMin: 0,
    });
    await site.produceFor(240, 0.7, {expected_power_kw: 0.7});

    expect(await site.listAlerts()).toEqual([]);
  });

  it('raises nothing on a dull day without a sensor', async () => {
    const site = await createCounterSite({resolutionKwh: 1});
    await site.produceFor(240, 0.15);

    expect(await site.listAlerts()).toEqual([]);
  });

  it('opens an outage alert for a stop', async () => {
    const site = await createCounterSite({resolutionKwh: 1});
    await site.produceFor(60, 8, {expected_power_kw: 8});
    await site.produceFor(180, 0, {expected_power_kw: 8});

    expect((await site.getAsset('roof')).unresolvedAlerts).toMatchObject([{kind: 'outage'}]);
  });
});

it('previews a rule on the counter', async () => {
  const site = await createCounterSite();
  await site.produceFor(150, 5, {expected_power_kw: 8});

  const preview = await site.run('previewAlertRule', {assetId: 'roof', ...BUILT_IN_RULES.deviation});

  expect(preview.alertCount).toBe(1);
});

it('calibrates on the counter', async () => {
  const site = await createCounterSite({intervalMin: 30});
  const weather = {poa_irradiance_w_m2: 800};
  const readingCount = (5 * DAY_MS) / (30 * MINUTE_MS);
  await site.ingest(Array.from({length: readingCount}, () => site.listNextReadings(5, weather)).flat(), {
    isImport: true,
  });

  await calibrateAssetsJob.run(site.context, {...site.address, assetIds: ['roof']});
  await site.produceFor(30, 5, weather);

  expect((await site.getAsset('roof')).expected.expectedPowerKw).toBeCloseTo(5, 0);
});
