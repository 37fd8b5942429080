import type {LogEntry, Media, SyncState} from 'domain/logbook/types';
import type {Operation} from 'src/sync/operations';
import {findBlockingItem, type QueueItem} from 'src/sync/queueItem';
import type {QueueState} from 'src/sync/syncQueue';

import type {MediaCopy} from './mediaFiles';

export interface Attachment extends Media {
  /** Set while this phone has yet to upload the file. */
  upload: {itemId: string; copy: MediaCopy} | null;
}

export interface LogbookEntry extends LogEntry {
  attachments: Attachment[];
  syncState: SyncState;
  /** The failed items that keep the entry or its files on the phone. */
  blockingItems: QueueItem<Operation>[];
}

interface ServerLogbook {
  visitId: string;
  entries: readonly LogEntry[];
  mediaRecords: readonly Media[];
}

function getEntryId({operation}: QueueItem<Operation>): string | undefined {
  switch (operation.kind) {
    case 'logEntry':
      return operation.entry.id;
    case 'mediaUpload':
      return operation.media.logEntryId;
    default:
      return undefined;
  }
}

/** Returns the visit's entries, newest first, with what this phone has queued or just sent applied to them. */
export function overlayLogbook(
  {visitId, entries, mediaRecords}: ServerLogbook,
  {items, sentItems}: Pick<QueueState<Operation>, 'items' | 'sentItems'>,
): LogbookEntry[] {
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  const attachmentsById = new Map<string, Attachment>(
    mediaRecords.map(media => [media.id, {...media, upload: null}]),
  );
  for (const item of [...sentItems, ...items]) {
    const {operation} = item;
    if (operation.kind === 'logEntry' && operation.entry.visitId === visitId) {
      entriesById.set(operation.entry.id, operation.entry);
    } else if (operation.kind === 'mediaUpload') {
      const upload = items.includes(item) ? {itemId: item.id, copy: operation.copy} : null;
      attachmentsById.set(operation.media.id, {...operation.media, uploaded: upload === null, upload});
    } else if (operation.kind === 'mediaRemoval') {
      attachmentsById.delete(operation.media.id);
    }
  }

  const attachments = [...attachmentsById.values()].sort((first, second) => first.index - second.index);
  return [...entriesById.values()]
    .map((entry): LogbookEntry => {
      const unsentItems = items.filter(item => getEntryId(item) === entry.id);
      const blockingItems = unsentItems.flatMap(item => findBlockingItem(items, item) ?? []);
      return {
        ...entry,
        attachments: attachments.filter(({logEntryId}) => logEntryId === entry.id),
        syncState: blockingItems.length > 0 ? 'failed' : unsentItems.length > 0 ? 'pending' : 'synced',
        blockingItems,
      };
    })
    .filter(entry => entry.text !== '' || entry.attachments.length > 0)
    .sort((first, second) => second.createdAt - first.createdAt);
}
