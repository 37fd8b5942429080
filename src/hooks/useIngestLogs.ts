import {useCallback} from 'react';

import type {Channel} from 'domain/channels/types';
import type {Rejection} from 'domain/ingest/rejections';
import type {IngestLogName} from 'domain/ingest/types';
import {observeIngestLog} from 'src/networking/ingestLogs';

import {useLiveDocument, type LiveData} from './useLiveData';

/** Only managers may read it. The listener never reports null. */
function useIngestLog<Item>(siteId: string, name: IngestLogName): LiveData<Item[] | null> {
  return useLiveDocument<Item[]>(
    `ingestLogs-${name}`,
    siteId,
    useCallback((backend, observer) => observeIngestLog(backend, siteId, name, observer), [siteId, name]),
  );
}

export function useChannels(siteId: string): LiveData<Channel[] | null> {
  return useIngestLog(siteId, 'channels');
}

export function useRejections(siteId: string): LiveData<Rejection[] | null> {
  return useIngestLog(siteId, 'rejections');
}
