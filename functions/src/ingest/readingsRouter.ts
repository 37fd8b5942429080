import {Router} from 'express';

import {parseJsonReading} from 'domain/ingest/parseJsonReading';
import {MAX_READINGS_PER_REQUEST, type IngestResult, type ParsedReading} from 'domain/ingest/types';

import {HttpError} from './httpError';
import {ingestReadings} from './ingestReadings';
import {
  assertJsonContainerCount,
  createReadingCountError,
  findCredentials,
  readRequestBytes,
} from './requestBody';
import type {Sender, SenderServer} from './serveSender';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError(400, 'The body is not valid JSON.');
  }
}

export function parseReadingsBody(text: string): ParsedReading[] {
  assertJsonContainerCount(text);
  const entries = (parseJson(text) as {readings?: unknown} | null)?.readings;
  if (!Array.isArray(entries)) {
    throw new HttpError(400, 'The body must be an object with a "readings" array.');
  }
  if (entries.length > MAX_READINGS_PER_REQUEST) {
    throw createReadingCountError();
  }
  return entries.map(parseJsonReading);
}

async function storeReadings(
  {context, keyHash, cacheCheck, rejectionCauses, recordUse}: Sender,
  readings: readonly ParsedReading[],
): Promise<IngestResult> {
  const result = await ingestReadings(context, keyHash, readings, {
    isImport: false,
    cacheCheck,
    onCommitsSent: recordUse,
  });
  for (const {index, reason} of result.rejectedReadings) {
    const reading = readings[index];
    rejectionCauses.push({
      subject: 'sourceId' in reading ? reading.sourceId : `Reading ${index + 1}`,
      reason,
    });
  }
  return result;
}

/** Fieldwatt's own JSON format. */
export function createReadingsRouter(serveSender: SenderServer): Router {
  return Router().post('/v1/readings', async (request, response) => {
    const key = findCredentials(request, 'bearer');
    if (key === undefined) {
      throw new HttpError(401, 'Send the site’s key in the header "Authorization: Bearer <key>".');
    }
    const parseRequest = async (): Promise<ParsedReading[]> =>
      parseReadingsBody((await readRequestBytes(request, response)).toString());
    response.json(await serveSender(key, parseRequest, storeReadings));
  });
}
