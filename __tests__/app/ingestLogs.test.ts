import {resetAppServer} from '__tests__/support/appServer';
import {registerCleanup} from '__tests__/support/cleanup';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestClient} from '__tests__/support/testClient';
import {waitUntil} from 'dev/waitUntil';
import {getIngestLogRef} from 'functions/src/ingest/ingestLogs';
import {observeIngestLog} from 'src/networking/ingestLogs';

/** A creation is lost only in some orders of concurrent commits, so the test makes many. */
const SITE_COUNT = 30;

it('reports the first channel of each site when their logs are created concurrently', async () => {
  const server = await resetAppServer();
  const {orgId, manager} = await createTestOrganisation(server.context);
  const {backend} = await createTestClient(server, {user: manager});
  const siteIds = Array.from({length: SITE_COUNT}, (_, index) => `site-${index}`);
  const channelsBySiteId = new Map();
  for (const siteId of siteIds) {
    const onData = channels => channelsBySiteId.set(siteId, channels);
    registerCleanup(
      observeIngestLog({...backend, orgId}, siteId, 'channels', {onData, onError: console.error}),
    );
  }
  await waitUntil(() => channelsBySiteId.size === SITE_COUNT);

  await Promise.all(
    siteIds.map(siteId =>
      getIngestLogRef(server.context.firestore, {orgId, siteId}, 'channels').set({items: [{id: siteId}]}),
    ),
  );

  await waitUntil(() => siteIds.every(siteId => channelsBySiteId.get(siteId).length > 0));
  expect(siteIds.map(siteId => channelsBySiteId.get(siteId))).toEqual(siteIds.map(id => [{id}]));
});
