import express, {type ErrorRequestHandler, type Express} from 'express';
import * as logger from 'firebase-functions/logger';

import type {ServerContext} from 'functions/src/context';

import {createSenderAuthenticator} from './authenticateSender';
import {HttpError} from './httpError';
import {ingestReadings} from './ingestReadings';
import {recordKeyUse} from './keys';
import {getBearerKey, getRequestText, parseReadingsBody} from './parseRequest';

const FAILURE_RETRY_AFTER_SEC = 5;

/** Any failure but a refusal is answered with 503, on which loggers keep their readings and retry. */
const sendError: ErrorRequestHandler = (error, request, response, _next) => {
  if (!(error instanceof HttpError)) {
    logger.error(`${request.method} ${request.path} failed`, error);
  }
  const {status, message, retryAfterSec} =
    error instanceof HttpError
      ? error
      : new HttpError(503, 'Not all readings were stored. Send the request again.', FAILURE_RETRY_AFTER_SEC);
  if (retryAfterSec !== null) {
    response.set('Retry-After', String(retryAfterSec));
  }
  response.status(status).json({error: message});
};

/** Returns the handler of the HTTP function `ingest`. Each route is a parser in front of `ingestReadings`. */
export function createIngestApp(getContext: () => ServerContext): Express {
  const authenticateSender = createSenderAuthenticator();
  const app = express().disable('x-powered-by').disable('etag');

  app.post('/v1/readings', async (request, response) => {
    const context = getContext();
    const keyHash = await authenticateSender(context, getBearerKey(request));
    const readings = parseReadingsBody(getRequestText(request));
    const [result] = await Promise.all([
      ingestReadings(context, keyHash, readings, {isImport: false}),
      recordKeyUse(context, keyHash),
    ]);
    response.json(result);
  });

  app.use(() => {
    throw new HttpError(404, 'There is no such route. Send readings with POST /v1/readings.');
  });
  app.use(sendError);
  return app;
}
