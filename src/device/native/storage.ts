import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage, SecureStorage} from 'src/device/storage';

export function createStorage(id: string): KeyValueStorage {
  // By default MMKV discards the whole file after a failed checksum, and with it the unsent queue.
  return createMMKV({id, recoveryStrategy: 'recover-on-error'});
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials === false ? null : credentials.password;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      // A visit refreshes the session's token while the screen is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
