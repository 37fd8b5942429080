import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {parse} from 'csv-parse/sync';

import type {GeneratorType} from 'domain/assets/types';
import type {ModelAsset} from 'domain/models/types';
import {METRICS, type Metric, type Reading} from 'domain/readings/metrics';

export interface SeriesRow {
  /** The cell as written. */
  timestamp: string;
  ts: number;
  valuesByColumn: Record<string, number>;
}

/** An entry of a `series.json` manifest, which lists files by their path from its own directory. */
export interface SeriesDescription {
  file: string;
  type: GeneratorType;
  capacity_kw: number;
  lat: number;
  lng: number;
  timezone: string;
  tilt_deg?: number;
  azimuth_deg?: number;
  ac_limit_kw?: number;
  hub_height_m?: number;
  rotor_diameter_m?: number;
  head_m?: number;
  interval_minutes?: number;
  timestamp_convention?: 'instant' | 'interval_start' | 'interval_end';
}

/** Reads a CSV file with an ISO 8601 `timestamp` column and numeric columns. An empty cell is left out. */
export function readSeriesRows(csvPath: string): SeriesRow[] {
  const records = parse<Record<string, string>>(readFileSync(csvPath), {
    columns: true,
    bom: true,
    skip_empty_lines: true,
  });
  return records.map(({timestamp, ...cells}, index) => {
    const ts = Date.parse(timestamp);
    if (Number.isNaN(ts)) {
      throw new Error(`Row ${index + 1} of ${csvPath} has no ISO 8601 value in column "timestamp"`);
    }
    const filledCells = Object.entries(cells).filter(([, cell]) => cell !== '');
    return {
      timestamp,
      ts,
      valuesByColumn: Object.fromEntries(filledCells.map(([column, cell]) => [column, Number(cell)])),
    };
  });
}

/** Looks for the file's entry in a `series.json` in its directory or the one above. */
export function findSeriesDescription(csvPath: string): SeriesDescription | undefined {
  const directory = path.dirname(csvPath);
  return [directory, path.dirname(directory)]
    .filter(candidate => existsSync(path.join(candidate, 'series.json')))
    .flatMap(candidate => {
      const entries = JSON.parse(
        readFileSync(path.join(candidate, 'series.json'), 'utf8'),
      ) as SeriesDescription[];
      return entries.filter(({file}) => path.resolve(candidate, file) === csvPath);
    })[0];
}

/** A column is named after its metric; `module_temp_c` is a solar asset's `temp_c`. */
function getColumnMetric(column: string): Metric | undefined {
  return column === 'module_temp_c' ? 'temp_c' : METRICS.find(metric => metric === column);
}

/** A column that is not a metric is left out. */
export function toReadings(sourceId: string, {ts, valuesByColumn}: SeriesRow): Reading[] {
  return Object.entries(valuesByColumn).flatMap(([column, value]) => {
    const metric = getColumnMetric(column);
    return metric ? [{sourceId, ts, metric, value}] : [];
  });
}

export function toModelAsset(description: Omit<SeriesDescription, 'file' | 'timezone'>): ModelAsset {
  return {
    type: description.type,
    capacityKw: description.capacity_kw,
    tiltDeg: description.tilt_deg ?? null,
    azimuthDeg: description.azimuth_deg ?? null,
    acLimitKw: description.ac_limit_kw ?? null,
    hubHeightM: description.hub_height_m ?? null,
    rotorDiameterM: description.rotor_diameter_m ?? null,
    headM: description.head_m ?? null,
  };
}
