import {calculateWeightedMedian, groupBy} from 'domain/statistics';
import {DAY_MS, type EpochMs} from 'domain/time';

import {FEATURE_SETTINGS, FEATURES, type Feature} from './features';
import type {Correction, FactorCurve, NameplateEstimate} from './types';

const MIN_BIN_SAMPLE_COUNT = 3;
/** Features are correlated, so each curve is fitted a second time against the others. */
const FIT_PASS_COUNT = 2;

/** A measured power beside the nameplate estimate for the same time. Both are above 0. */
export interface Observation extends NameplateEstimate {
  ts: EpochMs;
  actualKw: number;
}

/** An observation along one feature. */
interface FitPoint {
  position: number;
  recency: number;
  /** This feature's current factor. */
  factor: number;
  /** Shared by the observation's points: its actual power, and its estimate times all current factors. */
  fit: {actualKw: number; fittedKw: number};
}

function interpolateFactor({positions, factors}: FactorCurve, position: number): number {
  const upper = positions.findIndex(candidate => candidate > position);
  if (upper <= 0) {
    return factors[upper === 0 ? 0 : factors.length - 1];
  }
  const fraction = (position - positions[upper - 1]) / (positions[upper] - positions[upper - 1]);
  return factors[upper - 1] + fraction * (factors[upper] - factors[upper - 1]);
}

/** Returns the corrected power in kW. */
export function applyCorrection({powerKw, features}: NameplateEstimate, correction: Correction): number {
  let correctedKw = powerKw;
  for (const feature of Object.keys(correction) as Feature[]) {
    const [curve, position] = [correction[feature], features[feature]];
    if (curve !== undefined && position !== undefined) {
      correctedKw *= interpolateFactor(curve, position);
    }
  }
  return correctedKw;
}

/** The median of actual over fitted power, weighted by power, minimises the bin's absolute error in kW. */
function fitBin(feature: Feature, points: readonly FitPoint[]): {position: number; factor: number} {
  const ratios = points.map(({fit, factor}) => (fit.actualKw * factor) / fit.fittedKw);
  const weights = points.map(({fit, factor, recency}) => (recency * fit.fittedKw) / factor);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const sampleCount = points.reduce((sum, {recency}) => sum + recency, 0);
  const confidence = sampleCount / (sampleCount + FEATURE_SETTINGS[feature].priorSampleCount);
  return {
    position: points.reduce((sum, {position}, index) => sum + position * weights[index], 0) / totalWeight,
    factor: 1 + (calculateWeightedMedian(ratios, weights) - 1) * confidence,
  };
}

function listPoints(
  feature: Feature,
  observations: readonly Observation[],
  fits: FitPoint['fit'][],
  now: EpochMs,
): FitPoint[] {
  const halfLifeMs = FEATURE_SETTINGS[feature].halfLifeDays * DAY_MS;
  const points: FitPoint[] = [];
  observations.forEach(({ts, features}, index) => {
    const position = features[feature];
    if (position !== undefined) {
      points.push({position, recency: 0.5 ** ((now - ts) / halfLifeMs), factor: 1, fit: fits[index]});
    }
  });
  return points;
}

/** Returns the bins that have enough points, ascending by position. */
function listBins(feature: Feature, points: readonly FitPoint[]): FitPoint[][] {
  const {binWidth} = FEATURE_SETTINGS[feature];
  return groupBy(points, ({position}) => Math.round(position / binWidth))
    .filter(bin => bin.length >= MIN_BIN_SAMPLE_COUNT)
    .sort((a, b) => a[0].position - b[0].position);
}

/**
 * Fits one curve for each feature by backfitting (Hastie and Tibshirani, Generalized Additive Models,
 * 1990): in turn, each curve takes up what the others leave. Returns null when no bin has enough samples.
 */
export function fitCorrection(observations: readonly Observation[], now: EpochMs): Correction | null {
  const fits = observations.map(({actualKw, powerKw}) => ({actualKw, fittedKw: powerKw}));
  const terms = FEATURES.map(feature => {
    const points = listPoints(feature, observations, fits, now);
    return {feature, points, bins: listBins(feature, points)};
  }).filter(({bins}) => bins.length > 0);

  const correction: Correction = {};
  for (let pass = 0; pass < FIT_PASS_COUNT; pass++) {
    for (const {feature, points, bins} of terms) {
      const knots = bins.map(bin => fitBin(feature, bin));
      const curve = {
        positions: knots.map(({position}) => position),
        factors: knots.map(({factor}) => factor),
      };
      for (const point of points) {
        const factor = interpolateFactor(curve, point.position);
        point.fit.fittedKw *= factor / point.factor;
        point.factor = factor;
      }
      correction[feature] = curve;
    }
  }
  return terms.length > 0 ? correction : null;
}
