import {MINUTE_MS, type EpochMs} from 'domain/time';

/** An alert resolves once its condition has stayed clear for this long. */
const CLEAR_DURATION_MIN = 15;

export interface RuleState {
  /** Whether the rule has an unresolved alert, or is superseded by a more specific one. */
  isActive: boolean;
  /** The time of the newest sample for which the condition was either met or clear. */
  lastEvaluatedAt: EpochMs | null;
  /** The start of the current run of samples that meet the condition. */
  metSince: EpochMs | null;
  /** The start of the current run of samples that do not. */
  clearSince: EpochMs | null;
  /** For the outage rule: the start of the current run of samples without output, and its newest sample. */
  idlePeriod: {since: EpochMs; lastSampleAt: EpochMs} | null;
}

export const INITIAL_RULE_STATE: RuleState = {
  isActive: false,
  lastEvaluatedAt: null,
  metSince: null,
  clearSince: null,
  idlePeriod: null,
};

export interface ConditionSample {
  ts: EpochMs;
  /** Null when the condition is not evaluated, as at night. That counts as a missing sample, not as clear. */
  isMet: boolean | null;
}

/** Returns the state after `sample`. A sample that is not newer than the last one changes nothing. */
export function applyCondition(
  state: RuleState,
  {ts, isMet}: ConditionSample,
  {durationMin, gapLimitMs}: {durationMin: number; gapLimitMs: number},
): RuleState {
  const elapsedMs = state.lastEvaluatedAt === null ? Infinity : ts - state.lastEvaluatedAt;
  if (isMet === null || elapsedMs <= 0) {
    return state;
  }
  const previousStart = isMet ? state.metSince : state.clearSince;
  const since = elapsedMs <= gapLimitMs ? (previousStart ?? ts) : ts;
  const hasLasted = ts - since >= (isMet ? durationMin : CLEAR_DURATION_MIN) * MINUTE_MS;
  return {
    isActive: hasLasted ? isMet : state.isActive,
    lastEvaluatedAt: ts,
    metSince: isMet ? since : null,
    clearSince: isMet ? null : since,
    idlePeriod: state.idlePeriod,
  };
}

/** In such a state, `lastEvaluatedAt` and `clearSince` decide nothing about a newer sample. */
export function isRuleAtRest({isActive, metSince, idlePeriod}: RuleState): boolean {
  return !isActive && metSince === null && idlePeriod === null;
}

/** The state after a manual resolve: the condition must hold for the whole duration again. */
export function restartRuleState(state: RuleState): RuleState {
  return {...INITIAL_RULE_STATE, lastEvaluatedAt: state.lastEvaluatedAt};
}
