import type {Firestore} from 'firebase-admin/firestore';

import type {Alert} from 'domain/alerts/alert';
import {groupBy} from 'domain/groupBy';
import type {SiteRecords} from 'domain/reports/siteFigures';
import {DAY_MS, type EpochMs, type TimeRange} from 'domain/time';
import type {Visit} from 'domain/visits/types';
import {getAlertCollection} from 'functions/src/alerts/collections';
import type {SiteGroup} from 'functions/src/sites/siteAddress';
import {getVisitCollection} from 'functions/src/visits/collections';

/** A visit this long after the period can still answer one of its alerts. */
const VISIT_LOOKAHEAD_MS = 31 * DAY_MS;

/** Returns the alerts that were not resolved before `start`. */
async function readAlerts(
  firestore: Firestore,
  {orgId, siteIds}: SiteGroup,
  start: EpochMs,
): Promise<Alert[]> {
  const siteAlerts = getAlertCollection(firestore, orgId).where('siteId', 'in', siteIds);
  const [resolved, unresolved] = await Promise.all([
    siteAlerts.where('resolvedAt', '>=', start).get(),
    siteAlerts.where('isResolved', '==', false).get(),
  ]);
  // An alert that is resolved between the two queries is in both.
  return [...new Map([...unresolved.docs, ...resolved.docs].map(alert => [alert.id, alert.data()])).values()];
}

/** Ascending by check-in. */
async function readVisits(
  firestore: Firestore,
  {orgId, siteIds}: SiteGroup,
  {start, end}: TimeRange,
): Promise<Visit[]> {
  const {docs} = await getVisitCollection(firestore, orgId)
    .where('siteId', 'in', siteIds)
    .where('checkInAt', '>=', start)
    .where('checkInAt', '<', end)
    .orderBy('checkInAt', 'desc')
    .get();
  return docs.map(visit => visit.data()).reverse();
}

/**
 * Returns, in the order of the group's sites, the alerts of `range` and the visits that can answer them.
 * `group` has at most 30 sites, which is the limit of an `in` filter.
 */
export async function readSiteEvents(
  firestore: Firestore,
  group: SiteGroup,
  range: TimeRange,
): Promise<Pick<SiteRecords, 'alerts' | 'visits'>[]> {
  const {orgId, siteIds} = group;
  const alertsBySiteId = groupBy(await readAlerts(firestore, group, range.start), ({siteId}) => siteId);
  const listAlerts = (siteId: string): Alert[] => alertsBySiteId.get(siteId) ?? [];
  // Only a site with an alert from before the period needs earlier visits.
  const siteIdsByStart = groupBy(siteIds, siteId =>
    listAlerts(siteId).reduce((earliest, {openedAt}) => Math.min(earliest, openedAt), range.start),
  );
  const visits = await Promise.all(
    [...siteIdsByStart].map(([start, ids]) =>
      readVisits(firestore, {orgId, siteIds: ids}, {start, end: range.end + VISIT_LOOKAHEAD_MS}),
    ),
  );
  const visitsBySiteId = groupBy(visits.flat(), ({siteId}) => siteId);
  return siteIds.map(siteId => ({alerts: listAlerts(siteId), visits: visitsBySiteId.get(siteId) ?? []}));
}
