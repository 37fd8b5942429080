import type {SiteSettings, Tariff} from 'domain/sites/types';
import {sumKnown} from 'domain/statistics';
import type {IsoDate} from 'domain/time';

/** A site's energy on one local date. Null or absent is unknown. */
export interface SiteDayEnergy {
  date: IsoDate;
  generationKwh?: number | null;
  consumptionKwh?: number | null;
  importKwh?: number | null;
  exportKwh?: number | null;
}

/** Money is in the site's currency. Null means that the energy, the price or the factor is unknown. */
export interface EnergyValue {
  exportRevenue: number | null;
  /** What the generation that was used on the site would have cost to import. */
  savings: number | null;
  importCost: number | null;
  co2AvoidedKg: number | null;
}

export type PricedSite = Pick<SiteSettings, 'tariffs' | 'co2KgPerKwh' | 'isOffGrid'>;

/** Returns null before the first tariff takes effect. */
export function findTariff(tariffs: readonly Tariff[], date: IsoDate): Tariff | null {
  return tariffs.filter(({effectiveFrom}) => effectiveFrom <= date).at(-1) ?? null;
}

function multiplyKnown(a: number | null | undefined, b: number | null | undefined): number | undefined {
  return typeof a === 'number' && typeof b === 'number' ? a * b : undefined;
}

/**
 * Without a measured export, what the site did not consume counts as exported: all of the generation
 * where no consumption is measured either.
 */
export function splitGeneration(
  {isOffGrid}: PricedSite,
  {generationKwh, consumptionKwh, exportKwh}: SiteDayEnergy,
): {exportedKwh?: number; selfConsumedKwh?: number} {
  if (typeof generationKwh !== 'number') {
    return {exportedKwh: exportKwh ?? undefined};
  }
  const exportedKwh = isOffGrid ? 0 : (exportKwh ?? Math.max(0, generationKwh - (consumptionKwh ?? 0)));
  return {exportedKwh, selfConsumedKwh: Math.max(0, generationKwh - exportedKwh)};
}

/** Prices each day with the tariff in effect on it. */
export function calculateEnergyValue(site: PricedSite, days: readonly SiteDayEnergy[]): EnergyValue {
  const pricedDays = days.map(day => ({
    ...day,
    ...splitGeneration(site, day),
    ...findTariff(site.tariffs, day.date),
  }));
  const sumDays = (getValue: (day: (typeof pricedDays)[number]) => number | undefined): number | null =>
    sumKnown(pricedDays.map(getValue)) ?? null;
  return {
    exportRevenue: sumDays(day => multiplyKnown(day.exportedKwh, day.exportPricePerKwh)),
    savings: sumDays(day => multiplyKnown(day.selfConsumedKwh, day.importPricePerKwh)),
    importCost: sumDays(day => multiplyKnown(day.importKwh, day.importPricePerKwh)),
    co2AvoidedKg: sumDays(day => multiplyKnown(day.generationKwh, site.co2KgPerKwh)),
  };
}
