import {buildAssetInput, createMonitoredSite, SITE_ID, toReadings} from '__tests__/support/monitoredSite';
import {getAssetCollection} from 'functions/src/collections';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {SiteCache} from 'functions/src/ingest/siteCache';

const VALUES = {a: {power_kw: 1}, b: {power_kw: 1}};

/** A site whose last request this instance served. Asset `c` has not reported. */
async function createCachedSite() {
  const site = await createMonitoredSite({a: {}, b: {}, c: {}});
  await site.send(VALUES);
  site.clock.advance(1000);
  return site;
}

function sendFromOtherInstance(site, values) {
  const context = {...site.context, siteCache: new SiteCache()};
  return ingestReadings(context, site.address, toReadings(values, site.clock.now()), {isImport: false});
}

describe('an instance that served the last request', () => {
  it('does not read the assets that it writes', async () => {
    const site = await createCachedSite();
    const cached = await site.countOperations(() => site.send(VALUES));
    site.clock.advance(1000);
    const uncached = await site.countOperations(() => sendFromOtherInstance(site, VALUES));

    // Two assets less, and the site's rollup state more.
    expect(cached.readCount).toBe(uncached.readCount - 1);
  });

  it('keeps what another instance has stored for a sender', async () => {
    const site = await createCachedSite();
    await sendFromOtherInstance(site, {a: {temp_c: 40}});
    site.advanceMin(1);
    await site.send(VALUES);

    expect((await site.getAsset('a')).latestSamples).toMatchObject({
      temp_c: {value: 40},
      power_kw: {ts: site.clock.now()},
    });
  });

  it('stores a large request whole when only one group of its assets is out of date', async () => {
    const ids = Array.from({length: 25}, (_, index) => `inverter-${index}`);
    const site = await createMonitoredSite(Object.fromEntries(ids.map(id => [id, {}])));
    const values = Object.fromEntries(ids.map(id => [id, {power_kw: 1}]));
    await site.send(values);
    site.clock.advance(1000);
    await sendFromOtherInstance(site, {[ids[0]]: {temp_c: 40}});
    site.advanceMin(1);
    await site.send(values);

    const series = await Promise.all(ids.map(id => site.getStoredSeries(id)));
    expect(series.map(({times}) => times.length)).toEqual(ids.map(() => 2));
  });

  it('sums an asset that is not in the request at its stored value', async () => {
    const site = await createCachedSite();
    const latestSamples = {power_kw: {ts: site.clock.now(), value: 3}};
    const liveState = {status: 'ok', lastSeenAt: site.clock.now(), latestSamples};
    await getAssetCollection(site.context.firestore, site.orgId).doc('c').update(liveState);
    site.advanceMin(1);
    await site.send(VALUES);

    expect((await site.getSummary()).power.generationKw).toBe(5);
  });

  it('applies a rule that was saved since', async () => {
    const site = await createCachedSite();
    await site.saveRule('a', {metric: 'power_kw', threshold: 0.5, durationMin: 0});
    await site.send(VALUES);

    expect(await site.listAlerts()).toHaveLength(1);
  });

  it('accepts the readings of an asset that was added since', async () => {
    const site = await createCachedSite();
    await site.run('createAsset', {...buildAssetInput('d', {}), siteId: SITE_ID});

    expect(await site.send({...VALUES, d: {power_kw: 1}})).toEqual({acceptedCount: 3, rejectedReadings: []});
  });
});
