import type {ExpectationSource, ExpectedPower} from 'domain/assets/types';
import type {ExpectedSample} from 'domain/readings/packing';
import type {EpochMs} from 'domain/time';

import {applyCorrection} from './correction';
import {estimateHydroPower} from './hydro';
import {estimatePeerPower} from './peers';
import {getHourOfWeek} from './profile';
import {calculateClearSkyPowerKw, estimateSolarPower} from './solar';
import type {Correction, ModelAsset, ModelInputs, NameplateEstimate, PowerModel} from './types';
import {estimateWindPower} from './wind';

/** Increment when a change to the models alters their results. */
const MODEL_REVISION = 1;
/** Cold modules under bright cloud edges exceed their DC rating. */
const SOLAR_OVERLOAD_RATIO = 1.2;
/** Below this expected share of capacity, the nameplate's error varies too much for a reference. */
const MIN_REFERENCE_CAPACITY_FACTOR = 0.15;

/** Tells whether an expectation may enter a deviation rule, a loss or a performance figure. */
export function isPerformanceSource(source: ExpectationSource): boolean {
  return source === 'reported' || source === 'weather' || source === 'peers';
}

/** Returns the physical model's estimate, or null when the type has none or its input is missing. */
export function estimateWeatherPower(
  {asset, site}: PowerModel,
  ts: EpochMs,
  inputs: ModelInputs,
): NameplateEstimate | null {
  switch (asset.type) {
    case 'solar':
      return estimateSolarPower(asset, site, ts, inputs);
    case 'wind':
      return estimateWindPower(asset, inputs);
    case 'hydro':
      return estimateHydroPower(asset, inputs);
    default:
      return null;
  }
}

export function getPowerLimitKw({type, acLimitKw, capacityKw}: ModelAsset): number {
  return type === 'solar' ? (acLimitKw ?? capacityKw * SOLAR_OVERLOAD_RATIO) : capacityKw;
}

function calculateCorrectedPowerKw(
  {asset}: PowerModel,
  estimate: NameplateEstimate,
  correction: Correction | null,
): number {
  return Math.min(applyCorrection(estimate, correction ?? {}), getPowerLimitKw(asset));
}

function selectExpectation(
  model: PowerModel,
  ts: EpochMs,
  inputs: ModelInputs,
): Pick<ExpectedPower, 'source' | 'expectedPowerKw'> | null {
  const {asset, site, calibration} = model;
  if (inputs.expected_power_kw !== undefined) {
    return {source: 'reported', expectedPowerKw: inputs.expected_power_kw};
  }
  const weatherCorrection = calibration?.weather ?? null;
  const isScaleKnown = asset.type !== 'hydro' || asset.headM !== null || weatherCorrection !== null;
  const weatherEstimate = isScaleKnown ? estimateWeatherPower(model, ts, inputs) : null;
  if (weatherEstimate) {
    return {
      source: 'weather',
      expectedPowerKw: calculateCorrectedPowerKw(model, weatherEstimate, weatherCorrection),
    };
  }
  const peerEstimate = estimatePeerPower(asset, inputs);
  if (peerEstimate) {
    return {
      source: 'peers',
      expectedPowerKw: calculateCorrectedPowerKw(model, peerEstimate, calibration?.peers ?? null),
    };
  }
  if (asset.type === 'solar') {
    return {source: 'clear_sky', expectedPowerKw: calculateClearSkyPowerKw(asset, site, ts)};
  }
  const profileKw = calibration?.profileKw?.[getHourOfWeek(site.utcOffsets, ts)] ?? null;
  return profileKw === null ? null : {source: 'profile', expectedPowerKw: profileKw};
}

/** Identifies the code revision and the calibration behind an expected value. */
export function getModelVersion({calibration}: PowerModel): string {
  return `${MODEL_REVISION}/${calibration?.fittedAt ?? 'nameplate'}`;
}

/** Returns the expectation from the best source that `inputs` allow, or null when there is none. */
export function calculateExpectedPower(
  model: PowerModel,
  ts: EpochMs,
  inputs: ModelInputs,
): ExpectedPower | null {
  const expectation = selectExpectation(model, ts, inputs);
  if (expectation === null) {
    return null;
  }
  const {source, expectedPowerKw} = expectation;
  return {ts, expectedPowerKw, source, modelVersion: getModelVersion(model)};
}

/** Names each field, because a spread with a further field costs more than the models themselves. */
export function toExpectedSample(expected: ExpectedPower, isCurtailed: boolean): ExpectedSample {
  const {ts, expectedPowerKw, source, modelVersion} = expected;
  return {ts, expectedPowerKw, source, modelVersion, isCurtailed};
}

/** Returns the nameplate estimate behind `expected`, or null when it does not suit a long-term comparison. */
export function calculateReferencePowerKw(
  model: PowerModel,
  expected: ExpectedPower,
  inputs: ModelInputs,
): number | null {
  const {asset, calibration} = model;
  if (expected.expectedPowerKw < asset.capacityKw * MIN_REFERENCE_CAPACITY_FACTOR) {
    return null;
  }
  if (expected.source === 'weather') {
    const estimate = estimateWeatherPower(model, expected.ts, inputs);
    return estimate && calculateCorrectedPowerKw(model, estimate, null);
  }
  // Peers that stand in for a silent sensor have another scale than the sensor.
  if (expected.source === 'peers' && !calibration?.weather) {
    return estimatePeerPower(asset, inputs)?.powerKw ?? null;
  }
  return expected.source === 'reported' ? expected.expectedPowerKw : null;
}
