import type {DecimalMark} from 'domain/imports/types';
import {findUnit, type Unit} from 'domain/imports/units';

import type {Cells} from './cells';

const MISSING_PATTERN = /^(|[-–—]+|nan\w*|n\/?a|null|none\w*|unavailable|unknown)$/i;
const PLAIN_PATTERNS = {'.': /^-?\d+(\.\d+)?$/, ',': /^-?\d+$/};
/** A sign, digits with separators, an exponent, and a unit. */
const NUMBER_PATTERN = /^([-+]?)([.,]?\d(?:[\d.,' ]*\d)?)(e[-+]?\d+)? ?([a-z°%][\w°%/]{0,5})?$/i;
const DIGIT_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}([,' ]\d{3})+)(\.\d+)?$/,
  ',': /^(\d*|[1-9]\d{0,2}([.' ]\d{3})+)(,\d+)?$/,
};
const MAX_NUMBER_LENGTH = 60;

interface NumberParts {
  sign: string;
  digits: string;
  exponent: string;
  unit: Unit | null;
}

/** Tells whether `cell` is how a portal writes that there is no value. */
export function isMissing(cell: string): boolean {
  return MISSING_PATTERN.test(cell);
}

function splitNumber(cell: string): NumberParts | null {
  if (cell.length > MAX_NUMBER_LENGTH) {
    return null;
  }
  const text = cell
    .normalize('NFKC')
    .replace('−', '-')
    .replaceAll('’', "'")
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
  const match = NUMBER_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, sign, digits, exponent = '', unitText] = match;
  const unit = unitText === undefined ? null : findUnit(unitText);
  return unit === undefined ? null : {sign, digits, exponent, unit};
}

function listValidMarks(cell: string): DecimalMark[] {
  const digits = splitNumber(cell)?.digits;
  return (['.', ','] as const).filter(mark => digits !== undefined && DIGIT_PATTERNS[mark].test(digits));
}

export function isNumber(cell: string): boolean {
  return listValidMarks(cell).length > 0;
}

export function findCellUnit(cell: string): Unit | null {
  return splitNumber(cell)?.unit ?? null;
}

/** Returns null when `cell` is not a number with `decimalMark`. `unit` is one that the cell itself names. */
export function parseNumber(
  cell: string,
  decimalMark: DecimalMark,
): {value: number; unit: Unit | null} | null {
  if (PLAIN_PATTERNS[decimalMark].test(cell)) {
    return {value: Number(cell), unit: null};
  }
  const parts = splitNumber(cell);
  if (parts === null || !DIGIT_PATTERNS[decimalMark].test(parts.digits)) {
    return null;
  }
  const digits = parts.digits
    .split(decimalMark)
    .map(part => part.replace(/\D/g, ''))
    .join('.');
  return {value: Number(parts.sign + digits + parts.exponent), unit: parts.unit};
}

/** What the cells of some columns tell about their decimal mark. */
interface MarkEvidence {
  /** The mark by which most of the cells that allow only one are written. */
  mark: DecimalMark | null;
  /** A cell such as "1,234", whose value depends on the mark. */
  ambiguousCell: string | null;
  /** Whole numbers from 100 to 999, and none above, suggest that "1,234" is a larger whole number. */
  suggestsGrouping: boolean;
}

/** Beyond this many decisive cells, more of them do not change the result. */
const DECISIVE_CELL_COUNT = 200;

function collectMarkEvidence(columns: readonly Cells[]): MarkEvidence {
  const counts = {'.': 0, ',': 0};
  const hundreds = new Set<string>();
  let hasThousands = false;
  let ambiguousCell: string | null = null;
  for (const cells of columns) {
    for (let index = 0; index < cells.length && counts['.'] + counts[','] < DECISIVE_CELL_COUNT; index++) {
      const cell = cells.get(index);
      if (/[.,]/.test(cell)) {
        const marks = listValidMarks(cell);
        if (marks.length === 1) {
          counts[marks[0]]++;
        }
        ambiguousCell ??= marks.length === 2 ? cell : null;
      } else if (/^\d{3}$/.test(cell)) {
        hundreds.add(cell);
      } else {
        hasThousands ||= /^\d{4}/.test(cell);
      }
    }
  }
  return {
    mark: counts['.'] === counts[','] ? null : counts['.'] > counts[','] ? '.' : ',',
    ambiguousCell,
    suggestsGrouping: hundreds.size >= 2 && !hasThousands,
  };
}

/**
 * Returns the decimal mark of `columns`, or else a cell that reads differently with each mark.
 * `isInWatts` is for W and Wh, which no meter gives to three decimals.
 */
export function detectDecimalMark(
  columns: readonly Cells[],
  otherColumns: readonly Cells[],
  {delimiter, isInWatts}: {delimiter: string; isInWatts: boolean},
): DecimalMark | {ambiguousCell: string} {
  const {mark, ambiguousCell, suggestsGrouping} = collectMarkEvidence(columns);
  if (mark !== null || ambiguousCell === null) {
    return mark ?? '.';
  }
  const hasPoint = ambiguousCell.includes('.');
  // The locales that group digits with a point do not separate cells with a comma.
  if (hasPoint && delimiter === ',') {
    return '.';
  }
  const isGrouped = suggestsGrouping || (isInWatts && delimiter === ',');
  const groupedMark = hasPoint ? ',' : '.';
  return collectMarkEvidence(otherColumns).mark ?? (isGrouped ? groupedMark : {ambiguousCell});
}
