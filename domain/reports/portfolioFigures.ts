import {sumKnown} from 'domain/energy/flowTree';
import type {DateRange} from 'domain/energy/periods';
import {aggregateTotals} from 'domain/rollups/totals';

import {sumByCurrency} from './currencyAmounts';
import {mapCauses, sumLosses} from './losses';
import {calculatePeriodFigures, type PeriodFigures, type PeriodTotals} from './periodFigures';
import {getPeriodRange, getPreviousDates} from './periods';
import type {SiteFigures, SummaryFigures} from './siteFigures';
import type {EnergyProfile} from './types';

const PROFILE_PRIORITY: EnergyProfile[] = ['generation', 'consumption', 'storage'];
const UTC_CLOCK = {utcOffsets: [{from: 0, offsetMin: 0}], now: Infinity};

/** A site that had not begun to report is absent, which is not missing data. */
function getCoverageWeight({site, period, capacityKw}: SiteFigures): number {
  const isCommissioned =
    site.summary.lastSeenAt !== null && site.createdAt < getPeriodRange(site.utcOffsets, period.dates).end;
  return period.coverageRatio > 0 || isCommissioned ? (capacityKw ?? 1) : 0;
}

function combinePeriods(
  periods: readonly PeriodFigures[],
  weights: readonly number[],
  dates: DateRange,
): PeriodFigures {
  const totalWeight = sumKnown(weights) || 1;
  const combineTotals = (range: DateRange, parts: readonly PeriodTotals[]): PeriodTotals => ({
    dates: range,
    totals: aggregateTotals(parts.map(({totals}) => totals)),
    coverageRatio:
      (sumKnown(parts.map((part, index) => part.coverageRatio * weights[index])) ?? 0) / totalWeight,
  });
  return {
    ...combineTotals(dates, periods),
    days: calculatePeriodFigures([], dates, UTC_CLOCK).days.map((day, index) =>
      combineTotals(
        day.dates,
        periods.map(({days}) => days[index]),
      ),
    ),
  };
}

/** Each site contributes its own local days. Energy and coverage are those of the sites of the leading profile. */
export function calculatePortfolioFigures(sites: readonly SiteFigures[], dates: DateRange): SummaryFigures {
  const profile =
    PROFILE_PRIORITY.find(candidate => sites.some(site => site.profile === candidate)) ?? 'generation';
  const leadingSites = sites.filter(site => site.profile === profile);
  const weights = leadingSites.map(getCoverageWeight);
  return {
    profile,
    period: combinePeriods(
      leadingSites.map(({period}) => period),
      weights,
      dates,
    ),
    previous: combinePeriods(
      leadingSites.map(({previous}) => previous),
      weights,
      getPreviousDates(dates),
    ),
    isFinished: sites.every(({isFinished}) => isFinished),
    capacityKw: sumKnown(sites.map(({capacityKw}) => capacityKw)) ?? null,
    exportRevenue: sumByCurrency(sites.map(({exportRevenue}) => exportRevenue)),
    savings: sumByCurrency(sites.map(({savings}) => savings)),
    importCost: sumByCurrency(sites.map(({importCost}) => importCost)),
    co2AvoidedKg: sumKnown(sites.map(({co2AvoidedKg}) => co2AvoidedKg)) ?? null,
    losses: mapCauses(cause => sumLosses(sites.map(({losses}) => losses[cause]))),
    alerts: sites.flatMap(({alerts}) => alerts).sort((a, b) => a.alert.openedAt - b.alert.openedAt),
    visits: sites.flatMap(({visits}) => visits).sort((a, b) => a.checkInAt - b.checkInAt),
  };
}
