import type {Asset} from 'domain/assets/types';
import {calculateAlertResponse} from 'domain/reports/responseTimes';
import type {Visit} from 'domain/visits/types';
import {getAlertCollection} from 'functions/src/alerts/collections';
import type {ServerContext} from 'functions/src/context';
import {getLogEntryCollection, getMediaCollection} from 'functions/src/logbook/collections';
import {getSnapshotCollection} from 'functions/src/notebooks/collections';
import {readRollupSite} from 'functions/src/rollups/readRollupInput';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import {getVisitCollection} from 'functions/src/visits/collections';

import {mapInBatches} from './mapInBatches';
import {isEmbeddableImage} from './pdf/images';
import type {ServiceVisit, VisitPhoto} from './pdf/sections/serviceVisits';
import type {IdentityChange, ServiceHistory} from './pdf/serviceRecord';

/** Keeps a record small enough to e-mail to a manufacturer. */
const MAX_PHOTO_BYTES = 18_000_000;

interface PhotoFile extends Omit<VisitPhoto, 'imageBytes'> {
  storageKey: string;
  sizeBytes: number;
  isPhoto: boolean;
}

/** Viewers read the record, so of a snapshot only these two sections may leave this function. */
async function readChanges({firestore}: ServerContext, {id, orgId}: Asset): Promise<IdentityChange[]> {
  const {docs} = await getSnapshotCollection(firestore, orgId)
    .where('assetId', '==', id)
    .orderBy('takenAt', 'desc')
    .get();
  return docs.toReversed().flatMap(snapshot => {
    const {editedAt, authorName, changes} = snapshot.data();
    return changes.flatMap(({section, before, after}) =>
      section === 'serial' || section === 'firmware'
        ? {changedAt: editedAt, authorName, field: section, before, after}
        : [],
    );
  });
}

/** Returns the uploaded files of the entries that concern the asset or the visit as a whole, oldest first. */
async function listVisitFiles(
  {firestore}: ServerContext,
  {id: visitId, orgId}: Visit,
  assetId: string,
): Promise<PhotoFile[]> {
  const [entries, media] = await Promise.all([
    getLogEntryCollection(firestore, orgId, visitId).orderBy('createdAt').get(),
    getMediaCollection(firestore, orgId, visitId).orderBy('index').get(),
  ]);
  const uploads = media.docs.map(file => file.data()).filter(({uploaded}) => uploaded);
  return entries.docs
    .map(entry => entry.data())
    .filter(entry => (entry.assetId ?? assetId) === assetId)
    .flatMap(({id, createdAt, text}) =>
      uploads
        .filter(({logEntryId}) => logEntryId === id)
        .map(({storageKey, sizeBytes, kind}) => ({
          storageKey,
          sizeBytes,
          isPhoto: kind === 'photo',
          loggedAt: createdAt,
          caption: text,
        })),
    );
}

/** The photos of the first `visits` take precedence when not all fit. */
async function readServiceVisits(
  context: ServerContext,
  visits: readonly Visit[],
  assetId: string,
  onProgress: (doneRatio: number) => Promise<unknown>,
): Promise<ServiceVisit[]> {
  const fileLists = await mapInBatches(visits, visit => listVisitFiles(context, visit, assetId));
  let freeBytes = MAX_PHOTO_BYTES;
  const selections = visits.map((visit, index) => {
    const files = fileLists[index].filter(({isPhoto, sizeBytes}) => {
      const isSelected = isPhoto && sizeBytes <= freeBytes;
      freeBytes -= isSelected ? sizeBytes : 0;
      return isSelected;
    });
    return {visit, files, fileCount: fileLists[index].length};
  });
  const readPhoto = async ({storageKey, loggedAt, caption}: PhotoFile): Promise<VisitPhoto[]> => {
    const [info, imageBytes] = await Promise.all([
      context.mediaStore.getInfo(storageKey),
      context.mediaStore.read(storageKey),
    ]);
    return imageBytes && isEmbeddableImage(info?.contentType, imageBytes)
      ? [{imageBytes, loggedAt, caption}]
      : [];
  };
  return mapInBatches(
    selections,
    async ({visit, files, fileCount}) => {
      const photos = (await mapInBatches(files, readPhoto)).flat();
      return {visit, photos, omittedFileCount: fileCount - photos.length};
    },
    onProgress,
  );
}

/** Returns null for a deleted asset. */
export async function readServiceHistory(
  context: ServerContext,
  address: SiteAddress,
  assetId: string,
  onProgress: (doneRatio: number) => Promise<unknown>,
): Promise<ServiceHistory | null> {
  const {firestore} = context;
  const stored = await readRollupSite(context, address);
  const asset = stored?.assets.find(({id}) => id === assetId);
  if (!stored || !asset) {
    return null;
  }
  const [changes, alertSnapshots, visitSnapshots] = await Promise.all([
    readChanges(context, asset),
    getAlertCollection(firestore, asset.orgId)
      .where('assetId', '==', assetId)
      .orderBy('openedAt', 'desc')
      .get(),
    getVisitCollection(firestore, asset.orgId)
      .where('assetIds', 'array-contains', assetId)
      .orderBy('checkInAt', 'desc')
      .get(),
  ]);
  const latestVisits = visitSnapshots.docs.map(visit => visit.data());
  const verifiedVisits = latestVisits.filter(({verification}) => verification?.isVerified);
  const visits = latestVisits.toReversed();
  return {
    site: stored.site,
    asset,
    parentName: stored.assets.find(({id}) => id === asset.parentId)?.name ?? null,
    changes,
    alerts: alertSnapshots.docs.map(alert => calculateAlertResponse(alert.data(), visits)).reverse(),
    visits: (await readServiceVisits(context, verifiedVisits, assetId, onProgress)).reverse(),
    unverifiedVisitCount: visits.length - verifiedVisits.length,
  };
}
