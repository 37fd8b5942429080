import {useCallback, useSyncExternalStore} from 'react';

import {useDevice} from 'src/device';

export function useIsOnline(): boolean {
  const {connectivity} = useDevice();
  const subscribe = useCallback((onChange: () => void) => connectivity.subscribe(onChange), [connectivity]);
  return useSyncExternalStore(subscribe, () => connectivity.isOnline());
}
