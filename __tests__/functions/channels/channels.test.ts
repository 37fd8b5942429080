import {createLoggerSite, formatEntityLine} from '__tests__/support/loggerSite';
import {SITE_ID} from '__tests__/support/monitoredSite';
import {MAX_UNMAPPED_CHANNELS} from 'domain/channels/types';
import {MAX_REJECTION_COUNT} from 'domain/ingest/rejections';

const PV_CHANNEL_ID = 'sensor.pv W';

/** Home Assistant has sent `powerW` once, and the channel is mapped to the asset `roof`. */
async function createMappedSite(powerW, mapping = {}) {
  const site = await createLoggerSite();
  await site.writeLines(formatEntityLine('pv', powerW));
  await site.mapChannel(PV_CHANNEL_ID, {isSentOnChange: true, ...mapping});
  return site;
}

/** For 30 min the logger sends only an entity that is not mapped. */
async function sendOtherEntity(site, key = site.key) {
  for (let index = 0; index < 6; index++) {
    site.advanceMin(5);
    await site.post('/write', formatEntityLine('hall', 20 + index, '°C'), {authorization: `Token ${key}`});
  }
  await site.runDueTasks();
}

function listEntityLines(prefix, count, unit) {
  return Array.from({length: count}, (_, index) => formatEntityLine(`${prefix}_${index}`, 1, unit));
}

describe('the list of channels', () => {
  it('is written once a minute, and then has what arrived in between', async () => {
    const site = await createLoggerSite();
    await site.writeLines('a value=1');
    await site.writeLines('a value=2', 'b value=3');
    const earlyChannels = await site.listChannels();
    site.advanceMin(1);
    await site.writeLines('c value=4');

    expect(earlyChannels).toMatchObject([{latestSample: {value: 1}}]);
    expect((await site.listChannels()).map(({latestSample}) => latestSample.value)).toEqual([2, 3, 4]);
  });

  it('makes room for energy data when a whole house is sent', async () => {
    const site = await createLoggerSite();
    await site.writeLines(...listEntityLines('lamp', 2000, 'lx'));
    site.advanceMin(1);
    await site.writeLines(formatEntityLine('shed', 5, 'kWh'));
    const channels = await site.listChannels();

    expect([channels.length, channels[0].name]).toEqual([MAX_UNMAPPED_CHANNELS, 'sensor.shed']);
  });

  it('never evicts a mapped channel', async () => {
    const site = await createLoggerSite();
    await site.writeLines('x value=1');
    await site.mapChannel('x');
    site.advanceMin(30 * 24 * 60);
    await site.writeLines(...listEntityLines('plug', 2000, 'W'));

    expect(await site.listChannels()).toContainEqual(expect.objectContaining({id: 'x'}));
  });

  it('is deleted with its site', async () => {
    const site = await createMappedSite(1);
    await site.run('deleteSite', {siteId: SITE_ID});
    await site.runDueTasks();

    expect(await site.listChannels()).toBeUndefined();
  });
});

describe('a mapping', () => {
  it('gives the asset the latest value at once', async () => {
    expect(await (await createMappedSite(4200)).getPowerKw()).toBe(4.2);
  });

  it('converts the unit and the sign of later values', async () => {
    const site = await createMappedSite(-100, {isInverted: true});
    site.advanceMin(1);
    await site.writeLines(formatEntityLine('pv', -3100));

    expect(await site.getPowerKw()).toBe(3.1);
  });

  it('is refused under the unit when the latest value would be impossible', async () => {
    await expect(createMappedSite(4200, {unit: 'kW'})).rejects.toMatchObject({
      field: 'unit',
      message: expect.stringContaining('4,200 kW'),
    });
  });

  it('is refused for a unit of another quantity', async () => {
    await expect(createMappedSite(1, {unit: 'kWh'})).rejects.toMatchObject({field: 'unit'});
  });

  it('takes the metric from the channel that had it', async () => {
    const site = await createLoggerSite();
    await site.writeLines('a value=1', 'b value=2');
    await site.mapChannel('a');
    await site.mapChannel('b');

    expect((await site.listChannels()).filter(({mapping}) => mapping).map(({id}) => id)).toEqual(['b']);
  });

  it('goes on working with a new key', async () => {
    const site = await createMappedSite(1000);
    const key = await site.createKey('next');
    await site.run('revokeIngestKey', {keyId: 'logger'});
    await site.post('/write', formatEntityLine('pv', 2000), {authorization: `Token ${key}`});

    expect(await site.getPowerKw()).toBe(2);
  });

  it('stores nothing once it is removed', async () => {
    const site = await createMappedSite(1000);
    await site.run('unmapChannel', {siteId: SITE_ID, channelId: PV_CHANNEL_ID});
    await site.writeLines(formatEntityLine('pv', 2000));

    expect(await site.getPowerKw()).toBe(1);
  });

  it('is removed with its asset', async () => {
    const site = await createMappedSite(1000);
    await site.run('deleteAsset', {assetId: 'roof'});
    await site.runDueTasks();

    expect(await site.listChannels()).toMatchObject([{mapping: null}]);
  });
});

describe('a channel that is sent only on change', () => {
  it('holds a zero while its logger sends anything else', async () => {
    const site = await createMappedSite(0);
    await sendOtherEntity(site);

    expect((await site.getAsset('roof')).status).toBe('ok');
    expect((await site.getStoredSeries('roof')).values).toEqual(Array(7).fill(0));
  });

  it('lets any other value lapse', async () => {
    const site = await createMappedSite(3000);
    await sendOtherEntity(site);

    expect((await site.getAsset('roof')).status).toBe('offline');
    expect((await site.getStoredSeries('roof')).values).toEqual([3]);
  });

  it('is not held by another logger', async () => {
    const site = await createMappedSite(0);
    await sendOtherEntity(site, await site.createKey('other'));

    expect((await site.getAsset('roof')).status).toBe('offline');
  });

  it('does not keep an asset online with "no fault"', async () => {
    const site = await createMappedSite(0, {metric: 'fault_code', unit: 'none'});
    await sendOtherEntity(site);

    expect((await site.getAsset('roof')).status).toBe('offline');
  });

  it('gives way to a change that arrives after a later request', async () => {
    const site = await createMappedSite(0);
    site.advanceMin(10);
    await site.writeLines(formatEntityLine('hall', 20, '°C'));
    await site.writeLines(`${formatEntityLine('pv', 500)} ${site.clock.now() - 2000}`);
    await sendOtherEntity(site);

    expect(await site.getPowerKw()).toBe(0.5);
  });
});

describe('recent rejections', () => {
  it('count the readings of a channel that have one cause', async () => {
    const site = await createMappedSite(1, {unit: 'kW'});
    await site.writeLines(formatEntityLine('pv', 4200), formatEntityLine('pv', 4300.5));

    expect(await site.listRejections()).toMatchObject([
      {subject: 'sensor.pv', channelId: PV_CHANNEL_ID, keyId: 'logger', count: 2},
    ]);
  });

  it('include those of /v1/readings, and are bounded', async () => {
    const site = await createLoggerSite();
    const ts = new Date(site.clock.now()).toISOString();
    const readings = Array.from({length: 99}, (_, index) => ({
      sourceId: `x${index}`,
      ts,
      metric: 'power_kw',
      value: 1,
    }));
    await site.post('/v1/readings', JSON.stringify({readings}));
    const rejections = await site.listRejections();

    expect([rejections.length, rejections[0].subject]).toEqual([MAX_REJECTION_COUNT, 'x0']);
  });

  it('include a request that is refused whole', async () => {
    const site = await createLoggerSite();
    await site.post('/write?precision=days', 'm value=1');

    expect(await site.listRejections()).toMatchObject([{reason: expect.stringContaining('precision')}]);
  });
});
