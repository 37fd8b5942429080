import {doc} from 'firebase/firestore';

import type {PublicPage} from 'domain/publicPages/types';
import {observeDocument, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

export function observePublicPage(
  backend: OrganisationBackend,
  siteId: string,
  observer: Observer<PublicPage | null>,
): Unsubscribe {
  return observeDocument(doc(getOrganisationCollection(backend, 'publicPages'), siteId), observer);
}
