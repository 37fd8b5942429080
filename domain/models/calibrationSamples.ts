import type {Series} from 'domain/readings/metrics';
import {toSamples} from 'domain/readings/series';
import {groupBy} from 'domain/statistics';
import {MINUTE_MS, type EpochMs} from 'domain/time';

import type {Observation} from './correction';
import {estimateWeatherPower} from './expectedPower';
import type {ExpectationContext} from './expectedSeries';
import {createInputReader} from './inputs';
import {estimatePeerPower, hasOutput} from './peers';
import type {NameplateEstimate} from './types';

/** Closer samples add cost but no information. */
const MIN_SAMPLE_SPACING_MS = 10 * MINUTE_MS;

/** A power sample, with an observation for each source that can learn from it. */
export interface CalibrationSample {
  ts: EpochMs;
  actualKw: number;
  weather: Observation | null;
  peers: Observation | null;
}

/** Returns the samples of `power` that are not curtailed. They do not depend on the current calibration. */
export function buildCalibrationSamples(context: ExpectationContext, power: Series): CalibrationSample[] {
  const {asset, site, readings} = context;
  const readInputs = createInputReader(asset, site, readings);
  return groupBy(toSamples(power), ({ts}) => Math.floor(ts / MIN_SAMPLE_SPACING_MS)).flatMap(
    ([{ts, value: actualKw}]) => {
      const {inputs, isCurtailed} = readInputs(ts);
      const isRunning = hasOutput({powerKw: actualKw, capacityKw: asset.capacityKw});
      const toObservation = (estimate: NameplateEstimate | null): Observation | null =>
        isRunning && estimate !== null && estimate.powerKw > 0 ? {...estimate, ts, actualKw} : null;
      const weather = toObservation(estimateWeatherPower(context, ts, inputs));
      return isCurtailed
        ? []
        : {ts, actualKw, weather, peers: toObservation(estimatePeerPower(asset, inputs))};
    },
  );
}
