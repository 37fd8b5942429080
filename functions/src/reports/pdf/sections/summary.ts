import {formatEnergy, toEnergyQuantity} from 'domain/format/units';
import {formatAmounts} from 'domain/reports/currencyAmounts';
import {ENERGY_VERBS, formatChange, formatRatio} from 'domain/reports/labels';
import {getEnergyKwh, getExpectedKwh, getPerformanceRatio} from 'domain/reports/periodFigures';
import {formatPeriod} from 'domain/reports/periods';
import {calculateEnergyChange, type SummaryFigures} from 'domain/reports/siteFigures';
import {calculateRatio} from 'domain/rollups/totals';

import {formatCoverageNote, getRatioColor, LOW_PERFORMANCE_RATIO} from '../cells';
import {addCumulativeChart} from '../cumulativeChart';
import type {PageFlow} from '../pageFlow';
import {COLORS, CONTENT_RIGHT, CONTENT_WIDTH, PAGE, TEXT} from '../style';
import {drawText, measureHeight} from '../text';
import {addTiles, drawQuantity} from '../tiles';
import {getMoneyFigure, listSummaryTiles} from './summaryTiles';

const HEADLINE_HEIGHT = 96;
const COMPARISON_WIDTH = 126;
const CHART_HEIGHTS = {min: 120, max: 250};
/** Below this share of the energy, the comparison with expected energy states what it rests on. */
const MIN_UNQUALIFIED_MODELLED_RATIO = 0.95;

interface Comparison {
  label: string;
  value: string;
  color?: string;
  note: string;
}

function compareWithExpected({period: {totals}}: SummaryFigures): Comparison {
  const ratio = getPerformanceRatio(totals);
  const modelledRatio = calculateRatio(totals.comparedKwh, totals.generationKwh) ?? 1;
  const basis =
    modelledRatio < MIN_UNQUALIFIED_MODELLED_RATIO
      ? `for the ${formatRatio(modelledRatio, 0)} of the energy that has a model`
      : `of ${formatEnergy(getExpectedKwh(totals))} expected`;
  return {
    label: 'Against expected',
    value: formatRatio(ratio),
    color:
      ratio === null ? COLORS.tertiary : (getRatioColor(ratio, LOW_PERFORMANCE_RATIO) ?? COLORS.accentText),
    note: ratio === null ? 'nothing to compare with' : basis,
  };
}

function compareWithPrevious(figures: SummaryFigures): Comparison {
  const {profile, previous} = figures;
  const previousKwh = getEnergyKwh(profile, previous.totals);
  const change = calculateEnergyChange(figures);
  const period = formatPeriod(previous.dates);
  const amount = `${formatEnergy(previousKwh)} in ${period}, with ${formatCoverageNote(previous.coverageRatio)}`;
  return {
    label: 'Against previous period',
    value: formatChange(change),
    color: change === null ? COLORS.tertiary : undefined,
    note:
      previousKwh === null
        ? `no readings in ${period}`
        : change === null
          ? `not comparable: ${amount}`
          : amount,
  };
}

function addHeadline(flow: PageFlow, figures: SummaryFigures): void {
  const {pdf} = flow;
  const {profile, period} = figures;
  const y = flow.reserveBlock(HEADLINE_HEIGHT);
  const energyKwh = getEnergyKwh(profile, period.totals);
  const box = {x: PAGE.margin, y, width: CONTENT_WIDTH - 2 * COMPARISON_WIDTH - 20};
  drawText(pdf, `Energy ${ENERGY_VERBS[profile]}`, TEXT.label, box);
  drawQuantity(pdf, energyKwh === null ? 'No data' : toEnergyQuantity(energyKwh), TEXT.display, {
    ...box,
    y: y + 13,
  });
  drawText(pdf, formatCoverageNote(period.coverageRatio), TEXT.caption, {...box, y: y + 58});

  const comparisons = [
    ...(profile === 'generation' ? [compareWithExpected(figures)] : []),
    compareWithPrevious(figures),
  ];
  comparisons.forEach(({label, value, color = COLORS.primary, note}, index) => {
    const left = CONTENT_RIGHT - (comparisons.length - index) * COMPARISON_WIDTH + 3;
    const column = {x: left + 11, y, width: COMPARISON_WIDTH - 16};
    pdf
      .moveTo(left, y)
      .lineTo(left, y + 72)
      .lineWidth(0.5)
      .stroke(COLORS.rule);
    drawText(pdf, label, TEXT.label, column);
    drawQuantity(pdf, value, {...TEXT.figure, size: 20, color}, {...column, y: y + 15});
    drawText(pdf, note, TEXT.caption, {...column, y: y + 44, maxLineCount: 4});
  });
}

function addSentences(flow: PageFlow, sentences: readonly string[]): void {
  const {pdf} = flow;
  const box = {x: PAGE.margin + 16, width: CONTENT_WIDTH - 16};
  flow.addSubheading('In brief');
  for (const sentence of sentences) {
    const y = flow.reserveBlock(measureHeight(pdf, sentence, TEXT.lead, box) + 5) + 2;
    pdf.circle(PAGE.margin + 3, y + 7.5, 2.6).fill(COLORS.accent);
    drawText(pdf, sentence, TEXT.lead, {...box, y});
  }
}

/** Page one, which stands alone. */
export function addSummary(flow: PageFlow, figures: SummaryFigures, sentences: readonly string[]): void {
  flow.pdf.outline.addItem('Summary');
  addHeadline(flow, figures);
  addTiles(flow, listSummaryTiles(figures));
  const {label, amounts} = getMoneyFigure(figures);
  if (amounts.length > 1) {
    flow.addParagraph(
      `${label} by currency:  ${formatAmounts(amounts)}`,
      {...TEXT.cell, weight: 'medium'},
      0,
    );
  }
  addSentences(flow, sentences);
  if (getEnergyKwh(figures.profile, figures.period.totals) !== null) {
    flow.y += 20;
    const freeHeight = Math.floor(PAGE.contentBottom - flow.y);
    addCumulativeChart(flow, figures, Math.max(CHART_HEIGHTS.min, Math.min(CHART_HEIGHTS.max, freeHeight)));
    flow.addPage();
  }
}
