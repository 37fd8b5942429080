import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import type {Member, Organisation} from 'domain/members/types';
import type {Site} from 'domain/sites/types';

export function getOrganisationRef(firestore: Firestore, orgId: string): DocumentReference<Organisation> {
  return firestore.collection('organisations').doc(orgId) as DocumentReference<Organisation>;
}

/** Returns the collection `name` under an organisation, typed as holding `Document`. */
export function getOrganisationCollection<Document>(
  firestore: Firestore,
  orgId: string,
  name: string,
): CollectionReference<Document> {
  return getOrganisationRef(firestore, orgId).collection(name) as CollectionReference<Document>;
}

export function getMemberCollection(firestore: Firestore, orgId: string): CollectionReference<Member> {
  return getOrganisationCollection(firestore, orgId, 'members');
}

export function getSiteCollection(firestore: Firestore, orgId: string): CollectionReference<Site> {
  return getOrganisationCollection(firestore, orgId, 'sites');
}

export function getAssetCollection(firestore: Firestore, orgId: string): CollectionReference<Asset> {
  return getOrganisationCollection(firestore, orgId, 'assets');
}
