import {FULL_COVERAGE_RATIO} from 'domain/energy/periods';
import {formatCoverage, formatNumber, formatQuantity, type Quantity} from 'domain/format/numbers';
import {toEnergyQuantity, toMassQuantity, toPowerQuantity} from 'domain/format/units';

import type {Figure, Unit} from './types';

const QUANTITY_CONVERTERS: Record<Unit, (value: number | null) => Quantity> = {
  kW: toPowerQuantity,
  kWh: toEnergyQuantity,
  kg: toMassQuantity,
  '%': value => ({value: formatNumber(value), unit: '%'}),
};

export function toFigureQuantity({value, unit}: Pick<Figure, 'value' | 'unit'>): Quantity {
  return QUANTITY_CONVERTERS[unit](value);
}

export function formatFigure(figure: Pick<Figure, 'value' | 'unit'>): string {
  return formatQuantity(toFigureQuantity(figure));
}

export function describeCoverage(coverageRatio: number | null, periodName: string): string | null {
  return coverageRatio !== null && coverageRatio < FULL_COVERAGE_RATIO
    ? `Readings cover ${formatCoverage(coverageRatio)} of this ${periodName}.`
    : null;
}
