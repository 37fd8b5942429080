import {Router} from 'express';

import {parseJsonReading} from 'domain/ingest/parseJsonReading';
import {MAX_READINGS_PER_REQUEST, type IngestResult, type ParsedReading} from 'domain/ingest/types';
import type {ServerContext} from 'functions/src/context';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import {readSiteSnapshots, type SiteSnapshots} from './cachedSiteState';
import {HttpError} from './httpError';
import {ingestReadings} from './ingestReadings';
import {hashKey} from './keys';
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
  {context, keyHash, rejectionCauses}: Sender,
  readings: readonly ParsedReading[],
  siteSnapshots: SiteSnapshots | undefined,
): Promise<IngestResult> {
  const result = await ingestReadings(context, keyHash, readings, {isImport: false, siteSnapshots});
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
export function createReadingsRouter(getContext: () => ServerContext, serveSender: SenderServer): Router {
  // A key never changes its site, so the site of a key that has been accepted is read while the key is checked.
  const addressByKeyHash = new Map<string, SiteAddress>();

  return Router().post('/v1/readings', async (request, response) => {
    const key = findCredentials(request, 'bearer');
    if (key === undefined) {
      throw new HttpError(401, 'Send the site’s key in the header "Authorization: Bearer <key>".');
    }
    const {firestore, siteCache} = getContext();
    const address = addressByKeyHash.get(hashKey(key));
    // Only an accepted request restores the entry, so refused ones cost no further reads.
    addressByKeyHash.delete(hashKey(key));
    const siteSnapshots =
      address && siteCache.has(address) ? readSiteSnapshots(firestore, address) : undefined;
    const result = serveSender(key, async sender => {
      const {id, orgId, siteId} = sender.keyHash;
      addressByKeyHash.set(id, {orgId, siteId});
      const readings = parseReadingsBody((await readRequestBytes(request, response)).toString());
      return storeReadings(sender, readings, await siteSnapshots);
    });
    const [reply] = await Promise.all([result, siteSnapshots]);
    response.json(reply);
  });
}
