import type {Request} from 'express';

import {parseJsonReading} from 'domain/ingest/parseJsonReading';
import {MAX_READINGS_PER_REQUEST, MAX_REQUEST_BYTES, type ParsedReading} from 'domain/ingest/types';

import {HttpError} from './httpError';

/** Returns the body, which the Functions runtime has already read and inflated into `rawBody`. */
export function getRequestText(request: Request): string {
  const {rawBody = Buffer.alloc(0)} = request as Request & {rawBody?: Buffer};
  if (rawBody.length > MAX_REQUEST_BYTES) {
    throw new HttpError(413, `The limit is ${MAX_REQUEST_BYTES / 1e6} MB a request, after decompression.`);
  }
  return rawBody.toString();
}

export function getBearerKey(request: Request): string {
  const match = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '');
  if (match === null) {
    throw new HttpError(401, 'Send the site’s key in the header "Authorization: Bearer <key>".');
  }
  return match[1];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError(400, 'The body is not valid JSON.');
  }
}

/** Parses the body of `POST /v1/readings`. */
export function parseReadingsBody(text: string): ParsedReading[] {
  const entries = (parseJson(text) as {readings?: unknown} | null)?.readings;
  if (!Array.isArray(entries)) {
    throw new HttpError(400, 'The body must be an object with a "readings" array.');
  }
  if (entries.length > MAX_READINGS_PER_REQUEST) {
    throw new HttpError(413, `The limit is ${MAX_READINGS_PER_REQUEST} readings a request.`);
  }
  return entries.map(parseJsonReading);
}
