/** Stands for a value that is unknown. Zero is a reading, and is written as such. */
export const MISSING_VALUE = '–';

/** A formatted number and its unit, apart so that each can have its own size. */
export interface Quantity {
  value: string;
  unit: string;
}

/** Writes `value` with thousands separators and a typographic minus. A value that rounds to zero has no sign. */
export function formatNumber(value: number | null, fractionDigits = 0): string {
  if (value === null) {
    return MISSING_VALUE;
  }
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  return sign + digits.replace(/^\d+/, integerDigits => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Writes one decimal below 100 and none from there, which is as precise as a meter. */
export function formatMeasurement(value: number | null): string {
  return formatNumber(value, value !== null && Math.abs(value) < 99.95 ? 1 : 0);
}

/** Writes a value that a person entered, such as a rating, with up to three decimals and no padding. */
export function formatSetting(value: number): string {
  return formatNumber(value, 3).replace(/\.?0+$/, '');
}

export function formatPercent(valuePct: number | null, fractionDigits = 0): string {
  return valuePct === null ? MISSING_VALUE : `${formatNumber(valuePct, fractionDigits)}%`;
}

/** Writes the share of a period that has readings. A first few readings must not read as none. */
export function formatCoverage(coverageRatio: number): string {
  return coverageRatio < 0.01 ? 'under 1%' : formatPercent(coverageRatio * 100);
}

export function formatQuantity({value, unit}: Quantity): string {
  if (value === MISSING_VALUE || unit === '') {
    return value;
  }
  return unit === '%' ? `${value}%` : `${value} ${unit}`;
}

/** Writes "1 site" or "3 sites". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
