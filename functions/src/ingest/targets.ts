import {getWindowLookbackTime, isCounterOnly} from 'domain/energy/counterPower';
import {listLiveEnergyDates} from 'domain/energy/energyToday';
import {buildFlowTree, listNodes, type FlowNode} from 'domain/energy/flowTree';
import {groupBy} from 'domain/groupBy';
import type {Reading} from 'domain/readings/metrics';
import {groupByUtcDate} from 'domain/readings/series';
import {floorTime, getUtcDate, HOUR_MS, listDates, SECOND_MS, type EpochMs, type IsoDate} from 'domain/time';
import type {AssetUpdate} from 'functions/src/assets/assetUpdate';
import type {SiteState} from 'functions/src/sites/siteState';

import {isEvaluated} from './evaluateAsset';
import type {DayNeed} from './loadDays';
import {listInputsToLoad, type EvaluationWindow} from './recentSeries';

/** The latest input at a reading's time may be this much older, with an hourly logger. */
const INPUT_LOOKBACK_MS = 3 * HOUR_MS;

/** A commit of fewer assets costs more in its round trip than it gains by starting early. */
const MIN_GROUP_SIZE = 15;

/** An asset that a slice changes: one with readings, or a parent that takes its values from one. */
export interface Target {
  update: AssetUpdate;
  node: FlowNode;
  readings: Reading[];
  readingsByDate: Map<IsoDate, Reading[]>;
}

/** Returns the targets in groups of whole component trees. Children come before their parents. */
export function listTargetGroups({updates}: SiteState, readings: readonly Reading[]): Target[][] {
  const readingsBySourceId = groupBy(readings, ({sourceId}) => sourceId);
  const updatesByAsset = new Map(updates.map(update => [update.asset, update]));
  const isTarget = ({asset, children}: FlowNode): boolean =>
    asset.sourceId === '' ? children.some(hasReadings) : readingsBySourceId.has(asset.sourceId);
  const hasReadings = (node: FlowNode): boolean => isTarget(node) || node.children.some(hasReadings);
  const groups: Target[][] = [];
  for (const root of buildFlowTree([...updatesByAsset.keys()])
    .filter(hasReadings)
    .reverse()) {
    const targets = listNodes([root])
      .reverse()
      .flatMap(node => {
        const update = updatesByAsset.get(node.asset);
        const assetReadings = readingsBySourceId.get(node.asset.sourceId) ?? [];
        return update && isTarget(node)
          ? {update, node, readings: assetReadings, readingsByDate: groupByUtcDate(assetReadings)}
          : [];
      });
    const group = groups.at(-1);
    if (group !== undefined && group.length < MIN_GROUP_SIZE) {
      group.push(...targets);
    } else {
      groups.push(targets);
    }
  }
  return groups;
}

/** Returns null for a backfill or a resend, which evaluate nothing. */
export function findEvaluationWindow(targets: readonly Target[], now: EpochMs): EvaluationWindow | null {
  let [firstTs, lastTs] = [Infinity, -Infinity];
  for (const {update, readings} of targets) {
    const {storedAsset} = update;
    const usesCounter = isCounterOnly(storedAsset);
    for (const {metric, ts} of readings) {
      if (isEvaluated(storedAsset, metric, ts, now)) {
        const start = usesCounter ? getWindowLookbackTime(storedAsset, ts) : ts;
        [firstTs, lastTs] = [Math.min(firstTs, start), Math.max(lastTs, ts)];
      }
    }
  }
  return firstTs <= lastTs ? {firstTs: floorTime(firstTs, SECOND_MS), lastTs} : null;
}

/** Returns the assets with readings, and those whose stored samples the evaluation needs. */
export function listDayNeeds(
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
