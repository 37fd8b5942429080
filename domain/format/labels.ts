import type {AssetStatus, AssetType} from 'domain/assets/types';
import type {Metric} from 'domain/readings/metrics';

import {formatMeasurement, formatNumber, type Quantity} from './numbers';
import {toEnergyQuantity, toPowerQuantity} from './units';

export const ASSET_TYPE_LABELS: Record<AssetType, string> = {
  solar: 'Solar',
  wind: 'Wind',
  hydro: 'Hydro',
  battery: 'Battery',
  ev_charger: 'EV charger',
  heat_pump: 'Heat pump',
  meter: 'Meter',
  component: 'Component',
};

export const STATUS_LABELS: Record<AssetStatus, string> = {
  ok: 'OK',
  warning: 'Warning',
  fault: 'Fault',
  offline: 'Offline',
};

export const METRIC_LABELS: Record<Metric, {name: string; unit: string}> = {
  power_kw: {name: 'Power', unit: 'kW'},
  energy_kwh: {name: 'Energy', unit: 'kWh'},
  consumption_kw: {name: 'Consumption', unit: 'kW'},
  temp_c: {name: 'Temperature', unit: '°C'},
  efficiency_pct: {name: 'Efficiency', unit: '%'},
  soc_pct: {name: 'State of charge', unit: '%'},
  import_energy_kwh: {name: 'Imported energy', unit: 'kWh'},
  export_energy_kwh: {name: 'Exported energy', unit: 'kWh'},
  interval_energy_kwh: {name: 'Energy per interval', unit: 'kWh'},
  interval_import_energy_kwh: {name: 'Imported energy per interval', unit: 'kWh'},
  interval_export_energy_kwh: {name: 'Exported energy per interval', unit: 'kWh'},
  expected_power_kw: {name: 'Expected power', unit: 'kW'},
  fault_code: {name: 'Fault code', unit: ''},
  poa_irradiance_w_m2: {name: 'Sunlight on the panels', unit: 'W/m²'},
  ghi_w_m2: {name: 'Sunlight on the ground', unit: 'W/m²'},
  ambient_temp_c: {name: 'Air temperature', unit: '°C'},
  wind_speed_m_s: {name: 'Wind speed', unit: 'm/s'},
  wind_direction_deg: {name: 'Wind direction', unit: '°'},
  flow_m3_s: {name: 'Water flow', unit: 'm³/s'},
  heat_output_kw: {name: 'Heat output', unit: 'kW'},
};

export function toMetricQuantity(metric: Metric, value: number | null): Quantity {
  const {unit} = METRIC_LABELS[metric];
  switch (unit) {
    case 'kW':
      return toPowerQuantity(value);
    case 'kWh':
      return toEnergyQuantity(value);
    case 'm³/s':
      return {value: formatNumber(value, 2), unit};
    case '':
      return {value: value === null ? formatNumber(null) : String(value), unit};
    default:
      return {value: formatMeasurement(value), unit};
  }
}
