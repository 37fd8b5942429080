import {getTimes} from 'suncalc';

import type {Coordinates} from 'domain/sites/types';
import {DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs} from 'domain/time';

import type {Asset, AssetSettings} from './types';

/** An asset with night standby may be silent from this long before sunset until this long after sunrise. */
const STANDBY_MARGIN_MS = HOUR_MS;
/** Longer than any polar night. */
const MAX_STANDBY_DAY_COUNT = 200;

type OfflineSettings = Pick<AssetSettings, 'offlineTimeoutMin' | 'isNightStandbyEnabled'>;

/** Returns `time`, or the end of the night standby period that contains it. */
function skipNightStandby({lat, lng}: Coordinates, time: EpochMs): EpochMs {
  for (let dayIndex = 0; dayIndex < MAX_STANDBY_DAY_COUNT; dayIndex++) {
    const {sunrise, sunset, nadir, alwaysUp} = getTimes(new Date(time + dayIndex * DAY_MS), lat, lng);
    if (alwaysUp) {
      return Math.max(time, nadir.getTime());
    }
    if (sunrise && sunset) {
      const wakeTime = Math.max(time, sunrise.getTime() + STANDBY_MARGIN_MS);
      if (wakeTime < sunset.getTime() - STANDBY_MARGIN_MS) {
        return wakeTime;
      }
    }
  }
  return time;
}

/** Returns the time after which an asset that has been silent since `silentSince` is offline. */
export function getOfflineTime(asset: OfflineSettings, site: Coordinates, silentSince: EpochMs): EpochMs {
  const timeoutTime = silentSince + asset.offlineTimeoutMin * MINUTE_MS;
  return asset.isNightStandbyEnabled ? skipNightStandby(site, timeoutTime) : timeoutTime;
}

export function isSilent(
  asset: OfflineSettings & Pick<Asset, 'lastSeenAt' | 'isReadManually'>,
  site: Coordinates,
  now: EpochMs,
): boolean {
  if (asset.isReadManually) {
    return false;
  }
  return asset.lastSeenAt === null || now > getOfflineTime(asset, site, asset.lastSeenAt);
}

/** Returns the time after which continued silence opens an offline alert, or null when none will open. */
export function getOfflineAlertTime(asset: Asset, site: Coordinates): EpochMs | null {
  const {sourceId, lastSeenAt, monitoring, unresolvedAlerts} = asset;
  if (
    sourceId === '' ||
    asset.isReadManually ||
    lastSeenAt === null ||
    monitoring.silenceCountsFrom === null ||
    unresolvedAlerts.some(({kind}) => kind === 'offline')
  ) {
    return null;
  }
  return getOfflineTime(asset, site, Math.max(lastSeenAt, monitoring.silenceCountsFrom));
}
