import {MAX_READINGS_PER_REQUEST} from 'domain/ingest/types';

import {MAX_CHANNEL_NAME_LENGTH, type ChannelDescriptor, type ParsedSamples} from './types';

export const LONG_NAME_REASON = `A channel’s name can have ${MAX_CHANNEL_NAME_LENGTH} characters.`;

/** Bounds the memory for a request in which no name repeats. */
const MAX_CACHE_SIZE = 10_000;
const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const UNIT_SUFFIX_PATTERN = /[_ ](k?wh?)$/i;
const UNITS_BY_SUFFIX: Record<string, string> = {w: 'W', kw: 'kW', wh: 'Wh', kwh: 'kWh'};

/** Returns null unless `text` is a finite decimal number, with or without an exponent. */
export function parseDecimal(text: string): number | null {
  const value = DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** Returns the unit that a name such as `pv_power_kw` ends with. */
export function findUnitSuffix(name: string): string | null {
  const suffix = UNIT_SUFFIX_PATTERN.exec(name)?.[1];
  return suffix === undefined ? null : UNITS_BY_SUFFIX[suffix.toLowerCase()];
}

/** Returns the descriptor of a channel that is sent at intervals, and whose `name` identifies it. */
export function describeChannel(name: string, unit: string | null): ChannelDescriptor {
  return {id: name, name, unit, isSentOnChange: false};
}

export function exceedsReadingLimit({samples, errors}: ParsedSamples): boolean {
  return samples.length + errors.length > MAX_READINGS_PER_REQUEST;
}

/** Names repeat on every line of a request, so what is derived from one is computed once. */
export function getCached<Value>(cache: Map<string, Value>, name: string, createValue: () => Value): Value {
  let value = cache.get(name);
  if (value === undefined) {
    value = createValue();
    if (cache.size === MAX_CACHE_SIZE) {
      cache.clear();
    }
    cache.set(name, value);
  }
  return value;
}
