import type {Timestamp, WriteBatch} from 'firebase-admin/firestore';

import {isSilent} from 'domain/assets/offline';
import {clearOfflineAlert} from 'functions/src/alerts/offlineAlerts';
import type {AssetUpdate} from 'functions/src/assets/assetUpdate';
import {deriveAssetState} from 'functions/src/assets/deriveStates';
import type {ServerContext} from 'functions/src/context';
import {yieldToNetwork} from 'functions/src/yieldToNetwork';

import {mergeExpectations, type AssetDays} from './assetDays';
import {commitUpdates} from './commitUpdates';
import {evaluateAsset, type SiteEvaluation} from './evaluateAsset';
import type {MergedSlice} from './mergeSlice';
import {listPowerParts, sumSeries} from './recentSeries';
import type {Target} from './targets';
import {updateEnergyToday} from './updateEnergyToday';

export interface CommitHooks {
  /** Called with the last group's batch, once all groups are computed. Their commits may not have ended. */
  addFinalWrites?(batch: WriteBatch): void;
  /** Called when the request begins to wait for its commits, so that other work can use that time. */
  onCommitsSent?(): void;
}

export interface StoredGroup {
  updates: AssetUpdate[];
  /** Null unless the group took exactly one commit. */
  commitTime: Timestamp | null;
}

function evaluateTarget({update, node}: Target, days: AssetDays, evaluation: SiteEvaluation): void {
  const {seriesByAssetId} = evaluation.readings;
  if (update.asset.sourceId === '') {
    const parts = listPowerParts(node).flatMap(part => seriesByAssetId[part.id]?.power_kw ?? []);
    seriesByAssetId[update.asset.id] = {power_kw: sumSeries(parts)};
  }
  mergeExpectations(days, evaluateAsset(update, evaluation));
}

/** Computes what follows from the readings of `targets`. */
async function computeGroup(
  context: ServerContext,
  {state: {site, updates}, daysByAssetId, evaluation, isImport, now}: MergedSlice,
  targets: readonly Target[],
): Promise<void> {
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
}

/**
 * The second part of an attempt: it changes the slice's `state.updates` to what it commits. It sends each
 * group's commit before it computes the next group, so that Firestore works meanwhile. It rejects only when
 * every commit has ended, because a retry must read their results.
 */
export async function storeSlice(
  context: ServerContext,
  slice: MergedSlice,
  {addFinalWrites, onCommitsSent}: CommitHooks,
): Promise<StoredGroup[]> {
  const computations: Promise<void>[] = [];
  const commitGroup = async (targets: readonly Target[]): Promise<Timestamp | null> => {
    const isLast = targets === slice.groups.at(-1);
    computations.push(computeGroup(context, slice, targets));
    await (isLast ? Promise.all(computations) : computations.at(-1));
    const updates = targets.map(({update}) => update);
    return commitUpdates(context, updates, slice.daysByAssetId, isLast ? addFinalWrites : undefined);
  };

  const errors: unknown[] = [];
  const commits: Promise<Timestamp | null>[] = [];
  for (const targets of slice.groups) {
    commits.push(
      commitGroup(targets).catch(error => {
        errors.push(error);
        return null;
      }),
    );
    await yieldToNetwork();
  }
  onCommitsSent?.();
  const commitTimes = await Promise.all(commits);
  if (errors.length > 0) {
    throw errors[0];
  }
  return slice.groups.map((targets, index) => ({
    updates: targets.map(({update}) => update),
    commitTime: commitTimes[index],
  }));
}
