import {formatDuration, formatRecentTime, formatUtcOffset} from 'domain/format/dates';
import {formatCoverage, formatNumber, formatQuantity, formatSetting} from 'domain/format/numbers';
import {formatEnergy, formatMoney, formatPower, toMassQuantity} from 'domain/format/units';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time';

describe('quantities', () => {
  it.each([
    {powerKw: null, expected: '–'},
    {powerKw: 0, expected: '0.0 kW'},
    {powerKw: -0.04, expected: '0.0 kW'},
    {powerKw: -18, expected: '−18.0 kW'},
    {powerKw: 99.96, expected: '100 kW'},
    {powerKw: 1840.2, expected: '1,840 kW'},
    {powerKw: 99_999, expected: '99,999 kW'},
    {powerKw: 99_999.6, expected: '100 MW'},
  ])('writes $powerKw kW as "$expected"', ({powerKw, expected}) => {
    expect(formatPower(powerKw)).toBe(expected);
  });

  it('does not round the coverage of a first few readings to none', () => {
    expect([0.002, 0.42].map(formatCoverage)).toEqual(['under 1%', '42%']);
  });

  it('switches to MWh and tonnes for large values', () => {
    expect([formatEnergy(2_500_000), formatQuantity(toMassQuantity(1500))]).toEqual(['2,500 MWh', '1.5 t']);
  });

  it('groups only the integer digits', () => {
    expect(formatNumber(1234567.12345, 5)).toBe('1,234,567.12345');
  });

  it('writes a setting without trailing zeros', () => {
    expect([0, 100, 3.68, 2300].map(formatSetting)).toEqual(['0', '100', '3.68', '2,300']);
  });

  it('drops the minor units of money from 1,000', () => {
    expect([formatMoney(6.45, 'GBP'), formatMoney(-1234.5, 'EUR')]).toEqual(['£6.45', '−€1,235']);
  });
});

describe('dates', () => {
  const adelaide = [{from: 0, offsetMin: 570}];
  const now = Date.parse('2026-06-16T15:00:00Z');

  it.each([
    {time: '2026-06-16T14:45:00Z', expected: '00:15'},
    {time: '2026-06-16T14:15:00Z', expected: '16 Jun, 23:45'},
    {time: '2025-12-31T12:00:00Z', expected: '31 Dec 2025, 21:30'},
  ])('writes $time as "$expected" on the local clock', ({time, expected}) => {
    expect(formatRecentTime(adelaide, Date.parse(time), now)).toBe(expected);
  });

  it('writes the two largest units of a duration', () => {
    const durations = [-5, 48 * MINUTE_MS, 2.25 * HOUR_MS, 10 * HOUR_MS, 3 * DAY_MS + 4.5 * HOUR_MS];
    expect(durations.map(formatDuration)).toEqual(['0 s', '48 min', '2 h 15 min', '10 h', '3 d 4 h']);
  });

  it('writes offsets from UTC', () => {
    expect([0, 570, -300].map(formatUtcOffset)).toEqual(['UTC', 'UTC+9:30', 'UTC−5']);
  });
});
