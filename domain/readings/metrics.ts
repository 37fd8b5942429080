import type {EpochMs} from 'domain/time';

const SOURCE_METRICS = [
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

/**
 * The series in which a file import stores each counter's energy per interval. They are separate from the
 * counters, so that imported history does not depend on the asset's `counterKind`.
 */
export const INTERVAL_METRIC_BY_COUNTER = {
  energy_kwh: 'interval_energy_kwh',
  import_energy_kwh: 'interval_import_energy_kwh',
  export_energy_kwh: 'interval_export_energy_kwh',
} as const;
export type CounterMetric = keyof typeof INTERVAL_METRIC_BY_COUNTER;
export type IntervalMetric = (typeof INTERVAL_METRIC_BY_COUNTER)[CounterMetric];
export const COUNTER_METRICS = Object.keys(INTERVAL_METRIC_BY_COUNTER) as CounterMetric[];
export const INTERVAL_METRICS: readonly IntervalMetric[] = Object.values(INTERVAL_METRIC_BY_COUNTER);

export type Metric = (typeof SOURCE_METRICS)[number] | IntervalMetric;
/** The metrics that a data source can send and that users choose from. */
export const METRICS: readonly Metric[] = SOURCE_METRICS;
export const STORED_METRICS: readonly Metric[] = [...METRICS, ...INTERVAL_METRICS];

export function isCounterMetric(metric: Metric): metric is CounterMetric {
  return metric in INTERVAL_METRIC_BY_COUNTER;
}

export function isIntervalMetric(metric: Metric): metric is IntervalMetric {
  return INTERVAL_METRICS.some(intervalMetric => intervalMetric === metric);
}

/** The model inputs. An asset that does not report one of them uses its site's. */
export const WEATHER_METRICS = [
  'poa_irradiance_w_m2',
  'ghi_w_m2',
  'ambient_temp_c',
  'wind_speed_m_s',
  'wind_direction_deg',
  'flow_m3_s',
] as const satisfies readonly Metric[];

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
