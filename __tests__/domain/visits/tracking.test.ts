import {buildTestSite} from '__tests__/support/sites';
import {buildTestVisit} from '__tests__/support/visits';
import {DAY_MS, SECOND_MS} from 'domain/time';
import {
  applyFix,
  applyTimeLimits,
  extendVisit,
  isNextRoutePoint,
  startTracking,
} from 'domain/visits/tracking';
import {offsetPosition} from 'src/device/mapViewport';

const site = buildTestSite();
const parseTime = (time: string) => Date.parse(`2026-06-16T${time}Z`);
const buildFix = (time: string, eastM: number, accuracyM = 8) => ({
  ...offsetPosition(site, {eastM, northM: 0}),
  accuracyM,
  ts: parseTime(time),
});

/** The visit starts at 10:00 and is planned until 12:00. */
function trackFixes(fixes, overrides = {}) {
  const visit = buildTestVisit(
    site,
    {userId: 'sam', displayName: 'Sam'},
    {checkInAt: parseTime('10:00'), ...overrides},
  );
  return fixes.reduce(applyFix, startTracking(visit, null));
}

describe('the geofence', () => {
  it('keeps the visit active after exactly 5 min outside', () => {
    expect(trackFixes([buildFix('10:01', 500), buildFix('10:06', 500)]).visit.state).toBe('active');
  });

  it('checks out after more than 5 min outside, as of the first fix outside', () => {
    expect(trackFixes([buildFix('10:01', 500), buildFix('10:06:01', 500)]).visit).toMatchObject({
      state: 'completed',
      checkOutReason: 'left_site',
      checkOutAt: parseTime('10:01'),
    });
  });

  it('restarts the timer on a return', () => {
    const fixes = [
      buildFix('10:01', 500),
      buildFix('10:04', 0),
      buildFix('10:05', 500),
      buildFix('10:09', 500),
    ];

    expect(trackFixes(fixes).visit.state).toBe('active');
  });

  it('gives a fix the benefit of its accuracy', () => {
    expect(trackFixes([buildFix('10:01', 240, 100)]).presence.absence).toBeNull();
  });

  it('field case: ignores a fix 2 km away with an accuracy of 17 km', () => {
    const tracked = trackFixes([buildFix('10:01', 2000, 17_000), buildFix('10:08', 2000, 17_000)]);

    expect(tracked).toMatchObject({visit: {state: 'active'}, presence: {absence: null}});
  });

  it('does not let an inaccurate fix end an absence', () => {
    const fixes = [buildFix('10:01', 500), buildFix('10:03', 0, 17_000), buildFix('10:07', 500)];

    expect(trackFixes(fixes).visit.checkOutReason).toBe('left_site');
  });

  it('field case: runs the exit timer from 10:06 when inside at 10:01 arrives after outside at 10:06', () => {
    const fixes = [buildFix('10:06', 500), buildFix('10:01', 0), buildFix('10:11', 500)];

    expect(trackFixes(fixes).visit.state).toBe('active');
    expect(trackFixes([...fixes, buildFix('10:11:01', 500)]).visit.checkOutAt).toBe(parseTime('10:06'));
  });

  it('ignores a late fix outside that is older than a fix inside', () => {
    expect(trackFixes([buildFix('10:06', 0), buildFix('10:01', 500)]).presence.absence).toBeNull();
  });

  it('does not check out a user who has not reached the site yet', () => {
    const fixes = [buildFix('10:01', 9000), buildFix('10:09', 2000)];

    expect(trackFixes(fixes, {checkInMethod: 'none'}).visit.state).toBe('active');
  });
});

describe('the time limits', () => {
  it('field case: finds tracking lost, not the site left, when fixes stop for 10 min', () => {
    const tracked = trackFixes([buildFix('10:01', 500)]);

    expect(applyTimeLimits(tracked, parseTime('10:10:59')).isTrackingLost).toBe(false);
    expect(applyTimeLimits(tracked, parseTime('10:11'))).toMatchObject({
      isTrackingLost: true,
      visit: {state: 'active'},
    });
  });

  it('takes an inaccurate fix as proof that tracking works', () => {
    expect(applyTimeLimits(trackFixes([buildFix('10:08', 0, 900)]), parseTime('10:12')).isTrackingLost).toBe(
      false,
    );
  });

  it('never loses the tracking of a visit without location', () => {
    expect(applyTimeLimits(trackFixes([], {isTracked: false}), parseTime('11:00')).isTrackingLost).toBe(
      false,
    );
  });

  it('is active until 30 min after the planned end', () => {
    expect(applyTimeLimits(trackFixes([]), parseTime('12:29:59')).visit.state).toBe('active');
  });

  it('dates an overdue check-out to the limit, however late the app wakes', () => {
    expect(applyTimeLimits(trackFixes([]), parseTime('18:00')).visit).toMatchObject({
      state: 'overdue',
      checkOutReason: 'overdue',
      checkOutAt: parseTime('12:30'),
    });
  });

  it('extends a visit to a day at most', () => {
    expect(extendVisit(trackFixes([]), DAY_MS).visit.plannedEndAt).toBe(parseTime('10:00') + DAY_MS);
  });
});

it('thins an hour of standing still, with a fix every 5 s, to 12 points', () => {
  const route = [];
  for (let index = 0; index < 720; index++) {
    const fix = {...buildFix('10:00', index % 7), ts: parseTime('10:00') + index * 5 * SECOND_MS};
    if (isNextRoutePoint(route.at(-1), fix)) {
      route.push(fix);
    }
  }

  expect(route).toHaveLength(12);
});
