import type {Asset} from 'domain/assets/types';
import {ENERGY_CONTEXT_MS} from 'domain/energy/energyToday';
import {
  calculateExpectedPower,
  calculateReferencePowerKw,
  getModelVersion,
  toExpectedSample,
} from 'domain/models/expectedPower';
import {createPowerModel} from 'domain/models/expectedSeries';
import {createInputReader} from 'domain/models/inputs';
import {convertGhiToPoa} from 'domain/models/solar';
import type {ModelInputs} from 'domain/models/types';
import {isLatestOfMinute} from 'domain/readings/mergeSamples';
import type {Series, SeriesByMetric} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import {unpackExpectedSamples} from 'domain/readings/readingDay';
import {isInRange} from 'domain/readings/series';
import type {Site} from 'domain/sites/types';
import {DAY_MS, floorTime, type EpochMs, type TimeRange} from 'domain/time';

import {getRollupRange, type RollupContext} from './rollupContext';

/** The two series have NaN where their value is unknown. */
export interface AssetExpectation {
  expected: ExpectedSample[];
  /** The uncalibrated model in kW: a reference that no recalibration moves. */
  reference: Series;
  /** The measured irradiance on a solar asset's plane in W/m². */
  irradiance: Series;
}

function getPlaneIrradiance(asset: Asset, site: Site, ts: EpochMs, inputs: ModelInputs): number {
  const {poa_irradiance_w_m2: poaWM2, ghi_w_m2: ghiWM2} = inputs;
  if (asset.type !== 'solar') {
    return NaN;
  }
  return Math.max(0, poaWM2 ?? (ghiWM2 === undefined ? NaN : convertGhiToPoa(asset, site, ts, ghiWM2)));
}

/** Returns the times at which the output is known: on each day those of the power, or else the counter's. */
function listOutputTimes(series: SeriesByMetric, range: TimeRange): EpochMs[] {
  const coveredDayStarts = new Set<EpochMs>();
  const times = [
    series.power_kw,
    series.energy_kwh,
    series.interval_energy_kwh,
    series.consumption_kw,
  ].flatMap(candidate => {
    const newTimes = (candidate?.times ?? []).filter(
      ts => isInRange(range, ts) && !coveredDayStarts.has(floorTime(ts, DAY_MS)),
    );
    newTimes.forEach(ts => coveredDayStarts.add(floorTime(ts, DAY_MS)));
    return newTimes;
  });
  return times
    .sort((a, b) => a - b)
    .map(ts => ({ts}))
    .filter(isLatestOfMinute)
    .map(({ts}) => ts);
}

/**
 * Evaluates the models on the stored weather and peers, which may have arrived late. A value from an
 * earlier calibration stays unless its source changes: a later fit, which has learnt any loss since,
 * must not rewrite what was expected at the time.
 */
export function calculateExpectation(
  context: RollupContext,
  asset: Asset,
  series: SeriesByMetric,
): AssetExpectation {
  const {site, readings, dates, daysByAssetId} = context;
  const {start, end} = getRollupRange(site.utcOffsets, dates);
  const times = listOutputTimes(series, {start: start - ENERGY_CONTEXT_MS, end: end + ENERGY_CONTEXT_MS});
  const result: AssetExpectation = {
    expected: [],
    reference: {times, values: []},
    irradiance: {times, values: []},
  };
  if (times.length === 0) {
    return result;
  }
  const readInputs = createInputReader(asset, site, readings);
  const model = createPowerModel({asset, site, calibration: asset.calibration}, readings.assets);
  const replaceableVersions = [getModelVersion(model), getModelVersion({...model, calibration: null})];
  const storedSamples = unpackExpectedSamples(daysByAssetId.get(asset.id) ?? []);
  const storedByTime = new Map(
    storedSamples
      .filter(
        ({source, modelVersion}) => source !== 'reported' && !replaceableVersions.includes(modelVersion),
      )
      .map(sample => [sample.ts, sample]),
  );

  for (const ts of times) {
    const {inputs, isCurtailed} = readInputs(ts);
    const current = calculateExpectedPower(model, ts, inputs);
    const stored = storedByTime.get(ts);
    const expected = stored !== undefined && stored.source === current?.source ? stored : current;
    if (expected) {
      result.expected.push(toExpectedSample(expected, isCurtailed));
    }
    const referenceKw = expected && !isCurtailed ? calculateReferencePowerKw(model, expected, inputs) : null;
    result.reference.values.push(referenceKw ?? NaN);
    result.irradiance.values.push(getPlaneIrradiance(asset, site, ts, inputs));
  }
  return result;
}
