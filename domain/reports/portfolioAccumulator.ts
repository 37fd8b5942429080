import type {DateRange} from 'domain/energy/periods';
import {aggregateTotals} from 'domain/rollups/totals';
import {sumKnown} from 'domain/statistics';
import {listDates} from 'domain/time';

import {sumByCurrency} from './currencyAmounts';
import {mapCauses, sumLosses} from './losses';
import type {PeriodFigures, PeriodTotals} from './periodFigures';
import {getPeriodRange, getPreviousDates} from './periods';
import type {SiteFigures, SummaryFigures} from './siteFigures';
import type {EnergyProfile} from './types';

const PROFILE_PRIORITY: EnergyProfile[] = ['generation', 'consumption', 'storage'];
const MAX_PART_COUNT = 20;

/** The days of one site, or the summed days of several that have the same profile. */
interface PortfolioPart extends Pick<SummaryFigures, 'profile' | 'period' | 'previous'> {
  coverageWeight: number;
}

/** A site that had not begun to report is absent, which is not missing data. */
function getCoverageWeight({site, period, capacityKw}: SiteFigures): number {
  const isCommissioned =
    site.summary.lastSeenAt !== null && site.createdAt < getPeriodRange(site.utcOffsets, period.dates).end;
  return period.coverageRatio > 0 || isCommissioned ? (capacityKw ?? 1) : 0;
}

function combineParts(
  allParts: readonly PortfolioPart[],
  profile: EnergyProfile,
  dates: DateRange,
): PortfolioPart {
  const parts = allParts.filter(part => part.profile === profile);
  const coverageWeight = sumKnown(parts.map(part => part.coverageWeight)) ?? 0;
  const combineTotals = (
    range: DateRange,
    getTotals: (part: PortfolioPart) => PeriodTotals,
  ): PeriodTotals => ({
    dates: range,
    totals: aggregateTotals(parts.map(part => getTotals(part).totals)),
    coverageRatio:
      (sumKnown(parts.map(part => getTotals(part).coverageRatio * part.coverageWeight)) ?? 0) /
      (coverageWeight || 1),
  });
  const combinePeriod = (name: 'period' | 'previous', range: DateRange): PeriodFigures => ({
    ...combineTotals(range, part => part[name]),
    days: listDates(range.firstDate, range.lastDate).map((date, index) =>
      combineTotals({firstDate: date, lastDate: date}, part => part[name].days[index]),
    ),
  });
  return {
    profile,
    coverageWeight,
    period: combinePeriod('period', dates),
    previous: combinePeriod('previous', getPreviousDates(dates)),
  };
}

/** Sums the sites' days as they are added, because a year's days of 500 sites do not fit a function's memory. */
export class PortfolioAccumulator {
  private readonly sites: SiteFigures[] = [];
  private parts: PortfolioPart[] = [];

  constructor(private readonly dates: DateRange) {}

  addSite(figures: SiteFigures): void {
    const {profile, period, previous} = figures;
    this.sites.push({...figures, period: {...period, days: []}, previous: {...previous, days: []}});
    this.parts.push({profile, period, previous, coverageWeight: getCoverageWeight(figures)});
    if (this.parts.length > MAX_PART_COUNT) {
      this.parts = this.listProfiles().map(name => combineParts(this.parts, name, this.dates));
    }
  }

  /** Returns the sites by name, without their days. */
  listSites(): SiteFigures[] {
    return [...this.sites].sort((a, b) => a.site.name.localeCompare(b.site.name, 'en', {numeric: true}));
  }

  /** Each site contributes its own local days. Energy and coverage are those of the sites of the leading profile. */
  calculateFigures(): SummaryFigures {
    const {sites} = this;
    const {profile, period, previous} = combineParts(
      this.parts,
      this.listProfiles()[0] ?? 'generation',
      this.dates,
    );
    return {
      profile,
      period,
      previous,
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

  /** Returns the profiles of the sites in service, the leading one first. */
  private listProfiles(): EnergyProfile[] {
    return PROFILE_PRIORITY.filter(profile =>
      this.parts.some(part => part.profile === profile && part.coverageWeight > 0),
    );
  }
}
