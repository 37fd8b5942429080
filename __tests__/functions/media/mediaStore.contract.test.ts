import {createTestServer} from '__tests__/support/testServer';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {MAX_UPLOAD_BYTES} from 'domain/media/keys';
import {MINUTE_MS} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {CHUNK_BYTES, FirestoreMediaStore} from 'functions/src/media/firestoreMediaStore';

const KEY = 'logbook/org/visit/file';

/** The pattern's length is prime, so that no two chunks are equal. */
function createFile(sizeBytes: number, seed = 0) {
  const pattern = Buffer.from(Array.from({length: 251}, (_, index) => index + seed));
  return {contentType: 'video/mp4', bytes: Buffer.alloc(sizeBytes, pattern)};
}

function createFirestoreStore({firestore, mediaUrlSigner}: ServerContext) {
  return new FirestoreMediaStore(firestore, mediaUrlSigner);
}

describe.each([
  {name: 'FirestoreMediaStore', createStore: createFirestoreStore},
  {name: 'DiskMediaStore', createStore: getDiskMediaStore},
])('$name', ({createStore}) => {
  async function setUpStore() {
    const {context, clock} = await createTestServer();
    return {store: createStore(context), context, clock};
  }

  it.each([0, 1, CHUNK_BYTES, CHUNK_BYTES + 1, MAX_UPLOAD_BYTES])(
    'stores a file of %d bytes',
    async sizeBytes => {
      const {store} = await setUpStore();
      const file = createFile(sizeBytes);

      await store.put(KEY, file);

      expect(await store.getInfo(KEY)).toEqual({contentType: 'video/mp4', sizeBytes});
      expect((await store.read(KEY))?.equals(file.bytes)).toBe(true);
    },
  );

  it('reads a range across a chunk boundary', async () => {
    const {store} = await setUpStore();
    const file = createFile(2 * CHUNK_BYTES + 10);
    const range = {start: 2 * CHUNK_BYTES - 3, end: 2 * CHUNK_BYTES + 4};

    await store.put(KEY, file);

    expect(await store.read(KEY, range)).toEqual(file.bytes.subarray(range.start, range.end));
  });

  it('replaces a file with a shorter one', async () => {
    const {store} = await setUpStore();

    await store.put(KEY, createFile(CHUNK_BYTES + 1));
    await store.put(KEY, createFile(5, 1));

    expect(await store.read(KEY)).toEqual(createFile(5, 1).bytes);
  });

  it('keeps a file that is stored twice', async () => {
    const {store} = await setUpStore();

    await store.put(KEY, createFile(5));
    await store.put(KEY, createFile(5));

    expect(await store.read(KEY)).toEqual(createFile(5).bytes);
  });

  it('removes only the file of the key, and accepts a repeated removal', async () => {
    const {store} = await setUpStore();
    await store.put(KEY, createFile(5));
    await store.put(`${KEY}/other`, createFile(6));

    await store.remove(KEY);
    await store.remove(KEY);

    expect([await store.getInfo(KEY), await store.read(KEY)]).toEqual([null, null]);
    expect(await store.read(`${KEY}/other`)).toHaveLength(6);
  });

  it('returns a URL that is valid for its key only, for 15 minutes', async () => {
    const {store, context, clock} = await setUpStore();
    const {searchParams} = new URL(await store.getUrl(KEY));
    const isValid = (key: string) =>
      context.mediaUrlSigner.isValid(
        key,
        Number(searchParams.get('expires')),
        searchParams.get('signature') ?? '',
      );

    clock.advance(15 * MINUTE_MS - 1);
    expect([isValid(KEY), isValid(`${KEY}2`)]).toEqual([true, false]);
    clock.advance(1);
    expect(isValid(KEY)).toBe(false);
  });
});

it('leaves no chunk of a replaced or removed file in Firestore', async () => {
  const {context} = await createTestServer();
  const store = createFirestoreStore(context);
  const countChunks = async () =>
    (await context.firestore.collectionGroup('mediaChunks').select().get()).size;
  await store.put(KEY, createFile(CHUNK_BYTES + 1));

  await store.put(KEY, createFile(5));
  expect(await countChunks()).toBe(1);
  await store.remove(KEY);
  expect(await countChunks()).toBe(0);
});

it('makes the fake fail while isFailing is set', async () => {
  const store = getDiskMediaStore((await createTestServer()).context);

  store.setFaults({isFailing: true});
  await expect(store.put(KEY, createFile(5))).rejects.toThrow('isFailing');
  store.setFaults({});
  expect(await store.getInfo(KEY)).toBeNull();
});
