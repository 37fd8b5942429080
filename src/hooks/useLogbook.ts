import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import type {LogEntry, Media} from 'domain/logbook/types';
import {useDevice} from 'src/device';
import {observeLogEntries, observeMedia} from 'src/networking/logbook';
import {EntryDraftStorage} from 'src/sync/logbook/entryDraft';
import {getCachedMediaUri, getCopyUri} from 'src/sync/logbook/mediaFiles';
import {overlayLogbook, type Attachment, type LogbookEntry} from 'src/sync/logbook/overlayLogbook';

import {useIsOnline} from './useIsOnline';
import {useLiveList, type LiveData} from './useLiveData';
import {useMediaStore} from './useMediaStore';
import {useOrganisation} from './useOrganisation';
import {useQueueState} from './useQueue';

/** The visit's entries, newest first, including those that are still on this phone. */
export function useLogbook(visitId: string): LiveData<LogbookEntry[]> {
  const source = useLiveList<LogEntry>(
    'logEntries',
    visitId,
    useCallback((backend, observer) => observeLogEntries(backend, visitId, observer), [visitId]),
  );
  const {data: mediaRecords} = useLiveList<Media>(
    'media',
    visitId,
    useCallback((backend, observer) => observeMedia(backend, visitId, observer), [visitId]),
  );
  const items = useQueueState(state => state.items);
  const sentItems = useQueueState(state => state.sentItems);

  const data = useMemo(() => {
    const logbook = {visitId, entries: source.data ?? [], mediaRecords: mediaRecords ?? []};
    const entries = overlayLogbook(logbook, {items, sentItems});
    return entries.length > 0 || (source.data && mediaRecords) ? entries : undefined;
  }, [visitId, source.data, mediaRecords, items, sentItems]);
  return {...source, data};
}

export function useEntryDraftStorage(visitId: string): EntryDraftStorage {
  const {storage} = useDevice();
  const {userId} = useOrganisation().member;
  return useMemo(() => new EntryDraftStorage(storage, userId, visitId), [storage, userId, visitId]);
}

/**
 * Resolves to where the file can be shown from: the phone if it has it, or else the server. A photo is
 * downloaded, so that it shows offline later, and a video is streamed. Null means that it is out of reach.
 */
export function useAttachmentUri(attachment: Attachment): UseQueryResult<string | null> {
  const {files} = useDevice();
  const mediaStore = useMediaStore();
  const {id, kind, storageKey, upload, uploaded} = attachment;
  const canFetch = useIsOnline() && uploaded;

  async function resolveUri(): Promise<string | null> {
    const cachedUri = getCachedMediaUri(files, attachment);
    for (const uri of upload ? [getCopyUri(files, upload.copy), cachedUri] : [cachedUri]) {
      if (await files.exists(uri)) {
        return uri;
      }
    }
    if (!canFetch) {
      return null;
    }
    const url = await mediaStore.getUrl(storageKey);
    if (kind === 'video') {
      return url;
    }
    await files.download(url, cachedUri);
    return cachedUri;
  }

  return useQuery({
    queryKey: ['attachmentUri', id, upload?.itemId, canFetch],
    queryFn: resolveUri,
    networkMode: 'always',
    placeholderData: keepPreviousData,
    // A signed URL expires and the system may empty the cache, so no result outlasts its screen.
    gcTime: 0,
  });
}
