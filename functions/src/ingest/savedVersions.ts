import {Timestamp} from 'firebase-admin/firestore';

import type {CachedAsset} from './siteCache';

/** The update times of an asset around a commit that changed nothing of it but to mark its tail as saved. */
export interface SavedVersion {
  assetId: string;
  before: Timestamp;
  after: Timestamp;
}

type EncodedTime = [seconds: number, nanoseconds: number];
type EncodedVersion = [assetId: string, before: EncodedTime, after: EncodedTime];

function encodeTime({seconds, nanoseconds}: Timestamp): EncodedTime {
  return [seconds, nanoseconds];
}

/** One text, because every cached request of the site reads it, and few need its content. */
export function encodeSavedVersions(versions: readonly SavedVersion[]): string {
  return JSON.stringify(
    versions.map(({assetId, before, after}): EncodedVersion => [
      assetId,
      encodeTime(before),
      encodeTime(after),
    ]),
  );
}

/** Returns those of `cachedAssets` whose version a rollup has saved, as it left them. */
export function applySavedVersions(
  cachedAssets: readonly CachedAsset[],
  encodedVersions: string,
): CachedAsset[] {
  const versions: EncodedVersion[] = JSON.parse(encodedVersions);
  const timesById = new Map(versions.map(([assetId, ...times]) => [assetId, times]));
  return cachedAssets.flatMap(({asset, updateTime}) => {
    const [before, after] = timesById.get(asset.id) ?? [];
    return asset.tail && before && after && updateTime.isEqual(new Timestamp(...before))
      ? {asset: {...asset, tail: {...asset.tail, unsavedFrom: null}}, updateTime: new Timestamp(...after)}
      : [];
  });
}
