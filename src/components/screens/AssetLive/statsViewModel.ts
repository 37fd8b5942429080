import {calculateCycleCount, calculateSpecificYield} from 'domain/energy/assetRatios';
import {calculateGenerationValue} from 'domain/energy/generationValue';
import {MIN_NOTABLE_LOSS_RATIO} from 'domain/energy/losses';
import {calculateEnergyValue, type EnergyValue, type SiteDayEnergy} from 'domain/energy/money';
import {formatMeasurement, formatNumber} from 'domain/format/numbers';
import {formatMoney, toEnergyQuantity, toMassQuantity} from 'domain/format/units';
import type {DayTotals, Totals} from 'domain/rollups/totals';
import type {Site} from 'domain/sites/types';
import {sumKnown} from 'domain/statistics';
import type {Stat} from 'src/components/common';
import type {AssetState} from 'src/components/monitoring/assetState';
import {describeDailyRate} from 'src/components/monitoring/periods';

export interface StatsInput {
  state: AssetState;
  site: Site;
  days: readonly DayTotals[];
  /** The site's totals on the same dates, which set the price of a generated kWh. Undefined until loaded. */
  siteDays: readonly SiteDayEnergy[] | undefined;
}

type OptionalStat = Stat | false;

function sumDays(days: readonly DayTotals[], field: keyof Totals): number | null {
  return sumKnown(days.map(day => day[field])) ?? null;
}

function describeMoney(prefix: string, amount: number | null, {currency}: Site): string | null {
  return amount === null ? null : `${prefix} ${formatMoney(amount, currency)}`;
}

function buildGenerationStats({
  state: {asset, machineType},
  site,
  days,
  siteDays,
}: StatsInput): OptionalStat[] {
  const calculateValue = (field: 'forwardKwh' | 'lostKwh'): number | null =>
    siteDays
      ? calculateGenerationValue(
          site,
          siteDays,
          days.map(day => ({date: day.date, energyKwh: day[field]})),
        )
      : null;
  const generatedKwh = sumDays(days, 'forwardKwh');
  const lostKwh = sumDays(days, 'lostKwh');
  const value = calculateValue('forwardKwh');
  const {co2AvoidedKg} = calculateEnergyValue(
    site,
    days.map(({date, forwardKwh}) => ({date, generationKwh: forwardKwh})),
  );
  const yieldUnit = machineType === 'solar' ? 'kWh per kWp' : 'full-load hours';
  return [
    {
      label: 'Generated',
      quantity: toEnergyQuantity(generatedKwh),
      context:
        generatedKwh === null
          ? null
          : `${formatMeasurement(calculateSpecificYield(asset, generatedKwh))} ${yieldUnit}`,
    },
    lostKwh !== null && {
      label: 'Lost',
      quantity: toEnergyQuantity(lostKwh),
      color: lostKwh > (generatedKwh ?? 0) * MIN_NOTABLE_LOSS_RATIO ? 'warning' : 'primary',
      context:
        lostKwh > 0
          ? (describeMoney('about', calculateValue('lostKwh'), site) ?? 'against expected')
          : 'output as expected',
    },
    value !== null && {
      label: 'Value',
      quantity: {value: formatMoney(value, site.currency), unit: ''},
      context: 'revenue and savings',
    },
    co2AvoidedKg !== null && {
      label: 'CO₂ avoided',
      quantity: toMassQuantity(co2AvoidedKg),
      context: 'against grid power',
    },
  ];
}

function buildStorageStats({state: {asset}, days}: StatsInput): OptionalStat[] {
  const dischargedKwh = sumDays(days, 'forwardKwh');
  const cycleCount = calculateCycleCount(asset, dischargedKwh);
  return [
    {label: 'Charged', quantity: toEnergyQuantity(sumDays(days, 'reverseKwh')), context: 'into the battery'},
    {
      label: 'Discharged',
      quantity: toEnergyQuantity(dischargedKwh),
      context: cycleCount === null ? 'out of the battery' : `${formatNumber(cycleCount, 1)} full cycles`,
    },
  ];
}

function priceAsGridFlow({site, days}: StatsInput): EnergyValue {
  return calculateEnergyValue(
    site,
    days.map(({date, forwardKwh, reverseKwh}) => ({date, importKwh: forwardKwh, exportKwh: reverseKwh})),
  );
}

function buildGridStats(input: StatsInput): OptionalStat[] {
  const {importCost, exportRevenue} = priceAsGridFlow(input);
  return [
    {
      label: 'Imported',
      quantity: toEnergyQuantity(sumDays(input.days, 'forwardKwh')),
      context: describeMoney('cost', importCost, input.site),
    },
    {
      label: 'Exported',
      quantity: toEnergyQuantity(sumDays(input.days, 'reverseKwh')),
      context: describeMoney('earned', exportRevenue, input.site),
    },
  ];
}

function buildLoadStats(input: StatsInput): OptionalStat[] {
  const usedKwh = sumDays(input.days, 'forwardKwh');
  const {importCost} = priceAsGridFlow(input);
  return [
    {
      label: 'Used',
      quantity: toEnergyQuantity(usedKwh),
      context: describeDailyRate(usedKwh, input.days.length),
    },
    importCost !== null && {
      label: 'Cost',
      quantity: {value: formatMoney(importCost, input.site.currency), unit: ''},
      context: 'at your import price',
    },
  ];
}

const STAT_BUILDERS = {
  generation: buildGenerationStats,
  storage: buildStorageStats,
  grid: buildGridStats,
  load: buildLoadStats,
  consumption: buildLoadStats,
};

/** Returns the tiles that suit the asset's kind of flow, over `days`. */
export function buildAssetStats(input: StatsInput): Stat[] {
  const {flow} = input.state;
  if (flow === null) {
    return [{label: 'Energy', quantity: toEnergyQuantity(sumDays(input.days, 'forwardKwh'))}];
  }
  return STAT_BUILDERS[flow](input).filter(stat => stat !== false);
}
