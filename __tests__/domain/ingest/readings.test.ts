import fc from 'fast-check';

import {parseJsonReading} from 'domain/ingest/parseJsonReading';
import {splitReadings} from 'domain/ingest/splitReadings';
import {validateReadings} from 'domain/ingest/validateReadings';
import {DAY_MS, MINUTE_MS} from 'domain/time';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const READING = {sourceId: 'inv-1', ts: NOW, metric: 'power_kw', value: 4.2};
const ENTRY = {...READING, ts: '2027-01-10T12:00:00Z'};
const PROPERTY_OPTIONS = {seed: 1, numRuns: 300};

describe('parseJsonReading', () => {
  it.each(['2027-01-10T12:00:00Z', '2027-01-10T14:00+02:00', '2027-01-10T12:00:00.000000Z'])(
    'reads the time %s',
    ts => {
      expect(parseJsonReading({...ENTRY, ts})).toEqual(READING);
    },
  );

  it.each([
    {field: 'ts', value: '2027-01-10T12:00:00'},
    {field: 'ts', value: '2027-02-30T12:00:00Z'},
    {field: 'ts', value: '2027-13-01T12:00:00Z'},
    {field: 'ts', value: NOW},
    {field: 'metric', value: 'constructor'},
    {field: 'value', value: '4.2'},
    {field: 'value', value: null},
    {field: 'sourceId', value: ''},
  ])('names $field as the reason for $value', ({field, value}) => {
    expect(parseJsonReading({...ENTRY, [field]: value})).toEqual({
      reason: expect.stringMatching(`^${field} `),
    });
  });

  it('gives a reading with a finite time, or a reason, for any JSON', () => {
    const changedEntry = fc
      .tuple(fc.constantFrom(...Object.keys(ENTRY)), fc.jsonValue())
      .map(([field, value]) => ({...ENTRY, [field]: value}));
    fc.assert(
      fc.property(fc.oneof(fc.jsonValue(), changedEntry), entry => {
        const parsed = parseJsonReading(entry);
        expect('reason' in parsed || Number.isFinite(parsed.ts)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('validateReadings', () => {
  const assets = [
    {sourceId: 'inv-1', capacityKw: 5},
    {sourceId: '', capacityKw: 5},
  ];
  const getReason = change =>
    validateReadings([{...READING, ...change}], assets, NOW).rejectedReadings[0]?.reason;

  it.each([
    {ts: NOW + 5 * MINUTE_MS},
    {ts: Date.UTC(2000, 0, 1)},
    {value: -0.08},
    {metric: 'consumption_kw', value: 30},
    {metric: 'energy_kwh', value: 2113405},
  ])('accepts %j', change => {
    expect(getReason(change)).toBeUndefined();
  });

  it.each([
    {change: {ts: NOW + 5 * MINUTE_MS + 1}, reason: 'future'},
    {change: {ts: Date.UTC(2000, 0, 1) - 1}, reason: '2000'},
    {change: {value: -4200}, reason: 'watts'},
    {change: {value: 1e9}, reason: 'Check the sensor'},
    {change: {value: Infinity}, reason: 'finite'},
    {change: {metric: 'soc_pct', value: 255}, reason: 'outside the range'},
    {change: {sourceId: 'inv-2'}, reason: '"inv-2"'},
    {change: {sourceId: ''}, reason: 'No asset'},
  ])('rejects $change', ({change, reason}) => {
    expect(getReason(change)).toContain(reason);
  });
});

describe('splitReadings', () => {
  it('keeps every reading once, in slices that ascend by day', () => {
    const reading = fc.record({
      sourceId: fc.nat(20).map(String),
      ts: fc.nat(400).map(dayCount => NOW - dayCount * DAY_MS),
    });
    fc.assert(
      fc.property(fc.array(reading, {maxLength: 300, size: 'max'}), readings => {
        expect(splitReadings(readings).flat()).toEqual(readings.toSorted((a, b) => a.ts - b.ts));
      }),
      {...PROPERTY_OPTIONS, numRuns: 50},
    );
  });
});
