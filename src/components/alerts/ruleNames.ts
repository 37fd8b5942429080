import type {BuiltInRuleKind} from 'domain/alerts/builtInRules';
import type {AlertRule} from 'domain/alerts/rule';
import {METRIC_LABELS} from 'domain/format/labels';

const BUILT_IN_RULE_NAMES: Record<BuiltInRuleKind, string> = {
  deviation: 'Deviation from expected',
  outage: 'Stopped producing',
  low_charge: 'Low charge',
};

export function getRuleName({builtInKind, metric}: AlertRule): string {
  return builtInKind === null ? METRIC_LABELS[metric].name : BUILT_IN_RULE_NAMES[builtInKind];
}
