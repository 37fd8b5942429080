import {useCallback, useContext, useEffect, useMemo, useState} from 'react';

import type {EpochMs} from 'domain/time';
import {useDevice} from 'src/device';
import type {Observer} from 'src/networking/observe';
import type {OrganisationBackend} from 'src/networking/paths';
import type {Cached, DocumentCache, Identified} from 'src/store/documentCache';
import type {Unsubscribe} from 'src/types/common';
import type {AppError} from 'src/utils/appError';

import {useOrganisation} from './useOrganisation';
import {SessionStoreContext} from './useSession';

export interface LiveData<Data> {
  /** The cached value on the first render; undefined while neither the cache nor the server has one. */
  data: Data | undefined;
  /** When the server last confirmed `data`. */
  updatedAt: EpochMs | undefined;
  /** True while `data` follows the server. */
  isConnected: boolean;
  error: AppError | null;
  /** Subscribes again. */
  refresh(): void;
}

/** Callers memoise it: a new function subscribes again. */
export type Subscribe<Data> = (backend: OrganisationBackend, observer: Observer<Data>) => Unsubscribe;

interface LiveSource<Data> {
  subscribe: Subscribe<Data>;
  read(cache: DocumentCache): Cached<Data> | undefined;
  write(cache: DocumentCache, value: Cached<Data>, previousData: Data | undefined): void;
}

type LiveState<Data> = Omit<LiveData<Data>, 'refresh'>;

function useLiveSource<Data>(source: LiveSource<Data>): LiveData<Data> {
  const {backend, cache} = useOrganisation();
  const {clock} = useDevice();
  const sessionStore = useContext(SessionStoreContext);
  const [refreshCount, setRefreshCount] = useState(0);
  const cachedState = useMemo((): LiveState<Data> => {
    const cached = source.read(cache);
    return {data: cached?.data, updatedAt: cached?.updatedAt, isConnected: false, error: null};
  }, [source, cache]);
  // A state that was derived from another `cachedState` belongs to an earlier source, and is ignored.
  const [latest, setLatest] = useState({origin: cachedState, state: cachedState});

  useEffect(() => {
    let previousData: Data | undefined;
    const updateState = (change: Partial<LiveState<Data>>): void =>
      setLatest(({origin, state}) => ({
        origin: cachedState,
        state: {...(origin === cachedState ? state : cachedState), ...change},
      }));
    return source.subscribe(backend, {
      onData(data) {
        const value = {data, updatedAt: clock.now()};
        source.write(cache, value, previousData);
        previousData = data;
        updateState({...value, isConnected: true, error: null});
      },
      onDisconnect: () => updateState({isConnected: false}),
      onError(error) {
        updateState({isConnected: false, error});
        if (error.kind === 'permission-denied') {
          // The cached data must not stay on the phone if the user has been removed or demoted.
          sessionStore?.getState().reloadMemberships();
        }
      },
    });
  }, [source, backend, cache, clock, sessionStore, cachedState, refreshCount]);

  const refresh = useCallback(() => setRefreshCount(count => count + 1), []);
  const state = latest.origin === cachedState ? latest.state : cachedState;
  return useMemo(() => ({...state, refresh}), [state, refresh]);
}

/** Follows a query, and keeps its result on the phone as the list `listKey` of `collection`. */
export function useLiveList<Document extends Identified>(
  collection: string,
  listKey: string,
  subscribe: Subscribe<Document[]>,
): LiveData<Document[]> {
  const source = useMemo(
    (): LiveSource<Document[]> => ({
      subscribe,
      read: cache => cache.readList(collection, listKey),
      write: (cache, value, previousData) => cache.writeList(collection, listKey, value, previousData),
    }),
    [collection, listKey, subscribe],
  );
  return useLiveSource(source);
}

/** Follows a document, and keeps it on the phone. `data` is null when the document does not exist. */
export function useLiveDocument<Document extends object>(
  collection: string,
  id: string,
  subscribe: Subscribe<Document | null>,
): LiveData<Document | null> {
  const source = useMemo(
    (): LiveSource<Document | null> => ({
      subscribe,
      read: cache => cache.readDocument(collection, id),
      write: (cache, {data, updatedAt}) => cache.writeDocument(collection, id, data, updatedAt),
    }),
    [collection, id, subscribe],
  );
  return useLiveSource(source);
}
