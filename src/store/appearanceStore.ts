import {createStore, type StoreApi} from 'zustand/vanilla';

import type {KeyValueStorage} from 'src/device/storage';
import type {ThemePreference} from 'src/theme';

export const APPEARANCE_STORAGE_KEY = 'appearance';

export interface AppearanceState {
  preference: ThemePreference;
  setPreference(preference: ThemePreference): void;
}

export type AppearanceStore = StoreApi<AppearanceState>;

/** The preference belongs to the phone, not to an account. */
export function createAppearanceStore(storage: KeyValueStorage): AppearanceStore {
  return createStore(set => ({
    preference: (storage.getString(APPEARANCE_STORAGE_KEY) as ThemePreference | undefined) ?? 'system',
    setPreference(preference) {
      storage.set(APPEARANCE_STORAGE_KEY, preference);
      set({preference});
    },
  }));
}
