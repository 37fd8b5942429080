import {useEffect, useState} from 'react';

import type {EpochMs} from 'domain/time';
import {useDevice} from 'src/device';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs: number): EpochMs {
  const {clock} = useDevice();
  const [, setTickCount] = useState(0);
  useEffect(
    () => clock.scheduleInterval(intervalMs, () => setTickCount(count => count + 1)),
    [clock, intervalMs],
  );
  return clock.now();
}
