import type {Alert, AlertKind, AlertState} from 'domain/alerts/alert';
import {SEVERITIES, type Severity} from 'domain/alerts/types';
import {SEVERITY_LABELS} from 'domain/alerts/wording';
import type {Option} from 'src/components/common';
import {SEVERITY_APPEARANCE, type Appearance, type IconName, type Tone} from 'src/theme';

interface BadgeContent {
  label: string;
  tone: Tone;
}

const KIND_ICONS: Record<AlertKind, IconName> = {
  threshold: 'speed',
  deviation: 'trending-down',
  outage: 'power-off',
  fault: 'error-outline',
  offline: 'sensors-off',
  degradation: 'hourglass-bottom',
  overdue: 'timer-off',
  tracking_lost: 'location-off',
};

export const STATE_BADGES: Record<AlertState, BadgeContent> = {
  open: {label: 'Open', tone: 'neutral'},
  acknowledged: {label: 'Acknowledged', tone: 'info'},
  resolved: {label: 'Resolved', tone: 'ok'},
};

/** Most severe first. */
export const SEVERITY_OPTIONS: Option<Severity>[] = [...SEVERITIES]
  .reverse()
  .map(value => ({value, label: SEVERITY_LABELS[value]}));

export function getSeverityBadge(severity: Severity): BadgeContent {
  return {label: SEVERITY_LABELS[severity], tone: SEVERITY_APPEARANCE[severity].tone};
}

export function getAlertAppearance({kind, severity, isResolved}: Alert): Appearance {
  return {icon: KIND_ICONS[kind], tone: isResolved ? 'neutral' : SEVERITY_APPEARANCE[severity].tone};
}
