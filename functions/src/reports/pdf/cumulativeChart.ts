import {
  getEnergyKwh,
  getExpectedKwh,
  MIN_COMPARABLE_COVERAGE_RATIO,
  type PeriodFigures,
} from 'domain/reports/periodFigures';
import type {SummaryFigures} from 'domain/reports/siteFigures';
import type {Totals} from 'domain/rollups/totals';

import {addChartFrame, strokePath, type ChartScale, type LegendItem} from './chartFrame';
import type {PageFlow} from './pageFlow';
import {COLORS} from './style';
import type {Pdf} from './text';

/** Returns the running total at the start of the first day and at the end of each day. */
function accumulateDays({days}: PeriodFigures, getValue: (totals: Totals) => number | null): number[] {
  let sum = 0;
  return [0, ...days.map(({totals}) => (sum += getValue(totals) ?? 0))];
}

/** A line always spans the chart, so that months of different lengths end together. */
function traceLine(pdf: Pdf, {getX, getY}: ChartScale, values: readonly number[], dayCount: number): Pdf {
  pdf.moveTo(getX(0), getY(0));
  values.forEach((value, index) => pdf.lineTo(getX((index * dayCount) / (values.length - 1)), getY(value)));
  return pdf;
}

export function addCumulativeChart(
  flow: PageFlow,
  {profile, period, previous}: SummaryFigures,
  height: number,
): void {
  const {pdf} = flow;
  const getActualKwh = (totals: Totals): number | null => getEnergyKwh(profile, totals);
  const actualValues = accumulateDays(period, getActualKwh);
  const lines: (LegendItem & {values: number[]})[] = [
    {label: 'This period', color: COLORS.accentText, shape: 'line', values: actualValues},
  ];
  if (getExpectedKwh(period.totals) !== null) {
    const values = accumulateDays(period, totals => getExpectedKwh(totals) ?? getActualKwh(totals));
    lines.push({label: 'Expected', color: COLORS.primary, shape: 'dashed', values});
  }
  if (previous.coverageRatio >= MIN_COMPARABLE_COVERAGE_RATIO) {
    lines.push({
      label: 'Previous period',
      color: COLORS.neutral,
      shape: 'line',
      values: accumulateDays(previous, getActualKwh),
    });
  }
  const dayCount = period.days.length;
  const scale = addChartFrame(flow, {
    title: 'Running total',
    height,
    dates: period.days.map(({dates}) => dates.firstDate),
    values: lines.flatMap(({values}) => values),
    legend: lines,
  });
  traceLine(pdf.save(), scale, actualValues, dayCount)
    .lineTo(scale.getX(dayCount), scale.getY(0))
    .fillOpacity(0.12)
    .fill(COLORS.accent)
    .restore();
  lines.toReversed().forEach(line => strokePath(traceLine(pdf, scale, line.values, dayCount), line));
  pdf.circle(scale.getX(dayCount), scale.getY(actualValues[dayCount]), 2.6).fill(COLORS.accentText);
}
