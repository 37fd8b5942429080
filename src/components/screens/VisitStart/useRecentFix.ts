import {useEffect, useState} from 'react';

import {isRecent} from 'domain/visits/checkIn';
import type {LocationFix} from 'domain/visits/locationFix';
import {useDevice} from 'src/device';

export function useRecentFix(isEnabled: boolean): LocationFix | null {
  const {clock, location} = useDevice();
  const [fix, setFix] = useState<LocationFix | null>(null);
  useEffect(() => (isEnabled ? location.watchFixes(setFix) : undefined), [location, isEnabled]);
  return isEnabled && fix !== null && isRecent(fix, clock.now()) ? fix : null;
}
