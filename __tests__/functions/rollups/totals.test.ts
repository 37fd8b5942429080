import {listReadings, readTotalsByDate, rollUp} from '__tests__/support/rollups';
import {createMonitoredSite} from '__tests__/support/monitoredSite';
import {MONTH_LAYOUT, unpackRows} from 'domain/rollups/rollupDocument';
import {aggregateTotals} from 'domain/rollups/totals';
import {DAY_MS, HOUR_MS} from 'domain/time';
import {getReadingMonthCollection} from 'functions/src/readings/collections';
import {readSeries} from 'functions/src/readings/readDays';

// The clock starts at 2026-06-16T11:00Z, and the site's days start at 23:00Z.
const NOON = {start: '2026-06-10T11:00Z', end: '2026-06-10T13:00Z'};
const DATE = '2026-06-10';
const GRID_METER = {type: 'meter', meterRole: 'grid', capacityKw: 20};

function createReading(sourceId, metric, time, value) {
  return {sourceId, metric, ts: Date.parse(time), value};
}

describe('daily totals', () => {
  it('gives 23 kWh for 1 kW through the short day in Helsinki, and 24 the day before', async () => {
    const site = await createMonitoredSite({roof: {}}, {site: {timezone: 'Europe/Helsinki'}});
    await rollUp(
      site,
      listReadings('roof', 'power_kw', {start: '2025-03-28T22:00Z', end: '2025-03-30T21:00Z'}, 1),
    );

    const days = await readTotalsByDate(site, 'roof');
    expect(Object.keys(days)).toEqual(['2025-03-29', '2025-03-30']);
    expect(days['2025-03-29']).toMatchObject({forwardKwh: 24, coveredHours: 24});
    expect(days['2025-03-30']).toMatchObject({forwardKwh: 23, coveredHours: 23});
  });

  it('splits a day at local midnight in a zone with a half-hour offset, across the new year', async () => {
    const site = await createMonitoredSite({roof: {}}, {site: {timezone: 'Asia/Kolkata'}});
    await rollUp(
      site,
      listReadings('roof', 'power_kw', {start: '2025-12-31T18:00Z', end: '2025-12-31T20:00Z'}, 2),
    );

    expect(await readTotalsByDate(site, null)).toMatchObject({
      '2025-12-31': {generationKwh: 1},
      '2026-01-01': {generationKwh: 3},
    });
  });

  it('stores hourly means and peaks in the month', async () => {
    const site = await createMonitoredSite({roof: {}});
    await rollUp(
      site,
      listReadings('roof', 'power_kw', NOON, index => (index === 3 ? 4 : 1)),
    );

    const months = getReadingMonthCollection(site.context.firestore, {...site.address, assetId: 'roof'});
    expect(unpackRows([(await months.doc('2026-06').get()).data()], MONTH_LAYOUT)).toMatchObject([
      {ts: Date.parse(NOON.start), totals: {meanPowerKw: 1.25, maxPowerKw: 4, forwardKwh: 1.25}},
      {ts: Date.parse(NOON.start) + HOUR_MS, totals: {meanPowerKw: 1, maxPowerKw: 1, forwardKwh: 1}},
    ]);
  });

  it('keeps the range and mean of condition metrics, and the two terms of the COP', async () => {
    const site = await createMonitoredSite({pump: {type: 'heat_pump'}});
    await rollUp(
      site,
      listReadings('pump', 'consumption_kw', NOON, 1),
      listReadings('pump', 'heat_output_kw', {...NOON, end: '2026-06-10T12:00Z'}, 3.5),
      listReadings('pump', 'temp_c', {...NOON, stepMin: 60}, index => 30 + index * 5),
    );

    expect((await readTotalsByDate(site, 'pump'))[DATE]).toMatchObject({
      forwardKwh: 2,
      heatKwh: 3.5,
      heatInputKwh: 1,
      minTempC: 30,
      meanTempC: 35,
      maxTempC: 40,
    });
  });

  it('counts the night of an asset on night standby as covered', async () => {
    const site = await createMonitoredSite({roof: {isNightStandbyEnabled: true}, barn: {}});
    const daylight = ['09', '10', '11'].map(day => ({
      start: `2026-06-${day}T04:00Z`,
      end: `2026-06-${day}T20:00Z`,
    }));
    await rollUp(
      site,
      ...['roof', 'barn'].flatMap(id => daylight.map(day => listReadings(id, 'power_kw', day, 1))),
    );

    expect((await readTotalsByDate(site, 'roof'))[DATE]).toMatchObject({forwardKwh: 16, coveredHours: 24});
    expect((await readTotalsByDate(site, 'barn'))[DATE]).toMatchObject({forwardKwh: 16, coveredHours: 16});
  });
});

describe('counters with long gaps', () => {
  const readMeter = (date, value) => createReading('grid', 'import_energy_kwh', `${date}T23:00Z`, value);

  it('spreads the rise between two manual readings over the days between them', async () => {
    const site = await createMonitoredSite({grid: GRID_METER});
    await rollUp(site, readMeter('2026-04-09', 1000));
    await rollUp(site, readMeter('2026-05-29', 1500));

    const days = await readTotalsByDate(site, 'grid');
    expect(Object.keys(days)).toHaveLength(50);
    expect(days['2026-05-01'].forwardKwh).toBeCloseTo(10);
    expect(aggregateTotals(Object.values(days))).toMatchObject({
      forwardKwh: expect.closeTo(500),
      openingForwardKwh: 1000,
      closingForwardKwh: 1500,
    });
  });

  it('spreads both parts again when a reading arrives in the middle of the gap', async () => {
    const site = await createMonitoredSite({grid: GRID_METER});
    await rollUp(site, readMeter('2026-04-09', 1000), readMeter('2026-05-29', 1500));
    await rollUp(site, readMeter('2026-04-29', 1020));

    const days = await readTotalsByDate(site, null);
    expect(days['2026-04-11'].importKwh).toBeCloseTo(1);
    expect(days['2026-05-28'].importKwh).toBeCloseTo(16);
  });

  it('gives today its share of a gap at once, as the rollup does', async () => {
    const site = await createMonitoredSite({grid: GRID_METER});
    const now = site.clock.now();
    await site.ingest([{sourceId: 'grid', metric: 'import_energy_kwh', ts: now - 20 * DAY_MS, value: 1000}]);
    await site.send({grid: {import_energy_kwh: 1480}});
    const {forwardKwh} = (await site.getAsset('grid')).energyToday;
    await site.runDueTasks();

    expect(forwardKwh).toBe(12);
    expect((await readTotalsByDate(site, 'grid'))['2026-06-16'].forwardKwh).toBe(12);
  });

  it('leaves the day of a missing daily row unknown', async () => {
    const site = await createMonitoredSite({roof: {counterKind: 'interval'}});
    const rows = [1, 2, 3, 5, 6].map(day =>
      createReading('roof', 'energy_kwh', `2026-05-0${day}T00:00+01:00`, day),
    );
    await rollUp(site, rows);

    const days = Object.entries(await readTotalsByDate(site, 'roof'));
    expect(days.map(([date, {forwardKwh}]) => [date, forwardKwh])).toEqual(
      [1, 2, 3, 5, 6].map(day => [`2026-05-0${day}`, expect.closeTo(day)]),
    );
  });
});

describe('derived series', () => {
  it('counts a generation meter of 10 kW over inverters of 6 and 4 kW once', async () => {
    const site = await createMonitoredSite({
      meter: {type: 'meter', meterRole: 'generation', capacityKw: 10},
      east: {parentId: 'meter'},
      west: {parentId: 'meter'},
    });
    const powers = {meter: 10, east: 6, west: 4};
    await rollUp(site, ...Object.entries(powers).map(([id, kw]) => listReadings(id, 'power_kw', NOON, kw)));

    expect((await readTotalsByDate(site, null))[DATE]).toMatchObject({generationKwh: 20, maxPowerKw: 10});
  });

  it('keeps import and export apart, and balances them into consumption', async () => {
    const site = await createMonitoredSite({roof: {}, grid: GRID_METER});
    await rollUp(
      site,
      listReadings('roof', 'power_kw', NOON, index => (index < 12 ? 0 : 4)),
      listReadings('grid', 'power_kw', NOON, index => (index < 12 ? 2 : -3)),
    );

    expect((await readTotalsByDate(site, null))[DATE]).toMatchObject({
      generationKwh: 4,
      importKwh: 2,
      exportKwh: 3,
      consumptionKwh: 3,
    });
  });

  it('gives a parent without a source the power and energy of its components', async () => {
    const component = {type: 'component', parentId: 'roof'};
    const site = await createMonitoredSite({
      roof: {sourceId: '', capacityKw: 10},
      a: component,
      b: component,
    });
    await rollUp(site, listReadings('a', 'power_kw', NOON, 2), listReadings('b', 'power_kw', NOON, 3));

    const range = {start: Date.parse(NOON.start), end: Date.parse(NOON.end)};
    const series = await readSeries(site.context.firestore, {...site.address, assetId: 'roof'}, range);
    expect(series.power_kw.values).toEqual(Array(24).fill(5));
    expect((await readTotalsByDate(site, 'roof'))[DATE].forwardKwh).toBe(10);
    expect((await readTotalsByDate(site, null))[DATE].generationKwh).toBe(10);
  });

  it("lowers the site's coverage by the capacity of a silent asset, but not before that asset began", async () => {
    const site = await createMonitoredSite({large: {capacityKw: 30}, small: {capacityKw: 10}});
    await rollUp(
      site,
      listReadings(
        'large',
        'power_kw',
        {start: '2026-06-07T23:00Z', end: '2026-06-10T23:00Z', stepMin: 15},
        3,
      ),
      listReadings(
        'small',
        'power_kw',
        {start: '2026-06-08T23:00Z', end: '2026-06-09T23:00Z', stepMin: 15},
        1,
      ),
    );

    const days = Object.values(await readTotalsByDate(site, null));
    expect(days.slice(0, 3).map(({coveredHours}) => coveredHours)).toEqual([24, 24, 18]);
  });
});
