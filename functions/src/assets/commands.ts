import {buildAsset} from 'domain/assets/buildAsset';
import type {assetCommands} from 'domain/commands/assets';
import {CommandError} from 'domain/commands/commandError';
import {hasModelChanged} from 'domain/models/settings';
import {doesAssetChangeAffectRollups} from 'domain/rollups/settings';
import {updateBuiltInRules} from 'functions/src/alerts/assetRules';
import {scheduleCalibration} from 'functions/src/calibration/schedule';
import {getAssetCollection} from 'functions/src/collections';
import type {CommandHandlers} from 'functions/src/commands/handler';
import {deleteAssets} from 'functions/src/deletion/purgeAssets';
import {recordAssetEdit} from 'functions/src/notebooks/snapshots';
import {requestSiteRollup} from 'functions/src/rollups/rollupState';
import {markFieldDataChanged} from 'functions/src/sites/fieldDataRevision';
import {readSite} from 'functions/src/sites/readSite';
import {runSiteChange} from 'functions/src/sites/runSiteChange';

import {assertUnusedSourceId, assertValidParent, readSubtreeLevels} from './assetTree';
import {createAssetChange, writeAssetChange} from './assetUpdate';
import {readAsset} from './readAsset';

export const assetCommandHandlers: CommandHandlers<typeof assetCommands> = {
  createAsset: (context, {assetId, siteId, ...settings}) =>
    runSiteChange(context, async transaction => {
      const {firestore, clock, orgId} = context;
      const assets = getAssetCollection(firestore, orgId);
      const asset = buildAsset({id: assetId, orgId, siteId, createdAt: clock.now()}, settings);
      await readSite(context, transaction, siteId);
      if ((await transaction.get(assets.doc(assetId))).exists) {
        throw new CommandError('already-exists', 'This asset is already saved.', 'assetId');
      }
      await assertValidParent({assets, transaction}, asset, 1);
      await assertUnusedSourceId({assets, transaction}, asset);
      const change = createAssetChange(asset);
      updateBuiltInRules({context, transaction, change}, null);
      transaction.create(assets.doc(assetId), change.asset);
      markFieldDataChanged(context, transaction, asset);
      return siteId;
    }),

  updateAsset: (context, {assetId, ...settings}) =>
    runSiteChange(context, async transaction => {
      const assets = getAssetCollection(context.firestore, context.orgId);
      const previousAsset = await readAsset(context, transaction, assetId);
      const asset = {...previousAsset, ...settings};
      if (asset.parentId !== previousAsset.parentId) {
        const levels = await readSubtreeLevels({assets, transaction}, assetId);
        await assertValidParent({assets, transaction}, asset, levels.length);
      }
      if (asset.sourceId !== previousAsset.sourceId) {
        await assertUnusedSourceId({assets, transaction}, asset);
      }
      await recordAssetEdit(context, transaction, previousAsset, asset);
      transaction.update(assets.doc(assetId), settings);
      markFieldDataChanged(context, transaction, asset);
      if (asset.type !== previousAsset.type) {
        const change = createAssetChange(asset);
        updateBuiltInRules({context, transaction, change}, previousAsset.type);
        writeAssetChange(context, transaction, change);
      }
      if (hasModelChanged(previousAsset, asset)) {
        transaction.update(assets.doc(assetId), {calibration: null});
        scheduleCalibration(context, transaction, asset);
      }
      if (doesAssetChangeAffectRollups(previousAsset, asset)) {
        requestSiteRollup(context, transaction, asset);
      }
      return asset.siteId;
    }),

  deleteAsset: (context, {assetId}) =>
    runSiteChange(context, async transaction => {
      const {firestore, orgId} = context;
      const {siteId} = await readAsset(context, transaction, assetId);
      const levels = await readSubtreeLevels(
        {assets: getAssetCollection(firestore, orgId), transaction},
        assetId,
      );
      deleteAssets(context, transaction, {orgId, siteId, assetIds: levels.flat()});
      markFieldDataChanged(context, transaction, {orgId, siteId});
      requestSiteRollup(context, transaction, {orgId, siteId});
      return siteId;
    }),
};
