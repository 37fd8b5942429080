import type {Reading} from 'domain/readings/metrics';
import type {EpochMs} from 'domain/time';

export const MAX_READINGS_PER_REQUEST = 50_000;
/** After decompression. */
export const MAX_REQUEST_BYTES = 10_000_000;
/** For each key and function instance. */
export const MAX_REQUESTS_PER_MINUTE = 600;
export const MAX_KEYS_PER_SITE = 20;

/** `organisations/{orgId}/ingestKeys/{keyId}`. The key itself is stored only as a hash, elsewhere. */
export interface IngestKey {
  id: string;
  orgId: string;
  siteId: string;
  name: string;
  /** The key's last characters, by which a manager recognises it. */
  keySuffix: string;
  /** The address of `POST /v1/readings`. */
  readingsUrl: string;
  createdAt: EpochMs;
  /** Accurate to a minute; null before the first use. */
  lastUsedAt: EpochMs | null;
}

/** What a parser makes of one entry of its input: a reading, or the reason why it is not one. */
export type ParsedReading = Reading | {reason: string};

export interface RejectedReading {
  /** The position in the input, from 0. */
  index: number;
  reason: string;
}

export interface IngestResult {
  acceptedCount: number;
  rejectedReadings: RejectedReading[];
}

/** `sites/{siteId}/ingestLogs/{channels | rejections}`: what a site's loggers have sent. */
export interface IngestLog<Item> {
  items: Item[];
  /** When ingest last wrote it, which it does at most once a minute. */
  writtenAt: EpochMs;
}

export type IngestLogName = 'channels' | 'rejections';
