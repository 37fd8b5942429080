import {calculateCycleCount} from 'domain/energy/assetRatios';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {formatNumber, formatPercent, formatSetting, MISSING_VALUE} from 'domain/format/numbers';
import type {AssetFigures} from 'domain/reports/assetFigures';
import {formatRatio} from 'domain/reports/labels';
import {calculateRatio} from 'domain/rollups/totals';

import {
  AVAILABILITY_COLUMN,
  COVERAGE_COLUMN,
  createEnergyColumn,
  createMeasurementColumn,
  PERFORMANCE_COLUMN,
} from '../cells';
import type {PageFlow} from '../pageFlow';
import {COLORS} from '../style';
import {addTable, type Column} from '../table';

type AssetColumn = Column<AssetFigures>;

const NAME_COLUMN: AssetColumn = {
  title: 'Asset',
  getCell: ({asset, depth}) =>
    asset.type === 'component'
      ? {text: asset.name, indentLevel: depth, color: COLORS.secondary}
      : {text: asset.name, indentLevel: depth},
};
const TYPE_COLUMN: AssetColumn = {
  title: 'Type',
  width: 52,
  align: 'left',
  getCell: ({asset}) => ASSET_TYPE_LABELS[asset.type],
};
const CAPACITY_COLUMN: AssetColumn = {
  title: 'Capacity\nkW',
  width: 38,
  getCell: ({asset}) => formatSetting(asset.capacityKw),
};

const GENERATOR_COLUMNS: AssetColumn[] = [
  NAME_COLUMN,
  CAPACITY_COLUMN,
  {...createEnergyColumn<AssetFigures>('Energy', ({totals}) => totals.forwardKwh), width: 50},
  PERFORMANCE_COLUMN,
  {...createMeasurementColumn<AssetFigures>('Yield\nkWh/kW', ({specificYield}) => specificYield), width: 34},
  {title: 'Capacity\nfactor', width: 38, getCell: ({capacityFactor}) => formatRatio(capacityFactor)},
  {
    title: 'Performance\nratio',
    width: 48,
    isOptional: true,
    getCell: ({insolationRatio}) => formatRatio(insolationRatio),
  },
  AVAILABILITY_COLUMN,
  COVERAGE_COLUMN,
];

const STORAGE_COLUMNS: AssetColumn[] = [
  NAME_COLUMN,
  createMeasurementColumn('Capacity\nkWh', ({asset}) => asset.storageCapacityKwh),
  createEnergyColumn('Charged', ({totals}) => totals.reverseKwh),
  createEnergyColumn('Discharged', ({totals}) => totals.forwardKwh),
  {
    title: 'Round\ntrip',
    width: 40,
    getCell: ({totals}) => formatRatio(calculateRatio(totals.forwardKwh, totals.reverseKwh)),
  },
  createMeasurementColumn('Full\ncycles', ({asset, totals}) =>
    calculateCycleCount(asset, totals.forwardKwh ?? null),
  ),
  {
    title: 'State of\ncharge',
    width: 54,
    isOptional: true,
    getCell: ({totals: {minSocPct, maxSocPct = null}}) =>
      minSocPct === undefined ? MISSING_VALUE : `${formatNumber(minSocPct)} – ${formatPercent(maxSocPct)}`,
  },
  COVERAGE_COLUMN,
];

const LOAD_COLUMNS: AssetColumn[] = [
  NAME_COLUMN,
  TYPE_COLUMN,
  CAPACITY_COLUMN,
  createEnergyColumn('Used', ({totals}) => totals.forwardKwh),
  createMeasurementColumn('Peak\nkW', ({totals}) => totals.maxPowerKw),
  {...createEnergyColumn<AssetFigures>('Heat', ({totals}) => totals.heatKwh), isOptional: true},
  createMeasurementColumn('COP', ({totals}) => calculateRatio(totals.heatKwh, totals.heatInputKwh)),
  COVERAGE_COLUMN,
];

/** Grid meters are in the section on import and export. */
const TABLES = [
  {title: 'Generation', flows: ['generation'], columns: GENERATOR_COLUMNS},
  {title: 'Storage', flows: ['storage'], columns: STORAGE_COLUMNS},
  {title: 'Consumption', flows: ['load', 'consumption'], columns: LOAD_COLUMNS},
];

export function addAssets(flow: PageFlow, assets: readonly AssetFigures[]): void {
  const tables = TABLES.map(table => ({
    ...table,
    // A part that has never reported is only a record in the notebook.
    rows: assets.filter(
      row =>
        table.flows.includes(row.flow ?? '') &&
        (row.asset.type !== 'component' || row.asset.sourceId !== '' || row.coverageRatio > 0),
    ),
  })).filter(({rows}) => rows.length > 0);
  if (tables.length === 0) {
    return;
  }
  const hasParts = tables.some(({rows}) => rows.some(({depth}) => depth > 0));
  const partsNote = hasParts ? ' An indented row is part of the one above it, and is not counted twice.' : '';
  flow.addSection('Assets', `Each asset over the whole period. A dash means not measured.${partsNote}`, 120);
  flow.y -= tables.length > 1 ? 12 : 0;
  for (const {title, columns, rows} of tables) {
    if (tables.length > 1) {
      flow.addSubheading(title);
    }
    addTable(flow, columns, rows);
  }
}
