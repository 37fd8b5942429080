import {formatDuration, formatTime} from 'domain/format/dates';
import type {EpochMs} from 'domain/time';
import {GEOFENCE_EXIT_DELAY_MS} from 'domain/visits/limits';
import type {TrackedVisit} from 'domain/visits/tracking';
import type {Visit} from 'domain/visits/types';
import {getOverdueTime, getVisitUtcOffsets} from 'domain/visits/visit';
import {CHECK_IN_LABELS, UNVERIFIED_BADGE, type VisitBadge} from 'src/components/visits/visitLabels';

/** The phone's own check stands until the server contradicts it. */
export function getCheckInBadge({checkInMethod, verification}: Visit): VisitBadge {
  return checkInMethod === 'none' || verification?.isVerified === false
    ? UNVERIFIED_BADGE
    : {label: CHECK_IN_LABELS[checkInMethod], tone: 'ok', icon: 'verified'};
}

export function getPlannedProgress({checkInAt, plannedEndAt}: Visit, now: EpochMs): number {
  return Math.min(1, Math.max(0, (now - checkInAt) / (plannedEndAt - checkInAt)));
}

/** What is about to happen, or has happened, without the user's doing. */
export function listWarnings({visit, presence, isTrackingLost}: TrackedVisit, now: EpochMs): string[] {
  const toTime = (time: EpochMs): string => formatTime(getVisitUtcOffsets(visit), time);
  const warnings: string[] = [];
  if (isTrackingLost) {
    warnings.push(
      `Tracking lost: no position since ${toTime(visit.lastFixAt)}. Step outside, and check that location is switched on.`,
    );
  } else if (presence.absence !== null) {
    warnings.push(
      `You left the site at ${toTime(presence.absence.firstFixAt)}. After ${formatDuration(GEOFENCE_EXIT_DELAY_MS)} away you’re checked out.`,
    );
  }
  if (now >= visit.plannedEndAt) {
    warnings.push(
      `You’re past your planned end. Add time or check out by ${toTime(getOverdueTime(visit))}, or your managers are alerted.`,
    );
  }
  return warnings;
}
