import {query, where} from 'firebase/firestore';

import type {IngestKey} from 'domain/ingest/types';
import {observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

export function observeSiteKeys(
  backend: OrganisationBackend,
  siteId: string,
  observer: Observer<IngestKey[]>,
): Unsubscribe {
  const keys = getOrganisationCollection(backend, 'ingestKeys');
  return observeQuery(query(keys, where('siteId', '==', siteId)), observer);
}
