import {ASSET_TYPES, GENERATOR_TYPES, type AssetType, type GeneratorType} from 'domain/assets/types';
import {formatRecentTime} from 'domain/format/dates';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {
  formatCount,
  formatNumber,
  formatPercent,
  formatQuantity,
  MISSING_VALUE,
  type Quantity,
} from 'domain/format/numbers';
import {formatPower, toEnergyQuantity, toPowerQuantity} from 'domain/format/units';
import type {Site, SiteSummary} from 'domain/sites/types';
import {sumKnown} from 'domain/statistics';
import {getLocalDate, type UtcOffsets} from 'domain/time';
import type {Option} from 'src/components/common';
import {compareProblemsFirst} from 'src/components/monitoring/ordering';
import {calculatePerformancePct} from 'src/components/monitoring/performance';
import {isCurrent, type DataTime} from 'src/utils/freshness';

export type SiteFilter = 'all' | 'attention' | AssetType;

export interface SummaryViewModel {
  heading: string;
  isLive: boolean;
  generation: Quantity;
  performance: string | null;
  shares: {type: GeneratorType; powerKw: number; label: string}[];
  figures: {label: string; quantity: Quantity; opensAlerts?: boolean}[];
  offlineNote: string | null;
  accessibilityLabel: string;
}

function matchesFilter({summary}: Site, filter: SiteFilter): boolean {
  if (filter === 'all') {
    return true;
  }
  return filter === 'attention' ? summary.status !== 'ok' : summary.assetTypes.includes(filter);
}

/** Offers only the filters that leave some sites and remove others. */
export function listFilters(sites: readonly Site[]): Option<SiteFilter>[] {
  const countSites = (filter: SiteFilter): number => sites.filter(site => matchesFilter(site, filter)).length;
  const filters: Option<SiteFilter>[] = [
    {value: 'attention', label: `Needs attention ${countSites('attention')}`},
    ...ASSET_TYPES.map(type => ({value: type, label: ASSET_TYPE_LABELS[type]})),
  ];
  return [
    {value: 'all', label: `All ${sites.length}`},
    ...filters.filter(({value}) => countSites(value) > 0 && countSites(value) < sites.length),
  ];
}

function normaliseSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the sites to list, problems first. The search ignores case and accents. */
export function selectSites(sites: readonly Site[], filter: SiteFilter, searchText: string): Site[] {
  const query = normaliseSearchText(searchText.trim());
  return sites
    .filter(
      site => matchesFilter(site, filter) && (query === '' || normaliseSearchText(site.name).includes(query)),
    )
    .sort((a, b) =>
      compareProblemsFirst(
        {name: a.name, status: a.summary.status},
        {name: b.name, status: b.summary.status},
      ),
    );
}

export function buildSummary(
  sites: readonly Site[],
  phoneUtcOffsets: UtcOffsets,
  {now, asOf, isConnected}: DataTime,
): SummaryViewModel {
  const sumSites = (
    getValue: (summary: SiteSummary, site: Site) => number | null | undefined,
  ): number | null => sumKnown(sites.map(site => getValue(site.summary, site))) ?? null;
  const generation = toPowerQuantity(sumSites(({power}) => power.generationKw));
  const performancePct = calculatePerformancePct({
    actualKw: sumSites(({power}) => power.performance?.actualKw) ?? 0,
    expectedKw: sumSites(({power}) => power.performance?.expectedKw) ?? 0,
  });
  const performance = performancePct === null ? null : `${formatPercent(performancePct)} of expected`;
  const shares = GENERATOR_TYPES.flatMap(type => {
    const powerKw = sumSites(({power}) => power.generationKwByType[type]);
    return powerKw === null
      ? []
      : {type, powerKw, label: `${ASSET_TYPE_LABELS[type]} ${formatPower(powerKw)}`};
  });
  const todayKwh = sumSites(({energyToday}, {utcOffsets}) =>
    energyToday?.date === getLocalDate(utcOffsets, now) ? energyToday.generationKwh : null,
  );
  const figures = [
    {label: 'Today', quantity: toEnergyQuantity(todayKwh)},
    {label: 'Consumption', quantity: toPowerQuantity(sumSites(({power}) => power.consumptionKw))},
    {
      label: 'Open alerts',
      opensAlerts: true,
      quantity: {value: formatNumber(sumSites(({openAlertCount}) => openAlertCount)), unit: ''},
    },
  ];
  const offlineCount = sumSites(({offlineAssetCount}) => offlineAssetCount) ?? 0;
  const offlineNote = offlineCount > 0 ? `${formatCount(offlineCount, 'offline asset')} not counted` : null;
  const heading = isConnected
    ? 'Generating now'
    : `Generation at ${formatRecentTime(phoneUtcOffsets, asOf, now)}`;
  const spokenFigures = [{label: heading, quantity: generation}, ...figures].map(
    ({label, quantity}) =>
      `${label} ${quantity.value === MISSING_VALUE ? 'unknown' : formatQuantity(quantity)}`,
  );
  return {
    heading,
    isLive: isConnected && sites.some(({summary}) => isCurrent(summary.lastSeenAt, now)),
    generation,
    performance,
    shares,
    figures,
    offlineNote,
    accessibilityLabel: [
      spokenFigures[0],
      performance,
      ...shares.map(({label}) => label),
      ...spokenFigures.slice(1),
      offlineNote,
    ]
      .filter(Boolean)
      .join(', '),
  };
}
