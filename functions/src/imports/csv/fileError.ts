import {CommandError} from 'domain/commands/commandError';

const MAX_QUOTED_LENGTH = 40;

/** A fault of the whole file, which no setting can correct. The message is in the user's words. */
export class FileError extends CommandError {
  constructor(message: string) {
    super('invalid-argument', message);
  }
}

/** Cuts `text` between code points, since half a surrogate pair cannot be stored. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '')}…` : text;
}

export function quoteCell(cell: string): string {
  return `“${truncateText(cell, MAX_QUOTED_LENGTH)}”`;
}
