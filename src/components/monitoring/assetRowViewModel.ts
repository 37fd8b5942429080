import {isMonitored} from 'domain/assets/status';
import {ASSET_TYPES, type Asset, type AssetStatus} from 'domain/assets/types';
import {indexAssets} from 'domain/energy/flowTree';
import {formatDate} from 'domain/format/dates';
import {ASSET_TYPE_LABELS, STATUS_LABELS} from 'domain/format/labels';
import {formatNumber, formatPercent, formatQuantity, type Quantity} from 'domain/format/numbers';
import {toPowerQuantity} from 'domain/format/units';
import type {UtcOffsets} from 'domain/time';
import type {DotStatus} from 'src/components/common';
import {ASSET_APPEARANCE, type Appearance} from 'src/theme/appearance';
import {formatAge, type DataTime} from 'src/utils/freshness';

import {describeDirection, getAssetState, getDisplayedPowerKw, type AssetState} from './assetState';
import {compareProblemsFirst} from './ordering';

export interface AssetRowViewModel extends Appearance {
  id: string;
  name: string;
  typeRank: number;
  status: DotStatus;
  statusLabel: string;
  /** Null for a component that has no data source, and for an asset that is read by hand. */
  power: Quantity | null;
  accessibilityLabel: string;
}

/** A component has no built-in rule, so its own shortfall is what points to it as the cause. */
function getDisplayedStatus({asset, shortfallPct}: AssetState): AssetStatus {
  return asset.type === 'component' && asset.status === 'ok' && shortfallPct !== null
    ? 'warning'
    : asset.status;
}

function describeStatus(state: AssetState, utcOffsets: UtcOffsets, {now}: DataTime): string {
  const {asset, flow, powerKw, expected, shortfallPct, isHeldBack, isOnStandby, getValue} = state;
  if (asset.isReadManually && asset.status === 'ok') {
    return `Read by hand · ${asset.lastSeenAt === null ? 'no readings yet' : formatDate(utcOffsets, asset.lastSeenAt)}`;
  }
  if (asset.status === 'offline') {
    return `Offline · ${asset.lastSeenAt === null ? 'no readings yet' : formatAge(utcOffsets, asset.lastSeenAt, now)}`;
  }
  const shortfall =
    shortfallPct !== null &&
    `${formatPercent(shortfallPct)} below ${expected?.source === 'peers' ? 'its peers' : 'expected'}`;
  if (shortfall && getDisplayedStatus(state) === 'warning') {
    return shortfall;
  }
  const socPct = getValue('soc_pct');
  const tempC = asset.type === 'component' ? getValue('temp_c') : null;
  const activity = isOnStandby ? 'Night standby' : describeDirection(flow, powerKw);
  const faultCode = asset.status === 'fault' && getValue('fault_code');
  return [
    (asset.status !== 'ok' || activity === null) && STATUS_LABELS[asset.status],
    activity,
    faultCode ? `code ${faultCode}` : shortfall,
    isHeldBack && 'held back',
    socPct !== null && formatPercent(socPct),
    tempC !== null && `${formatNumber(tempC)} °C`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function buildAssetRow(state: AssetState, utcOffsets: UtcOffsets, time: DataTime): AssetRowViewModel {
  const {asset, machineType} = state;
  const hasData = isMonitored(asset);
  const statusLabel = hasData ? describeStatus(state, utcOffsets, time) : 'Not monitored';
  const power = hasData && !asset.isReadManually ? toPowerQuantity(getDisplayedPowerKw(state)) : null;
  const spokenPower = power !== null && state.powerKw !== null && formatQuantity(power);
  return {
    id: asset.id,
    name: asset.name,
    icon: ASSET_APPEARANCE[asset.type].icon,
    tone: ASSET_APPEARANCE[machineType].tone,
    typeRank: ASSET_TYPES.indexOf(asset.type),
    status: hasData ? getDisplayedStatus(state) : 'neutral',
    statusLabel,
    power,
    accessibilityLabel: [asset.name, ASSET_TYPE_LABELS[asset.type], statusLabel, spokenPower]
      .filter(Boolean)
      .join(', '),
  };
}

/** Returns a row for each of `assets`, problems first and then generators. `siteAssets` supplies their ancestors. */
export function buildAssetRows(
  assets: readonly Asset[],
  siteAssets: readonly Asset[],
  utcOffsets: UtcOffsets,
  time: DataTime,
): AssetRowViewModel[] {
  const assetsById = indexAssets(siteAssets);
  return assets
    .map(asset => buildAssetRow(getAssetState(asset, assetsById, time.asOf), utcOffsets, time))
    .sort(compareProblemsFirst);
}
