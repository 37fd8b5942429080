import type {Transaction} from 'firebase-admin/firestore';

import {verifyCheckIn} from 'domain/visits/checkIn';
import {getGeofence} from 'domain/visits/geofence';
import {CHECK_IN_POINT_ID, type Visit} from 'domain/visits/types';
import {getAlertCollection} from 'functions/src/alerts/collections';
import {getMemberCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

import {getRoutePointCollection} from './collections';

/** Repeats the phone's check, and replaces the names and geofence that the phone copied with the stored ones. */
export async function receiveCheckIn(
  {firestore, clock}: ServerContext,
  transaction: Transaction,
  visit: Visit,
): Promise<Visit> {
  const {id, orgId, siteId, userId, alertId} = visit;
  const [siteSnapshot, memberSnapshot, pointSnapshot, alertSnapshot] = await Promise.all([
    transaction.get(getSiteCollection(firestore, orgId).doc(siteId)),
    transaction.get(getMemberCollection(firestore, orgId).doc(userId)),
    transaction.get(getRoutePointCollection(firestore, orgId, id).doc(CHECK_IN_POINT_ID)),
    alertId === null ? undefined : transaction.get(getAlertCollection(firestore, orgId).doc(alertId)),
  ]);
  const site = siteSnapshot.data();
  const alert = alertSnapshot?.data();
  return {
    ...visit,
    ...(site && {siteName: site.name, geofence: getGeofence(site)}),
    userName: memberSnapshot.data()?.displayName ?? visit.userName,
    verification: verifyCheckIn(visit, site, pointSnapshot.data()),
    receivedAt: clock.now(),
    alertOpenedAt: alert?.siteId === siteId ? alert.openedAt : null,
  };
}
