import {getAlertKey, type AlertEvidence, type UnresolvedAlert} from 'domain/alerts/alert';
import type {RuleSample} from 'domain/alerts/evaluateRule';
import {addEnergyKwh, createLossReader, type LossStep} from 'domain/alerts/lostEnergy';
import type {ConditionProgress} from 'domain/alerts/rule';
import {isRuleAtRest, type RuleState} from 'domain/alerts/ruleState';
import {canSupersede} from 'domain/alerts/supersession';
import type {EpochMs} from 'domain/time';
import {
  addAssetAlert,
  removeAssetAlert,
  type AlertScope,
  type AssetAlertDraft,
  type AssetChange,
} from 'functions/src/assets/assetUpdate';

export interface Condition {
  alert: Pick<AssetAlertDraft, 'kind' | 'severity' | 'ruleId' | 'rule'>;
  /** Only a built-in rule is superseded. */
  isBuiltInRule: boolean;
  /** Ascending by time. */
  samples: RuleSample[];
  applySample(state: RuleState, sample: RuleSample): RuleState;
}

function getEvidence({value, expected}: RuleSample): AlertEvidence {
  return {value, expectedKw: expected?.expectedPowerKw ?? null, expectationSource: expected?.source ?? null};
}

/**
 * Steps one condition through a request's samples, and opens and resolves its alert on `change`.
 * A superseded condition is active without an alert of its own, so it opens none until it has cleared.
 */
export class ConditionTracker {
  private readonly key: string;
  private readonly readLossKwh: (ts: EpochMs) => number | null;
  private state: RuleState;
  private lostEnergyKwh: number | null;

  constructor(
    private readonly change: AssetChange,
    readonly condition: Condition,
    private readonly storedProgress: ConditionProgress,
    lossSteps: readonly LossStep[],
  ) {
    const {kind, ruleId} = condition.alert;
    this.key = getAlertKey({kind, ruleId, assetId: change.asset.id});
    this.readLossKwh = createLossReader(lossSteps);
    this.state = storedProgress.state;
    this.lostEnergyKwh = storedProgress.lostEnergyKwh;
  }

  /** Returns the alert that `sample` opens, if any. */
  applySample(sample: RuleSample, scope: AlertScope): UnresolvedAlert | undefined {
    const {ts} = sample;
    const state = this.hasSupersessionEnded() ? {...this.state, isActive: false, metSince: null} : this.state;
    const nextState = this.condition.applySample(state, sample);
    const lossKwh = this.readLossKwh(ts);
    const isOngoing = state.isActive || (state.metSince !== null && state.metSince === nextState.metSince);
    const lostEnergyKwh = isOngoing ? addEnergyKwh(this.lostEnergyKwh, lossKwh) : null;
    this.state = nextState;
    this.lostEnergyKwh = lostEnergyKwh;
    if (nextState.isActive && !state.isActive) {
      addAssetAlert(this.change, scope, {
        ...this.condition.alert,
        startedAt: nextState.metSince ?? ts,
        openedAt: ts,
        evidence: getEvidence(sample),
        lostEnergyKwh,
      });
      return this.findAlert();
    }
    if (state.isActive && !nextState.isActive) {
      removeAssetAlert(this.change, this.key, {resolution: 'cleared', resolvedAt: ts, lostEnergyKwh});
      this.lostEnergyKwh = null;
    }
    return undefined;
  }

  /** Supersedes the condition if `alert`, which opened at `ts`, is more specific. */
  handleOpenedAlert(alert: UnresolvedAlert, ts: EpochMs): void {
    if (!this.isSupersededBy(alert)) {
      return;
    }
    const totalKwh = addEnergyKwh(this.lostEnergyKwh, this.readLossKwh(ts));
    removeAssetAlert(this.change, this.key, {
      resolution: 'superseded',
      resolvedAt: ts,
      supersededBy: alert.id,
      // `alert` has counted the loss since its own start.
      lostEnergyKwh: totalKwh === null ? null : Math.max(0, totalKwh - (alert.lostEnergyKwh ?? 0)),
    });
    this.state = {...this.state, isActive: true, clearSince: null};
  }

  /** Adds the remaining loss to the unresolved alert, and returns the progress to store. */
  finishRequest(): ConditionProgress {
    // A healthy request then leaves the stored progress unchanged, and need not write it.
    if (isRuleAtRest(this.state) && isRuleAtRest(this.storedProgress.state)) {
      return this.storedProgress;
    }
    const {asset} = this.change;
    const alert = this.findAlert();
    if (alert === undefined) {
      return {state: this.state, lostEnergyKwh: this.lostEnergyKwh};
    }
    const lostEnergyKwh = addEnergyKwh(this.lostEnergyKwh, this.readLossKwh(Infinity));
    asset.unresolvedAlerts = asset.unresolvedAlerts.map(other =>
      other === alert ? {...alert, lostEnergyKwh} : other,
    );
    return {state: this.state, lostEnergyKwh};
  }

  private findAlert(): UnresolvedAlert | undefined {
    return this.change.asset.unresolvedAlerts.find(({key}) => key === this.key);
  }

  private isSupersededBy(alert: UnresolvedAlert): boolean {
    return this.condition.isBuiltInRule && canSupersede(alert, this.condition.alert);
  }

  private hasSupersessionEnded(): boolean {
    return (
      this.state.isActive &&
      !this.change.asset.unresolvedAlerts.some(alert => alert.key === this.key || this.isSupersededBy(alert))
    );
  }
}
