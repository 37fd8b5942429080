import {formatDuration} from 'domain/format/dates';
import {formatMeasurement, formatNumber, MISSING_VALUE} from 'domain/format/numbers';
import {formatRatio} from 'domain/reports/labels';
import {
  getAvailabilityRatio,
  getPerformanceRatio,
  MIN_COMPARABLE_COVERAGE_RATIO,
} from 'domain/reports/periodFigures';
import type {Totals} from 'domain/rollups/totals';

import {COLORS} from './style';
import type {Cell, Column} from './table';

/** Ratios below these are written in amber. */
export const LOW_PERFORMANCE_RATIO = 0.95;
export const LOW_AVAILABILITY_RATIO = 0.97;

export function getRatioColor(ratio: number | null, lowRatio: number): string | undefined {
  return ratio !== null && ratio < lowRatio ? COLORS.warningText : undefined;
}

export function toRatioCell(ratio: number | null, lowRatio: number): Cell {
  return {text: formatRatio(ratio), color: getRatioColor(ratio, lowRatio)};
}

export function formatOptionalDuration(durationMs: number | null): string {
  return durationMs === null ? MISSING_VALUE : formatDuration(durationMs);
}

export function formatCoverageNote(coverageRatio: number): string {
  return `${formatRatio(coverageRatio)} data coverage`;
}

/** Every row has the same unit and precision, so that the column can be compared and summed. */
export function createEnergyColumn<Row>(
  title: string,
  getEnergyKwh: (row: Row) => number | null | undefined,
): Column<Row> {
  return {title: `${title}\nkWh`, width: 58, getCell: row => formatNumber(getEnergyKwh(row) ?? null)};
}

export function createMeasurementColumn<Row>(
  title: string,
  getValue: (row: Row) => number | null | undefined,
): Column<Row> {
  return {title, width: 42, isOptional: true, getCell: row => formatMeasurement(getValue(row) ?? null)};
}

export const PERFORMANCE_COLUMN: Column<{totals: Totals}> = {
  title: 'Of\nexpected',
  width: 40,
  isOptional: true,
  getCell: ({totals}) => toRatioCell(getPerformanceRatio(totals), LOW_PERFORMANCE_RATIO),
};

export const AVAILABILITY_COLUMN: Column<{totals: Totals}> = {
  title: 'Availability',
  width: 42,
  isOptional: true,
  getCell: ({totals}) => toRatioCell(getAvailabilityRatio(totals), LOW_AVAILABILITY_RATIO),
};

export const COVERAGE_COLUMN: Column<{coverageRatio: number}> = {
  title: 'Data\ncoverage',
  width: 40,
  getCell: ({coverageRatio}) => toRatioCell(coverageRatio, MIN_COMPARABLE_COVERAGE_RATIO),
};
