import {doc} from 'firebase/firestore';

import type {Alert} from 'domain/alerts/alert';
import {observeDocument, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

export function observeAlert(
  backend: OrganisationBackend,
  alertId: string,
  observer: Observer<Alert | null>,
): Unsubscribe {
  return observeDocument(doc(getOrganisationCollection(backend, 'alerts'), alertId), observer);
}
