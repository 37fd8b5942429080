import {CommandError} from 'domain/commands/commandError';
import {MAX_UPLOAD_BYTES} from 'domain/media/keys';

export type CsvCell = string | number | undefined;

/** Tells spreadsheets that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const FRACTION_DIGITS = 9;

/** An apostrophe keeps a spreadsheet from running text as a formula, also one that splits cells at a semicolon. */
function formatText(text: string): string {
  const inertText = text.replace(/(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g, "$1'");
  return /[",;\t\r\n]/.test(inertText) ? `"${inertText.replaceAll('"', '""')}"` : inertText;
}

function formatCell(cell: CsvCell): string {
  if (typeof cell !== 'number') {
    return formatText(cell ?? '');
  }
  return cell
    .toFixed(FRACTION_DIGITS)
    .replace(/\.?0+$/, '')
    .replace(/^-0$/, '0');
}

/** Builds an RFC 4180 file, and refuses to go past the size that can be imported again. */
export class CsvWriter {
  private readonly parts = [Buffer.from(BYTE_ORDER_MARK)];
  private sizeBytes = this.parts[0].length;
  /** Without the header. */
  rowCount = -1;

  constructor(header: readonly string[]) {
    this.addRows([header]);
  }

  addRows(rows: readonly (readonly CsvCell[])[]): void {
    const part = Buffer.from(rows.map(cells => `${cells.map(formatCell).join(',')}\r\n`).join(''));
    this.parts.push(part);
    this.rowCount += rows.length;
    this.sizeBytes += part.length;
    if (this.sizeBytes > MAX_UPLOAD_BYTES) {
      throw new CommandError(
        'resource-exhausted',
        `The file would be over ${MAX_UPLOAD_BYTES / 1e6} MB. Choose a shorter period, or daily totals.`,
      );
    }
  }

  toBytes(): Buffer {
    return Buffer.concat(this.parts);
  }
}
