import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useDevice} from 'src/device';
import type {PermissionName, PermissionStatus} from 'src/device/permissions';

export interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  request(): Promise<PermissionStatus>;
}

/** Reads the status again when the user returns to the app, as from the phone's settings. */
export function usePermission(name: PermissionName): Permission {
  const {permissions} = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    void permissions.getStatus(name).then(setStatus);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void permissions.getStatus(name).then(setStatus);
      }
    });
    return () => subscription.remove();
  }, [permissions, name]);

  const request = useCallback(async () => {
    const answer = await permissions.request(name);
    setStatus(answer);
    return answer;
  }, [permissions, name]);

  return {status, request};
}
