import {useCallback} from 'react';

import type {IngestKey} from 'domain/ingest/types';
import {observeSiteKeys} from 'src/networking/ingestKeys';

import {useLiveList, type LiveData} from './useLiveData';

/** Only managers may read them. */
export function useIngestKeys(siteId: string): LiveData<IngestKey[]> {
  return useLiveList<IngestKey>(
    'ingestKeys',
    siteId,
    useCallback((backend, observer) => observeSiteKeys(backend, siteId, observer), [siteId]),
  );
}
