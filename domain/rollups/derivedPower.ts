import type {Asset} from 'domain/assets/types';
import {getNetPower} from 'domain/energy/assetFlows';
import {findCountedNodes, sumFlow, type FlowKind, type FlowNode} from 'domain/energy/flowTree';
import {holdExpectedSamples} from 'domain/energy/losses';
import {calculateSiteFlows, splitPower} from 'domain/energy/siteFlows';
import {calculateMeans, type Step, type StepFunction} from 'domain/energy/steps';
import type {Sample, Series} from 'domain/readings/metrics';
import {packExpectation, packSeries} from 'domain/readings/packing';
import {createReadingDay, type ReadingDay, type SeriesOwner} from 'domain/readings/readingDay';
import {groupByUtcDate, toSamples, toSeries} from 'domain/readings/series';
import {sumKnown} from 'domain/statistics';
import {getUtcDayStart, MINUTE_MS, type IsoDate, type TimeRange} from 'domain/time';

import type {AssetHistory} from './assetTotals';
import type {Measure} from './bucketTotals';

/** The assets of a site report at different times, so their power is added as means over this interval. */
export const DERIVED_INTERVAL_MS = 5 * MINUTE_MS;

/** A sum of expectations is only drawn. Performance figures add up the parts' own totals. */
const DERIVED_ORIGIN = {source: 'profile', modelVersion: 'derived', isCurtailed: false} as const;

/** An asset's mean power in kW for each interval. */
export type IntervalPower = Record<'net' | 'consumption' | 'expected', (number | undefined)[]>;

export interface DerivedPower {
  power: StepFunction;
  consumption: StepFunction;
  expected: StepFunction;
}

export interface PowerGrid {
  intervals: readonly TimeRange[];
  powerByAssetId: ReadonlyMap<string, IntervalPower>;
}

export function calculateIntervalPower(
  {flows, expectation}: AssetHistory,
  intervals: readonly TimeRange[],
): IntervalPower {
  return {
    net: calculateMeans(getNetPower(flows), intervals),
    consumption: calculateMeans(flows.consumption, intervals),
    expected: calculateMeans(
      holdExpectedSamples(expectation.expected, () => true),
      intervals,
    ),
  };
}

type PowerReader = (asset: Asset, name: keyof IntervalPower) => number | undefined;

function derivePower(
  {intervals, powerByAssetId}: PowerGrid,
  deriveInterval: (readPower: PowerReader) => Partial<Record<keyof DerivedPower, number>>,
): DerivedPower {
  const result: Record<keyof DerivedPower, Step[]> = {power: [], consumption: [], expected: []};
  intervals.forEach(({start, end}, index) => {
    const values = deriveInterval((asset, name) => powerByAssetId.get(asset.id)?.[name][index]);
    for (const name of ['power', 'consumption', 'expected'] as const) {
      const value = values[name];
      if (value !== undefined) {
        result[name].push({start, end, value});
      }
    }
  });
  return result;
}

/** The sum is comparable with the power only if every asset that adds power has an expectation. */
function sumExpected(
  nodes: readonly FlowNode[],
  flow: FlowKind | null,
  readPower: PowerReader,
): number | undefined {
  const expectations = findCountedNodes(
    nodes,
    node => (flow === null || node.flow === flow) && readPower(node.asset, 'net') !== undefined,
  ).map(node => sumFlow([node], flow, asset => readPower(asset, 'expected')));
  return expectations.includes(undefined) ? undefined : sumKnown(expectations);
}

/** A site's `power` is its generation. */
export function deriveSitePower(
  roots: readonly FlowNode[],
  isOffGrid: boolean,
  grid: PowerGrid,
): DerivedPower {
  return derivePower(grid, readPower => {
    const {generation, consumption} = calculateSiteFlows(roots, isOffGrid, asset =>
      splitPower(readPower(asset, 'net'), readPower(asset, 'consumption')),
    );
    return {power: generation, consumption, expected: sumExpected(roots, 'generation', readPower)};
  });
}

export function deriveParentPower({children, flow}: FlowNode, grid: PowerGrid): DerivedPower {
  return derivePower(grid, readPower => ({
    power: sumFlow(children, flow, asset => readPower(asset, 'net')),
    expected: sumExpected(children, flow, readPower),
  }));
}

export function listDerivedMeasures({power, consumption, expected}: DerivedPower): Measure[] {
  return [
    {steps: power, mean: 'meanPowerKw', max: 'maxPowerKw'},
    {steps: consumption, mean: 'meanConsumptionKw'},
    {steps: expected, mean: 'meanExpectedKw'},
  ];
}

export function toDerivedSeries(steps: StepFunction): Series {
  return {times: steps.map(({start}) => start), values: steps.map(({value}) => value)};
}

/** Returns a document for each UTC day with a value. */
export function packDerivedDays(
  owner: SeriesOwner,
  {power, consumption, expected}: DerivedPower,
): ReadingDay[] {
  const days = new Map<IsoDate, ReadingDay>();
  const groupSamples = (steps: StepFunction): [ReadingDay, Sample[]][] =>
    [...groupByUtcDate(toSamples(toDerivedSeries(steps)))].map(([date, samples]) => {
      const day = days.get(date) ?? {...createReadingDay(owner, date), isDerived: true};
      days.set(date, day);
      return [day, samples];
    });
  for (const [day, samples] of groupSamples(power)) {
    day.series.power_kw = packSeries(toSeries(samples), getUtcDayStart(day.id));
  }
  for (const [day, samples] of groupSamples(consumption)) {
    day.series.consumption_kw = packSeries(toSeries(samples), getUtcDayStart(day.id));
  }
  for (const [day, samples] of groupSamples(expected)) {
    const expectedSamples = samples.map(({ts, value}) => ({ts, expectedPowerKw: value, ...DERIVED_ORIGIN}));
    day.expected = packExpectation(expectedSamples, getUtcDayStart(day.id));
  }
  return [...days.values()];
}
