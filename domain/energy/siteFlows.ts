import {sumKnown} from 'domain/statistics';

import {sumFlow, type FlowNode} from './flowTree';

/** An asset's power or energy in each direction; neither is negative. An absent value is unknown. */
export interface DirectedValues {
  forward?: number;
  reverse?: number;
  /** The site's consumption as a meter or inverter reports it in `consumption_kw`. */
  consumption?: number;
}

/** A site's power or energy by flow, in the unit of the assets' values. An absent value is unknown. */
export interface SiteFlows {
  generation?: number;
  consumption?: number;
  gridImport?: number;
  gridExport?: number;
  discharge?: number;
  charge?: number;
}

export function splitPower(netKw: number | undefined, consumptionKw: number | undefined): DirectedValues {
  return netKw === undefined
    ? {consumption: consumptionKw}
    : {forward: Math.max(0, netKw), reverse: Math.max(0, -netKw), consumption: consumptionKw};
}

export function hasGridMeter<SiteAsset>(nodes: readonly FlowNode<SiteAsset>[]): boolean {
  return nodes.some(({flow, children}) => flow === 'grid' || hasGridMeter(children));
}

function calculateBalance(flows: SiteFlows): number | undefined {
  const supply = sumKnown([flows.generation, flows.gridImport, flows.discharge]);
  return supply === undefined
    ? undefined
    : Math.max(0, supply - (flows.gridExport ?? 0) - (flows.charge ?? 0));
}

/** The one definition of a site's totals, for live power, today's energy and the rollups alike. */
export function calculateSiteFlows<SiteAsset>(
  roots: readonly FlowNode<SiteAsset>[],
  isOffGrid: boolean,
  getValues: (asset: SiteAsset) => DirectedValues | undefined,
): SiteFlows {
  const getForward = (asset: SiteAsset): number | undefined => getValues(asset)?.forward;
  const getReverse = (asset: SiteAsset): number | undefined => getValues(asset)?.reverse;
  const flows: SiteFlows = {
    generation: sumFlow(roots, 'generation', getForward),
    gridImport: sumFlow(roots, 'grid', getForward),
    gridExport: sumFlow(roots, 'grid', getReverse),
    discharge: sumFlow(roots, 'storage', getForward),
    charge: sumFlow(roots, 'storage', getReverse),
  };
  flows.consumption =
    sumFlow(roots, 'consumption', getForward) ?? sumFlow(roots, null, asset => getValues(asset)?.consumption);
  if (flows.consumption === undefined) {
    if (isOffGrid || flows.gridImport !== undefined) {
      flows.consumption = calculateBalance(flows);
    } else if (!hasGridMeter(roots)) {
      flows.consumption = sumFlow(roots, 'load', getForward);
    }
  }
  return flows;
}
