import type {UseFormReturn} from 'react-hook-form';

import {assetSettingsSchema, DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import {
  DEFAULT_OFFLINE_TIMEOUT_MIN,
  MAX_COMPONENT_DEPTH,
  type Asset,
  type AssetSettings,
  type AssetType,
  type CounterKind,
  type MeterRole,
} from 'domain/assets/types';
import {formatDuration} from 'domain/format/dates';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {formatCount} from 'domain/format/numbers';
import {MINUTE_MS} from 'domain/time';
import type {Option} from 'src/components/common/option';
import {ASSET_APPEARANCE} from 'src/theme/appearance';

/** The settings while they are being entered: the capacity is null until it is typed. */
export interface AssetValues extends Omit<AssetSettings, 'capacityKw'> {
  capacityKw: number | null;
}

export type AssetFormHandle = UseFormReturn<AssetValues, unknown, AssetSettings>;

type TreeAsset = Pick<Asset, 'id' | 'parentId' | 'name' | 'type'>;

export const TYPE_HINTS: Record<AssetType, {name: string; capacity: string}> = {
  solar: {name: 'Such as Main roof', capacity: 'The peak rating of all the panels (kWp).'},
  wind: {name: 'Such as Turbine 1', capacity: 'The turbine’s rated power.'},
  hydro: {name: 'Such as Weir turbine', capacity: 'The turbine’s rated power.'},
  battery: {name: 'Such as Plant room battery', capacity: 'The most it can charge or discharge.'},
  ev_charger: {name: 'Such as Car park charger', capacity: 'The most it can draw.'},
  heat_pump: {name: 'Such as Hall heat pump', capacity: 'The most electricity it can draw.'},
  meter: {name: 'Such as Grid meter', capacity: 'The most that can flow through it.'},
  component: {name: 'Such as Inverter A', capacity: 'The rated power of this part.'},
};

export const METER_ROLE_OPTIONS: Option<MeterRole>[] = [
  {value: 'grid', label: 'Grid import and export', description: 'At the site’s connection to the grid'},
  {value: 'generation', label: 'Generation', description: 'What the generators produce'},
  {value: 'consumption', label: 'Consumption', description: 'What the site uses'},
];

export const COUNTER_KIND_OPTIONS: Option<CounterKind>[] = [
  {value: 'lifetime', label: 'Running total', description: 'Keeps rising, like the dial of a meter'},
  {value: 'daily', label: 'Today’s total', description: 'Starts from zero each midnight'},
  {value: 'interval', label: 'Amount per reading', description: 'Each reading covers only its own period'},
];

/** Each timeout outlasts one missed report, except the daily one, which allows two hours' delay. */
const REPORTING_INTERVALS = [
  {timeoutMin: DEFAULT_OFFLINE_TIMEOUT_MIN, label: 'Every few minutes'},
  {timeoutMin: 40, label: 'Every 15 minutes'},
  {timeoutMin: 75, label: 'Every 30 minutes'},
  {timeoutMin: 150, label: 'Every hour'},
  {timeoutMin: 26 * 60, label: 'Once a day'},
];

export function describeOfflineTimeout(timeoutMin: number): string {
  return `Offline after ${formatDuration(timeoutMin * MINUTE_MS)} of silence`;
}

/** Includes `currentTimeoutMin` when it was set to another value, as from an alert. */
export function listReportingOptions(currentTimeoutMin: number): Option<number>[] {
  const isListed = REPORTING_INTERVALS.some(({timeoutMin}) => timeoutMin === currentTimeoutMin);
  const intervals = [
    ...REPORTING_INTERVALS,
    ...(isListed ? [] : [{timeoutMin: currentTimeoutMin, label: 'Custom'}]),
  ];
  return intervals.map(({timeoutMin, label}) => ({
    value: timeoutMin,
    label,
    description: describeOfflineTimeout(timeoutMin),
  }));
}

/** Returns the first of "solar-1", "solar-2", … that the site does not use. */
export function suggestSourceId(type: AssetType, siteAssets: readonly Pick<Asset, 'sourceId'>[]): string {
  const usedIds = new Set(siteAssets.map(({sourceId}) => sourceId));
  for (let ordinal = 1; ; ordinal++) {
    const sourceId = `${type.replace('_', '-')}-${ordinal}`;
    if (!usedIds.has(sourceId)) {
      return sourceId;
    }
  }
}

export function createAssetValues(parentId: string | null, siteAssets: readonly Asset[]): AssetValues {
  const type = parentId === null ? 'solar' : 'component';
  const sourceId = suggestSourceId(type, siteAssets);
  return {...DEFAULT_ASSET_SETTINGS, type, parentId, sourceId, name: '', capacityKw: null};
}

export function toAssetValues(asset: Asset): AssetValues {
  return assetSettingsSchema.cast(asset, {stripUnknown: true});
}

/** Returns the subtrees under `parentId` in display order, without that of `excludedId`. */
function listSubtrees(
  assets: readonly TreeAsset[],
  parentId: string | null,
  excludedId: string | null,
  ancestorNames: string[] = [],
): {asset: TreeAsset; ancestorNames: string[]}[] {
  return assets
    .filter(asset => asset.parentId === parentId && asset.id !== excludedId)
    .sort((a, b) => a.name.localeCompare(b.name))
    .flatMap(asset => [
      {asset, ancestorNames},
      ...listSubtrees(assets, asset.id, excludedId, [...ancestorNames, asset.name]),
    ]);
}

/** Leaves out the asset itself, its components, and the assets at the deepest level. */
export function listParentOptions(
  assetId: string,
  siteAssets: readonly TreeAsset[],
): Option<string | null>[] {
  const candidates = listSubtrees(siteAssets, null, assetId)
    .filter(({ancestorNames}) => ancestorNames.length + 1 < MAX_COMPONENT_DEPTH)
    .map(({asset, ancestorNames}) => ({
      ...ASSET_APPEARANCE[asset.type],
      value: asset.id,
      label: asset.name,
      description:
        ancestorNames.length > 0 ? `In ${ancestorNames.join(' › ')}` : ASSET_TYPE_LABELS[asset.type],
    }));
  return [{value: null, label: 'Nothing: it stands alone', icon: 'place'}, ...candidates];
}

export function listRemovedItems(assetId: string, siteAssets: readonly TreeAsset[]): string[] {
  const componentCount = listSubtrees(siteAssets, assetId, assetId).length;
  return [
    ...(componentCount > 0 ? [formatCount(componentCount, 'component')] : []),
    'All its readings and its notebook',
    'Its alert rules',
  ];
}
