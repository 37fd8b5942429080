import type {Coordinates} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';

import type {LocationFix} from './locationFix';

export type CheckInMethod = 'qr' | 'proximity' | 'none';
export type CheckOutReason = 'manual' | 'left_site' | 'overdue';
export type VisitState = 'active' | 'completed' | 'overdue';

export interface Geofence extends Coordinates {
  radiusM: number;
}

/** Fixed at the check-in. The names and the geofence are copies, so that a visit outlasts its subjects. */
export interface VisitCheckIn {
  id: string;
  orgId: string;
  siteId: string;
  siteName: string;
  geofence: Geofence;
  /** The site's offset from UTC at the check-in. */
  utcOffsetMin: number;
  userId: string;
  userName: string;
  checkInMethod: CheckInMethod;
  checkInAt: EpochMs;
  scannedQrCode: string | null;
  /** False when the phone had no location permission: there is no route, geofence or tracking alert. */
  isTracked: boolean;
  /** The alert that the visit answers. */
  alertId: string | null;
}

export interface CheckOut {
  ts: EpochMs;
  reason: CheckOutReason;
}

/** Written by the phone that runs the visit. */
export interface VisitProgress {
  plannedEndAt: EpochMs;
  /** The time of the newest fix of any accuracy; before the first, that of the check-in. */
  lastFixAt: EpochMs;
  /** The time of the first fix after the latest loss of tracking. */
  trackingResumedAt: EpochMs | null;
  reportedCheckOut: CheckOut | null;
}

/** Written by the visit's user, after the check-out. */
export interface VisitSummary {
  assetIds: string[];
  /** In the order of `assetIds`. */
  assetNames: string[];
  workDone: string;
  summarySavedAt: EpochMs | null;
}

/** Follows from the progress and the time; see `getVisitOutcome`. */
export interface VisitOutcome {
  state: VisitState;
  checkOutAt: EpochMs | null;
  checkOutReason: CheckOutReason | null;
}

export interface Verification {
  isVerified: boolean;
  /** Whether the fix at the check-in passed the proximity check, whichever the method. */
  isPositionConfirmed: boolean;
}

export interface VisitEvent {
  /** A `corrected` event withdraws the verdict before it, on data that was made in time and arrived late. */
  type: 'overdue' | 'overdue_corrected' | 'tracking_lost' | 'tracking_resumed' | 'tracking_corrected';
  ts: EpochMs;
}

/** The loss of tracking that managers were last alerted to, until it is over. */
export interface TrackingLoss {
  lastFixAt: EpochMs;
  /** The alert stays open until this time at least. */
  holdUntil: EpochMs;
}

/** Written only by the server. A new visit has the values of `buildVisit`. */
export interface VisitReview extends VisitOutcome {
  /** Null until the server has repeated the check. */
  verification: Verification | null;
  receivedAt: EpochMs | null;
  alertOpenedAt: EpochMs | null;
  trackingLoss: TrackingLoss | null;
  events: VisitEvent[];
  /** When the server next checks the time limits; null when none can run out. */
  reviewDueAt: EpochMs | null;
}

/** `organisations/{orgId}/visits/{visitId}` */
export interface Visit extends VisitCheckIn, VisitProgress, VisitSummary, VisitReview {}

/** The id of the point that holds the fix at the check-in. Any other point's id is its time. */
export const CHECK_IN_POINT_ID = 'check-in';

/** `organisations/{orgId}/visits/{visitId}/routePoints/{id}` */
export interface RoutePoint extends LocationFix {
  id: string;
  visitId: string;
}
