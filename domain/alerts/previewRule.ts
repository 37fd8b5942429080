import type {EpochMs} from 'domain/time';

import {evaluateRule, type RuleContext, type RuleSample} from './evaluateRule';
import {INITIAL_RULE_STATE} from './ruleState';

export const RULE_PREVIEW_DAY_COUNT = 30;

export interface RulePreview {
  /** How many alerts the rule would have opened. */
  alertCount: number;
  lastOpenedAt: EpochMs | null;
  /** How many samples the rule could judge. With 0, an `alertCount` of 0 says nothing about the rule. */
  evaluatedSampleCount: number;
}

/** Replays `samples`, ascending by time, through the evaluation that ingest runs. */
export function previewRule(context: RuleContext, samples: readonly RuleSample[]): RulePreview {
  const preview: RulePreview = {alertCount: 0, lastOpenedAt: null, evaluatedSampleCount: 0};
  let state = INITIAL_RULE_STATE;
  for (const sample of samples) {
    const nextState = evaluateRule(context, state, sample);
    if (nextState.lastEvaluatedAt === sample.ts) {
      preview.evaluatedSampleCount++;
    }
    if (nextState.isActive && !state.isActive) {
      preview.alertCount++;
      preview.lastOpenedAt = sample.ts;
    }
    state = nextState;
  }
  return preview;
}
