import {doc, limit, orderBy, query, where} from 'firebase/firestore';

import type {FileImport} from 'domain/imports/types';
import {observeDocument, observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

const RECENT_IMPORT_COUNT = 5;

export function observeRecentImports(
  backend: OrganisationBackend,
  siteId: string,
  observer: Observer<FileImport[]>,
): Unsubscribe {
  const imports = getOrganisationCollection(backend, 'imports');
  return observeQuery(
    query(imports, where('siteId', '==', siteId), orderBy('createdAt', 'desc'), limit(RECENT_IMPORT_COUNT)),
    observer,
  );
}

export function observeImport(
  backend: OrganisationBackend,
  importId: string,
  observer: Observer<FileImport | null>,
): Unsubscribe {
  return observeDocument(doc(getOrganisationCollection(backend, 'imports'), importId), observer);
}
