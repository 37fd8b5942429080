import {isGeneratorType, type Asset} from 'domain/assets/types';
import {splitRange, type StepFunction} from 'domain/energy/steps';
import {createSiteReadings, type SiteReadings} from 'domain/models/inputs';
import {unpackMetrics, type ReadingDay} from 'domain/readings/readingDay';
import type {Site} from 'domain/sites/types';
import {
  DAY_MS,
  getLocalDayRange,
  getUtcDayStart,
  HOUR_MS,
  type EpochMs,
  type IsoDate,
  type TimeRange,
  type UtcOffsets,
} from 'domain/time';

import {DERIVED_INTERVAL_MS, type IntervalPower, type PowerGrid} from './derivedPower';
import {calculateFleetCapacityFactor} from './performance';
import type {Totals} from './totals';

export interface SiteRollupInput {
  /** With `utcOffsets` that reach back to `dates`. */
  site: Site;
  assets: readonly Asset[];
  /** Each asset's days, ascending: those around `dates`, and the nearest of a counter with a long gap. */
  daysByAssetId: ReadonlyMap<string, readonly ReadingDay[]>;
  /** When each asset's energy begins, as far as earlier rollups have seen. */
  firstTimes: Readonly<Record<string, EpochMs>>;
  /** Consecutive dates. They name both the UTC days of the hours and the local days of the daily totals. */
  dates: readonly IsoDate[];
}

export type PeriodKind = 'hours' | 'days';

/** What the steps of one site's rollup share. The last three members grow as assets are rolled up. */
export interface RollupContext extends SiteRollupInput, PowerGrid, Record<PeriodKind, TimeRange[]> {
  readings: SiteReadings;
  fleetFactorByType: ReadonlyMap<string, StepFunction>;
  firstTimes: Record<string, EpochMs>;
  powerByAssetId: Map<string, IntervalPower>;
  /** The totals that an asset adds to its parent's and its site's. */
  totalsByAssetId: Map<string, Record<PeriodKind, Totals[]>>;
}

export interface OwnerRollup extends Record<PeriodKind, Totals[]> {
  /** Null for the site. */
  assetId: string | null;
  /** The days among `dates`: derived ones, and measured ones with their expected values recomputed. */
  readingDays: ReadingDay[];
}

/** Returns the time that `dates` span as UTC days or as local days. */
export function getRollupRange(utcOffsets: UtcOffsets, dates: readonly IsoDate[]): TimeRange {
  const [firstDate, lastDate] = [dates[0], dates[dates.length - 1]];
  return {
    start: Math.min(getUtcDayStart(firstDate), getLocalDayRange(utcOffsets, firstDate).start),
    end: Math.max(getUtcDayStart(lastDate) + DAY_MS, getLocalDayRange(utcOffsets, lastDate).end),
  };
}

export function listMeasuredDays({daysByAssetId}: SiteRollupInput, assetId: string): ReadingDay[] {
  return daysByAssetId.get(assetId)?.filter(({isDerived}) => !isDerived) ?? [];
}

export function createRollupContext(input: SiteRollupInput): RollupContext {
  const {site, assets, dates} = input;
  const start = getUtcDayStart(dates[0]);
  const intervals = splitRange(getRollupRange(site.utcOffsets, dates), DERIVED_INTERVAL_MS);
  const readings = createSiteReadings(
    assets,
    Object.fromEntries(assets.map(({id}) => [id, unpackMetrics(listMeasuredDays(input, id))])),
  );
  const generatorTypes = [...new Set(assets.map(({type}) => type).filter(isGeneratorType))];
  return {
    ...input,
    hours: splitRange({start, end: start + dates.length * DAY_MS}, HOUR_MS),
    days: dates.map(date => getLocalDayRange(site.utcOffsets, date)),
    intervals,
    readings,
    fleetFactorByType: new Map(
      generatorTypes.map(type => [type, calculateFleetCapacityFactor(type, readings, intervals)]),
    ),
    firstTimes: {...input.firstTimes},
    powerByAssetId: new Map(),
    totalsByAssetId: new Map(),
  };
}
