import {deflateSync, gzipSync} from 'node:zlib';

import {createRange} from 'dev/benchmark/fleet';
import {MAX_COMPONENT_DEPTH} from 'domain/assets/types';
import {buildImportKey} from 'domain/imports/keys';
import {MAX_READINGS_PER_REQUEST, MAX_REQUEST_BYTES, MAX_REQUESTS_PER_MINUTE} from 'domain/ingest/types';
import {MAX_UPLOAD_BYTES} from 'domain/media/keys';
import {MINUTE_MS, SECOND_MS} from 'domain/time';

import {MEMORY_LIMIT_MB} from '../functionInstance';
import type {StressHarness} from '../harness';
import {buildImportRequests} from '../importFile';
import {
  buildCommandRequest,
  buildJsonRequest,
  buildReadingsRequest,
  buildUploadRequest,
  sendAcceptedRequest,
  sendRequest,
  type HttpRequest,
} from '../requests';
import {buildAssetSettings, createSite, type StressSite} from '../site';
import {readSamples} from '../storedData';
import {generateReadings} from '../tally';
import {createPhoto, createVisit} from '../visit';

/** Generous, because the machine may be busy. The summary gives the slowest refusal. */
const MAX_REFUSAL_MS = 20 * SECOND_MS;
/** The most that Google's front end passes on. */
const FRONT_END_LIMIT_BYTES = 32_000_000;
const BOMB_BYTES = 600_000_000;
const SIZE_REFUSAL = /^413 .*10 MB/;
const COUNT_REFUSAL = /^413 .*50000 readings/;
const FILE_REFUSAL = /^413 .*20 MB/;

interface RefusalCase {
  name: string;
  /** Accepted requests that come first. */
  setUpRequests?: HttpRequest[];
  request: HttpRequest;
  /** Matches the status, a space and the body. */
  refusal: RegExp;
}

function compressRequest(request: HttpRequest): HttpRequest {
  return {...request, isGzipped: true, body: gzipSync(request.body ?? '', {level: 1})};
}

/** Repeats `item` between `prefix` and `suffix`, up to just under `byteCount`. */
function fillText(prefix: string, item: string, suffix: string, byteCount = MAX_REQUEST_BYTES): string {
  return prefix + item.repeat(Math.floor((byteCount - prefix.length - suffix.length) / item.length)) + suffix;
}

function listIngestCases({clock, random}: StressHarness, site: StressSite): RefusalCase[] {
  const token = site.ingestKey;
  const now = clock.now();
  const toJson = (json: string): HttpRequest => buildJsonRequest('ingest/v1/readings', token, json);
  const toText = (route: string, text: string): HttpRequest => ({
    ...toJson(text),
    route,
    contentType: 'text/plain',
  });
  const range = {start: now - (MAX_READINGS_PER_REQUEST + 1) * MINUTE_MS, end: now};
  const readings = generateReadings(site.assetIds, 'power_kw', range, MINUTE_MS, () =>
    random.getInteger(0, 20),
  );
  const oversizedJson = toJson(fillText('{"readings": [', ' ', ']}', MAX_REQUEST_BYTES + 1));
  const emptyEntries = fillText('{"readings": [', '{},', '{}]}');
  const zeros = Buffer.alloc(BOMB_BYTES);
  const bomb = {...compressRequest({...oversizedJson, body: zeros}), contentType: null};
  const timeCase = (name: string, ts: number, refusal: RegExp): RefusalCase => ({
    name,
    request: buildReadingsRequest(site, [{...readings[0], ts}]),
    refusal,
  });
  return [
    {name: 'one reading too many', request: buildReadingsRequest(site, readings), refusal: COUNT_REFUSAL},
    {
      name: 'one reading too many, gzip',
      request: compressRequest(buildReadingsRequest(site, readings)),
      refusal: COUNT_REFUSAL,
    },
    {name: 'one byte too many', request: oversizedJson, refusal: SIZE_REFUSAL},
    {name: 'one byte too many, gzip', request: compressRequest(oversizedJson), refusal: SIZE_REFUSAL},
    {
      name: '32 MB of lines, gzip',
      request: compressRequest(toText('ingest/write', fillText('', 'a b=1\n', '', FRONT_END_LIMIT_BYTES))),
      refusal: SIZE_REFUSAL,
    },
    {name: '10 MB of empty readings', request: toJson(emptyEntries), refusal: COUNT_REFUSAL},
    {
      name: '10 MB of nested arrays',
      request: toText('ingest/v1/readings', fillText('{"readings": ', '[', '')),
      refusal: COUNT_REFUSAL,
    },
    {
      name: '10 MB of short lines',
      request: toText('ingest/write', fillText('', 'a b=1\n', '')),
      refusal: COUNT_REFUSAL,
    },
    {
      name: '10 MB of fields in one line',
      request: toText('ingest/write', fillText('a ', 'b=1,', 'b=1')),
      refusal: COUNT_REFUSAL,
    },
    {
      name: '10 MB of emoncms frames',
      request: toText('ingest/input/bulk', fillText('data=[', '[],', '[]]')),
      refusal: COUNT_REFUSAL,
    },
    {
      name: '10 MB of nested emoncms inputs',
      request: toText('ingest/input/post', fillText('fulljson=', '[', '')),
      refusal: COUNT_REFUSAL,
    },
    {
      name: '10 MB of emoncms inputs',
      request: toText('ingest/input/post', fillText('csv=', '1,', '1')),
      refusal: COUNT_REFUSAL,
    },
    ...['v1/readings', 'api/v2/write', 'input/post'].map(route => ({
      name: `600 MB gzip bomb to /${route}`,
      request: {...bomb, route: `ingest/${route}`},
      refusal: SIZE_REFUSAL,
    })),
    {
      name: '600 MB zlib bomb from emonHub',
      request: {
        route: 'ingest/input/bulk?cb=1',
        token,
        contentType: null,
        body: deflateSync(zeros, {level: 1}),
      },
      refusal: SIZE_REFUSAL,
    },
    timeCase('a time before 2000', Date.UTC(2000, 0, 1) - SECOND_MS, /"acceptedCount":0.*year 2000/),
    timeCase('a time in the future', now + 5 * MINUTE_MS + SECOND_MS, /"acceptedCount":0.*5 min/),
  ];
}

async function listAppCases(harness: StressHarness, site: StressSite): Promise<RefusalCase[]> {
  const {orgId, siteId, manager, assetIds} = site;
  const photo = await createPhoto(harness, await createVisit(harness, site), MAX_UPLOAD_BYTES + 1);
  const importKey = buildImportKey({orgId, userId: manager.userId, id: 'oversized'});
  const fileUpload = buildUploadRequest(site, importKey, Buffer.alloc(MAX_UPLOAD_BYTES + 1, '1,'));
  const components = createRange(MAX_COMPONENT_DEPTH).map(index => {
    const [assetId, parentId] = [`part-${index}`, index === 0 ? assetIds[0] : `part-${index - 1}`];
    return buildCommandRequest(site, 'createAsset', {
      ...buildAssetSettings(assetId, {parentId}),
      assetId,
      siteId,
    });
  });
  const note = {
    assetId: assetIds[0],
    section: 'wiring',
    noteId: null,
    baseBody: '',
    editedAt: harness.clock.now(),
  };
  const fileCase = (name: string, csv: string): RefusalCase => {
    const {upload, review} = buildImportRequests(site, csv);
    return {name, setUpRequests: [upload], request: review, refusal: /^400 /};
  };
  return [
    {
      name: 'a photo one byte too large',
      request: buildUploadRequest(site, photo.key, photo.bytes),
      refusal: FILE_REFUSAL,
    },
    {name: 'a file one byte too large', request: fileUpload, refusal: FILE_REFUSAL},
    {name: 'a file one byte too large, gzip', request: compressRequest(fileUpload), refusal: FILE_REFUSAL},
    fileCase('a file that is one row', fillText('time,energy\n', ',', '', MAX_UPLOAD_BYTES)),
    fileCase('a file that is one quoted cell', fillText('time,energy\n"', 'a', '', MAX_UPLOAD_BYTES)),
    fileCase(
      'a file of rows without a time',
      fillText('time,energy\n2026-06-01T00:00Z,1\n', '1\n', '', MAX_UPLOAD_BYTES),
    ),
    {
      name: 'a note one character too long',
      request: buildCommandRequest(site, 'editNotebook', {...note, body: 'a'.repeat(20_001)}),
      refusal: /^400 .*20,000 characters/,
    },
    {
      name: 'a component one level too deep',
      setUpRequests: components.slice(0, -1),
      request: components[MAX_COMPONENT_DEPTH - 1],
      refusal: /^400 .*8 levels/,
    },
    {
      name: 'one request too many in a minute',
      setUpRequests: createRange(MAX_REQUESTS_PER_MINUTE).map(() => buildReadingsRequest(site, [])),
      request: buildReadingsRequest(site, []),
      refusal: /^429 .*600 requests/,
    },
  ];
}

export async function runCheck(harness: StressHarness): Promise<string> {
  const {comparisons} = harness;
  const site = await createSite(harness, 1);
  const cases = [...listIngestCases(harness, site), ...(await listAppCases(harness, site))];
  let instance = await harness.startInstance();
  let [maxDurationMs, maxMemoryMb] = [0, 0];
  for (const {name, setUpRequests = [], request, refusal} of cases) {
    comparisons.scope = `${name}: `;
    // A process keeps its peak, so each case gets a new one.
    const nextInstanceStart = harness.startInstance();
    for (const setUpRequest of setUpRequests) {
      await sendAcceptedRequest(instance, setUpRequest);
    }
    const startTime = performance.now();
    const reply = await sendRequest(instance, request).catch(() => null);
    const durationMs = Math.round(performance.now() - startTime);
    comparisons.expectMatch('reply', reply ? `${reply.status} ${reply.text}` : 'none', refusal);
    if (reply !== null) {
      const {peakMemoryMb} = await instance.getStatistics();
      comparisons.expectBetween('duration (ms)', durationMs, 0, MAX_REFUSAL_MS);
      comparisons.expectBetween('peak memory (MB)', peakMemoryMb, 0, MEMORY_LIMIT_MB);
      [maxDurationMs, maxMemoryMb] = [
        Math.max(maxDurationMs, durationMs),
        Math.max(maxMemoryMb, peakMemoryMb),
      ];
    }
    await instance.stop();
    instance = await nextInstanceStart;
  }
  comparisons.scope = '';
  comparisons.expectEqual('stored samples', (await readSamples(harness, site)).size, 0);
  return `${cases.length} inputs; the slowest refusal took ${maxDurationMs} ms, and the largest process ${maxMemoryMb} MB`;
}
