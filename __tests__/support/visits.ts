import {randomUUID} from 'node:crypto';

import {FIXED_START_TIME} from 'dev/clockState';
import type {Member} from 'domain/members/types';
import type {Site} from 'domain/sites/types';
import {getUtcOffsetMin, HOUR_MS} from 'domain/time';
import {getGeofence} from 'domain/visits/geofence';
import type {Visit} from 'domain/visits/types';
import {buildVisit} from 'domain/visits/visit';
import type {ServerContext} from 'functions/src/context';
import {getVisitCollection} from 'functions/src/visits/collections';

/** Returns a QR check-in that is planned for two hours, as the phone sends it. */
export function buildTestVisit(
  site: Site,
  {userId, displayName}: Pick<Member, 'userId' | 'displayName'>,
  overrides: Partial<Visit> = {},
): Visit {
  const checkInAt = overrides.checkInAt ?? FIXED_START_TIME;
  const checkIn = {
    id: randomUUID(),
    orgId: site.orgId,
    siteId: site.id,
    siteName: site.name,
    geofence: getGeofence(site),
    utcOffsetMin: getUtcOffsetMin(site.utcOffsets, checkInAt),
    userId,
    userName: displayName,
    checkInMethod: 'qr' as const,
    checkInAt,
    scannedQrCode: site.qrCode,
    isTracked: true,
    alertId: null,
  };
  return {...buildVisit(checkIn, checkInAt + 2 * HOUR_MS), ...overrides};
}

/** The server reviews the visit at the next `runDueTasks`, or by the trigger where that fires. */
export async function createTestVisit(
  context: ServerContext,
  site: Site,
  member: Member,
  overrides: Partial<Visit> = {},
) {
  const visit = buildTestVisit(site, member, {checkInAt: context.clock.now(), ...overrides});
  await getVisitCollection(context.firestore, site.orgId).doc(visit.id).set(visit);
  return visit;
}
