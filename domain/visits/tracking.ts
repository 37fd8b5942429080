import {MINUTE_MS, SECOND_MS, type EpochMs} from 'domain/time';

import {
  calculateDistanceM,
  getExitTime,
  isAccurate,
  isOutside,
  updatePresence,
  type Presence,
} from './geofence';
import {MAX_PLANNED_DURATION_MS, TRACKING_TIMEOUT_MS} from './limits';
import type {LocationFix} from './locationFix';
import type {CheckOutReason, Visit} from './types';
import {getOverdueTime, getVisitOutcome} from './visit';

const MIN_POINT_INTERVAL_MS = 15 * SECOND_MS;
const MIN_POINT_DISTANCE_M = 15;
/** A stationary user gets a point this often, as evidence of attendance. */
const MAX_POINT_INTERVAL_MS = 5 * MINUTE_MS;

/** A visit as the phone that runs it knows it. */
export interface TrackedVisit {
  visit: Visit;
  presence: Presence;
  /** True from the timeout until the next fix. */
  isTrackingLost: boolean;
}

export function startTracking(visit: Visit, checkInFix: LocationFix | null): TrackedVisit {
  // A scanned code puts the user on the site, unless the position shows otherwise.
  const isElsewhere = checkInFix !== null && isAccurate(checkInFix) && isOutside(visit.geofence, checkInFix);
  const isOnSite = visit.checkInMethod !== 'none' && !isElsewhere;
  return {
    visit,
    presence: {lastInsideAt: isOnSite ? visit.checkInAt : null, absence: null},
    isTrackingLost: false,
  };
}

export function checkOut<Tracked extends TrackedVisit>(
  tracked: Tracked,
  reason: CheckOutReason,
  time: EpochMs,
): Tracked {
  const ts = Math.max(time, tracked.visit.checkInAt);
  const visit = {...tracked.visit, reportedCheckOut: {ts, reason}};
  return {...tracked, visit: {...visit, ...getVisitOutcome(visit, ts)}};
}

/** Call it before any other change at `now`, since a limit may have run out while the app was suspended. */
export function applyTimeLimits<Tracked extends TrackedVisit>(tracked: Tracked, now: EpochMs): Tracked {
  const {visit} = tracked;
  const overdueAt = getOverdueTime(visit);
  const hasTimedOut = visit.isTracked && Math.min(now, overdueAt) - visit.lastFixAt >= TRACKING_TIMEOUT_MS;
  const current = hasTimedOut && !tracked.isTrackingLost ? {...tracked, isTrackingLost: true} : tracked;
  return now >= overdueAt ? checkOut(current, 'overdue', overdueAt) : current;
}

/** A fix of any accuracy shows that tracking works. */
export function applyFix<Tracked extends TrackedVisit>(previous: Tracked, fix: LocationFix): Tracked {
  const {visit, presence, isTrackingLost} = previous;
  const isNewest = fix.ts > visit.lastFixAt;
  const trackingResumedAt = isTrackingLost ? fix.ts : visit.trackingResumedAt;
  const tracked = {
    ...previous,
    visit: isNewest ? {...visit, lastFixAt: fix.ts, trackingResumedAt} : visit,
    presence: updatePresence(presence, visit.geofence, fix),
    isTrackingLost: isTrackingLost && !isNewest,
  };
  const exitTime = getExitTime(tracked.presence);
  return exitTime === null ? tracked : checkOut(tracked, 'left_site', exitTime);
}

/** Returns by how much the planned end can still be postponed. */
export function getMaxExtensionMs({checkInAt, plannedEndAt}: Visit): number {
  return checkInAt + MAX_PLANNED_DURATION_MS - plannedEndAt;
}

export function extendVisit<Tracked extends TrackedVisit>(tracked: Tracked, durationMs: number): Tracked {
  const {visit} = tracked;
  const plannedEndAt = visit.plannedEndAt + Math.min(durationMs, getMaxExtensionMs(visit));
  return {...tracked, visit: {...visit, plannedEndAt}};
}

/** Thins the route: a move counts when it is larger than the fix's own scatter. */
export function isNextRoutePoint(lastPoint: LocationFix | undefined, fix: LocationFix): boolean {
  if (!isAccurate(fix)) {
    return false;
  }
  if (lastPoint === undefined || fix.ts - lastPoint.ts >= MAX_POINT_INTERVAL_MS) {
    return true;
  }
  return (
    fix.ts - lastPoint.ts >= MIN_POINT_INTERVAL_MS &&
    calculateDistanceM(lastPoint, fix) >= Math.max(MIN_POINT_DISTANCE_M, fix.accuracyM)
  );
}
