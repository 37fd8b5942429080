import {useState} from 'react';

import type {Coordinates} from 'domain/sites/types';
import {useDevice} from 'src/device';

/** A fix that is less accurate than this could put the pin on another property. */
const MAX_ACCURACY_M = 100;

export type LocateStatus = 'idle' | 'locating' | 'denied' | 'unavailable' | 'approximate';

/** Asks for the location permission when `requestPosition` is called, then reports one fix. */
export function useCurrentPosition(onPosition: (position: Coordinates) => void): {
  status: LocateStatus;
  requestPosition: () => Promise<void>;
} {
  const {location, permissions} = useDevice();
  const [status, setStatus] = useState<LocateStatus>('idle');

  async function requestPosition(): Promise<void> {
    setStatus('locating');
    try {
      if ((await permissions.request('location')) !== 'granted') {
        setStatus('denied');
        return;
      }
      const fix = await location.getCurrentFix();
      onPosition(fix);
      setStatus(fix.accuracyM > MAX_ACCURACY_M ? 'approximate' : 'idle');
    } catch {
      setStatus('unavailable');
    }
  }

  return {status, requestPosition};
}
