import {calculateValueDomain, listTimeTicks} from 'domain/charts/axes';
import {buildShortfallPath} from 'domain/charts/geometry';
import {formatPower} from 'domain/format/units';
import {DAY_MS, HOUR_MS} from 'domain/time';
import {describeChart} from 'src/components/charts/describeChart';

const KOLKATA = [{from: 0, offsetMin: 330}];
const END = Date.parse('2026-06-16T11:07:00Z');

function listLabels(spanMs, utcOffsets = KOLKATA, end = END) {
  return listTimeTicks({start: end - spanMs, end}, utcOffsets, 5).map(({label}) => label);
}

describe('time axis', () => {
  it('puts ticks on round hours of the site’s clock', () => {
    expect(listLabels(DAY_MS)).toEqual(['18:00', '00:00', '06:00', '12:00']);
  });

  it('keeps round hours across a change to summer time', () => {
    const helsinki = [
      {from: 0, offsetMin: 120},
      {from: Date.parse('2025-03-30T01:00:00Z'), offsetMin: 180},
    ];
    expect(listLabels(DAY_MS, helsinki, Date.parse('2025-03-30T14:00:00Z'))).toEqual([
      '18:00',
      '00:00',
      '06:00',
      '12:00',
    ]);
  });

  it.each([
    {dayCount: 7, expected: ['Wed 10', 'Fri 12', 'Sun 14', 'Tue 16']},
    {dayCount: 30, expected: ['18 May', '24 May', '30 May', '5 Jun', '11 Jun']},
    {dayCount: 365, expected: ['Jul ’25', 'Oct ’25', 'Jan ’26', 'Apr ’26']},
    {dayCount: 1500, expected: ['2023', '2024', '2025', '2026']},
  ])('labels $dayCount days by date', ({dayCount, expected}) => {
    expect(listLabels(dayCount * DAY_MS)).toEqual(expected);
  });
});

describe('value axis', () => {
  it.each([
    {name: 'round limits', values: [0, 57], expected: [0, 60]},
    {name: 'both signs', values: [-18, 25], expected: [-20, 30]},
    {name: 'no extra step for a standby draw', values: [-0.08, 8], expected: [-0.08, 8]},
    {name: 'a span when every value is zero', values: [0, 0], expected: [0, 1]},
  ])('has $name', ({values, expected}) => {
    expect(calculateValueDomain(values)).toEqual(expected);
  });
});

it('tints a shortfall, but neither a surplus nor a gap', () => {
  const points = [
    {ts: 0, actual: 9, expected: 8},
    {ts: 1, actual: 5, expected: 8},
    {ts: 2, actual: null, expected: 8},
  ];
  expect(buildShortfallPath(points, (x, y) => ({x, y}), {isCurtailed: false})).toBe(
    'M0.0 9.0L1.0 8.0L1.0 5.0L0.0 9.0Z',
  );
});

it.each([
  {isCurtailed: false, expectedPath: 'M0.0 8.0L1.0 5.0L1.0 5.0L0.0 5.0Z'},
  {isCurtailed: true, expectedPath: 'M0.0 5.0L1.0 8.0L1.0 5.0L0.0 5.0Z'},
])('includes only the points with isCurtailed $isCurtailed in the area', ({isCurtailed, expectedPath}) => {
  const points = [
    {ts: 0, actual: 5, expected: 8},
    {ts: 1, actual: 5, expected: 8, isCurtailed: true},
  ];
  expect(buildShortfallPath(points, (x, y) => ({x, y}), {isCurtailed})).toBe(expectedPath);
});

it('summarises the chart for a screen reader', () => {
  const points = [
    {ts: END - HOUR_MS, actual: 50, expected: 51},
    {ts: END, actual: 26.1, expected: 40.8},
  ];
  const range = {start: END - DAY_MS, end: END};
  expect(describeChart({title: 'Power', points, range, utcOffsets: KOLKATA, formatValue: formatPower})).toBe(
    'Power. Highest 50.0 kW at 15:37. Lowest 26.1 kW. Latest 26.1 kW. Expected 40.8 kW.',
  );
});
