import {createPublishedSite} from '__tests__/functions/publicPages/support';
import {createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {listReadings} from '__tests__/support/rollups';
import {createTestServer} from '__tests__/support/testServer';
import {waitUntil} from 'dev/waitUntil';
import {purgeAssetsJob} from 'functions/src/deletion/purgeAssets';
import {JOB_LEASE_MS} from 'functions/src/jobs/job';
import {CHUNK_BYTES, FirestoreMediaStore} from 'functions/src/media/firestoreMediaStore';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';

const KEY = 'reports/org/report.pdf';
const EMAIL = 'ada@example.org';

/** Runs `action` just before the next call of `target[methodName]`. */
function runBeforeNextCall(target, methodName, action) {
  const method = target[methodName].bind(target);
  jest.spyOn(target, methodName).mockImplementationOnce(async (...parameters) => {
    await action();
    return method(...parameters);
  });
}

describe('FirestoreMediaStore', () => {
  async function setUpStore() {
    const {firestore, mediaUrlSigner} = (await createTestServer()).context;
    const store = new FirestoreMediaStore(firestore, mediaUrlSigner);
    const putFile = bytes => store.put(KEY, {contentType: 'application/pdf', bytes});
    return {firestore, store, putFile};
  }

  it('removes the chunks of an interrupted put when the retry has other content', async () => {
    const {firestore, putFile} = await setUpStore();
    runBeforeNextCall(firestore, 'runTransaction', () => Promise.reject(new Error('Killed')));
    await expect(putFile(Buffer.alloc(CHUNK_BYTES + 1))).rejects.toThrow('Killed');

    await putFile(Buffer.from('second'));

    expect((await firestore.collectionGroup('mediaChunks').select().get()).size).toBe(1);
  });

  it('keeps a whole file when two puts overlap', async () => {
    const {firestore, store, putFile} = await setUpStore();
    runBeforeNextCall(firestore, 'runTransaction', () => putFile(Buffer.from('second')));

    await expect(putFile(Buffer.from('first'))).rejects.toThrow('replaced or removed');

    expect(await store.read(KEY)).toEqual(Buffer.from('second'));
  });
});

describe('a subscriber’s e-mail', () => {
  async function stallConfirmation() {
    const site = await createPublishedSite();
    const send = jest.spyOn(site.context.mailer, 'send').mockReturnValueOnce(new Promise(() => {}));
    await site.postForm(EMAIL);
    site.runDueTasks();
    await waitUntil(() => send.mock.calls.length === 1);
    return site;
  }

  it('is sent after a crash before SMTP accepted it', async () => {
    const site = await stallConfirmation();

    site.clock.advance(JOB_LEASE_MS);
    await site.runDueTasks();

    expect(site.listMails(EMAIL)).toHaveLength(1);
  });

  it('is not sent by a second job while the first is sending it', async () => {
    const site = await stallConfirmation();

    await site.postForm(EMAIL);
    await site.runDueTasks();

    expect(site.listMails(EMAIL)).toEqual([]);
  });
});

it('stores no rollup under an asset that was purged with its site while the rollup ran', async () => {
  const site = await createMonitoredSite({roof: {}});
  const {context, address} = site;
  await site.ingest(
    listReadings('roof', 'power_kw', {start: '2026-06-10T07:00Z', end: '2026-06-10T08:00Z'}, 4),
  );
  const getAll = context.firestore.getAll.bind(context.firestore);
  const spy = jest.spyOn(context.firestore, 'getAll').mockImplementation(async (...refs) => {
    if (refs[0].path.includes('/readingMonths/')) {
      spy.mockRestore();
      await site.run('deleteSite', {siteId: SITE_ID});
      await purgeAssetsJob.run(context, {...address, assetIds: ['roof']});
    }
    return getAll(...refs);
  });

  await refreshSiteRollups(context, address);

  expect((await context.firestore.collectionGroup('readingMonths').get()).size).toBe(0);
});
