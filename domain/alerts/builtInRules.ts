import {isGeneratorType, type AssetType} from 'domain/assets/types';

import type {AlertRuleSettings} from './types';

export type BuiltInRuleKind = 'deviation' | 'outage' | 'low_charge';

/** docs/models.md gives the backtest results behind the defaults for generators. */
export const BUILT_IN_RULES: Record<BuiltInRuleKind, AlertRuleSettings> = {
  deviation: {
    metric: 'power_kw',
    operator: 'deviation_pct',
    threshold: 18,
    durationMin: 90,
    severity: 'warning',
    enabled: true,
  },
  outage: {
    metric: 'power_kw',
    operator: 'no_output',
    threshold: 0,
    durationMin: 45,
    severity: 'critical',
    enabled: true,
  },
  low_charge: {
    metric: 'soc_pct',
    operator: 'lt',
    threshold: 10,
    durationMin: 30,
    severity: 'warning',
    enabled: true,
  },
};

/** Returns the rules that a new asset of `type` starts with. */
export function listBuiltInRuleKinds(type: AssetType): BuiltInRuleKind[] {
  if (isGeneratorType(type)) {
    return ['deviation', 'outage'];
  }
  return type === 'battery' ? ['low_charge'] : [];
}
