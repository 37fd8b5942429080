import {
  doc,
  limit,
  orderBy,
  query,
  runTransaction,
  updateDoc,
  where,
  writeBatch,
  type CollectionReference,
  type DocumentReference,
} from 'firebase/firestore';

import type {LocationFix} from 'domain/visits/locationFix';
import {
  CHECK_IN_POINT_ID,
  type RoutePoint,
  type Visit,
  type VisitProgress,
  type VisitSummary,
} from 'domain/visits/types';
import {observeDocument, observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

/** At most one of these is set. */
export interface VisitFilter {
  siteId?: string;
  userId?: string;
  assetId?: string;
}

function getVisitRef(backend: OrganisationBackend, visitId: string): DocumentReference {
  return doc(getOrganisationCollection(backend, 'visits'), visitId);
}

function getRouteCollection(backend: OrganisationBackend, visitId: string): CollectionReference {
  return getOrganisationCollection(backend, 'visits', visitId, 'routePoints');
}

function buildRoutePoint(visitId: string, id: string, {ts, lat, lng, accuracyM}: LocationFix): RoutePoint {
  return {id, visitId, ts, lat, lng, accuracyM};
}

export function observeVisit(
  backend: OrganisationBackend,
  visitId: string,
  observer: Observer<Visit | null>,
): Unsubscribe {
  return observeDocument(getVisitRef(backend, visitId), observer);
}

export function observeLatestVisits(
  backend: OrganisationBackend,
  {siteId, userId, assetId}: VisitFilter,
  maxCount: number,
  observer: Observer<Visit[]>,
): Unsubscribe {
  const filters = siteId
    ? [where('siteId', '==', siteId)]
    : userId
      ? [where('userId', '==', userId)]
      : assetId
        ? [where('assetIds', 'array-contains', assetId)]
        : [];
  const visits = getOrganisationCollection(backend, 'visits');
  return observeQuery(query(visits, ...filters, orderBy('checkInAt', 'desc'), limit(maxCount)), observer);
}

export function observeActiveVisits(backend: OrganisationBackend, observer: Observer<Visit[]>): Unsubscribe {
  return observeQuery(
    query(getOrganisationCollection(backend, 'visits'), where('state', '==', 'active')),
    observer,
  );
}

export function observeRoute(
  backend: OrganisationBackend,
  visitId: string,
  observer: Observer<RoutePoint[]>,
): Unsubscribe {
  return observeQuery(query(getRouteCollection(backend, visitId), orderBy('ts')), observer);
}

/** Leaves a visit that exists as it is, so that a replay keeps what the server has written since. */
export function createVisit(
  backend: OrganisationBackend,
  visit: Visit,
  fix: LocationFix | null,
): Promise<void> {
  return runTransaction(backend.firestore, async transaction => {
    const visitRef = getVisitRef(backend, visit.id);
    if ((await transaction.get(visitRef)).exists()) {
      return;
    }
    transaction.set(visitRef, visit);
    if (fix !== null) {
      const point = buildRoutePoint(visit.id, CHECK_IN_POINT_ID, fix);
      transaction.set(doc(getRouteCollection(backend, visit.id), point.id), point);
    }
  });
}

export function updateVisitProgress(
  backend: OrganisationBackend,
  visitId: string,
  progress: VisitProgress,
  fixes: readonly LocationFix[],
): Promise<void> {
  const batch = writeBatch(backend.firestore).update(getVisitRef(backend, visitId), {...progress});
  for (const fix of fixes) {
    const point = buildRoutePoint(visitId, String(fix.ts), fix);
    batch.set(doc(getRouteCollection(backend, visitId), point.id), point);
  }
  return batch.commit();
}

export function updateVisitSummary(
  backend: OrganisationBackend,
  visitId: string,
  summary: VisitSummary,
): Promise<void> {
  return updateDoc(getVisitRef(backend, visitId), {...summary});
}
