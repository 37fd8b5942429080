import {isGeneratorType, type Asset} from 'domain/assets/types';
import {getGapLimitMs} from 'domain/readings/gapLimit';
import type {Metric, Series, SeriesByMetric} from 'domain/readings/metrics';
import type {EpochMs} from 'domain/time';

import {isCurtailed, type CurtailmentSettings} from './curtailment';
import {calculatePeerCapacityFactor, findPeers, listAncestors} from './peers';
import {INPUT_METRICS, type InputMetric, type ModelAsset, type ModelInputs} from './types';

export type InputAsset = ModelAsset &
  Pick<Asset, 'id' | 'parentId' | 'sourceId' | 'meterRole' | 'unresolvedAlerts'>;

/** A site's assets, and the stored series of those that the models of one of them read. */
export interface SiteReadings {
  assets: readonly InputAsset[];
  seriesByAssetId: Record<string, SeriesByMetric | undefined>;
}

export interface InputSample {
  inputs: ModelInputs;
  isCurtailed: boolean;
}

/** Returns the latest value at or before `ts`, unless that is older than the series' gap limit. */
type ValueReader = (ts: EpochMs) => number | undefined;

export function createValueReader({times, values}: Series): ValueReader {
  const gapLimitMs = getGapLimitMs(times);
  return ts => {
    let [low, high] = [0, times.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      [low, high] = times[middle] <= ts ? [middle + 1, high] : [low, middle];
    }
    return low > 0 && ts - times[low - 1] <= gapLimitMs ? values[low - 1] : undefined;
  };
}

function createValueReaders(
  readings: SiteReadings,
  assets: readonly InputAsset[],
  metric: Metric,
): ValueReader[] {
  return assets.flatMap(({id}) => readings.seriesByAssetId[id]?.[metric] ?? []).map(createValueReader);
}

function readValues(readers: readonly ValueReader[], ts: EpochMs): number[] {
  return readers.flatMap(readValue => readValue(ts) ?? []);
}

function hasOtherOrientation(asset: ModelAsset, other: ModelAsset): boolean {
  return (['tiltDeg', 'azimuthDeg'] as const).some(
    field => asset[field] !== null && other[field] !== null && asset[field] !== other[field],
  );
}

/** Returns the solar asset that a component is part of. */
export function findSolarArray(asset: InputAsset, siteAssets: readonly InputAsset[]): InputAsset | undefined {
  const owner =
    asset.type === 'component'
      ? listAncestors(asset, siteAssets).find(({type}) => type !== 'component')
      : undefined;
  return owner?.type === 'solar' ? owner : undefined;
}

/** Returns the time from which an alert says that the asset's power is no guide for its peers. */
function getImpairmentStart({unresolvedAlerts}: InputAsset): EpochMs {
  const alerts = unresolvedAlerts.filter(
    ({kind}) => kind === 'deviation' || kind === 'outage' || kind === 'fault',
  );
  return Math.min(...alerts.map(({startedAt}) => startedAt));
}

/** Returns the assets whose `metric` applies to `asset`, best first: itself, its ancestors, then the rest. */
function listInputSources(
  asset: InputAsset,
  siteAssets: readonly InputAsset[],
  metric: InputMetric,
): InputAsset[] {
  // The temperature of a component, such as an inverter, is not that of the modules.
  const array = findSolarArray(asset, siteAssets) ?? asset;
  if (metric === 'temp_c' || metric === 'expected_power_kw') {
    return [metric === 'temp_c' ? array : asset];
  }
  const nearIds = [asset, ...listAncestors(asset, siteAssets)].map(({id}) => id);
  const others = siteAssets.filter(({id}) => !nearIds.includes(id)).sort((a, b) => (a.id < b.id ? -1 : 1));
  return [...nearIds.flatMap(nearId => siteAssets.filter(({id}) => id === nearId)), ...others].filter(
    source => metric !== 'poa_irradiance_w_m2' || !hasOtherOrientation(array, source),
  );
}

function createCurtailmentReader(
  site: CurtailmentSettings,
  readings: SiteReadings,
): (ts: EpochMs) => boolean {
  if (!site.isOffGrid && site.exportLimitKw === null) {
    return () => false;
  }
  const {assets} = readings;
  const gridMeters = assets.filter(({meterRole}) => meterRole === 'grid');
  const generators = assets.filter(
    asset =>
      isGeneratorType(asset.type) &&
      asset.sourceId !== '' &&
      !listAncestors(asset, assets).some(({type, sourceId}) => isGeneratorType(type) && sourceId !== ''),
  );
  const socReaders = createValueReaders(readings, assets, 'soc_pct');
  const gridReaders = createValueReaders(readings, gridMeters, 'power_kw');
  const generationReaders = createValueReaders(readings, generators, 'power_kw');
  const reduceValues = (values: number[], combine: (a: number, b: number) => number): number | null =>
    values.length > 0 ? values.reduce(combine) : null;
  return ts =>
    isCurtailed(site, {
      batterySocPct: reduceValues(readValues(socReaders, ts), (a, b) => Math.min(a, b)),
      gridKw: reduceValues(readValues(gridReaders, ts), (a, b) => a + b),
      generationKw: reduceValues(readValues(generationReaders, ts), (a, b) => a + b),
    });
}

/** Returns a function that gives the inputs of `asset`'s models at a time. `readings.assets` includes `asset`. */
export function createInputReader(
  asset: InputAsset,
  site: CurtailmentSettings,
  readings: SiteReadings,
): (ts: EpochMs) => InputSample {
  const metricReaders = INPUT_METRICS.map(metric => ({
    metric,
    readers: createValueReaders(readings, listInputSources(asset, readings.assets, metric), metric),
  })).filter(({readers}) => readers.length > 0);
  const peerReaders = findPeers(asset, readings.assets).map(peer => ({
    capacityKw: peer.capacityKw,
    impairedFrom: getImpairmentStart(peer),
    readers: createValueReaders(readings, [peer], 'power_kw'),
  }));
  const readCurtailment = createCurtailmentReader(site, readings);

  return ts => {
    const peers = peerReaders.flatMap(({capacityKw, impairedFrom, readers}) =>
      ts < impairedFrom ? readValues(readers, ts).map(powerKw => ({powerKw, capacityKw})) : [],
    );
    const inputs: ModelInputs = {peerCapacityFactor: calculatePeerCapacityFactor(peers)};
    for (const {metric, readers} of metricReaders) {
      inputs[metric] = readValues(readers, ts)[0];
    }
    return {inputs, isCurtailed: readCurtailment(ts)};
  };
}
