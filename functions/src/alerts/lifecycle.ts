import {FieldValue, type Transaction} from 'firebase-admin/firestore';

import type {Alert, AlertActor, AlertEvent, AlertResolution} from 'domain/alerts/alert';
import type {EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import type {DocumentWriter} from 'functions/src/documentWriter';
import {enqueueJob} from 'functions/src/jobs/job';
import {notifyMembersJob} from 'functions/src/notifications/notifyMembersJob';

import {getAlertCollection} from './collections';

export interface AlertOutcome {
  resolution: AlertResolution;
  resolvedAt: EpochMs;
  actor?: AlertActor;
  supersededBy?: string;
  note?: string | null;
  lostEnergyKwh?: number | null;
}

/**
 * Reads the unresolved alert of `key`. Transactions are serializable, so of two that find none and open
 * one, only one commits.
 */
export async function findUnresolvedAlert(
  {firestore}: ServerContext,
  transaction: Transaction,
  orgId: string,
  key: string,
): Promise<Alert | null> {
  const matches = await transaction.get(
    getAlertCollection(firestore, orgId).where('key', '==', key).where('isResolved', '==', false),
  );
  return matches.docs[0]?.data() ?? null;
}

/**
 * Adds a new alert and its notification to `writer`; every alert opens here. The caller ensures that its key
 * has no unresolved alert: by a precondition on the asset that lists it, or else by `findUnresolvedAlert`.
 */
export function openAlert(context: ServerContext, writer: DocumentWriter, alert: Alert): void {
  const {id, orgId, groupId, kind, visitUser} = alert;
  writer.create(getAlertCollection(context.firestore, orgId).doc(id), alert);
  if (groupId === id) {
    enqueueJob(context, writer, notifyMembersJob, {id, orgId, kind, visitUser});
  }
}

/** Adds the resolution of an unresolved alert to `writer`; every alert is resolved here. */
export function resolveAlert(
  {firestore}: ServerContext,
  writer: DocumentWriter,
  {orgId, id}: Pick<Alert, 'orgId' | 'id'>,
  {actor, ...outcome}: AlertOutcome,
): void {
  const event: AlertEvent = {type: 'resolved', ts: outcome.resolvedAt, actor: actor ?? null};
  writer.update(getAlertCollection(firestore, orgId).doc(id), {
    ...outcome,
    state: 'resolved',
    isResolved: true,
    events: FieldValue.arrayUnion(event),
  });
}
