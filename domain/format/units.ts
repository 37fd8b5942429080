import {formatMeasurement, formatQuantity, MISSING_VALUE, type Quantity} from './numbers';

/** Power is in MW and energy in MWh from this many kW or kWh. */
const MEGA_UNIT_THRESHOLD = 100_000;
const KG_PER_TONNE = 1000;

function scaleQuantity(value: number | null, threshold: number, unit: string, largeUnit: string): Quantity {
  return value !== null && Math.round(Math.abs(value)) >= threshold
    ? {value: formatMeasurement(value / 1000), unit: largeUnit}
    : {value: formatMeasurement(value), unit};
}

export function toPowerQuantity(powerKw: number | null): Quantity {
  return scaleQuantity(powerKw, MEGA_UNIT_THRESHOLD, 'kW', 'MW');
}

export function toEnergyQuantity(energyKwh: number | null): Quantity {
  return scaleQuantity(energyKwh, MEGA_UNIT_THRESHOLD, 'kWh', 'MWh');
}

export function toMassQuantity(massKg: number | null): Quantity {
  return scaleQuantity(massKg, KG_PER_TONNE, 'kg', 't');
}

export function formatPower(powerKw: number | null): string {
  return formatQuantity(toPowerQuantity(powerKw));
}

export function formatEnergy(energyKwh: number | null): string {
  return formatQuantity(toEnergyQuantity(energyKwh));
}

/** Writes `amount` in the ISO 4217 `currency`, without minor units from 1,000. */
export function formatMoney(amount: number | null, currency: string): string {
  if (amount === null) {
    return MISSING_VALUE;
  }
  const digits = Math.abs(amount) >= 1000 ? {minimumFractionDigits: 0, maximumFractionDigits: 0} : {};
  return amount.toLocaleString('en', {style: 'currency', currency, ...digits}).replace('-', '−');
}
