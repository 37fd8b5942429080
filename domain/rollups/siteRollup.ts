import {isGeneratorType} from 'domain/assets/types';
import {calculateAssetFlows, unpackAssetFlows} from 'domain/energy/assetFlows';
import {buildFlowTree, isModelledAsWhole, listNodes, type FlowNode} from 'domain/energy/flowTree';
import {holdExpectedSamples} from 'domain/energy/losses';
import {restrictSteps} from 'domain/energy/steps';
import {groupByUtcDate} from 'domain/readings/series';
import {packExpectation, type ExpectedSample} from 'domain/readings/packing';
import type {ReadingDay} from 'domain/readings/readingDay';
import {getUtcDayStart, type EpochMs} from 'domain/time';

import {calculateAssetDayTotals, listChartMeasures, type AssetHistory} from './assetTotals';
import {calculateBucketTotals} from './bucketTotals';
import {
  calculateIntervalPower,
  deriveParentPower,
  deriveSitePower,
  listDerivedMeasures,
  packDerivedDays,
  toDerivedSeries,
  type DerivedPower,
} from './derivedPower';
import {
  deriveParentEnergy,
  deriveParentFigures,
  deriveSiteEnergy,
  deriveSiteFigures,
  type PeriodTotals,
} from './derivedTotals';
import {calculateExpectation} from './expectation';
import {
  createRollupContext,
  listMeasuredDays,
  type OwnerRollup,
  type PeriodKind,
  type RollupContext,
  type SiteRollupInput,
} from './rollupContext';
import {PERFORMANCE_FIELDS, type Totals} from './totals';

export interface SiteRollup {
  owners: OwnerRollup[];
  firstTimes: Record<string, EpochMs>;
}

function replaceExpected(days: readonly ReadingDay[], samples: readonly ExpectedSample[]): ReadingDay[] {
  const samplesByDate = groupByUtcDate(samples);
  return days.map(day => {
    const daySamples = samplesByDate.get(day.id);
    return {...day, expected: daySamples ? packExpectation(daySamples, getUtcDayStart(day.id)) : null};
  });
}

function rollUpReadings(context: RollupContext, {asset, flow}: FlowNode): OwnerRollup {
  const {site, dates, firstTimes} = context;
  const days = listMeasuredDays(context, asset.id);
  const series = context.readings.seriesByAssetId[asset.id] ?? {};
  const flows = unpackAssetFlows({asset, flow, utcOffsets: site.utcOffsets}, days);
  const history = {asset, series, flows, expectation: calculateExpectation(context, asset, series)};

  const firstTime = Math.min(firstTimes[asset.id] ?? Infinity, flows.forward[0]?.start ?? Infinity);
  if (firstTime < Infinity) {
    firstTimes[asset.id] = firstTime;
  }
  const serviceTime = asset.sourceId === '' ? [] : [{start: firstTime, end: Infinity, value: 1}];
  const peerCapacityFactor = restrictSteps(context.fleetFactorByType.get(asset.type) ?? [], serviceTime);

  const totals = {
    hours: calculateBucketTotals(listChartMeasures(history), context.hours),
    days: calculateAssetDayTotals(history, site, peerCapacityFactor, context.days),
  };
  context.totalsByAssetId.set(asset.id, totals);
  context.powerByAssetId.set(asset.id, calculateIntervalPower(history, context.intervals));
  const writtenDays = days.filter(({id}) => dates.includes(id));
  return {
    assetId: asset.id,
    ...totals,
    readingDays: replaceExpected(writtenDays, history.expectation.expected),
  };
}

function deriveRows(
  context: RollupContext,
  kind: PeriodKind,
  power: DerivedPower,
  deriveTotals: (period: PeriodTotals) => Totals,
): Totals[] {
  return calculateBucketTotals(listDerivedMeasures(power), context[kind]).map((powerTotals, index) => ({
    ...powerTotals,
    ...deriveTotals({
      getTotals: ({id}) => context.totalsByAssetId.get(id)?.[kind][index] ?? {},
      isInService: ({id, sourceId}) =>
        sourceId !== '' && (context.firstTimes[id] ?? Infinity) < context[kind][index].end,
    }),
  }));
}

/** Evaluates the model of a generator without a data source on the summed power of its parts. */
function modelGenerator(context: RollupContext, node: FlowNode, {power}: DerivedPower): AssetHistory {
  const {asset, flow} = node;
  const series = {power_kw: toDerivedSeries(power)};
  const flows = calculateAssetFlows({asset, flow, utcOffsets: context.site.utcOffsets}, series);
  const history = {asset, series, flows, expectation: calculateExpectation(context, asset, series)};
  const ownTotals = context.totalsByAssetId.get(asset.id);
  if (ownTotals && isModelledAsWhole(node)) {
    const days = calculateAssetDayTotals(history, context.site, [], context.days).map((totals, index) =>
      ownTotals.days[index].forwardKwh === undefined
        ? Object.fromEntries(PERFORMANCE_FIELDS.map(field => [field, totals[field]]))
        : ownTotals.days[index],
    );
    context.totalsByAssetId.set(asset.id, {...ownTotals, days});
  }
  return history;
}

/** A parent whose data source was removed keeps the periods that it measured itself. */
function rollUpParent(context: RollupContext, node: FlowNode): OwnerRollup {
  const {site, dates} = context;
  const own = rollUpReadings(context, node);
  const owner = {orgId: site.orgId, siteId: site.id, assetId: node.asset.id};
  let power = deriveParentPower(node, context);
  let days = packDerivedDays(owner, power);
  if (isGeneratorType(node.asset.type)) {
    const {expected} = modelGenerator(context, node, power).expectation;
    power = {...power, expected: holdExpectedSamples(expected, () => true)};
    days = replaceExpected(days, expected);
  }
  const preferOwn = (kind: PeriodKind, deriveTotals: (period: PeriodTotals) => Totals): Totals[] =>
    deriveRows(context, kind, power, deriveTotals).map((totals, index) =>
      own[kind][index].forwardKwh === undefined ? totals : own[kind][index],
    );
  const derivedDays = days.filter(
    day => dates.includes(day.id) && !own.readingDays.some(({id}) => id === day.id),
  );
  return {
    assetId: node.asset.id,
    hours: preferOwn('hours', period => deriveParentEnergy(node, period)),
    days: preferOwn('days', period => ({
      ...deriveParentEnergy(node, period),
      ...deriveParentFigures(node, period),
    })),
    readingDays: [...own.readingDays, ...derivedDays],
  };
}

function rollUpSite(context: RollupContext, roots: readonly FlowNode[]): OwnerRollup {
  const {id: siteId, orgId, isOffGrid} = context.site;
  const power = deriveSitePower(roots, isOffGrid, context);
  return {
    assetId: null,
    hours: deriveRows(context, 'hours', power, period => deriveSiteEnergy(roots, isOffGrid, period)),
    days: deriveRows(context, 'days', power, period => ({
      ...deriveSiteEnergy(roots, isOffGrid, period),
      ...deriveSiteFigures(roots, isOffGrid, period),
    })),
    readingDays: packDerivedDays({orgId, siteId, assetId: null}, power).filter(({id}) =>
      context.dates.includes(id),
    ),
  };
}

/** Returns the rollups of a site and of each of its assets for `input.dates`, from the readings alone. */
export function calculateSiteRollup(input: SiteRollupInput): SiteRollup {
  const context = createRollupContext(input);
  const roots = buildFlowTree(input.assets);
  const childrenFirst = listNodes(roots).reverse();
  const assetRollups = childrenFirst.map(node =>
    node.asset.sourceId === '' && node.children.length > 0
      ? rollUpParent(context, node)
      : rollUpReadings(context, node),
  );
  return {owners: [rollUpSite(context, roots), ...assetRollups], firstTimes: context.firstTimes};
}
