import type {Alert} from 'domain/alerts/alert';
import {listAncestors} from 'domain/assets/tree';
import type {Asset} from 'domain/assets/types';
import {CALIBRATION_WINDOW_MS, fitCalibration} from 'domain/models/calibration';
import {createPowerModel} from 'domain/models/expectedSeries';
import {hasModelChanged} from 'domain/models/settings';
import type {Calibration} from 'domain/models/types';
import type {TimeRange} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import type {JobDefinition} from 'functions/src/jobs/job';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {getAssetOwner} from 'functions/src/readings/readDays';
import {readRollupSite} from 'functions/src/rollups/readRollupInput';
import {requestSiteRollup} from 'functions/src/rollups/rollupState';
import {retryOnConflict} from 'functions/src/retryOnConflict';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import {updateDegradationAlert} from './degradationAlert';
import {readCalibrationSamples, readRecentAlerts} from './readCalibrationData';

const CALIBRATION_PARTS = ['weather', 'peers', 'profileKw'] as const;

/** An alert on a parent casts doubt on its parts too. */
function listAlertPeriods(asset: Asset, siteAssets: readonly Asset[], alerts: readonly Alert[]): TimeRange[] {
  // A reset declares the present output normal, although the nameplate may still raise an alert on it.
  const isRelearning =
    asset.calibrationResetAt !== null && !asset.calibration?.weather && !asset.calibration?.peers;
  const assetIds = [asset, ...listAncestors(asset, siteAssets)].map(({id}) => id);
  return alerts
    .filter(
      ({assetId, kind}) =>
        assetId !== null && assetIds.includes(assetId) && !(isRelearning && kind === 'deviation'),
    )
    .map(({startedAt, resolvedAt}) => ({start: startedAt, end: resolvedAt ?? Infinity}));
}

/** Stores the fit unless `asset` has been reset, re-rated or deleted since it was read. */
async function saveCalibration(
  context: ServerContext,
  asset: Asset,
  calibration: Calibration,
): Promise<void> {
  const {firestore} = context;
  // Until a first fit, the asset's history holds only the nameplate's expectation, which the rollup replaces.
  const hasFirstFit = CALIBRATION_PARTS.some(part => calibration[part] && !asset.calibration?.[part]);
  const days = hasFirstFit
    ? (await getReadingDayCollection(firestore, getAssetOwner(asset)).select().get()).docs
    : [];
  await retryOnConflict(async () => {
    const snapshot = await getAssetCollection(firestore, asset.orgId).doc(asset.id).get();
    const current = snapshot.data();
    if (
      current === undefined ||
      current.calibrationResetAt !== asset.calibrationResetAt ||
      hasModelChanged(asset, current)
    ) {
      return;
    }
    const batch = firestore.batch();
    batch.update(snapshot.ref, {calibration}, {lastUpdateTime: snapshot.updateTime});
    if (hasFirstFit) {
      requestSiteRollup(
        context,
        batch,
        asset,
        days.map(({id}) => id),
      );
    }
    await batch.commit();
  });
}

export const calibrateAssetsJob: JobDefinition<SiteAddress & {assetIds: string[]}> = {
  type: 'calibrateAssets',
  maxAttemptCount: 3,
  async run(context, {assetIds, ...address}) {
    const stored = await readRollupSite(context, address);
    if (stored === null) {
      return;
    }
    const {site, assets} = stored;
    const now = context.clock.now();
    const range = {start: now - CALIBRATION_WINDOW_MS, end: now};
    const targets = assets.filter(({id}) => assetIds.includes(id));
    const alerts = await readRecentAlerts(context.firestore, site, range.start);
    const samplesByTarget = await readCalibrationSamples(context.firestore, stored, targets, range);

    for (const [index, asset] of targets.entries()) {
      const calibration = fitCalibration(
        createPowerModel({asset, site, calibration: asset.calibration}, assets),
        {
          samples: samplesByTarget[index].filter(({ts}) => ts >= (asset.calibrationResetAt ?? range.start)),
          alertPeriods: listAlertPeriods(asset, assets, alerts),
          now,
        },
      );
      if (calibration !== null && calibration !== asset.calibration) {
        await saveCalibration(context, asset, calibration);
      }
      await updateDegradationAlert(context, {site, siteAssets: assets}, asset, alerts);
    }
  },
};
