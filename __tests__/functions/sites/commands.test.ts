import {runCommand} from '__tests__/support/commands';
import {findKeyHash} from '__tests__/support/ingestKeys';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestAsset} from '__tests__/support/sites';
import {createTestServer} from '__tests__/support/testServer';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {DAY_MS, getUtcOffsetMin} from 'domain/time';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';

const YEAR_MS = 365 * DAY_MS;
const SITE_INPUT = {
  ...DEFAULT_SITE_SETTINGS,
  siteId: 'site',
  name: 'Harbour',
  lat: 60.17,
  lng: 24.94,
  timezone: 'Europe/Helsinki',
};

async function setUpSite() {
  const server = await createTestServer();
  const {context} = server;
  const {orgId, manager} = await createTestOrganisation(context);
  const runAsManager = (name, input, options?) => runCommand(context, manager, name, input, options);
  const readSite = async (siteId = 'site') =>
    (await getSiteCollection(context.firestore, orgId).doc(siteId).get()).data();
  await runAsManager('createSite', SITE_INPUT, {commandId: 'first'});
  return {...server, orgId, runAsManager, readSite};
}

describe('createSite', () => {
  it('stores the settings with an empty summary', async () => {
    const {readSite} = await setUpSite();

    expect(await readSite()).toMatchObject({
      id: 'site',
      name: 'Harbour',
      summary: {assetCount: 0, lastSeenAt: null},
    });
  });

  it('gives each site a QR code that the caller cannot choose', async () => {
    const {runAsManager, readSite} = await setUpSite();
    const {qrCode} = await readSite();

    await runAsManager('createSite', {...SITE_INPUT, siteId: 'other', qrCode});

    expect((await readSite('other')).qrCode).not.toBe(qrCode);
  });

  it('changes nothing when the command is repeated', async () => {
    const {runAsManager, readSite} = await setUpSite();
    const site = await readSite();

    await runAsManager('createSite', SITE_INPUT, {commandId: 'first'});

    expect(await readSite()).toEqual(site);
  });

  it('refuses the id of a stored site', async () => {
    const {runAsManager} = await setUpSite();

    await expect(runAsManager('createSite', SITE_INPUT)).rejects.toMatchObject({code: 'already-exists'});
  });

  it('refuses a time zone that does not exist', async () => {
    const {runAsManager} = await setUpSite();

    await expect(
      runAsManager('createSite', {...SITE_INPUT, siteId: 'other', timezone: 'Europe/Atlantis'}),
    ).rejects.toMatchObject({field: 'timezone'});
  });
});

describe('updateSite', () => {
  it('derives the offsets of a new zone and keeps the QR code', async () => {
    const {runAsManager, readSite} = await setUpSite();
    const {qrCode} = await readSite();

    await runAsManager('updateSite', {...SITE_INPUT, timezone: 'Asia/Kolkata'});

    expect(await readSite()).toMatchObject({qrCode, utcOffsets: [{offsetMin: 330}]});
  });

  it('sorts tariffs by date', async () => {
    const {runAsManager, readSite} = await setUpSite();
    const tariffs = ['2026-04-01', '2025-01-01'].map(effectiveFrom => ({
      effectiveFrom,
      importPricePerKwh: 0.3,
      exportPricePerKwh: 0.1,
    }));

    await runAsManager('updateSite', {...SITE_INPUT, tariffs});

    expect((await readSite()).tariffs).toEqual(tariffs.toReversed());
  });

  it('does not find the site of another organisation', async () => {
    const {context} = await setUpSite();
    const {manager} = await createTestOrganisation(context);

    await expect(runCommand(context, manager, 'updateSite', SITE_INPUT)).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('deleteSite', () => {
  it('deletes the site and its assets before any job runs', async () => {
    const {context, orgId, runAsManager, readSite} = await setUpSite();
    await createTestAsset(context, await readSite());

    await runAsManager('deleteSite', {siteId: 'site'});

    expect(await readSite()).toBeUndefined();
    expect((await getAssetCollection(context.firestore, orgId).get()).size).toBe(0);
  });

  it('purges the series of the site and of each asset', async () => {
    const {context, orgId, runAsManager, readSite, runDueTasks} = await setUpSite();
    const site = await readSite();
    const assets = await Promise.all(Array.from({length: 21}, () => createTestAsset(context, site)));
    const ownerRefs = [
      getSiteCollection(context.firestore, orgId).doc(site.id),
      ...assets.map(({id}) => getAssetCollection(context.firestore, orgId).doc(id)),
    ];
    await Promise.all(ownerRefs.map(ref => ref.collection('readingYears').doc('2026').set({})));

    await runAsManager('deleteSite', {siteId: 'site'});
    await runDueTasks();

    expect((await context.firestore.collectionGroup('readingYears').get()).size).toBe(0);
  });

  it('purges the keys of the site', async () => {
    const {context, runAsManager, runDueTasks} = await setUpSite();
    const {key} = await runAsManager('createIngestKey', {id: 'key', siteId: 'site', name: 'Logger'});

    await runAsManager('deleteSite', {siteId: 'site'});
    await runDueTasks();

    expect(await findKeyHash(context, key)).toBeNull();
  });
});

describe('utcOffsets', () => {
  it('reaches from 2 years back to 10 years ahead', async () => {
    const {clock, readSite} = await setUpSite();

    const {utcOffsets} = await readSite();

    expect(utcOffsets[0].from).toBeLessThan(clock.now() - 2 * YEAR_MS);
    expect(utcOffsets.at(-1).from).toBeGreaterThan(clock.now() + 10 * YEAR_MS);
    expect(utcOffsets.length).toBeLessThan(30);
  });

  it('is renewed by the due tasks before it runs out', async () => {
    const {clock, readSite, runDueTasks} = await setUpSite();
    clock.advance(9 * YEAR_MS);

    await runDueTasks();

    expect(getUtcOffsetMin((await readSite()).utcOffsets, Date.parse('2044-07-01T00:00:00Z'))).toBe(180);
  });
});
