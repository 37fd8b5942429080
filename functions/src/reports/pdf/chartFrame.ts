import {calculateRoundStep} from 'domain/charts/roundStep';
import {formatIsoDate} from 'domain/format/dates';
import {formatSetting} from 'domain/format/numbers';
import type {IsoDate} from 'domain/time';

import type {PageFlow} from './pageFlow';
import {COLORS, CONTENT_RIGHT, CONTENT_WIDTH, PAGE, TEXT} from './style';
import {drawText, measureWidth, type Pdf} from './text';

const HEADER_HEIGHT = 26;
const VALUE_AXIS_WIDTH = 36;
const DATE_AXIS_HEIGHT = 18;
const MAX_DATE_LABEL_COUNT = 11;
/** Longer periods are labelled by month. */
const MAX_DAILY_AXIS_DAY_COUNT = 100;
const MWH_AXIS_THRESHOLD_KWH = 100_000;

export interface LegendItem {
  label: string;
  color: string;
  shape: 'bar' | 'line' | 'dashed';
}

export interface ChartSpecification {
  title: string;
  height: number;
  dates: readonly IsoDate[];
  /** Every energy in kWh that the axis must hold, besides zero. */
  values: readonly (number | null)[];
  legend: readonly LegendItem[];
}

/** Maps data to the page. A day spans from its index to the next. */
export interface ChartScale {
  dayWidth: number;
  getX(dayIndex: number): number;
  getY(valueKwh: number): number;
}

/** Strokes the current path in the look of `item`. */
export function strokePath(pdf: Pdf, {color, shape}: LegendItem): void {
  pdf.lineWidth(shape === 'dashed' ? 1 : 1.4).lineJoin('round');
  (shape === 'dashed' ? pdf.dash(3, {space: 2.5}) : pdf).stroke(color).undash();
}

function drawLegend(pdf: Pdf, items: readonly LegendItem[], y: number): void {
  let x = CONTENT_RIGHT;
  for (const item of items.toReversed()) {
    const width = measureWidth(pdf, item.label, TEXT.caption) + 1;
    x -= width;
    drawText(pdf, item.label, TEXT.caption, {x, y, width});
    if (item.shape === 'bar') {
      pdf.roundedRect(x - 11, y + 1.7, 7, 7, 1.5).fill(item.color);
    } else {
      strokePath(pdf.moveTo(x - 13, y + 5.2).lineTo(x - 4, y + 5.2), item);
    }
    x -= 24;
  }
}

function drawDateAxis(pdf: Pdf, dates: readonly IsoDate[], scale: ChartScale, y: number): void {
  const isByMonth = dates.length > MAX_DAILY_AXIS_DAY_COUNT;
  const stride = Math.ceil(dates.length / MAX_DATE_LABEL_COUNT);
  dates.forEach((date, index) => {
    if (isByMonth ? date.endsWith('-01') : index % stride === 0) {
      const x = scale.getX(index + 0.5);
      pdf
        .moveTo(x, y)
        .lineTo(x, y + 3)
        .lineWidth(0.5)
        .stroke(COLORS.neutral);
      drawText(pdf, formatIsoDate(date, isByMonth ? 'MMM' : 'D MMM'), TEXT.caption, {
        x: x - 25,
        y: y + 5,
        width: 50,
        align: 'center',
      });
    }
  });
}

/** Draws the title, legend, grid and axes of an energy chart over days. */
export function addChartFrame(
  flow: PageFlow,
  {title, height, dates, values, legend}: ChartSpecification,
): ChartScale {
  const {pdf} = flow;
  const knownValues = values.flatMap(value => value ?? []);
  const [min, max] = [Math.min(0, ...knownValues), Math.max(1, ...knownValues)];
  const step = calculateRoundStep(max - min);
  const [firstTick, lastTick] = [Math.floor(min / step), Math.ceil(max / step)];
  const [unit, unitKwh] =
    Math.max(max, -min) >= MWH_AXIS_THRESHOLD_KWH ? (['MWh', 1000] as const) : (['kWh', 1] as const);
  const top = flow.reserveBlock(height);
  const left = PAGE.margin + VALUE_AXIS_WIDTH;
  const bottom = top + height - DATE_AXIS_HEIGHT;
  const dayWidth = (CONTENT_RIGHT - left) / dates.length;
  const scale: ChartScale = {
    dayWidth,
    getX: dayIndex => left + dayIndex * dayWidth,
    getY: valueKwh =>
      bottom - ((valueKwh / step - firstTick) / (lastTick - firstTick)) * (bottom - top - HEADER_HEIGHT),
  };

  drawText(pdf, `${title}, ${unit}`, TEXT.subheading, {x: PAGE.margin, y: top, width: CONTENT_WIDTH});
  drawLegend(pdf, legend, top + 2);
  for (let tick = firstTick; tick <= lastTick; tick++) {
    const y = scale.getY(tick * step);
    pdf
      .moveTo(left, y)
      .lineTo(CONTENT_RIGHT, y)
      .lineWidth(0.5)
      .stroke(tick === 0 ? COLORS.neutral : COLORS.rule);
    const labelBox = {x: PAGE.margin - 10, y: y - 5, width: VALUE_AXIS_WIDTH + 4, align: 'right'} as const;
    drawText(pdf, formatSetting(Math.abs(tick * step) / unitKwh), TEXT.caption, labelBox);
  }
  drawDateAxis(pdf, dates, scale, bottom);
  return scale;
}
