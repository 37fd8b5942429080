import {doc} from 'firebase/firestore';

import type {Site} from 'domain/sites/types';
import {observeDocument, observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

export function observeSites(backend: OrganisationBackend, observer: Observer<Site[]>): Unsubscribe {
  return observeQuery(getOrganisationCollection(backend, 'sites'), observer);
}

export function observeSite(
  backend: OrganisationBackend,
  siteId: string,
  observer: Observer<Site | null>,
): Unsubscribe {
  return observeDocument(doc(getOrganisationCollection(backend, 'sites'), siteId), observer);
}
