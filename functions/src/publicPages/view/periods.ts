import {DateTime} from 'luxon';

import {isoDateSchema} from 'domain/fieldSchemas';
import type {PublicMetric} from 'domain/publicPages/types';
import type {IsoDate} from 'domain/time';

import type {Period, PeriodKind} from './types';

const FIRST_DATE = '2000-01-01';
const ID_LENGTHS: Record<PeriodKind, number> = {
  day: 'YYYY-MM-DD'.length,
  month: 'YYYY-MM'.length,
  year: 'YYYY'.length,
};

/** A day's curve is power. Months and years can chart energy, peak power or CO₂. */
export function listPeriodKinds(metrics: readonly PublicMetric[]): PeriodKind[] {
  if (metrics.includes('power') || metrics.includes('consumption')) {
    return ['day', 'month', 'year'];
  }
  return metrics.includes('energy') || metrics.includes('co2') ? ['month', 'year'] : [];
}

/** Returns the period of `kind` that contains `date`. */
export function getPeriod(kind: PeriodKind, date: IsoDate): Period {
  const day = DateTime.fromISO(date, {zone: 'utc'});
  return {
    kind,
    id: date.slice(0, ID_LENGTHS[kind]),
    firstDate: day.startOf(kind).toFormat('yyyy-MM-dd'),
    lastDate: day.endOf(kind).toFormat('yyyy-MM-dd'),
  };
}

/** Returns the period that `id` names, or without one the current one. Null: it has no chart or has not begun. */
export function selectPeriod(
  id: string | undefined,
  metrics: readonly PublicMetric[],
  today: IsoDate,
): Period | null {
  const kind = listPeriodKinds(metrics).find(
    candidate => id === undefined || id.length === ID_LENGTHS[candidate],
  );
  const date = id === undefined ? today : `${id}-01-01`.slice(0, ID_LENGTHS.day);
  const isValidDate = isoDateSchema.isValidSync(date) && date >= FIRST_DATE && date <= today;
  return kind && isValidDate ? getPeriod(kind, date) : null;
}
