import {useCallback} from 'react';

import type {MeterReading} from 'domain/meters/meterReadings';
import {observeMeterReadings} from 'src/networking/readings';

import {useLiveDocument, type LiveData} from './useLiveData';

/** The latest readings of an asset that is read by hand, newest first. The listener never reports null. */
export function useMeterReadings(assetId: string): LiveData<MeterReading[] | null> {
  return useLiveDocument<MeterReading[]>(
    'meterReadings',
    assetId,
    useCallback((backend, observer) => observeMeterReadings(backend, assetId, observer), [assetId]),
  );
}
