import fc from 'fast-check';

import {parseEmoncmsBulk, parseEmoncmsPost} from 'domain/channels/emoncms';
import {MAX_READINGS_PER_REQUEST} from 'domain/ingest/types';

const NOW = Date.parse('2026-06-16T11:00:00Z');
const PROPERTY_OPTIONS = {seed: 16, numRuns: 500};
const NO_PARAMETERS = {node: null, time: null, json: null, fulljson: null, csv: null, data: null};

const anyText = fc.oneof(
  fc.uint8Array({maxLength: 100}).map(bytes => Buffer.from(bytes).toString()),
  fc.string({unit: fc.constantFrom(...'{}[]:,"a1-.e ')}),
  fc.json(),
  fc
    .array(fc.array(fc.oneof(fc.integer(), fc.jsonValue({maxDepth: 1}))))
    .map(frames => JSON.stringify(frames)),
);

function parsePost(parameters) {
  return parseEmoncmsPost({...NO_PARAMETERS, ...parameters}, NOW);
}

function listValues({samples}) {
  return Object.fromEntries(samples.map(({channel, value}) => [channel.name, value]));
}

function isWellFormed({samples, errors}) {
  return (
    samples.every(({ts, value}) => Number.isFinite(ts) && Number.isFinite(value)) &&
    errors.every(({location}) => /^((Input|Frame) \d+|Request|time|data|fulljson)$/.test(location))
  );
}

describe('parseEmoncmsPost', () => {
  it.each([
    [{json: '{a:1,b:-2.5}'}, {'0.a': 1, '0.b': -2.5}],
    [{data: '{"a": "1", "b": null}', node: 'tx'}, {'tx.a': 1}],
    [
      {csv: '7,null,9', node: '5'},
      {'5.1': 7, '5.3': 9},
    ],
    [{fulljson: '{"a":1,"Time":5}'}, {'0.a': 1}],
  ])('reads %j', (parameters, expectedValues) => {
    expect(listValues(parsePost(parameters))).toEqual(expectedValues);
  });

  it.each([
    [{csv: '1'}, NOW],
    [{csv: '1', time: '1781607000'}, 1781607000000],
    [{fulljson: '{"a":1,"time":"2026-06-16T11:50:00+01:00"}'}, 1781607000000],
    [{fulljson: '{"a":1,"time":5}', time: '1781607000'}, 1781607000000],
  ])('finds the time of %j', (parameters, expectedTime) => {
    expect(parsePost(parameters).samples[0].ts).toBe(expectedTime);
  });

  it('keeps the other inputs when one is not a number', () => {
    expect(parsePost({json: '{a:off,b:2}'})).toMatchObject({
      samples: [{value: 2}],
      errors: [{location: 'Input 1'}],
    });
  });

  it('does not guess the zone of a local time', () => {
    expect(parsePost({csv: '1', time: '2026-06-16 11:00'})).toMatchObject({
      samples: [],
      errors: [{location: 'time'}],
    });
  });

  it('gives samples or located errors for any bytes', () => {
    const parameters = fc.dictionary(fc.constantFrom(...Object.keys(NO_PARAMETERS)), anyText);
    fc.assert(
      fc.property(parameters, values => {
        expect(isWellFormed(parsePost(values))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseEmoncmsBulk', () => {
  it('keeps the index of the values after a null', () => {
    expect(listValues(parseEmoncmsBulk('[[0,16,1,null,3]]'))).toEqual({'16.1': 1, '16.3': 3});
  });

  it('skips the NaN and Infinity that Python writes', () => {
    expect(listValues(parseEmoncmsBulk('[[0,16,NaN,-Infinity,3]]'))).toEqual({'16.3': 3});
  });

  it('reads named values', () => {
    expect(listValues(parseEmoncmsBulk('[[0,"tx",{"a":1,"b":2},{"c":3}]]'))).toEqual({
      'tx.a': 1,
      'tx.b': 2,
      'tx.c': 3,
    });
  });

  it('keeps the other frames when one is malformed', () => {
    expect(parseEmoncmsBulk('[[4,16,1],[9,{},2],7]')).toMatchObject({
      samples: [{ts: 4000, value: 1}],
      errors: [{location: 'Frame 2'}, {location: 'Frame 3'}],
      lastFrameTime: 4000,
    });
  });

  it('stops just past the limit', () => {
    const data = JSON.stringify([[0, 1, ...Array(MAX_READINGS_PER_REQUEST * 4).fill(1)]]);

    expect(parseEmoncmsBulk(data).samples).toHaveLength(MAX_READINGS_PER_REQUEST + 1);
  });

  it('gives samples or located errors for any bytes', () => {
    fc.assert(
      fc.property(anyText, data => {
        expect(isWellFormed(parseEmoncmsBulk(data))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
