import {sumKnown} from 'domain/statistics';
import type {IsoDate} from 'domain/time';

import {calculateEnergyValue, findTariff, type PricedSite, type SiteDayEnergy} from './money';

/** What a generated kWh earned on average that day; without generation, what the first would have earned. */
function calculateGenerationPrice(site: PricedSite, day: SiteDayEnergy): number | undefined {
  const tariff = findTariff(site.tariffs, day.date);
  if (tariff === null) {
    return undefined;
  }
  if (!day.generationKwh) {
    return site.isOffGrid || day.consumptionKwh ? tariff.importPricePerKwh : tariff.exportPricePerKwh;
  }
  const {exportRevenue, savings} = calculateEnergyValue(site, [day]);
  return ((exportRevenue ?? 0) + (savings ?? 0)) / day.generationKwh;
}

/**
 * Returns the money that one generator's produced or lost energy stands for, or null without a price.
 * No meter tells which generator's energy was exported, so each day's is priced at the site's average.
 */
export function calculateGenerationValue(
  site: PricedSite,
  siteDays: readonly SiteDayEnergy[],
  amounts: readonly {date: IsoDate; energyKwh: number | null | undefined}[],
): number | null {
  const values = amounts.map(({date, energyKwh}) => {
    const price = calculateGenerationPrice(site, siteDays.find(day => day.date === date) ?? {date});
    return price === undefined || typeof energyKwh !== 'number' ? undefined : energyKwh * price;
  });
  return sumKnown(values) ?? null;
}
