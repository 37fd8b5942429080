import type {Asset} from 'domain/assets/types';
import {listCounterMetrics, type FlowSource} from 'domain/energy/assetFlows';
import type {CounterMetric} from 'domain/readings/metrics';

export interface ExportSource extends FlowSource {
  asset: Asset;
  /** The asset's name, and its data source ID where two assets share a name. */
  label: string;
}

/** Returns which direction of the asset's energy goes into the column of `metric`, if one does. */
export function findDirection(source: FlowSource, metric: CounterMetric): 'forward' | 'reverse' | undefined {
  return (['forward', 'reverse'] as const).find(
    direction => listCounterMetrics(source, direction)[0] === metric,
  );
}
