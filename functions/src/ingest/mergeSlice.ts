import type {Asset} from 'domain/assets/types';
import {createSiteReadings} from 'domain/models/inputs';
import type {Reading, Sample, SeriesByMetric} from 'domain/readings/metrics';
import {floorTime, SECOND_MS, type EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import type {SiteState} from 'functions/src/sites/siteState';

import {mergeReadings, type AssetDays} from './assetDays';
import type {SiteEvaluation} from './evaluateAsset';
import {loadDays} from './loadDays';
import {getRecentSeries} from './recentSeries';
import {findEvaluationWindow, listDayNeeds, listTargetGroups, type Target} from './targets';

/** A slice whose readings are merged into their days and into the assets of `state`. */
export interface MergedSlice {
  state: SiteState;
  groups: Target[][];
  daysByAssetId: ReadonlyMap<string, AssetDays>;
  /** The readings that did not fit their day. */
  overflowSamples: Sample[];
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

/** The first part of an attempt to store `readings`. It writes nothing, and changes only `state.updates`. */
export async function mergeSlice(
  context: ServerContext,
  state: SiteState,
  readings: readonly Reading[],
  {isImport, isRetry}: {isImport: boolean; isRetry: boolean},
): Promise<MergedSlice> {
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
  return {state, groups, daysByAssetId, overflowSamples, evaluation, isImport, now};
}
