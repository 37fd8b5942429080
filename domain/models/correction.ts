import type {Correction, FactorCurve, NameplateEstimate} from './types';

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
  return Object.entries(correction).reduce(
    (product, [name, curve]) =>
      name in features ? product * interpolateFactor(curve, features[name]) : product,
    powerKw,
  );
}
