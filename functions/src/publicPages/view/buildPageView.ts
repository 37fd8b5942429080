import {isGeneratorType} from 'domain/assets/types';
import {buildFlowTree, findCountedNodes} from 'domain/energy/flowTree';
import {getAllDates} from 'domain/energy/periods';
import type {SeriesByMetric} from 'domain/readings/metrics';
import {EMPTY_SITE_SUMMARY} from 'domain/sites/summary';
import {sumKnown} from 'domain/statistics';
import {getLocalDate} from 'domain/time';

import {buildAssetView, getFreshness, listShownAssets} from './buildAssetViews';
import {buildHistory} from './buildHistory';
import {calculateCo2AvoidedKg, isKnown, selectFigures, summariseDates} from './figures';
import {getPeriod} from './periods';
import type {Figure, Freshness, PageView, Period, PeriodKind, ViewInput} from './types';

/** Keeps a page under 100 kB whatever the number of assets and the length of their names. */
const ASSET_PAGE_SIZE = 48;
/** A site has the first of these that any of its assets has. */
const FRESHNESS_ORDER: Freshness[] = ['live', 'standby', 'stale', 'manual', 'waiting'];

interface ViewSelection {
  period: Period | null;
  daySeries: SeriesByMetric;
  assetPageNumber: number;
}

function listLiveFigures({data, metrics}: ViewInput, freshness: Freshness): Figure[] {
  const {power} = freshness === 'stale' ? EMPTY_SITE_SUMMARY : data.site.summary;
  const gridDirection =
    (power.gridKw ?? 0) < 0 ? {id: 'export', label: 'Exporting now'} : {id: 'import', label: 'Importing now'};
  return selectFigures(metrics, [
    {
      requiredMetrics: ['power'],
      id: 'generation',
      label: 'Generating now',
      value: power.generationKw,
      unit: 'kW',
    },
    {
      requiredMetrics: ['consumption'],
      id: 'consumption',
      label: 'Using now',
      value: power.consumptionKw,
      unit: 'kW',
    },
    {
      requiredMetrics: ['consumption'],
      ...gridDirection,
      value: power.gridKw && Math.abs(power.gridKw),
      unit: 'kW',
    },
    {
      requiredMetrics: ['battery'],
      id: 'charge',
      label: 'Battery charge',
      value: power.batterySocPct,
      unit: '%',
    },
  ]).filter((figure, index) => index === 0 || isKnown(figure));
}

function listTotals({data, metrics, now}: ViewInput): Figure[] {
  const {utcOffsets} = data.site;
  const allTime = summariseDates(data, getAllDates(utcOffsets, now));
  const sumGenerationKwh = (kind: PeriodKind): number | undefined =>
    summariseDates(data, getPeriod(kind, getLocalDate(utcOffsets, now))).totals.generationKwh;
  return selectFigures(metrics, [
    {
      requiredMetrics: ['energy'],
      id: 'generationToday',
      label: 'Generated today',
      value: sumGenerationKwh('day'),
      unit: 'kWh',
    },
    {
      requiredMetrics: ['energy'],
      id: 'generationMonth',
      label: 'This month',
      value: sumGenerationKwh('month'),
      unit: 'kWh',
    },
    {
      requiredMetrics: ['energy'],
      id: 'generationTotal',
      label: 'All time',
      value: allTime.totals.generationKwh,
      unit: 'kWh',
    },
    {
      requiredMetrics: ['co2'],
      id: 'co2Total',
      label: 'CO₂ avoided',
      value: calculateCo2AvoidedKg(data.site, allTime),
      unit: 'kg',
    },
  ]);
}

function calculateCapacityKw({data, metrics}: ViewInput): number | null {
  const generators = findCountedNodes(buildFlowTree(data.assets), ({asset}) => isGeneratorType(asset.type));
  return metrics.includes('power') ? (sumKnown(generators.map(({asset}) => asset.capacityKw)) ?? null) : null;
}

/** Copies the allowed values one by one; no stored document is spread into the view. Null: no such asset page. */
export function buildPageView(
  input: ViewInput,
  {period, daySeries, assetPageNumber}: ViewSelection,
): PageView | null {
  const {site, assets} = input.data;
  const shownAssets = listShownAssets(input);
  const pageCount = Math.max(1, Math.ceil(shownAssets.length / ASSET_PAGE_SIZE));
  if (assetPageNumber > pageCount) {
    return null;
  }
  // A hidden meter that still reports must not make silent generators look live.
  const reportingAssets = shownAssets.length > 0 ? shownAssets.map(({asset}) => asset) : assets;
  const assetStates = reportingAssets.map(asset => getFreshness(input, asset));
  const freshness = FRESHNESS_ORDER.find(state => assetStates.includes(state)) ?? 'waiting';
  const readingTimes = reportingAssets.flatMap(({lastSeenAt}) => lastSeenAt ?? []);
  return {
    siteName: site.name,
    utcOffsets: site.utcOffsets,
    generatedAt: input.now,
    freshness,
    lastReadingAt: readingTimes.length > 0 ? Math.max(...readingTimes) : null,
    assetTypes: [...new Set(shownAssets.map(({asset}) => asset.type))],
    capacityKw: calculateCapacityKw(input),
    live: listLiveFigures(input, freshness),
    totals: listTotals(input),
    assets: {
      items: shownAssets
        .slice((assetPageNumber - 1) * ASSET_PAGE_SIZE, assetPageNumber * ASSET_PAGE_SIZE)
        .map(listedAsset => buildAssetView(input, listedAsset)),
      pageNumber: assetPageNumber,
      pageCount,
      staleCount: shownAssets.filter(({asset}) => getFreshness(input, asset) === 'stale').length,
    },
    history: period && buildHistory(input, period, daySeries),
  };
}
