import {Router, type Request} from 'express';

import {parseLineProtocol, TIMESTAMP_CONVERTERS} from 'domain/channels/lineProtocol';
import type {ParsedSamples} from 'domain/channels/types';
import type {ServerContext} from 'functions/src/context';
import {HttpError} from 'functions/src/ingest/httpError';
import {findCredentials, getQueryParameters, readRequestBytes} from 'functions/src/ingest/requestBody';
import type {SenderServer} from 'functions/src/ingest/serveSender';

import {ingestSamples} from './ingestSamples';

/** The key is a token or a password. A v2 client that is set up for v1 sends `user:password` as its token. */
function getKey(request: Request, query: URLSearchParams): string {
  const basicCredentials = findCredentials(request, 'basic');
  const credentials =
    query.get('p') ??
    findCredentials(request, 'token', 'bearer') ??
    (basicCredentials && Buffer.from(basicCredentials, 'base64').toString());
  if (!credentials) {
    throw new HttpError(401, 'Send the site’s key as the token or as the password.');
  }
  return credentials.slice(credentials.lastIndexOf(':') + 1);
}

/** The write API of InfluxDB 1 and 2. The organisation, bucket and database are ignored. */
export function createInfluxRouter(serveSender: SenderServer): Router {
  return Router()
    .get('/ping', (_request, response) => {
      response.status(204).end();
    })
    .post(['/api/v2/write', '/write'], async (request, response) => {
      const query = getQueryParameters(request);
      const parseRequest = async ({clock}: ServerContext): Promise<ParsedSamples> => {
        const convertTimestamp = TIMESTAMP_CONVERTERS.get(query.get('precision') || 'ns');
        if (convertTimestamp === undefined) {
          throw new HttpError(400, 'The precision must be ns, us, ms, s, m or h.');
        }
        const text = (await readRequestBytes(request, response)).toString();
        return parseLineProtocol(text, convertTimestamp, clock.now());
      };
      await serveSender(getKey(request, query), parseRequest, ingestSamples);
      response.status(204).end();
    });
}
