import type {LogEntry, Media} from 'domain/logbook/types';
import type {FileSystem} from 'src/device/files';
import {createLogEntry, isMediaUploaded} from 'src/networking/logbook';
import {createMediaStore} from 'src/networking/media';
import type {OrganisationBackend} from 'src/networking/paths';
import {AppError} from 'src/utils/appError';

import {getCachedMediaUri, getCopyUri, type MediaCopy} from './mediaFiles';

export type LogbookOperation = {siteName: string} & (
  | {kind: 'logEntry'; entry: LogEntry; mediaRecords: Media[]}
  | {kind: 'mediaUpload'; media: Media; copy: MediaCopy}
  | {kind: 'mediaRemoval'; media: Media}
);

async function uploadMedia(
  backend: OrganisationBackend,
  files: FileSystem,
  {media, copy}: {media: Media; copy: MediaCopy},
  onProgress: (sentRatio: number) => void,
): Promise<void> {
  const uri = getCopyUri(files, copy);
  if (!(await files.exists(uri))) {
    // An earlier attempt may have removed the copy, and ended before the queue recorded its success.
    if (await isMediaUploaded(backend, media)) {
      return;
    }
    throw new AppError('refused', `This ${media.kind} is no longer on this phone.`);
  }
  const file = {uri, name: media.id, contentType: copy.contentType, sizeBytes: copy.sizeBytes};
  await createMediaStore(backend, files).put(media.storageKey, file, onProgress);
  // The cached file only saves a download, so a full disk must not fail the upload.
  await files
    .copy(uri, getCachedMediaUri(files, media))
    .catch(error => console.warn(`Failed to cache media ${media.id}`, error));
  await files.remove(uri);
}

export async function sendLogbookOperation(
  backend: OrganisationBackend,
  files: FileSystem,
  operation: LogbookOperation,
  onProgress: (sentRatio: number) => void,
): Promise<void> {
  switch (operation.kind) {
    case 'logEntry':
      return createLogEntry(backend, operation.entry, operation.mediaRecords);
    case 'mediaUpload':
      return uploadMedia(backend, files, operation, onProgress);
    case 'mediaRemoval':
      await createMediaStore(backend, files).remove(operation.media.storageKey);
      return files.remove(getCachedMediaUri(files, operation.media));
  }
}
