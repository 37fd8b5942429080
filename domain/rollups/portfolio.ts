import {holdSamples} from 'domain/energy/sampleSteps';
import {calculateMeans, splitRange} from 'domain/energy/steps';
import type {Metric} from 'domain/readings/metrics';
import {unpackMetric, type ReadingDay} from 'domain/readings/readingDay';
import {sumKnown} from 'domain/statistics';
import {MINUTE_MS, type EpochMs, type IsoDate, type TimeRange} from 'domain/time';

export const PORTFOLIO_SAMPLE_INTERVAL_MS = 15 * MINUTE_MS;

/** The mean power of all sites in the interval that starts at `ts`. Null is unknown. */
export interface PortfolioSample {
  ts: EpochMs;
  generationKw: number | null;
  consumptionKw: number | null;
}

/** `organisations/{orgId}/portfolioDays/{UTC date}` */
export interface PortfolioDay {
  id: IsoDate;
  samples: PortfolioSample[];
}

/** Returns a sample for each interval of `range`, given the derived days of each site. */
export function calculatePortfolioSamples(
  daysBySite: readonly (readonly ReadingDay[])[],
  range: TimeRange,
): PortfolioSample[] {
  const buckets = splitRange(range, PORTFOLIO_SAMPLE_INTERVAL_MS);
  const sumSites = (metric: Metric): (number | null)[] => {
    const meansBySite = daysBySite.map(days =>
      calculateMeans(holdSamples(unpackMetric(days, metric)), buckets),
    );
    return buckets.map((_, index) => sumKnown(meansBySite.map(means => means[index])) ?? null);
  };
  const [generation, consumption] = [sumSites('power_kw'), sumSites('consumption_kw')];
  return buckets.map(({start}, index) => ({
    ts: start,
    generationKw: generation[index],
    consumptionKw: consumption[index],
  }));
}
