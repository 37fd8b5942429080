import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {Connectivity} from 'src/device/connectivity';

export function createConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // On iOS, NetInfo would otherwise poll a Google address, which some site networks block.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    // `isConnected` is null while the state is unknown.
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(onChange => onChange(isConnected));
    }
  });
  // NetInfo reports no change that happened while the app was suspended.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };
}
