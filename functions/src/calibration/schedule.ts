import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import {getLocalDate, getLocalDayRange, HOUR_MS, MINUTE_MS, type EpochMs, type UtcOffsets} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import type {DocumentWriter} from 'functions/src/documentWriter';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

/** After local midnight, so that the day's last readings have arrived and are rolled up. */
const NIGHTLY_DELAY_MS = HOUR_MS;
/** Each part of a long import postpones the fit by this much, so that it runs once, at the end. */
const CALIBRATION_DEBOUNCE_MS = 3 * MINUTE_MS;

/** `/calibrationSchedules/{orgId}:{siteId}`: when a site's assets are next calibrated. */
export interface CalibrationSchedule extends SiteAddress {
  dueAt: EpochMs;
}

export function getScheduleCollection(firestore: Firestore): CollectionReference<CalibrationSchedule> {
  return firestore.collection('calibrationSchedules') as CollectionReference<CalibrationSchedule>;
}

export function getNextNightTime(utcOffsets: UtcOffsets, now: EpochMs): EpochMs {
  return (
    getLocalDayRange(utcOffsets, getLocalDate(utcOffsets, now - NIGHTLY_DELAY_MS)).end + NIGHTLY_DELAY_MS
  );
}

/** Sets the time of a site's next calibration, by default soon. The nightly ones follow from there. */
export function scheduleCalibration(
  {firestore, clock}: ServerContext,
  writer: DocumentWriter,
  {orgId, siteId}: SiteAddress,
  dueAt: EpochMs = clock.now() + CALIBRATION_DEBOUNCE_MS,
): void {
  writer.set(getScheduleCollection(firestore).doc(`${orgId}:${siteId}`), {orgId, siteId, dueAt});
}
