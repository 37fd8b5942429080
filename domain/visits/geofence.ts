import type {Coordinates, Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';

import {GEOFENCE_EXIT_DELAY_MS, MAX_FIX_ACCURACY_M} from './limits';
import type {LocationFix} from './locationFix';
import type {Geofence} from './types';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getGeofence({lat, lng, geofenceRadiusM}: Site): Geofence {
  return {lat, lng, radiusM: geofenceRadiusM};
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** iOS reports a negative accuracy for a position that is not valid. */
export function isAccurate({accuracyM}: LocationFix): boolean {
  return accuracyM >= 0 && accuracyM <= MAX_FIX_ACCURACY_M;
}

/** True only when the whole circle of the fix's accuracy is beyond the geofence. */
export function isOutside(geofence: Geofence, fix: LocationFix): boolean {
  return calculateDistanceM(geofence, fix) - fix.accuracyM > geofence.radiusM;
}

export interface Presence {
  /** Null until the user has reached the site. Nobody leaves a site that they are still travelling to. */
  lastInsideAt: EpochMs | null;
  /** The first and last of the fixes outside since `lastInsideAt`. */
  absence: {firstFixAt: EpochMs; lastFixAt: EpochMs} | null;
}

/** Fixes count by their own times, so they may arrive in any order. */
export function updatePresence(presence: Presence, geofence: Geofence, fix: LocationFix): Presence {
  const {lastInsideAt, absence} = presence;
  if (!isAccurate(fix) || (lastInsideAt !== null && fix.ts < lastInsideAt)) {
    return presence;
  }
  if (!isOutside(geofence, fix)) {
    if (absence === null || absence.lastFixAt <= fix.ts) {
      return {lastInsideAt: fix.ts, absence: null};
    }
    const firstFixAt = absence.firstFixAt > fix.ts ? absence.firstFixAt : absence.lastFixAt;
    return {lastInsideAt: fix.ts, absence: {...absence, firstFixAt}};
  }
  if (lastInsideAt === null) {
    return presence;
  }
  return {
    lastInsideAt,
    absence: {
      firstFixAt: Math.min(fix.ts, absence?.firstFixAt ?? fix.ts),
      lastFixAt: Math.max(fix.ts, absence?.lastFixAt ?? fix.ts),
    },
  };
}

/** Returns when the user left, once fixes show an absence past the delay. Missing fixes show nothing. */
export function getExitTime({absence}: Presence): EpochMs | null {
  return absence !== null && absence.lastFixAt - absence.firstFixAt > GEOFENCE_EXIT_DELAY_MS
    ? absence.firstFixAt
    : null;
}
