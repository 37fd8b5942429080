import type {DocumentReference, DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type {IngestLog, IngestLogName} from 'domain/ingest/types';
import {MINUTE_MS, type EpochMs} from 'domain/time';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import {isWriteConflict} from 'functions/src/writeConflict';

/** `snapshot` is the log, if the request has read it already. It never rejects: the readings are stored. */
export type IngestLogWriter<Item> = (
  context: ServerContext,
  address: SiteAddress,
  items: readonly Item[],
  snapshot?: DocumentSnapshot<IngestLog<Item>>,
) => Promise<void>;

/** Returns a bounded list. */
type ItemMerger<Item> = (known: readonly Item[], added: readonly Item[], now: EpochMs) => Item[];

export function getIngestLogRef<Item>(
  firestore: Firestore,
  {orgId, siteId}: SiteAddress,
  name: IngestLogName,
): DocumentReference<IngestLog<Item>> {
  return getSiteCollection(firestore, orgId)
    .doc(siteId)
    .collection('ingestLogs')
    .doc(name) as DocumentReference<IngestLog<Item>>;
}

/** Resolves with false when the log was written less than a minute ago, or has changed since `snapshot`. */
async function writeIfDue<Item>(
  snapshot: DocumentSnapshot<IngestLog<Item>>,
  items: readonly Item[],
  mergeItems: ItemMerger<Item>,
  now: EpochMs,
): Promise<boolean> {
  const stored = snapshot.data();
  if (stored !== undefined && now - stored.writtenAt < MINUTE_MS) {
    return false;
  }
  const log = {items: mergeItems(stored?.items ?? [], items, now), writtenAt: now};
  const ref: DocumentReference = snapshot.ref;
  try {
    await (stored ? ref.update(log, {lastUpdateTime: snapshot.updateTime}) : ref.create(log));
    return true;
  } catch (error) {
    if (isWriteConflict(error)) {
      return false;
    }
    throw error;
  }
}

/**
 * The writer stores a site's log at most once a minute. Items that arrive in between wait in the memory of
 * this instance, and go with the site's first request after that minute.
 */
export function createIngestLogWriter<Item>(
  name: IngestLogName,
  mergeItems: ItemMerger<Item>,
): IngestLogWriter<Item> {
  const pendingItemsByPath = new Map<string, Item[]>();

  return async ({firestore, clock}, address, newItems, snapshot) => {
    if (newItems.length === 0 && pendingItemsByPath.size === 0) {
      return;
    }
    const ref = getIngestLogRef<Item>(firestore, address, name);
    const now = clock.now();
    const items = mergeItems(pendingItemsByPath.get(ref.path) ?? [], newItems, now);
    pendingItemsByPath.delete(ref.path);
    try {
      if (items.length > 0 && !(await writeIfDue(snapshot ?? (await ref.get()), items, mergeItems, now))) {
        pendingItemsByPath.set(ref.path, mergeItems(items, pendingItemsByPath.get(ref.path) ?? [], now));
      }
    } catch (error) {
      logger.error(`Writing ${ref.path} failed`, error);
    }
  };
}
