const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Reads a typed number with a decimal point or comma. Returns null for empty text and NaN for any other. */
export function parseDecimalInput(text: string): number | null {
  const normalisedText = text.trim().replace(',', '.').replace('−', '-');
  if (normalisedText === '') {
    return null;
  }
  return DECIMAL_PATTERN.test(normalisedText) ? Number(normalisedText) : NaN;
}
