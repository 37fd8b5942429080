import {formatPower} from 'domain/format/units';
import {formatAmounts, sumByCurrency} from 'domain/reports/currencyAmounts';
import {ENERGY_VERBS, formatChange} from 'domain/reports/labels';
import {getEnergyKwh, type PeriodTotals} from 'domain/reports/periodFigures';
import {calculateEnergyChange, type SiteFigures, type SummaryFigures} from 'domain/reports/siteFigures';

import {AVAILABILITY_COLUMN, COVERAGE_COLUMN, createEnergyColumn, PERFORMANCE_COLUMN} from '../cells';
import type {PageFlow} from '../pageFlow';
import {addTable, type Column} from '../table';

type SiteRow = SummaryFigures & PeriodTotals & {name: string};
type MoneyRow = Pick<SummaryFigures, 'exportRevenue' | 'savings' | 'importCost'> & {name: string};

const SITE_COLUMNS: Column<SiteRow>[] = [
  {
    title: 'Site',
    getCell: ({name, profile, capacityKw}) => ({
      text: name,
      note: profile === 'generation' ? formatPower(capacityKw) : `energy ${ENERGY_VERBS[profile]}`,
    }),
  },
  createEnergyColumn('Energy', ({profile, totals}) => getEnergyKwh(profile, totals)),
  PERFORMANCE_COLUMN,
  {
    title: 'Against\nprevious',
    width: 42,
    isOptional: true,
    getCell: row => formatChange(calculateEnergyChange(row)),
  },
  {
    ...createEnergyColumn<SiteRow>('CO₂ avoided', ({co2AvoidedKg}) => co2AvoidedKg),
    title: 'CO₂ avoided\nkg',
    isOptional: true,
  },
  AVAILABILITY_COLUMN,
  COVERAGE_COLUMN,
];

const MONEY_COLUMNS: Column<MoneyRow>[] = [
  {title: 'Site', getCell: ({name}) => name},
  {title: 'Export revenue', width: 90, getCell: ({exportRevenue}) => formatAmounts(exportRevenue)},
  {title: 'Savings on site', width: 90, getCell: ({savings}) => formatAmounts(savings)},
  {title: 'Import cost', width: 90, getCell: ({importCost}) => formatAmounts(importCost)},
];

function addMoney(flow: PageFlow, portfolio: SummaryFigures, sites: readonly SiteFigures[]): void {
  const currencies = sumByCurrency([portfolio.exportRevenue, portfolio.savings, portfolio.importCost]).map(
    ({currency}) => currency,
  );
  if (currencies.length === 0) {
    return;
  }
  const rows = sites.map(figures => ({...figures, name: figures.site.name}));
  const totals = currencies.map(currency => {
    const selectAmounts = (field: 'exportRevenue' | 'savings' | 'importCost'): MoneyRow['savings'] =>
      portfolio[field].filter(amount => amount.currency === currency);
    return {
      name: `Total in ${currency}`,
      exportRevenue: selectAmounts('exportRevenue'),
      savings: selectAmounts('savings'),
      importCost: selectAmounts('importCost'),
    };
  });
  flow.addSection(
    'Revenue and costs',
    'Each site at its own prices and in its own currency. Currencies are not converted.',
  );
  addTable<MoneyRow>(flow, MONEY_COLUMNS, rows, totals);
}

export function addSites(flow: PageFlow, portfolio: SummaryFigures, sites: readonly SiteFigures[]): void {
  const toRow = (figures: SummaryFigures, name: string): SiteRow => ({...figures, ...figures.period, name});
  const rows = sites.map(figures => toRow(figures, figures.site.name));
  flow.addSection(
    'Sites',
    `Each site over its own local days. The total is the energy ${ENERGY_VERBS[portfolio.profile]}.`,
  );
  addTable(flow, SITE_COLUMNS, rows, [toRow(portfolio, 'Total')]);
  addMoney(flow, portfolio, sites);
}
