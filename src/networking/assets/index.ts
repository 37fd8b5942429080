import {doc, query, where} from 'firebase/firestore';

import type {Asset} from 'domain/assets/types';
import {observeDocument, observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

export function observeSiteAssets(
  backend: OrganisationBackend,
  siteId: string,
  observer: Observer<Asset[]>,
): Unsubscribe {
  return observeQuery(
    query(getOrganisationCollection(backend, 'assets'), where('siteId', '==', siteId)),
    observer,
  );
}

export function observeAsset(
  backend: OrganisationBackend,
  assetId: string,
  observer: Observer<Asset | null>,
): Unsubscribe {
  return observeDocument(doc(getOrganisationCollection(backend, 'assets'), assetId), observer);
}
