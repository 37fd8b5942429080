import {listBuiltInRuleKinds} from 'domain/alerts/builtInRules';
import {evaluateRule, type RuleSample} from 'domain/alerts/evaluateRule';
import type {LossStep} from 'domain/alerts/lostEnergy';
import {ALERT_KIND_BY_OPERATOR, type MonitoredRule} from 'domain/alerts/rule';
import {applyCondition} from 'domain/alerts/ruleState';
import {getSpecificityRank} from 'domain/alerts/supersession';
import {concatArrays} from 'domain/concatArrays';
import type {Metric} from 'domain/readings/metrics';
import type {AlertScope, AssetChange} from 'functions/src/assets/assetUpdate';

import {getBuiltInRuleId} from './assetRules';
import {ConditionTracker, type Condition} from './conditionTracker';

/** The samples of one metric that no condition has seen yet, ascending by time. */
export interface NewSamples {
  samples: RuleSample[];
  gapLimitMs: number;
}

export interface EvaluationInput extends AlertScope {
  getNewSamples(metric: Metric): NewSamples;
  lossSteps: LossStep[];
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
    isBuiltInRule: listBuiltInRuleKinds(asset.type).some(kind => getBuiltInRuleId(asset.id, kind) === ruleId),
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
    isBuiltInRule: false,
    samples: [...codes.samples, ...heldZeros],
    applySample: (state, {ts, value}) => applyCondition(state, {ts, isMet: value !== 0}, timing),
  };
}

/** Applies all samples in the order of time. At the same time, the more specific condition goes first. */
function applySamples(trackers: readonly ConditionTracker[], scope: AlertScope): void {
  const steps = concatArrays(
    trackers.map(tracker => {
      const rank = getSpecificityRank(tracker.condition.alert.kind);
      return tracker.condition.samples.map(sample => ({tracker, sample, rank}));
    }),
  ).sort((a, b) => a.sample.ts - b.sample.ts || a.rank - b.rank);
  for (const {tracker, sample} of steps) {
    const openedAlert = tracker.applySample(sample, scope);
    if (openedAlert !== undefined) {
      trackers.forEach(other => other.handleOpenedAlert(openedAlert, sample.ts));
    }
  }
}

/** Evaluates an asset's enabled rules and its fault code. `change.asset` has its new `latestSamples`. */
export function evaluateConditions(change: AssetChange, input: EvaluationInput): void {
  const {monitoring} = change.asset;
  const {lossSteps} = input;
  const faultCondition = createFaultCondition(change, input);
  const faultTracker = new ConditionTracker(change, faultCondition, monitoring.fault, lossSteps);
  const trackersByRule = new Map(
    monitoring.rules
      .filter(({settings}) => settings.enabled)
      .map(rule => [
        rule,
        new ConditionTracker(change, createRuleCondition(change, input, rule), rule, lossSteps),
      ]),
  );
  applySamples([faultTracker, ...trackersByRule.values()], input);
  const rules = monitoring.rules.map(rule => {
    const progress = trackersByRule.get(rule)?.finishRequest() ?? rule;
    return progress === rule ? rule : {...rule, ...progress};
  });
  const fault = faultTracker.finishRequest();
  if (fault !== monitoring.fault || rules.some((rule, index) => rule !== monitoring.rules[index])) {
    change.asset.monitoring = {...monitoring, rules, fault};
  }
}
