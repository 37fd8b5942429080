import {useCallback, useMemo} from 'react';

import type {Asset} from 'domain/assets/types';
import type {Note} from 'domain/notebooks/types';
import type {Site} from 'domain/sites/types';
import {observeSiteNotes} from 'src/networking/notebooks';
import {overlayNotebook, type Notebook} from 'src/sync/notebooks/overlayNotebook';

import {useHasFieldRole} from './useHasFieldRole';
import {useLiveList, type LiveData, type Subscribe} from './useLiveData';
import {useOrganisation} from './useOrganisation';
import {useQueueState} from './useQueue';

/** As `useLiveList`, for a collection that viewers cannot read. For them it is an empty list. */
export function useFieldRoleList<Document extends {id: string}>(
  collection: string,
  listKey: string,
  subscribe: Subscribe<Document[]>,
): LiveData<Document[]> {
  const hasFieldRole = useHasFieldRole();
  const source = useLiveList<Document>(
    collection,
    listKey,
    useCallback(
      (backend, observer) => (hasFieldRole ? subscribe(backend, observer) : () => undefined),
      [hasFieldRole, subscribe],
    ),
  );
  return useMemo(() => (hasFieldRole ? source : {...source, data: []}), [hasFieldRole, source]);
}

/** The notes of every asset of the site, with the access notes if the user may read them. */
export function useSiteNotes(siteId: string): LiveData<Note[]> {
  const source = useLiveList<Note>(
    'notes',
    siteId,
    useCallback((backend, observer) => observeSiteNotes(backend, 'notes', siteId, observer), [siteId]),
  );
  const accessSource = useFieldRoleList<Note>(
    'accessNotes',
    siteId,
    useCallback((backend, observer) => observeSiteNotes(backend, 'accessNotes', siteId, observer), [siteId]),
  );
  return useMemo(
    () => ({
      ...source,
      data: source.data && accessSource.data && [...source.data, ...accessSource.data],
      error: source.error ?? accessSource.error,
      refresh: () => [source, accessSource].forEach(({refresh}) => refresh()),
    }),
    [source, accessSource],
  );
}

/** Returns a function that builds an asset's notebook, with the edits that are still on this phone. */
export function useNotebookBuilder(): (site: Site, asset: Asset, siteNotes: Note[]) => Notebook {
  const {member} = useOrganisation();
  const items = useQueueState(state => state.items);
  const sentItems = useQueueState(state => state.sentItems);
  return (site, asset, siteNotes) => overlayNotebook({site, asset, siteNotes}, member, {items, sentItems});
}
