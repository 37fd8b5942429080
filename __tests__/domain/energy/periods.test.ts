import {summarisePeriod} from 'domain/energy/periods';

const UTC_OFFSETS = [{from: 0, offsetMin: 120}];
const DATES = {firstDate: '2026-06-01', lastDate: '2026-06-04'};
const DAYS = [
  {date: '2026-05-31', forwardKwh: 100, coveredHours: 24},
  {date: '2026-06-01', forwardKwh: 10, coveredHours: 24},
  {date: '2026-06-04', forwardKwh: 3, lostKwh: 1, coveredHours: 12},
];
const STORED = {days: DAYS, readAt: Date.parse('2026-06-20T00:00Z')};

describe('summarisePeriod', () => {
  it('states the coverage of a period with missing days', () => {
    expect(summarisePeriod(STORED, null, DATES, UTC_OFFSETS)).toMatchObject({
      totals: {forwardKwh: 13},
      coverageRatio: 0.375,
    });
  });

  it('takes the known live values in place of their rollup', () => {
    const liveDay = {date: '2026-06-04', forwardKwh: 5, lostKwh: null};
    expect(summarisePeriod(STORED, liveDay, DATES, UTC_OFFSETS).totals).toMatchObject({
      forwardKwh: 15,
      lostKwh: 1,
    });
  });

  it('gives no total, not zero, without data', () => {
    expect(summarisePeriod({...STORED, days: []}, null, DATES, UTC_OFFSETS).totals).toEqual({});
  });
});
