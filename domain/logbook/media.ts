import {buildMediaKey, MAX_UPLOAD_BYTES} from 'domain/media/keys';

import type {LogEntry, Media} from './types';

export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_MEDIA_PER_ENTRY = 20;

export type MediaProperties = Pick<Media, 'kind' | 'sizeBytes' | 'durationSec'>;

export function buildMedia(
  orgId: string,
  {id: logEntryId, visitId}: LogEntry,
  index: number,
  {kind, sizeBytes, durationSec}: MediaProperties,
): Media {
  const id = `${logEntryId}_${index}`;
  const storageKey = buildMediaKey({area: 'logbook', orgId, segments: [visitId, id]});
  return {id, visitId, logEntryId, index, kind, storageKey, sizeBytes, durationSec, uploaded: false};
}

/** Returns why the file cannot be attached, in the user's words, or null when it can. */
export function findMediaRefusal({kind, sizeBytes, durationSec}: MediaProperties): string | null {
  if (durationSec !== null && durationSec > MAX_VIDEO_DURATION_SEC) {
    return `That video is ${durationSec} seconds long. The limit is ${MAX_VIDEO_DURATION_SEC} seconds.`;
  }
  if (sizeBytes > MAX_UPLOAD_BYTES) {
    // Rounded up, so that a file just over the limit does not read as equal to it.
    const sizeMb = Math.ceil(sizeBytes / 1e5) / 10;
    return `That ${kind} is ${sizeMb} MB. The limit is ${MAX_UPLOAD_BYTES / 1e6} MB.`;
  }
  return sizeBytes === 0 ? `That ${kind} is empty. Try again.` : null;
}
