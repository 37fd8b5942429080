import {describeEnergyBars, listEnergyBars, listEnergySeries} from 'src/components/screens/Site/energyBars';

const DAYS = [
  {date: '2026-05-31', generationKwh: 10},
  {date: '2026-06-01', generationKwh: 0},
  {date: '2026-06-03', generationKwh: 30},
  {date: '2026-06-04', generationKwh: 5},
];
const WEEK = {days: DAYS, firstDate: '2026-05-29', lastDate: '2026-06-04'};

it('keeps a day without readings as a gap, and a zero as a value', () => {
  const bars = listEnergyBars('7d', WEEK);

  expect(bars.map(bar => bar.generationKwh)).toEqual([null, null, 10, 0, null, 30, 5]);
});

it('sums a year into twelve months', () => {
  const bars = listEnergyBars('year', {...WEEK, firstDate: '2026-01-01'});

  expect(bars).toHaveLength(12);
  expect(bars.filter(bar => bar.generationKwh !== null)).toMatchObject([
    {title: 'May', generationKwh: 10},
    {title: 'June', generationKwh: 35},
  ]);
});

it('omits a series that has no value', () => {
  expect(listEnergySeries(listEnergyBars('7d', WEEK))).toMatchObject([{label: 'Generated'}]);
});

it('names the highest bar in the spoken summary', () => {
  expect(describeEnergyBars(listEnergyBars('7d', WEEK))).toBe('Most generated: Wed 3 Jun, 30.0 kWh.');
});
