import {calculateWeightedMedian} from 'domain/statistics';
import {DAY_MS, type EpochMs} from 'domain/time';

import {FEATURE_SETTINGS, FEATURES, type Feature} from './features';
import type {Correction, FactorCurve, NameplateEstimate} from './types';

const MIN_BIN_SAMPLE_COUNT = 3;
/** Features are correlated, so each curve is fitted a second time against the others. */
const FIT_PASS_COUNT = 2;

/** A factor stays above 0, so that the fit can divide by it. */
const MIN_FACTOR = 0.01;

/** A measured power beside the nameplate estimate for the same time, which is above 0. */
export interface Observation extends NameplateEstimate {
  ts: EpochMs;
  actualKw: number;
}

/** The observations in one bin of one feature, as parallel columns. */
interface Bin {
  observationIndexes: number[];
  positions: number[];
  recencies: number[];
  /** The feature's current factor for each observation. */
  factors: number[];
}

function interpolateFactor({positions, factors}: FactorCurve, position: number): number {
  if (position <= positions[0]) {
    return factors[0];
  }
  let upper = 1;
  while (upper < positions.length && positions[upper] <= position) {
    upper++;
  }
  if (upper === positions.length) {
    return factors[upper - 1];
  }
  const fraction = (position - positions[upper - 1]) / (positions[upper] - positions[upper - 1]);
  return factors[upper - 1] + fraction * (factors[upper] - factors[upper - 1]);
}

/** Returns the corrected power in kW. */
export function applyCorrection({powerKw, features}: NameplateEstimate, correction: Correction): number {
  let correctedKw = powerKw;
  let feature: Feature;
  for (feature in features) {
    const curve = correction[feature];
    const position = features[feature];
    if (curve !== undefined && position !== undefined) {
      correctedKw *= interpolateFactor(curve, position);
    }
  }
  return correctedKw;
}

/** Returns the bins of each feature by their index. */
function binObservations(observations: readonly Observation[], now: EpochMs): Map<Feature, Map<number, Bin>> {
  const binsByFeature = new Map(FEATURES.map(feature => [feature, new Map<number, Bin>()]));
  observations.forEach(({ts, features}, observationIndex) => {
    let feature: Feature;
    for (feature in features) {
      const position = features[feature];
      const bins = binsByFeature.get(feature);
      if (position === undefined || bins === undefined) {
        continue;
      }
      const {binWidth, halfLifeDays} = FEATURE_SETTINGS[feature];
      const binIndex = Math.round(position / binWidth);
      let bin = bins.get(binIndex);
      if (bin === undefined) {
        bin = {observationIndexes: [], positions: [], recencies: [], factors: []};
        bins.set(binIndex, bin);
      }
      bin.observationIndexes.push(observationIndex);
      bin.positions.push(position);
      bin.recencies.push(Math.exp((-Math.LN2 * (now - ts)) / (halfLifeDays * DAY_MS)));
      bin.factors.push(1);
    }
  });
  return binsByFeature;
}

/** The median of actual over fitted power, weighted by power, minimises the bin's absolute error in kW. */
function fitBin(
  bin: Bin,
  priorSampleCount: number,
  actualKw: Float64Array,
  fittedKw: Float64Array,
): {position: number; factor: number} {
  const ratios = new Float64Array(bin.positions.length);
  const weights = new Float64Array(bin.positions.length);
  let [sampleCount, weightSum, weightedPositionSum] = [0, 0, 0];
  for (let index = 0; index < ratios.length; index++) {
    const kwByOtherCurves = fittedKw[bin.observationIndexes[index]] / bin.factors[index];
    ratios[index] = actualKw[bin.observationIndexes[index]] / kwByOtherCurves;
    weights[index] = bin.recencies[index] * kwByOtherCurves;
    sampleCount += bin.recencies[index];
    weightSum += weights[index];
    weightedPositionSum += weights[index] * bin.positions[index];
  }
  const confidence = sampleCount / (sampleCount + priorSampleCount);
  return {
    position: weightedPositionSum / weightSum,
    factor: Math.max(MIN_FACTOR, 1 + (calculateWeightedMedian(ratios, weights) - 1) * confidence),
  };
}

/** Replaces the feature's factors in `bin` and in `fittedKw` by those of `curve`. */
function applyCurve(bin: Bin, curve: FactorCurve, fittedKw: Float64Array): void {
  for (let index = 0; index < bin.positions.length; index++) {
    const factor = interpolateFactor(curve, bin.positions[index]);
    fittedKw[bin.observationIndexes[index]] *= factor / bin.factors[index];
    bin.factors[index] = factor;
  }
}

/**
 * Fits one curve for each feature by backfitting (Hastie and Tibshirani, Generalized Additive Models,
 * 1990): in turn, each curve takes up what the others leave. Returns null when no bin has enough samples.
 */
export function fitCorrection(observations: readonly Observation[], now: EpochMs): Correction | null {
  const actualKw = new Float64Array(observations.map(observation => observation.actualKw));
  const fittedKw = new Float64Array(observations.map(observation => observation.powerKw));
  const binsByFeature = binObservations(observations, now);
  const correction: Correction = {};
  for (let pass = 0; pass < FIT_PASS_COUNT; pass++) {
    binsByFeature.forEach((bins, feature) => {
      const knots = [...bins.values()]
        .filter(({positions}) => positions.length >= MIN_BIN_SAMPLE_COUNT)
        .map(bin => fitBin(bin, FEATURE_SETTINGS[feature].priorSampleCount, actualKw, fittedKw))
        .sort((a, b) => a.position - b.position);
      if (knots.length > 0) {
        const curve = {
          positions: knots.map(({position}) => position),
          factors: knots.map(({factor}) => factor),
        };
        bins.forEach(bin => applyCurve(bin, curve, fittedKw));
        correction[feature] = curve;
      }
    });
  }
  return Object.keys(correction).length > 0 ? correction : null;
}
