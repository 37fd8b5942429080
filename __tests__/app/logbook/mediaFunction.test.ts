import {resetAppServer} from '__tests__/support/appServer';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestSite} from '__tests__/support/sites';
import {createTestClient} from '__tests__/support/testClient';
import {createTestVisit} from '__tests__/support/visits';
import {buildMedia} from 'domain/logbook/media';
import {MAX_UPLOAD_BYTES} from 'domain/media/keys';
import {MINUTE_MS} from 'domain/time';
import {getMediaCollection} from 'functions/src/logbook/collections';
import {createMediaStore} from 'src/networking/media';

function createJpeg(sizeBytes: number, fillByte = 1) {
  const bytes = new Uint8Array(sizeBytes).fill(fillByte);
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes;
}

/** Creates the record of an engineer's photo of `sizeBytes`, whose file is not uploaded yet. */
async function setUpPhoto(sizeBytes = 16) {
  const server = await resetAppServer();
  const members = await createTestOrganisation(server.context);
  const site = await createTestSite(server.context, members.orgId);
  const visit = await createTestVisit(server.context, site, members.engineer);
  const entry = {id: 'entry', visitId: visit.id, assetId: null, assetName: null, text: '', createdAt: 0};
  const media = buildMedia(members.orgId, entry, 0, {kind: 'photo', sizeBytes, durationSec: null});
  const mediaRef = getMediaCollection(server.context.firestore, members.orgId, visit.id).doc(media.id);
  await mediaRef.set(media);

  async function connectAs(user) {
    const {backend, device} = await createTestClient(server, {user});
    const store = createMediaStore(backend, device.files);
    return {
      getUrl: () => store.getUrl(media.storageKey),
      remove: () => store.remove(media.storageKey),
      async put(bytes = createJpeg(sizeBytes)) {
        const file = await device.files.createTemporaryFile({
          name: 'a.jpg',
          contentType: 'image/jpeg',
          bytes,
        });
        return store.put(media.storageKey, file);
      },
    };
  }
  const isUploaded = async () => (await mediaRef.get()).get('uploaded');
  return {...members, server, media, connectAs, isUploaded, owner: await connectAs(members.engineer)};
}

it('accepts a file of exactly 20 MB, and serves it to a viewer', async () => {
  const {owner, viewer, connectAs, isUploaded} = await setUpPhoto(MAX_UPLOAD_BYTES);

  await owner.put();

  const response = await fetch(await (await connectAs(viewer)).getUrl());
  expect(Buffer.from(await response.arrayBuffer()).equals(createJpeg(MAX_UPLOAD_BYTES))).toBe(true);
  expect(await isUploaded()).toBe(true);
});

it.each([
  {name: 'over 20 MB', createBytes: () => createJpeg(MAX_UPLOAD_BYTES + 1), message: 'larger than 20 MB'},
  {
    name: 'that is text with the type of a photo',
    createBytes: () => new TextEncoder().encode('<html>ab</html>.'),
    message: 'isn’t a photo',
  },
  {
    name: 'that is shorter than its record says',
    createBytes: () => createJpeg(15),
    message: 'didn’t arrive whole',
  },
])('refuses a file $name', async ({createBytes, message}) => {
  const {owner, isUploaded} = await setUpPhoto();

  await expect(owner.put(createBytes())).rejects.toMatchObject({
    kind: 'refused',
    message: expect.stringContaining(message),
  });
  expect(await isUploaded()).toBe(false);
});

it('keeps the first file when another is sent under its key', async () => {
  const {owner, server, media} = await setUpPhoto();

  await owner.put(createJpeg(16, 1));
  await owner.put(createJpeg(16, 2));

  expect((await server.context.mediaStore.read(media.storageKey))[15]).toBe(1);
});

it('lets no other member upload or remove the file', async () => {
  const {connectAs, manager} = await setUpPhoto();
  const client = await connectAs(manager);

  await expect(client.put()).rejects.toMatchObject({kind: 'permission-denied'});
  await expect(client.remove()).rejects.toMatchObject({kind: 'permission-denied'});
});

it('lets another organisation fetch nothing', async () => {
  const {owner, server, connectAs} = await setUpPhoto();
  await owner.put();
  const outsider = await connectAs((await createTestOrganisation(server.context, 'Other')).manager);

  await expect(outsider.getUrl()).rejects.toMatchObject({kind: 'permission-denied'});
});

it('gives neither a URL nor the file to a request without a token or signature', async () => {
  const {owner, server, media} = await setUpPhoto();
  await owner.put();
  const getStatus = async (route: string) =>
    (await fetch(`${server.context.functionsUrl}/media/${route}/${media.storageKey}`)).status;

  expect([await getStatus('urls'), await getStatus('files')]).toEqual([401, 403]);
});

it('refuses a URL after it expires', async () => {
  const {owner, server} = await setUpPhoto();
  await owner.put();
  const url = await owner.getUrl();

  server.clock.advance(20 * MINUTE_MS);

  expect((await fetch(url)).status).toBe(403);
});

it('answers range requests', async () => {
  const {owner} = await setUpPhoto();
  await owner.put();
  const url = await owner.getUrl();
  const fetchRange = async (range: string) => {
    const {status, headers} = await fetch(url, {headers: {Range: `bytes=${range}`}});
    return [status, headers.get('content-range')];
  };

  expect(await Promise.all(['0-1', '10-', '-4', '16-'].map(fetchRange))).toEqual([
    [206, 'bytes 0-1/16'],
    [206, 'bytes 10-15/16'],
    [206, 'bytes 12-15/16'],
    [416, 'bytes */16'],
  ]);
});
