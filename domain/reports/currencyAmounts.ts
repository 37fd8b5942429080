import {formatMoney} from 'domain/format/units';
import {groupBy} from 'domain/groupBy';
import {sumKnown} from 'domain/statistics';

/** At most one amount for each currency. An empty list is unknown. */
export type CurrencyAmounts = {currency: string; amount: number}[];

export function toCurrencyAmounts(amount: number | null | undefined, currency: string): CurrencyAmounts {
  return typeof amount === 'number' ? [{currency, amount}] : [];
}

/** Adds within each currency and never across them. The result is ordered by currency code. */
export function sumByCurrency(lists: readonly CurrencyAmounts[]): CurrencyAmounts {
  return [...groupBy(lists.flat(), ({currency}) => currency)]
    .map(([currency, parts]) => ({currency, amount: sumKnown(parts.map(({amount}) => amount)) ?? 0}))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
}

export function formatAmounts(amounts: CurrencyAmounts): string {
  return (
    amounts.map(({amount, currency}) => formatMoney(amount, currency)).join(' · ') || formatMoney(null, '')
  );
}
