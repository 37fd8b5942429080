import {isDerivedParent} from 'domain/assets/tree';
import type {Asset} from 'domain/assets/types';
import {CommandError} from 'domain/commands/commandError';
import {getFlowKind, indexAssets} from 'domain/energy/flowTree';
import {buildImportKey} from 'domain/imports/keys';
import type {FileImport} from 'domain/imports/types';
import type {EpochMs} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {readRollupSite} from 'functions/src/rollups/readRollupInput';

import type {ImportTarget} from './detectColumns';

export interface Upload {
  bytes: Buffer;
  target: ImportTarget & {asset: Asset};
}

/** Returns an uploaded file and the asset that it is for, or refuses. `now` decides which rows lie in the future. */
export async function readUpload(
  context: ServerContext,
  address: Pick<FileImport, 'id' | 'orgId' | 'userId' | 'assetId'>,
  now: EpochMs,
): Promise<Upload> {
  const asset = (
    await getAssetCollection(context.firestore, address.orgId).doc(address.assetId).get()
  ).data();
  const stored = asset && (await readRollupSite(context, asset));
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
  const bytes = await context.mediaStore.read(buildImportKey(address));
  if (bytes === null) {
    throw new CommandError('not-found', 'The uploaded file has expired. Choose it again.');
  }
  return {
    bytes,
    target: {asset, flow: getFlowKind(asset, indexAssets(assets)), utcOffsets: site.utcOffsets, now},
  };
}
