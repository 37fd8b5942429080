import {collection, type CollectionReference} from 'firebase/firestore';

import type {Backend} from './backend';

/** The server as seen from within one organisation. */
export interface OrganisationBackend extends Backend {
  orgId: string;
}

export function getOrganisationCollection(
  {firestore, orgId}: OrganisationBackend,
  ...pathSegments: string[]
): CollectionReference {
  return collection(firestore, 'organisations', orgId, ...pathSegments);
}
