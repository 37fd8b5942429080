import type {EpochMs} from 'domain/time';

import type {Alert, AlertKind} from './alert';
import type {BuiltInRuleKind} from './builtInRules';
import {INITIAL_RULE_STATE, restartRuleState, type RuleState} from './ruleState';
import type {AlertRuleSettings, RuleOperator} from './types';

export const MAX_RULES_PER_ASSET = 20;

/** `organisations/{orgId}/alertRules/{ruleId}` */
export interface AlertRule extends AlertRuleSettings {
  id: string;
  orgId: string;
  siteId: string;
  assetId: string;
  /** Null for a manager's own rule. A built-in rule can be tuned or switched off, but not deleted. */
  builtInKind: BuiltInRuleKind | null;
  createdAt: EpochMs;
}

/** The progress of one alert condition on one asset. */
export interface ConditionProgress {
  state: RuleState;
  /** The shortfall since the condition began; null while it does not hold, or without an expectation. */
  lostEnergyKwh: number | null;
}

export interface MonitoredRule extends ConditionProgress {
  ruleId: string;
  settings: AlertRuleSettings;
}

/**
 * The server's working state for an asset's alerts. It is part of the asset's document, so that it is
 * committed with the readings, and so that ingest reads no rule.
 */
export interface AssetMonitoring {
  /** A copy of every rule of the asset, kept equal by the commands that change rules. */
  rules: MonitoredRule[];
  fault: ConditionProgress;
  /** Silence counts toward an offline alert from this time. Null until the asset has reported live. */
  silenceCountsFrom: EpochMs | null;
}

export const INITIAL_PROGRESS: ConditionProgress = {state: INITIAL_RULE_STATE, lostEnergyKwh: null};

export const INITIAL_MONITORING: AssetMonitoring = {
  rules: [],
  fault: INITIAL_PROGRESS,
  silenceCountsFrom: null,
};

export const ALERT_KIND_BY_OPERATOR: Record<RuleOperator, AlertKind> = {
  gt: 'threshold',
  lt: 'threshold',
  deviation_pct: 'deviation',
  no_output: 'outage',
};

function restartProgress({state}: ConditionProgress): ConditionProgress {
  return {state: restartRuleState(state), lostEnergyKwh: null};
}

/** Returns the state after `alert` is resolved by hand: its condition must hold for its duration again. */
export function restartCondition(
  monitoring: AssetMonitoring,
  alert: Pick<Alert, 'kind' | 'ruleId'>,
  now: EpochMs,
): AssetMonitoring {
  switch (alert.kind) {
    case 'offline':
      return {...monitoring, silenceCountsFrom: now};
    case 'fault':
      return {...monitoring, fault: restartProgress(monitoring.fault)};
    default:
      return {
        ...monitoring,
        rules: monitoring.rules.map(rule =>
          rule.ruleId === alert.ruleId ? {...rule, ...restartProgress(rule)} : rule,
        ),
      };
  }
}
