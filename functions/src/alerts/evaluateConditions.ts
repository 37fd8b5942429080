import {getAlertKey, type AlertEvidence} from 'domain/alerts/alert';
import {evaluateRule, type RuleSample} from 'domain/alerts/evaluateRule';
import {addEnergyKwh, createLossReader, type LossStep} from 'domain/alerts/lostEnergy';
import {ALERT_KIND_BY_OPERATOR, type ConditionProgress, type MonitoredRule} from 'domain/alerts/rule';
import {applyCondition, type RuleState} from 'domain/alerts/ruleState';
import type {Metric} from 'domain/readings/metrics';
import {
  addAssetAlert,
  removeAssetAlert,
  type AlertScope,
  type AssetAlertDraft,
  type AssetChange,
} from 'functions/src/assets/assetUpdate';

/** The samples of one metric that no condition has seen yet, ascending by time. */
export interface NewSamples {
  samples: RuleSample[];
  gapLimitMs: number;
}

export interface EvaluationInput extends AlertScope {
  getNewSamples(metric: Metric): NewSamples;
  lossSteps: LossStep[];
}

interface Condition {
  alert: Pick<AssetAlertDraft, 'kind' | 'severity' | 'ruleId' | 'rule'>;
  samples: RuleSample[];
  applySample(state: RuleState, sample: RuleSample): RuleState;
}

function getEvidence({value, expected}: RuleSample): AlertEvidence {
  return {value, expectedKw: expected?.expectedPowerKw ?? null, expectationSource: expected?.source ?? null};
}

/** Steps a condition through its samples, and opens and resolves its alert on `change`. */
function advanceCondition(
  change: AssetChange,
  {lossSteps, ...scope}: EvaluationInput,
  {alert, samples, applySample}: Condition,
  progress: ConditionProgress,
): ConditionProgress {
  const key = getAlertKey({...alert, assetId: change.asset.id});
  const readLossKwh = createLossReader(lossSteps);
  let {state, lostEnergyKwh} = progress;
  for (const sample of samples) {
    const {ts} = sample;
    const nextState = applySample(state, sample);
    const lossKwh = readLossKwh(ts);
    const isOngoing = state.isActive || (state.metSince !== null && state.metSince === nextState.metSince);
    lostEnergyKwh = isOngoing ? addEnergyKwh(lostEnergyKwh, lossKwh) : null;
    if (nextState.isActive && !state.isActive) {
      const startedAt = nextState.metSince ?? ts;
      addAssetAlert(change, scope, {
        ...alert,
        startedAt,
        openedAt: ts,
        evidence: getEvidence(sample),
        lostEnergyKwh,
      });
    } else if (state.isActive && !nextState.isActive) {
      removeAssetAlert(change, key, {resolution: 'cleared', resolvedAt: ts, lostEnergyKwh});
      lostEnergyKwh = null;
    }
    state = nextState;
  }
  if (state.isActive) {
    lostEnergyKwh = addEnergyKwh(lostEnergyKwh, readLossKwh(Infinity));
    change.asset.unresolvedAlerts = change.asset.unresolvedAlerts.map(unresolvedAlert =>
      unresolvedAlert.key === key ? {...unresolvedAlert, lostEnergyKwh} : unresolvedAlert,
    );
  }
  return {state, lostEnergyKwh};
}

function createRuleCondition(
  {asset}: AssetChange,
  {site, getNewSamples}: EvaluationInput,
  {ruleId, settings: rule}: MonitoredRule,
): Condition {
  const {samples, gapLimitMs} = getNewSamples(rule.metric);
  const context = {rule, model: {asset, site, calibration: asset.calibration}, gapLimitMs};
  return {
    alert: {kind: ALERT_KIND_BY_OPERATOR[rule.operator], severity: rule.severity, ruleId, rule},
    samples,
    applySample: (state, sample) => evaluateRule(context, state, sample),
  };
}

/** Many devices send `fault_code` only when it changes, so a 0 still holds at each later power sample. */
function createFaultCondition({asset}: AssetChange, {getNewSamples}: EvaluationInput): Condition {
  const codes = getNewSamples('fault_code');
  const power = getNewSamples('power_kw');
  const latestCode = asset.latestSamples.fault_code;
  const heldZeros =
    latestCode?.value === 0
      ? power.samples.filter(({ts}) => ts > latestCode.ts).map(sample => ({...sample, value: 0}))
      : [];
  const timing = {durationMin: 0, gapLimitMs: Math.max(codes.gapLimitMs, power.gapLimitMs)};
  return {
    alert: {kind: 'fault', severity: 'critical'},
    samples: [...codes.samples, ...heldZeros],
    applySample: (state, {ts, value}) => applyCondition(state, {ts, isMet: value !== 0}, timing),
  };
}

/** Evaluates an asset's enabled rules and its fault code. `change.asset` has its new `latestSamples`. */
export function evaluateConditions(change: AssetChange, input: EvaluationInput): void {
  const {monitoring} = change.asset;
  const rules = monitoring.rules.map(rule =>
    rule.settings.enabled
      ? {...rule, ...advanceCondition(change, input, createRuleCondition(change, input, rule), rule)}
      : rule,
  );
  const fault = advanceCondition(change, input, createFaultCondition(change, input), monitoring.fault);
  change.asset.monitoring = {...monitoring, rules, fault};
}
