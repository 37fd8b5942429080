import type {DocumentData, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {calculateEnergyToday, isSameEnergy} from 'domain/energy/energyToday';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {areExpectationsEqual} from 'domain/readings/packing';
import type {OwnerRollup} from 'domain/rollups/rollupContext';
import {getLocalDate, type EpochMs, type IsoDate} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {sortDays} from 'functions/src/readings/readDays';
import {isWriteConflict} from 'functions/src/writeConflict';

import type {RollupDays, RollupSite} from './readRollupInput';

/** New values for fields of a document that ingest also writes. */
interface Correction {
  snapshot: QueryDocumentSnapshot<unknown>;
  fields: DocumentData;
}

/**
 * Returns the days whose expected values change. The tail of an asset with any correction is joined, because
 * its energy offset may be wrong too; the next live request then computes from whole days.
 */
export function listDayCorrections(
  rollups: readonly OwnerRollup[],
  {snapshotsByOwner}: RollupDays,
  energyCorrections: readonly Correction[],
): Correction[] {
  const correctedAssetIds = new Set<string | null>(energyCorrections.map(({snapshot}) => snapshot.id));
  return rollups.flatMap(({assetId, readingDays}) => {
    const days = (snapshotsByOwner.get(assetId) ?? []).map(snapshot => {
      const stored = snapshot.data();
      const {expected} = readingDays.find(({id, isDerived}) => id === stored.id && !isDerived) ?? stored;
      return {snapshot, stored, expected, isChanged: !areExpectationsEqual(stored.expected, expected)};
    });
    const isCorrected = correctedAssetIds.has(assetId) || days.some(({isChanged}) => isChanged);
    return days.flatMap(({snapshot, stored, expected, isChanged}) => {
      if (isCorrected && snapshot.get('tail')) {
        return {snapshot, fields: {expected, series: stored.series, tail: null}};
      }
      return isChanged ? {snapshot, fields: {expected}} : [];
    });
  });
}

/** Today's energy changes without a reading when a setting does, or when a model's input arrives late. */
export function listEnergyCorrections(
  {site: {utcOffsets}, assets, assetSnapshots}: RollupSite,
  rollups: readonly OwnerRollup[],
  {daysByAssetId}: RollupDays,
  dates: readonly IsoDate[],
  now: EpochMs,
): Correction[] {
  if (!dates.includes(getLocalDate(utcOffsets, now))) {
    return [];
  }
  const assetsById = indexAssets(assets);
  const rollupsByAssetId = new Map(rollups.map(rollup => [rollup.assetId, rollup]));
  return assets.flatMap((asset, index) => {
    if (asset.sourceId === '') {
      return [];
    }
    const days = sortDays([
      ...(daysByAssetId.get(asset.id) ?? []),
      ...(rollupsByAssetId.get(asset.id)?.readingDays ?? []),
    ]).filter(({isDerived}) => !isDerived);
    const energyToday = calculateEnergyToday(
      {asset, flow: getFlowKind(asset, assetsById), utcOffsets},
      days,
      now,
    );
    const isRelevant = energyToday.forwardKwh !== null || asset.energyToday?.date === energyToday.date;
    return isRelevant && !isSameEnergy(energyToday, asset.energyToday)
      ? {snapshot: assetSnapshots[index], fields: {energyToday}}
      : [];
  });
}

/** A document that ingest has written since it was read is left alone: that write brings another rollup. */
export async function applyCorrections(
  {firestore}: ServerContext,
  corrections: readonly Correction[],
): Promise<void> {
  const writer = firestore.bulkWriter({throttling: false});
  const results = Promise.allSettled(
    corrections.map(({snapshot, fields}) =>
      writer.update(snapshot.ref, fields, {lastUpdateTime: snapshot.updateTime}),
    ),
  );
  await writer.close();
  for (const result of await results) {
    if (result.status === 'rejected' && !isWriteConflict(result.reason)) {
      throw result.reason;
    }
  }
}
