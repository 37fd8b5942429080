import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import {calculateExpectedPower} from 'domain/models/expectedPower';
import {HOUR_MS, MINUTE_MS, type EpochMs} from 'domain/time';

import {getNoise} from './noise';
import type {DemoAsset, DemoSite, Incident, MetricValues} from './types';
import type {Weather} from './weather';

/** One instant at one site. */
export interface Scene {
  site: DemoSite;
  time: EpochMs;
  seededAt: EpochMs;
  weather: Weather;
}

export interface SimulatedAsset {
  asset: DemoAsset;
  values: MetricValues;
}

const UTC_OFFSETS = [{from: 0, offsetMin: 0}];

function findIncident({incidents}: DemoAsset, {time, seededAt}: Scene): Incident | undefined {
  const hoursAgo = (seededAt - time) / HOUR_MS;
  return incidents?.find(
    ({startHoursAgo, endHoursAgo = -Infinity}) => hoursAgo <= startHoursAgo && hoursAgo > endHoursAgo,
  );
}

/** The output of a healthy generator as a share of its capacity. */
export function getHealthyOutputRatio(generator: DemoAsset, {site, time, weather}: Scene): number {
  const model = {
    asset: {...DEFAULT_ASSET_SETTINGS, ...generator},
    site: {...site, utcOffsets: UTC_OFFSETS},
    calibration: null,
  };
  const {ghi_w_m2, ambient_temp_c, wind_speed_m_s, flow_m3_s} = weather;
  const inputs =
    generator.type === 'solar' ? {ghi_w_m2, ambient_temp_c} : {ambient_temp_c, wind_speed_m_s, flow_m3_s};
  return (calculateExpectedPower(model, time, inputs)?.expectedPowerKw ?? 0) / generator.capacityKw;
}

function getSensorValues(
  generator: DemoAsset,
  {ghi_w_m2, ambient_temp_c, wind_speed_m_s, flow_m3_s}: Weather,
): MetricValues {
  switch (generator.type) {
    case 'solar':
      return {ghi_w_m2, ambient_temp_c};
    case 'wind':
      return {wind_speed_m_s, ambient_temp_c};
    default:
      return {flow_m3_s};
  }
}

/** Returns `asset`, which is `generator` or a part of it, followed by all its components. */
export function simulateGenerator(
  generator: DemoAsset,
  scene: Scene,
  outputRatio: number,
  asset: DemoAsset = generator,
): SimulatedAsset[] {
  const incident = findIncident(asset, scene);
  const ownRatio = outputRatio * (incident?.outputRatio ?? 1);
  const ambientTempC = scene.weather.ambient_temp_c;
  if (asset.temperatureRiseC !== undefined) {
    return [{asset, values: {temp_c: ambientTempC + asset.temperatureRiseC * (0.3 + 0.7 * ownRatio)}}];
  }
  const componentTrees = (asset.components ?? []).map(component =>
    simulateGenerator(generator, scene, ownRatio, component),
  );
  const componentPowersKw = componentTrees.flatMap(([component]) => component.values.power_kw ?? []);
  const scatter = 0.97 + 0.05 * getNoise(asset.id, scene.time, 20 * MINUTE_MS);
  const values: MetricValues = {
    power_kw:
      componentPowersKw.length > 0
        ? componentPowersKw.reduce((sumKw, powerKw) => sumKw + powerKw)
        : asset.capacityKw * Math.min(1, ownRatio * scatter),
    ...(asset.hasWeatherSensor && getSensorValues(generator, scene.weather)),
    ...(asset.incidents?.some(({faultCode}) => faultCode) && {fault_code: incident?.faultCode ?? 0}),
    ...(generator.type === 'solar' && asset.make && {temp_c: ambientTempC + 30 * outputRatio}),
    ...(asset.type === 'component' &&
      asset.make &&
      ownRatio > 0.05 && {efficiency_pct: 95.5 + 2.5 * scatter * Math.sqrt(ownRatio)}),
  };
  return [{asset, values}, ...componentTrees.flat()];
}
