import {isDerivedParent} from 'domain/assets/tree';
import type {Asset} from 'domain/assets/types';
import {CommandError} from 'domain/commands/commandError';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {buildImportKey} from 'domain/imports/keys';
import type {FileImport} from 'domain/imports/types';
import type {EpochMs} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {readRollupSite, type RollupSite} from 'functions/src/rollups/readRollupInput';

import type {ImportTarget} from './detectColumns';

export interface Upload {
  bytes: Buffer;
  target: ImportTarget & {asset: Asset};
}

/** `siteId` saves a read where the caller knows it. */
type UploadAddress = Pick<FileImport, 'id' | 'orgId' | 'userId' | 'assetId'> & {siteId?: string};

async function readAssetSite(context: ServerContext, address: UploadAddress): Promise<RollupSite | null> {
  const {orgId, assetId} = address;
  const assetRef = getAssetCollection(context.firestore, orgId).doc(assetId);
  const siteId = address.siteId ?? (await assetRef.get()).data()?.siteId;
  return siteId === undefined ? null : readRollupSite(context, {orgId, siteId});
}

/** Returns an uploaded file and the asset that it is for, or refuses. `now` decides which rows lie in the future. */
export async function readUpload(
  context: ServerContext,
  address: UploadAddress,
  now: EpochMs,
): Promise<Upload> {
  const [stored, bytes] = await Promise.all([
    readAssetSite(context, address),
    context.mediaStore.read(buildImportKey(address)),
  ]);
  const asset = stored?.assets.find(({id}) => id === address.assetId);
  if (!asset || !stored) {
    throw new CommandError('not-found', 'This asset has been deleted.');
  }
  const {site, assets} = stored;
  if (isDerivedParent(asset, assets)) {
    throw new CommandError(
      'failed-precondition',
      `${asset.name} adds up its components. Import the file into one of them, or give it a data source ID.`,
    );
  }
  if (bytes === null) {
    throw new CommandError('not-found', 'The uploaded file has expired. Choose it again.');
  }
  return {
    bytes,
    target: {asset, flow: getFlowKind(asset, indexAssets(assets)), utcOffsets: site.utcOffsets, now},
  };
}
