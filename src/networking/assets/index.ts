import {
  doc,
  query,
  where,
  type CollectionReference,
  type DocumentData,
  type FirestoreDataConverter,
} from 'firebase/firestore';

import type {Asset} from 'domain/assets/types';
import {observeDocument, observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

/** Only a chart needs an asset's `tail`, and reads it with the days. The phone's cache is spared its bytes. */
const ASSET_CONVERTER: FirestoreDataConverter<DocumentData> = {
  toFirestore: (asset: DocumentData) => asset,
  fromFirestore(snapshot) {
    const {tail: _tail, ...asset} = snapshot.data();
    return asset;
  },
};

export function getAssetCollection(backend: OrganisationBackend): CollectionReference {
  return getOrganisationCollection(backend, 'assets').withConverter(ASSET_CONVERTER);
}

export function observeSiteAssets(
  backend: OrganisationBackend,
  siteId: string,
  observer: Observer<Asset[]>,
): Unsubscribe {
  return observeQuery(query(getAssetCollection(backend), where('siteId', '==', siteId)), observer);
}

export function observeAsset(
  backend: OrganisationBackend,
  assetId: string,
  observer: Observer<Asset | null>,
): Unsubscribe {
  return observeDocument(doc(getAssetCollection(backend), assetId), observer);
}
