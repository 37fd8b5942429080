import {isDeepStrictEqual} from 'node:util';

import type {WriteBatch} from 'firebase-admin/firestore';

import {buildSiteSummary} from 'domain/sites/summary';
import type {Site, SiteSummary} from 'domain/sites/types';
import {SECOND_MS} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {refreshSiteSummary, writeSummary} from 'functions/src/sites/refreshSiteSummary';
import type {SiteState, SiteVersion} from 'functions/src/sites/siteState';
import {markSiteStale} from 'functions/src/sites/staleSites';
import {isWriteConflict} from 'functions/src/writeConflict';

const MIN_UPDATE_INTERVAL_MS = 10 * SECOND_MS;

interface NextSummary {
  summary: SiteSummary;
  isDue: boolean;
  hasHealthChanged: boolean;
}

function getHealth({status, worstAsset, offlineAssetCount, openAlertCount}: SiteSummary): unknown[] {
  return [status, worstAsset, offlineAssetCount, openAlertCount];
}

function buildNextSummary({clock}: ServerContext, {site, updates}: SiteState): NextSummary {
  const now = clock.now();
  const assets = updates.map(({asset}) => asset);
  const summary = buildSiteSummary(site, assets, site.summary.openVisitAlertCount, now);
  return {
    summary: {...summary, ingestUpdatedAt: now},
    isDue: now - (site.summary.ingestUpdatedAt ?? -Infinity) >= MIN_UPDATE_INTERVAL_MS,
    hasHealthChanged: !isDeepStrictEqual(getHealth(summary), getHealth(site.summary)),
  };
}

/** Resolves with null if the site has changed since `version`. */
async function commitSummary(
  context: ServerContext,
  version: SiteVersion,
  summary: SiteSummary,
): Promise<SiteVersion | null> {
  const batch = context.firestore.batch();
  const site = writeSummary(context, batch, version, summary);
  try {
    return {site, siteUpdateTime: (await batch.commit())[0].writeTime};
  } catch (error) {
    if (isWriteConflict(error)) {
      return null;
    }
    throw error;
  }
}

async function commitStaleMark(
  context: ServerContext,
  {site, siteUpdateTime}: SiteVersion,
): Promise<SiteVersion> {
  const batch = context.firestore.batch();
  markSiteStale(context, batch, {orgId: site.orgId, siteId: site.id});
  await batch.commit();
  return {site, siteUpdateTime};
}

/**
 * Follows the commit of the updates in `state`, with one write. A change of status or alerts is shown at
 * once. Other values are written at most every 10 s, and left to `processDueTasks` in between. It resolves
 * with the site's version, or null when that is unknown.
 */
export async function updateSummaryAfterIngest(
  context: ServerContext,
  state: SiteState,
): Promise<SiteVersion | null> {
  const {summary, isDue, hasHealthChanged} = buildNextSummary(context, state);
  const version = isDue || hasHealthChanged ? await commitSummary(context, state, summary) : null;
  if (version === null && hasHealthChanged) {
    await refreshSiteSummary(context, {orgId: state.site.orgId, siteId: state.site.id});
    return null;
  }
  return version ?? commitStaleMark(context, state);
}

/**
 * Adds a due summary to the request's last commit, which saves a round trip, and returns the site with it.
 * An earlier commit may still fail, so a change of status or alerts is left to `updateSummaryAfterIngest`.
 */
export function addRoutineSummary(
  context: ServerContext,
  batch: WriteBatch,
  state: SiteState,
): Site | undefined {
  const {summary, isDue, hasHealthChanged} = buildNextSummary(context, state);
  return isDue && !hasHealthChanged ? writeSummary(context, batch, state, summary) : undefined;
}

/** Writes the summary of `version` again, so that none that was computed from older assets can replace it. */
export async function confirmSummary(context: ServerContext, version: SiteVersion): Promise<SiteVersion> {
  return (await commitSummary(context, version, version.site.summary)) ?? commitStaleMark(context, version);
}
