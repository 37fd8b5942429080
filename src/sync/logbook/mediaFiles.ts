import type {MediaProperties} from 'domain/logbook/media';
import type {Media, MediaKind} from 'domain/logbook/types';
import type {CapturedMedia} from 'src/device/camera';
import type {FileSystem} from 'src/device/files';
import {createId} from 'src/utils/ids';

/** iOS plays a local video only if its name has a known extension. */
const EXTENSIONS: Record<MediaKind, string> = {photo: 'jpg', video: 'mp4'};

/** The app's own copy of a photo or video, which stays until the server has it. */
export interface MediaCopy extends MediaProperties {
  /** Within the `documents` location. */
  path: string;
  contentType: string;
}

export function getCopyUri(files: FileSystem, {path}: MediaCopy): string {
  return files.getUri('documents', path);
}

/** Where the phone may hold a file that the server has. */
export function getCachedMediaUri(files: FileSystem, {visitId, id, kind}: Media): string {
  return files.getUri('cache', `logbook/${visitId}/${id}.${EXTENSIONS[kind]}`);
}

/** Moves the camera's temporary file out of the directory that the system may empty. */
export async function createMediaCopy(
  files: FileSystem,
  userId: string,
  {uri, kind, sizeBytes, durationSec, contentType}: CapturedMedia,
): Promise<MediaCopy> {
  const path = `queue/${userId}/media/${createId()}.${EXTENSIONS[kind]}`;
  const copy = {path, kind, sizeBytes, durationSec, contentType};
  await files.copy(uri, getCopyUri(files, copy));
  await files.remove(uri);
  return copy;
}

export function removeMediaCopy(files: FileSystem, copy: MediaCopy): void {
  files.remove(getCopyUri(files, copy)).catch(error => console.error(`Failed to remove ${copy.path}`, error));
}
