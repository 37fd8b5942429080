import {runCommand} from '__tests__/support/commands';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {createTestServer} from '__tests__/support/testServer';
import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import {getAssetCollection, getOrganisationCollection, getSiteCollection} from 'functions/src/collections';

async function setUpSite() {
  const server = await createTestServer();
  const {context} = server;
  const {orgId, manager} = await createTestOrganisation(context);
  const site = await createTestSite(context, orgId);
  const assets = getAssetCollection(context.firestore, orgId);
  const runAssetCommand = (name, assetId, settings = {}) =>
    runCommand(context, manager, name, {
      ...DEFAULT_ASSET_SETTINGS,
      assetId,
      siteId: site.id,
      type: 'solar',
      name: `Asset ${assetId}`,
      capacityKw: 10,
      ...settings,
    });
  return {
    ...server,
    orgId,
    site,
    assets,
    createAsset: (assetId, settings?) => runAssetCommand('createAsset', assetId, settings),
    updateAsset: (assetId, settings?) => runAssetCommand('updateAsset', assetId, settings),
    deleteAsset: assetId => runAssetCommand('deleteAsset', assetId),
    readAsset: async assetId => (await assets.doc(assetId).get()).data(),
    readSummary: async () =>
      (await getSiteCollection(context.firestore, orgId).doc(site.id).get()).data().summary,
    /** Stores `${prefix}1` to `${prefix}${depth}`, each the parent of the next. */
    createChain: (prefix, depth) =>
      Promise.all(
        Array.from({length: depth}, (_, index) =>
          createTestAsset(context, site, {
            id: `${prefix}${index + 1}`,
            parentId: index === 0 ? null : `${prefix}${index}`,
            sourceId: '',
          }),
        ),
      ),
  };
}

async function listRefusedFields(commands: Promise<unknown>[]) {
  const results = await Promise.allSettled(commands);
  return results.flatMap(result => (result.status === 'rejected' ? result.reason.field : []));
}

describe('createAsset', () => {
  it('stores an asset that is offline and never seen', async () => {
    const {createAsset, readAsset} = await setUpSite();

    await createAsset('a', {sourceId: 'inv-1'});

    expect(await readAsset('a')).toMatchObject({sourceId: 'inv-1', status: 'offline', lastSeenAt: null});
  });

  it('counts the asset in the site summary', async () => {
    const {createAsset, readSummary} = await setUpSite();

    await createAsset('a', {sourceId: 'inv-1'});

    expect(await readSummary()).toMatchObject({assetCount: 1, assetTypes: ['solar']});
  });

  it('refuses a site that does not exist', async () => {
    const {createAsset} = await setUpSite();

    await expect(createAsset('a', {siteId: 'missing'})).rejects.toMatchObject({code: 'not-found'});
  });
});

describe('sourceId', () => {
  it('refuses one that the site uses, and names its asset', async () => {
    const {createAsset, updateAsset} = await setUpSite();
    await createAsset('a', {sourceId: 'inv-1'});
    await createAsset('b');

    await expect(updateAsset('b', {sourceId: ' inv-1 '})).rejects.toMatchObject({
      field: 'sourceId',
      message: 'Asset a already uses this ID.',
    });
  });

  it('accepts one that another site uses', async () => {
    const {context, orgId, createAsset} = await setUpSite();
    await createTestAsset(context, await createTestSite(context, orgId), {sourceId: 'inv-1'});

    await expect(createAsset('a', {sourceId: 'inv-1'})).resolves.toBeNull();
  });

  it('accepts several assets without one', async () => {
    const {createAsset} = await setUpSite();
    await createAsset('a');

    await expect(createAsset('b')).resolves.toBeNull();
  });

  it('gives one to only one of two concurrent commands', async () => {
    const {createAsset} = await setUpSite();

    const refusedFields = await listRefusedFields(['a', 'b'].map(id => createAsset(id, {sourceId: 'inv-1'})));

    expect(refusedFields).toEqual(['sourceId']);
  });
});

describe('parentId', () => {
  it.each(['a1', 'a3'])('refuses %s, which is in the subtree of a1', async parentId => {
    const {createChain, updateAsset} = await setUpSite();
    await createChain('a', 3);

    await expect(updateAsset('a1', {parentId})).rejects.toMatchObject({field: 'parentId'});
  });

  it('refuses one of two concurrent moves that form a cycle', async () => {
    const {createChain, updateAsset} = await setUpSite();
    await Promise.all([createChain('a', 1), createChain('b', 1)]);

    const refusedFields = await listRefusedFields([
      updateAsset('a1', {parentId: 'b1'}),
      updateAsset('b1', {parentId: 'a1'}),
    ]);

    expect(refusedFields).toEqual(['parentId']);
  });

  it('refuses an asset of another site', async () => {
    const {context, orgId, createAsset} = await setUpSite();
    const parent = await createTestAsset(context, await createTestSite(context, orgId));

    await expect(createAsset('a', {parentId: parent.id})).rejects.toMatchObject({field: 'parentId'});
  });

  it('accepts level 8 and refuses level 9', async () => {
    const {createChain, createAsset} = await setUpSite();
    await createChain('a', 7);

    await expect(createAsset('a8', {parentId: 'a7'})).resolves.toBeNull();
    await expect(createAsset('a9', {parentId: 'a8'})).rejects.toMatchObject({field: 'parentId'});
  });

  it('counts the levels of a moved subtree', async () => {
    const {createChain, updateAsset} = await setUpSite();
    await Promise.all([createChain('a', 6), createChain('b', 3)]);

    await expect(updateAsset('b1', {parentId: 'a6'})).rejects.toMatchObject({field: 'parentId'});
    await expect(updateAsset('b1', {parentId: 'a5'})).resolves.toBeNull();
  });
});

describe('updateAsset', () => {
  it('keeps the latest readings', async () => {
    const {context, clock, site, updateAsset, readAsset} = await setUpSite();
    const liveState = {lastSeenAt: clock.now(), latestSamples: {power_kw: {ts: clock.now(), value: 4}}};
    await createTestAsset(context, site, {id: 'a', status: 'ok', ...liveState});

    await updateAsset('a', {name: 'Renamed', sourceId: 'inv-1'});

    expect(await readAsset('a')).toMatchObject({name: 'Renamed', ...liveState});
  });
});

describe('deleteAsset', () => {
  it('deletes its components, and not its parent, before any job runs', async () => {
    const {assets, createChain, deleteAsset} = await setUpSite();
    await createChain('a', 4);

    await deleteAsset('a2');

    expect((await assets.get()).docs.map(({id}) => id)).toEqual(['a1']);
  });

  it('leaves no orphan when a component is added concurrently', async () => {
    const {assets, createChain, createAsset, deleteAsset} = await setUpSite();
    await createChain('a', 2);

    await Promise.allSettled([deleteAsset('a1'), createAsset('b', {parentId: 'a2'})]);

    expect((await assets.get()).size).toBe(0);
  });

  it('purges its readings and rules, and keeps visits', async () => {
    const {context, orgId, assets, createAsset, deleteAsset, runDueTasks} = await setUpSite();
    const visitRef = getOrganisationCollection(context.firestore, orgId, 'visits').doc('visit');
    await createAsset('a', {sourceId: 'inv-1'});
    await assets.doc('a').collection('readingYears').doc('2026').set({});
    await visitRef.set({assetIds: ['a']});

    await deleteAsset('a');
    await runDueTasks();

    expect(await assets.doc('a').listCollections()).toEqual([]);
    expect((await context.firestore.collectionGroup('alertRules').get()).size).toBe(0);
    expect((await visitRef.get()).exists).toBe(true);
  });

  it('removes the asset from the site summary', async () => {
    const {createAsset, deleteAsset, readSummary} = await setUpSite();
    await createAsset('a', {sourceId: 'inv-1'});

    await deleteAsset('a');

    expect((await readSummary()).assetCount).toBe(0);
  });
});
