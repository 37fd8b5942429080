import {FieldValue, type DocumentReference, type Firestore} from 'firebase-admin/firestore';

import {MINUTE_MS, type EpochMs, type IsoDate} from 'domain/time';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

/** How long after its last progress a site's rollup is taken to have crashed. */
export const ROLLUP_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * `sites/{siteId}/rollupStates/current`: the work that is left for a site. Every commit of rollups updates
 * it with a precondition, so a worker whose input was overtaken commits nothing.
 */
export interface RollupState extends SiteAddress {
  /** The UTC dates whose readings changed. */
  changedDates?: IsoDate[];
  /** Dates that such a change affects from afar, as within a counter's long gap. */
  staleDates?: IsoDate[];
  isRebuildRequested?: boolean;
  /** When each asset's energy begins. Silence before that is not missing data. */
  firstTimes?: Record<string, EpochMs>;
  /** From `encodeSavedVersions`. With it, ingest need not read the assets whose tails the last rollup saved. */
  savedVersions?: string;
  /** When `processDueTasks` takes up the work; null when none is left. */
  retryAt: EpochMs | null;
  /** Firestore keeps the update time of a write that changes nothing; this makes each write a change. */
  revision: number;
}

/** A `WriteBatch` or a `Transaction`. */
interface MergeWriter {
  set(ref: DocumentReference, fields: object, options: {merge: true}): unknown;
}

export function getRollupStateRef(
  firestore: Firestore,
  {orgId, siteId}: SiteAddress,
): DocumentReference<RollupState> {
  return getSiteCollection(firestore, orgId)
    .doc(siteId)
    .collection('rollupStates')
    .doc('current') as DocumentReference<RollupState>;
}

export function addRollupWork(
  firestore: Firestore,
  writer: MergeWriter,
  {orgId, siteId}: SiteAddress,
  dates: readonly IsoDate[] | 'all',
  retryAt: EpochMs,
): void {
  const work =
    dates === 'all'
      ? {isRebuildRequested: true}
      : dates.length > 0 && {changedDates: FieldValue.arrayUnion(...dates)};
  const fields = {orgId, siteId, ...work, retryAt, revision: FieldValue.increment(1)};
  writer.set(getRollupStateRef(firestore, {orgId, siteId}), fields, {merge: true});
}

/**
 * Has the next `processDueTasks` recompute the UTC `dates` of a site and its assets, or their whole history.
 * Ingest needs no such call: it marks the days that it writes.
 */
export function requestSiteRollup(
  {firestore, clock}: ServerContext,
  writer: MergeWriter,
  address: SiteAddress,
  dates: readonly IsoDate[] | 'all' = 'all',
): void {
  addRollupWork(firestore, writer, address, dates, clock.now());
}
