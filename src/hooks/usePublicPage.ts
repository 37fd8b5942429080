import {useCallback} from 'react';

import type {PublicPage} from 'domain/publicPages/types';
import {observePublicPage} from 'src/networking/publicPages';

import {useLiveDocument, type LiveData} from './useLiveData';

/** Only managers may read it. The data is null until its settings are first saved. */
export function usePublicPage(siteId: string): LiveData<PublicPage | null> {
  return useLiveDocument<PublicPage>(
    'publicPages',
    siteId,
    useCallback((backend, observer) => observePublicPage(backend, siteId, observer), [siteId]),
  );
}
