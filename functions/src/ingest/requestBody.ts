import {promisify} from 'node:util';
import {inflate} from 'node:zlib';

import express, {type Request, type Response} from 'express';

import {MAX_READINGS_PER_REQUEST, MAX_REQUEST_BYTES} from 'domain/ingest/types';

import {HttpError} from './httpError';

/** Far more arrays and objects than the largest allowed request needs. */
const MAX_JSON_CONTAINER_COUNT = 10 * MAX_READINGS_PER_REQUEST;

const readRawBody = promisify(express.raw({type: () => true, limit: MAX_REQUEST_BYTES}));

function createSizeError(): HttpError {
  return new HttpError(413, `The limit is ${MAX_REQUEST_BYTES / 1e6} MB a request, after decompression.`);
}

export function createReadingCountError(): HttpError {
  return new HttpError(413, `The limit is ${MAX_READINGS_PER_REQUEST} readings a request.`);
}

/** Call it before `JSON.parse`, which takes hundreds of megabytes for 10 MB of empty or nested containers. */
export function assertJsonContainerCount(json: string): void {
  const openingPattern = /[[{]/g;
  for (let count = 1; openingPattern.test(json); count++) {
    if (count > MAX_JSON_CONTAINER_COUNT) {
      throw createReadingCountError();
    }
  }
}

/** Translates a failure of body-parser or zlib. Any other, such as a broken connection, stays as it is. */
function toBodyError(error: unknown): unknown {
  const {type, code = ''} = error as {type?: string; code?: string};
  if (type === 'entity.too.large' || code === 'ERR_BUFFER_TOO_LARGE') {
    return createSizeError();
  }
  return type === 'encoding.unsupported' || code.startsWith('Z_')
    ? new HttpError(400, 'The body could not be decompressed.')
    : error;
}

/**
 * Resolves with the inflated body. The Functions runtime has read it into `rawBody` if the request has a
 * Content-Type, and otherwise leaves the stream unread.
 */
export async function readRequestBytes(request: Request, response: Response): Promise<Buffer> {
  const {rawBody} = request as Request & {rawBody?: Buffer};
  if (rawBody !== undefined) {
    if (rawBody.length > MAX_REQUEST_BYTES) {
      throw createSizeError();
    }
    return rawBody;
  }
  try {
    await readRawBody(request, response);
  } catch (error) {
    throw toBodyError(error);
  }
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}

/** Inflates zlib data, and stops at the size limit. */
export async function inflateBytes(bytes: Buffer): Promise<Buffer> {
  try {
    return await promisify(inflate)(bytes, {maxOutputLength: MAX_REQUEST_BYTES});
  } catch (error) {
    throw toBodyError(error);
  }
}

/** Unlike `request.query`, this does not depend on the runtime's query parser. */
export function getQueryParameters({url}: Request): URLSearchParams {
  const queryIndex = url.indexOf('?');
  return new URLSearchParams(queryIndex < 0 ? '' : url.slice(queryIndex));
}

/** Returns the credentials of the Authorization header if it has one of the lower-case `schemes`. */
export function findCredentials(request: Request, ...schemes: string[]): string | undefined {
  const [, scheme = '', credentials] = /^(\S+) +(\S+)$/.exec(request.get('authorization') ?? '') ?? [];
  return schemes.includes(scheme.toLowerCase()) ? credentials : undefined;
}
