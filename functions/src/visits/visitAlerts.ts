import {randomUUID} from 'node:crypto';

import type {Transaction} from 'firebase-admin/firestore';

import {getAlertKey, type VISIT_ALERT_KINDS} from 'domain/alerts/alert';
import {buildAlert} from 'domain/alerts/buildAlert';
import type {Severity} from 'domain/alerts/types';
import type {EpochMs} from 'domain/time';
import type {Visit} from 'domain/visits/types';
import {findUnresolvedAlert, openAlert, resolveAlert} from 'functions/src/alerts/lifecycle';
import type {ServerContext} from 'functions/src/context';

interface VisitCondition {
  kind: (typeof VISIT_ALERT_KINDS)[number];
  severity: Severity;
  /** Null while the condition does not hold. */
  getStartTime(visit: Visit): EpochMs | null;
}

const CONDITIONS: VisitCondition[] = [
  {
    kind: 'overdue',
    severity: 'critical',
    getStartTime: visit => (visit.state === 'overdue' ? visit.plannedEndAt : null),
  },
  {kind: 'tracking_lost', severity: 'warning', getStartTime: visit => visit.trackingLoss?.lastFixAt ?? null},
];

/**
 * Opens and resolves the alerts of the conditions that differ between the two versions of a visit, and
 * returns whether any did. It reads before it writes, so call it before the transaction's other writes.
 */
export async function updateVisitAlerts(
  context: ServerContext,
  transaction: Transaction,
  previousVisit: Visit,
  visit: Visit,
): Promise<boolean> {
  const {id: visitId, orgId, siteId, siteName, userId, userName} = visit;
  const conditions = CONDITIONS.filter(
    ({getStartTime}) => getStartTime(visit) !== getStartTime(previousVisit),
  );
  const unresolvedAlerts = await Promise.all(
    conditions.map(({kind}) =>
      findUnresolvedAlert(context, transaction, orgId, getAlertKey({visitId, kind})),
    ),
  );
  const now = context.clock.now();

  conditions.forEach(({kind, severity, getStartTime}, index) => {
    const startedAt = getStartTime(visit);
    const alert = unresolvedAlerts[index];
    if (startedAt !== null && alert === null) {
      const subject = {orgId, siteId, siteName, visitId, visitUser: {userId, displayName: userName}};
      openAlert(
        context,
        transaction,
        buildAlert({id: randomUUID(), kind, severity, ...subject, startedAt, openedAt: now}),
      );
    } else if (startedAt === null && alert !== null) {
      resolveAlert(context, transaction, alert, {resolution: 'cleared', resolvedAt: now});
    }
  });
  return conditions.length > 0;
}
