import type {Site} from 'domain/sites/types';
import {
  DAY_MS,
  floorTime,
  getLocalDate,
  getLocalDayStart,
  getUtcOffsetMin,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from 'domain/time';
import {verifyCheckIn} from 'domain/visits/checkIn';
import {getGeofence} from 'domain/visits/geofence';
import {reviewVisit} from 'domain/visits/review';
import type {CheckInMethod, CheckOutReason, RoutePoint, Visit} from 'domain/visits/types';
import {buildVisit} from 'domain/visits/visit';
import {getSiteCollection} from 'functions/src/collections';
import {getRoutePointCollection, getVisitCollection} from 'functions/src/visits/collections';
import {offsetPosition} from 'src/device/mapViewport';

import type {DemoServices} from './services';
import {DEMO_ENGINEER, DEMO_MANAGER, DEMO_ORGANISATION, type TestLogin} from './testLogins';

interface DemoVisit {
  id: string;
  siteId: string;
  login: TestLogin;
  daysAgo: number;
  /** On the site's clock. */
  startHour: number;
  durationMin: number;
  checkInMethod: CheckInMethod;
  reason: CheckOutReason;
  assetNamesById: Record<string, string>;
  workDone: string;
}

/** A walk across a site, east and north of its centre in geofence radii. */
export const DEMO_WALK = [
  [-0.7, -0.45],
  [-0.48, -0.28],
  [-0.42, 0.08],
  [-0.1, 0.18],
  [0.05, -0.1],
  [0.4, 0],
  [0.46, 0.36],
];

const DEMO_VISITS: DemoVisit[] = [
  {
    id: 'ashcombe-inverters',
    siteId: 'ashcombe',
    login: DEMO_ENGINEER,
    daysAgo: 4,
    startHour: 9.2,
    durationMin: 104,
    checkInMethod: 'qr',
    reason: 'manual',
    assetNamesById: {
      'hall-inverter-a': 'Main hall roof › Inverter A',
      'hall-inverter-b': 'Main hall roof › Inverter B',
    },
    workDone:
      'Yearly inverter service. Cleaned both fan filters and re-torqued the DC terminals. String 3 on Inverter B runs warm; keep an eye on it.',
  },
  {
    id: 'ashcombe-heat-pump',
    siteId: 'ashcombe',
    login: DEMO_ENGINEER,
    daysAgo: 12,
    startHour: 14.1,
    durationMin: 47,
    checkInMethod: 'proximity',
    reason: 'left_site',
    assetNamesById: {'school-heat-pump': 'Heat pump'},
    workDone: 'Cleared leaves from the evaporator and topped the system up to 1.5 bar.',
  },
  {
    id: 'ashcombe-meter',
    siteId: 'ashcombe',
    login: DEMO_MANAGER,
    daysAgo: 19,
    startHour: 11.5,
    durationMin: 25,
    checkInMethod: 'none',
    reason: 'manual',
    assetNamesById: {'school-meter': 'Grid meter'},
    workDone: 'Read the export meter with the bursar for the quarterly claim.',
  },
  {
    id: 'ashcombe-cleaning',
    siteId: 'ashcombe',
    login: DEMO_ENGINEER,
    daysAgo: 27,
    startHour: 8.6,
    durationMin: 172,
    checkInMethod: 'qr',
    reason: 'manual',
    assetNamesById: {'sports-roof': 'Sports hall roof'},
    workDone: 'Washed the modules and refitted two lengths of bird mesh.',
  },
  {
    id: 'brent-moor-gearbox',
    siteId: 'brent-moor',
    login: DEMO_ENGINEER,
    daysAgo: 7,
    startHour: 10.3,
    durationMin: 215,
    checkInMethod: 'qr',
    reason: 'left_site',
    assetNamesById: {'turbine-3-gearbox': 'Turbine 3 › Gearbox'},
    workDone: 'Took a gearbox oil sample and changed the inline filter. No debris on the magnet.',
  },
  {
    id: 'otter-weir-screen',
    siteId: 'otter-weir',
    login: DEMO_MANAGER,
    daysAgo: 2,
    startHour: 16.4,
    durationMin: 38,
    checkInMethod: 'proximity',
    reason: 'manual',
    assetNamesById: {'weir-north': 'North turbine'},
    workDone: 'Raked the intake screen after the weekend’s rain.',
  },
];

function buildRoute({id: visitId, geofence, checkInAt, lastFixAt}: Visit): RoutePoint[] {
  return DEMO_WALK.map(([east, north], index) => {
    const ts = Math.round(checkInAt + ((lastFixAt - checkInAt) * index) / (DEMO_WALK.length - 1));
    const position = offsetPosition(geofence, {
      eastM: east * geofence.radiusM,
      northM: north * geofence.radiusM,
    });
    return {id: String(ts), visitId, ts, ...position, accuracyM: 8};
  });
}

function buildPastVisit(demoVisit: DemoVisit, site: Site, now: number): Visit {
  const {id, login, checkInMethod, assetNamesById, workDone} = demoVisit;
  const dayStart = getLocalDayStart(
    site.utcOffsets,
    getLocalDate(site.utcOffsets, now - demoVisit.daysAgo * DAY_MS),
  );
  const checkInAt = floorTime(dayStart + demoVisit.startHour * HOUR_MS, MINUTE_MS);
  const checkOutAt = checkInAt + demoVisit.durationMin * MINUTE_MS;
  const checkIn = {
    id,
    orgId: site.orgId,
    siteId: site.id,
    siteName: site.name,
    geofence: getGeofence(site),
    utcOffsetMin: getUtcOffsetMin(site.utcOffsets, checkInAt),
    userId: login.userId,
    userName: login.displayName,
    checkInMethod,
    checkInAt,
    scannedQrCode: checkInMethod === 'qr' ? site.qrCode : null,
    isTracked: checkInMethod !== 'none',
    alertId: null,
  };
  const visit = {
    ...buildVisit(checkIn, checkInAt + Math.ceil(demoVisit.durationMin / 60) * HOUR_MS),
    lastFixAt: checkOutAt,
    reportedCheckOut: {ts: checkOutAt, reason: demoVisit.reason},
    assetIds: Object.keys(assetNamesById),
    assetNames: Object.values(assetNamesById),
    workDone,
    summarySavedAt: checkOutAt,
    verification: verifyCheckIn(checkIn, site, {...checkIn.geofence, ts: checkInAt, accuracyM: 8}),
    receivedAt: checkInAt + SECOND_MS,
  };
  return reviewVisit(visit, now);
}

/** Stores the visits as already reviewed, or the server would date their receipt to the seeding. */
export async function seedVisits({context: {firestore, clock}}: DemoServices): Promise<void> {
  const orgId = DEMO_ORGANISATION.id;
  const batch = firestore.batch();
  for (const demoVisit of DEMO_VISITS) {
    const site = (await getSiteCollection(firestore, orgId).doc(demoVisit.siteId).get()).data() as Site;
    const visit = buildPastVisit(demoVisit, site, clock.now());
    batch.set(getVisitCollection(firestore, orgId).doc(visit.id), visit);
    for (const point of visit.isTracked ? buildRoute(visit) : []) {
      batch.set(getRoutePointCollection(firestore, orgId, visit.id).doc(point.id), point);
    }
  }
  await batch.commit();
}
