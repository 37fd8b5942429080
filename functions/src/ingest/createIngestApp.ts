import express, {type ErrorRequestHandler, type Express} from 'express';
import * as logger from 'firebase-functions/logger';

import {createEmoncmsRouter} from 'functions/src/channels/emoncmsRouter';
import {createInfluxRouter} from 'functions/src/channels/influxRouter';
import type {ServerContext} from 'functions/src/context';

import {HttpError} from './httpError';
import {createReadingsRouter} from './readingsRouter';
import {createSenderServer} from './serveSender';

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
  // InfluxDB 2 clients show `message`, and all others `error`.
  response.status(status).json(request.path.startsWith('/api/v2/') ? {message} : {error: message});
};

/** Returns the handler of the HTTP function `ingest`. Each route is a parser in front of `ingestReadings`. */
export function createIngestApp(getContext: () => ServerContext): Express {
  const serveSender = createSenderServer(getContext);
  const app = express().disable('x-powered-by').disable('etag');

  app.use(
    createReadingsRouter(serveSender),
    createInfluxRouter(serveSender),
    createEmoncmsRouter(serveSender),
  );
  app.use(() => {
    throw new HttpError(
      404,
      'There is no such route. Send readings to /v1/readings, /api/v2/write, /write, /input/post or /input/bulk.',
    );
  });
  app.use(sendError);
  return app;
}
