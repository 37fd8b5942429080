import {calculateSolarHour} from 'domain/models/solar/sunPosition';
import {clamp} from 'domain/statistics';
import {HOUR_MS, MINUTE_MS} from 'domain/time';

import type {Scene} from './generators';
import {getNoise} from './noise';
import type {DemoAsset, MetricValues} from './types';

const HEATING_LIMIT_C = 19;
const NIGHT_LOAD_RATIO = 0.35;

export function simulateBaseLoadKw({site, time}: Scene): number {
  const activity = Math.max(0, Math.sin(((calculateSolarHour(site, time) - 6) / 16) * Math.PI));
  const scatter = 0.85 + 0.3 * getNoise(`${site.id}/load`, time, 40 * MINUTE_MS);
  return site.baseLoadKw * (NIGHT_LOAD_RATIO + (1 - NIGHT_LOAD_RATIO) * activity) * scatter;
}

function simulateHeatPump({capacityKw}: DemoAsset, {weather}: Scene): MetricValues {
  const powerKw = capacityKw * clamp((HEATING_LIMIT_C - weather.ambient_temp_c) / 24, 0.05, 1);
  const coefficientOfPerformance = 2.7 + 0.09 * weather.ambient_temp_c;
  return {
    power_kw: powerKw,
    heat_output_kw: powerKw * coefficientOfPerformance,
    temp_c: 50 - 0.8 * weather.ambient_temp_c,
  };
}

function simulateCharger({id, capacityKw}: DemoAsset, {time}: Scene): MetricValues {
  const demand = getNoise(id, time, 1.5 * HOUR_MS);
  return {power_kw: demand > 0.55 ? capacityKw * demand : 0};
}

export function simulateLoad(asset: DemoAsset, scene: Scene): MetricValues {
  return asset.type === 'heat_pump' ? simulateHeatPump(asset, scene) : simulateCharger(asset, scene);
}
