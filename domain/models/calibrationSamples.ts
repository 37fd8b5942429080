import {groupBy} from 'domain/groupBy';
import type {Series} from 'domain/readings/metrics';
import {toSamples} from 'domain/readings/series';
import {MINUTE_MS, type EpochMs} from 'domain/time';

import type {Observation} from './correction';
import {estimateWeatherPower} from './expectedPower';
import {createPowerModel, type ExpectationContext} from './expectedSeries';
import {createInputReader} from './inputs';
import {estimatePeerPower, hasOutput} from './peers';
import type {ModelAsset, NameplateEstimate} from './types';

/** Closer samples add cost but no information. */
const MIN_SAMPLE_SPACING_MS = 10 * MINUTE_MS;
const CUT_IN_CAPACITY_FACTOR = 0.03;

/** A power sample, with an observation for each source that can learn from it. */
export interface CalibrationSample {
  ts: EpochMs;
  actualKw: number;
  weather: Observation | null;
  peers: Observation | null;
}

/** Near its cut-in speed a healthy turbine often has no output, and its curve must learn that. */
function isNearCutIn({type, capacityKw}: ModelAsset, {powerKw}: NameplateEstimate): boolean {
  return type === 'wind' && powerKw < capacityKw * CUT_IN_CAPACITY_FACTOR;
}

/** Returns the samples of `power` that are not curtailed. They do not depend on the current calibration. */
export function buildCalibrationSamples(
  {asset, site, readings}: Omit<ExpectationContext, 'calibration'>,
  power: Series,
): CalibrationSample[] {
  const model = createPowerModel({asset, site, calibration: null}, readings.assets);
  const readInputs = createInputReader(asset, site, readings);
  const slots = groupBy(toSamples(power), ({ts}) => Math.floor(ts / MIN_SAMPLE_SPACING_MS));
  return [...slots.values()].flatMap(([{ts, value: actualKw}]) => {
    const {inputs, isCurtailed} = readInputs(ts);
    const isRunning = hasOutput({powerKw: actualKw, capacityKw: asset.capacityKw});
    const toObservation = (estimate: NameplateEstimate | null): Observation | null =>
      estimate !== null && estimate.powerKw > 0 && (isRunning || isNearCutIn(asset, estimate))
        ? {ts, actualKw: Math.max(0, actualKw), powerKw: estimate.powerKw, features: estimate.features}
        : null;
    const weather = toObservation(estimateWeatherPower(model, ts, inputs));
    return isCurtailed ? [] : {ts, actualKw, weather, peers: toObservation(estimatePeerPower(asset, inputs))};
  });
}
