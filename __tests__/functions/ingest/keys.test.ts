import {runCommand} from '__tests__/support/commands';
import {findKeyHash} from '__tests__/support/ingestKeys';
import {createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {createTestOrganisation} from '__tests__/support/organisations';
import {MAX_REQUESTS_PER_MINUTE} from 'domain/ingest/types';
import {SECOND_MS} from 'domain/time';
import {SenderAuthenticator} from 'functions/src/ingest/authenticateSender';
import {getIngestKeyCollection, recordKeyUse} from 'functions/src/ingest/keys';

const KEY_INPUT = {id: 'logger', siteId: SITE_ID, name: 'Plant room logger'};

async function createSiteWithKey() {
  const site = await createMonitoredSite({});
  const {key} = await site.run('createIngestKey', KEY_INPUT);
  const getSettings = async () =>
    (await getIngestKeyCollection(site.context.firestore, site.orgId).doc(KEY_INPUT.id).get()).data();
  return {...site, key, getSettings};
}

it('makes a key of 32 characters that is stored nowhere', async () => {
  const {context, key, address, getSettings} = await createSiteWithKey();
  const receipts = await context.firestore.collection('commandReceipts').get();
  const keyHash = await findKeyHash(context, key);

  expect(key).toHaveLength(32);
  expect(keyHash).toMatchObject(address);
  expect(
    JSON.stringify([keyHash, await getSettings(), receipts.docs.map(receipt => receipt.data())]),
  ).not.toContain(key);
});

it('refuses a repeat of the command in place of returning a key that does not work', async () => {
  const {context, manager} = await createMonitoredSite({});
  const createKey = () => runCommand(context, manager, 'createIngestKey', KEY_INPUT, {commandId: 'same'});
  const {key} = await createKey();

  await expect(createKey()).rejects.toMatchObject({code: 'already-exists'});
  expect(await findKeyHash(context, key)).not.toBeNull();
});

it('revokes a key', async () => {
  const {context, key, run, getSettings} = await createSiteWithKey();
  await run('revokeIngestKey', {keyId: KEY_INPUT.id});

  expect(await findKeyHash(context, key)).toBeNull();
  expect(await getSettings()).toBeUndefined();
});

it('keeps a key when another organisation revokes the same id', async () => {
  const {context, key} = await createSiteWithKey();
  const {manager} = await createTestOrganisation(context);
  await runCommand(context, manager, 'revokeIngestKey', {keyId: KEY_INPUT.id});

  expect(await findKeyHash(context, key)).not.toBeNull();
});

it('deletes the keys with their site', async () => {
  const {context, key, run, runDueTasks} = await createSiteWithKey();
  await run('deleteSite', {siteId: SITE_ID});
  await runDueTasks();

  expect(await findKeyHash(context, key)).toBeNull();
});

it('records the last use once a minute', async () => {
  const {context, clock, key, getSettings} = await createSiteWithKey();
  const firstUsedAt = clock.now();
  await recordKeyUse(context, await findKeyHash(context, key));
  clock.advance(59 * SECOND_MS);
  await recordKeyUse(context, await findKeyHash(context, key));

  expect((await getSettings()).lastUsedAt).toBe(firstUsedAt);
});

it('refuses requests past the limit until the next minute', async () => {
  const {context, clock, key} = await createSiteWithKey();
  const authenticator = new SenderAuthenticator();
  clock.advance(20 * SECOND_MS);
  for (let count = 0; count < MAX_REQUESTS_PER_MINUTE; count += 50) {
    await Promise.all(Array.from({length: 50}, () => authenticator.authenticate(context, key)));
  }

  await expect(authenticator.authenticate(context, key)).rejects.toMatchObject({
    status: 429,
    retryAfterSec: 40,
  });
  clock.advance(40 * SECOND_MS);
  await expect(authenticator.authenticate(context, key)).resolves.toMatchObject({
    keyHash: {keyId: KEY_INPUT.id},
  });
});
