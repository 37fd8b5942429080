import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from 'domain/time';
import {describeSiteTime, formatAge, formatLastUpdated, isCurrent} from 'src/utils/freshness';

const UTC = [{from: 0, offsetMin: 0}];
const NOW = Date.parse('2026-06-16T15:00:00Z');

it('calls a reading current for exactly 15 minutes', () => {
  const limit = NOW - 15 * MINUTE_MS;
  expect([isCurrent(limit, NOW), isCurrent(limit - 1, NOW), isCurrent(null, NOW)]).toEqual([
    true,
    false,
    false,
  ]);
});

it.each([
  {ageMs: -MINUTE_MS, expected: 'just now'},
  {ageMs: 20 * SECOND_MS, expected: '20 s ago'},
  {ageMs: 3.9 * HOUR_MS, expected: '3 h ago'},
  {ageMs: DAY_MS, expected: '15 Jun, 15:00'},
])('writes an age of $ageMs ms as "$expected"', ({ageMs, expected}) => {
  expect(formatAge(UTC, NOW - ageMs, NOW)).toBe(expected);
});

it('gives the time and the age of the last update', () => {
  expect(formatLastUpdated(UTC, NOW - 48 * MINUTE_MS, NOW)).toBe('Last updated 14:12 (48 min ago).');
});

it('names the site’s offset only when the phone’s differs', () => {
  const site = [{from: 0, offsetMin: 120}];
  expect([describeSiteTime(site, UTC, NOW), describeSiteTime(site, site, NOW)]).toEqual([
    'Site time (UTC+2)',
    null,
  ]);
});
