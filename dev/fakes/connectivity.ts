import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Connectivity} from 'src/device/connectivity';

export interface FakeConnectivity extends Connectivity {
  state: StoreApi<{isOnline: boolean}>;
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(isInitiallyOnline = true): FakeConnectivity {
  const state = createStore(() => ({isOnline: isInitiallyOnline}));
  return {
    state,
    isOnline: () => state.getState().isOnline,
    subscribe: onChange => state.subscribe(({isOnline}) => onChange(isOnline)),
    setOnline(isOnline) {
      if (isOnline !== state.getState().isOnline) {
        state.setState({isOnline});
      }
    },
  };
}
