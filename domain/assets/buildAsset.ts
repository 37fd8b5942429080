import {INITIAL_MONITORING} from 'domain/alerts/rule';

import type {Asset, AssetSettings} from './types';

/** Returns the document of a new asset, which is offline until its first reading. */
export function buildAsset(
  identity: Pick<Asset, 'id' | 'orgId' | 'siteId' | 'createdAt'>,
  settings: AssetSettings,
): Asset {
  return {
    ...settings,
    ...identity,
    status: 'offline',
    lastSeenAt: null,
    latestSamples: {},
    expected: null,
    energyToday: null,
    unresolvedAlerts: [],
    monitoring: INITIAL_MONITORING,
    calibration: null,
    calibrationResetAt: null,
  };
}
