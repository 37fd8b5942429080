import {REFERENCE_DAY_COUNT} from 'domain/condition/reference';
import {formatCount, MISSING_VALUE} from 'domain/format/numbers';
import type {AssetFigures, Degradation} from 'domain/reports/assetFigures';
import {formatChange} from 'domain/reports/labels';
import {formatDateRange} from 'domain/reports/periods';

import {LOW_PERFORMANCE_RATIO, toRatioCell} from '../cells';
import type {PageFlow} from '../pageFlow';
import {addTable, type Column} from '../table';

const MAX_ROW_COUNT = 15;

type DegradationRow = Degradation & {name: string};

function formatRate(ratePct: number): string {
  return formatChange(ratePct / 100);
}

const COLUMNS: Column<DegradationRow>[] = [
  {title: 'Asset', getCell: ({name}) => name},
  {
    title: 'Reference period',
    width: 118,
    getCell: ({reference}) => (reference ? formatDateRange(reference) : MISSING_VALUE),
  },
  {
    title: 'This period against\nthe reference',
    width: 76,
    getCell: ({referenceRatio}) => toRatioCell(referenceRatio, LOW_PERFORMANCE_RATIO),
  },
  {
    title: 'Change\nper year',
    width: 48,
    isOptional: true,
    getCell: ({rate}) => (rate ? formatRate(rate.ratePct) : MISSING_VALUE),
  },
  {
    title: '95% confidence\ninterval',
    width: 76,
    isOptional: true,
    getCell: ({rate}) =>
      rate ? `${formatRate(rate.lowerPct)} to ${formatRate(rate.upperPct)}` : MISSING_VALUE,
  },
];

export function addDegradation(flow: PageFlow, assets: readonly AssetFigures[]): void {
  const modelled = assets.flatMap(({asset, degradation}) =>
    degradation ? {...degradation, name: asset.name} : [],
  );
  const rows = modelled.filter(({referenceRatio, rate}) => referenceRatio !== null || rate !== null);
  const requirement = `The reference takes ${REFERENCE_DAY_COUNT} healthy days with weather readings, and a yearly rate two years.`;
  if (rows.length === 0) {
    if (assets.some(({flow: flowKind}) => flowKind === 'generation')) {
      flow.addSection('Degradation', `There is not enough history to tell yet. ${requirement}`, 0);
    }
    return;
  }
  flow.addSection(
    'Degradation',
    'Output for the same weather, against each generator’s first healthy months. Unlike the expected output, this reference never adapts, so it shows a slow loss.',
  );
  rows.sort((a, b) => (a.referenceRatio ?? 1) - (b.referenceRatio ?? 1));
  addTable(flow, COLUMNS, rows.slice(0, MAX_ROW_COUNT));
  if (rows.length > MAX_ROW_COUNT) {
    flow.addFootnote(`These are the ${MAX_ROW_COUNT} lowest of ${formatCount(rows.length, 'asset')}.`);
  }
  const omission =
    modelled.length > rows.length
      ? ` Not listed: ${formatCount(modelled.length - rows.length, 'asset')} with less history.`
      : '';
  if (omission || rows.some(({rate}) => rate === null)) {
    flow.addFootnote(requirement + omission);
  }
}
