import {getOfflineTime} from 'domain/assets/offline';
import {MAX_OFFLINE_TIMEOUT_MIN} from 'domain/assets/schemas';
import type {AssetSettings, AssetType} from 'domain/assets/types';
import {calculateGapLimitMs} from 'domain/readings/gapLimit';
import type {Coordinates} from 'domain/sites/types';
import {MINUTE_MS, type EpochMs} from 'domain/time';

import type {Alert} from './alert';

const TIMEOUT_STEP_MIN = 5;

type OfflineSettings = Pick<AssetSettings, 'offlineTimeoutMin' | 'isNightStandbyEnabled'>;

/** A harmless reason for an offline alert, with the setting that allows for it. */
export type OfflinePattern =
  | {kind: 'night_standby'; settings: Pick<OfflineSettings, 'isNightStandbyEnabled'>}
  | {kind: 'slow_logger'; intervalMs: number; settings: Pick<OfflineSettings, 'offlineTimeoutMin'>};

interface OfflineHistory {
  alert: Alert;
  /** The asset's latest alerts, newest first. */
  assetAlerts: readonly Alert[];
  asset: OfflineSettings;
  /** For a component, the type of the machine that it belongs to. */
  machineType: AssetType;
  site: Coordinates;
}

function findNightStandby(
  {alert, asset, machineType, site}: OfflineHistory,
  now: EpochMs,
): OfflinePattern | null {
  const settings = {isNightStandbyEnabled: true};
  const wakeTime = getOfflineTime({...asset, ...settings}, site, alert.startedAt);
  const isNight = wakeTime > getOfflineTime(asset, site, alert.startedAt);
  const isSilenceWithinNight = isNight && (alert.resolvedAt ?? now) <= wakeTime;
  return machineType === 'solar' && isSilenceWithinNight ? {kind: 'night_standby', settings} : null;
}

/** Judged by alerts and not by reading times, because a logger may upload frequent samples in rare batches. */
function findSlowLogger({alert, assetAlerts, asset}: OfflineHistory, now: EpochMs): OfflinePattern | null {
  const [later, earlier] = assetAlerts.flatMap(({kind, resolution, startedAt, resolvedAt}) =>
    kind === 'offline' && resolution === 'cleared' && resolvedAt !== null
      ? {start: startedAt, end: resolvedAt}
      : [],
  );
  const timeoutMs = asset.offlineTimeoutMin * MINUTE_MS;
  if (earlier === undefined || later.start - earlier.end > timeoutMs) {
    return null;
  }
  const intervalMs = Math.min(later.end - later.start, earlier.end - earlier.start);
  const stepCount = Math.ceil(calculateGapLimitMs(intervalMs) / MINUTE_MS / TIMEOUT_STEP_MIN);
  const offlineTimeoutMin = Math.min(MAX_OFFLINE_TIMEOUT_MIN, stepCount * TIMEOUT_STEP_MIN);
  const isSilenceUsual = (alert.resolvedAt ?? now) - alert.startedAt <= offlineTimeoutMin * MINUTE_MS;
  return intervalMs > timeoutMs && isSilenceUsual
    ? {kind: 'slow_logger', intervalMs, settings: {offlineTimeoutMin}}
    : null;
}

/** Returns null when neither setting would have prevented the offline `alert`. */
export function findOfflinePattern(history: OfflineHistory, now: EpochMs): OfflinePattern | null {
  return findSlowLogger(history, now) ?? findNightStandby(history, now);
}
