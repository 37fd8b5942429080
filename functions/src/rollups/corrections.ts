import {isDeepStrictEqual} from 'node:util';

import type {DocumentData, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {calculateEnergyToday} from 'domain/energy/energyToday';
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

export function listExpectedCorrections(
  rollups: readonly OwnerRollup[],
  {snapshotsByOwner}: RollupDays,
): Correction[] {
  return rollups.flatMap(({assetId, readingDays}) =>
    readingDays.flatMap(({id, isDerived, expected}) => {
      const snapshot = snapshotsByOwner.get(assetId)?.find(stored => stored.id === id);
      const isChanged = snapshot && !isDerived && !areExpectationsEqual(snapshot.data().expected, expected);
      return isChanged ? {snapshot, fields: {expected}} : [];
    }),
  );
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
    return isRelevant && !isDeepStrictEqual(energyToday, asset.energyToday)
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
