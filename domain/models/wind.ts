import type {ModelAsset, ModelInputs, NameplateEstimate} from './types';

const STANDARD_AIR_DENSITY_KG_M3 = 1.225;
const STANDARD_TEMP_C = 15;
const ZERO_CELSIUS_K = 273.15;
const CUT_IN_SPEED_M_S = 3;
const CUT_OUT_SPEED_M_S = 25;
const POWER_COEFFICIENT = 0.42;
/** Rated power per swept area of a usual turbine, for an unknown rotor diameter. */
const DEFAULT_SPECIFIC_POWER_KW_M2 = 0.35;
/** The exponent of the smooth minimum that rounds the curve's knee, as turbulence does. */
const KNEE_SHARPNESS = 4;

/** The speed that carries the same power at standard air density. IEC 61400-12-1, at constant pressure. */
function normaliseWindSpeed(windSpeedMS: number, ambientTempC: number): number {
  return windSpeedMS * Math.cbrt((STANDARD_TEMP_C + ZERO_CELSIUS_K) / (ambientTempC + ZERO_CELSIUS_K));
}

/** P = ½ ρ A Cp (v³ − v_in³), limited to the rated power. */
function calculateCurvePowerKw({capacityKw, rotorDiameterM}: ModelAsset, windSpeedMS: number): number {
  if (windSpeedMS <= CUT_IN_SPEED_M_S) {
    return 0;
  }
  const sweptAreaM2 = rotorDiameterM
    ? (Math.PI * rotorDiameterM ** 2) / 4
    : capacityKw / DEFAULT_SPECIFIC_POWER_KW_M2;
  const windPowerKw =
    (STANDARD_AIR_DENSITY_KG_M3 * sweptAreaM2 * (windSpeedMS ** 3 - CUT_IN_SPEED_M_S ** 3)) / 2000;
  return (
    ((windPowerKw * POWER_COEFFICIENT) ** -KNEE_SHARPNESS + capacityKw ** -KNEE_SHARPNESS) **
    (-1 / KNEE_SHARPNESS)
  );
}

/** Returns null without a wind speed. */
export function estimateWindPower(asset: ModelAsset, inputs: ModelInputs): NameplateEstimate | null {
  if (inputs.wind_speed_m_s === undefined) {
    return null;
  }
  const directionDeg = inputs.wind_direction_deg;
  const speedMS = normaliseWindSpeed(inputs.wind_speed_m_s, inputs.ambient_temp_c ?? STANDARD_TEMP_C);
  return {
    powerKw: inputs.wind_speed_m_s > CUT_OUT_SPEED_M_S ? 0 : calculateCurvePowerKw(asset, speedMS),
    features: {
      windSpeedMS: speedMS,
      windDirectionDeg: directionDeg === undefined ? undefined : (directionDeg + 360) % 360,
      ambientTempC: inputs.ambient_temp_c,
    },
  };
}
