import type {Timestamp, WriteBatch} from 'firebase-admin/firestore';

import type {PackedSamples, ReadingDay} from 'domain/readings/readingDay';
import {hasChanges, writeAssetUpdate, type AssetUpdate} from 'functions/src/assets/assetUpdate';
import type {ServerContext} from 'functions/src/context';
import {getReadingDayCollection} from 'functions/src/readings/collections';

import type {AssetDays, LoadedDay} from './assetDays';

/** Firestore refuses a commit of 10 MiB, and its emulator one of 4 MiB. The rest is a margin for the estimate. */
const MAX_COMMIT_BYTES = 3_500_000;
/** Above the size of an asset's live state, of an alert, and of a day's fields beside its packed series. */
const DOCUMENT_OVERHEAD_BYTES = 10_000;
const EXPECTATION_ORIGIN_BYTES = 120;

/** Writes that are committed together. */
interface WriteGroup {
  byteCount: number;
  write(batch: WriteBatch): void;
  /** A tail that is no longer saved. One dirty mark in its commit has the rollup save all tails of the site. */
  unscheduledTail?: ReadingDay;
}

function estimateByteCount({series, expected}: PackedSamples): number {
  const columns = [...Object.values(series), ...(expected ? [expected.power] : [])];
  const originByteCount = (expected?.origins.length ?? 0) * EXPECTATION_ORIGIN_BYTES;
  return columns.reduce((sum, column) => sum + column.byteLength, originByteCount);
}

function createDayWrite({firestore}: ServerContext, {day, updateTime}: LoadedDay): WriteGroup {
  const ref = getReadingDayCollection(firestore, day).doc(day.id);
  return {
    byteCount: DOCUMENT_OVERHEAD_BYTES + estimateByteCount(day),
    write: batch =>
      updateTime === null
        ? batch.create(ref, day)
        : batch.update(ref, {...day}, {lastUpdateTime: updateTime}),
  };
}

/** Joins consecutive groups for as long as they fit one commit. */
function packGroups(groups: readonly WriteGroup[]): WriteGroup[] {
  const packs: {byteCount: number; groups: WriteGroup[]}[] = [];
  for (const group of groups) {
    const pack = packs.at(-1);
    if (pack !== undefined && pack.byteCount + group.byteCount <= MAX_COMMIT_BYTES) {
      pack.byteCount += group.byteCount;
      pack.groups.push(group);
    } else {
      packs.push({byteCount: group.byteCount, groups: [group]});
    }
  }
  return packs.map(pack => ({
    byteCount: pack.byteCount,
    write: batch => pack.groups.forEach(group => group.write(batch)),
    unscheduledTail: pack.groups.find(group => group.unscheduledTail)?.unscheduledTail,
  }));
}

/** One group, unless the asset's days alone exceed a commit: then the oldest go ahead of the rest. */
function listAssetWrites(
  context: ServerContext,
  update: AssetUpdate,
  days: AssetDays | undefined,
): WriteGroup[] {
  const {asset, storedAsset, openedAlerts} = update;
  const changedDays = [...(days?.values() ?? [])].filter(({isChanged}) => isChanged);
  const dayWrites = changedDays
    .filter(({isTailOnly}) => !isTailOnly)
    .sort((a, b) => (a.day.id < b.day.id ? -1 : 1))
    .map(day => createDayWrite(context, day));
  if (dayWrites.length === 0 && !hasChanges(update)) {
    return [];
  }
  // Also when unchanged, the asset's precondition keeps a day from being stored under a deleted asset.
  const assetWrite: WriteGroup = {
    byteCount: DOCUMENT_OVERHEAD_BYTES * (1 + openedAlerts.length) + (asset.tail?.bytes.length ?? 0),
    write: batch => writeAssetUpdate(context, batch, update),
    unscheduledTail:
      storedAsset.tail?.unsavedFrom === null
        ? changedDays.find(({isTailOnly}) => isTailOnly)?.day
        : undefined,
  };
  return packGroups([...dayWrites, assetWrite]);
}

/**
 * Commits in as few batches as Firestore allows. It rejects with a write conflict if a document has changed,
 * and resolves with the commit time if there was exactly one batch. Only such a batch gets `addFinalWrites`.
 */
export async function commitUpdates(
  context: ServerContext,
  updates: readonly AssetUpdate[],
  daysByAssetId: ReadonlyMap<string, AssetDays>,
  addFinalWrites?: (batch: WriteBatch) => void,
): Promise<Timestamp | null> {
  const assetWrites = updates.flatMap(update =>
    listAssetWrites(context, update, daysByAssetId.get(update.asset.id)),
  );
  const commitTimes: Timestamp[] = [];
  const packs = packGroups(assetWrites);
  for (const {write, unscheduledTail} of packs) {
    const batch = context.firestore.batch();
    write(batch);
    if (unscheduledTail) {
      const {id, rollupDueAt} = unscheduledTail;
      batch.update(getReadingDayCollection(context.firestore, unscheduledTail).doc(id), {rollupDueAt});
    }
    if (packs.length === 1) {
      addFinalWrites?.(batch);
    }
    // A write that changes nothing reports the document's earlier time.
    const writeTimes = (await batch.commit()).map(({writeTime}) => writeTime);
    commitTimes.push(writeTimes.reduce((latest, time) => (time > latest ? time : latest)));
  }
  return commitTimes.length === 1 ? commitTimes[0] : null;
}
