import type {Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';

import {calculateDistanceM, getGeofence, isAccurate} from './geofence';
import {MAX_CHECK_IN_FIX_AGE_MS} from './limits';
import type {LocationFix} from './locationFix';
import type {Geofence, Verification, VisitCheckIn} from './types';

export type ProximityResult = 'within' | 'too_far' | 'inaccurate';
export type QrCodeResult = 'match' | 'other_site' | 'not_a_site_code';

export const QR_CODE_PREFIX = 'fieldwatt:';

export function isRecent({ts}: LocationFix, now: EpochMs): boolean {
  return ts <= now && now - ts <= MAX_CHECK_IN_FIX_AGE_MS;
}

export function checkProximity(geofence: Geofence, fix: LocationFix): ProximityResult {
  if (!isAccurate(fix)) {
    return 'inaccurate';
  }
  return calculateDistanceM(geofence, fix) <= geofence.radiusM ? 'within' : 'too_far';
}

export function checkQrCode({qrCode}: Pick<Site, 'qrCode'>, scannedText: string): QrCodeResult {
  if (scannedText === qrCode) {
    return 'match';
  }
  return scannedText.startsWith(QR_CODE_PREFIX) ? 'other_site' : 'not_a_site_code';
}

/** `site` is undefined when it has been deleted, which leaves nothing to check against. */
export function verifyCheckIn(
  {checkInMethod, scannedQrCode}: Pick<VisitCheckIn, 'checkInMethod' | 'scannedQrCode'>,
  site: Site | undefined,
  fix: LocationFix | undefined,
): Verification {
  if (site === undefined || checkInMethod === 'none') {
    return {isVerified: false, isPositionConfirmed: false};
  }
  const isPositionConfirmed = fix !== undefined && checkProximity(getGeofence(site), fix) === 'within';
  return {
    isVerified: checkInMethod === 'qr' ? scannedQrCode === site.qrCode : isPositionConfirmed,
    isPositionConfirmed,
  };
}
