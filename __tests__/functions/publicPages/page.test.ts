import {Query, DocumentReference} from 'firebase-admin/firestore';

import {SITE_ID} from '__tests__/support/monitoredSite';
import {listReadings, rollUp} from '__tests__/support/rollups';
import {buildTestAsset} from '__tests__/support/sites';
import {PUBLIC_METRICS} from 'domain/publicPages/types';
import {getAssetCollection} from 'functions/src/collections';
import {getSubscriberCollection} from 'functions/src/publicPages/collections';

import {createPublishedSite, findValue} from './support';

/** Ten hours of yesterday. */
const YESTERDAY = {start: '2026-06-15T06:00:00Z', end: '2026-06-15T16:00:00Z'};

afterEach(() => jest.restoreAllMocks());

describe('live values', () => {
  it('shows the power of the site and of each asset', async () => {
    const site = await createPublishedSite({assets: {east: {}, west: {}}});
    await site.send({east: {power_kw: 3.1}, west: {power_kw: 1.2}});

    const view = await site.fetchView();

    expect(findValue(view.live, 'generation')).toBe(4.3);
    expect(view.assets.items.map(({name, figures}) => [name, findValue(figures, 'power')])).toEqual([
      ['east', 3.1],
      ['west', 1.2],
    ]);
  });

  it('says that it is out of date, and drops the power, once readings stop', async () => {
    const site = await createPublishedSite();
    await site.send({roof: {power_kw: 3.1}});
    site.advanceMin(16);

    const text = await site.fetchText();

    expect(text).toContain('No readings have arrived since 12:00');
    expect(text).not.toContain('3.1 <small>kW');
  });

  it('says that the figures are incomplete while one of the assets is silent', async () => {
    const site = await createPublishedSite({assets: {east: {}, west: {}}});
    await site.send({west: {power_kw: 1}});
    await site.sendFor(20, {east: {power_kw: 3}});

    expect(await site.fetchText()).toContain('1 piece of equipment isn’t reporting');
  });

  it('does not call an inverter that switches off at night out of date', async () => {
    const site = await createPublishedSite({assets: {roof: {isNightStandbyEnabled: true}}});
    site.clock.setTime(Date.parse('2026-06-16T20:00:00Z'));
    await site.send({roof: {power_kw: 0.1}});
    site.advanceMin(180);

    expect((await site.fetchView()).freshness).toBe('standby');
  });

  describe('with an asset that is read by hand', () => {
    async function fetchViewAfterSilence() {
      const site = await createPublishedSite({assets: {barn: {isReadManually: true}, roof: {}}});
      await site.run('saveMeterReading', {
        assetId: 'barn',
        ts: site.clock.now(),
        values: {energy_kwh: 120, import_energy_kwh: null, export_energy_kwh: null},
      });
      await site.send({roof: {power_kw: 3.1}});
      site.advanceMin(120);
      return site.fetchView();
    }

    it('labels the asset as read by hand', async () => {
      expect((await fetchViewAfterSilence()).assets.items[0].activity).toBe('Read by hand');
    });

    it('is out of date once the other assets are silent', async () => {
      const {freshness, live} = await fetchViewAfterSilence();

      expect([freshness, findValue(live, 'generation')]).toEqual(['stale', null]);
    });
  });
});

describe('history', () => {
  it('charts a day, its month and its year from the rollups', async () => {
    const site = await createPublishedSite();
    await rollUp(site, listReadings('roof', 'power_kw', YESTERDAY, 4));

    const [day, month, year] = await Promise.all(
      ['2026-06-15', '2026-06', '2026'].map(
        async period => (await site.fetchView(`?period=${period}`)).history,
      ),
    );

    expect(day.series[0].values.filter(value => value === 4)).toHaveLength(120);
    expect(month.series[0].values.slice(13, 16)).toEqual([null, 40, null]);
    expect(year.series[0].values.slice(4, 7)).toEqual([null, 40, null]);
    expect(findValue(year.figures, 'co2')).toBe(8);
  });

  it('answers 404 for a period or an asset page that does not exist', async () => {
    const site = await createPublishedSite();
    const queries = [
      'period=2026-02-30',
      'period=2027',
      'period=1999',
      'period=today',
      'period=2026&period=2025',
      'assets=2',
      'assets=x',
    ];

    expect(await Promise.all(queries.map(query => site.fetchStatus(`?${query}`)))).toEqual(
      queries.map(() => 404),
    );
  });
});

describe('delivery', () => {
  it('allows no source but its own origin, and can be framed', async () => {
    const site = await createPublishedSite();

    const policy = (await fetch(site.pageUrl)).headers.get('content-security-policy');

    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/unsafe|http|\*|frame-ancestors/);
  });

  it('has link-preview tags', async () => {
    const site = await createPublishedSite();

    expect(await site.fetchText()).toContain(
      '<meta property="og:title" content="Mill Lane · Live energy" />',
    );
  });

  it('stays under 100 kB with 200 assets whose names are as long as they can be', async () => {
    const site = await createPublishedSite({
      assets: {roof: {}, grid: {type: 'meter', meterRole: 'grid'}},
      metrics: [...PUBLIC_METRICS],
    });
    const wholeDay = {start: '2026-06-14T22:00:00Z', end: '2026-06-16T00:00:00Z'};
    await rollUp(
      site,
      ['roof', 'grid'].flatMap(id => listReadings(id, 'power_kw', wholeDay, index => 1 + (index % 7) / 3)),
    );
    await site.sendFor(5, {roof: {power_kw: 3}});
    const {latestSamples, lastSeenAt, energyToday} = await site.getAsset('roof');
    const batch = site.context.firestore.batch();
    for (let index = 0; index < 200; index++) {
      const asset = buildTestAsset({
        ...site.address,
        name: '"'.repeat(80),
        latestSamples,
        lastSeenAt,
        energyToday,
      });
      batch.set(getAssetCollection(site.context.firestore, site.orgId).doc(asset.id), asset);
    }
    await batch.commit();

    const texts = await Promise.all(
      ['?period=2026-06-15', '?period=2026-06', '?assets=5'].map(site.fetchText),
    );

    expect(texts[2]).toContain('Page 5 of 5');
    expect(Math.max(...texts.map(text => Buffer.byteLength(text)))).toBeLessThan(100_000);
  });

  it('reads only the settings for a repeat visitor within a minute', async () => {
    const site = await createPublishedSite();
    await site.fetchText();
    const queryReads = jest.spyOn(Query.prototype, 'get');
    const documentReads = jest.spyOn(DocumentReference.prototype, 'get');
    site.clock.advance(59_000);

    await site.fetchText();

    expect([queryReads.mock.calls.length, documentReads.mock.calls.length]).toEqual([1, 0]);
  });

  it('shows a new reading after a minute', async () => {
    const site = await createPublishedSite();
    await site.fetchText();
    site.advanceMin(1);
    await site.send({roof: {power_kw: 2.5}});

    expect(findValue((await site.fetchView()).live, 'generation')).toBe(2.5);
  });
});

describe('settings', () => {
  it('answers 404 on every route as soon as the page is disabled', async () => {
    const site = await createPublishedSite();
    await site.fetchText();

    await site.savePage({enabled: false});

    expect(await Promise.all(['', '/embed', '/data.json'].map(site.fetchStatus))).toEqual([404, 404, 404]);
    expect((await site.postForm('ada@example.org')).status).toBe(404);
  });

  it('keeps the link when the page is enabled again', async () => {
    const site = await createPublishedSite();

    await site.savePage({enabled: false});
    await site.savePage({enabled: true});

    expect(await site.fetchStatus()).toBe(200);
  });

  it('refuses an empty list of metrics, and an unknown metric', async () => {
    const site = await createPublishedSite();

    await expect(site.savePage({metrics: []})).rejects.toThrow('Choose at least one');
    await expect(site.savePage({metrics: ['serial']})).rejects.toThrow('can’t show this');
  });

  it('removes the page at once, and then its subscribers, with the site', async () => {
    const site = await createPublishedSite();
    await site.subscribe('ada@example.org');
    await site.fetchText();

    await site.run('deleteSite', {siteId: SITE_ID});
    expect(await site.fetchStatus()).toBe(404);

    await site.runDueTasks();
    expect((await getSubscriberCollection(site.context.firestore, site.address).get()).size).toBe(0);
  });
});
