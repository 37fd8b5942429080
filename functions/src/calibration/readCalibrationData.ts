import type {Firestore} from 'firebase-admin/firestore';

import type {Alert} from 'domain/alerts/alert';
import type {Asset} from 'domain/assets/types';
import {buildCalibrationSamples, type CalibrationSample} from 'domain/models/calibrationSamples';
import type {Site} from 'domain/sites/types';
import {DAY_MS, floorTime, type EpochMs, type TimeRange} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {getAssetOwner, readSeries} from 'functions/src/readings/readDays';
import type {RollupSite} from 'functions/src/rollups/readRollupInput';

/** Bounds the readings that are in memory at once. */
const MAX_ASSET_DAY_COUNT = 200;

/** Returns the samples of each of `targets` within `range`, in the order of `targets`. */
export async function readCalibrationSamples(
  firestore: Firestore,
  {site, assets}: RollupSite,
  targets: readonly Asset[],
  range: TimeRange,
): Promise<CalibrationSample[][]> {
  const sliceMs = Math.max(1, Math.floor(MAX_ASSET_DAY_COUNT / assets.length)) * DAY_MS;
  const reportingAssets = assets.filter(({lastSeenAt}) => lastSeenAt !== null && lastSeenAt >= range.start);
  const slicesByTarget = targets.map((): CalibrationSample[][] => []);
  for (let start = floorTime(range.start, DAY_MS); start < range.end; start += sliceMs) {
    const slice = {start: Math.max(start, range.start), end: Math.min(start + sliceMs, range.end)};
    const seriesByAssetId = Object.fromEntries(
      await Promise.all(
        reportingAssets.map(
          async asset => [asset.id, await readSeries(firestore, getAssetOwner(asset), slice)] as const,
        ),
      ),
    );
    targets.forEach((asset, index) => {
      const power = seriesByAssetId[asset.id]?.power_kw ?? seriesByAssetId[asset.id]?.consumption_kw;
      const context = {asset, site, readings: {assets, seriesByAssetId}};
      slicesByTarget[index].push(power ? buildCalibrationSamples(context, power) : []);
    });
  }
  return slicesByTarget.map(slices => slices.flat());
}

/** Returns the site's alerts that are unresolved, or were resolved at or after `since`. */
export async function readRecentAlerts(firestore: Firestore, site: Site, since: EpochMs): Promise<Alert[]> {
  const siteAlerts = getAlertCollection(firestore, site.orgId).where('siteId', '==', site.id);
  // In this order, an alert that is resolved between the two reads is in both results, not in neither.
  const unresolved = await siteAlerts.where('isResolved', '==', false).get();
  const resolved = await siteAlerts.where('resolvedAt', '>=', since).get();
  return [...unresolved.docs, ...resolved.docs].map(snapshot => snapshot.data());
}
