import express, {type ErrorRequestHandler, type Express, type Request} from 'express';
import * as logger from 'firebase-functions/logger';

import {MAX_UPLOAD_BYTES} from 'domain/media/keys';
import type {ServerContext} from 'functions/src/context';
import {HttpError} from 'functions/src/ingest/httpError';

import {authorizeRequest} from './authorizeRequest';
import {serveFile} from './serveFile';

/** The Functions runtime has already read the body into `rawBody`. */
function getUploadedBytes({rawBody}: Request & {rawBody?: Buffer}): Buffer {
  if (rawBody === undefined || rawBody.length === 0) {
    throw new HttpError(400, 'The file is empty.');
  }
  if (rawBody.length > MAX_UPLOAD_BYTES) {
    throw new HttpError(413, `The file is larger than ${MAX_UPLOAD_BYTES / 1e6} MB.`);
  }
  return rawBody;
}

const sendError: ErrorRequestHandler = (error, request, response, _next) => {
  if (error instanceof HttpError) {
    response.status(error.status).json({error: error.message});
  } else {
    logger.error(`Media request ${request.method} ${request.path} failed`, error);
    response.status(503).json({error: 'File storage is unavailable. Try again in a moment.'});
  }
};

/** Returns the handler of the HTTP function `media`, which is the server side of the app's `MediaStore`. */
export function createMediaApp(getContext: () => ServerContext): Express {
  const app = express().disable('x-powered-by').disable('etag');

  app.get('/urls/*key', async (request, response) => {
    const {mediaRequest} = await authorizeRequest(getContext(), request, ({readRoles}) => readRoles);
    const url = await mediaRequest.context.mediaStore.getUrl(mediaRequest.key);
    response.set('Cache-Control', 'no-store').json({url});
  });

  app
    .route('/files/*key')
    .get((request, response) => serveFile(getContext(), request, response))
    .put(async (request, response) => {
      const {area, mediaRequest} = await authorizeRequest(getContext(), request, ({writer}) => writer?.roles);
      await area.writer?.put(mediaRequest, getUploadedBytes(request));
      response.json({});
    })
    .delete(async (request, response) => {
      const {area, mediaRequest} = await authorizeRequest(getContext(), request, ({writer}) => writer?.roles);
      await area.writer?.remove(mediaRequest);
      response.json({});
    });

  return app.use(sendError);
}
