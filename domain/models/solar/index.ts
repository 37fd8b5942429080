import type {ModelAsset, ModelInputs, NameplateEstimate} from 'domain/models/types';
import type {Coordinates} from 'domain/sites/types';
import {clamp} from 'domain/statistics';
import type {EpochMs} from 'domain/time';

import {calculateAcPowerKw, calculateCellTempC, calculateDcPowerKw, calculateModuleTempC} from './conversion';
import {calculateClearSkyGhi, decomposeGhi, transposeToArray, type ArrayOrientation} from './irradiance';
import {calculateSunPosition, isFullDaylight, type SunPosition} from './sunPosition';

const DEFAULT_AMBIENT_TEMP_C = 15;
const DEFAULT_WIND_SPEED_M_S = 1;
/** Cloud enhancement stays below this, so a higher reading is a sensor fault. */
const MAX_IRRADIANCE_W_M2 = 1600;

/** An array of unknown orientation is assumed to face the equator at a usual tilt. */
function getOrientation({tiltDeg, azimuthDeg}: ModelAsset, {lat}: Coordinates): ArrayOrientation {
  return {tiltDeg: tiltDeg ?? clamp(Math.abs(lat), 10, 30), azimuthDeg: azimuthDeg ?? (lat >= 0 ? 180 : 0)};
}

/** Returns the plane-of-array irradiance in W/m² that follows from a horizontal measurement. */
export function convertGhiToPoa(asset: ModelAsset, site: Coordinates, ts: EpochMs, ghiWM2: number): number {
  const sun = calculateSunPosition(site, ts);
  return transposeToArray(decomposeGhi(Math.max(0, ghiWM2), sun, ts), getOrientation(asset, site), sun, ts);
}

/** A sensor that reads nothing in full daylight is broken or covered. */
function isPlausibleIrradiance(valueWM2: number | undefined, sun: SunPosition): valueWM2 is number {
  return valueWM2 !== undefined && valueWM2 <= MAX_IRRADIANCE_W_M2 && (valueWM2 > 0 || !isFullDaylight(sun));
}

function estimateFromPoa(
  asset: ModelAsset,
  sun: SunPosition,
  poaWM2: number,
  inputs: ModelInputs,
): NameplateEstimate {
  const ambientTempC = inputs.ambient_temp_c ?? DEFAULT_AMBIENT_TEMP_C;
  const moduleTempC =
    inputs.temp_c ??
    calculateModuleTempC(poaWM2, ambientTempC, inputs.wind_speed_m_s ?? DEFAULT_WIND_SPEED_M_S);
  const dcPowerKw = calculateDcPowerKw(asset.capacityKw, poaWM2, calculateCellTempC(poaWM2, moduleTempC));
  return {
    powerKw: calculateAcPowerKw(dcPowerKw, asset.acLimitKw ?? asset.capacityKw),
    features: {irradiance: poaWM2 / 100, sunAzimuth: sun.azimuthDeg / 15},
  };
}

/** Returns null without a plausible irradiance reading. */
export function estimateSolarPower(
  asset: ModelAsset,
  site: Coordinates,
  ts: EpochMs,
  inputs: ModelInputs,
): NameplateEstimate | null {
  const sun = calculateSunPosition(site, ts);
  if (isPlausibleIrradiance(inputs.poa_irradiance_w_m2, sun)) {
    return estimateFromPoa(asset, sun, inputs.poa_irradiance_w_m2, inputs);
  }
  if (isPlausibleIrradiance(inputs.ghi_w_m2, sun)) {
    return estimateFromPoa(asset, sun, convertGhiToPoa(asset, site, ts, inputs.ghi_w_m2), inputs);
  }
  return null;
}

export function calculateClearSkyPowerKw(asset: ModelAsset, site: Coordinates, ts: EpochMs): number {
  const sun = calculateSunPosition(site, ts);
  return estimateFromPoa(asset, sun, convertGhiToPoa(asset, site, ts, calculateClearSkyGhi(sun)), {}).powerKw;
}
