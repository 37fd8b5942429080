import type {CollectionReference, DocumentData, DocumentReference, Firestore} from 'firebase-admin/firestore';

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

/** Returns the documents that exist, in the order of the non-empty `ids`. */
export async function readByIds<Document extends DocumentData>(
  collection: CollectionReference<Document>,
  ids: readonly string[],
): Promise<Document[]> {
  const snapshots = await collection.firestore.getAll(...ids.map(id => collection.doc(id)));
  return snapshots.flatMap(snapshot => (snapshot.data() as Document | undefined) ?? []);
}
