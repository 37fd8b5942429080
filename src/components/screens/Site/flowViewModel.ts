import {isGeneratorType} from 'domain/assets/types';
import {MIN_FLOW_KW} from 'domain/energy/flowTree';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {formatPercent, type Quantity} from 'domain/format/numbers';
import {formatPower, toPowerQuantity} from 'domain/format/units';
import type {Site, SitePower} from 'domain/sites/types';
import {describeDirection} from 'src/components/monitoring/assetState';
import {calculatePerformancePct} from 'src/components/monitoring/performance';
import {ASSET_APPEARANCE, type Appearance} from 'src/theme/appearance';

export interface FlowNodeViewModel extends Appearance {
  key: string;
  label: string;
  power: Quantity;
  /** `in` runs from the node to the site. */
  direction: 'in' | 'out' | 'none';
  /** The node's power relative to the largest, from 0 to 1. */
  weight: number;
}

export interface FlowViewModel {
  nodes: FlowNodeViewModel[];
  hub: {value: string; label: string} | null;
  accessibilityLabel: string;
}

interface Flow extends Appearance {
  key: string;
  label: string;
  /** Positive towards the site. */
  inflowKw: number | null;
  isEstimated?: boolean;
}

/** Without a grid meter, the grid makes up the balance. That is unknown while a flow of the site is. */
function estimateGridKw(otherFlows: readonly Flow[]): number | null {
  const isKnown = otherFlows.length > 0 && otherFlows.every(({inflowKw}) => inflowKw !== null);
  return isKnown ? -otherFlows.reduce((sum, {inflowKw}) => sum + (inflowKw ?? 0), 0) : null;
}

function buildGridFlow({gridKw, consumptionKw}: SitePower, otherFlows: readonly Flow[]): Flow {
  const inflowKw = gridKw ?? estimateGridKw(otherFlows);
  const direction = describeDirection('grid', inflowKw);
  const grid = {...ASSET_APPEARANCE.meter, key: 'grid', inflowKw};
  // With neither a grid meter nor a consumption, nothing tells how much of the output leaves the site.
  if (gridKw === null && consumptionKw === null && direction === 'Exporting') {
    return {...grid, label: 'Site or grid'};
  }
  const label = direction === null || direction === 'Idle' ? 'Grid' : direction;
  return {...grid, label, isEstimated: gridKw === null};
}

function listFlows({isOffGrid, summary: {assetTypes, power}}: Site): Flow[] {
  const generatorTypes = assetTypes.filter(isGeneratorType);
  const flows: Flow[] = [];
  if (generatorTypes.length > 0 || power.generationKw !== null) {
    const identity =
      generatorTypes.length === 1
        ? {...ASSET_APPEARANCE[generatorTypes[0]], label: ASSET_TYPE_LABELS[generatorTypes[0]]}
        : ({icon: 'bolt', tone: 'solar', label: 'Generation'} as const);
    flows.push({...identity, key: 'generation', inflowKw: power.generationKw});
  }
  if (assetTypes.includes('battery')) {
    const activity = describeDirection('storage', power.batteryKw) ?? 'Battery';
    const label =
      power.batterySocPct === null ? activity : `${activity} · ${formatPercent(power.batterySocPct)}`;
    flows.push({...ASSET_APPEARANCE.battery, key: 'battery', label, inflowKw: power.batteryKw});
  }
  if (power.consumptionKw !== null || assetTypes.includes('ev_charger') || assetTypes.includes('heat_pump')) {
    const inflowKw = power.consumptionKw === null ? null : -power.consumptionKw;
    flows.push({key: 'consumption', icon: 'apartment', tone: 'accent', label: 'Consumption', inflowKw});
  }
  if (!isOffGrid) {
    const grid = buildGridFlow(power, flows);
    flows.splice(flows.at(0)?.key === 'generation' ? 1 : 0, 0, grid);
  }
  return flows;
}

function buildHub(power: SitePower, flows: readonly Flow[]): FlowViewModel['hub'] {
  const {generationKw, consumptionKw, performance} = power;
  if (generationKw !== null && generationKw >= MIN_FLOW_KW && consumptionKw !== null) {
    const exportKw = Math.max(0, -(flows.find(({key}) => key === 'grid')?.inflowKw ?? 0));
    return {value: formatPercent(Math.max(0, 1 - exportKw / generationKw) * 100), label: 'on site'};
  }
  const performancePct = calculatePerformancePct(performance);
  return performancePct === null ? null : {value: formatPercent(performancePct), label: 'of expected'};
}

export function buildFlow(site: Site): FlowViewModel {
  const flows = listFlows(site);
  const largestKw = Math.max(MIN_FLOW_KW, ...flows.map(({inflowKw}) => Math.abs(inflowKw ?? 0)));
  const nodes = flows.map(({inflowKw, isEstimated, ...identity}): FlowNodeViewModel => {
    const powerKw = Math.abs(inflowKw ?? 0);
    const {value, unit} = toPowerQuantity(inflowKw === null ? null : powerKw);
    const direction = (inflowKw ?? 0) > 0 ? 'in' : 'out';
    const isFlowing = powerKw >= MIN_FLOW_KW;
    return {
      ...identity,
      power: {value: isEstimated && isFlowing ? `≈${value}` : value, unit},
      direction: isFlowing ? direction : 'none',
      weight: powerKw / largestKw,
    };
  });
  const hub = buildHub(site.summary.power, flows);
  const spokenFlows = flows.map(({label, inflowKw, isEstimated}) =>
    inflowKw === null
      ? `${label} unknown`
      : `${label} ${isEstimated ? 'about ' : ''}${formatPower(Math.abs(inflowKw))}`,
  );
  return {
    nodes,
    hub,
    accessibilityLabel: ['Energy flow', ...spokenFlows, hub && `${hub.value} ${hub.label}`]
      .filter(Boolean)
      .join(', '),
  };
}
