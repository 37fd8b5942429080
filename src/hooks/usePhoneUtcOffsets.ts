import {useMemo} from 'react';

import type {UtcOffsets} from 'domain/time';
import {useDevice} from 'src/device';

/** The phone's current offset in the form that the date functions take, for times that belong to no site. */
export function usePhoneUtcOffsets(): UtcOffsets {
  const offsetMin = useDevice().clock.getUtcOffsetMin();
  return useMemo(() => [{from: 0, offsetMin}], [offsetMin]);
}
