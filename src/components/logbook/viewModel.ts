import {formatCount} from 'domain/format/numbers';
import type {LogbookEntry} from 'src/sync/logbook/overlayLogbook';
import type {QueueState} from 'src/sync/syncQueue';
import type {Tone} from 'src/theme';

export interface EntryStatus {
  /** Null while the entry waits in the queue. */
  badge: {label: string; tone: Tone} | null;
  /** The share of the entry's bytes that is sent, while one of its files is on its way. */
  sentRatio: number | null;
}

function sumBytes(files: readonly {sizeBytes: number}[]): number {
  return files.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);
}

export function getEntryStatus(
  {syncState, attachments}: LogbookEntry,
  progress: QueueState<unknown>['progress'],
): EntryStatus {
  const current = progress && attachments.find(({upload}) => upload?.itemId === progress.itemId);
  if (current) {
    const uploadedFiles = attachments.filter(({uploaded}) => uploaded);
    return {
      badge: {label: `Uploading ${attachments.indexOf(current) + 1} of ${attachments.length}`, tone: 'info'},
      sentRatio: (sumBytes(uploadedFiles) + current.sizeBytes * progress.sentRatio) / sumBytes(attachments),
    };
  }
  if (syncState !== 'synced') {
    return {badge: null, sentRatio: null};
  }
  const missingCount = attachments.filter(({uploaded}) => !uploaded).length;
  return missingCount > 0
    ? {badge: {label: `${formatCount(missingCount, 'file')} to come`, tone: 'neutral'}, sentRatio: null}
    : {badge: {label: 'Synced', tone: 'ok'}, sentRatio: null};
}

export const MEDIA_LABELS = {photo: 'Photo', video: 'Video'} as const;

/** "0:42" */
export function formatVideoLength(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(Math.floor(durationSec % 60)).padStart(2, '0')}`;
}
