import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

import type {AppearanceState, AppearanceStore} from 'src/store/appearanceStore';

export const AppearanceStoreContext = createContext<AppearanceStore | null>(null);

export function useAppearance(): AppearanceState {
  const store = useContext(AppearanceStoreContext);
  if (store === null) {
    throw new Error('useAppearance requires an AppearanceStoreContext provider');
  }
  return useStore(store);
}
