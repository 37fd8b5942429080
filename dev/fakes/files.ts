import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Connectivity} from 'src/device/connectivity';
import type {FileLocation, FileSystem, LocalFile} from 'src/device/files';
import {createId} from 'src/utils/ids';

import {createMemoryFileStore, decodeBase64, type Bytes, type FileStore} from './fileStore';

export interface FileContent {
  name: string;
  contentType: string;
  bytes: Bytes;
}

interface FilesState {
  /** `requestLost` sends nothing; `responseLost` sends the file and then rejects. */
  uploadFailure: 'requestLost' | 'responseLost' | null;
}

export interface FakeFileSystem extends FileSystem {
  state: StoreApi<FilesState>;
  /** Rejects when the file does not exist. */
  readBytes(uri: string): Promise<Bytes>;
  /** Writes to the cache directory, as the camera and the document picker do. */
  createTemporaryFile(content: FileContent): Promise<LocalFile>;
  clearCache(): Promise<void>;
}

export function createFakeFileSystem(
  connectivity: Connectivity,
  store: FileStore = createMemoryFileStore(),
): FakeFileSystem {
  const state = createStore<FilesState>(() => ({uploadFailure: null}));
  const getUri = (location: FileLocation, path: string): string => `${store.rootUri}/${location}/${path}`;

  async function readBytes(uri: string): Promise<Bytes> {
    const bytes = await store.read(uri);
    if (bytes === null) {
      throw new Error(`File ${uri} does not exist`);
    }
    return bytes;
  }

  function assertConnected(isLost = false): void {
    if (isLost || !connectivity.isOnline()) {
      throw new TypeError('Network request failed');
    }
  }

  return {
    state,
    readBytes,
    async createTemporaryFile({name, contentType, bytes}) {
      const uri = getUri('cache', `${createId()}/${encodeURIComponent(name)}`);
      await store.write(uri, bytes);
      return {uri, name, contentType, sizeBytes: bytes.length};
    },
    clearCache: () => store.remove(getUri('cache', '')),
    getUri,
    exists: async uri => (await store.read(uri)) !== null,
    copy: async (sourceUri, destinationUri) => store.write(destinationUri, await readBytes(sourceUri)),
    write: (uri, content, encoding) =>
      store.write(uri, encoding === 'base64' ? decodeBase64(content) : new TextEncoder().encode(content)),
    async download(url, destinationUri) {
      assertConnected();
      const response = await fetch(url);
      if (response.status !== 200) {
        throw new Error(`Download failed with status ${response.status}`);
      }
      await store.write(destinationUri, new Uint8Array(await response.arrayBuffer()));
    },
    remove: store.remove,
    async upload({url, headers, file, onProgress}) {
      const bytes = await readBytes(file.uri);
      assertConnected(state.getState().uploadFailure === 'requestLost');
      // `fetch` reports no upload progress.
      onProgress?.(0.5);
      const requestHeaders = new Headers(headers);
      requestHeaders.set('Content-Type', file.contentType);
      const response = await fetch(url, {method: 'PUT', headers: requestHeaders, body: bytes});
      const body = await response.text();
      assertConnected(state.getState().uploadFailure === 'responseLost');
      onProgress?.(1);
      return {status: response.status, body};
    },
  };
}
