import {buildMedia} from 'domain/logbook/media';
import type {LogEntry, Media} from 'domain/logbook/types';
import type {Operation} from 'src/sync/operations';
import type {SyncQueue} from 'src/sync/syncQueue';
import {getVisitScope} from 'src/sync/visits/visitOutbox';
import {createId} from 'src/utils/ids';

import type {MediaCopy} from './mediaFiles';

interface VisitLabel {
  orgId: string;
  siteName: string;
}

function getEntryScope(visitId: string, entryId: string): string {
  return `${getVisitScope(visitId)}/entry/${entryId}`;
}

function getMediaScope({visitId, logEntryId, id}: Media): string {
  return `${getEntryScope(visitId, logEntryId)}/media/${id}`;
}

/** Each file is an item of its own, so that one that fails holds back neither the text nor the other files. */
export function enqueueLogEntry(
  queue: SyncQueue<Operation>,
  {orgId, siteName}: VisitLabel,
  entry: LogEntry,
  copies: readonly MediaCopy[],
): void {
  const mediaRecords = copies.map((copy, index) => buildMedia(orgId, entry, index, copy));
  queue.enqueue({
    id: createId(),
    orgId,
    scope: getEntryScope(entry.visitId, entry.id),
    operation: {kind: 'logEntry', siteName, entry, mediaRecords},
  });
  for (const media of mediaRecords) {
    queue.enqueue({
      id: createId(),
      orgId,
      scope: getMediaScope(media),
      operation: {kind: 'mediaUpload', siteName, media, copy: copies[media.index]},
    });
  }
}

export function enqueueMediaRemoval(
  queue: SyncQueue<Operation>,
  {orgId, siteName}: VisitLabel,
  media: Media,
): void {
  queue.enqueue({
    id: createId(),
    orgId,
    scope: getMediaScope(media),
    operation: {kind: 'mediaRemoval', siteName, media},
  });
}
