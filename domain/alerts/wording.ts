import {formatDuration, formatRecentTime} from 'domain/format/dates';
import {METRIC_LABELS} from 'domain/format/labels';
import {formatPercent, formatQuantity, formatSetting} from 'domain/format/numbers';
import {getLocalDate, MINUTE_MS, type EpochMs, type UtcOffsets} from 'domain/time';

import type {Alert, AlertEvidence} from './alert';
import type {AlertRuleSettings, Severity} from './types';

type RuleCondition = Pick<AlertRuleSettings, 'metric' | 'operator' | 'threshold'>;

export const SEVERITY_LABELS: Record<Severity, string> = {
  info: 'Info',
  warning: 'Warning',
  critical: 'Critical',
};

const RULE_ACTIONS: Record<Severity, string> = {
  info: 'Raise an info alert',
  warning: 'Raise a warning',
  critical: 'Raise a critical alert',
};

/** "70 °C", or "20%" for a deviation rule. */
export function formatThreshold({metric, operator, threshold}: RuleCondition): string {
  const unit = operator === 'deviation_pct' ? '%' : METRIC_LABELS[metric].unit;
  return formatQuantity({value: formatSetting(threshold), unit});
}

/** "above 70 °C" */
function describeLimit(rule: RuleCondition): string {
  return `${rule.operator === 'gt' ? 'above' : 'below'} ${formatThreshold(rule)}`;
}

function describeCondition(rule: RuleCondition): string {
  switch (rule.operator) {
    case 'deviation_pct':
      return `power is more than ${formatThreshold(rule)} below expected`;
    case 'no_output':
      return 'it should be producing but has no output';
    default:
      return `${METRIC_LABELS[rule.metric].name.toLowerCase()} is ${describeLimit(rule)}`;
  }
}

/** "Raise a warning when temperature is above 70 °C for 15 min." */
export function describeRule(rule: Omit<AlertRuleSettings, 'enabled'>): string {
  const action = RULE_ACTIONS[rule.severity];
  return rule.durationMin === 0
    ? `${action} as soon as ${describeCondition(rule)}.`
    : `${action} when ${describeCondition(rule)} for ${formatDuration(rule.durationMin * MINUTE_MS)}.`;
}

function describeDeviation(evidence: AlertEvidence | null): string {
  if (!evidence?.expectedKw) {
    return 'Producing less than expected';
  }
  const shortfallPct = Math.round((1 - evidence.value / evidence.expectedKw) * 100);
  return shortfallPct >= 100
    ? 'Producing none of the expected power'
    : `Producing ${formatPercent(shortfallPct)} less than expected`;
}

/** The headline of an alert, on screen and in notifications, e-mails and reports. */
export function describeAlert({
  kind,
  rule,
  evidence,
  visitUser,
}: Pick<Alert, 'kind' | 'rule' | 'evidence' | 'visitUser'>): string {
  switch (kind) {
    case 'threshold':
      return rule ? `${METRIC_LABELS[rule.metric].name} ${describeLimit(rule)}` : 'Past its limit';
    case 'deviation':
      return describeDeviation(evidence);
    case 'outage':
      return 'Stopped producing';
    case 'fault':
      return evidence ? `Reporting fault code ${evidence.value}` : 'Reporting a fault';
    case 'offline':
      return 'Stopped sending readings';
    case 'degradation':
      return `Producing ${evidence ? `${formatPercent(evidence.value)} ` : ''}less than in its first months`;
    case 'overdue':
      return `${visitUser?.displayName ?? 'An engineer'} didn’t check out on time`;
    case 'tracking_lost':
      return `Lost track of ${visitUser?.displayName ?? 'an engineer'}`;
  }
}

/** "Main hall roof · Mill Lane School". The asset is first, because a long line is cut at its end. */
export function describeAlertSubject({siteName, assetName}: Pick<Alert, 'siteName' | 'assetName'>): string {
  return `${assetName ?? 'Site visit'} · ${siteName}`;
}

/** A sentence on when the condition began, in the time of `utcOffsets`. */
export function describeAlertStart(
  {kind, startedAt, isResolved}: Pick<Alert, 'kind' | 'startedAt' | 'isResolved'>,
  utcOffsets: UtcOffsets,
  now: EpochMs,
): string {
  const time = formatRecentTime(utcOffsets, startedAt, now);
  const isToday = getLocalDate(utcOffsets, startedAt) === getLocalDate(utcOffsets, now);
  const timePhrase = `${isToday ? 'at' : 'on'} ${time}`;
  switch (kind) {
    case 'offline':
      return isResolved ? `Readings stopped ${timePhrase}.` : `The last reading was ${timePhrase}.`;
    case 'degradation':
      return 'Measured over 30 days, allowing for the weather.';
    case 'overdue':
      return `The visit was planned to end ${timePhrase}.`;
    case 'tracking_lost':
      return `Their phone stopped giving its position ${timePhrase}.`;
    default:
      return isResolved ? `Began ${timePhrase}.` : `Since ${time}.`;
  }
}
