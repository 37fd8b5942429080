import type {Timestamp} from 'firebase-admin/firestore';

import {isSilent} from 'domain/assets/offline';
import type {Asset} from 'domain/assets/types';
import {listLiveEnergyDates} from 'domain/energy/energyToday';
import {buildFlowTree, listNodes, type FlowNode} from 'domain/energy/flowTree';
import {groupBy} from 'domain/groupBy';
import type {Reading, Sample, SeriesByMetric} from 'domain/readings/metrics';
import {floorTime, getUtcDate, HOUR_MS, listDates, SECOND_MS, type EpochMs, type IsoDate} from 'domain/time';
import {clearOfflineAlert} from 'functions/src/alerts/offlineAlerts';
import type {AssetUpdate} from 'functions/src/assets/assetUpdate';
import {deriveAssetStates} from 'functions/src/assets/deriveStates';
import {groupByUtcDate} from 'domain/readings/series';
import type {ServerContext} from 'functions/src/context';
import type {SiteState} from 'functions/src/sites/siteState';

import {mergeExpectations, mergeReadings, type AssetDays} from './assetDays';
import {commitUpdates} from './commitUpdates';
import {evaluateAsset, isEvaluated, type SiteEvaluation} from './evaluateAsset';
import {loadDays, type DayNeed} from './loadDays';
import {
  getRecentSeries,
  listInputsToLoad,
  listPowerParts,
  sumSeries,
  type EvaluationWindow,
} from './recentSeries';
import {updateEnergyToday} from './updateEnergyToday';

/** The latest input at a reading's time may be this much older, with an hourly logger. */
const INPUT_LOOKBACK_MS = 3 * HOUR_MS;

/** An asset that a slice changes: one with readings, or a parent that takes its values from one. */
interface Target {
  update: AssetUpdate;
  node: FlowNode;
  readings: Reading[];
  readingsByDate: Map<IsoDate, Reading[]>;
}

export interface StoredSlice {
  /** The readings that did not fit their day. */
  overflowSamples: Sample[];
  /** Null unless the slice took exactly one commit. */
  commitTime: Timestamp | null;
}

/** Children come before their parents. */
function listTargets({updates}: SiteState, readings: readonly Reading[]): Target[] {
  const readingsBySourceId = groupBy(readings, ({sourceId}) => sourceId);
  const updatesByAsset = new Map(updates.map(update => [update.asset, update]));
  const isTarget = ({asset, children}: FlowNode): boolean =>
    asset.sourceId === '' ? children.some(hasReadings) : readingsBySourceId.has(asset.sourceId);
  const hasReadings = (node: FlowNode): boolean => isTarget(node) || node.children.some(hasReadings);
  return listNodes(buildFlowTree([...updatesByAsset.keys()]))
    .reverse()
    .flatMap(node => {
      const update = updatesByAsset.get(node.asset);
      const assetReadings = readingsBySourceId.get(node.asset.sourceId) ?? [];
      return update && isTarget(node)
        ? {update, node, readings: assetReadings, readingsByDate: groupByUtcDate(assetReadings)}
        : [];
    });
}

/** Returns null for a backfill or a resend, which evaluate nothing. */
function findEvaluationWindow(targets: readonly Target[], now: EpochMs): EvaluationWindow | null {
  let [firstTs, lastTs] = [Infinity, -Infinity];
  for (const {update, readings} of targets) {
    for (const {metric, ts} of readings) {
      if (isEvaluated(update.storedAsset, metric, ts, now)) {
        [firstTs, lastTs] = [Math.min(firstTs, ts), Math.max(lastTs, ts)];
      }
    }
  }
  return firstTs <= lastTs ? {firstTs: floorTime(firstTs, SECOND_MS), lastTs} : null;
}

/** Returns the assets with readings, and those whose stored samples the evaluation needs. */
function listDayNeeds(
  {site, updates}: SiteState,
  targets: readonly Target[],
  window: EvaluationWindow | null,
  now: EpochMs,
): DayNeed[] {
  const liveDates = listLiveEnergyDates(site.utcOffsets, now);
  const windowDates = window
    ? listDates(getUtcDate(window.firstTs - INPUT_LOOKBACK_MS), getUtcDate(window.lastTs))
    : [];
  const senders = targets.filter(({readings}) => readings.length > 0);
  const senderAssets = new Set(senders.map(({update}) => update.asset));
  const assets = updates.map(({asset}) => asset);
  const nodes = targets.map(({node}) => node);
  const inputs = window ? listInputsToLoad(site, assets, nodes, window) : [];
  return [
    ...senders.map(({update, readings, readingsByDate}) => ({
      asset: update.asset,
      readings,
      dates: [...readingsByDate.keys(), ...liveDates, ...windowDates],
    })),
    ...inputs
      .filter(asset => !senderAssets.has(asset))
      .map(asset => ({asset, readings: [], dates: windowDates})),
  ];
}

/** A late reading leaves the live values as they are; one with the same time corrects them. */
function updateLatestSamples(asset: Asset, readings: readonly Reading[]): void {
  const latestSamples = {...asset.latestSamples};
  for (const {metric, ts: exactTs, value} of readings) {
    const ts = floorTime(exactTs, SECOND_MS);
    if (ts >= (latestSamples[metric]?.ts ?? -Infinity)) {
      latestSamples[metric] = {ts, value};
      asset.lastSeenAt = Math.max(asset.lastSeenAt ?? ts, ts);
    }
  }
  asset.latestSamples = latestSamples;
}

function evaluateTargets(
  {updates}: SiteState,
  targets: readonly Target[],
  daysByAssetId: ReadonlyMap<string, AssetDays>,
  evaluation: Omit<SiteEvaluation, 'siteAssets' | 'readings'>,
): void {
  const assets = updates.map(({asset}) => asset);
  const seriesByAssetId: Record<string, SeriesByMetric> = Object.fromEntries(
    assets.map(asset => [asset.id, getRecentSeries(asset, daysByAssetId.get(asset.id), evaluation.firstTs)]),
  );
  for (const {update, node} of targets) {
    const {id, sourceId} = update.asset;
    if (sourceId === '') {
      const parts = listPowerParts(node).flatMap(part => seriesByAssetId[part.id].power_kw ?? []);
      seriesByAssetId[id] = {power_kw: sumSeries(parts)};
    }
    const expectations = evaluateAsset(update, {
      ...evaluation,
      siteAssets: assets,
      readings: {assets, seriesByAssetId},
    });
    mergeExpectations(daysByAssetId.get(id) ?? new Map(), expectations);
  }
}

/**
 * One attempt to store `readings` with all that follows from them. It changes `state.updates` to what it
 * commits. Repeating it changes nothing twice.
 */
export async function storeSlice(
  context: ServerContext,
  state: SiteState,
  readings: readonly Reading[],
  isImport: boolean,
): Promise<StoredSlice> {
  const {site, updates} = state;
  const now = context.clock.now();
  const targets = listTargets(state, readings);
  const window = findEvaluationWindow(targets, now);
  const daysByAssetId = await loadDays(
    context.firestore,
    listDayNeeds(state, targets, window, now),
    window,
    now,
  );
  const senders = targets.flatMap(target => {
    const days = daysByAssetId.get(target.update.asset.id);
    return days && target.readings.length > 0 ? {...target, days} : [];
  });

  const overflowSamples = senders.flatMap(sender => {
    const overflow = new Set(mergeReadings(sender.days, sender.update.asset, sender.readingsByDate, now));
    updateLatestSamples(
      sender.update.asset,
      sender.readings.filter(reading => !overflow.has(reading)),
    );
    return [...overflow];
  });
  if (window !== null) {
    evaluateTargets(state, targets, daysByAssetId, {site, firstTs: window.firstTs, isImport, now});
  }
  for (const {update} of senders) {
    const {asset} = update;
    clearOfflineAlert(update, site, now);
    if (!isImport && !isSilent(asset, site, now)) {
      asset.monitoring = {...asset.monitoring, silenceCountsFrom: asset.lastSeenAt};
    }
  }
  await updateEnergyToday(
    context.firestore,
    senders.map(({node: {asset, flow}, days}) => ({asset, flow, utcOffsets: site.utcOffsets, days})),
    now,
  );
  const targetUpdates = targets.map(({update}) => update);
  deriveAssetStates(
    site,
    updates.map(({asset}) => asset),
    new Set(targetUpdates.map(({asset}) => asset)),
    now,
  );
  return {overflowSamples, commitTime: await commitUpdates(context, targetUpdates, daysByAssetId)};
}
