import fc from 'fast-check';
import {DateTime} from 'luxon';

import {FIXED_START_TIME} from 'dev/clockState';
import {addDays, getLocalDate, getLocalDayRange, getUtcOffsetMin, HOUR_MS, listDates} from 'domain/time';
import {getTimezoneOffsets} from 'functions/src/sites/timezones';

const getOffsets = (timezone: string) => getTimezoneOffsets(timezone, FIXED_START_TIME);

const timezoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
const timeArbitrary = fc.integer({min: Date.UTC(2020, 0), max: Date.UTC(2030, 0)});

describe('getUtcOffsetMin', () => {
  const offsets = [
    {from: 1000, offsetMin: 60},
    {from: 2000, offsetMin: 120},
  ];

  it('applies the first offset before its start', () => {
    expect(getUtcOffsetMin(offsets, 0)).toBe(60);
  });

  it('changes exactly at the start of the next offset', () => {
    expect([getUtcOffsetMin(offsets, 1999), getUtcOffsetMin(offsets, 2000)]).toEqual([60, 120]);
  });
});

describe('dates', () => {
  it('adds days across a year boundary in both directions', () => {
    expect([addDays('2026-12-31', 1), addDays('2027-01-01', -1)]).toEqual(['2027-01-01', '2026-12-31']);
  });

  it('lists both end dates and a leap day', () => {
    expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });

  it('lists no date for a reversed range', () => {
    expect(listDates('2026-06-16', '2026-06-10')).toEqual([]);
  });

  it('gives the same local date as the IANA database', () => {
    fc.assert(
      fc.property(timezoneArbitrary, timeArbitrary, (zone, time) => {
        expect(getLocalDate(getOffsets(zone), time)).toBe(DateTime.fromMillis(time, {zone}).toISODate());
      }),
      {seed: 1},
    );
  });
});

describe('getLocalDayRange', () => {
  it.each([
    {timezone: 'Europe/Berlin', date: '2026-03-29', start: '2026-03-28T23:00Z', hourCount: 23},
    {timezone: 'Europe/Berlin', date: '2026-10-25', start: '2026-10-24T22:00Z', hourCount: 25},
    // Midnight is skipped.
    {timezone: 'America/Santiago', date: '2025-09-07', start: '2025-09-07T04:00Z', hourCount: 23},
    // The hour before midnight is repeated.
    {timezone: 'America/Santiago', date: '2025-04-05', start: '2025-04-05T03:00Z', hourCount: 25},
    // The hour after midnight is repeated.
    {timezone: 'America/Havana', date: '2025-11-02', start: '2025-11-02T04:00Z', hourCount: 25},
  ])('spans $hourCount hours on $date in $timezone', ({timezone, date, start, hourCount}) => {
    expect(getLocalDayRange(getOffsets(timezone), date)).toEqual({
      start: Date.parse(start),
      end: Date.parse(start) + hourCount * HOUR_MS,
    });
  });

  it('contains every instant of its local date', () => {
    fc.assert(
      fc.property(timezoneArbitrary, timeArbitrary, (timezone, time) => {
        const offsets = getOffsets(timezone);
        const {start, end} = getLocalDayRange(offsets, getLocalDate(offsets, time));
        expect(start <= time && time < end).toBe(true);
      }),
      {seed: 1},
    );
  });
});
