import {crc32, deflateSync} from 'node:zlib';

import {clamp} from 'domain/statistics';

const WIDTH = 480;
const HEIGHT = 360;
const CELL_SIZE = 40;
/** From cold to hot. */
const PALETTE = [
  [12, 6, 48],
  [88, 16, 140],
  [200, 44, 110],
  [246, 130, 30],
  [255, 218, 70],
  [255, 255, 235],
];

export interface HotSpot {
  /** Both are shares of the image's size. */
  x: number;
  y: number;
  /** From 0 to 1. */
  intensity: number;
}

/** Returns the heat, from 0 to 1, of solar modules that are seen at a slant. */
function getHeat(x: number, y: number, hotSpot: HotSpot): number {
  const [column, row] = [(x + y * 0.18) / CELL_SIZE, (y + 70 - x * 0.08) / CELL_SIZE];
  const isFrame = column % 4 < 0.18 || row % 6 < 0.18;
  const isCellEdge = column % 1 < 0.06 || row % 1 < 0.06;
  const distance = Math.hypot(x - hotSpot.x * WIDTH, y - hotSpot.y * HEIGHT) / CELL_SIZE;
  const baseHeat = (isFrame ? 0.06 : isCellEdge ? 0.22 : 0.28) + 0.05 * Math.sin(column / 2 + row / 3);
  return clamp(baseHeat + hotSpot.intensity * Math.exp(-distance * distance * 0.6), 0, 1);
}

function getColor(heat: number): number[] {
  const position = heat * (PALETTE.length - 1);
  const index = Math.min(Math.floor(position), PALETTE.length - 2);
  return PALETTE[index].map(
    (value, channel) => value + (PALETTE[index + 1][channel] - value) * (position - index),
  );
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Draws a thermal camera's picture of solar modules, as an 8-bit RGB PNG. */
export function drawThermalImage(hotSpot: HotSpot): Buffer {
  // Each row starts with its filter type, where 0 is none.
  const rows = Array.from({length: HEIGHT}, (_row, y) =>
    Buffer.from([0, ...Array.from({length: WIDTH}, (_column, x) => getColor(getHeat(x, y, hotSpot))).flat()]),
  );
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodeChunk(
      'IHDR',
      Buffer.concat([encodeUint32(WIDTH), encodeUint32(HEIGHT), Buffer.from([8, 2, 0, 0, 0])]),
    ),
    encodeChunk('IDAT', deflateSync(Buffer.concat(rows))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
