import {isDerivedParent} from 'domain/assets/tree';
import type {Asset} from 'domain/assets/types';
import type {FlowKind} from 'domain/energy/flowTree';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {formatCount, formatSetting, type Quantity} from 'domain/format/numbers';
import {toEnergyQuantity} from 'domain/format/units';
import type {ImportSummary} from 'domain/imports/types';
import {formatDateRange} from 'domain/reports/periods';
import type {Option} from 'src/components/common';
import {ASSET_APPEARANCE} from 'src/theme';

const DIRECTION_LABELS: Record<FlowKind, [forward: string, reverse: string]> = {
  generation: ['Generated', 'Standby'],
  load: ['Used', 'Fed back'],
  consumption: ['Used', 'Fed back'],
  grid: ['Bought from the grid', 'Sent to the grid'],
  storage: ['Discharged', 'Charged'],
};

/** A part is named with its parent, since every turbine has a "Gearbox". */
export function listAssetOptions(assets: readonly Asset[], siteAssets: readonly Asset[]): Option<string>[] {
  return assets.map(({id, parentId, name, type, capacityKw}) => {
    const parent = siteAssets.find(asset => asset.id === parentId);
    const kind = parent ? `Part of ${parent.name}` : ASSET_TYPE_LABELS[type];
    return {
      value: id,
      label: name,
      description: `${kind} · ${formatSetting(capacityKw)} kW`,
      ...ASSET_APPEARANCE[type],
    };
  });
}

/** Leaves out the parents that add up their components. */
export function listAssetsWithOwnReadings(assets: readonly Asset[]): Asset[] {
  return assets.filter(asset => !isDerivedParent(asset, assets));
}

/** Returns `assetId` if it is one of `assets`, else the only one of them, else null. */
export function getInitialAssetId(assets: readonly Asset[], assetId: string | undefined): string | null {
  return assets.find(({id}) => id === assetId)?.id ?? (assets.length === 1 ? assets[0].id : null);
}

/** Returns each direction of energy that a file has. */
export function listEnergyTotals(
  {forwardKwh, reverseKwh}: ImportSummary,
  flow: FlowKind | null,
): {label: string; quantity: Quantity}[] {
  const labels = DIRECTION_LABELS[flow ?? 'load'];
  return [forwardKwh, reverseKwh].flatMap((energyKwh, index) =>
    energyKwh === null ? [] : {label: labels[index], quantity: toEnergyQuantity(energyKwh)},
  );
}

/** "5,591 readings · 1 Jan – 20 Aug 2024" */
export function describeSummary(summary: ImportSummary): string {
  return `${formatCount(summary.readingCount, 'reading')} · ${formatDateRange(summary)}`;
}
