import {HOUR_MS, type EpochMs, type TimeRange} from 'domain/time';

/** A value, such as a power in kW, that is constant over a time range. */
export interface Step extends TimeRange {
  value: number;
}

/** Ascending steps that do not overlap. Between them the value is unknown, which is not zero. */
export type StepFunction = readonly Step[];

/** Returns the constant power that yields `energyKwh` from `start` to `end`. */
export function spreadEnergy(start: EpochMs, end: EpochMs, energyKwh: number): Step {
  return {start, end, value: (energyKwh * HOUR_MS) / (end - start)};
}

/** Leaves out the steps for which `transform` returns null. */
export function mapSteps(steps: StepFunction, transform: (value: number) => number | null): Step[] {
  const result: Step[] = [];
  for (const step of steps) {
    const value = transform(step.value);
    if (value !== null) {
      result.push({start: step.start, end: step.end, value});
    }
  }
  return result;
}

/** Applies `combine` wherever both functions are known, and leaves out the parts for which it returns null. */
export function combineSteps(
  a: StepFunction,
  b: StepFunction,
  combine: (aValue: number, bValue: number) => number | null,
): Step[] {
  const result: Step[] = [];
  let [aIndex, bIndex] = [0, 0];
  while (aIndex < a.length && bIndex < b.length) {
    const start = Math.max(a[aIndex].start, b[bIndex].start);
    const end = Math.min(a[aIndex].end, b[bIndex].end);
    const value = start < end ? combine(a[aIndex].value, b[bIndex].value) : null;
    if (value !== null) {
      result.push({start, end, value});
    }
    if (a[aIndex].end === end) {
      aIndex++;
    } else {
      bIndex++;
    }
  }
  return result;
}

/** Returns the parts of `steps` during which `mask` is known. */
export function restrictSteps(steps: StepFunction, mask: StepFunction): Step[] {
  return combineSteps(steps, mask, value => value);
}

/** Returns the parts of `steps` during which `mask` is unknown. */
export function excludeSteps(steps: StepFunction, mask: StepFunction): Step[] {
  const gaps: Step[] = [];
  for (let index = 0; index <= mask.length; index++) {
    const start = mask[index - 1]?.end ?? -Infinity;
    const end = mask[index]?.start ?? Infinity;
    if (start < end) {
      gaps.push({start, end, value: 0});
    }
  }
  return restrictSteps(steps, gaps);
}

function fillGaps(upper: StepFunction, lower: StepFunction): StepFunction {
  if (upper.length === 0) {
    return lower;
  }
  const fillers = excludeSteps(lower, upper);
  return fillers.length === 0 ? upper : upper.concat(fillers).sort((a, b) => a.start - b.start);
}

/** Returns, at each time, the value of the first of `layers` that is known then. */
export function overlaySteps(...layers: StepFunction[]): StepFunction {
  return layers.filter(layer => layer.length > 0).reduce<StepFunction>(fillGaps, []);
}

/** What a step function amounts to over one time range. */
export interface StepSummary {
  /** In value-hours: kWh for a power in kW. */
  integral: number;
  knownHours: number;
  /** Over the time that is known. */
  mean: number;
  min: number;
  max: number;
}

/** Returns a summary for each of the ascending `buckets`, or undefined where the function is unknown. */
export function summariseSteps(
  steps: StepFunction,
  buckets: readonly TimeRange[],
): (StepSummary | undefined)[] {
  let firstIndex = 0;
  return buckets.map(bucket => {
    while (firstIndex < steps.length && steps[firstIndex].end <= bucket.start) {
      firstIndex++;
    }
    let [integralMs, knownMs, min, max] = [0, 0, Infinity, -Infinity];
    for (let index = firstIndex; index < steps.length && steps[index].start < bucket.end; index++) {
      const {start, end, value} = steps[index];
      const durationMs = Math.min(end, bucket.end) - Math.max(start, bucket.start);
      integralMs += value * durationMs;
      knownMs += durationMs;
      min = Math.min(min, value);
      max = Math.max(max, value);
    }
    return knownMs > 0
      ? {integral: integralMs / HOUR_MS, knownHours: knownMs / HOUR_MS, mean: integralMs / knownMs, min, max}
      : undefined;
  });
}

/** Returns the mean in each of the ascending `buckets`, or undefined where the function is unknown. */
export function calculateMeans(steps: StepFunction, buckets: readonly TimeRange[]): (number | undefined)[] {
  return steps.length > 0 ? summariseSteps(steps, buckets).map(summary => summary?.mean) : [];
}

/** Returns the consecutive buckets of `bucketMs` that start within `range`. */
export function splitRange({start, end}: TimeRange, bucketMs: number): TimeRange[] {
  return Array.from({length: Math.max(0, Math.ceil((end - start) / bucketMs))}, (_, index) => ({
    start: start + index * bucketMs,
    end: start + (index + 1) * bucketMs,
  }));
}
