import type {ExpectationSource} from 'domain/assets/types';
import type {NotificationChannel} from 'domain/notifications/preferences';
import type {EpochMs} from 'domain/time';

import type {AlertRuleSettings, Severity} from './types';

export const VISIT_ALERT_KINDS = ['overdue', 'tracking_lost'] as const;

/** `degradation` is a lasting fall against the fixed reference; it has no rule and is judged nightly. */
export type AlertKind =
  | 'threshold'
  | 'deviation'
  | 'outage'
  | 'fault'
  | 'offline'
  | 'degradation'
  | (typeof VISIT_ALERT_KINDS)[number];

export type AlertState = 'open' | 'acknowledged' | 'resolved';

export const MAX_RESOLUTION_NOTE_LENGTH = 2000;

/** The member who handled an alert. The name outlasts the membership. */
export interface AlertActor {
  userId: string;
  displayName: string;
}

/**
 * Why an alert was resolved: by a member, because its condition ended, because its rule, asset or
 * site was changed or deleted, or because a more specific alert opened.
 */
export type AlertResolution = 'manual' | 'cleared' | 'withdrawn' | 'superseded';

export interface AlertEvent {
  /** `noted`: a member added the note after the alert was resolved. */
  type: 'opened' | 'acknowledged' | 'resolved' | 'noted';
  ts: EpochMs;
  /** Null for the server. */
  actor: AlertActor | null;
}

/** A notification that the push service or the SMTP server accepted. */
export interface AlertDelivery {
  userId: string;
  channel: NotificationChannel;
}

/** The measurement at which an alert opened. */
export interface AlertEvidence {
  /** The rule's metric; the actual power in kW for a deviation or outage; the code for a fault; the fall in % for a degradation. */
  value: number;
  expectedKw: number | null;
  expectationSource: ExpectationSource | null;
}

/** `organisations/{orgId}/alerts/{alertId}`. Names are copies, so that an alert outlasts its subject. */
export interface Alert {
  id: string;
  orgId: string;
  /** At most one unresolved alert has this key; see `getAlertKey`. */
  key: string;
  kind: AlertKind;
  severity: Severity;
  siteId: string;
  siteName: string;
  /** Null for a visit alert. */
  assetId: string | null;
  assetName: string | null;
  /** Null for an asset alert. */
  visitId: string | null;
  visitUser: AlertActor | null;
  ruleId: string | null;
  /** The rule as it was when the alert opened. */
  rule: AlertRuleSettings | null;
  /**
   * The id of the first alert of a group that shares one notification: the assets of a site that went
   * silent together. Any other alert has its own id here.
   */
  groupId: string;
  state: AlertState;
  /** Repeats `state`, so that the inbox's two lists are equality queries. */
  isResolved: boolean;
  /** When the condition began; for an offline alert, the time of the last reading. */
  startedAt: EpochMs;
  openedAt: EpochMs;
  evidence: AlertEvidence | null;
  /**
   * The shortfall from `startedAt` to the opening, and in a resolved alert to its end. The running figure
   * is in the asset's `unresolvedAlerts`. Null without an expectation that may enter a loss.
   */
  lostEnergyKwh: number | null;
  /** The id of the user who acknowledged the alert. */
  ackBy: string | null;
  resolvedAt: EpochMs | null;
  resolution: AlertResolution | null;
  /** The id of the more specific alert; only with the resolution `superseded`. */
  supersededBy?: string;
  note: string | null;
  /** In the order in which they were recorded. */
  events: AlertEvent[];
  deliveries: AlertDelivery[];
}

/** What an asset's document holds of each of its unresolved alerts. */
export type UnresolvedAlert = Pick<
  Alert,
  'id' | 'key' | 'kind' | 'severity' | 'groupId' | 'startedAt' | 'lostEnergyKwh'
>;

type AlertSubject = Pick<Alert, 'kind'> & Partial<Pick<Alert, 'ruleId' | 'assetId' | 'visitId'>>;

export function getAlertKey({kind, ruleId, assetId, visitId}: AlertSubject): string {
  return ruleId ?? `${assetId ?? visitId}:${kind}`;
}
