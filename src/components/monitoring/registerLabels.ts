import type {FlowKind} from 'domain/energy/flowTree';
import type {CounterMetric} from 'domain/readings/metrics';

/** Returns the word for one register of a meter. */
export function getRegisterLabel(flow: FlowKind | null, metric: CounterMetric): string {
  switch (metric) {
    case 'import_energy_kwh':
      return flow === 'storage' ? 'Charged' : 'Imported';
    case 'export_energy_kwh':
      return flow === 'storage' ? 'Discharged' : 'Exported';
    case 'energy_kwh':
      return 'Reading';
  }
}
