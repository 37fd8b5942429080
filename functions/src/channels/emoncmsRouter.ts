import {Router, type Request, type RequestHandler, type Response} from 'express';

import {parseEmoncmsBulk, parseEmoncmsPost, type ParsedBulk} from 'domain/channels/emoncms';
import type {ParsedSamples} from 'domain/channels/types';
import type {ServerContext} from 'functions/src/context';
import {HttpError} from 'functions/src/ingest/httpError';
import {
  assertJsonContainerCount,
  findCredentials,
  getQueryParameters,
  inflateBytes,
  readRequestBytes,
} from 'functions/src/ingest/requestBody';
import type {SenderServer} from 'functions/src/ingest/serveSender';

import {resolveBulkReference} from './bulkReference';
import {ingestSamples} from './ingestSamples';

/** Far more than the API has. It bounds the work on a body that is not a form. */
const MAX_FORM_FIELD_COUNT = 100;

/** Returns the query's parameters and then the form's. emonHub sends its form without a Content-Type. */
function parseParameters(query: URLSearchParams, form: Buffer): URLSearchParams {
  const fields = form.toString().split('&', MAX_FORM_FIELD_COUNT);
  return new URLSearchParams([...query, ...new URLSearchParams(fields.join('&'))]);
}

function getKey(request: Request, parameters: URLSearchParams): string {
  const key = parameters.get('apikey') ?? findCredentials(request, 'bearer');
  if (!key) {
    throw new HttpError(
      401,
      'Send the site’s key as apikey, or in the header "Authorization: Bearer <key>".',
    );
  }
  return key;
}

/** emonHub keeps a batch until the body of the reply is exactly this. */
function sendOk(response: Response): void {
  response.type('text').send('ok');
}

/** The input API of emoncms. */
export function createEmoncmsRouter(serveSender: SenderServer): Router {
  const handlePost: RequestHandler<{node?: string}> = async (request, response) => {
    const parameters = parseParameters(
      getQueryParameters(request),
      await readRequestBytes(request, response),
    );
    const inputs = {
      node: request.params.node ?? parameters.get('node'),
      time: parameters.get('time'),
      json: parameters.get('json'),
      fulljson: parameters.get('fulljson'),
      csv: parameters.get('csv'),
      data: parameters.get('data'),
    };
    const parseRequest = ({clock}: ServerContext): ParsedSamples => {
      assertJsonContainerCount(inputs.fulljson ?? '');
      return parseEmoncmsPost(inputs, clock.now());
    };
    await serveSender(getKey(request, parameters), parseRequest, ingestSamples);
    if (inputs.fulljson === null) {
      sendOk(response);
    } else {
      response.json({success: true});
    }
  };

  const handleBulk: RequestHandler = async (request, response) => {
    const query = getQueryParameters(request);
    const body = await readRequestBytes(request, response);
    const isCompressed = query.get('cb') === '1';
    const parameters = isCompressed ? query : parseParameters(query, body);
    const parseRequest = async (): Promise<ParsedBulk> => {
      const data = isCompressed ? (await inflateBytes(body)).toString() : (parameters.get('data') ?? '');
      assertJsonContainerCount(data);
      return parseEmoncmsBulk(data);
    };
    await serveSender(getKey(request, parameters), parseRequest, async (sender, bulk) => {
      const reference = await resolveBulkReference(sender, parameters, bulk);
      const samples = bulk.samples.map(({channel, ts, value}) => ({channel, ts: reference + ts, value}));
      await ingestSamples(sender, {samples, errors: bulk.errors});
    });
    sendOk(response);
  };

  const router = Router();
  router.route('/input/post{.json}{/:node}').get(handlePost).post(handlePost);
  router.route('/input/bulk{.json}').get(handleBulk).post(handleBulk);
  return router;
}
