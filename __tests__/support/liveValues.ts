import {FIXED_START_TIME} from 'dev/clockState';

import {buildTestAsset, buildTestSite} from './sites';

export const CONNECTED_TIME = {now: FIXED_START_TIME, asOf: FIXED_START_TIME, isConnected: true};
export const TODAY = '2026-06-16';

/** Returns an asset that reported `values`, by metric, at `FIXED_START_TIME`. */
export function buildReportingAsset(values, overrides = {}) {
  const latestSamples = Object.fromEntries(
    Object.entries(values).map(([metric, value]) => [metric, {ts: FIXED_START_TIME, value}]),
  );
  return buildTestAsset({status: 'ok', lastSeenAt: FIXED_START_TIME, latestSamples, ...overrides});
}

export function buildExpected(expectedPowerKw, source = 'weather') {
  return {ts: FIXED_START_TIME, expectedPowerKw, source, modelVersion: '1/nameplate', isCurtailed: false};
}

/** Returns a site with one solar asset that reported at `FIXED_START_TIME`. */
export function buildReportingSite({power = {}, summary = {}, ...overrides} = {}) {
  const site = buildTestSite(overrides);
  return {
    ...site,
    summary: {
      ...site.summary,
      assetTypes: ['solar'],
      assetCount: 1,
      lastSeenAt: FIXED_START_TIME,
      power: {...site.summary.power, ...power},
      ...summary,
    },
  };
}
