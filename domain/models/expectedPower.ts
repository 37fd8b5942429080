import type {ExpectationSource, ExpectedPower} from 'domain/assets/types';
import type {EpochMs} from 'domain/time';

import {applyCorrection} from './correction';
import {estimateHydroPower} from './hydro';
import {estimatePeerPower} from './peers';
import {getHourOfWeek} from './profile';
import {calculateClearSkyPowerKw, estimateSolarPower} from './solar';
import type {Correction, ModelInputs, NameplateEstimate, PowerModel} from './types';
import {estimateWindPower} from './wind';

/** Increment when a change to the models alters their results. */
const MODEL_REVISION = 1;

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

function calculateCorrectedPowerKw(
  {asset}: PowerModel,
  estimate: NameplateEstimate,
  correction: Correction | null,
): number {
  return Math.min(applyCorrection(estimate, correction ?? {}), asset.acLimitKw ?? asset.capacityKw);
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
  return expectation && {...expectation, ts, modelVersion: getModelVersion(model)};
}
