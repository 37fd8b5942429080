import {MISSING_VALUE, type Quantity} from 'domain/format/numbers';

import type {PageFlow} from './pageFlow';
import {COLORS, CONTENT_WIDTH, PAGE, TEXT, type TextStyle} from './style';
import {
  CAP_HEIGHT_RATIO,
  drawText,
  measureHeight,
  measureWidth,
  shrinkToFit,
  type Pdf,
  type TextBox,
} from './text';

const TILE_GAP = 8;
const TILE_PADDING = 11;
const NOTE_OFFSET = 37;
const UNIT_SIZE_RATIO = 0.55;

export interface Tile {
  label: string;
  value: Quantity | string;
  note: string;
  color?: string;
}

/** Draws a large number with a small unit on the same baseline. */
export function drawQuantity(pdf: Pdf, quantity: Quantity | string, style: TextStyle, box: TextBox): void {
  const {value, unit} = typeof quantity === 'string' ? {value: quantity, unit: ''} : quantity;
  const valueStyle = shrinkToFit(pdf, value + unit, style, box.width);
  const y = box.y + ((style.size - valueStyle.size) * style.lineHeight) / 2;
  drawText(pdf, value, valueStyle, {...box, y});
  if (value !== MISSING_VALUE) {
    const size = valueStyle.size * UNIT_SIZE_RATIO;
    const x = box.x + measureWidth(pdf, value, valueStyle) + size / 3;
    const unitStyle = {...valueStyle, size, weight: 'medium', color: COLORS.secondary} as const;
    drawText(pdf, unit, unitStyle, {
      ...box,
      x,
      y: y + ((valueStyle.size - size) * (style.lineHeight + CAP_HEIGHT_RATIO)) / 2,
    });
  }
}

export function addTiles(flow: PageFlow, tiles: readonly Tile[]): void {
  const {pdf} = flow;
  const tileWidth = (CONTENT_WIDTH + TILE_GAP) / tiles.length - TILE_GAP;
  const width = tileWidth - 2 * TILE_PADDING;
  const noteHeight = Math.max(...tiles.map(({note}) => measureHeight(pdf, note, TEXT.caption, {width})));
  const height = NOTE_OFFSET + noteHeight + 2 * TILE_PADDING;
  const top = flow.reserveBlock(height);
  tiles.forEach(({label, value, note, color = COLORS.primary}, index) => {
    const left = PAGE.margin + index * (tileWidth + TILE_GAP);
    const box = {x: left + TILE_PADDING, y: top + TILE_PADDING, width};
    pdf.roundedRect(left, top, tileWidth, height, 9).fill(COLORS.panel);
    drawText(pdf, label, TEXT.label, box);
    drawQuantity(pdf, value, {...TEXT.figure, color}, {...box, y: box.y + 13});
    drawText(pdf, note, TEXT.caption, {...box, y: box.y + NOTE_OFFSET});
  });
  flow.y += TILE_GAP;
}
