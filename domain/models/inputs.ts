import {listAncestors} from 'domain/assets/tree';
import {isGeneratorType, type Asset} from 'domain/assets/types';
import {getGapLimitMs} from 'domain/readings/gapLimit';
import {WEATHER_METRICS, type Metric, type Series, type SeriesByMetric} from 'domain/readings/metrics';
import {countTimesBefore} from 'domain/readings/series';
import type {EpochMs} from 'domain/time';

import {isCurtailed, type CurtailmentSettings} from './curtailment';
import {calculatePeerCapacityFactor, findPeers, type PeerPower} from './peers';
import {INPUT_METRICS, type InputMetric, type ModelAsset, type ModelInputs} from './types';

export type InputAsset = ModelAsset &
  Pick<Asset, 'id' | 'parentId' | 'sourceId' | 'meterRole' | 'unresolvedAlerts'>;

/** A site's assets, and the stored series of those that the models of one of them read. */
export interface SiteReadings {
  assets: readonly InputAsset[];
  seriesByAssetId: Record<string, SeriesByMetric | undefined>;
  /** The assets with a weather series. Each asset searches only these, and not its whole site. */
  weatherSources: readonly InputAsset[];
}

export interface InputSample {
  inputs: ModelInputs;
  isCurtailed: boolean;
}

/** More peers barely move their median, and would make a site's work grow with the square of its assets. */
const MAX_PEER_COUNT = 12;
/** Likewise for the sensors that stand in for a silent one. */
const MAX_SOURCE_COUNT = 12;

export function createSiteReadings(
  assets: SiteReadings['assets'],
  seriesByAssetId: SiteReadings['seriesByAssetId'],
): SiteReadings {
  const weatherSources = assets.filter(({id}) =>
    WEATHER_METRICS.some(metric => seriesByAssetId[id]?.[metric]),
  );
  return {assets, seriesByAssetId, weatherSources};
}

/** Returns the latest value at or before `ts`, unless that is older than the series' gap limit. */
type ValueReader = (ts: EpochMs) => number | undefined;

export function createValueReader({times, values}: Series): ValueReader {
  // Most readers of a large site are never called, because a better source comes first.
  let gapLimitMs: number | undefined;
  return ts => {
    gapLimitMs ??= getGapLimitMs(times);
    const index = countTimesBefore(times, ts + 1) - 1;
    return index >= 0 && ts - times[index] <= gapLimitMs ? values[index] : undefined;
  };
}

function createValueReaders(
  readings: SiteReadings,
  assets: readonly InputAsset[],
  metric: Metric,
): ValueReader[] {
  return assets
    .map(({id}) => readings.seriesByAssetId[id]?.[metric])
    .filter(series => series !== undefined)
    .map(createValueReader);
}

function readValues(readers: readonly ValueReader[], ts: EpochMs): number[] {
  return readers.flatMap(readValue => readValue(ts) ?? []);
}

function readFirstValue(readers: readonly ValueReader[], ts: EpochMs): number | undefined {
  for (const readValue of readers) {
    const value = readValue(ts);
    if (value !== undefined) {
      return value;
    }
  }
  return undefined;
}

/** Returns the peers that report power, or of many an even selection, the same on every call. */
function selectPeers(asset: InputAsset, {assets, seriesByAssetId}: SiteReadings): InputAsset[] {
  const peers = findPeers(asset, assets)
    .filter(({id}) => seriesByAssetId[id]?.power_kw)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const stride = Math.ceil(peers.length / MAX_PEER_COUNT);
  return peers.filter((_, index) => index % stride === 0);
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

/** Returns the assets that report `metric` and whose value applies to `asset`: itself, its ancestors, the rest. */
function listInputSources(asset: InputAsset, readings: SiteReadings, metric: InputMetric): InputAsset[] {
  const {assets, seriesByAssetId, weatherSources} = readings;
  const isReporting = ({id}: InputAsset): boolean => seriesByAssetId[id]?.[metric] !== undefined;
  // The temperature of a component, such as an inverter, is not that of the modules.
  const array = findSolarArray(asset, assets) ?? asset;
  if (metric === 'temp_c' || metric === 'expected_power_kw') {
    return [metric === 'temp_c' ? array : asset].filter(isReporting);
  }
  const sources = weatherSources.filter(
    source =>
      isReporting(source) && (metric !== 'poa_irradiance_w_m2' || !hasOtherOrientation(array, source)),
  );
  if (sources.length <= 1) {
    return sources;
  }
  const nearIds = [asset, ...listAncestors(asset, assets)].map(({id}) => id);
  const getRank = ({id}: InputAsset): number => (nearIds.includes(id) ? nearIds.indexOf(id) : nearIds.length);
  return sources.sort((a, b) => getRank(a) - getRank(b) || (a.id < b.id ? -1 : 1)).slice(0, MAX_SOURCE_COUNT);
}

/** Tells whether the asset's readings decide when the site's output is curtailed. */
export function isCurtailmentInput(
  {isOffGrid, exportLimitKw}: CurtailmentSettings,
  asset: InputAsset & Pick<Asset, 'latestSamples'>,
  hasGridMeter: boolean,
): boolean {
  if (isOffGrid) {
    return asset.latestSamples.soc_pct !== undefined;
  }
  return exportLimitKw !== null && (hasGridMeter ? asset.meterRole === 'grid' : isGeneratorType(asset.type));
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
  const generationReaders = createValueReaders(readings, site.isOffGrid ? [] : generators, 'power_kw');
  const reduceValues = (values: number[], combine: (a: number, b: number) => number): number | null =>
    values.length > 0 ? values.reduce(combine) : null;
  return ts => {
    const gridKw = reduceValues(readValues(gridReaders, ts), (a, b) => a + b);
    return isCurtailed(site, {
      batterySocPct: reduceValues(readValues(socReaders, ts), (a, b) => Math.min(a, b)),
      gridKw,
      generationKw: gridKw === null ? reduceValues(readValues(generationReaders, ts), (a, b) => a + b) : null,
    });
  };
}

function createPeerReader(asset: InputAsset, readings: SiteReadings): ValueReader {
  let peerReaders: {capacityKw: number; impairedFrom: EpochMs; readers: ValueReader[]}[] | undefined;
  return ts => {
    peerReaders ??= selectPeers(asset, readings).map(peer => ({
      capacityKw: peer.capacityKw,
      impairedFrom: getImpairmentStart(peer),
      readers: createValueReaders(readings, [peer], 'power_kw'),
    }));
    const peers: PeerPower[] = [];
    for (const {capacityKw, impairedFrom, readers} of peerReaders) {
      const powerKw = ts < impairedFrom ? readFirstValue(readers, ts) : undefined;
      if (powerKw !== undefined) {
        peers.push({powerKw, capacityKw});
      }
    }
    return calculatePeerCapacityFactor(peers);
  };
}

/** Returns the assets whose weather and power the models of `asset` read. Only the presence of a series counts. */
export function listModelSources(asset: InputAsset, readings: SiteReadings): InputAsset[] {
  return [
    ...INPUT_METRICS.flatMap(metric => listInputSources(asset, readings, metric)),
    ...selectPeers(asset, readings),
  ];
}

/** Returns a function that gives the inputs of `asset`'s models at a time. `readings.assets` includes `asset`. */
export function createInputReader(
  asset: InputAsset,
  site: CurtailmentSettings,
  readings: SiteReadings,
): (ts: EpochMs) => InputSample {
  const metricReaders = INPUT_METRICS.map(metric => ({
    metric,
    readers: createValueReaders(readings, listInputSources(asset, readings, metric), metric),
  })).filter(({readers}) => readers.length > 0);
  const readPeerCapacityFactor = createPeerReader(asset, readings);
  const readCurtailment = createCurtailmentReader(site, readings);

  return ts => {
    const inputs: ModelInputs = {readPeerCapacityFactor: () => readPeerCapacityFactor(ts)};
    for (const {metric, readers} of metricReaders) {
      inputs[metric] = readFirstValue(readers, ts);
    }
    return {inputs, isCurtailed: readCurtailment(ts)};
  };
}
