import {buildAssetInput, createMonitoredSite} from '__tests__/support/monitoredSite';
import {readTotalsByDate} from '__tests__/support/rollups';
import {DAY_MS} from 'domain/time';

const NO_VALUES = {energy_kwh: null, import_energy_kwh: null, export_energy_kwh: null};

async function createMeterSite(settings = {isReadManually: true}, otherAssets = {}) {
  const site = await createMonitoredSite({meter: settings, ...otherAssets});
  const startTime = site.clock.now();
  const getTime = ageDays => startTime - ageDays * DAY_MS;
  const toValues = kwh => ({...NO_VALUES, energy_kwh: kwh});
  return {
    ...site,
    getTime,
    saveReading: (ageDays, kwh) =>
      site.run('saveMeterReading', {assetId: 'meter', ts: getTime(ageDays), values: toValues(kwh)}),
    replaceMeter: (ageDays, finalKwh, firstKwh) =>
      site.run('replaceMeter', {
        assetId: 'meter',
        ts: getTime(ageDays),
        finalValues: toValues(finalKwh),
        values: toValues(firstKwh),
      }),
    async getTotal(field = 'forwardKwh') {
      await site.runDueTasks();
      site.advanceMin(15);
      await site.runDueTasks();
      const days = Object.values(await readTotalsByDate(site, 'meter'));
      return days.reduce((sum, day) => sum + (day[field] ?? 0), 0);
    },
  };
}

describe('a meter that is read by hand', () => {
  it('books the rise between readings, also from a first reading of zero', async () => {
    const site = await createMeterSite();
    await site.saveReading(40, 0);
    await site.runDueTasks();
    await site.saveReading(10, 300);

    expect(await site.getTotal()).toBeCloseTo(300);
  });

  it('raises no alert and is no problem, before its first reading and long after', async () => {
    const site = await createMeterSite();
    const summaryBefore = await site.getSummary();
    await site.saveReading(0, 100);
    site.advanceMin(60 * 24 * 60);
    await site.runDueTasks();

    const healthy = {status: 'ok', offlineAssetCount: 0, refreshAt: null};
    expect([summaryBefore, await site.getSummary(), await site.listAlerts()]).toMatchObject([
      healthy,
      healthy,
      [],
    ]);
  });

  it('is not counted as down while a similar asset generates', async () => {
    const site = await createMeterSite({isReadManually: true}, {roof: {}});
    await site.saveReading(2, 100);
    await site.saveReading(1, 110);
    await site.sendFor(30, {roof: {power_kw: 4}});

    expect(await site.getTotal('unavailableHours')).toBe(0);
  });

  it('has its offline alert withdrawn when it changes from a logger', async () => {
    const site = await createMeterSite({});
    await site.send({meter: {energy_kwh: 5}});
    site.advanceMin(20);
    await site.runDueTasks();
    await site.run('updateAsset', buildAssetInput('meter', {isReadManually: true}));

    expect(await site.listAlerts()).toMatchObject([{kind: 'offline', resolution: 'withdrawn'}]);
  });

  it.each([
    ['below the previous one', 15, 90, 'replacement'],
    ['with a digit too many', 15, 1500, 'too far above'],
    ['above the next one', 15, 250, 'after it'],
    ['in the future', -1, 210, 'has passed'],
    ['without a value', 15, null, 'Enter the number'],
  ])('refuses a reading %s', async (_name, ageDays, kwh, expectedText) => {
    const site = await createMeterSite();
    await site.saveReading(16, 100);
    await site.saveReading(10, 200);

    await expect(site.saveReading(ageDays, kwh)).rejects.toThrow(expectedText);
  });

  it('forgets a deleted reading', async () => {
    const site = await createMeterSite();
    await site.saveReading(9, 100);
    await site.saveReading(6, 130);
    await site.saveReading(3, 310);
    await site.runDueTasks();
    await site.run('deleteMeterReading', {assetId: 'meter', ts: site.getTime(3)});

    expect(await site.getTotal()).toBeCloseTo(30);
  });
});

describe('a meter replacement', () => {
  it.each([
    ['starts from zero', 0],
    ['starts plausibly above the old one', 131],
  ])('books each meter’s own rise when the new one %s', async (_name, firstKwh) => {
    const site = await createMeterSite();
    await site.saveReading(30, 100);
    await site.replaceMeter(20, 130, firstKwh);
    await site.runDueTasks();
    await site.saveReading(10, firstKwh + 50);

    expect(await site.getTotal()).toBeCloseTo(80);
  });

  it('keeps a reading of the old meter from the same minute', async () => {
    const site = await createMeterSite();
    await site.saveReading(30, 100);
    await site.saveReading(20, 130);
    await site.replaceMeter(20, null, 7);

    expect(await site.getTotal()).toBeCloseTo(30);
  });

  it('corrects today’s live energy of a logger that goes on sending', async () => {
    const site = await createMeterSite({});
    await site.sendFor(30, {meter: {energy_kwh: 100}});
    site.advanceMin(60);
    await site.sendFor(30, {meter: {energy_kwh: 110}});
    await site.replaceMeter(-1 / 24, null, 110);
    site.advanceMin(5);
    await site.send({meter: {energy_kwh: 110.5}});

    expect((await site.getAsset('meter')).energyToday.forwardKwh).toBeCloseTo(0.5);
  });

  it('removes the jump that a logger has already sent', async () => {
    const site = await createMeterSite({});
    const toReading = ([ageDays, value]) => ({
      sourceId: 'meter',
      metric: 'energy_kwh',
      ts: site.getTime(ageDays),
      value,
    });
    await site.ingest(
      [
        [30, 100],
        [25, 120],
        [10, 900],
        [5, 930],
      ].map(toReading),
    );
    await site.runDueTasks();
    await site.replaceMeter(15, null, 890);

    expect(await site.getTotal()).toBeCloseTo(60);
  });
});
