import {clamp} from 'domain/statistics';

const REFERENCE_IRRADIANCE_W_M2 = 1000;
const REFERENCE_TEMP_C = 25;
const POWER_TEMP_COEFFICIENT_PER_C = -0.004;
/** What remains after PVWatts' default losses, such as soiling, mismatch and wiring. */
const SYSTEM_EFFICIENCY = 0.86;
const NOMINAL_INVERTER_EFFICIENCY = 0.96;
const REFERENCE_INVERTER_EFFICIENCY = 0.9637;

/** King, Boyson and Kratochvil (2004), for an open rack of glass and polymer modules. */
export function calculateModuleTempC(poaWM2: number, ambientTempC: number, windSpeedMS: number): number {
  return ambientTempC + poaWM2 * Math.exp(-3.56 - 0.075 * windSpeedMS);
}

/** King, Boyson and Kratochvil (2004). */
export function calculateCellTempC(poaWM2: number, moduleTempC: number): number {
  return moduleTempC + (3 * poaWM2) / REFERENCE_IRRADIANCE_W_M2;
}

/** DC power at the inverter's input. Dobos, PVWatts Version 5 Manual (2014). */
export function calculateDcPowerKw(capacityKw: number, poaWM2: number, cellTempC: number): number {
  const temperatureFactor = 1 + POWER_TEMP_COEFFICIENT_PER_C * (cellTempC - REFERENCE_TEMP_C);
  return (capacityKw * poaWM2 * temperatureFactor * SYSTEM_EFFICIENCY) / REFERENCE_IRRADIANCE_W_M2;
}

/** The inverter's part-load efficiency and limit. Dobos (2014). */
export function calculateAcPowerKw(dcPowerKw: number, acLimitKw: number): number {
  if (dcPowerKw <= 0) {
    return 0;
  }
  const load = (dcPowerKw * NOMINAL_INVERTER_EFFICIENCY) / acLimitKw;
  const relativeEfficiency = (0.9858 - 0.0162 * load - 0.0059 / load) / REFERENCE_INVERTER_EFFICIENCY;
  return clamp(dcPowerKw * NOMINAL_INVERTER_EFFICIENCY * relativeEfficiency, 0, acLimitKw);
}
