export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the quantile at `probability` (0 to 1) of non-empty `values`, interpolated linearly. */
export function calculateQuantile(values: readonly number[], probability: number): number {
  const sortedValues = Float64Array.from(values).sort();
  const rank = (sortedValues.length - 1) * probability;
  const lower = sortedValues[Math.floor(rank)];
  return lower + (sortedValues[Math.ceil(rank)] - lower) * (rank % 1);
}

export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}
