import {CALIBRATION_WINDOW_MS} from 'domain/models/calibration';
import {STORED_METRICS, type Metric} from 'domain/readings/metrics';
import {isInRange} from 'domain/readings/series';
import type {TimeRange} from 'domain/time';
import {scheduleCalibration} from 'functions/src/calibration/schedule';
import {getAssetCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {DURABLE_ATTEMPT_COUNT, type JobDefinition} from 'functions/src/jobs/job';
import {requestSiteRollup} from 'functions/src/rollups/rollupState';
import {refreshSiteSummary} from 'functions/src/sites/refreshSiteSummary';

import {removeSamples, type AssetAddress} from './removeSamples';

/** Deletes the readings of `asset` within `range`, and brings what derives from them up to date. */
export async function deleteReadingRange(
  context: ServerContext,
  asset: AssetAddress,
  range: TimeRange,
  metrics: readonly Metric[] = STORED_METRICS,
): Promise<void> {
  const {firestore, clock} = context;
  await removeSamples(context, asset, {
    range,
    selectTimes: (metric, {times}) => times.filter(ts => metrics.includes(metric) && isInRange(range, ts)),
    removesMeterReplacements: true,
  });
  const assetRef = getAssetCollection(firestore, asset.orgId).doc(asset.id);
  if (!(await assetRef.get()).exists) {
    return;
  }
  const batch = firestore.batch();
  // The time at which the asset's history begins may have moved, and only a rebuild finds it again.
  requestSiteRollup(context, batch, asset);
  if (range.end > clock.now() - CALIBRATION_WINDOW_MS) {
    batch.update(assetRef, {calibration: null});
    scheduleCalibration(context, batch, asset);
  }
  await batch.commit();
  await refreshSiteSummary(context, {orgId: asset.orgId, siteId: asset.siteId});
}

export interface ReadingDeletion {
  asset: AssetAddress;
  range: TimeRange;
}

export const deleteReadingsJob: JobDefinition<ReadingDeletion> = {
  type: 'deleteReadings',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  run: (context, {asset, range}) => deleteReadingRange(context, asset, range),
};
