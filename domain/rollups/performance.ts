import {isGeneratorType, type Asset} from 'domain/assets/types';
import type {AssetFlows} from 'domain/energy/assetFlows';
import {calculateShortfall, holdExpectedSamples, isComparable} from 'domain/energy/losses';
import {holdSamples} from 'domain/energy/sampleSteps';
import {
  calculateMeans,
  combineSteps,
  excludeSteps,
  mapSteps,
  overlaySteps,
  restrictSteps,
  type StepFunction,
} from 'domain/energy/steps';
import {isPerformanceSource} from 'domain/models/expectedPower';
import type {SiteReadings} from 'domain/models/inputs';
import {calculatePeerCapacityFactor, hasOutput} from 'domain/models/peers';
import type {TimeRange} from 'domain/time';

import type {AssetExpectation} from './expectation';
import type {PERFORMANCE_FIELDS} from './totals';

/** Below this share of capacity, a generator without output is not counted as unavailable. */
const MIN_DEMANDED_CAPACITY_FACTOR = 0.05;
/** The irradiance at which a module gives its rated power. */
const RATED_IRRADIANCE_W_M2 = 1000;

export type PerformanceSteps = Partial<Record<(typeof PERFORMANCE_FIELDS)[number], StepFunction>>;

/** Returns, for each of `buckets` with a reading, what share of their capacity the assets of `type` gave. */
export function calculateFleetCapacityFactor(
  type: Asset['type'],
  {assets, seriesByAssetId}: SiteReadings,
  buckets: readonly TimeRange[],
): StepFunction {
  const fleet = assets.filter(asset => asset.type === type);
  const meanPowers = (fleet.length > 1 ? fleet : []).map(({id, capacityKw}) => ({
    capacityKw,
    powersKw: calculateMeans(holdSamples(seriesByAssetId[id]?.power_kw), buckets),
  }));
  return buckets.flatMap((bucket, index) => {
    const value = calculatePeerCapacityFactor(
      meanPowers.flatMap(({capacityKw, powersKw}) => {
        const powerKw = powersKw[index];
        return powerKw === undefined ? [] : [{powerKw, capacityKw}];
      }),
    );
    return value === undefined ? [] : [{...bucket, value}];
  });
}

/** Missing data is neither uptime nor downtime, unless the peers produce and no counter shows a rise. */
function calculateAvailability(
  {capacityKw}: Asset,
  flows: AssetFlows,
  expectation: AssetExpectation,
  peerCapacityFactor: StepFunction,
): PerformanceSteps {
  const isProducing = (powerKw: number): boolean => hasOutput({powerKw, capacityKw});
  const isDemanded = (powerKw: number): boolean => powerKw >= capacityKw * MIN_DEMANDED_CAPACITY_FACTOR;
  const output = overlaySteps(flows.power, flows.forward);
  const peerPower = excludeSteps(
    mapSteps(peerCapacityFactor, factor => (isDemanded(factor * capacityKw) ? factor * capacityKw : null)),
    holdExpectedSamples(expectation.expected, ({source}) => isPerformanceSource(source)),
  );
  const demand = overlaySteps(holdExpectedSamples(expectation.expected, isComparable), peerPower);
  const silentPeerPower = excludeSteps(peerPower, output);
  const downtime = overlaySteps(
    combineSteps(output, demand, (outputKw, demandKw) =>
      !isProducing(outputKw) && isDemanded(demandKw) ? 1 : null,
    ),
    mapSteps(silentPeerPower, () => 1),
  );
  // Both figures are known over the same time, so that a total never has one without the other.
  const unavailability = overlaySteps(
    downtime,
    mapSteps(output, outputKw => (isProducing(outputKw) ? 0 : null)),
  );
  return {
    availableHours: mapSteps(unavailability, value => 1 - value),
    unavailableHours: unavailability,
    silenceLostKwh: silentPeerPower,
  };
}

/**
 * Returns the functions whose integrals are the performance figures. `lostKwh` is signed here, and
 * `curtailedKwh` is among the chart measures.
 * `peerCapacityFactor` covers only the time during which the asset was in service.
 */
export function calculatePerformanceSteps(
  asset: Asset,
  flows: AssetFlows,
  expectation: AssetExpectation,
  peerCapacityFactor: StepFunction,
): PerformanceSteps {
  const {capacityKw} = asset;
  const actual = flows.forward;
  const expected = holdExpectedSamples(expectation.expected, isComparable);
  // An outage is a loss of its own, and would bury a slow fall against the reference.
  const production = mapSteps(actual, powerKw => (hasOutput({powerKw, capacityKw}) ? powerKw : null));
  const reference = holdSamples(expectation.reference);
  const nominal = mapSteps(
    holdSamples(expectation.irradiance),
    irradianceWM2 => (capacityKw * irradianceWM2) / RATED_IRRADIANCE_W_M2,
  );
  return {
    expectedKwh: restrictSteps(expected, actual),
    comparedKwh: restrictSteps(actual, expected),
    lostKwh: calculateShortfall(expected, actual),
    outageLostKwh: combineSteps(expected, overlaySteps(flows.power, actual), (expectedKw, powerKw) =>
      hasOutput({powerKw, capacityKw}) ? 0 : expectedKw,
    ),
    referenceKwh: restrictSteps(reference, production),
    referenceActualKwh: restrictSteps(production, reference),
    nominalKwh: restrictSteps(nominal, actual),
    nominalActualKwh: restrictSteps(actual, nominal),
    // The silence of a meter that is read by hand is no downtime.
    ...(isGeneratorType(asset.type) &&
      !asset.isReadManually &&
      calculateAvailability(asset, flows, expectation, peerCapacityFactor)),
  };
}
