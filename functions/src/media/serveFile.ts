import type {Request, Response} from 'express';

import type {ServerContext} from 'functions/src/context';
import {HttpError} from 'functions/src/ingest/httpError';

import {getRequestKey} from './authorizeRequest';
import type {ByteRange} from './mediaStore';

/** Returns undefined for the whole file, which HTTP allows for a malformed header or several ranges. */
function parseRange(request: Request, response: Response, sizeBytes: number): ByteRange | undefined {
  const ranges = request.range(sizeBytes, {combine: true});
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new HttpError(416, 'The range is outside the file.');
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? {start: ranges[0].start, end: ranges[0].end + 1}
    : undefined;
}

/** Answers a signed URL. Video players need the ranges. */
export async function serveFile(
  {mediaStore, mediaUrlSigner}: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const key = getRequestKey(request);
  if (!mediaUrlSigner.isValid(key, Number(request.query.expires), String(request.query.signature))) {
    throw new HttpError(403, 'This link has expired. Open the file in Fieldwatt again.');
  }
  const info = await mediaStore.getInfo(key);
  const range = info ? parseRange(request, response, info.sizeBytes) : undefined;
  const bytes = info && (await mediaStore.read(key, range));
  if (!info || !bytes) {
    throw new HttpError(404, 'There is no such file.');
  }
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end - 1}/${info.sizeBytes}`);
  }
  response
    .set({
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'private, max-age=900',
      'Content-Type': info.contentType,
      'X-Content-Type-Options': 'nosniff',
    })
    .send(bytes);
}
