import type {ModelAsset, ModelInputs, NameplateEstimate} from 'domain/models/types';
import type {Coordinates} from 'domain/sites/types';
import {clamp} from 'domain/statistics';
import type {EpochMs} from 'domain/time';

import {calculateAcPowerKw, calculateCellTempC, calculateDcPowerKw, calculateModuleTempC} from './conversion';
import {calculateClearSkyGhi, decomposeGhi, transposeToArray, type ArrayOrientation} from './irradiance';
import {calculateSolarHour, calculateSunPosition, isFullDaylight, type SunPosition} from './sunPosition';

const DEFAULT_AMBIENT_TEMP_C = 15;
const DEFAULT_WIND_SPEED_M_S = 1;
/** Cloud enhancement stays below this, so a higher reading is a sensor fault. */
const MAX_IRRADIANCE_W_M2 = 1600;
/** Above this share of the clear-sky irradiance, objects cast shadows on the array. */
const MIN_SUNNY_CLEAR_SKY_RATIO = 0.4;

/** An array of unknown orientation is assumed to face the equator at a usual tilt. */
function getOrientation({tiltDeg, azimuthDeg}: ModelAsset, {lat}: Coordinates): ArrayOrientation {
  return {tiltDeg: tiltDeg ?? clamp(Math.abs(lat), 10, 30), azimuthDeg: azimuthDeg ?? (lat >= 0 ? 180 : 0)};
}

function calculatePoa(orientation: ArrayOrientation, sun: SunPosition, ts: EpochMs, ghiWM2: number): number {
  return transposeToArray(decomposeGhi(Math.max(0, ghiWM2), sun, ts), orientation, sun, ts);
}

/** Returns the plane-of-array irradiance in W/m² that follows from a horizontal measurement. */
export function convertGhiToPoa(asset: ModelAsset, site: Coordinates, ts: EpochMs, ghiWM2: number): number {
  return calculatePoa(getOrientation(asset, site), calculateSunPosition(site, ts), ts, ghiWM2);
}

/** A sensor that reads nothing in full daylight is broken or covered. */
function isPlausibleIrradiance(valueWM2: number | undefined, sun: SunPosition): valueWM2 is number {
  return valueWM2 !== undefined && valueWM2 <= MAX_IRRADIANCE_W_M2 && (valueWM2 > 0 || !isFullDaylight(sun));
}

function selectPoa(
  orientation: ArrayOrientation,
  sun: SunPosition,
  ts: EpochMs,
  inputs: ModelInputs,
): number | null {
  if (isPlausibleIrradiance(inputs.poa_irradiance_w_m2, sun)) {
    return inputs.poa_irradiance_w_m2;
  }
  return isPlausibleIrradiance(inputs.ghi_w_m2, sun)
    ? calculatePoa(orientation, sun, ts, inputs.ghi_w_m2)
    : null;
}

function calculatePowerKw(asset: ModelAsset, poaWM2: number, moduleTempC: number): number {
  const dcPowerKw = calculateDcPowerKw(asset.capacityKw, poaWM2, calculateCellTempC(poaWM2, moduleTempC));
  return calculateAcPowerKw(dcPowerKw, asset.acLimitKw ?? asset.capacityKw);
}

/** Returns null without a plausible irradiance reading. */
export function estimateSolarPower(
  asset: ModelAsset,
  site: Coordinates,
  ts: EpochMs,
  inputs: ModelInputs,
): NameplateEstimate | null {
  const sun = calculateSunPosition(site, ts);
  const orientation = getOrientation(asset, site);
  const poaWM2 = selectPoa(orientation, sun, ts, inputs);
  if (poaWM2 === null) {
    return null;
  }
  const moduleTempC =
    inputs.temp_c ??
    calculateModuleTempC(
      poaWM2,
      inputs.ambient_temp_c ?? DEFAULT_AMBIENT_TEMP_C,
      inputs.wind_speed_m_s ?? DEFAULT_WIND_SPEED_M_S,
    );
  const isSunny =
    poaWM2 > MIN_SUNNY_CLEAR_SKY_RATIO * calculatePoa(orientation, sun, ts, calculateClearSkyGhi(sun));
  const features: NameplateEstimate['features'] = {
    irradianceWM2: poaWM2,
    sunElevationDeg: sun.elevationDeg,
    moduleTempC,
  };
  features[isSunny ? 'sunnySolarHour' : 'cloudySolarHour'] = calculateSolarHour(site, ts);
  return {powerKw: calculatePowerKw(asset, poaWM2, moduleTempC), features};
}

export function calculateClearSkyPowerKw(asset: ModelAsset, site: Coordinates, ts: EpochMs): number {
  const sun = calculateSunPosition(site, ts);
  const poaWM2 = calculatePoa(getOrientation(asset, site), sun, ts, calculateClearSkyGhi(sun));
  return calculatePowerKw(
    asset,
    poaWM2,
    calculateModuleTempC(poaWM2, DEFAULT_AMBIENT_TEMP_C, DEFAULT_WIND_SPEED_M_S),
  );
}
