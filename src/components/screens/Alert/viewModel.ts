import type {Alert, AlertEvent, AlertResolution} from 'domain/alerts/alert';
import type {OfflinePattern} from 'domain/alerts/offlinePattern';
import {formatThreshold} from 'domain/alerts/wording';
import type {Asset} from 'domain/assets/types';
import {formatDuration, formatRecentTime, toDurationQuantity} from 'domain/format/dates';
import {toMetricQuantity} from 'domain/format/labels';
import {formatCount, type Quantity} from 'domain/format/numbers';
import {
  DAY_MS,
  floorTime,
  HOUR_MS,
  MINUTE_MS,
  type EpochMs,
  type TimeRange,
  type UtcOffsets,
} from 'domain/time';
import type {Stat, TimelineEvent} from 'src/components/common';

/** The chart shows this long before the condition began, and up to `CHART_TRAIL_MS` after it ended. */
const CHART_LEAD_MS = 8 * HOUR_MS;
const CHART_TRAIL_MS = 2 * HOUR_MS;
/** The chart of an open alert is read again this often. */
const CHART_STEP_MS = 15 * MINUTE_MS;

const SERVER_RESOLUTIONS: Record<AlertResolution, string> = {
  manual: 'Resolved',
  cleared: 'Cleared by itself',
  withdrawn: 'Closed by a change to its rule, asset or site',
  superseded: 'Replaced by a more specific alert',
};

export function getChartRange({startedAt, resolvedAt}: Alert, now: EpochMs): TimeRange {
  const end = Math.min(now, (resolvedAt ?? Infinity) + CHART_TRAIL_MS);
  return {
    start: floorTime(startedAt - CHART_LEAD_MS, HOUR_MS),
    end: floorTime(end, CHART_STEP_MS) + CHART_STEP_MS,
  };
}

/** While an alert is unresolved, its running figure is on the asset. */
export function getLostEnergyKwh(alert: Alert, {unresolvedAlerts}: Asset): number | null {
  return (unresolvedAlerts.find(({id}) => id === alert.id) ?? alert).lostEnergyKwh;
}

/** From two days on, the time is given in whole days. */
function toOpenTimeQuantity(durationMs: number): Quantity {
  return durationMs < 2 * DAY_MS
    ? toDurationQuantity(durationMs)
    : {value: String(Math.floor(durationMs / DAY_MS)), unit: 'days'};
}

function summariseRule({rule}: Alert): string | null {
  if (rule === null) {
    return null;
  }
  const limit = rule.operator === 'no_output' ? 'no output' : formatThreshold(rule);
  return `Rule: ${limit}${rule.durationMin > 0 ? ` for ${formatDuration(rule.durationMin * MINUTE_MS)}` : ''}`;
}

export function buildDurationStat(alert: Alert, now: EpochMs): Stat {
  return {
    label: alert.isResolved ? 'Was open for' : 'Open for',
    quantity: toOpenTimeQuantity((alert.resolvedAt ?? now) - alert.openedAt),
    context: summariseRule(alert),
  };
}

/** The reading that passed the limit of a threshold alert. */
export function buildReadingStat({kind, rule, evidence}: Alert): Stat | null {
  if (kind !== 'threshold' || rule === null || evidence === null) {
    return null;
  }
  return {
    label: 'Reading',
    quantity: toMetricQuantity(rule.metric, evidence.value),
    color: 'warning',
    context: 'when the alert opened',
  };
}

function describeEvent(alert: Alert, {type, actor}: AlertEvent, userId: string): Omit<TimelineEvent, 'time'> {
  const actorName = actor?.userId === userId ? 'you' : actor?.displayName;
  switch (type) {
    case 'opened': {
      const recipientCount = new Set(alert.deliveries.map(delivery => delivery.userId)).size;
      const recipients =
        recipientCount > 0 ? `, ${formatCount(recipientCount, 'person', 'people')} told` : '';
      return {icon: 'warning-amber', title: `Alert opened${recipients}`};
    }
    case 'acknowledged':
      return {icon: 'check', tone: 'info', title: `Acknowledged by ${actorName}`};
    case 'resolved':
      return {
        icon: 'task-alt',
        tone: 'ok',
        title: actor ? `Resolved by ${actorName}` : SERVER_RESOLUTIONS[alert.resolution ?? 'manual'],
        detail: alert.events.some(event => event.type === 'noted') ? null : alert.note,
      };
    case 'noted':
      return {icon: 'notes', title: `Note by ${actorName}`, detail: alert.note};
  }
}

export function buildTimeline(
  alert: Alert,
  userId: string,
  utcOffsets: UtcOffsets,
  now: EpochMs,
): TimelineEvent[] {
  return alert.events.map(event => ({
    ...describeEvent(alert, event, userId),
    time: formatRecentTime(utcOffsets, event.ts, now),
  }));
}

export function describeOfflinePattern(pattern: OfflinePattern): {
  title: string;
  message: string;
  actionLabel: string;
} {
  if (pattern.kind === 'night_standby') {
    return {
      title: 'Does it switch off at night?',
      message:
        'Many solar inverters stop reporting at dusk. You would still hear if it’s silent an hour after sunrise.',
      actionLabel: 'Allow silence at night',
    };
  }
  return {
    title: 'Is this a slow logger?',
    message: `Its readings have been arriving about every ${formatDuration(pattern.intervalMs)}, and each wait raises an alert.`,
    actionLabel: `Allow ${formatDuration(pattern.settings.offlineTimeoutMin * MINUTE_MS)} of silence`,
  };
}
