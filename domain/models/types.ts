import type {AssetSettings} from 'domain/assets/types';
import {WEATHER_METRICS, type Metric} from 'domain/readings/metrics';
import type {Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';

import type {Feature} from './features';
import type {MODEL_FIELDS} from './settings';

/** The metrics that a model reads. `temp_c` of a solar asset is taken as its module temperature. */
export const INPUT_METRICS = [
  ...WEATHER_METRICS,
  'temp_c',
  'expected_power_kw',
] as const satisfies readonly Metric[];
export type InputMetric = (typeof INPUT_METRICS)[number];

/** The inputs that are current at one time. They never include the asset's own power. */
export interface ModelInputs extends Partial<Record<InputMetric, number>> {
  /** Returns the peers' power as a share of their capacity. It is costly, and most models never ask. */
  readPeerCapacityFactor?(): number | undefined;
}

export type ModelAsset = Pick<AssetSettings, (typeof MODEL_FIELDS)[number]>;
export type ModelSite = Pick<Site, 'lat' | 'lng' | 'utcOffsets'>;

/** A piecewise linear function through the points (`positions[i]`, `factors[i]`), constant beyond its ends. */
export interface FactorCurve {
  positions: number[];
  factors: number[];
}

/** Multiplies a nameplate estimate by one factor for each of its features, by feature name. */
export type Correction = Partial<Record<Feature, FactorCurve>>;

/** What the nightly fit learns about an asset. A part is null until there is enough healthy data for it. */
export interface Calibration {
  fittedAt: EpochMs;
  weather: Correction | null;
  peers: Correction | null;
  /** The usual power by local hour of the week, from Monday 00:00. */
  profileKw: (number | null)[] | null;
  /** The longest time without output after which the asset started again. */
  longestIdleMin: number | null;
}

export interface PowerModel {
  asset: ModelAsset;
  site: ModelSite;
  calibration: Calibration | null;
}

/** An estimate from the nameplate alone, with the variables along which calibration corrects it. */
export interface NameplateEstimate {
  powerKw: number;
  features: Partial<Record<Feature, number>>;
}
