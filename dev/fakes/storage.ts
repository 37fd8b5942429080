import type {KeyValueStorage, SecureStorage} from 'src/device/storage';

/** The part of the Web Storage API that the fakes use, so that `localStorage` can be handed in. */
export type BackingStore = Pick<Storage, 'getItem' | 'setItem' | 'removeItem' | 'key' | 'length'>;

const STORAGE_PREFIX = 'device-storage:';
const SECURE_STORAGE_PREFIX = 'device-secure-storage:';

export function createMemoryStore(): BackingStore {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key),
    key: index => [...values.keys()][index] ?? null,
    get length() {
      return values.size;
    },
  };
}

export function createFakeStorage(store: BackingStore = createMemoryStore()): KeyValueStorage {
  return {
    getString: key => store.getItem(STORAGE_PREFIX + key) ?? undefined,
    set: (key, value) => store.setItem(STORAGE_PREFIX + key, value),
    remove: key => store.removeItem(STORAGE_PREFIX + key),
    getAllKeys: () =>
      Array.from({length: store.length}, (_, index) => store.key(index) ?? '')
        .filter(key => key.startsWith(STORAGE_PREFIX))
        .map(key => key.slice(STORAGE_PREFIX.length)),
  };
}

export function createFakeSecureStorage(store: BackingStore = createMemoryStore()): SecureStorage {
  return {
    getItem: async key => store.getItem(SECURE_STORAGE_PREFIX + key),
    setItem: async (key, value) => store.setItem(SECURE_STORAGE_PREFIX + key, value),
    removeItem: async key => store.removeItem(SECURE_STORAGE_PREFIX + key),
  };
}
