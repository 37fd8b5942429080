import {useMemo} from 'react';

import type {Asset} from 'domain/assets/types';
import type {Note} from 'domain/notebooks/types';
import type {Site} from 'domain/sites/types';

import {useSiteAssets} from './useAssets';
import type {LiveData} from './useLiveData';
import {useSiteNotes} from './useNotebook';
import {useSite} from './useSites';

export interface SiteNotebooks {
  site: Site;
  assets: Asset[];
  notes: Note[];
}

/** `data` is null when the site has been deleted. */
export function useSiteNotebooks(siteId: string): LiveData<SiteNotebooks | null> {
  const {data: site} = useSite(siteId);
  const {data: assets} = useSiteAssets(siteId);
  const source = useSiteNotes(siteId);
  const notes = source.data;
  const data = useMemo(() => site && assets && notes && {site, assets, notes}, [site, assets, notes]);
  return {...source, data};
}
