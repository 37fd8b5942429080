import {addDays, DAY_MS, MINUTE_MS} from 'domain/time';
import {importArea} from 'functions/src/imports/importArea';
import {getJobCollection} from 'functions/src/jobs/job';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {
  importFile,
  readEnergyByDate,
  readImport,
  runJobsAndRollups,
  uploadFile,
} from '__tests__/support/imports';
import {createMonitoredSite} from '__tests__/support/monitoredSite';
import {listReadings, rollUp} from '__tests__/support/rollups';

const DAILY_FILE = ['Date,Yield (kWh)', '2026-03-01,12', '2026-03-02,8', '2026-03-03,10'];
const DAILY_TOTALS = {'2026-03-01': 12, '2026-03-02': 8, '2026-03-03': 10};

function chooseColumn(name, settings) {
  return {columns: [{name, metric: null, unit: null, kind: null, ...settings}]};
}

describe('reviewImport', () => {
  it('returns the detected settings and a preview, and stores nothing', async () => {
    const site = await createMonitoredSite({roof: {}});
    const {input} = await uploadFile(site, 'roof', [...DAILY_FILE, '2026-03-04,oops']);
    const {settings, preview} = await site.run('reviewImport', input);
    expect(settings.columns).toEqual([
      {name: 'Yield (kWh)', metric: 'energy_kwh', unit: 'kWh', kind: 'interval'},
    ]);
    expect(preview.summary).toMatchObject({
      forwardKwh: 30,
      rejectedRows: [{line: 5, reason: '“oops” isn’t a number.'}],
    });
    expect((await site.getAsset('roof')).lastSeenAt).toBeNull();
  });

  it('asks for the direction of a grid meter’s energy', async () => {
    const site = await createMonitoredSite({grid: {type: 'meter', meterRole: 'grid'}});
    const {input} = await uploadFile(site, 'grid', DAILY_FILE);
    expect(await site.run('reviewImport', input)).toMatchObject({
      questions: [{field: 'metric'}],
      preview: null,
    });
  });

  it('refuses a parent that adds up its components', async () => {
    const site = await createMonitoredSite({
      roof: {sourceId: ''},
      part: {type: 'component', parentId: 'roof'},
    });
    const {input} = await uploadFile(site, 'roof', DAILY_FILE);
    await expect(site.run('reviewImport', input)).rejects.toThrow('adds up its components');
  });
});

describe('startImport', () => {
  it('stores the totals and removes the file', async () => {
    const site = await createMonitoredSite({roof: {sourceId: ''}});
    const {key, input} = await uploadFile(site, 'roof', DAILY_FILE);
    await site.run('startImport', input);
    await runJobsAndRollups(site);
    expect(await readImport(site, input.importId)).toMatchObject({state: 'done', progress: 1});
    expect(await readEnergyByDate(site, null, 'generationKwh')).toEqual(DAILY_TOTALS);
    expect(await site.context.mediaStore.getInfo(key)).toBeNull();
  });

  it('fails with the question that a file leaves open', async () => {
    const site = await createMonitoredSite({roof: {}});
    expect(await importFile(site, 'roof', ['Date,kWh', '01/02/2026,9', '02/02/2026,4'])).toMatchObject({
      state: 'failed',
      failureReason: expect.stringContaining('day-first or month-first'),
    });
  });

  it('rewrites no day when a file is imported twice', async () => {
    const site = await createMonitoredSite({roof: {}});
    const days = getReadingDayCollection(site.context.firestore, {...site.address, assetId: 'roof'});
    const listUpdateTimes = async () => (await days.get()).docs.map(({updateTime}) => updateTime);
    await importFile(site, 'roof', DAILY_FILE);
    const updateTimes = await listUpdateTimes();
    await importFile(site, 'roof', DAILY_FILE);
    expect(await listUpdateTimes()).toEqual(updateTimes);
  });

  it.each([
    ['lifetime', index => 9000 + index, 2],
    ['daily', index => index, 2],
    ['interval', () => 1, 3],
  ])('keeps daily rows apart from a logger’s %s energy', async (counterKind, getValue, loggerKwh) => {
    const site = await createMonitoredSite({roof: {counterKind}});
    await rollUp(
      site,
      listReadings(
        'roof',
        'energy_kwh',
        {start: '2026-03-04T10:00Z', end: '2026-03-04T12:00Z', stepMin: 60},
        getValue,
      ),
    );
    await importFile(site, 'roof', DAILY_FILE);
    expect(await readEnergyByDate(site, 'roof')).toEqual({...DAILY_TOTALS, '2026-03-04': loggerKwh});
  });

  it('replaces a wrong unit', async () => {
    const site = await createMonitoredSite({roof: {}});
    await importFile(
      site,
      'roof',
      [...DAILY_FILE, '2026-03-04,7000'],
      chooseColumn('Yield (kWh)', {unit: 'Wh', kind: 'interval'}),
    );
    await importFile(
      site,
      'roof',
      [...DAILY_FILE, '2026-03-04,7000'],
      chooseColumn('Yield (kWh)', {kind: 'interval'}),
    );
    expect(await readEnergyByDate(site, 'roof')).toEqual(DAILY_TOTALS);
  });

  it('replaces a wrong date order', async () => {
    const site = await createMonitoredSite({roof: {}});
    const lines = ['Date,kWh', '01/03/2026,12', '02/03/2026,8', '03/03/2026,10'];
    await importFile(site, 'roof', lines, {dateOrder: 'mdy'});
    await importFile(site, 'roof', lines, {dateOrder: 'dmy'});
    expect(await readEnergyByDate(site, 'roof')).toEqual(DAILY_TOTALS);
  });

  it('replaces power that was taken for energy', async () => {
    const site = await createMonitoredSite({roof: {}});
    const lines = ['Time,Output', '2026-03-01 12:00,2', '2026-03-01 12:15,2', '2026-03-01 12:30,2'];
    await importFile(site, 'roof', lines, chooseColumn('Output', {unit: 'kWh'}));
    await importFile(site, 'roof', lines, chooseColumn('Output', {unit: 'kW'}));
    expect(await readEnergyByDate(site, 'roof')).toEqual({'2026-03-01': 1});
  });

  it('counts a day once when hourly rows follow its daily row', async () => {
    const site = await createMonitoredSite({roof: {}});
    await importFile(site, 'roof', DAILY_FILE);
    await importFile(site, 'roof', [
      'Time,kWh',
      '2026-03-02 11:00,3',
      '2026-03-02 12:00,3',
      '2026-03-02 13:00,3',
    ]);
    expect(await readEnergyByDate(site, 'roof')).toEqual({...DAILY_TOTALS, '2026-03-02': 9});
  });

  it('resumes from its checkpoint after the process was killed', async () => {
    const site = await createMonitoredSite({roof: {}});
    const dates = ['2025-01-01', '2025-01-02', '2025-01-03', '2026-01-01', '2026-01-02'];
    const {input} = await uploadFile(site, 'roof', ['Date,kWh', ...dates.map(date => `${date},5`)]);
    await site.run('startImport', input);
    const {firestore} = site.context;
    // The state that a kill leaves: a checkpoint, and a job whose lease has yet to expire.
    await firestore
      .doc(`organisations/${site.orgId}/imports/${input.importId}`)
      .update({storedUntil: Date.UTC(2025, 6, 1)});
    const [job] = (await getJobCollection(firestore).where('type', '==', 'importFile').get()).docs;
    await job.ref.update({attemptCount: 1, runAt: site.clock.now() + 10 * MINUTE_MS});
    site.advanceMin(10);
    await site.runDueTasks();
    expect((await site.getStoredSeries('roof', 'interval_energy_kwh')).times).toEqual([
      Date.UTC(2026, 0, 1),
      Date.UTC(2026, 0, 2),
    ]);
  });

  it('stores a file of several chunks whole', async () => {
    const site = await createMonitoredSite({roof: {}});
    const rows = [...Array(200).keys()].map(index => `${addDays('2025-01-01', index)},5`);
    await site.run('startImport', (await uploadFile(site, 'roof', ['Date,kWh', ...rows])).input);
    await site.runDueTasks();
    expect((await site.getStoredSeries('roof', 'interval_energy_kwh')).times).toHaveLength(200);
  });

  it('fails with the reason when the file is gone', async () => {
    const site = await createMonitoredSite({roof: {}});
    const {key, input} = await uploadFile(site, 'roof', DAILY_FILE);
    await site.run('startImport', input);
    await site.context.mediaStore.remove(key);
    await site.runDueTasks();
    expect(await readImport(site, input.importId)).toMatchObject({
      state: 'failed',
      failureReason: expect.stringContaining('expired'),
    });
  });
});

describe('uploads', () => {
  function buildRequest({context, orgId, manager}, userId) {
    return {
      context,
      orgId,
      member: manager,
      area: 'imports',
      segments: [userId, 'file'],
      key: `imports/${orgId}/${userId}/file`,
    };
  }

  it('refuses a file under another user’s key', async () => {
    const site = await createMonitoredSite({});
    await expect(importArea.writer.put(buildRequest(site, 'other'), Buffer.from('a'))).rejects.toMatchObject({
      status: 403,
    });
  });

  it('removes an abandoned file after a day', async () => {
    const site = await createMonitoredSite({});
    const request = buildRequest(site, site.manager.userId);
    await importArea.writer.put(request, Buffer.from('a'));
    site.clock.advance(DAY_MS);
    await site.runDueTasks();
    expect(await site.context.mediaStore.getInfo(request.key)).toBeNull();
  });
});
