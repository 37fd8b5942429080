import {createMonitoredSite, toReadings} from '__tests__/support/monitoredSite';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time';

describe('live values', () => {
  it('shows a new asset as offline until its first reading', async () => {
    const site = await createMonitoredSite({roof: {}});
    expect(await site.getSummary()).toMatchObject({status: 'warning', assetCount: 1, offlineAssetCount: 1});

    await site.send({roof: {power_kw: 4.2}});

    const ts = site.clock.now();
    expect(await site.getAsset('roof')).toMatchObject({
      status: 'ok',
      lastSeenAt: ts,
      latestSamples: {power_kw: {ts, value: 4.2}},
    });
    expect(await site.getSummary()).toMatchObject({
      status: 'ok',
      offlineAssetCount: 0,
      power: {generationKw: 4.2},
    });
  });

  it('adds up the energy of the local day for the asset and the site', async () => {
    const site = await createMonitoredSite({roof: {}});
    await site.sendFor(30, {roof: {power_kw: 4}});

    expect((await site.getAsset('roof')).energyToday).toMatchObject({
      date: '2026-06-16',
      forwardKwh: expect.closeTo(2),
    });
    expect((await site.getSummary()).energyToday.generationKwh).toBeCloseTo(2);
  });

  it('stores a late reading and keeps the live value', async () => {
    const site = await createMonitoredSite({roof: {}});
    const now = site.clock.now();
    await site.send({roof: {power_kw: 4}});
    await site.ingest(toReadings({roof: {power_kw: 1}}, now - HOUR_MS));

    expect(await site.getStoredSeries('roof')).toEqual({times: [now - HOUR_MS, now], values: [1, 4]});
    expect(await site.getAsset('roof')).toMatchObject({
      lastSeenAt: now,
      latestSamples: {power_kw: {value: 4}},
    });
  });

  it('takes a late reading into the energy of today', async () => {
    const site = await createMonitoredSite({roof: {}});
    const now = site.clock.now();
    await site.send({roof: {energy_kwh: 103}});
    await site.ingest(toReadings({roof: {energy_kwh: 100}}, now - HOUR_MS));

    expect((await site.getAsset('roof')).energyToday.forwardKwh).toBeCloseTo(3);
  });

  it('gives the same totals for a resent batch', async () => {
    const site = await createMonitoredSite({roof: {counterKind: 'interval'}});
    const batch = [15, 10, 5].flatMap(ageMin =>
      toReadings({roof: {energy_kwh: 0.25}}, site.clock.now() - ageMin * MINUTE_MS),
    );
    await site.ingest(batch);
    const asset = await site.getAsset('roof');

    expect(await site.ingest(batch)).toEqual({acceptedCount: 3, rejectedReadings: []});
    expect(asset.energyToday.forwardKwh).toBeCloseTo(0.75);
    expect(await site.getAsset('roof')).toEqual(asset);
  });

  it('rejects a value in watts and stores the rest', async () => {
    const site = await createMonitoredSite({roof: {}});

    expect(await site.send({roof: {temp_c: 40, power_kw: 4200}})).toEqual({
      acceptedCount: 1,
      rejectedReadings: [{index: 1, reason: expect.stringContaining('watts')}],
    });
    expect(Object.keys((await site.getAsset('roof')).latestSamples)).toEqual(['temp_c']);
  });

  it('rejects a time in 1970 or tomorrow and leaves lastSeenAt', async () => {
    const site = await createMonitoredSite({roof: {}});
    const now = site.clock.now();
    await site.send({roof: {power_kw: 4}});
    const {rejectedReadings} = await site.ingest(
      [0, now + DAY_MS].flatMap(ts => toReadings({roof: {power_kw: 1}}, ts)),
    );

    expect(rejectedReadings).toEqual([
      {index: 0, reason: expect.stringContaining('before the year 2000')},
      {index: 1, reason: expect.stringContaining('in the future')},
    ]);
    expect((await site.getAsset('roof')).lastSeenAt).toBe(now);
  });

  it('stores standby draw as sent and counts no generation', async () => {
    const site = await createMonitoredSite(
      {roof: {}, grid: {type: 'meter', meterRole: 'grid'}},
      {startTime: Date.parse('2026-06-16T01:00:00Z')},
    );
    await site.send({roof: {power_kw: -0.08}, grid: {power_kw: 0.5}});

    expect((await site.getStoredSeries('roof')).values).toEqual([-0.08]);
    expect((await site.getSummary()).power).toMatchObject({generationKw: 0, consumptionKw: 0.5});
  });

  it('counts a generation meter and not the inverters below it', async () => {
    const site = await createMonitoredSite({
      meter: {type: 'meter', meterRole: 'generation', capacityKw: 12},
      east: {parentId: 'meter', capacityKw: 7},
      west: {parentId: 'meter'},
    });
    await site.send({meter: {power_kw: 10}, east: {power_kw: 6}, west: {power_kw: 4}});

    expect((await site.getSummary()).power.generationKw).toBe(10);
  });

  it('uses the weather of another asset from an earlier request', async () => {
    const site = await createMonitoredSite({roof: {}, station: {type: 'component'}});
    await site.send({station: {poa_irradiance_w_m2: 800}});
    site.advanceMin(1);
    await site.send({roof: {power_kw: 3}});

    expect((await site.getAsset('roof')).expected.source).toBe('weather');
  });

  it('uses no weather that is older than the gap limit', async () => {
    const site = await createMonitoredSite({roof: {}, station: {type: 'component'}});
    await site.send({station: {poa_irradiance_w_m2: 800}});
    site.advanceMin(16);
    await site.send({roof: {power_kw: 3}});

    expect((await site.getAsset('roof')).expected.source).toBe('clear_sky');
  });
});

describe('a parent without a data source', () => {
  const ASSETS = {
    roof: {sourceId: '', capacityKw: 10},
    east: {type: 'component', parentId: 'roof'},
    west: {type: 'component', parentId: 'roof'},
    isolator: {type: 'component', parentId: 'roof', sourceId: ''},
  };

  it('sums children that report in separate requests', async () => {
    const site = await createMonitoredSite(ASSETS);
    await Promise.all([site.send({east: {power_kw: 4}}), site.send({west: {power_kw: 3}})]);

    expect(await site.getAsset('roof')).toMatchObject({status: 'ok', latestSamples: {power_kw: {value: 7}}});
    expect(await site.getSummary()).toMatchObject({status: 'ok', power: {generationKw: 7}});
  });

  it('shows a warning and leaves out a child that is offline', async () => {
    const site = await createMonitoredSite(ASSETS);
    await site.send({east: {power_kw: 4}, west: {power_kw: 3}});
    await site.sendFor(20, {east: {power_kw: 4}});
    await site.runDueTasks();

    expect(await site.getAsset('roof')).toMatchObject({
      status: 'warning',
      latestSamples: {power_kw: {value: 4}},
    });
    expect(await site.getSummary()).toMatchObject({offlineAssetCount: 1, worstAsset: {id: 'west'}});
  });

  it('goes offline with its last child, with no alert of its own', async () => {
    const site = await createMonitoredSite(ASSETS);
    await site.send({east: {power_kw: 4}, west: {power_kw: 3}});
    site.advanceMin(16);
    await site.runDueTasks();

    expect((await site.getAsset('roof')).status).toBe('offline');
    expect((await site.listAlerts()).map(({assetId}) => assetId).sort()).toEqual(['east', 'west']);
  });
});
