import {getOfflineTime} from 'domain/assets/offline';
import type {Asset} from 'domain/assets/types';
import {getNetPower, type AssetFlows} from 'domain/energy/assetFlows';
import {calculateCurtailedPower, getLostKwh, holdExpectedSamples} from 'domain/energy/losses';
import {holdSamples} from 'domain/energy/sampleSteps';
import {overlaySteps, restrictSteps, type StepFunction} from 'domain/energy/steps';
import type {Sample, Series, SeriesByMetric} from 'domain/readings/metrics';
import type {Coordinates} from 'domain/sites/types';
import {SECOND_MS, type EpochMs, type TimeRange} from 'domain/time';

import {calculateBucketTotals, type Measure} from './bucketTotals';
import type {AssetExpectation} from './expectation';
import {calculatePerformanceSteps} from './performance';
import {PERFORMANCE_FIELDS, type Totals} from './totals';

export interface AssetHistory {
  asset: Asset;
  series: SeriesByMetric;
  flows: AssetFlows;
  expectation: AssetExpectation;
}

/** Gives each sample the same weight, so that a sensor that reports rarely still has a range and a mean. */
function toPointSteps(series: Series | undefined): StepFunction {
  return (
    series?.times.map((ts, index) => ({start: ts, end: ts + SECOND_MS, value: series.values[index]})) ?? []
  );
}

/** Returns the gaps in `steps` that an asset's night standby explains. They are not missing data. */
function findStandbyGaps(asset: Asset, site: Coordinates, steps: StepFunction): StepFunction {
  if (!asset.isNightStandbyEnabled) {
    return [];
  }
  return steps
    .slice(1)
    .map(({start}, index) => ({start: steps[index].end, end: start, value: 0}))
    .filter(({start, end}) => start < end && end <= getOfflineTime(asset, site, start));
}

/** Returns the measures behind an asset's hourly rows. */
export function listChartMeasures({series, flows, expectation}: AssetHistory): Measure[] {
  return [
    {steps: flows.forward, integral: 'forwardKwh'},
    {steps: flows.reverse, integral: 'reverseKwh'},
    {steps: flows.consumption, integral: 'consumptionKwh', knownHours: 'consumptionCoveredHours'},
    {steps: getNetPower(flows), mean: 'meanPowerKw', max: 'maxPowerKw'},
    {steps: holdExpectedSamples(expectation.expected, () => true), mean: 'meanExpectedKw'},
    {steps: calculateCurtailedPower(expectation.expected, flows.forward), integral: 'curtailedKwh'},
    {steps: toPointSteps(series.temp_c), min: 'minTempC', mean: 'meanTempC', max: 'maxTempC'},
    {steps: toPointSteps(series.soc_pct), min: 'minSocPct', mean: 'meanSocPct', max: 'maxSocPct'},
    {
      steps: toPointSteps(series.efficiency_pct),
      min: 'minEfficiencyPct',
      mean: 'meanEfficiencyPct',
      max: 'maxEfficiencyPct',
    },
  ];
}

function interpolateReading(from: Sample, to: Sample, ts: EpochMs): number {
  return ts >= to.ts
    ? to.value
    : from.value + ((to.value - from.value) * Math.max(0, ts - from.ts)) / (to.ts - from.ts);
}

/** Returns a counter's first and last value within each of the ascending `buckets`. */
function findMeterReadings(
  runs: readonly Sample[][],
  buckets: readonly TimeRange[],
): {opening?: number; closing?: number}[] {
  const pairs = runs.flatMap(run => run.slice(1).map((to, index) => ({from: run[index], to})));
  let firstIndex = 0;
  return buckets.map(({start, end}) => {
    while (firstIndex < pairs.length && pairs[firstIndex].to.ts <= start) {
      firstIndex++;
    }
    let endIndex = firstIndex;
    while (endIndex < pairs.length && pairs[endIndex].from.ts < end) {
      endIndex++;
    }
    if (endIndex === firstIndex) {
      return {};
    }
    const [first, last] = [pairs[firstIndex], pairs[endIndex - 1]];
    return {
      opening: interpolateReading(first.from, first.to, start),
      closing: interpolateReading(last.from, last.to, end),
    };
  });
}

/** Returns every figure of an asset for each of the local `days`. */
export function calculateAssetDayTotals(
  history: AssetHistory,
  site: Coordinates,
  peerCapacityFactor: StepFunction,
  days: readonly TimeRange[],
): Totals[] {
  const {asset, series, flows, expectation} = history;
  const performance = calculatePerformanceSteps(asset, flows, expectation, peerCapacityFactor);
  const heat = holdSamples(series.heat_output_kw);
  const measures: Measure[] = [
    ...listChartMeasures(history),
    ...PERFORMANCE_FIELDS.map(field => ({steps: performance[field] ?? [], integral: field})),
    {
      steps: overlaySteps(flows.forward, findStandbyGaps(asset, site, flows.forward)),
      knownHours: 'coveredHours',
    },
    {steps: restrictSteps(heat, flows.forward), integral: 'heatKwh'},
    {steps: restrictSteps(flows.forward, heat), integral: 'heatInputKwh'},
  ];
  const forwardReadings = findMeterReadings(flows.meterReadings.forward, days);
  const reverseReadings = findMeterReadings(flows.meterReadings.reverse, days);
  return calculateBucketTotals(measures, days).map((totals, index) => {
    const lostKwh = getLostKwh(totals.lostKwh);
    return {
      ...totals,
      lostKwh,
      outageLostKwh: lostKwh && Math.min(lostKwh, totals.outageLostKwh ?? 0),
      curtailedKwh: getLostKwh(totals.curtailedKwh),
      openingForwardKwh: forwardReadings[index].opening,
      closingForwardKwh: forwardReadings[index].closing,
      openingReverseKwh: reverseReadings[index].opening,
      closingReverseKwh: reverseReadings[index].closing,
    };
  });
}
