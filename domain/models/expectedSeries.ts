import type {ExpectedPower} from 'domain/assets/types';
import type {EpochMs} from 'domain/time';

import type {CurtailmentSettings} from './curtailment';
import {calculateExpectedPower} from './expectedPower';
import {createInputReader, findSolarArray, type InputAsset, type SiteReadings} from './inputs';
import type {Calibration, ModelSite, PowerModel} from './types';

export interface ExpectationContext {
  asset: InputAsset;
  site: ModelSite & CurtailmentSettings;
  calibration: Calibration | null;
  readings: SiteReadings;
}

export interface Expectation {
  expected: ExpectedPower | null;
  /** A curtailed sample enters no deviation or outage rule and no calibration. */
  isCurtailed: boolean;
}

/** A component of a solar array is modelled as a share of that array. */
export function createPowerModel(
  {asset, site, calibration}: PowerModel & {asset: InputAsset},
  siteAssets: readonly InputAsset[],
): PowerModel {
  const array = findSolarArray(asset, siteAssets);
  if (array === undefined) {
    return {asset, site, calibration};
  }
  const acLimitKw = array.acLimitKw === null ? null : (array.acLimitKw * asset.capacityKw) / array.capacityKw;
  return {asset: {...array, capacityKw: asset.capacityKw, acLimitKw}, site, calibration};
}

/** Returns one expectation for each of `times`. */
export function calculateExpectedSeries(
  context: ExpectationContext,
  times: readonly EpochMs[],
): Expectation[] {
  const {asset, site, calibration, readings} = context;
  const model = createPowerModel({asset, site, calibration}, readings.assets);
  const readInputs = createInputReader(asset, site, readings);
  return times.map(ts => {
    const {inputs, isCurtailed} = readInputs(ts);
    return {expected: calculateExpectedPower(model, ts, inputs), isCurtailed};
  });
}
