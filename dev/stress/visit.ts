import {randomUUID} from 'node:crypto';

import type {DocumentReference} from 'firebase-admin/firestore';

import {buildMedia} from 'domain/logbook/media';
import type {Media} from 'domain/logbook/types';
import type {Site} from 'domain/sites/types';
import {HOUR_MS, MINUTE_MS} from 'domain/time';
import {getGeofence} from 'domain/visits/geofence';
import type {Visit} from 'domain/visits/types';
import {buildVisit} from 'domain/visits/visit';
import {getSiteCollection} from 'functions/src/collections';
import {getMediaCollection} from 'functions/src/logbook/collections';
import {getVisitCollection} from 'functions/src/visits/collections';

import type {StressHarness} from './harness';
import {SITE_UTC_OFFSET_MS, type StressSite} from './site';

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');

export interface Photo {
  ref: DocumentReference<Media>;
  key: string;
  bytes: Buffer;
}

/** Stores the manager's check-in for an hour, without location, as a phone does. */
export async function createVisit(
  {context}: StressHarness,
  {orgId, siteId, manager}: StressSite,
): Promise<Visit> {
  const {firestore, clock} = context;
  const site = (await getSiteCollection(firestore, orgId).doc(siteId).get()).data() as Site;
  const location = {
    orgId,
    siteId,
    siteName: site.name,
    geofence: getGeofence(site),
    scannedQrCode: site.qrCode,
  };
  const user = {userId: manager.userId, userName: manager.displayName};
  const time = {checkInAt: clock.now(), utcOffsetMin: SITE_UTC_OFFSET_MS / MINUTE_MS};
  const visit = buildVisit(
    {id: randomUUID(), ...location, ...user, ...time, checkInMethod: 'qr', isTracked: false, alertId: null},
    clock.now() + HOUR_MS,
  );
  await getVisitCollection(firestore, orgId).doc(visit.id).set(visit);
  return visit;
}

/** Stores the record of a photo, and returns the content that is still to be uploaded. */
export async function createPhoto(harness: StressHarness, visit: Visit, sizeBytes: number): Promise<Photo> {
  const {id: visitId, orgId, checkInAt} = visit;
  const entry = {id: randomUUID(), visitId, assetId: null, assetName: null, text: '', createdAt: checkInAt};
  const media = buildMedia(orgId, entry, 0, {kind: 'photo', sizeBytes, durationSec: null});
  const ref = getMediaCollection(harness.context.firestore, orgId, visitId).doc(media.id);
  await ref.set(media);
  const bytes = Buffer.concat([JPEG_SIGNATURE, harness.random.getBytes(sizeBytes)], sizeBytes);
  return {ref, key: media.storageKey, bytes};
}
