import type {Asset} from 'domain/assets/types';
import {calculateEnergyValue, splitGeneration, type SiteDayEnergy} from 'domain/energy/money';
import {formatPercent} from 'domain/format/numbers';
import {formatEnergy, formatMoney, toEnergyQuantity, toMassQuantity} from 'domain/format/units';
import type {Site} from 'domain/sites/types';
import {sumKnown} from 'domain/statistics';
import type {DotStatus, Stat} from 'src/components/common';
import {describeDailyRate} from 'src/components/monitoring/periods';
import {formatAge, isCurrent, type DataTime} from 'src/utils/freshness';

export interface FreshnessViewModel {
  isLive: boolean;
  status: DotStatus;
  label: string;
}

export function buildFreshness(
  {summary: {lastSeenAt}, utcOffsets}: Site,
  {now, isConnected}: DataTime,
): FreshnessViewModel {
  if (lastSeenAt === null) {
    return {isLive: false, status: 'offline', label: 'Waiting for readings'};
  }
  const age = formatAge(utcOffsets, lastSeenAt, now);
  return isConnected && isCurrent(lastSeenAt, now)
    ? {isLive: true, status: 'ok', label: `Live · ${age}`}
    : {isLive: false, status: 'offline', label: `Last reading ${age}`};
}

/** Site lists every machine, also one behind a meter. A component is reached through its parent. */
export function selectListedAssets(assets: readonly Asset[]): Asset[] {
  return assets.filter(({type, parentId}) => type !== 'component' || parentId === null);
}

/** Returns a tile for each total that the site has. Export revenue and savings stay apart. */
export function buildSiteStats(site: Site, days: readonly SiteDayEnergy[]): Stat[] {
  const sumDays = (getValue: (day: SiteDayEnergy) => number | null | undefined): number | null =>
    sumKnown(days.map(getValue)) ?? null;
  const generationKwh = sumDays(day => day.generationKwh);
  const consumptionKwh = sumDays(day => day.consumptionKwh);
  const importKwh = sumDays(day => day.importKwh);
  const exportedKwh = sumDays(day => splitGeneration(site, day).exportedKwh);
  const selfConsumedKwh = sumDays(day => splitGeneration(site, day).selfConsumedKwh);
  const {exportRevenue, savings, importCost, co2AvoidedKg} = calculateEnergyValue(site, days);
  const toMoneyQuantity = (amount: number): Stat['quantity'] => ({
    value: formatMoney(amount, site.currency),
    unit: '',
  });

  const stats: (Stat | false)[] = [
    (generationKwh !== null || consumptionKwh === null) && {
      label: 'Generated',
      quantity: toEnergyQuantity(generationKwh),
      context:
        generationKwh && selfConsumedKwh
          ? `${formatPercent((selfConsumedKwh / generationKwh) * 100)} used on site`
          : describeDailyRate(generationKwh, days.length),
    },
    consumptionKwh !== null && {
      label: 'Consumed',
      quantity: toEnergyQuantity(consumptionKwh),
      context:
        importKwh === null
          ? describeDailyRate(consumptionKwh, days.length)
          : `${formatEnergy(importKwh)} imported`,
    },
    exportRevenue !== null &&
      !site.isOffGrid && {
        label: 'Export revenue',
        quantity: toMoneyQuantity(exportRevenue),
        context: `${formatEnergy(exportedKwh)} exported`,
      },
    savings !== null &&
      (consumptionKwh !== null || savings > 0) && {
        label: 'Savings',
        quantity: toMoneyQuantity(savings),
        context: `${formatEnergy(selfConsumedKwh)} not bought`,
      },
    importCost !== null && {
      label: 'Import cost',
      quantity: toMoneyQuantity(importCost),
      context: 'at your import price',
    },
    co2AvoidedKg !== null && {
      label: 'CO₂ avoided',
      quantity: toMassQuantity(co2AvoidedKg),
      context: 'against grid power',
    },
  ];
  return stats.filter(stat => stat !== false);
}
