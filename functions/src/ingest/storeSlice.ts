import type {Timestamp} from 'firebase-admin/firestore';

import {isSilent} from 'domain/assets/offline';
import type {Asset} from 'domain/assets/types';
import {createSiteReadings} from 'domain/models/inputs';
import type {Reading, Sample, SeriesByMetric} from 'domain/readings/metrics';
import {floorTime, SECOND_MS, type EpochMs} from 'domain/time';
import {clearOfflineAlert} from 'functions/src/alerts/offlineAlerts';
import {deriveAssetState} from 'functions/src/assets/deriveStates';
import type {ServerContext} from 'functions/src/context';
import type {SiteState} from 'functions/src/sites/siteState';
import {yieldToNetwork} from 'functions/src/yieldToNetwork';

import {mergeExpectations, mergeReadings, type AssetDays} from './assetDays';
import {commitUpdates} from './commitUpdates';
import {evaluateAsset, type SiteEvaluation} from './evaluateAsset';
import {loadDays} from './loadDays';
import {getRecentSeries, listPowerParts, sumSeries} from './recentSeries';
import {findEvaluationWindow, listDayNeeds, listTargetGroups, type Target} from './targets';
import {updateEnergyToday} from './updateEnergyToday';

interface SliceOptions {
  isImport: boolean;
  isRetry: boolean;
  onCommitsSent?(): void;
}

export interface StoredSlice {
  /** The readings that did not fit their day. */
  overflowSamples: Sample[];
  /** Of the assets whose group took exactly one commit. */
  commitTimesByAssetId: ReadonlyMap<string, Timestamp>;
}

/** A slice whose readings are merged into their days. */
interface MergedSlice {
  state: SiteState;
  daysByAssetId: ReadonlyMap<string, AssetDays>;
  /** Null for a backfill or a resend. */
  evaluation: SiteEvaluation | null;
  isImport: boolean;
  now: EpochMs;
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

/** Returns the readings that did not fit their day. */
function mergeTarget(
  {update: {asset}, readings, readingsByDate}: Target,
  days: AssetDays,
  now: EpochMs,
): Sample[] {
  const overflow = new Set(mergeReadings(days, asset, readingsByDate, now));
  updateLatestSamples(
    asset,
    readings.filter(reading => !overflow.has(reading)),
  );
  return [...overflow];
}

function createEvaluation(
  {site, updates}: SiteState,
  daysByAssetId: ReadonlyMap<string, AssetDays>,
  {firstTs, isImport, now}: Pick<SiteEvaluation, 'firstTs' | 'isImport' | 'now'>,
): SiteEvaluation {
  const assets = updates.map(({asset}) => asset);
  const seriesByAssetId: Record<string, SeriesByMetric> = Object.fromEntries(
    assets.map(asset => [asset.id, getRecentSeries(asset, daysByAssetId.get(asset.id), firstTs)]),
  );
  return {
    site,
    siteAssets: assets,
    readings: createSiteReadings(assets, seriesByAssetId),
    firstTs,
    isImport,
    now,
  };
}

function evaluateTarget({update, node}: Target, days: AssetDays, evaluation: SiteEvaluation): void {
  const {seriesByAssetId} = evaluation.readings;
  if (update.asset.sourceId === '') {
    const parts = listPowerParts(node).flatMap(part => seriesByAssetId[part.id]?.power_kw ?? []);
    seriesByAssetId[update.asset.id] = {power_kw: sumSeries(parts)};
  }
  mergeExpectations(days, evaluateAsset(update, evaluation));
}

/** Computes what follows from the readings of `targets` and commits it. It resolves as `commitUpdates` does. */
async function storeGroup(
  context: ServerContext,
  {state: {site, updates}, daysByAssetId, evaluation, isImport, now}: MergedSlice,
  targets: readonly Target[],
): Promise<Timestamp | null> {
  const getDays = ({update}: Target): AssetDays => daysByAssetId.get(update.asset.id) ?? new Map();
  if (evaluation !== null) {
    targets.forEach(target => evaluateTarget(target, getDays(target), evaluation));
  }
  const senders = targets.filter(({readings}) => readings.length > 0);
  for (const {update} of senders) {
    const {asset} = update;
    clearOfflineAlert(update, site, now);
    if (asset.monitoring.silenceCountsFrom === null && !isImport && !isSilent(asset, site, now)) {
      asset.monitoring = {...asset.monitoring, silenceCountsFrom: asset.lastSeenAt};
    }
  }
  const {utcOffsets} = site;
  await updateEnergyToday(
    context.firestore,
    senders.map(sender => ({
      asset: sender.node.asset,
      flow: sender.node.flow,
      utcOffsets,
      readings: sender.readings,
      days: getDays(sender),
    })),
    now,
  );
  const assets = updates.map(({asset}) => asset);
  targets.forEach(({node}) => deriveAssetState(site, assets, node, now));
  return commitUpdates(
    context,
    targets.map(({update}) => update),
    daysByAssetId,
  );
}

/**
 * Sends each group's commit before it computes the next group, so that Firestore works meanwhile.
 * It rejects only when every commit has ended, because a retry must read their results.
 */
async function storeGroups(
  context: ServerContext,
  slice: MergedSlice,
  groups: readonly Target[][],
  onCommitsSent: SliceOptions['onCommitsSent'],
): Promise<Map<string, Timestamp>> {
  const commitTimesByAssetId = new Map<string, Timestamp>();
  const errors: unknown[] = [];
  const commits: Promise<unknown>[] = [];
  for (const targets of groups) {
    const commit = storeGroup(context, slice, targets).then(commitTime => {
      if (commitTime !== null) {
        targets.forEach(({update}) => commitTimesByAssetId.set(update.asset.id, commitTime));
      }
    });
    commits.push(commit.catch(error => errors.push(error)));
    await yieldToNetwork();
  }
  onCommitsSent?.();
  await Promise.all(commits);
  if (errors.length > 0) {
    throw errors[0];
  }
  return commitTimesByAssetId;
}

/**
 * One attempt to store `readings` with all that follows from them. It changes `state.updates` to what it
 * commits. Repeating it changes nothing twice.
 */
export async function storeSlice(
  context: ServerContext,
  state: SiteState,
  readings: readonly Reading[],
  {isImport, isRetry, onCommitsSent}: SliceOptions,
): Promise<StoredSlice> {
  const now = context.clock.now();
  const groups = listTargetGroups(state, readings);
  const targets = groups.flat();
  const window = findEvaluationWindow(targets, now);
  const needs = listDayNeeds(state, targets, window, now);
  // A tail knows nothing of a change to its day, such as a new meter or a deletion that failed the last attempt.
  const tailWindow = isImport || isRetry ? null : window;
  const daysByAssetId = await loadDays(context.firestore, needs, tailWindow, now);
  const overflowSamples = targets.flatMap(target => {
    const days = daysByAssetId.get(target.update.asset.id);
    return days && target.readings.length > 0 ? mergeTarget(target, days, now) : [];
  });
  const evaluation =
    window && createEvaluation(state, daysByAssetId, {firstTs: window.firstTs, isImport, now});
  const slice = {state, daysByAssetId, evaluation, isImport, now};
  return {overflowSamples, commitTimesByAssetId: await storeGroups(context, slice, groups, onCommitsSent)};
}
