import {HOUR_MS, MINUTE_MS, SECOND_MS, type EpochMs} from 'domain/time';

import {describeField, parseSeriesKey, type SeriesKey} from './influxChannels';
import {exceedsReadingLimit, getCached, LONG_NAME_REASON, parseDecimal} from './parsing';
import {MAX_CHANNEL_NAME_LENGTH, type ChannelDescriptor, type ParsedSamples} from './types';

/** Converts the digits of a timestamp. */
export type TimestampConverter = (digits: string) => EpochMs;

/** Nanoseconds exceed 2^53, so the digits below a millisecond are cut off as text. */
const convertNanoseconds: TimestampConverter = digits => Number(digits.slice(0, -6)) || 0;
const convertMicroseconds: TimestampConverter = digits => Number(digits.slice(0, -3)) || 0;

/** By the `precision` parameter of either API version. */
export const TIMESTAMP_CONVERTERS = new Map<string, TimestampConverter>([
  ['ns', convertNanoseconds],
  ['n', convertNanoseconds],
  ['us', convertMicroseconds],
  ['u', convertMicroseconds],
  ['ms', Number],
  ['s', digits => Number(digits) * SECOND_MS],
  ['m', digits => Number(digits) * MINUTE_MS],
  ['h', digits => Number(digits) * HOUR_MS],
]);

const MAX_SERIES_KEY_LENGTH = 1000;
const INTEGER_PATTERN = /^(?:-?\d{1,19}i|\d{1,20}u)$/;
const TIMESTAMP_PATTERN = /^-?\d{1,19}$/;
const BOOLEAN_VALUES = new Map([
  ...['t', 'T', 'true', 'True', 'TRUE'].map(text => [text, 1] as const),
  ...['f', 'F', 'false', 'False', 'FALSE'].map(text => [text, 0] as const),
]);

const SHAPE_REASON = 'A line must read: measurement,tag=value field=value timestamp.';
const VALUE_REASON = 'A value isn’t a number, true, false or text in double quotes.';
const STRING_REASON = 'A text value has no closing quote.';
const TIMESTAMP_REASON = 'The timestamp must be a whole number.';

/** Each pattern matches an escape sequence, which is skipped, or a delimiter. */
const SERIES_END = /\\[^\n]|[ \n]/g;
const FIELD_KEY_END = /\\[^\n]|[=, \n]/g;
const VALUE_END = /[, \r\n]/g;
const STRING_END = /\\[^]|"/g;
const LINE_END = /\n/g;
const LINE_START = /\S/g;
const FIELDS_START = /[^ ]/g;

interface CachedSeries {
  key: SeriesKey;
  channelsByField: Map<string, ChannelDescriptor | null>;
}

interface ParserState extends ParsedSamples {
  text: string;
  /** It only moves forward, so that parsing takes linear time for any text. */
  position: number;
  seriesByText: Map<string, CachedSeries | null>;
}

/** Returns the index of the next delimiter of `pattern` from `start`, or the length of `text`. */
function findDelimiter(text: string, start: number, pattern: RegExp): number {
  pattern.lastIndex = start;
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    if (match[0].length === 1) {
      return match.index;
    }
  }
  return text.length;
}

function readUntil(state: ParserState, pattern: RegExp): string {
  const start = state.position;
  state.position = findDelimiter(state.text, start, pattern);
  return state.text.slice(start, state.position);
}

function readSeries(state: ParserState): CachedSeries | null {
  const text = readUntil(state, SERIES_END);
  return getCached(state.seriesByText, text, () => {
    const key = text.length <= MAX_SERIES_KEY_LENGTH ? parseSeriesKey(text) : null;
    return key && {key, channelsByField: new Map()};
  });
}

/** A string may span lines. One that is not closed is not skipped, so that the next lines are still read. */
function skipString(state: ParserState): boolean {
  const {text, position} = state;
  const end = findDelimiter(text, position + 1, STRING_END) + 1;
  const isClosed = end === text.length || (end < text.length && ', \r\n'.includes(text[end]));
  state.position = isClosed ? end : position;
  return isClosed;
}

function parseFieldValue(text: string): number | null {
  return (
    parseDecimal(text) ??
    (INTEGER_PATTERN.test(text) ? Number(text.slice(0, -1)) : (BOOLEAN_VALUES.get(text) ?? null))
  );
}

/** Appends the line's numeric fields to `state.samples` with the time `now`. Returns a reason on failure. */
function readFields(state: ParserState, series: CachedSeries, now: EpochMs): string | null {
  const {text} = state;
  for (;;) {
    const field = readUntil(state, FIELD_KEY_END);
    if (field === '' || text[state.position] !== '=') {
      return SHAPE_REASON;
    }
    state.position++;
    if (text[state.position] === '"') {
      if (!skipString(state)) {
        return STRING_REASON;
      }
    } else {
      const value = parseFieldValue(readUntil(state, VALUE_END));
      if (value === null) {
        return VALUE_REASON;
      }
      const channel = getCached(series.channelsByField, field, () => describeField(series.key, field));
      if (channel !== null) {
        if (channel.name.length > MAX_CHANNEL_NAME_LENGTH) {
          return LONG_NAME_REASON;
        }
        state.samples.push({channel, ts: now, value});
      }
    }
    if (text[state.position] !== ',' || exceedsReadingLimit(state)) {
      return null;
    }
    state.position++;
  }
}

/** Appends the line's samples to `state.samples`. Returns a reason on failure. */
function readLine(state: ParserState, convertTimestamp: TimestampConverter, now: EpochMs): string | null {
  const firstIndex = state.samples.length;
  const series = readSeries(state);
  if (series === null) {
    return SHAPE_REASON;
  }
  readUntil(state, FIELDS_START);
  const reason = readFields(state, series, now);
  if (reason !== null || exceedsReadingLimit(state)) {
    return reason;
  }
  const digits = readUntil(state, LINE_END).trim();
  if (digits === '') {
    return null;
  }
  if (!TIMESTAMP_PATTERN.test(digits)) {
    return TIMESTAMP_REASON;
  }
  const ts = convertTimestamp(digits);
  for (let index = firstIndex; index < state.samples.length; index++) {
    state.samples[index].ts = ts;
  }
  return null;
}

/** Returns a function that gives the line number of each of the ascending positions that it is called with. */
function createLineCounter(text: string): (position: number) => number {
  let [countedPosition, lineNumber] = [0, 1];
  return position => {
    for (; countedPosition < position; countedPosition++) {
      lineNumber += text[countedPosition] === '\n' ? 1 : 0;
    }
    return lineNumber;
  };
}

/**
 * Parses InfluxDB line protocol. A line that cannot be read gives an error and no sample, and leaves the
 * other lines alone. Text fields are skipped, booleans are 1 and 0, and a line without a timestamp is of `now`.
 */
export function parseLineProtocol(
  text: string,
  convertTimestamp: TimestampConverter,
  now: EpochMs,
): ParsedSamples {
  const state: ParserState = {text, position: 0, seriesByText: new Map(), samples: [], errors: []};
  const {samples, errors} = state;
  const getLineNumber = createLineCounter(text);
  while (!exceedsReadingLimit(state)) {
    readUntil(state, LINE_START);
    const [lineStart, sampleCount] = [state.position, samples.length];
    if (lineStart === text.length) {
      break;
    }
    const reason = text[lineStart] === '#' ? null : readLine(state, convertTimestamp, now);
    if (reason !== null) {
      samples.length = sampleCount;
      errors.push({location: `Line ${getLineNumber(lineStart)}`, reason});
    }
    readUntil(state, LINE_END);
  }
  return {samples, errors};
}
