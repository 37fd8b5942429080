import {isPerformanceSource} from 'domain/models/expectedPower';
import type {Series} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';

import {holdSamples} from './sampleSteps';
import {combineSteps, type StepFunction} from './steps';

/** A loss below this share of the generated energy is within the error of the models. */
export const MIN_NOTABLE_LOSS_RATIO = 0.02;

type SampleFilter = (sample: ExpectedSample) => boolean;

/** Returns the expected power of the samples that `isIncluded` accepts, and NaN for the others. */
export function toExpectedSeries(samples: readonly ExpectedSample[], isIncluded: SampleFilter): Series {
  return {
    times: samples.map(({ts}) => ts),
    values: samples.map(sample => (isIncluded(sample) ? sample.expectedPowerKw : NaN)),
  };
}

/** Returns the expected power over time, known only during the samples that `isIncluded` accepts. */
export function holdExpectedSamples(
  samples: readonly ExpectedSample[],
  isIncluded: SampleFilter,
): StepFunction {
  return holdSamples(toExpectedSeries(samples, isIncluded));
}

/** Tells whether a sample may enter a loss or a performance figure. */
export function isComparable({source, isCurtailed}: ExpectedSample): boolean {
  return isPerformanceSource(source) && !isCurtailed;
}

/** Returns expected minus actual power, wherever both are known. */
export function calculateShortfall(expected: StepFunction, actual: StepFunction): StepFunction {
  return combineSteps(expected, actual, (expectedKw, actualKw) => expectedKw - actualKw);
}

/** Returns the shortfall while a full battery or the export limit holds output back. */
export function calculateCurtailedPower(
  samples: readonly ExpectedSample[],
  actual: StepFunction,
): StepFunction {
  const curtailed = holdExpectedSamples(
    samples,
    ({source, isCurtailed}) => isCurtailed && isPerformanceSource(source),
  );
  return calculateShortfall(curtailed, actual);
}

/** A period's surplus offsets its shortfall, because a model's noise in one direction is not a loss. */
export function getLostKwh(shortfallKwh: number | undefined): number | undefined {
  return shortfallKwh === undefined ? undefined : Math.max(0, shortfallKwh);
}
