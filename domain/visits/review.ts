import {MINUTE_MS, type EpochMs} from 'domain/time';

import {TRACKING_TIMEOUT_MS} from './limits';
import type {TrackingLoss, Visit, VisitEvent} from './types';
import {getOverdueTime, getVisitOutcome} from './visit';

/** How long the alert stays open for a loss that was over before the phone could report it. */
const PAST_LOSS_HOLD_MS = 15 * MINUTE_MS;

function addEvent(visit: Visit, type: VisitEvent['type'], ts: EpochMs): Visit {
  return {...visit, events: [...visit.events, {type, ts}]};
}

function reviewOutcome(visit: Visit, now: EpochMs): Visit {
  const outcome = getVisitOutcome(visit, now);
  if (outcome.state === visit.state && outcome.checkOutAt === visit.checkOutAt) {
    return visit;
  }
  const changedVisit = {...visit, ...outcome};
  const correctedVisit =
    visit.state === 'overdue' ? addEvent(changedVisit, 'overdue_corrected', now) : changedVisit;
  return outcome.state === 'overdue'
    ? addEvent(correctedVisit, 'overdue', getOverdueTime(visit))
    : correctedVisit;
}

function hasTimedOut({lastFixAt}: Visit, time: EpochMs): boolean {
  return time - lastFixAt >= TRACKING_TIMEOUT_MS;
}

function isLossOver(visit: Visit, lossLastFixAt: EpochMs, now: EpochMs): boolean {
  return visit.reportedCheckOut !== null || (visit.lastFixAt > lossLastFixAt && !hasTimedOut(visit, now));
}

function startLoss(visit: Visit, trackingLoss: TrackingLoss): Visit {
  return addEvent({...visit, trackingLoss}, 'tracking_lost', trackingLoss.lastFixAt + TRACKING_TIMEOUT_MS);
}

function endLoss(visit: Visit, loss: TrackingLoss, now: EpochMs): Visit {
  const trackedVisit = {...visit, trackingLoss: null};
  if (visit.trackingResumedAt !== null && visit.trackingResumedAt > loss.lastFixAt) {
    return addEvent(trackedVisit, 'tracking_resumed', visit.trackingResumedAt);
  }
  // Without a gap on the phone, the fixes were made in time and only the signal was missing.
  return hasTimedOut(visit, visit.checkOutAt ?? now)
    ? trackedVisit
    : addEvent(trackedVisit, 'tracking_corrected', now);
}

function reviewTracking(visit: Visit, now: EpochMs): Visit {
  const loss = visit.trackingLoss;
  if (loss !== null) {
    return isLossOver(visit, loss.lastFixAt, now) && now >= loss.holdUntil
      ? endLoss(visit, loss, now)
      : visit;
  }
  return visit.isTracked && visit.state === 'active' && hasTimedOut(visit, now)
    ? startLoss(visit, {lastFixAt: visit.lastFixAt, holdUntil: now})
    : visit;
}

function getReviewDueTime(visit: Visit, now: EpochMs): EpochMs | null {
  const {state, isTracked, trackingLoss: loss} = visit;
  const dueTime = Math.min(
    state === 'active' ? getOverdueTime(visit) : Infinity,
    state === 'active' && isTracked && loss === null ? visit.lastFixAt + TRACKING_TIMEOUT_MS : Infinity,
    loss !== null && loss.holdUntil > now ? loss.holdUntil : Infinity,
  );
  return dueTime === Infinity ? null : dueTime;
}

/** Returns the visit with the server's verdicts at `now`. Reviewing the result again changes nothing. */
export function reviewVisit(visit: Visit, now: EpochMs): Visit {
  const reviewedVisit = reviewTracking(reviewOutcome(visit, now), now);
  return {...reviewedVisit, reviewDueAt: getReviewDueTime(reviewedVisit, now)};
}

/** False after a routine fix, which only postpones the next review: the earlier time does no harm. */
export function isReviewNeeded(visit: Visit, now: EpochMs): boolean {
  const reviewedVisit = reviewVisit(visit, now);
  return (
    visit.verification === null ||
    reviewedVisit.state !== visit.state ||
    reviewedVisit.events !== visit.events ||
    reviewedVisit.trackingLoss !== visit.trackingLoss
  );
}

/** Records the phone's report of no fix after `lastFixAt`, unless the server has noticed the same gap. */
export function recordTrackingLoss(visit: Visit, lastFixAt: EpochMs, now: EpochMs): Visit {
  // Two gaps start at least a timeout apart, and the server may lack the last few fixes before one.
  const isKnown = visit.events.some(
    ({type, ts}) =>
      type === 'tracking_lost' && Math.abs(lastFixAt + TRACKING_TIMEOUT_MS - ts) < TRACKING_TIMEOUT_MS,
  );
  if (isKnown || !visit.isTracked) {
    return visit;
  }
  return startLoss(visit, {
    lastFixAt,
    holdUntil: isLossOver(visit, lastFixAt, now) ? now + PAST_LOSS_HOLD_MS : now,
  });
}
