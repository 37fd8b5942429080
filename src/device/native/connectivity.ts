import NetInfo from '@react-native-community/netinfo';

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

  return {
    isOnline: () => isOnline,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };
}
