import type {SitePower} from 'domain/sites/types';

/** Returns actual power in percent of expected power, or null when nothing is expected. */
export function calculatePerformancePct(performance: SitePower['performance']): number | null {
  return performance !== null && performance.expectedKw > 0
    ? (performance.actualKw / performance.expectedKw) * 100
    : null;
}
