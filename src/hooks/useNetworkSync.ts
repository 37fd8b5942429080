import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {MINUTE_MS, type EpochMs} from 'domain/time';
import {useDevice} from 'src/device';
import {reconnectFirestore, setNetworkEnabled, useBackend} from 'src/networking/backend';

import {useIsOnline} from './useIsOnline';

/** After this long in the background, the system may have closed Firestore's streams without an error. */
const RECONNECT_THRESHOLD_MS = MINUTE_MS;

/** Tells Firestore and react-query when the phone is online and the app is in the foreground. Mounted once. */
export function useNetworkSync(): void {
  const backend = useBackend();
  const {clock, connectivity} = useDevice();
  const isOnline = useIsOnline();

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    void setNetworkEnabled(backend, isOnline);
  }, [backend, isOnline]);

  useEffect(() => {
    let backgroundSince: EpochMs | null = null;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        backgroundSince = clock.now();
      } else if (state === 'active' && backgroundSince !== null) {
        if (clock.now() - backgroundSince >= RECONNECT_THRESHOLD_MS && connectivity.isOnline()) {
          void reconnectFirestore(backend);
        }
        backgroundSince = null;
      }
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, [backend, clock, connectivity]);
}
