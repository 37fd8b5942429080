import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo} from 'react';

import {useDevice} from 'src/device';
import {toAppError} from 'src/networking/errors';
import type {Cached} from 'src/store/documentCache';

import {useIsOnline} from './useIsOnline';
import type {LiveData} from './useLiveData';
import {useOrganisation} from './useOrganisation';

export interface QueryData<Data> extends LiveData<Data> {
  isLoading: boolean;
  /** True while `data` is still the result of the previous key. */
  isPlaceholder: boolean;
}

interface CachedQuery<Data> {
  collection: string;
  /** Where the result is kept on the phone. Results that share an `id` replace each other there. */
  id: string;
  /** With `id`, it identifies the result. */
  variant?: string;
  /** The result must be plain JSON. */
  load(): Promise<Data>;
}

/** Reads once, keeps the last result for offline use, and reads again when the connection returns. */
export function useCachedQuery<Data>({
  collection,
  id,
  variant = '',
  load,
}: CachedQuery<Data>): QueryData<Data> {
  const {cache} = useOrganisation();
  const {clock} = useDevice();
  const isOnline = useIsOnline();

  const cached = useMemo((): Cached<Data> | undefined => {
    const entry = cache.readDocument<{variant: string; result: Data}>(collection, id);
    return entry?.data.variant === variant
      ? {data: entry.data.result, updatedAt: entry.updatedAt}
      : undefined;
  }, [cache, collection, id, variant]);

  const query = useQuery({
    queryKey: [collection, id, variant],
    queryFn: async (): Promise<Cached<Data>> => ({data: await load(), updatedAt: clock.now()}),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const loaded = query.isPlaceholderData ? undefined : query.data;

  useEffect(() => {
    if (loaded) {
      cache.writeDocument(collection, id, {variant, result: loaded.data}, loaded.updatedAt);
    }
  }, [cache, collection, id, variant, loaded]);

  const {refetch, isFetching, error} = query;
  const refresh = useCallback(() => void refetch(), [refetch]);
  const placeholder = isOnline ? query.data : undefined;
  const result = loaded ?? cached ?? placeholder;
  const isPlaceholder = result !== undefined && (loaded ?? cached) === undefined;
  // A request on a stalled connection neither resolves nor fails, so a first load counts as connecting.
  const isConnected = isOnline && !(isFetching && (loaded ?? cached) === undefined);

  return useMemo(
    () => ({
      data: result?.data,
      updatedAt: result?.updatedAt,
      isConnected,
      error: error && toAppError(error),
      isLoading: isFetching,
      isPlaceholder,
      refresh,
    }),
    [result, isConnected, error, isFetching, isPlaceholder, refresh],
  );
}
