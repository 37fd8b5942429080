import {restartCondition} from 'domain/alerts/rule';
import type {calibrationCommands} from 'domain/commands/calibration';
import {createAssetChange, removeAssetAlert, writeAssetChange} from 'functions/src/assets/assetUpdate';
import {readAsset} from 'functions/src/assets/readAsset';
import {getAssetCollection} from 'functions/src/collections';
import type {CommandHandlers} from 'functions/src/commands/handler';
import {runSiteChange} from 'functions/src/sites/runSiteChange';

export const calibrationCommandHandlers: CommandHandlers<typeof calibrationCommands> = {
  resetCalibration: (context, {assetId}) =>
    runSiteChange(context, async transaction => {
      const now = context.clock.now();
      const change = createAssetChange(await readAsset(context, transaction, assetId));
      const {asset} = change;
      for (const {key, kind} of asset.unresolvedAlerts) {
        if (kind === 'deviation' || kind === 'degradation') {
          removeAssetAlert(change, key, {resolution: 'withdrawn', resolvedAt: now});
          asset.monitoring = restartCondition(asset.monitoring, {kind, ruleId: key}, now);
        }
      }
      writeAssetChange(context, transaction, change);
      transaction.update(getAssetCollection(context.firestore, context.orgId).doc(assetId), {
        calibration: null,
        calibrationResetAt: now,
      });
      return asset.siteId;
    }),
};
