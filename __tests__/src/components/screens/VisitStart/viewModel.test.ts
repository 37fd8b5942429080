import {HOUR_MS} from 'domain/time';
import {formatPlannedEnd, resolvePlannedEnd} from 'src/components/screens/VisitStart/viewModel';

const UTC_OFFSETS = [{from: 0, offsetMin: 330}];
const NOW = Date.parse('2026-06-16T22:15:40+05:30');

it.each([
  {plannedEnd: HOUR_MS, expected: '23:15'},
  {plannedEnd: 2 * HOUR_MS, expected: '00:15 tomorrow'},
  {plannedEnd: '22:16', expected: '22:16'},
  {plannedEnd: '22:15', expected: '22:15 tomorrow'},
  {plannedEnd: '01:00', expected: '01:00 tomorrow'},
])('resolves $plannedEnd at 22:15 site time to $expected', ({plannedEnd, expected}) => {
  expect(formatPlannedEnd(UTC_OFFSETS, resolvePlannedEnd(plannedEnd, UTC_OFFSETS, NOW), NOW)).toBe(expected);
});
