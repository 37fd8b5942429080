import {parseTimestamp} from 'domain/ingest/parseJsonReading';
import {SECOND_MS, type EpochMs} from 'domain/time';

import {
  describeChannel,
  exceedsReadingLimit,
  findUnitSuffix,
  getCached,
  LONG_NAME_REASON,
  parseDecimal,
} from './parsing';
import {MAX_CHANNEL_NAME_LENGTH, type ChannelDescriptor, type ParsedSamples} from './types';

const DEFAULT_NODE = '0';
const VALUE_REASON = 'An input’s value must be a number.';
const FRAME_REASON = 'A frame must read: [time, node, values].';
const TIME_REASON = 'The time must be seconds since 1970, or ISO 8601 with a UTC offset.';
/** Python writes these for a failed sensor. They are not JSON, and must not cost the rest of a batch. */
const NON_FINITE_PATTERN = /([[,:] ?)-?(?:NaN|Infinity)(?=[,\]}])/g;
/** Later than any reading, and early enough that sums of times stay exact. */
const MAX_SECONDS = 1e12;

interface ParserState extends ParsedSamples {
  channelsByName: Map<string, ChannelDescriptor>;
}

/** The inputs of one node at one time. */
interface Frame {
  location: string;
  node: string;
  ts: EpochMs;
}

/** The parameters of `/input/post`; null where absent. */
export type PostParameters = Record<'node' | 'time' | 'json' | 'fulljson' | 'csv' | 'data', string | null>;

export interface ParsedBulk extends ParsedSamples {
  /** The `t` of the last readable frame. The samples' times are their frames' `t`, still without a reference. */
  lastFrameTime: number;
}

function createState(): ParserState {
  return {samples: [], errors: [], channelsByName: new Map()};
}

function createFailure(location: string, reason: string): ParsedSamples {
  return {samples: [], errors: [{location, reason}]};
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(NON_FINITE_PATTERN, '$1null'));
  } catch {
    return undefined;
  }
}

function toNumber(value: unknown): number | null {
  if (typeof value === 'string') {
    return parseDecimal(value.trim());
  }
  return typeof value === 'boolean' || Number.isFinite(value) ? Number(value) : null;
}

/** Converts seconds, as a number or as text, to milliseconds. */
export function parseSeconds(value: unknown): number | null {
  const seconds = toNumber(value);
  return seconds === null || Math.abs(seconds) > MAX_SECONDS ? null : Math.trunc(seconds) * SECOND_MS;
}

/** An input whose value is null was not measured. */
function addInput(state: ParserState, {location, node, ts}: Frame, input: string, rawValue: unknown): void {
  if (rawValue === null || rawValue === 'null' || rawValue === '') {
    return;
  }
  const name = `${node}.${input}`;
  const value = toNumber(rawValue);
  if (value === null || name.length > MAX_CHANNEL_NAME_LENGTH) {
    state.errors.push({location, reason: value === null ? VALUE_REASON : LONG_NAME_REASON});
    return;
  }
  const channel = getCached(state.channelsByName, name, () => describeChannel(name, findUnitSuffix(name)));
  state.samples.push({channel, ts, value});
}

/** Yields the names and values of `{a:1,b:2}` or `1,2`. Values without a name are numbered from 1. */
function* splitLooseInputs(text: string): Generator<[string, unknown]> {
  const entries = text.replace(/[{}[\]"']/g, '');
  let ordinal = 0;
  for (const [, entry] of `,${entries}`.matchAll(/,([^,]*)/g)) {
    const colonIndex = entry.indexOf(':');
    const name = colonIndex < 0 ? String(++ordinal) : entry.slice(0, colonIndex).trim();
    yield [name, entry.slice(colonIndex + 1).trim()];
  }
}

function parseInputs(
  inputs: Iterable<[string, unknown]>,
  node: string | null,
  time: unknown,
  now: EpochMs,
): ParsedSamples {
  const ts = time === null ? now : (parseSeconds(time) ?? parseTimestamp(time));
  if (ts === null) {
    return createFailure('time', TIME_REASON);
  }
  const state = createState();
  let ordinal = 0;
  for (const [input, value] of inputs) {
    addInput(state, {location: `Input ${++ordinal}`, node: node || DEFAULT_NODE, ts}, input, value);
    if (exceedsReadingLimit(state)) {
      break;
    }
  }
  return {samples: state.samples, errors: state.errors};
}

/** Parses a request to emoncms's `/input/post`. */
export function parseEmoncmsPost(
  {node, time, json, fulljson, csv, data}: PostParameters,
  now: EpochMs,
): ParsedSamples {
  if (fulljson === null) {
    const text = json ?? csv ?? data;
    return text
      ? parseInputs(splitLooseInputs(text), node, time, now)
      : createFailure('Request', 'Send the inputs as json, fulljson, csv or data.');
  }
  const inputs = parseJson(fulljson);
  if (!isRecord(inputs)) {
    return createFailure('fulljson', 'It must be a JSON object.');
  }
  const isTime = ([name]: [string, unknown]): boolean => name.toLowerCase() === 'time';
  const entries = Object.entries(inputs);
  const values = entries.filter(entry => !isTime(entry));
  return parseInputs(values, node, time ?? entries.find(isTime)?.[1] ?? null, now);
}

function addFrameValues(state: ParserState, frame: Frame, values: readonly unknown[]): void {
  let ordinal = 0;
  for (const value of values) {
    const inputs = isRecord(value) ? Object.entries(value) : [[String(++ordinal), value] as const];
    for (const [input, inputValue] of inputs) {
      if (exceedsReadingLimit(state)) {
        return;
      }
      addInput(state, frame, input, inputValue);
    }
  }
}

/** Parses the `data` of a request to emoncms's `/input/bulk`. */
export function parseEmoncmsBulk(data: string): ParsedBulk {
  const frames = parseJson(data);
  if (!Array.isArray(frames)) {
    return {...createFailure('data', 'It must be a JSON array of frames.'), lastFrameTime: 0};
  }
  const state = createState();
  let lastFrameTime = 0;
  for (let index = 0; index < frames.length && !exceedsReadingLimit(state); index++) {
    const location = `Frame ${index + 1}`;
    const [time, node, ...values]: unknown[] = Array.isArray(frames[index]) ? frames[index] : [];
    const ts = parseSeconds(time);
    if (ts === null || (typeof node !== 'string' && typeof node !== 'number')) {
      state.errors.push({location, reason: FRAME_REASON});
    } else {
      lastFrameTime = ts;
      addFrameValues(state, {location, node: String(node) || DEFAULT_NODE, ts}, values);
    }
  }
  return {samples: state.samples, errors: state.errors, lastFrameTime};
}
