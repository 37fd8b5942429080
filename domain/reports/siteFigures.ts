import type {Alert} from 'domain/alerts/alert';
import {isGeneratorType, type Asset} from 'domain/assets/types';
import {buildFlowTree, listNodes, sumFlow, type FlowNode} from 'domain/energy/flowTree';
import {calculateEnergyValue, splitGeneration} from 'domain/energy/money';
import type {DateRange} from 'domain/energy/periods';
import type {DayTotals} from 'domain/rollups/totals';
import type {Site} from 'domain/sites/types';
import {sumKnown} from 'domain/statistics';
import type {EpochMs} from 'domain/time';
import type {Visit} from 'domain/visits/types';

import {toCurrencyAmounts, type CurrencyAmounts} from './currencyAmounts';
import {calculateLosses, type Losses} from './losses';
import {
  calculatePeriodFigures,
  getCoverageRatio,
  getEnergyKwh,
  MIN_COMPARABLE_COVERAGE_RATIO,
  selectDays,
  type PeriodFigures,
} from './periodFigures';
import {getPeriodRange, getPreviousDates} from './periods';
import {calculateAlertResponse, type AlertResponse} from './responseTimes';
import type {EnergyProfile} from './types';

/** What the first page states of a site or a portfolio. */
export interface SummaryFigures {
  profile: EnergyProfile;
  period: PeriodFigures;
  previous: PeriodFigures;
  /** False while the last day of the period is running. */
  isFinished: boolean;
  capacityKw: number | null;
  exportRevenue: CurrencyAmounts;
  savings: CurrencyAmounts;
  importCost: CurrencyAmounts;
  co2AvoidedKg: number | null;
  losses: Losses;
  /** The asset alerts that were unresolved at some time in the period, ascending. */
  alerts: AlertResponse[];
  /** The visits that began in the period, ascending. */
  visits: Visit[];
}

export interface SiteFigures extends SummaryFigures {
  site: Site;
  /** Without a grid meter these two are inferred; see `splitGeneration`. */
  exportedKwh: number | null;
  selfConsumedKwh: number | null;
  gridCoverageRatio: number;
  consumptionCoverageRatio: number;
}

export interface SiteRecords {
  site: Site;
  assets: readonly Asset[];
  /** The site's totals in the period and in the previous one. */
  days: readonly DayTotals[];
  alerts: readonly Alert[];
  /** Ascending by check-in. Those outside the period can still answer its alerts. */
  visits: readonly Visit[];
}

function getProfile(roots: readonly FlowNode[]): EnergyProfile {
  const flows = new Set(listNodes(roots).map(({flow}) => flow));
  if (flows.has('generation') || roots.length === 0) {
    return 'generation';
  }
  return flows.has('storage') && !flows.has('load') && !flows.has('consumption') ? 'storage' : 'consumption';
}

export function calculateSiteFigures(records: SiteRecords, dates: DateRange, now: EpochMs): SiteFigures {
  const {site, assets, alerts, visits} = records;
  const clock = {utcOffsets: site.utcOffsets, now};
  const {start, end} = getPeriodRange(site.utcOffsets, dates);
  const roots = buildFlowTree(assets);
  const days = selectDays(records.days, dates);
  const period = calculatePeriodFigures(days, dates, clock);
  const value = calculateEnergyValue(site, days);
  const splits = days.map(day => splitGeneration(site, day));
  return {
    site,
    profile: getProfile(roots),
    period,
    previous: calculatePeriodFigures(records.days, getPreviousDates(dates), clock),
    isFinished: end <= now,
    capacityKw:
      sumFlow(roots, 'generation', ({type, capacityKw}) =>
        isGeneratorType(type) ? capacityKw : undefined,
      ) ?? null,
    exportRevenue: toCurrencyAmounts(value.exportRevenue, site.currency),
    savings: toCurrencyAmounts(value.savings, site.currency),
    importCost: toCurrencyAmounts(value.importCost, site.currency),
    co2AvoidedKg: value.co2AvoidedKg,
    exportedKwh: sumKnown(splits.map(({exportedKwh}) => exportedKwh)) ?? null,
    selfConsumedKwh: sumKnown(splits.map(({selfConsumedKwh}) => selfConsumedKwh)) ?? null,
    gridCoverageRatio: getCoverageRatio(period.totals.gridCoveredHours, dates, clock),
    consumptionCoverageRatio: getCoverageRatio(period.totals.consumptionCoveredHours, dates, clock),
    losses: calculateLosses(site, days),
    alerts: alerts
      .filter(
        ({assetId, openedAt, resolvedAt}) =>
          assetId !== null && openedAt < end && (resolvedAt ?? end) >= start,
      )
      .sort((a, b) => a.openedAt - b.openedAt)
      .map(alert => calculateAlertResponse(alert, visits)),
    visits: visits.filter(({checkInAt}) => checkInAt >= start && checkInAt < end),
  };
}

/** Returns the relative change in energy, or null when missing data or an unfinished period would distort it. */
export function calculateEnergyChange({
  profile,
  period,
  previous,
  isFinished,
}: SummaryFigures): number | null {
  const [energyKwh, previousKwh] = [period, previous].map(({totals}) => getEnergyKwh(profile, totals));
  const isComparable =
    Math.min(period.coverageRatio, previous.coverageRatio) >= MIN_COMPARABLE_COVERAGE_RATIO;
  return isFinished && isComparable && energyKwh !== null && previousKwh ? energyKwh / previousKwh - 1 : null;
}
