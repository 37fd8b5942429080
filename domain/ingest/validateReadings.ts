import type {AssetSettings} from 'domain/assets/types';
import type {Metric, Reading} from 'domain/readings/metrics';
import {MINUTE_MS, type EpochMs} from 'domain/time';

import type {ParsedReading, RejectedReading} from './types';

export const EARLIEST_READING_TIME = Date.UTC(2000, 0, 1);
export const MAX_CLOCK_LEAD_MIN = 5;
const WATTS_PER_KW = 1000;
/** A reason quotes no more of the sender's text than this, which bounds the size of the reply. */
const MAX_QUOTED_LENGTH = 80;

type ValueLimit = {min: number; max: number} | {maxCapacityRatio: number};

const ENERGY_LIMIT = {min: 0, max: 1e12};
/** A pyranometer reads slightly below zero at night, and cloud edges lift it above the solar constant. */
const IRRADIANCE_LIMIT = {min: -50, max: 2000};

/** The limits are wide: they catch a wrong unit or a sensor's error code, not an unusual value. */
const VALUE_LIMITS: Record<Metric, ValueLimit> = {
  power_kw: {maxCapacityRatio: 3},
  expected_power_kw: {maxCapacityRatio: 3},
  // A small inverter may report the load of a whole building.
  consumption_kw: {maxCapacityRatio: 25},
  heat_output_kw: {maxCapacityRatio: 12},
  energy_kwh: ENERGY_LIMIT,
  import_energy_kwh: ENERGY_LIMIT,
  export_energy_kwh: ENERGY_LIMIT,
  interval_energy_kwh: ENERGY_LIMIT,
  interval_import_energy_kwh: ENERGY_LIMIT,
  interval_export_energy_kwh: ENERGY_LIMIT,
  temp_c: {min: -90, max: 1000},
  ambient_temp_c: {min: -90, max: 70},
  // A heat pump's efficiency is its coefficient of performance, in percent.
  efficiency_pct: {min: 0, max: 1200},
  soc_pct: {min: 0, max: 105},
  fault_code: {min: Number.MIN_SAFE_INTEGER, max: Number.MAX_SAFE_INTEGER},
  poa_irradiance_w_m2: IRRADIANCE_LIMIT,
  ghi_w_m2: IRRADIANCE_LIMIT,
  wind_speed_m_s: {min: 0, max: 120},
  wind_direction_deg: {min: -180, max: 360},
  flow_m3_s: {min: 0, max: 1e6},
};

export function getTimeRejection(ts: EpochMs, now: EpochMs): string | null {
  if (ts < EARLIEST_READING_TIME) {
    return 'The time is before the year 2000. Check the logger’s clock.';
  }
  if (ts > now + MAX_CLOCK_LEAD_MIN * MINUTE_MS) {
    return `The time is more than ${MAX_CLOCK_LEAD_MIN} min in the future. Check the logger’s clock and time zone.`;
  }
  return null;
}

export function getValueRejection(
  {metric, value}: Pick<Reading, 'metric' | 'value'>,
  capacityKw: number,
): string | null {
  if (!Number.isFinite(value)) {
    return `${metric} must be a finite number.`;
  }
  const limit = VALUE_LIMITS[metric];
  if ('min' in limit) {
    return value < limit.min || value > limit.max
      ? `${metric} ${value} is outside the range ${limit.min} to ${limit.max}.`
      : null;
  }
  const maxPowerKw = capacityKw * limit.maxCapacityRatio;
  if (Math.abs(value) <= maxPowerKw) {
    return null;
  }
  const advice =
    Math.abs(value) / WATTS_PER_KW <= maxPowerKw
      ? 'If the value is in watts, divide it by 1000; otherwise correct the capacity.'
      : 'Check the sensor and its unit.';
  return `${metric} ${value} is over ${limit.maxCapacityRatio} times the asset’s capacity of ${capacityKw} kW. ${advice}`;
}

/** Splits `parsedReadings` into those to store and those refused. `assets` are the assets of one site. */
export function validateReadings(
  parsedReadings: readonly ParsedReading[],
  assets: readonly Pick<AssetSettings, 'sourceId' | 'capacityKw'>[],
  now: EpochMs,
): {acceptedReadings: Reading[]; rejectedReadings: RejectedReading[]} {
  const capacityKwBySourceId = new Map(
    assets.filter(({sourceId}) => sourceId !== '').map(({sourceId, capacityKw}) => [sourceId, capacityKw]),
  );
  const acceptedReadings: Reading[] = [];
  const rejectedReadings: RejectedReading[] = [];
  parsedReadings.forEach((reading, index) => {
    if ('reason' in reading) {
      rejectedReadings.push({index, reason: reading.reason});
      return;
    }
    const capacityKw = capacityKwBySourceId.get(reading.sourceId);
    const reason =
      capacityKw === undefined
        ? `No asset on this site has the data source ID "${reading.sourceId.slice(0, MAX_QUOTED_LENGTH)}".`
        : (getTimeRejection(reading.ts, now) ?? getValueRejection(reading, capacityKw));
    if (reason === null) {
      acceptedReadings.push(reading);
    } else {
      rejectedReadings.push({index, reason});
    }
  });
  return {acceptedReadings, rejectedReadings};
}
