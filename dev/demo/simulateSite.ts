import {isGeneratorType} from 'domain/assets/types';
import type {Metric, Reading} from 'domain/readings/metrics';
import {clamp} from 'domain/statistics';
import {DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs} from 'domain/time';

import {getHealthyOutputRatio, simulateGenerator, type Scene, type SimulatedAsset} from './generators';
import {simulateBaseLoadKw, simulateLoad} from './loads';
import type {DemoAsset, DemoSite} from './types';
import {simulateWeather} from './weather';

const RESERVE_SOC_PCT = 25;
/** A battery's charge depends on the past, so each run first replays this span without sending it. */
const WARM_UP_MS = 2 * DAY_MS;
const WARM_UP_STEP_MS = 10 * MINUTE_MS;

function sumPowerKw(simulatedAssets: SimulatedAsset[]): number {
  return simulatedAssets.reduce((sumKw, {values}) => sumKw + (values.power_kw ?? 0), 0);
}

/** The battery covers `deficitKw`, or stores a surplus, within its power and charge limits. */
function getBatteryPowerKw(battery: DemoAsset | undefined, socPct: number, deficitKw: number): number {
  if (battery === undefined) {
    return 0;
  }
  const maxChargeKw = battery.capacityKw * clamp((100 - socPct) / 15, 0, 1);
  const maxDischargeKw = battery.capacityKw * clamp((socPct - RESERVE_SOC_PCT) / 15, 0, 1);
  return clamp(deficitKw, -maxChargeKw, maxDischargeKw);
}

function simulateInstant(scene: Scene, socPct: number): {assets: SimulatedAsset[]; socPctPerHour: number} {
  const {assets, isOffGrid} = scene.site;
  const simulateGenerators = (curtailmentRatio: number): SimulatedAsset[][] =>
    assets
      .filter(({type}) => isGeneratorType(type))
      .map(asset => simulateGenerator(asset, scene, getHealthyOutputRatio(asset, scene) * curtailmentRatio));

  const loads = assets
    .filter(({type}) => type === 'heat_pump' || type === 'ev_charger')
    .map(asset => ({asset, values: simulateLoad(asset, scene)}));
  const consumptionKw = simulateBaseLoadKw(scene) + sumPowerKw(loads);
  const generatorTrees = simulateGenerators(1);
  const availableKw = sumPowerKw(generatorTrees.map(([generator]) => generator));
  const battery = assets.find(({type}) => type === 'battery');
  const batteryKw = getBatteryPowerKw(battery, socPct, consumptionKw - availableKw);
  const gridKw = consumptionKw - availableKw - batteryKw;
  const isCurtailed = isOffGrid && gridKw < 0 && availableKw > 0;
  const batteryTempC = 20 + 0.2 * Math.abs(batteryKw) + 0.2 * scene.weather.ambient_temp_c;

  return {
    assets: [
      ...(isCurtailed ? simulateGenerators(1 + gridKw / availableKw) : generatorTrees).flat(),
      ...loads,
      ...(battery
        ? [{asset: battery, values: {power_kw: batteryKw, soc_pct: socPct, temp_c: batteryTempC}}]
        : []),
      ...assets
        .filter(({type}) => type === 'meter')
        .map(asset => ({asset, values: {power_kw: asset.meterRole === 'grid' ? gridKw : consumptionKw}})),
    ],
    socPctPerHour: battery?.storageCapacityKwh ? (-100 * batteryKw) / battery.storageCapacityKwh : 0,
  };
}

function toReadings({asset, values}: SimulatedAsset, ts: EpochMs): Reading[] {
  if (asset.sourceId === '') {
    return [];
  }
  return Object.entries(values).map(([metric, value]) => ({
    sourceId: asset.id,
    ts,
    metric: metric as Metric,
    value: Math.round(value * 100) / 100,
  }));
}

/** Returns what the site's data sources send at `times`, which ascend. */
export function simulateSite(site: DemoSite, seededAt: EpochMs, times: EpochMs[]): Reading[] {
  let socPct = RESERVE_SOC_PCT;
  let previousTime = times[0] - WARM_UP_MS;
  const advanceTo = (time: EpochMs): SimulatedAsset[] => {
    const {assets, socPctPerHour} = simulateInstant(
      {site, time, seededAt, weather: simulateWeather(site, time)},
      socPct,
    );
    socPct = clamp(socPct + (socPctPerHour * (time - previousTime)) / HOUR_MS, RESERVE_SOC_PCT, 100);
    previousTime = time;
    return assets;
  };

  while (previousTime + WARM_UP_STEP_MS < times[0]) {
    advanceTo(previousTime + WARM_UP_STEP_MS);
  }
  return times.flatMap(time => advanceTo(time).flatMap(simulatedAsset => toReadings(simulatedAsset, time)));
}
