import type {EpochMs} from 'domain/time';

export const METRICS = [
  'power_kw',
  'energy_kwh',
  'consumption_kw',
  'temp_c',
  'efficiency_pct',
  'soc_pct',
  'import_energy_kwh',
  'export_energy_kwh',
  'expected_power_kw',
  'fault_code',
  'poa_irradiance_w_m2',
  'ghi_w_m2',
  'ambient_temp_c',
  'wind_speed_m_s',
  'wind_direction_deg',
  'flow_m3_s',
  'heat_output_kw',
] as const;
export type Metric = (typeof METRICS)[number];

/** The model inputs. An asset that does not report one of them uses its site's. */
export const WEATHER_METRICS = [
  'poa_irradiance_w_m2',
  'ghi_w_m2',
  'ambient_temp_c',
  'wind_speed_m_s',
  'wind_direction_deg',
  'flow_m3_s',
] as const satisfies readonly Metric[];
export type WeatherMetric = (typeof WEATHER_METRICS)[number];

export interface Sample {
  ts: EpochMs;
  value: number;
}

/** One measurement as a data source sends it. Every input format is parsed into these. */
export interface Reading extends Sample {
  sourceId: string;
  metric: Metric;
}

/** The samples of one metric as parallel columns, ascending by time, with no time repeated. */
export interface Series {
  times: EpochMs[];
  values: number[];
}

export type SeriesByMetric = Partial<Record<Metric, Series>>;
