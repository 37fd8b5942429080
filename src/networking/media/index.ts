import type {FileSystem, LocalFile} from 'src/device/files';
import type {Backend} from 'src/networking/backend';
import {toAppError} from 'src/networking/errors';
import {AppError, type AppErrorKind} from 'src/utils/appError';

/** The files that the server keeps; domain/media/keys.ts gives the form of a key. Rejects with an `AppError`. */
export interface MediaStore {
  put(key: string, file: LocalFile, onProgress?: (sentRatio: number) => void): Promise<void>;
  /** The URL needs no sign-in, and works for at least 15 minutes. */
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}

interface Reply {
  status: number;
  body: string;
}

type RequestHeaders = Record<string, string>;

/** Any other failure counts as `unavailable`. */
const KIND_BY_STATUS: Partial<Record<number, AppErrorKind>> = {
  400: 'refused',
  401: 'unauthenticated',
  403: 'permission-denied',
  404: 'refused',
  409: 'refused',
  413: 'refused',
  415: 'refused',
};

async function fetchReply(method: string, url: string, headers: RequestHeaders): Promise<Reply> {
  const response = await fetch(url, {method, headers});
  return {status: response.status, body: await response.text()};
}

/** Sends a request with the user's ID token, and returns the reply's JSON. */
async function sendAuthorized<Result>(
  {auth}: Backend,
  send: (headers: RequestHeaders) => Promise<Reply>,
): Promise<Result> {
  try {
    await auth.authStateReady();
    if (auth.currentUser === null) {
      throw new AppError('unauthenticated');
    }
    const {status, body} = await send({Authorization: `Bearer ${await auth.currentUser.getIdToken()}`});
    if (status === 200) {
      return JSON.parse(body) as Result;
    }
    const kind = KIND_BY_STATUS[status];
    throw kind
      ? new AppError(kind, (JSON.parse(body) as {error: string}).error)
      : new AppError('unavailable');
  } catch (error) {
    throw toAppError(error);
  }
}

export function createMediaStore(backend: Backend, files: FileSystem): MediaStore {
  const baseUrl = `${backend.functionsUrl}/media`;
  return {
    async put(key, file, onProgress) {
      const url = `${baseUrl}/files/${key}`;
      await sendAuthorized(backend, headers => files.upload({url, headers, file, onProgress}));
    },
    async getUrl(key) {
      const {url} = await sendAuthorized<{url: string}>(backend, headers =>
        fetchReply('GET', `${baseUrl}/urls/${key}`, headers),
      );
      return url;
    },
    async remove(key) {
      await sendAuthorized(backend, headers => fetchReply('DELETE', `${baseUrl}/files/${key}`, headers));
    },
  };
}
