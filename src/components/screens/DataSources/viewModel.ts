import {takesLoggerReadings} from 'domain/assets/status';
import type {Asset} from 'domain/assets/types';
import type {IngestKey} from 'domain/ingest/types';
import type {EpochMs, UtcOffsets} from 'domain/time';
import {formatAge} from 'src/utils/freshness';

const MAX_EXAMPLE_READING_COUNT = 3;
const PLACEHOLDER_SOURCE_ID = 'solar-1';

/** What the reply to `createIngestKey` shows once. */
export interface NewKey {
  key: string;
  readingsUrl: string;
}

/** Returns the assets that take readings from a logger, by name. */
export function listSourceAssets(assets: readonly Asset[]): Asset[] {
  return assets.filter(takesLoggerReadings).sort((a, b) => a.name.localeCompare(b.name));
}

/** A POSIX shell expands nothing between single quotes; a quote itself is closed, escaped and reopened. */
function quoteShellArgument(text: string): string {
  return `'${text.replace(/'/g, `'\\''`)}'`;
}

/** The example sends 0 kW, so that trying it adds no energy to the totals. */
export function buildCurlExample(
  {key, readingsUrl}: NewKey,
  sourceIds: readonly string[],
  now: EpochMs,
): string {
  const ts = new Date(now).toISOString().replace(/\.\d+Z$/, 'Z');
  const readings = (sourceIds.length > 0 ? sourceIds : [PLACEHOLDER_SOURCE_ID])
    .slice(0, MAX_EXAMPLE_READING_COUNT)
    .map(
      sourceId =>
        `{"sourceId": ${JSON.stringify(sourceId)},\n "ts": "${ts}",\n "metric": "power_kw", "value": 0}`,
    );
  const body = `{"readings": [\n${readings.join(',\n')}]}`;
  return [
    `curl ${quoteShellArgument(readingsUrl)}`,
    `-H ${quoteShellArgument(`Authorization: Bearer ${key}`)}`,
    `-H 'Content-Type: application/json'`,
    `-d ${quoteShellArgument(body)}`,
  ].join(' \\\n  ');
}

export function describeKey(
  {keySuffix, lastUsedAt}: IngestKey,
  utcOffsets: UtcOffsets,
  now: EpochMs,
): string {
  const usage = lastUsedAt === null ? 'Not used yet' : `Used ${formatAge(utcOffsets, lastUsedAt, now)}`;
  return `••••${keySuffix} · ${usage}`;
}

export function describeLastReading({lastSeenAt}: Asset, utcOffsets: UtcOffsets, now: EpochMs): string {
  return lastSeenAt === null ? 'no readings yet' : formatAge(utcOffsets, lastSeenAt, now);
}
