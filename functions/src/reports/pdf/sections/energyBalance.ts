import {formatIsoDate} from 'domain/format/dates';
import {formatNumber, MISSING_VALUE} from 'domain/format/numbers';
import type {AssetFigures, MeterRegister} from 'domain/reports/assetFigures';
import {formatAmounts, type CurrencyAmounts} from 'domain/reports/currencyAmounts';
import type {SiteFigures} from 'domain/reports/siteFigures';

import {COVERAGE_COLUMN, createEnergyColumn} from '../cells';
import {addGridChart} from '../dailyChart';
import type {PageFlow} from '../pageFlow';
import {addTable, type Cell, type Column} from '../table';

/** A larger difference between a register's rise and the counted energy gets a footnote. */
const MAX_REGISTER_MISMATCH_KWH = 1;

interface FlowRow {
  label: string;
  energyKwh: number | null | undefined;
  coverageRatio: number;
  money?: {amounts: CurrencyAmounts; label: string};
}

type RegisterRow = MeterRegister & {meter: AssetFigures};

const FLOW_COLUMNS: Column<FlowRow>[] = [
  {title: 'Flow', getCell: ({label}) => label},
  createEnergyColumn('Energy', ({energyKwh}) => energyKwh),
  {
    title: 'At the site’s prices',
    width: 122,
    isOptional: true,
    getCell: ({money}) =>
      money?.amounts.length ? `${formatAmounts(money.amounts)} ${money.label}` : MISSING_VALUE,
  },
  {...COVERAGE_COLUMN, width: 58},
];

function toReadingCell({date, valueKwh}: MeterRegister['opening'], edge: string): Cell {
  return {text: formatNumber(valueKwh, 1), note: `${edge} ${formatIsoDate(date, 'D MMM')}`};
}

function getRegisterName({meter, direction}: RegisterRow): string {
  if (meter.flow === 'generation') {
    return direction === 'forward' ? 'Generation' : 'Standby draw';
  }
  return direction === 'forward' ? 'Import' : 'Export';
}

const REGISTER_COLUMNS: Column<RegisterRow>[] = [
  {title: 'Meter and register', getCell: row => ({text: row.meter.asset.name, note: getRegisterName(row)})},
  {title: 'Opening reading\nkWh', width: 78, getCell: ({opening}) => toReadingCell(opening, 'start of')},
  {title: 'Closing reading\nkWh', width: 78, getCell: ({closing}) => toReadingCell(closing, 'end of')},
  {title: 'Difference\nkWh', width: 64, getCell: row => formatNumber(getRiseKwh(row), 1)},
  {title: 'In this report\nkWh', width: 64, getCell: ({countedKwh}) => formatNumber(countedKwh, 1)},
];

function getRiseKwh({opening, closing}: MeterRegister): number {
  return closing.valueKwh - opening.valueKwh;
}

function listFlows(figures: SiteFigures): FlowRow[] {
  const {totals, coverageRatio} = figures.period;
  const isExportMeasured = totals.exportKwh !== undefined;
  const rows: FlowRow[] = [
    {label: 'Generated', energyKwh: totals.generationKwh, coverageRatio},
    {
      label: 'Generation used on site',
      energyKwh: figures.selfConsumedKwh || null,
      coverageRatio: isExportMeasured ? Math.min(coverageRatio, figures.gridCoverageRatio) : coverageRatio,
      money: {amounts: figures.savings, label: 'saved'},
    },
    {
      label: isExportMeasured ? 'Exported to the grid' : 'Exported, inferred without a grid meter',
      energyKwh: figures.site.isOffGrid ? null : figures.exportedKwh,
      coverageRatio: isExportMeasured ? figures.gridCoverageRatio : coverageRatio,
      money: {amounts: figures.exportRevenue, label: 'earned'},
    },
    {
      label: 'Imported from the grid',
      energyKwh: totals.importKwh,
      coverageRatio: figures.gridCoverageRatio,
      money: {amounts: figures.importCost, label: 'spent'},
    },
    {
      label: 'Consumed on site',
      energyKwh: totals.consumptionKwh,
      coverageRatio: figures.consumptionCoverageRatio,
    },
  ];
  return rows.filter(({energyKwh}) => typeof energyKwh === 'number');
}

function addMeterReadings(flow: PageFlow, assets: readonly AssetFigures[]): void {
  const rows = assets.flatMap(meter => meter.registers.map(register => ({...register, meter})));
  if (rows.length === 0) {
    if (assets.some(({asset}) => asset.type === 'meter')) {
      flow.addFootnote(
        'No meter sends its lifetime counter, so there are no opening and closing readings to check a bill against.',
      );
    }
    return;
  }
  flow.addSubheading('Meter readings, to check against the bill');
  addTable(flow, REGISTER_COLUMNS, rows);
  if (rows.some(row => Math.abs(getRiseKwh(row) - (row.countedKwh ?? 0)) > MAX_REGISTER_MISMATCH_KWH)) {
    flow.addFootnote(
      'The last two columns differ where a counter was reset or replaced, or where only power readings cover part of the period.',
    );
  }
}

export function addEnergyBalance(
  flow: PageFlow,
  figures: SiteFigures,
  assets: readonly AssetFigures[],
): void {
  const rows = listFlows(figures);
  if (rows.length === 0) {
    return;
  }
  const {totals, days} = figures.period;
  if (figures.site.isOffGrid) {
    flow.addSection('Energy balance', 'The site is off the grid, so it neither imports nor exports.');
  } else {
    flow.addSection(
      'Import and export',
      'Import and export are counted separately, and each day is priced with the tariff in effect on it.',
    );
  }
  addTable(flow, FLOW_COLUMNS, rows);
  addMeterReadings(flow, assets);
  if (totals.importKwh !== undefined || totals.exportKwh !== undefined) {
    flow.y += 18;
    addGridChart(flow, days);
  }
}
