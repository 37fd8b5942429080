import {SECOND_MS} from 'domain/time';
import type {DataTime} from 'src/utils/freshness';

import type {LiveData} from './useLiveData';
import {useNow} from './useNow';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Renders again often enough to keep an age such as "20 s ago" true. */
export function useDataTime({isConnected, updatedAt}: LiveData<unknown>): DataTime {
  const now = useNow(REFRESH_INTERVAL_MS);
  return {now, isConnected, asOf: isConnected ? now : (updatedAt ?? now)};
}
