import type {Asset} from 'domain/assets/types';
import {findCountedNodes, listNodes, sumFlow, type FlowKind, type FlowNode} from 'domain/energy/flowTree';
import {calculateSiteFlows, hasGridMeter} from 'domain/energy/siteFlows';
import {sumKnown} from 'domain/statistics';

import {HEAT_FIELDS, PERFORMANCE_FIELDS, type TotalField, type Totals} from './totals';

/** The assets' own totals in one period. */
export interface PeriodTotals {
  getTotals(asset: Asset): Totals;
  /** True for an asset that had begun to report by then, so that its silence is missing data. */
  isInService(asset: Asset): boolean;
}

function sumFields(
  nodes: readonly FlowNode[],
  flow: FlowKind | null,
  fields: readonly TotalField[],
  {getTotals}: PeriodTotals,
): Totals {
  return Object.fromEntries(
    fields.map(field => [field, sumFlow(nodes, flow, asset => getTotals(asset)[field])]),
  );
}

/** Returns the covered hours of the assets that add to `flow`, weighted by their capacity. */
function calculateCoveredHours(
  nodes: readonly FlowNode[],
  flow: FlowKind | null,
  {getTotals, isInService}: PeriodTotals,
): number | undefined {
  const isOfFlow = (node: FlowNode): boolean => flow === null || node.flow === flow;
  const isMeasuring = (node: FlowNode): boolean =>
    isOfFlow(node) && getTotals(node.asset).forwardKwh !== undefined;
  const isMissing = (node: FlowNode): boolean =>
    isOfFlow(node) && isInService(node.asset) && !listNodes(node.children).some(isMeasuring);
  const parts = findCountedNodes(nodes, node => isMeasuring(node) || isMissing(node)).map(({asset}) => asset);
  const capacityKw = sumKnown(parts.map(part => part.capacityKw));
  const capacityHours = sumKnown(parts.map(part => (getTotals(part).coveredHours ?? 0) * part.capacityKw));
  return capacityKw === undefined || capacityHours === undefined ? undefined : capacityHours / capacityKw;
}

/** Follows the order in which `calculateSiteFlows` chooses the source of consumption. */
function calculateConsumptionCoveredHours(
  roots: readonly FlowNode[],
  isOffGrid: boolean,
  period: PeriodTotals,
): number | undefined {
  const findLowest = (hours: (number | undefined)[]): number | undefined =>
    hours.flatMap(value => value ?? []).sort((a, b) => a - b)[0];
  const balanceFlows: FlowKind[] =
    isOffGrid || hasGridMeter(roots) ? ['generation', 'grid', 'storage'] : ['load'];
  return (
    calculateCoveredHours(roots, 'consumption', period) ??
    findLowest(listNodes(roots).map(({asset}) => period.getTotals(asset).consumptionCoveredHours)) ??
    findLowest(balanceFlows.map(flow => calculateCoveredHours(roots, flow, period)))
  );
}

export function deriveSiteEnergy(
  roots: readonly FlowNode[],
  isOffGrid: boolean,
  period: PeriodTotals,
): Totals {
  const flows = calculateSiteFlows(roots, isOffGrid, asset => {
    const {forwardKwh, reverseKwh, consumptionKwh} = period.getTotals(asset);
    return {forward: forwardKwh, reverse: reverseKwh, consumption: consumptionKwh};
  });
  return {
    generationKwh: flows.generation,
    consumptionKwh: flows.consumption,
    importKwh: flows.gridImport,
    exportKwh: flows.gridExport,
    dischargeKwh: flows.discharge,
    chargeKwh: flows.charge,
  };
}

/** Returns the figures that a site's days hold besides energy. */
export function deriveSiteFigures(
  roots: readonly FlowNode[],
  isOffGrid: boolean,
  period: PeriodTotals,
): Totals {
  const consumptionCoveredHours = calculateConsumptionCoveredHours(roots, isOffGrid, period);
  return {
    ...sumFields(roots, 'generation', PERFORMANCE_FIELDS, period),
    ...sumFields(roots, 'load', HEAT_FIELDS, period),
    coveredHours:
      calculateCoveredHours(roots, 'generation', period) ??
      consumptionCoveredHours ??
      calculateCoveredHours(roots, 'storage', period),
    consumptionCoveredHours,
    gridCoveredHours: calculateCoveredHours(roots, 'grid', period),
  };
}

export function deriveParentEnergy({children, flow}: FlowNode, period: PeriodTotals): Totals {
  return sumFields(children, flow, ['forwardKwh', 'reverseKwh', 'consumptionKwh', 'curtailedKwh'], period);
}

/** Returns the figures that the days of a parent without a data source hold besides energy. */
export function deriveParentFigures(node: FlowNode, period: PeriodTotals): Totals {
  const {children, flow} = node;
  return {
    ...sumFields([node], flow, [...PERFORMANCE_FIELDS, ...HEAT_FIELDS], period),
    coveredHours: calculateCoveredHours(children, flow, period),
  };
}
