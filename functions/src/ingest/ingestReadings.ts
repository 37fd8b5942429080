import {splitReadings} from 'domain/ingest/splitReadings';
import type {IngestResult, ParsedReading, RejectedReading} from 'domain/ingest/types';
import {validateReadings} from 'domain/ingest/validateReadings';
import {MAX_SAMPLES_PER_DAY} from 'domain/readings/mergeSamples';
import type {ServerContext} from 'functions/src/context';
import {retryOnConflict} from 'functions/src/retryOnConflict';
import {updateSummaryAfterIngest} from 'functions/src/sites/refreshSiteSummary';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import {readSiteState, type SiteState} from 'functions/src/sites/siteState';

import {cacheSiteState, readCachedSiteState, type SiteSnapshots} from './cachedSiteState';
import {HttpError} from './httpError';
import {storeSlice, type StoredSlice} from './storeSlice';

const OVERFLOW_REASON = `The limit is ${MAX_SAMPLES_PER_DAY} readings of one metric for an asset and day.`;

export interface IngestOptions {
  /** Readings from a file are history: they open and clear no alert of a rule or a fault code. */
  isImport: boolean;
  /** The site as the caller has just read it, which saves reading it again. It is not cached. */
  initialState?: SiteState;
  /** What the caller has read during this request, which saves a round trip when the site is cached. */
  siteSnapshots?: SiteSnapshots;
  /** Called whenever the request begins to wait for its commits, so that other work can use that time. */
  onCommitsSent?(): void;
}

export async function requireSiteState(context: ServerContext, address: SiteAddress): Promise<SiteState> {
  const state = await readSiteState(context, address);
  if (state === null) {
    throw new HttpError(401, 'The site of this key has been deleted.');
  }
  return state;
}

/**
 * The one pipeline behind every input format. It resolves once the accepted readings, the live values and
 * the alerts are stored. If it rejects, some readings may be stored, and calling it again is safe.
 */
export async function ingestReadings(
  context: ServerContext,
  address: SiteAddress,
  parsedReadings: readonly ParsedReading[],
  {isImport, initialState, siteSnapshots, onCommitsSent}: IngestOptions,
): Promise<IngestResult> {
  const cachedState = initialState
    ? null
    : await readCachedSiteState(context, address, parsedReadings, siteSnapshots);
  let state = initialState ?? cachedState ?? (await requireSiteState(context, address));
  const assets = state.updates.map(({asset}) => asset);
  const {acceptedReadings, rejectedReadings} = validateReadings(parsedReadings, assets, context.clock.now());
  if (cachedState !== null && rejectedReadings.length > 0) {
    // No reading is refused on settings that may be out of date. The entry has left the cache.
    return ingestReadings(context, address, parsedReadings, {isImport, onCommitsSent});
  }

  const overflowReadings = new Set<unknown>();
  let isStateUsed = false;
  let lastSlice: StoredSlice | undefined;
  for (const slice of splitReadings(acceptedReadings)) {
    lastSlice = await retryOnConflict(async isRetry => {
      state = isStateUsed ? await requireSiteState(context, address) : state;
      isStateUsed = true;
      return storeSlice(context, state, slice, {isImport, isRetry, onCommitsSent});
    });
    lastSlice.overflowSamples.forEach(reading => overflowReadings.add(reading));
  }
  const siteUpdateTime = acceptedReadings.length > 0 ? await updateSummaryAfterIngest(context, state) : null;
  if (!initialState && lastSlice !== undefined && siteUpdateTime !== null && rejectedReadings.length === 0) {
    cacheSiteState(context, state, lastSlice, siteUpdateTime);
  }

  const overflowRejections: RejectedReading[] = (overflowReadings.size > 0 ? parsedReadings : []).flatMap(
    (reading, index) => (overflowReadings.has(reading) ? {index, reason: OVERFLOW_REASON} : []),
  );
  return {
    acceptedCount: acceptedReadings.length - overflowRejections.length,
    rejectedReadings: [...rejectedReadings, ...overflowRejections].sort((a, b) => a.index - b.index),
  };
}
