import {
  formatDateTime,
  formatDuration,
  formatRecentTime,
  formatTime,
  toDurationQuantity,
} from 'domain/format/dates';
import {MINUTE_MS, type EpochMs} from 'domain/time';
import {OVERDUE_DELAY_MS, TRACKING_TIMEOUT_MS} from 'domain/visits/limits';
import type {LocationFix} from 'domain/visits/locationFix';
import type {Visit, VisitEvent} from 'domain/visits/types';
import {getVisitUtcOffsets} from 'domain/visits/visit';
import type {Stat, TimelineEvent} from 'src/components/common';
import {CHECK_IN_LABELS, getElapsedMs} from 'src/components/visits/visitLabels';

/** A check-in that took longer than this to arrive rests on the phone's clock alone, so the timeline says so. */
const LATE_RECEIPT_MS = 5 * MINUTE_MS;

type EventText = Omit<TimelineEvent, 'time'>;

const EVENT_TEXTS: Record<VisitEvent['type'], EventText> = {
  overdue: {
    icon: 'alarm',
    tone: 'fault',
    title: 'Overdue, managers alerted',
    detail: `${formatDuration(OVERDUE_DELAY_MS)} past the planned end`,
  },
  overdue_corrected: {
    icon: 'history',
    tone: 'ok',
    title: 'Overdue withdrawn',
    detail: 'A check-out or extension was made in time, without signal',
  },
  tracking_lost: {
    icon: 'location-disabled',
    tone: 'warning',
    title: 'Tracking lost, managers alerted',
    detail: `No position for ${formatDuration(TRACKING_TIMEOUT_MS)}`,
  },
  tracking_resumed: {icon: 'my-location', tone: 'ok', title: 'Tracking resumed'},
  tracking_corrected: {
    icon: 'history',
    tone: 'ok',
    title: 'Tracking alert withdrawn',
    detail: 'The phone had positions all along, but no signal',
  },
};

const CHECK_OUT_TEXTS: Record<'manual' | 'left_site', EventText> = {
  manual: {icon: 'logout', title: 'Checked out'},
  left_site: {icon: 'directions-walk', title: 'Left the site', detail: 'Checked out automatically'},
};

export function buildStats(visit: Visit, now: EpochMs): Stat[] {
  const {checkInAt, checkOutAt, plannedEndAt, alertOpenedAt} = visit;
  const toTime = (time: EpochMs): string => formatTime(getVisitUtcOffsets(visit), time);
  const timeOnSite = {
    label: visit.state === 'overdue' ? 'Time until overdue' : 'Time on site',
    quantity: toDurationQuantity(getElapsedMs(visit, now)),
    context:
      checkOutAt === null ? `Since ${toTime(checkInAt)}` : `${toTime(checkInAt)} to ${toTime(checkOutAt)}`,
  };
  const plannedTime = {
    label: 'Planned',
    quantity: toDurationQuantity(Math.ceil((plannedEndAt - checkInAt) / MINUTE_MS) * MINUTE_MS),
    context: `Until ${toTime(plannedEndAt)}`,
  };
  if (alertOpenedAt === null) {
    return [timeOnSite, plannedTime];
  }
  const responseTime = toDurationQuantity(checkInAt - alertOpenedAt);
  return [timeOnSite, {label: 'Response time', quantity: responseTime, context: 'From alert to check-in'}];
}

function describeVerification({checkInMethod, verification}: Visit): string | null {
  if (checkInMethod === 'none' || verification === null) {
    return null;
  }
  if (!verification.isVerified) {
    return checkInMethod === 'qr'
      ? 'The code wasn’t the site’s current one'
      : 'The position didn’t show the phone on the site';
  }
  return verification.isPositionConfirmed
    ? 'Confirmed by the phone’s position'
    : 'Not confirmed by the phone’s position';
}

export function buildTimeline(visit: Visit): TimelineEvent[] {
  const {checkInAt, checkOutAt, checkOutReason, receivedAt, alertOpenedAt} = visit;
  const utcOffsets = getVisitUtcOffsets(visit);
  const events: (EventText & {ts: EpochMs})[] = [
    {
      ts: checkInAt,
      icon: 'login',
      tone: 'accent',
      title: CHECK_IN_LABELS[visit.checkInMethod],
      detail: describeVerification(visit),
    },
    ...visit.events.map(({type, ts}) => ({...EVENT_TEXTS[type], ts})),
  ];
  if (alertOpenedAt !== null) {
    events.unshift({ts: alertOpenedAt, icon: 'notifications', tone: 'warning', title: 'Alert opened'});
  }
  if (checkOutAt !== null && checkOutReason !== null && checkOutReason !== 'overdue') {
    events.push({...CHECK_OUT_TEXTS[checkOutReason], ts: checkOutAt});
  }
  if (receivedAt !== null && receivedAt - checkInAt > LATE_RECEIPT_MS) {
    events.push({ts: receivedAt, icon: 'cloud-done', title: 'Check-in reached Fieldwatt'});
  }
  return events
    .sort((first, second) => first.ts - second.ts)
    .map(({ts, ...text}) => ({...text, time: formatRecentTime(utcOffsets, ts, checkInAt)}));
}

export function describeCheckInTime(visit: Visit): string {
  return formatDateTime(getVisitUtcOffsets(visit), visit.checkInAt);
}

export function describeLastPoint(visit: Visit, {ts, lat, lng}: LocationFix): string {
  const time = formatRecentTime(getVisitUtcOffsets(visit), ts, visit.checkInAt);
  return `Last position at ${time}: ${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
