import {useEffect, useState} from 'react';

import {SECOND_MS, type EpochMs} from 'domain/time';
import type {Clock} from 'src/device/clock';

export function useClockTime(clock: Clock): EpochMs {
  const [time, setTime] = useState(clock.now());
  useEffect(() => clock.scheduleInterval(SECOND_MS, () => setTime(clock.now())), [clock]);
  return time;
}
