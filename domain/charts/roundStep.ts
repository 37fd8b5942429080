const VALUE_INTERVAL_COUNT = 4;

/** Returns 1, 2 or 5 times a power of ten, which divides the positive `span` into about four intervals. */
export function calculateRoundStep(span: number): number {
  const roughStep = span / VALUE_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude * Math.SQRT2 >= roughStep) ?? 10);
}
