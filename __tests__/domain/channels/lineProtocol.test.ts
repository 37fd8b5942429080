import {Point} from '@influxdata/influxdb-client';
import fc from 'fast-check';

import {parseLineProtocol, TIMESTAMP_CONVERTERS} from 'domain/channels/lineProtocol';
import {MAX_READINGS_PER_REQUEST} from 'domain/ingest/types';

const NOW = Date.parse('2026-06-16T11:00:00Z');
const PROPERTY_OPTIONS = {seed: 8086, numRuns: 500};

function parseText(text, precision = 'ns') {
  return parseLineProtocol(text, TIMESTAMP_CONVERTERS.get(precision), NOW);
}

function listValues(text) {
  return parseText(text).samples.map(({channel, value}) => [channel.name, value]);
}

it('reads floats, integers and booleans, and skips text', () => {
  expect(listValues('m a=-1.5e2,b=3i,c=4u,d=true,e=F,f="x, y=1",g=.5')).toEqual([
    ['m.a', -150],
    ['m.b', 3],
    ['m.c', 4],
    ['m.d', 1],
    ['m.e', 0],
    ['m.g', 0.5],
  ]);
});

it('removes escapes, and names a channel the same for any order of tags', () => {
  expect(listValues('a\\ b,z=1,t\\,=x\\=y f\\ 1=1\na\\ b,t\\,=x\\=y,z=1 f\\ 1=2')).toEqual([
    ['a b.f 1 (t,=x=y, z=1)', 1],
    ['a b.f 1 (t,=x=y, z=1)', 2],
  ]);
});

it.each([
  ['ns', '1781607599999999999', NOW - 1],
  ['n', '1781607600000000000', NOW],
  ['us', '1781607600000000', NOW],
  ['ms', '1781607600000', NOW],
  ['s', '1781607600', NOW],
  ['h', '494891', NOW],
  ['s', '', NOW],
])('reads the precision %s in "%s"', (precision, digits, expectedTime) => {
  expect(parseText(`m value=1 ${digits}`, precision).samples[0].ts).toBe(expectedTime);
});

it('ignores a byte order mark, comments, blank lines and carriage returns', () => {
  expect(parseText('\uFEFF# a "comment\r\n\r\nm value=1\r\nm value=2 5\r\n')).toMatchObject({
    samples: [{value: 1}, {value: 2}],
    errors: [],
  });
});

it('reads on after a text value that spans lines', () => {
  expect(parseText('m note="one\n\\"two\\"",value=1\nbad')).toMatchObject({
    samples: [{value: 1}],
    errors: [{location: 'Line 3'}],
  });
});

it.each([
  'm',
  'm,tag a=1',
  ',t=1 a=1',
  'm a=1,b=',
  'm a=NaN',
  'm a=1e999',
  'm a=0x10',
  'm a=1 noon',
  'm a="open',
])('rejects the line %s alone', line => {
  expect(parseText(`m value=1\n${line}\nm note="x",value=2`)).toMatchObject({
    samples: [{value: 1}, {value: 2}],
    errors: [{location: 'Line 2'}],
  });
});

it('takes a Home Assistant entity’s value and unit, and none of its attributes', () => {
  const {samples} = parseText('W,domain=sensor,entity_id=pv friendly_name=2,icon_str="mdi:sun",value=410');

  expect(samples).toMatchObject([
    {channel: {name: 'sensor.pv', unit: 'W', isSentOnChange: true}, value: 410},
  ]);
});

it('starts another channel when an entity changes its unit', () => {
  const {samples} = parseText(
    'W,domain=sensor,entity_id=pv value=410\nkW,domain=sensor,entity_id=pv value=0.4',
  );

  expect(samples[0].channel.id).not.toBe(samples[1].channel.id);
});

it('keeps an evcc charger one channel whichever car is plugged in', () => {
  expect(listValues('chargePower,loadpoint=Yard,vehicle=Zoe value=1')).toEqual([
    ['chargePower (loadpoint=Yard)', 1],
  ]);
});

it.each([
  ['m power_kw=1', 'kW'],
  ['m,unit=Wh yield=1', 'Wh'],
  ['m flow=1', null],
])('finds the unit that %s states', (line, expectedUnit) => {
  expect(parseText(line).samples[0].channel.unit).toBe(expectedUnit);
});

it.each([
  ['lines', 'm a=1\n'.repeat(MAX_READINGS_PER_REQUEST * 2)],
  ['fields', `m ${'a=1,'.repeat(MAX_READINGS_PER_REQUEST * 2)}`],
  ['errors', 'x\n'.repeat(MAX_READINGS_PER_REQUEST * 2)],
])('stops just past the limit of %s', (_name, text) => {
  const {samples, errors} = parseText(text);

  expect(samples.length + errors.length).toBe(MAX_READINGS_PER_REQUEST + 1);
});

it('gives samples or an error on an existing line for any bytes', () => {
  const token = fc.constantFrom(...'m=,= \n\n"\\#1-.ei\r', 'm a=1', 'true');
  const anyText = fc.oneof(
    fc.uint8Array({maxLength: 200}).map(bytes => Buffer.from(bytes).toString()),
    fc.array(token, {maxLength: 60, size: 'max'}).map(tokens => tokens.join('')),
  );
  fc.assert(
    fc.property(anyText, text => {
      const {samples, errors} = parseText(text);
      const locations = text.split('\n').map((_, index) => `Line ${index + 1}`);

      expect(samples.every(({ts, value}) => Number.isFinite(ts + value))).toBe(true);
      expect(locations).toEqual(expect.arrayContaining(errors.map(({location}) => location)));
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads back whatever the official client writes', () => {
  const name = fc
    .string({unit: fc.constantFrom(...'ab ,=é"'), minLength: 1, maxLength: 8})
    .map(text => `x${text}`);
  const value = fc.double({noNaN: true, noDefaultInfinity: true}).map(number => number + 0);
  fc.assert(
    fc.property(
      name,
      name,
      name,
      fc.string({unit: 'binary'}),
      value,
      (measurement, tag, field, note, number) => {
        const point = new Point(measurement)
          .tag(tag, tag)
          .floatField(field, number)
          .stringField('note', note);

        expect(parseText(point.timestamp(String(NOW)).toLineProtocol(), 'ms')).toMatchObject({
          samples: [{channel: {name: `${measurement}.${field} (${tag}=${tag})`}, ts: NOW, value: number}],
          errors: [],
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
