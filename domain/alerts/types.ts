import type {Metric} from 'domain/readings/metrics';

export const SEVERITIES = ['info', 'warning', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** `no_output` is the built-in outage rule; it ignores the threshold. */
export const RULE_OPERATORS = ['gt', 'lt', 'deviation_pct', 'no_output'] as const;
export type RuleOperator = (typeof RULE_OPERATORS)[number];

/** What a manager enters in the rule editor. */
export interface AlertRuleSettings {
  metric: Metric;
  operator: RuleOperator;
  threshold: number;
  durationMin: number;
  severity: Severity;
  enabled: boolean;
}
