import {calculateGenerationValue} from 'domain/energy/generationValue';
import type {DayTotals, Totals} from 'domain/rollups/totals';
import type {Site} from 'domain/sites/types';
import {sumKnown} from 'domain/statistics';

import {sumByCurrency, toCurrencyAmounts, type CurrencyAmounts} from './currencyAmounts';

const ENERGY_BY_CAUSE = {
  outage: ({outageLostKwh}: Totals) => outageLostKwh,
  underperformance: ({lostKwh, outageLostKwh = 0}: Totals) =>
    lostKwh === undefined ? undefined : Math.max(0, lostKwh - outageLostKwh),
  silence: ({silenceLostKwh}: Totals) => silenceLostKwh,
  curtailment: ({curtailedKwh}: Totals) => curtailedKwh,
};

export type LossCause = keyof typeof ENERGY_BY_CAUSE;
const LOSS_CAUSES = Object.keys(ENERGY_BY_CAUSE) as LossCause[];
/** Curtailment is reported beside these, and is not a loss. */
export const FAULT_CAUSES = LOSS_CAUSES.filter(cause => cause !== 'curtailment');

export interface Loss {
  energyKwh: number | null;
  value: CurrencyAmounts;
}

export type Losses = Record<LossCause, Loss>;

export function mapCauses(getLoss: (cause: LossCause) => Loss): Losses {
  return Object.fromEntries(LOSS_CAUSES.map(cause => [cause, getLoss(cause)])) as Losses;
}

export function calculateLosses(site: Site, days: readonly DayTotals[]): Losses {
  return mapCauses(cause => {
    const amounts = days.map(day => ({date: day.date, energyKwh: ENERGY_BY_CAUSE[cause](day)}));
    return {
      energyKwh: sumKnown(amounts.map(({energyKwh}) => energyKwh)) ?? null,
      value: toCurrencyAmounts(calculateGenerationValue(site, days, amounts), site.currency),
    };
  });
}

export function sumLosses(losses: readonly Loss[]): Loss {
  return {
    energyKwh: sumKnown(losses.map(({energyKwh}) => energyKwh)) ?? null,
    value: sumByCurrency(losses.map(({value}) => value)),
  };
}

export function getTotalLoss(losses: Losses): Loss {
  return sumLosses(FAULT_CAUSES.map(cause => losses[cause]));
}

/** Returns the energy that an asset or a site lost to all of `FAULT_CAUSES`. */
export function getTotalLostKwh(totals: Totals): number | null {
  return sumKnown(FAULT_CAUSES.map(cause => ENERGY_BY_CAUSE[cause](totals))) ?? null;
}
