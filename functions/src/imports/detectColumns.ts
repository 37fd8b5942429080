import type {Asset} from 'domain/assets/types';
import type {FlowKind} from 'domain/energy/flowTree';
import type {ColumnSettings} from 'domain/imports/types';
import {findUnit, type Unit} from 'domain/imports/units';
import {INTERVAL_METRIC_BY_COUNTER, isCounterMetric, METRICS, type Metric} from 'domain/readings/metrics';
import {listInputUnits} from 'domain/readings/inputUnits';
import type {EpochMs, UtcOffsets} from 'domain/time';

import {normaliseName} from './csv/headers';
import type {ValueColumn} from './csv/table';

/** The asset that a file is read for. */
export interface ImportTarget {
  asset: Pick<Asset, 'name' | 'type' | 'capacityKw' | 'counterKind'>;
  flow: FlowKind | null;
  utcOffsets: UtcOffsets;
  now: EpochMs;
}

/** For each base unit, the metrics that a name suggests, most specific first. */
const METRIC_PATTERNS: Partial<Record<string, [RegExp, Metric][]>> = {
  kW: [
    [/expected/, 'expected_power_kw'],
    [/heat output|thermal/, 'heat_output_kw'],
    [/(?:)/, 'power_kw'],
  ],
  kWh: [[/(?:)/, 'energy_kwh']],
  '°C': [
    [/ambient|air|outdoor|outside/, 'ambient_temp_c'],
    [/module|panel|cell|inverter|battery/, 'temp_c'],
  ],
  '%': [
    [/soc|charge/, 'soc_pct'],
    [/efficiency/, 'efficiency_pct'],
  ],
  'W/m²': [
    [/poa|plane|tilt/, 'poa_irradiance_w_m2'],
    [/ghi|horizontal/, 'ghi_w_m2'],
  ],
  'm/s': [[/wind/, 'wind_speed_m_s']],
  '°': [[/wind/, 'wind_direction_deg']],
  'm³/s': [[/(?:)/, 'flow_m3_s']],
};

/** The energy of a grid meter or a battery has two directions, so a name that gives none is asked about. */
const DIRECTED_ENERGY_PATTERNS: [RegExp, Metric][] = [
  [/export|feed ?in|discharg|sold|whout/, 'export_energy_kwh'],
  [/import|purchas|charg|bought|consum|whin/, 'import_energy_kwh'],
];

/** The names that an export gives its columns, such as "power_kw" and "energy_kwh (per interval)". */
function findNamedMetric({headerName}: ValueColumn): Metric | undefined {
  const name = normaliseName(headerName.replace(/\(per (interval|day)\)/, '')).replaceAll(' ', '_');
  return name === 'module_temp_c' ? 'temp_c' : METRICS.find(metric => metric === name);
}

function detectMetric(column: ValueColumn, unit: Unit | null, flow: FlowKind | null): Metric | null {
  const name = normaliseName(column.headerName);
  const isDirected = unit?.baseSymbol === 'kWh' && (flow === 'grid' || flow === 'storage');
  const patterns = isDirected ? DIRECTED_ENERGY_PATTERNS : METRIC_PATTERNS[unit?.baseSymbol ?? ''];
  return findNamedMetric(column) ?? patterns?.find(([pattern]) => pattern.test(name))?.[1] ?? null;
}

/** Returns the first value column, and those beside it that are named after a metric. */
export function selectDefaultColumns(
  columns: readonly ValueColumn[],
  {asset, flow}: ImportTarget,
): ColumnSettings[] {
  const first = columns.find(({groupName}) => groupName === asset.name) ?? columns[0];
  const metrics = new Set([detectMetric(first, first.unit, flow)]);
  const otherColumns = columns.filter(column => {
    const metric = findNamedMetric(column);
    const isCandidate = metric !== undefined && column.groupName === first.groupName && column.example !== '';
    return isCandidate && !metrics.has(metric) && metrics.add(metric);
  });
  return [first, ...otherColumns].map(({name}) => ({name, metric: null, unit: null, kind: null}));
}

/** Completes the metric and unit from the column's header. A unit that does not fit the metric is left open. */
export function completeColumn(
  column: ValueColumn,
  chosen: ColumnSettings,
  flow: FlowKind | null,
): ColumnSettings {
  const unit = chosen.unit === null ? column.unit : (findUnit(chosen.unit) ?? null);
  const metric = chosen.metric ?? detectMetric(column, unit, flow);
  const units = metric === null ? [] : listInputUnits(metric);
  const isFitting = unit !== null && (metric === null || units.includes(unit.symbol));
  return {
    name: column.name,
    metric,
    unit: units.includes('none') ? 'none' : isFitting ? unit.symbol : null,
    kind: metric !== null && isCounterMetric(metric) ? chosen.kind : null,
  };
}

/** Returns the series in which a column of `metric` is stored. */
export function getStoredMetric(metric: Metric): Metric {
  return isCounterMetric(metric) ? INTERVAL_METRIC_BY_COUNTER[metric] : metric;
}
