import * as RNFS from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';

import {MINUTE_MS} from 'domain/time';
import type {FileSystem, LocalFile} from 'src/device/files';
import {createId} from 'src/utils/ids';

const FILE_SCHEME = 'file://';
const TRANSFER_TIMEOUT_MS = MINUTE_MS;
const PROGRESS_INTERVAL_MS = 250;

/** Subdirectories, so that removing a whole location spares the files of MMKV and other libraries. */
const DIRECTORIES = {
  documents: `${RNFS.DocumentDirectoryPath}/fieldwatt`,
  cache: `${RNFS.CachesDirectoryPath}/fieldwatt`,
};

/** The libraries take paths, and do not decode a URI. */
function toPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

async function removePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Writes beside `uri` and then renames, so that an interrupted write leaves no truncated file at `uri`. */
async function replaceFile(uri: string, writeTo: (path: string) => Promise<void>): Promise<void> {
  const path = toPath(uri);
  const partialPath = `${path}.partial`;
  await RNFS.mkdir(path.slice(0, path.lastIndexOf('/')));
  // On iOS, copying and moving fail when the destination exists.
  await removePath(partialPath);
  await writeTo(partialPath);
  await removePath(path);
  await RNFS.moveFile(partialPath, path);
}

export const files: FileSystem = {
  getUri: (location, path) =>
    FILE_SCHEME + `${DIRECTORIES[location]}/${path}`.split('/').map(encodeURIComponent).join('/'),
  exists: uri => RNFS.exists(toPath(uri)),
  copy: (sourceUri, destinationUri) =>
    replaceFile(destinationUri, path => RNFS.copyFile(toPath(sourceUri), path)),
  write: (uri, content, encoding) => replaceFile(uri, path => RNFS.writeFile(path, content, encoding)),
  download: (url, destinationUri) =>
    replaceFile(destinationUri, async path => {
      const {statusCode} = await RNFS.downloadFile({
        fromUrl: url,
        toFile: path,
        cacheable: false,
        connectionTimeout: TRANSFER_TIMEOUT_MS,
        readTimeout: TRANSFER_TIMEOUT_MS,
      }).promise;
      if (statusCode !== 200) {
        throw new Error(`Download failed with status ${statusCode}`);
      }
    }),
  remove: uri => removePath(toPath(uri)),
  // The uploader of react-native-fs has no timeout on Android, and ignores a network error on iOS.
  async upload({url, headers, file, onProgress}) {
    const response = await BlobUtil.config({timeout: TRANSFER_TIMEOUT_MS})
      .fetch('PUT', url, {...headers, 'Content-Type': file.contentType}, BlobUtil.wrap(toPath(file.uri)))
      .uploadProgress({interval: PROGRESS_INTERVAL_MS}, sentBytes =>
        onProgress?.(sentBytes / file.sizeBytes),
      );
    return {status: response.info().status, body: await response.text()};
  },
};

/** Moves a picker's temporary file into the app's cache directory, which signing out empties. */
export async function moveToCache(sourceUri: string): Promise<Pick<LocalFile, 'uri' | 'sizeBytes'>> {
  const sourcePath = toPath(sourceUri);
  const uri = files.getUri('cache', `${createId()}/${sourcePath.slice(sourcePath.lastIndexOf('/') + 1)}`);
  await replaceFile(uri, path => RNFS.moveFile(sourcePath, path));
  return {uri, sizeBytes: (await RNFS.stat(toPath(uri))).size};
}
