import {
  getEnergyKwh,
  getExpectedKwh,
  MIN_COMPARABLE_COVERAGE_RATIO,
  type PeriodTotals,
} from 'domain/reports/periodFigures';
import type {EnergyProfile} from 'domain/reports/types';

import {addChartFrame, type ChartScale, type LegendItem} from './chartFrame';
import type {PageFlow} from './pageFlow';
import {COLORS} from './style';
import type {Pdf} from './text';

export const DAILY_CHART_HEIGHT = 145;
const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 28;

const LEGEND = {
  actual: {label: 'Measured', color: COLORS.accent, shape: 'bar'},
  partial: {label: 'Part of the day', color: COLORS.accentLight, shape: 'bar'},
  shortfall: {label: 'Short of expected', color: COLORS.warning, shape: 'bar'},
  missing: {label: 'No data', color: COLORS.rule, shape: 'bar'},
} satisfies Record<string, LegendItem>;

interface Bar {
  dayIndex: number;
  fromKwh: number;
  toKwh: number;
  item: LegendItem;
}

function drawBar(pdf: Pdf, {dayWidth, getX, getY}: ChartScale, {dayIndex, fromKwh, toKwh, item}: Bar): void {
  const width = Math.min(MAX_BAR_WIDTH, dayWidth * BAR_WIDTH_RATIO);
  pdf
    .rect(getX(dayIndex + 0.5) - width / 2, getY(toKwh), width, getY(fromKwh) - getY(toKwh))
    .fill(item.color);
}

function addBarChart(
  flow: PageFlow,
  title: string,
  days: readonly PeriodTotals[],
  bars: Bar[],
  items: LegendItem[],
): void {
  const values = bars.map(({toKwh}) => toKwh);
  // A day without data gets a low grey stub, which sets it apart from a day of zero.
  const stubKwh = Math.max(1, ...values.map(Math.abs)) / 25;
  const stubs = days.flatMap((_, dayIndex) =>
    bars.some(bar => bar.dayIndex === dayIndex)
      ? []
      : {dayIndex, fromKwh: 0, toKwh: stubKwh, item: LEGEND.missing},
  );
  const allBars = [...bars, ...stubs];
  const scale = addChartFrame(flow, {
    title,
    height: DAILY_CHART_HEIGHT,
    dates: days.map(({dates}) => dates.firstDate),
    values,
    legend: [...items, LEGEND.missing].filter(item => allBars.some(bar => bar.item === item)),
  });
  allBars.forEach(bar => drawBar(flow.pdf, scale, bar));
}

export function addDailyEnergyChart(
  flow: PageFlow,
  profile: EnergyProfile,
  days: readonly PeriodTotals[],
): void {
  const bars = days.flatMap(({totals, coverageRatio}, dayIndex): Bar[] => {
    const energyKwh = getEnergyKwh(profile, totals);
    if (energyKwh === null) {
      return [];
    }
    const expectedKwh = getExpectedKwh(totals) ?? 0;
    const item = coverageRatio < MIN_COMPARABLE_COVERAGE_RATIO ? LEGEND.partial : LEGEND.actual;
    return [
      {dayIndex, fromKwh: 0, toKwh: energyKwh, item},
      ...(expectedKwh > energyKwh
        ? [{dayIndex, fromKwh: energyKwh, toKwh: expectedKwh, item: LEGEND.shortfall}]
        : []),
    ];
  });
  addBarChart(flow, 'Energy per day', days, bars, [LEGEND.actual, LEGEND.partial, LEGEND.shortfall]);
}

/** Import is drawn above the axis and export below it. */
export function addGridChart(flow: PageFlow, days: readonly PeriodTotals[]): void {
  const imported: LegendItem = {label: 'Imported', color: COLORS.grid, shape: 'bar'};
  const exported: LegendItem = {label: 'Exported', color: COLORS.accent, shape: 'bar'};
  const bars = days.flatMap(({totals: {importKwh, exportKwh}}, dayIndex): Bar[] => [
    ...(importKwh === undefined ? [] : [{dayIndex, fromKwh: 0, toKwh: importKwh, item: imported}]),
    ...(exportKwh === undefined ? [] : [{dayIndex, fromKwh: 0, toKwh: -exportKwh, item: exported}]),
  ]);
  addBarChart(flow, 'Grid energy per day', days, bars, [imported, exported]);
}
