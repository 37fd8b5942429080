import {MISSING_VALUE} from 'domain/format/numbers';

import {drawRule, type PageFlow} from './pageFlow';
import {COLORS, CONTENT_WIDTH, PAGE, TEXT, type TextStyle} from './style';
import {drawText, measureHeight, type Alignment, type TextBox} from './text';

const CELL_GAP = 6;
const ROW_PADDING = 3.8;
const INDENT_WIDTH = 8;
const MAX_INDENT_LEVEL = 4;
const BAR_HEIGHT = 6;
/** Keeps any row shorter than a page. */
const MAX_CELL_LINE_COUNT = 50;

export interface Cell {
  text: string;
  /** A smaller second line. */
  note?: string;
  color?: string;
  indentLevel?: number;
  /** Fills this share of the cell's width. */
  bar?: {ratio: number; color: string};
}

export interface Column<Row> {
  title: string;
  /** Columns without a width share what is left, and are aligned left; the others right by default. */
  width?: number;
  align?: Alignment;
  /** Left out when every row has a dash. */
  isOptional?: boolean;
  getCell(row: Row): Cell | string;
}

type ColumnBox = Omit<TextBox, 'y'>;

function toCell(cell: Cell | string): Cell {
  return typeof cell === 'string' ? {text: cell} : cell;
}

function layOutColumns<Row>(columns: readonly Column<Row>[]): ColumnBox[] {
  const fixedWidth = columns.reduce((sum, {width = 0}) => sum + width, CELL_GAP * (columns.length - 1));
  const flexibleWidth = (CONTENT_WIDTH - fixedWidth) / columns.filter(({width}) => !width).length;
  let right = PAGE.margin - CELL_GAP;
  return columns.map(({width, align = width ? 'right' : 'left'}) => {
    const x = right + CELL_GAP;
    right = x + (width ?? flexibleWidth);
    return {x, width: right - x, align, maxLineCount: MAX_CELL_LINE_COUNT};
  });
}

function indentBox(box: ColumnBox, {indentLevel = 0}: Cell): ColumnBox {
  const indent = Math.min(indentLevel, MAX_INDENT_LEVEL) * INDENT_WIDTH;
  return {...box, x: box.x + indent, width: box.width - indent};
}

function measureRow({pdf}: PageFlow, boxes: ColumnBox[], cells: Cell[], style: TextStyle): number {
  const heights = cells.map((cell, index) => {
    const box = indentBox(boxes[index], cell);
    return (
      measureHeight(pdf, cell.text, style, box) +
      (cell.note ? measureHeight(pdf, cell.note, TEXT.caption, box) : 0)
    );
  });
  return Math.max(...heights) + 2 * ROW_PADDING;
}

function drawRow({pdf, y: rowTop}: PageFlow, boxes: ColumnBox[], cells: Cell[], style: TextStyle): void {
  const y = rowTop + ROW_PADDING;
  cells.forEach((cell, index) => {
    const box = indentBox(boxes[index], cell);
    const height = drawText(pdf, cell.text, {...style, color: cell.color ?? style.color}, {...box, y});
    if (cell.note) {
      drawText(pdf, cell.note, TEXT.caption, {...box, y: y + height});
    }
    if (cell.bar && cell.bar.ratio > 0) {
      const barWidth = Math.max(2, box.width * cell.bar.ratio);
      pdf.roundedRect(box.x, y + (height - BAR_HEIGHT) / 2, barWidth, BAR_HEIGHT, 1).fill(cell.bar.color);
    }
  });
}

/** Repeats the column titles on every page. `totalRows` follow the others in bold. */
export function addTable<Row>(
  flow: PageFlow,
  allColumns: readonly Column<Row>[],
  rows: readonly Row[],
  totalRows: readonly Row[] = [],
): void {
  const columns = allColumns.filter(
    column => !column.isOptional || rows.some(row => toCell(column.getCell(row)).text !== MISSING_VALUE),
  );
  const boxes = layOutColumns(columns);
  // A title of one line sits on the rule, beside those of two.
  const hasTwoLines = columns.some(({title}) => title.includes('\n'));
  const titles = columns.map(({title}) =>
    toCell(hasTwoLines && !title.includes('\n') ? `\n${title}` : title),
  );
  const titleHeight = measureRow(flow, boxes, titles, TEXT.columnTitle);
  const measuredRows = [...rows, ...totalRows].map((row, index) => {
    const style = index >= rows.length ? {...TEXT.cell, weight: 'semibold' as const} : TEXT.cell;
    const cells = columns.map(column => toCell(column.getCell(row)));
    return {style, cells, height: measureRow(flow, boxes, cells, style)};
  });
  measuredRows.forEach(({style, cells, height}, index) => {
    // The last two rows stay together, so that no page starts with a single row.
    const isKeptWithNext = index > 0 && index === measuredRows.length - 2;
    const requiredHeight = height + (isKeptWithNext ? measuredRows[index + 1].height : 0);
    if (index === 0 || !flow.hasSpace(requiredHeight)) {
      flow.ensureSpace(titleHeight + requiredHeight);
      drawRow(flow, boxes, titles, TEXT.columnTitle);
      flow.y += titleHeight;
      drawRule(flow.pdf, flow.y, COLORS.primary);
    }
    if (index === rows.length) {
      drawRule(flow.pdf, flow.y, COLORS.primary);
    }
    drawRow(flow, boxes, cells, style);
    flow.y += height;
    drawRule(flow.pdf, flow.y);
  });
}
