import {findUnit, type Unit} from 'domain/imports/units';

import {truncateText} from './fileError';
import type {Layout} from './layout';

const MAX_NAME_LENGTH = 120;
/** Header cells that describe a column without naming it: a unit in brackets, or SMA's value type. */
const ANNOTATION_PATTERN = /^(-*|\[.*\]|\(.*\)|analog|status|counter)$/i;
const BRACKET_PATTERN = /[([]([^()[\]]*)[)\]]/g;
/** Words that make "kWh" part of another unit, as in kWh/m², kWh/kWp and a price per kWh. */
const DERIVED_UNIT_PATTERN = /\b(m2|kwp|wp|price|cost|tariff|rate)\b|\/ ?[km]?w|w ?\/ ?h|per [km]?w/;

export interface Header {
  /** Unique within the file. */
  name: string;
  isNamed: boolean;
  unit: Unit | null;
  /** Every header cell above the column. */
  text: string;
}

/** Returns the words of `name` in lower case, separated by single spaces. */
export function normaliseName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%°]+/gu, ' ')
    .trim();
}

function findStatedUnit(text: string): Unit | undefined {
  const unit = findUnit(text.replace(/^[[(]|[\])]$/g, ''));
  return unit?.symbol === 'none' ? undefined : unit;
}

/** Finds the unit in "Energy (Wh)", "power_kw", "Ghi W M2" and "kWh produced". */
export function findNameUnit(name: string): Unit | null {
  const text = name.normalize('NFKC');
  const bracketUnit = [...text.matchAll(BRACKET_PATTERN)]
    .map(([, content]) => findStatedUnit(content))
    .find(Boolean);
  if (bracketUnit !== undefined || /\bmWh?\b/.test(text)) {
    return bracketUnit ?? null;
  }
  const words = normaliseName(text.replace(BRACKET_PATTERN, ' ')).split(' ');
  const suffixUnit = [3, 2, 1].map(count => findStatedUnit(words.slice(-count).join(''))).find(Boolean);
  const isDerived = DERIVED_UNIT_PATTERN.test(text.toLowerCase().replaceAll('_', ' '));
  if (suffixUnit !== undefined && !(isDerived && suffixUnit.baseSymbol.startsWith('kW'))) {
    // "Roof W" faces west.
    return suffixUnit.symbol === 'W' && !/power|_w$|^w$/i.test(text) ? null : suffixUnit;
  }
  if (/temp.* [cf]$/.test(words.join(' '))) {
    return findUnit(`°${words[words.length - 1]}`) ?? null;
  }
  const unitWord = /\b([km]wh?|wh)\b/.exec(normaliseName(text))?.[0];
  return unitWord === undefined || isDerived ? null : (findUnit(unitWord) ?? null);
}

function describeColumn(cells: readonly string[], index: number): Header {
  const nameIndex = cells.findLastIndex(cell => !ANNOTATION_PATTERN.test(cell) && !findStatedUnit(cell));
  const annotations = cells.slice(nameIndex + 1);
  const name = cells[nameIndex] ?? annotations.find(cell => /\w/.test(cell));
  return {
    name:
      name === undefined ? `Column ${index + 1}` : truncateText(name.replace(/\s+/g, ' '), MAX_NAME_LENGTH),
    isNamed: name !== undefined,
    unit: annotations.map(findStatedUnit).findLast(Boolean) ?? findNameUnit(name ?? ''),
    text: cells.join(' '),
  };
}

/** Returns a header for each column of the table. A cell to the right of the last one belongs to no column. */
export function readHeaders({headerRows, sampleRows, timeIndexes}: Layout): Header[] {
  const countFilledCells = (cells: readonly string[]): number => cells.findLastIndex(cell => cell !== '') + 1;
  const rows = headerRows.filter(cells => countFilledCells(cells) > 1);
  const widths = (rows.length > 0 ? rows : sampleRows.map(({cells}) => cells)).map(countFilledCells);
  const width = Math.max(...widths, ...timeIndexes.map(index => index + 1));
  const names = new Set<string>();
  return Array.from({length: width}, (_, index) => {
    const header = describeColumn(
      rows.map(cells => cells[index] ?? ''),
      index,
    );
    const name = names.has(header.name) ? `${header.name}, column ${index + 1}` : header.name;
    names.add(name);
    return {...header, name};
  });
}
