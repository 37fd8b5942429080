import {METRICS, type Metric} from 'domain/readings/metrics';
import {getUtcDate, getUtcDayStart, type EpochMs} from 'domain/time';

import type {ParsedReading} from './types';

const TIMESTAMP_PATTERN = /^(\d{4}-\d{2}-(\d{2}))T\d{2}:\d{2}(?::\d{2}(?:\.\d{1,9})?)?(?:Z|[+-]\d{2}:\d{2})$/;
const SHORTEST_MONTH_DAY_COUNT = 28;
const METRIC_NAMES = new Set<unknown>(METRICS);

function isMetric(value: unknown): value is Metric {
  return METRIC_NAMES.has(value);
}

/** Returns null unless `text` is an ISO 8601 time with a UTC offset, on a date that exists. */
export function parseTimestamp(text: unknown): EpochMs | null {
  const match = typeof text === 'string' ? TIMESTAMP_PATTERN.exec(text) : null;
  if (match === null) {
    return null;
  }
  const [timestamp, date, dayOfMonth] = match;
  const time = Date.parse(timestamp);
  if (Number.isNaN(time)) {
    return null;
  }
  // Date.parse turns 30 February into a day in March.
  const isExistingDate =
    Number(dayOfMonth) <= SHORTEST_MONTH_DAY_COUNT || getUtcDate(getUtcDayStart(date)) === date;
  return isExistingDate ? time : null;
}

/** Parses one entry of the `readings` array of `POST /v1/readings`. It runs up to 50,000 times a request. */
export function parseJsonReading(entry: unknown): ParsedReading {
  if (typeof entry !== 'object' || entry === null) {
    return {reason: 'A reading must be an object with sourceId, ts, metric and value.'};
  }
  const {sourceId, ts, metric, value} = entry as Record<string, unknown>;
  if (typeof sourceId !== 'string' || sourceId === '') {
    return {reason: 'sourceId must be the data source ID of an asset, as text.'};
  }
  const time = parseTimestamp(ts);
  if (time === null) {
    return {reason: 'ts must be an ISO 8601 time with a UTC offset, such as 2027-01-10T12:00:00Z.'};
  }
  if (!isMetric(metric)) {
    return {reason: 'metric is not a known name, such as power_kw or energy_kwh.'};
  }
  if (typeof value !== 'number') {
    return {reason: 'value must be a number.'};
  }
  return {sourceId, ts: time, metric, value};
}
