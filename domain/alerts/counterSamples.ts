/** Rule samples of a counter-only generator: its mean power against the mean expectation of the same window. */
import {isGeneratorType, type Asset, type CounterPower} from 'domain/assets/types';
import {
  estimateResolutionKwh,
  listCounterSteps,
  listCounterWindows,
  type CounterWindow,
} from 'domain/energy/counterPower';
import {isCurtailed} from 'domain/models/curtailment';
import type {SiteReadings} from 'domain/models/inputs';
import {hasOutput} from 'domain/models/peers';
import {
  calculateMeanExpectation,
  groupByWindow,
  listWindowExpectations,
} from 'domain/models/windowExpectation';
import type {ExpectedSample} from 'domain/readings/packing';
import type {Site} from 'domain/sites/types';
import type {TimeRange} from 'domain/time';

import type {RuleSample} from './evaluateRule';

export interface CounterScope {
  asset: Asset;
  site: Site;
  siteAssets: readonly Asset[];
}

/** Without a grid meter's power, curtailment is assumed wherever the expectation reaches the export limit. */
function mayReachExportLimit(
  {asset, site, siteAssets}: CounterScope,
  samples: readonly ExpectedSample[],
): boolean {
  if (
    site.exportLimitKw === null ||
    siteAssets.some(other => other.meterRole === 'grid' && other.latestSamples.power_kw)
  ) {
    return false;
  }
  const siteCapacityKw = siteAssets
    .filter(({type, sourceId}) => isGeneratorType(type) && sourceId !== '')
    .reduce((sum, {capacityKw}) => sum + capacityKw, 0);
  return samples.some(({expectedPowerKw}) =>
    isCurtailed(site, {
      batterySocPct: null,
      gridKw: (-expectedPowerKw * siteCapacityKw) / asset.capacityKw,
      generationKw: null,
    }),
  );
}

/** `expectedSamples` are ascending. */
export function toCounterSamples(
  scope: CounterScope,
  windows: readonly CounterWindow[],
  expectedSamples: readonly ExpectedSample[],
): RuleSample[] {
  return groupByWindow(expectedSamples, windows).map((samples, index) => {
    const window = windows[index];
    const {end, value, resolutionKwh, uncertaintyKw} = window;
    const expected = calculateMeanExpectation(samples, window);
    const isProducing = hasOutput({powerKw: value, capacityKw: scope.asset.capacityKw});
    return {
      ts: end,
      value,
      expected,
      isCurtailed: Boolean(expected?.isCurtailed) || (isProducing && mayReachExportLimit(scope, samples)),
      precision: {resolutionKwh, uncertaintyKw},
    };
  });
}

/**
 * Returns a sample for each counter window that ends within `range` and after the asset's `counterPower`,
 * and the new value of that field.
 */
export function deriveCounterSamples(
  scope: CounterScope,
  readings: SiteReadings,
  range: TimeRange,
): {samples: RuleSample[]; counterPower: CounterPower | undefined} {
  const {asset, site} = scope;
  const previous = asset.counterPower;
  const counter = readings.seriesByAssetId[asset.id]?.energy_kwh ?? {times: [], values: []};
  const steps = listCounterSteps(asset, site.utcOffsets, counter);
  const resolutionKwh = estimateResolutionKwh(steps, previous?.resolutionKwh);
  const windows = listCounterWindows(asset, steps, resolutionKwh).filter(
    ({end}) => end > (previous?.ts ?? -Infinity) && end >= range.start && end <= range.end,
  );
  const expectedSamples = listWindowExpectations(
    {asset, site, calibration: asset.calibration, readings},
    windows,
  );
  const window = windows.at(-1);
  const latest = window
    ? {ts: window.end, value: window.value, uncertaintyKw: window.uncertaintyKw}
    : previous;
  return {
    samples: toCounterSamples(scope, windows, expectedSamples),
    counterPower: latest && {...latest, resolutionKwh},
  };
}
