import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {setNetworkEnabled, useBackend} from 'src/networking/backend';

import {useIsOnline} from './useIsOnline';

/** Tells Firestore and react-query when the phone is online and the app is in the foreground. Mounted once. */
export function useNetworkSync(): void {
  const backend = useBackend();
  const isOnline = useIsOnline();

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    void setNetworkEnabled(backend, isOnline);
  }, [backend, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
