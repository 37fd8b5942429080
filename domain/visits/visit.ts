import type {EpochMs, UtcOffsets} from 'domain/time';

import {OVERDUE_DELAY_MS} from './limits';
import type {Visit, VisitCheckIn, VisitOutcome, VisitProgress, VisitSummary} from './types';

/** Returns the document of a visit that the server has not reviewed yet. */
export function buildVisit(checkIn: VisitCheckIn, plannedEndAt: EpochMs): Visit {
  return {
    ...checkIn,
    plannedEndAt,
    lastFixAt: checkIn.checkInAt,
    trackingResumedAt: null,
    reportedCheckOut: null,
    assetIds: [],
    assetNames: [],
    workDone: '',
    summarySavedAt: null,
    state: 'active',
    checkOutAt: null,
    checkOutReason: null,
    verification: null,
    receivedAt: null,
    alertOpenedAt: null,
    trackingLoss: null,
    events: [],
    reviewDueAt: 0,
  };
}

export function pickProgress(visit: VisitProgress): VisitProgress {
  const {plannedEndAt, lastFixAt, trackingResumedAt, reportedCheckOut} = visit;
  return {plannedEndAt, lastFixAt, trackingResumedAt, reportedCheckOut};
}

export function pickSummary({assetIds, assetNames, workDone, summarySavedAt}: VisitSummary): VisitSummary {
  return {assetIds, assetNames, workDone, summarySavedAt};
}

export function getOverdueTime({plannedEndAt}: Pick<VisitProgress, 'plannedEndAt'>): EpochMs {
  return plannedEndAt + OVERDUE_DELAY_MS;
}

/** A check-out counts by the time at which it was made, however late it arrives. */
export function getVisitOutcome(progress: VisitProgress, now: EpochMs): VisitOutcome {
  const {reportedCheckOut: checkOut} = progress;
  const overdueAt = getOverdueTime(progress);
  if (checkOut !== null && checkOut.reason !== 'overdue' && checkOut.ts < overdueAt) {
    return {state: 'completed', checkOutAt: checkOut.ts, checkOutReason: checkOut.reason};
  }
  if (checkOut !== null || now >= overdueAt) {
    return {state: 'overdue', checkOutAt: overdueAt, checkOutReason: 'overdue'};
  }
  return {state: 'active', checkOutAt: null, checkOutReason: null};
}

/** The site's time zone, for formatting the visit's times without the site. */
export function getVisitUtcOffsets({utcOffsetMin}: Pick<Visit, 'utcOffsetMin'>): UtcOffsets {
  return [{from: 0, offsetMin: utcOffsetMin}];
}
