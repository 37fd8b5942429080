import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {CALIBRATION_WINDOW_MS} from 'domain/models/calibration';
import type {ServerContext} from 'functions/src/context';
import {enqueueJob} from 'functions/src/jobs/job';
import {readRollupSite} from 'functions/src/rollups/readRollupInput';
import {isWriteConflict} from 'functions/src/writeConflict';

import {calibrateAssetsJob} from './calibrateAssets';
import {getNextNightTime, getScheduleCollection, type CalibrationSchedule} from './schedule';

/** Sites beyond this many wait for the next minute. */
const DUE_PAGE_SIZE = 100;
/** Bounds the memory of one job. */
const MAX_JOB_ASSET_COUNT = 10;

async function startCalibration(
  context: ServerContext,
  schedule: QueryDocumentSnapshot<CalibrationSchedule>,
): Promise<void> {
  const {orgId, siteId} = schedule.data();
  const now = context.clock.now();
  const stored = await readRollupSite(context, {orgId, siteId});
  const precondition = {lastUpdateTime: schedule.updateTime};
  const batch = context.firestore.batch();
  if (stored === null) {
    batch.delete(schedule.ref, precondition);
  } else {
    batch.update(schedule.ref, {dueAt: getNextNightTime(stored.site.utcOffsets, now)}, precondition);
    const assetIds = stored.assets
      .filter(({lastSeenAt}) => lastSeenAt !== null && lastSeenAt > now - CALIBRATION_WINDOW_MS)
      .map(({id}) => id);
    for (let start = 0; start < assetIds.length; start += MAX_JOB_ASSET_COUNT) {
      enqueueJob(context, batch, calibrateAssetsJob, {
        orgId,
        siteId,
        assetIds: assetIds.slice(start, start + MAX_JOB_ASSET_COUNT),
      });
    }
  }
  try {
    await batch.commit();
  } catch (error) {
    // Another run has started this calibration, or a backfill has postponed it.
    if (!isWriteConflict(error)) {
      throw error;
    }
  }
}

/** Enqueues the calibration jobs of each site that is due, and moves its schedule to the next night. */
export async function startDueCalibrations(context: ServerContext): Promise<void> {
  const {docs} = await getScheduleCollection(context.firestore)
    .where('dueAt', '<=', context.clock.now())
    .limit(DUE_PAGE_SIZE)
    .get();
  await Promise.all(docs.map(schedule => startCalibration(context, schedule)));
}
