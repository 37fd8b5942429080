import {summariseSteps, type StepFunction, type StepSummary} from 'domain/energy/steps';
import type {TimeRange} from 'domain/time';

import type {TotalField, Totals} from './totals';

type Statistic = keyof StepSummary;

/** A function of time, and the field that takes each of its statistics. */
export interface Measure extends Partial<Record<Statistic, TotalField>> {
  steps: StepFunction;
}

const STATISTICS: readonly Statistic[] = ['integral', 'knownHours', 'mean', 'min', 'max'];

/** Returns the totals of each of the ascending `buckets`. */
export function calculateBucketTotals(measures: readonly Measure[], buckets: readonly TimeRange[]): Totals[] {
  const rows = buckets.map((): Totals => ({}));
  for (const measure of measures.filter(({steps}) => steps.length > 0)) {
    const summaries = summariseSteps(measure.steps, buckets);
    for (const statistic of STATISTICS) {
      const field = measure[statistic];
      if (field === undefined) {
        continue;
      }
      summaries.forEach((summary, index) => {
        if (summary) {
          rows[index][field] = summary[statistic];
        }
      });
    }
  }
  return rows;
}
