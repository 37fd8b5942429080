import {getEnergyDates} from 'src/components/screens/Site/energyPeriods';

const UTC_PLUS_TEN = [{from: 0, offsetMin: 600}];

it('covers the year up to today', () => {
  expect(getEnergyDates('year', UTC_PLUS_TEN, Date.UTC(2026, 5, 16))).toEqual({
    firstDate: '2026-01-01',
    lastDate: '2026-06-16',
  });
});

it('starts a new year at the site’s midnight', () => {
  expect(getEnergyDates('year', UTC_PLUS_TEN, Date.UTC(2026, 11, 31, 14))).toEqual({
    firstDate: '2027-01-01',
    lastDate: '2027-01-01',
  });
});
