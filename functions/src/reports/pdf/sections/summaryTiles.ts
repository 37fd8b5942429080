import {formatNumber} from 'domain/format/numbers';
import {formatEnergy, toEnergyQuantity, toMassQuantity, toPowerQuantity} from 'domain/format/units';
import {formatAmounts, sumByCurrency, type CurrencyAmounts} from 'domain/reports/currencyAmounts';
import {formatRatio} from 'domain/reports/labels';
import {getAvailabilityRatio, MIN_COMPARABLE_COVERAGE_RATIO} from 'domain/reports/periodFigures';
import type {SummaryFigures} from 'domain/reports/siteFigures';
import {calculateRatio, type Totals} from 'domain/rollups/totals';

import {getRatioColor, LOW_AVAILABILITY_RATIO} from '../cells';
import type {Tile} from '../tiles';

const FULL_DAY_COVERAGE_RATIO = 0.99;

interface MoneyFigure {
  label: string;
  amounts: CurrencyAmounts;
  note: string;
}

export function getMoneyFigure({profile, exportRevenue, savings, importCost}: SummaryFigures): MoneyFigure {
  if (profile === 'consumption') {
    return {label: 'Import cost', amounts: importCost, note: 'without standing charges'};
  }
  if (profile === 'storage') {
    return {
      label: 'Export revenue',
      amounts: exportRevenue,
      note: `import cost ${formatAmounts(importCost)}`,
    };
  }
  const [hasRevenue, hasSavings] = [exportRevenue, savings].map(amounts =>
    amounts.some(({amount}) => amount > 0),
  );
  if (hasRevenue && hasSavings) {
    const note = `${formatAmounts(exportRevenue)} from export\n${formatAmounts(savings)} saved on site`;
    return {label: 'Revenue and savings', amounts: sumByCurrency([exportRevenue, savings]), note};
  }
  return hasSavings
    ? {label: 'Savings', amounts: savings, note: 'on energy not bought'}
    : {label: 'Revenue', amounts: exportRevenue, note: 'from exported energy'};
}

function buildMoneyTile(figures: SummaryFigures): Tile {
  const {label, amounts, note} = getMoneyFigure(figures);
  if (amounts.length > 1) {
    return {
      label,
      value: {value: String(amounts.length), unit: 'currencies'},
      note: 'listed below, and not added together',
    };
  }
  return {
    label,
    value: formatAmounts(amounts),
    note: amounts.length === 0 ? 'needs prices and readings' : note,
  };
}

function buildCoverageTile({period: {coverageRatio, days}}: SummaryFigures): Tile {
  const fullDayCount = days.filter(day => day.coverageRatio >= FULL_DAY_COVERAGE_RATIO).length;
  return {
    label: 'Data coverage',
    value: formatRatio(coverageRatio),
    color: getRatioColor(coverageRatio, MIN_COMPARABLE_COVERAGE_RATIO),
    note: `${fullDayCount} of ${days.length} ${days.length === 1 ? 'day' : 'days'} complete`,
  };
}

function describeDowntime({unavailableHours}: Totals): string {
  if (unavailableHours === undefined) {
    return 'needs readings';
  }
  return unavailableHours === 0
    ? 'no downtime'
    : `${formatNumber(unavailableHours, 1)} generator-hours of downtime`;
}

function listGenerationTiles({co2AvoidedKg, period: {totals}}: SummaryFigures): Tile[] {
  const availability = getAvailabilityRatio(totals);
  return [
    {
      label: 'CO₂ avoided',
      value: toMassQuantity(co2AvoidedKg),
      note: co2AvoidedKg === null ? 'needs a CO₂ factor and readings' : 'against grid power',
    },
    {
      label: 'Availability',
      value: formatRatio(availability),
      color: getRatioColor(availability, LOW_AVAILABILITY_RATIO),
      note: describeDowntime(totals),
    },
  ];
}

function listConsumptionTiles({period: {totals, days}}: SummaryFigures): Tile[] {
  const dailyKwh = calculateRatio(totals.consumptionKwh, (totals.coveredHours ?? 0) / 24);
  const peakKwh = Math.max(...days.map(day => day.totals.consumptionKwh ?? 0));
  return [
    {
      label: 'Average day',
      value: toEnergyQuantity(dailyKwh),
      note: `the highest was ${formatEnergy(dailyKwh && peakKwh)}`,
    },
    {
      label: 'Average load',
      value: toPowerQuantity(dailyKwh && dailyKwh / 24),
      note: 'over the time with readings',
    },
  ];
}

function listStorageTiles({period: {totals}}: SummaryFigures): Tile[] {
  return [
    {label: 'Charged', value: toEnergyQuantity(totals.chargeKwh ?? null), note: 'into the batteries'},
    {
      label: 'Round trip',
      value: formatRatio(calculateRatio(totals.dischargeKwh, totals.chargeKwh)),
      note: 'discharged over charged',
    },
  ];
}

export function listSummaryTiles(figures: SummaryFigures): Tile[] {
  const listTiles = {
    generation: listGenerationTiles,
    consumption: listConsumptionTiles,
    storage: listStorageTiles,
  }[figures.profile];
  return [buildMoneyTile(figures), ...listTiles(figures), buildCoverageTile(figures)];
}
