import {useCallback} from 'react';

import type {Asset} from 'domain/assets/types';
import {observeAsset, observeSiteAssets} from 'src/networking/assets';

import {useLiveDocument, useLiveList, type LiveData} from './useLiveData';

/** Every asset of the site, components included. */
export function useSiteAssets(siteId: string): LiveData<Asset[]> {
  return useLiveList<Asset>(
    'assets',
    siteId,
    useCallback((backend, observer) => observeSiteAssets(backend, siteId, observer), [siteId]),
  );
}

export function useAsset(assetId: string): LiveData<Asset | null> {
  return useLiveDocument<Asset>(
    'assets',
    assetId,
    useCallback((backend, observer) => observeAsset(backend, assetId, observer), [assetId]),
  );
}
