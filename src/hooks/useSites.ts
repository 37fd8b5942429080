import {useCallback} from 'react';

import type {Site} from 'domain/sites/types';
import {observeSite, observeSites} from 'src/networking/sites';

import {useLiveDocument, useLiveList, type LiveData} from './useLiveData';

export function useSites(): LiveData<Site[]> {
  return useLiveList('sites', 'all', observeSites);
}

export function useSite(siteId: string): LiveData<Site | null> {
  return useLiveDocument<Site>(
    'sites',
    siteId,
    useCallback((backend, observer) => observeSite(backend, siteId, observer), [siteId]),
  );
}
