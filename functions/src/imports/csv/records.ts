import {CsvError, parse} from 'csv-parse/sync';

import {FileError} from './fileError';

export interface CsvRecord {
  /** From 1. A record with a quoted line break has the number of its last line. */
  line: number;
  cells: string[];
}

/** Far above any real row; it stops an unclosed quote from taking in the rest of the file. */
const MAX_RECORD_BYTES = 100_000;
/** csv-parse counts no delimiter towards a record's size, so it must take further ones as text. */
const MAX_CELL_COUNT = 1000;
/** More than the largest file holds of the shortest rows with a time and a value. */
const MAX_LINE_COUNT = 2_000_000;
/** The first byte of the byte-order mark of UTF-16, which no UTF-8 text has. */
const UTF16_FIRST_BYTE = 0xff;

export function assertLineCount(bytes: Buffer): void {
  for (const lineBreak of Buffer.from('\n\r')) {
    let lineCount = 0;
    for (let index = bytes.indexOf(lineBreak); index >= 0; index = bytes.indexOf(lineBreak, index + 1)) {
      if (++lineCount > MAX_LINE_COUNT) {
        throw new FileError(
          `The file has over ${MAX_LINE_COUNT / 1e6} million lines. Split it into several files.`,
        );
      }
    }
  }
}

interface RecordRange {
  fromLine?: number;
  maxCount?: number;
}

type RecordVisitor = (record: CsvRecord) => void;

function parseRecords(
  bytes: Buffer,
  delimiter: string,
  {fromLine, maxCount}: RecordRange,
  visitRecord: RecordVisitor,
): void {
  let lastLine = (fromLine ?? 1) - 1;
  try {
    parse(bytes, {
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: fromLine,
      to: maxCount,
      ignore_last_delimiters: MAX_CELL_COUNT,
      ltrim: true,
      max_record_size: MAX_RECORD_BYTES,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record(cells, {lines}) {
        lastLine = lines;
        visitRecord({line: lines, cells});
        // csv-parse counts only the records that it keeps towards `to`.
        return maxCount === undefined ? null : cells;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new FileError(
          `Line ${lastLine + 1} can’t be read: a quotation mark isn’t closed, or this isn’t a CSV file.`,
        )
      : error;
  }
}

/** Tells whether a line is long enough to meet the limit on its cells or its bytes. */
function hasLongLine(text: string): boolean {
  for (let start = 0; start + MAX_CELL_COUNT <= text.length;) {
    const lastLineEnd = text.lastIndexOf('\n', start + MAX_CELL_COUNT - 1);
    if (lastLineEnd < start) {
      return true;
    }
    start = lastLineEnd + 1;
  }
  return false;
}

/** Tells whether quotation marks only enclose whole cells that have no delimiter, line break or mark in them. */
function isQuotingRedundant(text: string, delimiter: string): boolean {
  const boundary = `\\n${delimiter}`;
  const quotedCell = new RegExp(`(?<![^${boundary}])"[^"${boundary}]*"(?![^${boundary}])`, 'y');
  for (let index = text.indexOf('"'); index >= 0; index = text.indexOf('"', quotedCell.lastIndex)) {
    quotedCell.lastIndex = index;
    if (!quotedCell.test(text)) {
      return false;
    }
  }
  return true;
}

/** Returns the text, with every line break as `\n`, or null unless it is UTF-8 and splitting can read it. */
function decodePlainText(bytes: Buffer, delimiter: string): string | null {
  if (bytes[0] === UTF16_FIRST_BYTE) {
    return null;
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  return isQuotingRedundant(text, delimiter) && !hasLongLine(text) ? text : null;
}

function removeQuotes(cell: string): string {
  return cell.startsWith('"') ? cell.slice(1, -1) : cell;
}

function splitRecords(text: string, delimiter: string, fromLine: number, visitRecord: RecordVisitor): void {
  for (let start = 0, line = 1; start < text.length; line++) {
    const lineEnd = text.indexOf('\n', start);
    const end = lineEnd < 0 ? text.length : lineEnd;
    if (line >= fromLine) {
      visitRecord({line, cells: text.slice(start, end).split(delimiter).map(removeQuotes)});
    }
    start = end + 1;
  }
}

/** Calls `visitRecord` for each record that has a non-empty cell, without keeping the records in memory. */
export function visitRecords(
  bytes: Buffer,
  delimiter: string,
  range: RecordRange,
  visitRecord: RecordVisitor,
): void {
  const visitTrimmedRecord: RecordVisitor = record => {
    const cells = record.cells.map(cell => cell.trim());
    if (cells.some(cell => cell !== '')) {
      visitRecord({line: record.line, cells});
    }
  };
  const text = range.maxCount === undefined ? decodePlainText(bytes, delimiter) : null;
  if (text === null) {
    parseRecords(bytes, delimiter, range, visitTrimmedRecord);
  } else {
    // Here a line is a record, and splitting it takes a fraction of csv-parse's time.
    splitRecords(text, delimiter, range.fromLine ?? 1, visitTrimmedRecord);
  }
}
