import {calculateDeviationPct} from 'domain/alerts/evaluateRule';
import {GENERATOR_TYPES, isGeneratorType, type Asset, type AssetEnergyToday} from 'domain/assets/types';
import type {Metric, Sample} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import type {Site, SiteEnergyToday, SitePower} from 'domain/sites/types';
import {sumKnown} from 'domain/statistics';
import {getLocalDate, MINUTE_MS, type EpochMs, type IsoDate, type UtcOffsets} from 'domain/time';

import {isConsumer} from './assetFlows';
import {isCounterOnly} from './counterPower';
import {
  buildFlowTree,
  findCountedNodes,
  findTypedAsset,
  indexAssets,
  isModelledAsWhole,
  listNodes,
  sumFlow,
  type FlowNode,
} from './flowTree';
import {isComparable} from './losses';
import {calculateSiteFlows, splitPower, type DirectedValues} from './siteFlows';

/** Returns the asset's own newest power: `power_kw`, a consumer's `consumption_kw`, or a counter's mean. */
export function getPowerSample(asset: Asset): (Sample & {uncertaintyKw?: number}) | null {
  const {type, meterRole, latestSamples, counterPower} = asset;
  if (counterPower && isCounterOnly(asset)) {
    return counterPower;
  }
  const {power_kw: power, consumption_kw: consumption} = latestSamples;
  const isSiteConsumption =
    isGeneratorType(type) || type === 'battery' || (meterRole ?? 'consumption') !== 'consumption';
  if (consumption && !isSiteConsumption && (!power || consumption.ts > power.ts)) {
    return consumption;
  }
  return power ?? null;
}

/** A value lapses with the offline timeout, also while the asset goes on reporting other metrics. */
function hasLapsed({offlineTimeoutMin}: Asset, ts: EpochMs, now: EpochMs): boolean {
  return now - ts > offlineTimeoutMin * MINUTE_MS;
}

function isCurrent(asset: Asset, ts: EpochMs, now: EpochMs): boolean {
  return asset.sourceId !== '' && asset.status !== 'offline' && !hasLapsed(asset, ts, now);
}

function getCurrentValue(asset: Asset, metric: Metric, now: EpochMs): number | undefined {
  const sample = asset.latestSamples[metric];
  return sample && isCurrent(asset, sample.ts, now) ? sample.value : undefined;
}

function getCurrentPowerKw(asset: Asset, now: EpochMs): number | undefined {
  const sample = getPowerSample(asset);
  if (sample === null || asset.sourceId === '') {
    return undefined;
  }
  if (isCurrent(asset, sample.ts, now)) {
    return sample.value;
  }
  const isOnStandby = asset.isNightStandbyEnabled && asset.status !== 'offline';
  return isOnStandby ? 0 : undefined;
}

function getCurrentExpected(asset: Asset, now: EpochMs): ExpectedSample | undefined {
  return asset.expected && isCurrent(asset, asset.expected.ts, now) ? asset.expected : undefined;
}

function getCurrentValues({asset, flow}: FlowNode, now: EpochMs): DirectedValues {
  const consumptionKw = isConsumer(flow) ? undefined : getCurrentValue(asset, 'consumption_kw', now);
  return splitPower(getCurrentPowerKw(asset, now), consumptionKw);
}

function subtractKnown(positive: number | undefined, negative: number | undefined): number | null {
  return positive === undefined ? null : positive - (negative ?? 0);
}

/** A generation meter's power is shared between the generators below it, by their power or else capacity. */
function calculateGenerationByType(
  roots: readonly FlowNode[],
  assets: readonly Asset[],
  getGenerationKw: (asset: Asset) => number | undefined,
): SitePower['generationKwByType'] {
  const assetsById = indexAssets(assets);
  const generationKwByType: SitePower['generationKwByType'] = {};
  const isGenerator = ({asset}: FlowNode): boolean => isGeneratorType(asset.type);
  const isMeasuring = ({asset, flow}: FlowNode): boolean =>
    flow === 'generation' && getGenerationKw(asset) !== undefined;

  for (const node of findCountedNodes(roots, isMeasuring)) {
    const isMeter = findTypedAsset(node.asset, assetsById)?.type === 'meter';
    const parts = (isMeter ? findCountedNodes(node.children, isGenerator) : [node]).map(({asset}) => asset);
    const hasOutput = parts.some(part => getGenerationKw(part));
    const weights = parts.map(part => (hasOutput ? (getGenerationKw(part) ?? 0) : part.capacityKw));
    const kwPerWeight = (getGenerationKw(node.asset) ?? 0) / (sumKnown(weights) ?? 1);
    parts.forEach((part, index) => {
      const type = GENERATOR_TYPES.find(name => name === findTypedAsset(part, assetsById)?.type);
      if (type) {
        generationKwByType[type] = (generationKwByType[type] ?? 0) + weights[index] * kwPerWeight;
      }
    });
  }
  return generationKwByType;
}

function calculateSocPct(roots: readonly FlowNode[], now: EpochMs): number | null {
  const getSocPct = (asset: Asset): number | undefined => getCurrentValue(asset, 'soc_pct', now);
  // A charger may report the charge of the car, which is not the site's storage.
  const batteries = findCountedNodes(
    roots,
    ({asset, flow}) => flow !== 'load' && getSocPct(asset) !== undefined,
  ).map(({asset}) => ({socPct: getSocPct(asset) ?? 0, size: asset.storageCapacityKwh ?? asset.capacityKw}));
  const totalSize = sumKnown(batteries.map(({size}) => size));
  return totalSize ? batteries.reduce((sum, {socPct, size}) => sum + socPct * (size / totalSize), 0) : null;
}

/** Returns null for a generator that cannot be compared with its expectation now. */
function compareGenerator(node: FlowNode, now: EpochMs): SitePower['performance'] {
  const {asset, flow, children} = node;
  const actualKw =
    asset.sourceId === '' && isModelledAsWhole(node)
      ? sumFlow(children, flow, part => getCurrentPowerKw(part, now))
      : getCurrentPowerKw(asset, now);
  const {expected} = asset;
  const isCompared =
    flow === 'generation' &&
    actualKw !== undefined &&
    expected !== null &&
    !hasLapsed(asset, expected.ts, now) &&
    isComparable(expected) &&
    calculateDeviationPct(actualKw, expected, asset.capacityKw) !== null;
  return isCompared ? {actualKw: Math.max(0, actualKw), expectedKw: expected.expectedPowerKw} : null;
}

function calculatePerformance(roots: readonly FlowNode[], now: EpochMs): SitePower['performance'] {
  const generators = findCountedNodes(roots, node => compareGenerator(node, now) !== null).flatMap(
    node => compareGenerator(node, now) ?? [],
  );
  const actualKw = sumKnown(generators.map(generator => generator.actualKw));
  const expectedKw = sumKnown(generators.map(generator => generator.expectedKw));
  return actualKw === undefined || expectedKw === undefined ? null : {actualKw, expectedKw};
}

/** `assets` are all assets of the site, with their current `status`. */
export function calculateSitePower(
  {isOffGrid}: Pick<Site, 'isOffGrid'>,
  assets: readonly Asset[],
  now: EpochMs,
): SitePower {
  const roots = buildFlowTree(assets);
  const valuesByAsset = new Map(listNodes(roots).map(node => [node.asset, getCurrentValues(node, now)]));
  const flows = calculateSiteFlows(roots, isOffGrid, asset => valuesByAsset.get(asset));
  return {
    generationKw: flows.generation ?? null,
    generationKwByType: calculateGenerationByType(roots, assets, asset => valuesByAsset.get(asset)?.forward),
    consumptionKw: flows.consumption ?? null,
    gridKw: subtractKnown(flows.gridImport, flows.gridExport),
    batteryKw: subtractKnown(flows.discharge, flows.charge),
    batterySocPct: calculateSocPct(roots, now),
    performance: calculatePerformance(roots, now),
  };
}

function getMeasuredEnergy({sourceId, energyToday}: Asset, date: IsoDate): AssetEnergyToday | undefined {
  return sourceId !== '' && energyToday?.date === date ? energyToday : undefined;
}

/** Returns null until an asset has reported on the site's local date. An offline asset's energy still counts. */
export function calculateSiteEnergyToday(
  {isOffGrid, utcOffsets}: Pick<Site, 'isOffGrid' | 'utcOffsets'>,
  assets: readonly Asset[],
  now: EpochMs,
): SiteEnergyToday | null {
  const date = getLocalDate(utcOffsets, now);
  if (!assets.some(asset => getMeasuredEnergy(asset, date))) {
    return null;
  }
  const roots = buildFlowTree(assets);
  // A meter that is read by hand knows the day only up to its reading, so the assets behind it stand in.
  const supersededAssets = listNodes(roots)
    .filter(
      ({asset, children, flow}) =>
        asset.isReadManually &&
        listNodes(children).some(node => node.flow === flow && getMeasuredEnergy(node.asset, date)),
    )
    .map(({asset}) => asset);
  const flows = calculateSiteFlows(roots, isOffGrid, asset => {
    const energy = supersededAssets.includes(asset) ? undefined : getMeasuredEnergy(asset, date);
    return {
      forward: energy?.forwardKwh ?? undefined,
      reverse: energy?.reverseKwh ?? undefined,
      consumption: energy?.consumptionKwh ?? undefined,
    };
  });
  return {
    date,
    generationKwh: flows.generation ?? null,
    consumptionKwh: flows.consumption ?? null,
    importKwh: flows.gridImport ?? null,
    exportKwh: flows.gridExport ?? null,
  };
}

export interface ParentFlows {
  power: Sample | null;
  expected: ExpectedSample | null;
  energyToday: AssetEnergyToday | null;
}

/** Returns the live values of a `parent` without a data source, from its descendants of the same flow. */
export function deriveParentFlows(
  parent: Pick<Asset, 'id'>,
  siteAssets: readonly Asset[],
  utcOffsets: UtcOffsets,
  now: EpochMs,
): ParentFlows {
  const parentNode = listNodes(buildFlowTree(siteAssets)).find(({asset}) => asset.id === parent.id);
  const {children = [], flow = null} = parentNode ?? {};
  // The rollup finds the loss of a generator over components with the generator's own model.
  const hasOwnModel = parentNode && isModelledAsWhole(parentNode);
  const parts = findCountedNodes(
    children,
    node => (flow === null || node.flow === flow) && getCurrentPowerKw(node.asset, now) !== undefined,
  ).map(({asset}) => asset);
  const ts = Math.max(...parts.map(part => getPowerSample(part)?.ts ?? 0));
  const powerKw = sumKnown(parts.map(part => getCurrentPowerKw(part, now)));

  // The sum is comparable with the power only if every part has an expectation, and is as weak as its weakest.
  const expectations = parts.flatMap(part => getCurrentExpected(part, now) ?? []);
  const expectedPowerKw = sumKnown(expectations.map(expected => expected.expectedPowerKw));
  const origin = expectations.find(expected => !isComparable(expected)) ?? expectations[0];
  const isExpectedKnown = expectedPowerKw !== undefined && expectations.length === parts.length;

  const date = getLocalDate(utcOffsets, now);
  const sumEnergy = (field: Exclude<keyof AssetEnergyToday, 'date'>): number | null =>
    sumFlow(children, flow, asset => getMeasuredEnergy(asset, date)?.[field] ?? undefined) ?? null;
  const hasEnergy = listNodes(children).some(({asset}) => getMeasuredEnergy(asset, date));

  return {
    power: powerKw === undefined ? null : {ts, value: powerKw},
    expected: isExpectedKnown ? {...origin, ts, expectedPowerKw} : null,
    energyToday: hasEnergy
      ? {
          date,
          forwardKwh: sumEnergy('forwardKwh'),
          reverseKwh: sumEnergy('reverseKwh'),
          consumptionKwh: sumEnergy('consumptionKwh'),
          lostKwh: hasOwnModel ? null : sumEnergy('lostKwh'),
        }
      : null,
  };
}
