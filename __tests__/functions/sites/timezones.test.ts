import fc from 'fast-check';
import {IANAZone} from 'luxon';

import {getUtcOffsetMin} from 'domain/time';
import {getTimezoneOffsets, listTimezones} from 'functions/src/sites/timezones';

const NOW = Date.parse('2026-06-16T11:00:00Z');

it('finds the minute of a daylight-saving change', () => {
  expect(getTimezoneOffsets('Europe/Helsinki', NOW)).toContainEqual({
    from: Date.parse('2025-03-30T01:00:00Z'),
    offsetMin: 180,
  });
});

it('finds a daylight-saving period of one week', () => {
  const offsets = getTimezoneOffsets('America/Recife', NOW);

  expect(getUtcOffsetMin(offsets, Date.parse('2000-10-11T12:00:00Z'))).toBe(-120);
});

it.each(['Africa/Casablanca', 'America/Sao_Paulo', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'Pacific/Apia'])(
  'agrees with the zone database for %s from 2000 until 10 years ahead',
  timezone => {
    const offsets = getTimezoneOffsets(timezone, NOW);

    fc.assert(
      fc.property(fc.integer({min: Date.UTC(2000, 0, 1), max: Date.UTC(2036, 5, 16)}), time => {
        expect(getUtcOffsetMin(offsets, time)).toBe(IANAZone.create(timezone).offset(time));
      }),
      {seed: 1, numRuns: 300},
    );
  },
);

it('lists zones by their current names, with their current offsets', () => {
  expect(listTimezones(NOW)).toEqual(
    expect.arrayContaining([
      {timezone: 'Asia/Kolkata', offsetMin: 330},
      {timezone: 'Europe/London', offsetMin: 60},
    ]),
  );
});
