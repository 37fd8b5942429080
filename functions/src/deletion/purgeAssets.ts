import type {Transaction} from 'firebase-admin/firestore';

import {purgeAssetAlerts} from 'functions/src/alerts/purgeAlerts';
import {unmapAssetChannels} from 'functions/src/channels/commands';
import {getAssetCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {purgeAssetImports} from 'functions/src/imports/collections';
import {DURABLE_ATTEMPT_COUNT, enqueueJob, type JobDefinition} from 'functions/src/jobs/job';
import {purgeNotebook} from 'functions/src/notebooks/purgeNotebook';

const ASSETS_PER_JOB = 20;

export interface DeletedAsset {
  orgId: string;
  siteId: string;
  assetId: string;
}

interface DeletedAssets extends Omit<DeletedAsset, 'assetId'> {
  assetIds: string[];
}

/** What goes with an asset, in running order. Each step may be repeated. Visits stay. */
const PURGE_STEPS: ((context: ServerContext, asset: DeletedAsset) => Promise<unknown>)[] = [
  purgeAssetAlerts,
  purgeAssetImports,
  unmapAssetChannels,
  purgeNotebook,
  ({firestore}, {orgId, assetId}) =>
    firestore.recursiveDelete(getAssetCollection(firestore, orgId).doc(assetId)),
];

export const purgeAssetsJob: JobDefinition<DeletedAssets> = {
  type: 'purgeAssets',
  maxAttemptCount: DURABLE_ATTEMPT_COUNT,
  async run(context, {orgId, siteId, assetIds}) {
    for (const assetId of assetIds) {
      for (const runStep of PURGE_STEPS) {
        await runStep(context, {orgId, siteId, assetId});
      }
    }
  },
};

/** Deletes the asset documents in `transaction`, and enqueues the removal of what belongs to them. */
export function deleteAssets(
  context: ServerContext,
  transaction: Transaction,
  {orgId, siteId, assetIds}: DeletedAssets,
): void {
  for (const assetId of assetIds) {
    transaction.delete(getAssetCollection(context.firestore, orgId).doc(assetId));
  }
  for (let start = 0; start < assetIds.length; start += ASSETS_PER_JOB) {
    const jobAssetIds = assetIds.slice(start, start + ASSETS_PER_JOB);
    enqueueJob(context, transaction, purgeAssetsJob, {orgId, siteId, assetIds: jobAssetIds});
  }
}
