import {createHash} from 'node:crypto';

import type {Transaction} from 'firebase-admin/firestore';

import {CommandError} from 'domain/commands/commandError';
import type {importCommands} from 'domain/commands/imports';
import {getPeriodRange} from 'domain/reports/periods';
import {getAssetCollection} from 'functions/src/collections';
import {readAsset} from 'functions/src/assets/readAsset';
import type {CommandHandlers, MemberCommandContext} from 'functions/src/commands/handler';
import {exportReadings} from 'functions/src/exports/exportReadings';
import {enqueueJob, getJobCollection} from 'functions/src/jobs/job';
import {deleteReadingsJob, type ReadingDeletion} from 'functions/src/readings/deleteReadings';
import {readSite} from 'functions/src/sites/readSite';
import {getTimezoneOffsets} from 'functions/src/sites/timezones';

import {getImportCollection} from './collections';
import {importFileJob} from './importFileJob';
import {readImportFile} from './readImportFile';
import {readUpload, type Upload} from './readUpload';
import {summariseImport} from './summariseImport';

function readOwnUpload(context: MemberCommandContext, id: string, assetId: string): Promise<Upload> {
  return readUpload(
    context,
    {id, assetId, orgId: context.orgId, userId: context.member.userId},
    context.clock.now(),
  );
}

/** Imports and deletions of one asset run one at a time, so that the later one decides. */
async function assertIdle(
  {firestore, orgId}: MemberCommandContext,
  transaction: Transaction,
  assetId: string,
): Promise<void> {
  const [imports, deletions] = await Promise.all([
    transaction.get(
      getImportCollection(firestore, orgId)
        .where('assetId', '==', assetId)
        .where('state', '==', 'running')
        .limit(1),
    ),
    transaction.get(getJobCollection(firestore).where('type', '==', deleteReadingsJob.type)),
  ]);
  if (!imports.empty) {
    throw new CommandError(
      'failed-precondition',
      'A file is still being imported into this asset. Try again when it’s done.',
    );
  }
  const deletedAssets = deletions.docs.map(job => (job.data().payload as ReadingDeletion).asset);
  if (deletedAssets.some(asset => asset.orgId === orgId && asset.id === assetId)) {
    throw new CommandError(
      'failed-precondition',
      'Readings of this asset are still being deleted. Try again in a moment.',
    );
  }
}

export const importCommandHandlers: CommandHandlers<typeof importCommands> = {
  async reviewImport(context, {importId, assetId, settings}) {
    const {bytes, target} = await readOwnUpload(context, importId, assetId);
    const file = readImportFile(bytes, settings, target);
    const {columns, rejections, ...description} = file;
    return {...description, preview: file.questions.length > 0 ? null : summariseImport(file, target)};
  },

  async startImport(context, {importId, assetId, fileName, settings}) {
    const {firestore, orgId, member} = context;
    const importRef = getImportCollection(firestore, orgId).doc(importId);
    const upload = readOwnUpload(context, importId, assetId);
    // A repeat after a lost reply may come when the file has been removed.
    const [importSnapshot] = await Promise.all([importRef.get(), upload.catch(() => null)]);
    if (importSnapshot.exists) {
      return null;
    }
    const {bytes, target} = await upload;

    const fileHash = createHash('sha256').update(bytes).digest('hex');
    return context.runOnce(async transaction => {
      const [{siteId, sourceId}] = await Promise.all([
        readAsset(context, transaction, assetId),
        assertIdle(context, transaction, assetId),
      ]);
      // Without a data source ID, an asset's readings would be taken for a sum of components.
      if (sourceId === '') {
        transaction.update(getAssetCollection(firestore, orgId).doc(assetId), {sourceId: assetId});
      }
      transaction.create(importRef, {
        id: importId,
        orgId,
        siteId,
        assetId,
        userId: member.userId,
        fileName,
        fileHash,
        settings,
        state: 'running',
        createdAt: target.now,
        storedUntil: null,
        progress: 0,
        summary: null,
        failureReason: null,
      });
      enqueueJob(context, transaction, importFileJob, {orgId, importId});
      return null;
    });
  },

  deleteReadings: (context, {assetId, ...dates}) =>
    context.runOnce(async transaction => {
      const {orgId, siteId} = await readAsset(context, transaction, assetId);
      const {timezone} = await readSite(context, transaction, siteId);
      await assertIdle(context, transaction, assetId);
      const now = context.clock.now();
      const {start, end} = getPeriodRange(getTimezoneOffsets(timezone, now), dates);
      // What arrives after the command stays, however late the job runs.
      const range = {start, end: Math.min(end, now + 1)};
      enqueueJob(context, transaction, deleteReadingsJob, {asset: {id: assetId, orgId, siteId}, range});
      return null;
    }),

  exportReadings,
};
