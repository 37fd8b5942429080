import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';

import type {ReadingDay, SeriesOwner} from 'domain/readings/readingDay';
import type {RollupDocument} from 'domain/rollups/rollupDocument';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';

function getOwnerRef(firestore: Firestore, {orgId, siteId, assetId}: SeriesOwner): DocumentReference {
  return assetId === null
    ? getSiteCollection(firestore, orgId).doc(siteId)
    : getAssetCollection(firestore, orgId).doc(assetId);
}

export function getReadingDayCollection(
  firestore: Firestore,
  owner: SeriesOwner,
): CollectionReference<ReadingDay> {
  return getOwnerRef(firestore, owner).collection('readingDays') as CollectionReference<ReadingDay>;
}

export function getReadingMonthCollection(
  firestore: Firestore,
  owner: SeriesOwner,
): CollectionReference<RollupDocument> {
  return getOwnerRef(firestore, owner).collection('readingMonths') as CollectionReference<RollupDocument>;
}

export function getReadingYearCollection(
  firestore: Firestore,
  owner: SeriesOwner,
): CollectionReference<RollupDocument> {
  return getOwnerRef(firestore, owner).collection('readingYears') as CollectionReference<RollupDocument>;
}
