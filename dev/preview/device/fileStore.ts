import type {FileStore} from 'dev/fakes/fileStore';
import {createId} from 'src/utils/ids';

import {FILES_ROUTE} from './routes';

const DEVICE_ID_KEY = 'device-id';

export async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) {
    throw new Error(`${init?.method ?? 'GET'} ${url} failed with status ${response.status}`);
  }
  return response;
}

/** Stores files on the Vite server, in a directory for this browser profile. */
export function createServerFileStore(): FileStore {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? createId();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return {
    rootUri: `${location.origin}${FILES_ROUTE}/${deviceId}`,
    async read(uri) {
      const response = await sendRequest(uri, {cache: 'no-store'});
      return response.status === 204 ? null : new Uint8Array(await response.arrayBuffer());
    },
    write: async (uri, bytes) => void (await sendRequest(uri, {method: 'PUT', body: new Blob([bytes])})),
    remove: async uri => void (await sendRequest(uri, {method: 'DELETE'})),
  };
}
