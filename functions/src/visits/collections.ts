import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {RoutePoint, Visit} from 'domain/visits/types';
import {getOrganisationCollection} from 'functions/src/collections';

export function getVisitCollection(firestore: Firestore, orgId: string): CollectionReference<Visit> {
  return getOrganisationCollection(firestore, orgId, 'visits');
}

export function getRoutePointCollection(
  firestore: Firestore,
  orgId: string,
  visitId: string,
): CollectionReference<RoutePoint> {
  return getVisitCollection(firestore, orgId)
    .doc(visitId)
    .collection('routePoints') as CollectionReference<RoutePoint>;
}
