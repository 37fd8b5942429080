import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
} from 'firebase-admin/firestore';

import {joinTail} from 'domain/readings/dayTail';
import type {ReadingDay, SeriesOwner} from 'domain/readings/readingDay';
import type {RollupDocument} from 'domain/rollups/rollupDocument';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';

function getOwnerRef(firestore: Firestore, {orgId, siteId, assetId}: SeriesOwner): DocumentReference {
  return assetId === null
    ? getSiteCollection(firestore, orgId).doc(siteId)
    : getAssetCollection(firestore, orgId).doc(assetId);
}

const DAY_CONVERTER: FirestoreDataConverter<ReadingDay> = {
  toFirestore: (day: DocumentData) => day,
  fromFirestore: snapshot => joinTail(snapshot.data() as ReadingDay),
};

/** A snapshot's `data()` is the whole day, with its tail joined. */
export function getReadingDayCollection(
  firestore: Firestore,
  owner: SeriesOwner,
): CollectionReference<ReadingDay> {
  return getOwnerRef(firestore, owner).collection('readingDays').withConverter(DAY_CONVERTER);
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
