import {formatEnergy} from 'domain/format/units';
import {formatAmounts} from 'domain/reports/currencyAmounts';
import {formatRatio} from 'domain/reports/labels';
import {FAULT_CAUSES, getTotalLoss, type Loss, type LossCause} from 'domain/reports/losses';
import {rankLossSources, type LossSource} from 'domain/reports/sentences';
import type {SummaryFigures} from 'domain/reports/siteFigures';

import {createEnergyColumn, formatCoverageNote} from '../cells';
import type {PageFlow} from '../pageFlow';
import {COLORS} from '../style';
import {addTable, type Column} from '../table';

const MAX_LISTED_SOURCE_COUNT = 5;

const CAUSES: Record<Exclude<LossCause, 'curtailment'>, {text: string; note: string; color: string}> = {
  outage: {text: 'Outages', note: 'No output although it was expected', color: COLORS.fault},
  underperformance: {
    text: 'Underperformance',
    note: 'Output below the expected level',
    color: COLORS.warning,
  },
  silence: {
    text: 'Silent generators',
    note: 'No readings while similar ones produced',
    color: COLORS.neutral,
  },
};

interface LossRow extends Loss {
  text: string;
  note?: string;
  color?: string;
}

function listColumns(title: string, lostKwh: number, potentialKwh: number): Column<LossRow>[] {
  return [
    {title, width: 170, align: 'left', getCell: ({text, note}) => ({text, note})},
    {
      title: '',
      getCell: ({energyKwh, color}) => ({
        text: '',
        bar: color ? {ratio: (energyKwh ?? 0) / lostKwh, color} : undefined,
      }),
    },
    createEnergyColumn('Lost', ({energyKwh}) => energyKwh),
    {
      title: 'Of all possible\noutput',
      width: 54,
      getCell: ({energyKwh}) => formatRatio(energyKwh && energyKwh / potentialKwh),
    },
  ];
}

export function addLosses(
  flow: PageFlow,
  {losses, period}: SummaryFigures,
  sourceTitle: string,
  sources: readonly LossSource[],
): void {
  const total = getTotalLoss(losses);
  if (total.energyKwh === null) {
    return;
  }
  const potentialKwh = (period.totals.generationKwh ?? 0) + total.energyKwh;
  const columns = listColumns('Cause', total.energyKwh, potentialKwh);
  const valueColumn: Column<LossRow> = {
    title: 'Value',
    width: 60,
    getCell: ({value}) => formatAmounts(value),
  };
  const rows = FAULT_CAUSES.map(cause => ({...CAUSES[cause], ...losses[cause]}));
  const introduction = `Estimated, with ${formatCoverageNote(period.coverageRatio)}. A small underperformance is within the error of the models.`;
  flow.addSection('Lost energy', introduction, 160);
  addTable<LossRow>(flow, total.value.length === 1 ? [...columns, valueColumn] : columns, rows, [
    {text: 'Total', ...total},
  ]);
  if (total.value.length > 1) {
    flow.addFootnote(`Value by currency: ${formatAmounts(total.value)}`);
  }
  if (losses.curtailment.energyKwh) {
    flow.addFootnote(
      `A further ${formatEnergy(losses.curtailment.energyKwh)} was held back by a full battery or the export limit. That is curtailment, and not a fault.`,
    );
  }
  const worstSources = rankLossSources(sources).slice(0, MAX_LISTED_SOURCE_COUNT);
  if (sources.length > 1 && worstSources.length > 0) {
    flow.addSubheading('Where it was lost');
    addTable<LossRow>(
      flow,
      listColumns(sourceTitle, Math.max(total.energyKwh, worstSources[0].lostKwh), potentialKwh),
      worstSources.map(({name, lostKwh}) => ({
        text: name,
        energyKwh: lostKwh,
        value: [],
        color: COLORS.warning,
      })),
    );
  }
}
