import type {DocumentData, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {calculateEnergyToday, isSameEnergy} from 'domain/energy/energyToday';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {findUnsavedDate} from 'domain/readings/assetTail';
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

/** Returns the days whose expected values change. */
export function listDayCorrections(
  rollups: readonly OwnerRollup[],
  {snapshotsByOwner}: RollupDays,
): Correction[] {
  return rollups.flatMap(({assetId, readingDays}) =>
    (snapshotsByOwner.get(assetId) ?? []).flatMap(snapshot => {
      const stored = snapshot.data();
      const {expected} = readingDays.find(({id, isDerived}) => id === stored.id && !isDerived) ?? stored;
      // `expected` replaces the expected values of a stored `tail` too, which must therefore be joined.
      const joinedFields = snapshot.get('tail') ? {series: stored.series, tail: null} : {};
      return areExpectationsEqual(stored.expected, expected)
        ? []
        : {snapshot, fields: {expected, ...joinedFields}};
    }),
  );
}

/**
 * Today's energy changes without a reading when a setting does, or when a model's input arrives late. A
 * tail is removed with its asset's energy or day corrected, because its offset or its expected values are
 * wrong. An asset with unsaved samples waits for their rollup.
 */
export function listEnergyCorrections(
  {site: {utcOffsets}, assets, assetSnapshots}: RollupSite,
  rollups: readonly OwnerRollup[],
  {daysByAssetId}: RollupDays,
  {dates, dayCorrections}: {dates: readonly IsoDate[]; dayCorrections: readonly Correction[]},
  now: EpochMs,
): Correction[] {
  if (!dates.includes(getLocalDate(utcOffsets, now))) {
    return [];
  }
  const assetsById = indexAssets(assets);
  const correctedAssetIds = new Set(dayCorrections.map(({snapshot}) => snapshot.get('assetId')));
  const rollupsByAssetId = new Map(rollups.map(rollup => [rollup.assetId, rollup]));
  return assets.flatMap((asset, index) => {
    if (asset.sourceId === '' || findUnsavedDate(asset) !== undefined) {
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
    const hasStaleTail = Boolean(asset.tail) && correctedAssetIds.has(asset.id);
    return isRelevant && (hasStaleTail || !isSameEnergy(energyToday, asset.energyToday))
      ? {snapshot: assetSnapshots[index], fields: {energyToday, tail: null}}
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
