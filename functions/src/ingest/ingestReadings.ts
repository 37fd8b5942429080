import {splitReadings} from 'domain/ingest/splitReadings';
import type {IngestResult, ParsedReading, RejectedReading} from 'domain/ingest/types';
import {validateReadings} from 'domain/ingest/validateReadings';
import {MAX_SAMPLES_PER_DAY} from 'domain/readings/mergeSamples';
import type {Sample} from 'domain/readings/metrics';
import type {Site} from 'domain/sites/types';
import type {ServerContext} from 'functions/src/context';
import {retryOnConflict} from 'functions/src/retryOnConflict';
import type {SiteAddress} from 'functions/src/sites/siteAddress';
import {readSiteState, type SiteState, type SiteVersion} from 'functions/src/sites/siteState';
import {isWriteConflict} from 'functions/src/writeConflict';

import {cacheSiteState, readCachedSiteState, type CacheCheck} from './cachedSiteState';
import {HttpError} from './httpError';
import {addRoutineSummary, confirmSummary, updateSummaryAfterIngest} from './ingestSummary';
import {mergeSlice, type MergedSlice} from './mergeSlice';
import {storeSlice, type CommitHooks, type StoredGroup} from './storeSlice';

const OVERFLOW_REASON = `The limit is ${MAX_SAMPLES_PER_DAY} readings of one metric for an asset and day.`;

export interface IngestOptions extends Pick<CommitHooks, 'onCommitsSent'> {
  /** Readings from a file are history: they open and clear no alert of a rule or a fault code. */
  isImport: boolean;
  /** The site as the caller has just read it, which saves reading it again. The cache is then not used. */
  initialState?: SiteState;
  /** What the caller has read during this request, which saves a round trip when the site is cached. */
  cacheCheck?: CacheCheck;
}

export async function requireSiteState(context: ServerContext, address: SiteAddress): Promise<SiteState> {
  const state = await readSiteState(context, address);
  if (state === null) {
    throw new HttpError(401, 'The site of this key has been deleted.');
  }
  return state;
}

function buildResult(
  parsedReadings: readonly ParsedReading[],
  invalidReadings: readonly RejectedReading[],
  overflowSamples: readonly Sample[],
): IngestResult {
  const overflow = new Set<unknown>(overflowSamples);
  const overflowReadings = (overflow.size > 0 ? parsedReadings : []).flatMap((reading, index) =>
    overflow.has(reading) ? {index, reason: OVERFLOW_REASON} : [],
  );
  const rejectedReadings = [...invalidReadings, ...overflowReadings].sort((a, b) => a.index - b.index);
  return {acceptedCount: parsedReadings.length - rejectedReadings.length, rejectedReadings};
}

/**
 * Stores a live request of a cached site. This instance wrote the site last, so the summary can go in the
 * last commit with little risk of a conflict.
 */
async function storeWithSummary(
  context: ServerContext,
  slice: MergedSlice,
  {onCommitsSent}: IngestOptions,
): Promise<void> {
  const {state} = slice;
  let site: Site | undefined;
  const groups = await storeSlice(context, slice, {
    addFinalWrites: batch => (site = addRoutineSummary(context, batch, state)),
    onCommitsSent,
  });
  const siteUpdateTime = groups.at(-1)?.commitTime;
  let version: SiteVersion | null;
  if (!site || !siteUpdateTime) {
    version = await updateSummaryAfterIngest(context, state);
  } else if (groups.every(({commitTime}) => commitTime !== null && commitTime <= siteUpdateTime)) {
    version = {site, siteUpdateTime};
  } else {
    version = await confirmSummary(context, {site, siteUpdateTime});
  }
  cacheSiteState(context, state, groups, version);
}

/** Resolves with null if the cache cannot serve the request. Some readings may then be stored. */
async function ingestCached(
  context: ServerContext,
  address: SiteAddress,
  parsedReadings: readonly ParsedReading[],
  options: IngestOptions,
): Promise<IngestResult | null> {
  const state = await readCachedSiteState(context, address, parsedReadings, options.cacheCheck);
  if (state === null) {
    return null;
  }
  const assets = state.updates.map(({asset}) => asset);
  const {acceptedReadings, rejectedReadings} = validateReadings(parsedReadings, assets, context.clock.now());
  // No reading is refused on settings that may be out of date.
  if (rejectedReadings.length > 0) {
    return null;
  }
  try {
    const slice = await mergeSlice(context, state, acceptedReadings, {isImport: false, isRetry: false});
    await storeWithSummary(context, slice, options);
    return buildResult(parsedReadings, [], slice.overflowSamples);
  } catch (error) {
    if (isWriteConflict(error)) {
      return null;
    }
    throw error;
  }
}

async function ingestUncached(
  context: ServerContext,
  address: SiteAddress,
  parsedReadings: readonly ParsedReading[],
  {isImport, initialState, onCommitsSent}: IngestOptions,
): Promise<IngestResult> {
  let state = initialState ?? (await requireSiteState(context, address));
  const assets = state.updates.map(({asset}) => asset);
  const {acceptedReadings, rejectedReadings} = validateReadings(parsedReadings, assets, context.clock.now());

  let overflowSamples: Sample[] = [];
  let groups: StoredGroup[] = [];
  let isStateUsed = false;
  for (const readings of splitReadings(acceptedReadings)) {
    await retryOnConflict(async isRetry => {
      state = isStateUsed ? await requireSiteState(context, address) : state;
      isStateUsed = true;
      const slice = await mergeSlice(context, state, readings, {isImport, isRetry});
      groups = await storeSlice(context, slice, {onCommitsSent});
      overflowSamples = overflowSamples.concat(slice.overflowSamples);
    });
  }
  if (acceptedReadings.length > 0) {
    const version = await updateSummaryAfterIngest(context, state);
    if (!initialState && rejectedReadings.length === 0) {
      cacheSiteState(context, state, groups, version);
    }
  }
  return buildResult(parsedReadings, rejectedReadings, overflowSamples);
}

/**
 * The one pipeline behind every input format. It resolves once the accepted readings, the live values and
 * the alerts are stored. If it rejects, some readings may be stored, and calling it again is safe.
 */
export async function ingestReadings(
  context: ServerContext,
  address: SiteAddress,
  parsedReadings: readonly ParsedReading[],
  options: IngestOptions,
): Promise<IngestResult> {
  const usesCache = !options.isImport && !options.initialState;
  const result = usesCache ? await ingestCached(context, address, parsedReadings, options) : null;
  return result ?? ingestUncached(context, address, parsedReadings, options);
}
