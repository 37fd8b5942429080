import type {ModelAsset, ModelInputs, NameplateEstimate} from './types';

/** The density of water times gravity: kW per m³/s of flow and m of head. */
const WATER_SPECIFIC_WEIGHT_KN_M3 = 9.81;
const PLANT_EFFICIENCY = 0.8;

/**
 * P = ρ g Q H η, before the limit of the rated power. An unknown head counts as 1 m, so that estimate
 * is meaningful only after calibration. Returns null without a flow.
 */
export function estimateHydroPower({headM}: ModelAsset, inputs: ModelInputs): NameplateEstimate | null {
  if (inputs.flow_m3_s === undefined) {
    return null;
  }
  const flowM3S = Math.max(0, inputs.flow_m3_s);
  return {
    powerKw: WATER_SPECIFIC_WEIGHT_KN_M3 * flowM3S * (headM ?? 1) * PLANT_EFFICIENCY,
    features: {log2Flow: Math.log2(flowM3S)},
  };
}
