import type {Firestore} from 'firebase-admin/firestore';

import type {Alert} from 'domain/alerts/alert';
import type {Asset} from 'domain/assets/types';
import {isCounterOnly, listStoredCounterWindows} from 'domain/energy/counterPower';
import {buildCalibrationSamples, type CalibrationSample} from 'domain/models/calibrationSamples';
import {
  createSiteReadings,
  isCurtailmentInput,
  listModelSources,
  type SiteReadings,
} from 'domain/models/inputs';
import {estimateMidpointPower} from 'domain/models/windowExpectation';
import type {Series, SeriesByMetric} from 'domain/readings/metrics';
import type {Site} from 'domain/sites/types';
import {DAY_MS, floorTime, type EpochMs, type TimeRange} from 'domain/time';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {getAssetOwner, readSeries} from 'functions/src/readings/readDays';
import type {RollupSite} from 'functions/src/rollups/readRollupInput';

/** Bounds the readings that are in memory at once. */
const MAX_ASSET_DAY_COUNT = 200;

const EMPTY_SERIES: Series = {times: [], values: []};

/** Returns an empty series for each metric that an asset has reported since `start`. */
function listReportedSeries({latestSamples}: Asset, start: EpochMs): SeriesByMetric {
  const reportedSamples = Object.entries(latestSamples).filter(([, {ts}]) => ts >= start);
  return Object.fromEntries(reportedSamples.map(([metric]) => [metric, EMPTY_SERIES]));
}

/** Returns `targets` and what their models read, so that a job's reads do not grow with its site. */
function listNeededAssets(
  {site, assets}: RollupSite,
  targets: readonly Asset[],
  readings: SiteReadings,
): Asset[] {
  const ids = new Set(
    targets.flatMap(asset => [asset, ...listModelSources(asset, readings)]).map(({id}) => id),
  );
  const hasGridMeter = assets.some(({meterRole}) => meterRole === 'grid');
  return assets.filter(asset => ids.has(asset.id) || isCurtailmentInput(site, asset, hasGridMeter));
}

function getPowerSeries(
  context: {asset: Asset; site: Site; readings: SiteReadings},
  series: SeriesByMetric,
): Series | undefined {
  const {asset, site} = context;
  return isCounterOnly(asset) && series.energy_kwh
    ? estimateMidpointPower(context, listStoredCounterWindows(asset, site.utcOffsets, series.energy_kwh))
    : (series.power_kw ?? series.consumption_kw);
}

/** Returns the samples of each of `targets` within `range`, in the order of `targets`. */
export async function readCalibrationSamples(
  firestore: Firestore,
  rollupSite: RollupSite,
  targets: readonly Asset[],
  range: TimeRange,
): Promise<CalibrationSample[][]> {
  const {site, assets} = rollupSite;
  // The assets that are not read stay in the selection of peers, which is then the same as at ingest.
  const emptySeries = Object.fromEntries(
    assets.map(asset => [asset.id, listReportedSeries(asset, range.start)]),
  );
  const neededAssets = listNeededAssets(rollupSite, targets, createSiteReadings(assets, emptySeries));
  const sliceMs = Math.max(1, Math.floor(MAX_ASSET_DAY_COUNT / neededAssets.length)) * DAY_MS;
  const slicesByTarget = targets.map((): CalibrationSample[][] => []);
  for (let start = floorTime(range.start, DAY_MS); start < range.end; start += sliceMs) {
    const slice = {start: Math.max(start, range.start), end: Math.min(start + sliceMs, range.end)};
    const seriesByAssetId = {...emptySeries};
    const storedSeries = await Promise.all(
      neededAssets.map(asset => readSeries(firestore, getAssetOwner(asset), slice)),
    );
    neededAssets.forEach(
      ({id}, index) => (seriesByAssetId[id] = {...emptySeries[id], ...storedSeries[index]}),
    );
    const readings = createSiteReadings(assets, seriesByAssetId);
    targets.forEach((asset, index) => {
      const context = {asset, site, readings};
      const power = getPowerSeries(context, storedSeries[neededAssets.indexOf(asset)]);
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
