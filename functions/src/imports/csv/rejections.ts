import {MAX_LISTED_ROW_COUNT, type RejectedRow} from 'domain/imports/types';

/** Counts the rejected lines of a file, and keeps the reasons of the first ones. */
export class Rejections {
  private readonly lines = new Set<number>();
  readonly listedRows: RejectedRow[] = [];

  get count(): number {
    return this.lines.size;
  }

  /** A line keeps its first reason. */
  add(line: number, reason: string): void {
    if (this.lines.has(line)) {
      return;
    }
    this.lines.add(line);
    const rows = this.listedRows;
    if (rows.length < MAX_LISTED_ROW_COUNT || line < rows[rows.length - 1].line) {
      rows.splice(rows.findLastIndex(row => row.line < line) + 1, 0, {line, reason});
      rows.splice(MAX_LISTED_ROW_COUNT);
    }
  }
}

/** Tells whether `faultCount` rows are too many to be slips, so that the other rows cannot be trusted either. */
export function isSystematic(faultCount: number, rowCount: number): boolean {
  return faultCount >= 3 && faultCount > rowCount / 5;
}
