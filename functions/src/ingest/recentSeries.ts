import type {Asset} from 'domain/assets/types';
import {findCountedNodes, type FlowNode} from 'domain/energy/flowTree';
import {createValueReader, isCurtailmentInput} from 'domain/models/inputs';
import {findPeers} from 'domain/models/peers';
import {MIN_GAP_LIMIT_MS} from 'domain/readings/gapLimit';
import {
  WEATHER_METRICS,
  type Metric,
  type Sample,
  type Series,
  type SeriesByMetric,
} from 'domain/readings/metrics';
import {unpackMetric} from 'domain/readings/readingDay';
import {countTimesBefore, sliceSeriesByIndex, toSeries} from 'domain/readings/series';
import type {Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';

import {listDays, type AssetDays} from './assetDays';

/** Enough earlier samples to tell a series' usual interval. */
export const LOOKBACK_SAMPLE_COUNT = 8;

/** The times of the earliest and the latest sample that a request evaluates. */
export interface EvaluationWindow {
  firstTs: EpochMs;
  lastTs: EpochMs;
}

/** Returns the descendants whose power adds up to that of a parent without a data source. */
export function listPowerParts({children, flow}: FlowNode): Asset[] {
  const isPart = (node: FlowNode): boolean =>
    (flow === null || node.flow === flow) &&
    node.asset.sourceId !== '' &&
    'power_kw' in node.asset.latestSamples;
  return findCountedNodes(children, isPart).map(({asset}) => asset);
}

/**
 * Returns the assets whose stored days the evaluation of `targets` needs. For any other input, the latest
 * samples on its asset document are the current ones throughout `window`, as is usual for a live request.
 */
export function listInputsToLoad(
  site: Site,
  assets: readonly Asset[],
  targets: readonly FlowNode[],
  {firstTs, lastTs}: EvaluationWindow,
): Asset[] {
  const hasGridMeter = assets.some(({meterRole}) => meterRole === 'grid');
  const needsPeers = ({expected}: Asset): boolean =>
    expected?.source !== 'reported' && expected?.source !== 'weather';
  const relatedAssets = new Set(
    targets.flatMap(node => [
      ...(needsPeers(node.asset) ? findPeers(node.asset, assets) : []),
      ...(node.asset.sourceId === '' ? listPowerParts(node) : []),
    ]),
  );
  const isInput = (asset: Asset): boolean =>
    relatedAssets.has(asset) ||
    WEATHER_METRICS.some(metric => metric in asset.latestSamples) ||
    isCurtailmentInput(site, asset, hasGridMeter);
  const needsHistory = ({lastSeenAt, status}: Asset): boolean =>
    lastSeenAt !== null &&
    (lastSeenAt > firstTs || (status !== 'offline' && lastTs - lastSeenAt > MIN_GAP_LIMIT_MS));
  return assets.filter(asset => asset.sourceId !== '' && needsHistory(asset) && isInput(asset));
}

function trimSeries(series: Series, firstTs: EpochMs): Series {
  return sliceSeriesByIndex(
    series,
    Math.max(0, countTimesBefore(series.times, firstTs) - LOOKBACK_SAMPLE_COUNT),
  );
}

/** Returns an asset's series from just before `firstTs`, or its latest samples where `days` has none. */
export function getRecentSeries(asset: Asset, days: AssetDays | undefined, firstTs: EpochMs): SeriesByMetric {
  const storedDays = days ? listDays(days) : [];
  const lookback = {firstTs, sampleCount: LOOKBACK_SAMPLE_COUNT};
  const seriesByMetric: SeriesByMetric = {};
  for (const day of storedDays) {
    for (const metric of Object.keys(day.series) as Metric[]) {
      seriesByMetric[metric] ??= trimSeries(unpackMetric(storedDays, metric, lookback), firstTs);
    }
  }
  for (const [metric, sample] of Object.entries(asset.latestSamples) as [Metric, Sample][]) {
    seriesByMetric[metric] ??= toSeries([sample]);
  }
  return seriesByMetric;
}

/** Returns the sum at each time of any part at which all parts are current, so that silence is no shortfall. */
export function sumSeries(parts: readonly Series[]): Series {
  const readers = parts.map(createValueReader);
  const times = [...new Set(parts.flatMap(part => part.times))].sort((a, b) => a - b);
  return toSeries(
    times.flatMap(ts => {
      const values = readers.flatMap(readValue => readValue(ts) ?? []);
      return values.length === parts.length ? {ts, value: values.reduce((sum, value) => sum + value)} : [];
    }),
  );
}
