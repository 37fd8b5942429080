import {isSilent} from 'domain/assets/offline';
import {ASSET_TYPES, type Asset} from 'domain/assets/types';
import {getFlowKind, indexAssets, MIN_FLOW_KW, type FlowKind} from 'domain/energy/flowTree';
import {getPowerSample} from 'domain/energy/liveFlows';
import type {PublicMetric} from 'domain/publicPages/types';
import type {Sample} from 'domain/readings/metrics';
import {getLocalDate, MINUTE_MS, type EpochMs} from 'domain/time';

import {isKnown, selectFigures} from './figures';
import type {AssetView, Freshness, ViewInput} from './types';

/** The scheduled refresh and the page's cache can each hold back a summary by a minute. */
const SUMMARY_DELAY_MS = 3 * MINUTE_MS;

interface FlowPolicy {
  /** The asset is listed when any of these is shown. */
  listingMetrics: PublicMetric[];
  /** Its power, and the activity that follows from it, need all of these. */
  powerMetrics: PublicMetric[];
  forwardActivity: string;
  reverseActivity: string;
}

const CONSUMER_POLICY: FlowPolicy = {
  listingMetrics: ['consumption'],
  powerMetrics: ['consumption'],
  forwardActivity: 'In use',
  reverseActivity: 'Supplying power',
};

const FLOW_POLICIES: Record<FlowKind, FlowPolicy> = {
  generation: {
    listingMetrics: ['power', 'energy'],
    powerMetrics: ['power'],
    forwardActivity: 'Generating',
    reverseActivity: 'Idle',
  },
  storage: {
    listingMetrics: ['battery'],
    powerMetrics: ['battery', 'consumption'],
    forwardActivity: 'Discharging',
    reverseActivity: 'Charging',
  },
  grid: {...CONSUMER_POLICY, forwardActivity: 'Importing', reverseActivity: 'Exporting'},
  load: CONSUMER_POLICY,
  consumption: CONSUMER_POLICY,
};

const FRESHNESS_ACTIVITIES: Record<Freshness, string> = {
  live: 'Online',
  standby: 'Resting overnight',
  stale: 'Not reporting',
  manual: 'Read by hand',
  waiting: 'No readings yet',
};

export interface ListedAsset {
  asset: Asset;
  flow: FlowKind;
}

/** Returns the assets that the metrics allow to be named, generators first. */
export function listShownAssets({data: {assets}, metrics}: ViewInput): ListedAsset[] {
  const assetsById = indexAssets(assets);
  return assets
    .toSorted(
      (a, b) =>
        ASSET_TYPES.indexOf(a.type) - ASSET_TYPES.indexOf(b.type) ||
        a.name.localeCompare(b.name, 'en', {numeric: true}),
    )
    .flatMap(asset => {
      const flow = getFlowKind(asset, assetsById);
      const isListed = flow && FLOW_POLICIES[flow].listingMetrics.some(metric => metrics.includes(metric));
      return isListed ? [{asset, flow}] : [];
    });
}

/** A parent without a data source has no timeout: its values hold for as long as the site summary does. */
function isCurrent({data, now}: ViewInput, asset: Asset, ts: EpochMs): boolean {
  return asset.sourceId === ''
    ? asset.status !== 'offline' && now <= (data.site.summary.refreshAt ?? Infinity) + SUMMARY_DELAY_MS
    : now - ts <= asset.offlineTimeoutMin * MINUTE_MS;
}

/** Tells only whether readings arrive. Faults and alerts are not public. */
export function getFreshness(input: ViewInput, asset: Asset): Freshness {
  if (asset.lastSeenAt === null) {
    return 'waiting';
  }
  if (asset.isReadManually) {
    return 'manual';
  }
  if (isCurrent(input, asset, asset.lastSeenAt)) {
    return 'live';
  }
  return isSilent(asset, input.data.site, input.now) ? 'stale' : 'standby';
}

function describeActivity({forwardActivity, reverseActivity}: FlowPolicy, powerKw: number): string {
  if (Math.abs(powerKw) < MIN_FLOW_KW) {
    return 'Idle';
  }
  return powerKw > 0 ? forwardActivity : reverseActivity;
}

export function buildAssetView(input: ViewInput, {asset, flow}: ListedAsset): AssetView {
  const {data, metrics, now} = input;
  const policy = FLOW_POLICIES[flow];
  const getCurrentValue = (sample?: Sample | null): number | null =>
    sample && isCurrent(input, asset, sample.ts) ? sample.value : null;
  const isPowerShown = policy.powerMetrics.every(metric => metrics.includes(metric));
  const powerKw = isPowerShown ? getCurrentValue(getPowerSample(asset)) : null;
  // A generator's standby draw is not generation.
  const magnitudeKw = powerKw && (flow === 'generation' ? Math.max(0, powerKw) : Math.abs(powerKw));
  const isGeneratedToday =
    flow === 'generation' && asset.energyToday?.date === getLocalDate(data.site.utcOffsets, now);
  const freshness = getFreshness(input, asset);
  return {
    name: asset.name,
    type: asset.type,
    freshness,
    activity: powerKw === null ? FRESHNESS_ACTIVITIES[freshness] : describeActivity(policy, powerKw),
    figures: selectFigures(metrics, [
      {requiredMetrics: policy.powerMetrics, id: 'power', label: 'now', value: magnitudeKw, unit: 'kW'},
      {
        requiredMetrics: ['battery'],
        id: 'charge',
        label: 'charged',
        value: flow === 'storage' ? getCurrentValue(asset.latestSamples.soc_pct) : null,
        unit: '%',
      },
      {
        requiredMetrics: ['energy'],
        id: 'generationToday',
        label: 'today',
        value: isGeneratedToday ? asset.energyToday?.forwardKwh : null,
        unit: 'kWh',
      },
    ]).filter(isKnown),
  };
}
