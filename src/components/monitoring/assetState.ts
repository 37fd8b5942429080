import {calculateDeviationPct} from 'domain/alerts/evaluateRule';
import {isMonitored} from 'domain/assets/status';
import type {Asset, AssetType} from 'domain/assets/types';
import {findTypedAsset, getFlowKind, MIN_FLOW_KW, type FlowKind} from 'domain/energy/flowTree';
import {getPowerSample} from 'domain/energy/liveFlows';
import type {Metric} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import type {EpochMs} from 'domain/time';
import {isCurrent} from 'src/utils/freshness';

/** A smaller shortfall is within the error of the models, and is not pointed out. */
const MIN_NOTABLE_DEVIATION_PCT = 15;

/** An asset's values at one time. A value that has lapsed by then is null. */
export interface AssetState {
  asset: Asset;
  /** The type that gives the asset its colour: for a component, that of the machine it belongs to. */
  machineType: AssetType;
  flow: FlowKind | null;
  powerKw: number | null;
  expected: ExpectedSample | null;
  /** The shortfall of a generator in percent, when it is worth pointing out. */
  shortfallPct: number | null;
  /** Below its expectation because of a full battery or the export limit, which is no shortfall. */
  isHeldBack: boolean;
  /** Silent at night, as its manager said it would be. */
  isOnStandby: boolean;
  getValue(metric: Metric): number | null;
}

export function getAssetState(
  asset: Asset,
  assetsById: ReadonlyMap<string, Asset>,
  asOf: EpochMs,
): AssetState {
  const keepCurrent = <Value extends {ts: EpochMs}>(value: Value | null | undefined): Value | null =>
    value && asset.status !== 'offline' && isCurrent(value.ts, asOf, asset.offlineTimeoutMin) ? value : null;
  const flow = getFlowKind(asset, assetsById);
  const {value: powerKw = null, uncertaintyKw = 0} = keepCurrent(getPowerSample(asset)) ?? {};
  const expected = keepCurrent(asset.expected);
  const deviationPct =
    flow === 'generation' && powerKw !== null
      ? calculateDeviationPct(Math.max(0, powerKw) + uncertaintyKw, expected, asset.capacityKw)
      : null;
  const isLow = deviationPct !== null && deviationPct >= MIN_NOTABLE_DEVIATION_PCT;
  const isHeldBack = isLow && Boolean(expected?.isCurtailed);
  const isOnStandby =
    powerKw === null && asset.isNightStandbyEnabled && asset.status !== 'offline' && isMonitored(asset);
  return {
    asset,
    machineType: findTypedAsset(asset, assetsById)?.type ?? asset.type,
    flow,
    powerKw: isOnStandby ? 0 : powerKw,
    expected,
    shortfallPct: isLow && !isHeldBack ? deviationPct : null,
    isHeldBack,
    isOnStandby,
    getValue: metric => keepCurrent(asset.latestSamples[metric])?.value ?? null,
  };
}

const DIRECTION_LABELS: Partial<Record<FlowKind, {positive: string; negative: string}>> = {
  storage: {positive: 'Discharging', negative: 'Charging'},
  grid: {positive: 'Importing', negative: 'Exporting'},
};

/** Returns the word that stands for the sign of `powerKw`, or null for a flow that has one direction. */
export function describeDirection(flow: FlowKind | null, powerKw: number | null): string | null {
  const labels = flow && DIRECTION_LABELS[flow];
  if (!labels || powerKw === null) {
    return null;
  }
  if (Math.abs(powerKw) < MIN_FLOW_KW) {
    return 'Idle';
  }
  return powerKw > 0 ? labels.positive : labels.negative;
}

/** The power to show: without its sign where a word gives the direction. */
export function getDisplayedPowerKw({flow, powerKw}: Pick<AssetState, 'flow' | 'powerKw'>): number | null {
  return powerKw !== null && describeDirection(flow, powerKw) !== null ? Math.abs(powerKw) : powerKw;
}
