export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the quantile at `probability` (0 to 1) of non-empty `values`, interpolated linearly. */
export function calculateQuantile(values: readonly number[], probability: number): number {
  const sortedValues = new Float64Array(values).sort();
  const rank = (sortedValues.length - 1) * probability;
  const lower = sortedValues[Math.floor(rank)];
  return lower + (sortedValues[Math.ceil(rank)] - lower) * (rank % 1);
}

export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}

/** Returns the smallest of the non-empty `values` at or below which lies half of the total weight. */
export function calculateWeightedMedian(values: Float64Array, weights: Float64Array): number {
  const sortedValues = values.slice().sort();
  const halfWeight = weights.reduce((sum, weight) => sum + weight) / 2;
  let [low, high] = [0, sortedValues.length - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    let lowerWeight = 0;
    for (let index = 0; index < values.length; index++) {
      lowerWeight += values[index] <= sortedValues[middle] ? weights[index] : 0;
    }
    [low, high] = lowerWeight < halfWeight ? [middle + 1, high] : [low, middle];
  }
  return sortedValues[low];
}

/** Returns the sum of the known values, or undefined when none is known. */
export function sumKnown(values: readonly (number | null | undefined)[]): number | undefined {
  let sum: number | undefined;
  for (const value of values) {
    if (typeof value === 'number') {
      sum = (sum ?? 0) + value;
    }
  }
  return sum;
}
