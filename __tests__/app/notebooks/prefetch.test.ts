import {resetAppServer} from '__tests__/support/appServer';
import {registerCleanup} from '__tests__/support/cleanup';
import {runCommand} from '__tests__/support/commands';
import {createTestOrganisation} from '__tests__/support/organisations';
import {buildTestAsset, buildTestSite} from '__tests__/support/sites';
import {createTestClient} from '__tests__/support/testClient';
import {waitUntil} from 'dev/waitUntil';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import {DocumentCache} from 'src/store/documentCache';
import {FieldDataPrefetcher} from 'src/sync/notebooks/fieldDataPrefetcher';

const SITE_COUNT = 500;

it('fetches each of 500 sites once, and after a restart only the site that changed', async () => {
  const server = await resetAppServer();
  const {firestore} = server.context;
  const {orgId, engineer} = await createTestOrganisation(server.context);
  const batch = firestore.batch();
  const site = buildTestSite({orgId});
  for (let index = 0; index < SITE_COUNT; index++) {
    const id = String(index);
    batch.set(getSiteCollection(firestore, orgId).doc(id), {...site, id});
    batch.set(getAssetCollection(firestore, orgId).doc(id), buildTestAsset({orgId, id, siteId: id}));
  }
  await batch.commit();
  const {backend, device} = await createTestClient(server, {user: engineer});
  const cache = new DocumentCache(device.storage, engineer.userId, orgId);
  const writeList = jest.spyOn(cache, 'writeList');
  const listFetchedSiteIds = () =>
    writeList.mock.calls.filter(([name]) => name === 'assets').map(([, id]) => id);
  const startPrefetch = () => new FieldDataPrefetcher({...backend, orgId}, cache, device.clock).start();

  const stopPrefetch = startPrefetch();
  await waitUntil(() => listFetchedSiteIds().length >= SITE_COUNT);
  stopPrefetch();
  expect(new Set(listFetchedSiteIds()).size).toBe(SITE_COUNT);

  writeList.mockClear();
  const edit = {assetId: '77', section: 'access', noteId: null, body: 'Code 1', baseBody: '', editedAt: 1};
  await runCommand(server.context, engineer, 'editNotebook', edit);
  registerCleanup(startPrefetch());
  await waitUntil(() => cache.readList('accessNotes', '77').data.length > 0);
  expect(listFetchedSiteIds()).toEqual(['77']);
});
