import {FieldValue, type DocumentSnapshot} from 'firebase-admin/firestore';

import {findUnsavedDate} from 'domain/readings/assetTail';
import {listCounterReach, listUtcDates, listWrittenDates, selectChunk} from 'domain/rollups/affectedDates';
import {calculateSiteRollup} from 'domain/rollups/siteRollup';
import {addDays, getUtcDate, type EpochMs, type IsoDate} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {encodeSavedVersions, type SavedVersion} from 'functions/src/ingest/savedVersions';
import {saveTails} from 'functions/src/ingest/saveTails';
import {markOutdatedReports} from 'functions/src/reports/outdatedReports';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import {markSiteStale} from 'functions/src/sites/staleSites';

import {applyCorrections, listDayCorrections, listEnergyCorrections} from './corrections';
import {markPortfolioStale} from './portfolio';
import {
  listStoredDates,
  readRollupDays,
  readRollupSite,
  type RollupDays,
  type RollupSite,
} from './readRollupInput';
import {getRollupStateRef, ROLLUP_TIMEOUT_MS, type RollupState} from './rollupState';
import {listDerivedDayWrites, listPeriodWrites, splitWrites, type RollupWrite} from './rollupWrites';

type PendingWork = Required<Pick<RollupState, 'changedDates' | 'staleDates' | 'firstTimes'>>;

function hasPendingDates({changedDates, staleDates}: PendingWork): boolean {
  return changedDates.length + staleDates.length > 0;
}

/** Fails with a write conflict as soon as another writer has changed the state since `stateSnapshot`. */
async function commitWrites(
  {firestore, clock}: ServerContext,
  stateSnapshot: DocumentSnapshot<RollupState>,
  writes: readonly RollupWrite[],
  remainingWork: PendingWork & Pick<RollupState, 'savedVersions'>,
): Promise<void> {
  const batches = splitWrites(writes);
  const retryAt = hasPendingDates(remainingWork) ? clock.now() + ROLLUP_TIMEOUT_MS : null;
  let lastUpdateTime = stateSnapshot.updateTime;
  for (const batchWrites of batches) {
    const progress = batchWrites === batches.at(-1) && {...remainingWork, isRebuildRequested: false, retryAt};
    const batch = firestore.batch();
    batch.update(stateSnapshot.ref, {...progress, revision: FieldValue.increment(1)}, {lastUpdateTime});
    batchWrites.forEach(({ref, document}) => (document ? batch.set(ref, document) : batch.delete(ref)));
    lastUpdateTime = (await batch.commit())[0].writeTime;
  }
}

/** Returns the dates whose totals the readings of `changedDates` can move, however far away. */
function listAffectedDates(
  {assets}: RollupSite,
  daysByAssetId: RollupDays['daysByAssetId'],
  changedDates: readonly IsoDate[],
  previousFirstTimes: Record<string, EpochMs>,
  firstTimes: Record<string, EpochMs>,
): IsoDate[] {
  return assets.flatMap(asset => {
    const days = daysByAssetId.get(asset.id) ?? [];
    const ranges = changedDates.length > 0 ? listCounterReach(asset, days, changedDates) : [];
    // An asset that began earlier than was known has been silent, not absent, in between.
    if (firstTimes[asset.id] < previousFirstTimes[asset.id]) {
      ranges.push({start: firstTimes[asset.id], end: previousFirstTimes[asset.id]});
    }
    return ranges.flatMap(listUtcDates);
  });
}

async function rollUpDates(
  context: ServerContext,
  rollupSite: RollupSite,
  work: PendingWork,
): Promise<{writes: RollupWrite[]; remainingWork: PendingWork; correctedAssetIds: string[]}> {
  const {firestore, clock} = context;
  const {site, assets} = rollupSite;
  const address = {orgId: site.orgId, siteId: site.id};
  const now = clock.now();
  const chunk = selectChunk([...new Set([...work.changedDates, ...work.staleDates])].sort(), assets.length);
  const dates = listWrittenDates(chunk);
  const stored = await readRollupDays(firestore, rollupSite, dates);
  const {daysByAssetId} = stored;
  const {owners, firstTimes} = calculateSiteRollup({
    site,
    assets,
    daysByAssetId,
    firstTimes: work.firstTimes,
    dates,
  });
  const rollups = owners.map(rollup => ({...rollup, ...address}));

  const dayCorrections = listDayCorrections(rollups, stored);
  const energyCorrections = listEnergyCorrections(rollupSite, rollups, stored, {dates, dayCorrections}, now);
  await applyCorrections(context, [...dayCorrections, ...energyCorrections]);
  if (energyCorrections.length > 0) {
    const batch = firestore.batch();
    markSiteStale(context, batch, address);
    await batch.commit();
  }

  const writes = [
    ...(await listPeriodWrites(firestore, rollups, dates[0])),
    ...rollups.flatMap(rollup =>
      listDerivedDayWrites(firestore, rollup, stored.snapshotsByOwner.get(rollup.assetId) ?? [], dates),
    ),
  ];
  const chunkChanges = chunk.filter(date => work.changedDates.includes(date));
  const affectedDates = listAffectedDates(
    rollupSite,
    daysByAssetId,
    chunkChanges,
    work.firstTimes,
    firstTimes,
  );
  const tomorrow = addDays(getUtcDate(now), 1);
  const remainingWork = {
    changedDates: work.changedDates.filter(date => !chunk.includes(date)),
    staleDates: [...new Set([...work.staleDates, ...affectedDates])].filter(
      date => !dates.includes(date) && date <= tomorrow,
    ),
    firstTimes,
  };
  return {writes, remainingWork, correctedAssetIds: energyCorrections.map(({snapshot}) => snapshot.id)};
}

/** Returns the site once its days hold the samples of its assets' tails. It is null for a deleted site. */
async function readSavedSite(
  context: ServerContext,
  address: SiteAddress,
): Promise<{rollupSite: RollupSite | null; versions: SavedVersion[]}> {
  const rollupSite = await readRollupSite(context, address);
  const unsaved =
    rollupSite?.assetSnapshots.filter((_, index) => findUnsavedDate(rollupSite.assets[index])) ?? [];
  const versions = await saveTails(context, unsaved);
  return {rollupSite: unsaved.length > 0 ? await readRollupSite(context, address) : rollupSite, versions};
}

/**
 * Does the next bounded piece of a site's pending work, and tells whether more is left. It reads the state
 * before anything else, so that a commit that succeeds is based on the newest readings and settings.
 */
export async function rollUpChunk(context: ServerContext, address: SiteAddress): Promise<boolean> {
  const {firestore, clock} = context;
  const stateSnapshot = await getRollupStateRef(firestore, address).get();
  const state = stateSnapshot.data();
  if (state === undefined || state.retryAt === null) {
    return false;
  }
  const {rollupSite, versions} = await readSavedSite(context, address);
  if (rollupSite === null) {
    await stateSnapshot.ref.delete();
    return false;
  }
  const {changedDates = [], staleDates = [], firstTimes = {}, isRebuildRequested} = state;
  const storedDates = isRebuildRequested ? await listStoredDates(firestore, rollupSite) : [];
  const work: PendingWork = {
    changedDates: [...new Set([...changedDates, ...storedDates])],
    staleDates,
    firstTimes: isRebuildRequested ? {} : firstTimes,
  };
  const {writes, remainingWork, correctedAssetIds} = hasPendingDates(work)
    ? await rollUpDates(context, rollupSite, work)
    : {writes: [], remainingWork: work, correctedAssetIds: [] as string[]};
  const savedVersions = encodeSavedVersions(
    versions.filter(({assetId}) => !correctedAssetIds.includes(assetId)),
  );
  await commitWrites(context, stateSnapshot, writes, {...remainingWork, savedVersions});

  const yesterday = addDays(getUtcDate(clock.now()), -1);
  if (writes.some(({ref}) => ref.parent.id === 'readingDays' && ref.id >= yesterday)) {
    await markPortfolioStale(context, address);
  }
  if (writes.some(({ref}) => ref.parent.id === 'readingYears')) {
    const [firstDate] = [...work.changedDates, ...work.staleDates].sort();
    await markOutdatedReports(context, address, listWrittenDates([firstDate])[0]);
  }
  return hasPendingDates(remainingWork);
}
