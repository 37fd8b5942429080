import {randomBytes} from 'node:crypto';

import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type {IngestKey} from 'domain/ingest/types';
import {MINUTE_MS, type EpochMs} from 'domain/time';
import {getOrganisationCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {hashText} from 'functions/src/hashText';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import {isWriteConflict} from 'functions/src/writeConflict';

/** As hexadecimal this gives 32 characters, the only length that emonHub accepts. */
const KEY_BYTE_COUNT = 16;

/** What recognises an emoncms bulk request when it is sent again, and the time reference that it was given. */
export interface BulkReceipt {
  reference: EpochMs;
  sampleCount: number;
  samplesHash: string;
  resendWindowMs: number;
}

/** `/keyHashes/{SHA-256 of the key}` */
export interface KeyHash extends SiteAddress {
  id: string;
  keyId: string;
  /** Copied from the key's settings, so that a request need not read them. */
  lastUsedAt: EpochMs | null;
  lastBulk: BulkReceipt | null;
}

export function getIngestKeyCollection(firestore: Firestore, orgId: string): CollectionReference<IngestKey> {
  return getOrganisationCollection(firestore, orgId, 'ingestKeys');
}

export function getKeyHashCollection(firestore: Firestore): CollectionReference<KeyHash> {
  return firestore.collection('keyHashes') as CollectionReference<KeyHash>;
}

export function generateKey(): string {
  return randomBytes(KEY_BYTE_COUNT).toString('hex');
}

/** A key has 128 random bits, so it needs neither a salt nor a slow hash. */
export function hashKey(key: string): string {
  return hashText(key);
}

/** Stores the time of use, at most once a minute. It never rejects: the readings matter more. */
export async function recordKeyUse({firestore, clock}: ServerContext, keyHash: KeyHash): Promise<void> {
  const lastUsedAt = clock.now();
  if (keyHash.lastUsedAt !== null && lastUsedAt - keyHash.lastUsedAt < MINUTE_MS) {
    return;
  }
  try {
    await firestore
      .batch()
      .update(getKeyHashCollection(firestore).doc(keyHash.id), {lastUsedAt})
      .update(getIngestKeyCollection(firestore, keyHash.orgId).doc(keyHash.keyId), {lastUsedAt})
      .commit();
  } catch (error) {
    // With a conflict, the key was revoked during the request.
    if (!isWriteConflict(error)) {
      logger.error(`Recording the use of key ${keyHash.keyId} failed`, error);
    }
  }
}

export async function deleteSiteKeys(
  {firestore}: ServerContext,
  {orgId, siteId}: SiteAddress,
): Promise<void> {
  const hashes = await getKeyHashCollection(firestore)
    .where('orgId', '==', orgId)
    .where('siteId', '==', siteId)
    .get();
  const batch = firestore.batch();
  for (const hash of hashes.docs) {
    batch.delete(hash.ref).delete(getIngestKeyCollection(firestore, orgId).doc(hash.data().keyId));
  }
  await batch.commit();
}
