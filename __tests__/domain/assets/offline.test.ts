import {getOfflineTime} from 'domain/assets/offline';
import {getUtcDate, MINUTE_MS} from 'domain/time';

const ASSET = {offlineTimeoutMin: 15, isNightStandbyEnabled: true};
const TROMSO = {lat: 69.65, lng: 18.96};

describe('getOfflineTime with night standby', () => {
  it.each([
    {name: 'noon in Devon', site: {lat: 50.7, lng: -3.5}, time: '2026-06-16T12:00:00Z'},
    {name: 'morning in Auckland', site: {lat: -36.8, lng: 174.8}, time: '2026-06-16T22:00:00Z'},
    {name: 'the midnight sun', site: TROMSO, time: '2026-06-16T23:00:00Z'},
  ])('adds only the timeout in $name', ({site, time}) => {
    expect(getOfflineTime(ASSET, site, Date.parse(time))).toBe(Date.parse(time) + 15 * MINUTE_MS);
  });

  it('waits for the same morning after midnight', () => {
    const offlineTime = getOfflineTime(ASSET, {lat: 50.7, lng: -3.5}, Date.parse('2026-06-16T01:00:00Z'));

    expect(new Date(offlineTime).toISOString()).toMatch(/^2026-06-16T0[45]:/);
  });

  it('waits for the end of the polar night', () => {
    expect(getUtcDate(getOfflineTime(ASSET, TROMSO, Date.parse('2026-12-10T12:00:00Z')))).toMatch(
      /^2027-01-(1[5-9]|2\d)/,
    );
  });
});
