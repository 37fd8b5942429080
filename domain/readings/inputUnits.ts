import {METRIC_LABELS} from 'domain/format/labels';

import type {Metric} from './metrics';

interface Conversion {
  /** The unit in which a metric of this quantity is stored. */
  storedUnit: string;
  factor: number;
  /** Added before `factor` is applied. */
  offset?: number;
}

/** The units in which a data source may send values. */
const CONVERSIONS = {
  W: {storedUnit: 'kW', factor: 1e-3},
  kW: {storedUnit: 'kW', factor: 1},
  MW: {storedUnit: 'kW', factor: 1e3},
  Wh: {storedUnit: 'kWh', factor: 1e-3},
  kWh: {storedUnit: 'kWh', factor: 1},
  MWh: {storedUnit: 'kWh', factor: 1e3},
  '°C': {storedUnit: '°C', factor: 1},
  '°F': {storedUnit: '°C', factor: 5 / 9, offset: -32},
  '%': {storedUnit: '%', factor: 1},
  'W/m²': {storedUnit: 'W/m²', factor: 1},
  'm/s': {storedUnit: 'm/s', factor: 1},
  'km/h': {storedUnit: 'm/s', factor: 1 / 3.6},
  mph: {storedUnit: 'm/s', factor: 0.44704},
  kn: {storedUnit: 'm/s', factor: 1852 / 3600},
  '°': {storedUnit: '°', factor: 1},
  'm³/s': {storedUnit: 'm³/s', factor: 1},
  'm³/h': {storedUnit: 'm³/s', factor: 1 / 3600},
  'L/s': {storedUnit: 'm³/s', factor: 1e-3},
  none: {storedUnit: '', factor: 1},
} satisfies Record<string, Conversion>;

export type InputUnit = keyof typeof CONVERSIONS;
export const INPUT_UNITS = Object.keys(CONVERSIONS) as InputUnit[];

/** Removes the binary rounding error of a conversion, and keeps more digits than any meter has. */
const CONVERSION_SCALE = 1e9;

export function listInputUnits(metric: Metric): InputUnit[] {
  return INPUT_UNITS.filter(unit => CONVERSIONS[unit].storedUnit === METRIC_LABELS[metric].unit);
}

export function convertToStoredUnit(value: number, unit: InputUnit): number {
  const {factor, offset = 0}: Conversion = CONVERSIONS[unit];
  return factor === 1 ? value : Math.round((value + offset) * factor * CONVERSION_SCALE) / CONVERSION_SCALE;
}
