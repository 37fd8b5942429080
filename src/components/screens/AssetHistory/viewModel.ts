import {formatDateTime, formatRecentTime} from 'domain/format/dates';
import {SECTION_LABELS} from 'domain/notebooks/notes';
import type {NotebookChange, Snapshot} from 'domain/notebooks/types';
import {MINUTE_MS, type UtcOffsets} from 'domain/time';
import {joinWords} from 'src/utils/lineBreaks';

/** A shorter delay between an edit and its arrival is not worth a mention. */
const MIN_NOTED_DELAY_MS = 5 * MINUTE_MS;

export function describeChanges(changes: readonly NotebookChange[]): string {
  const [{section, before, after}, ...otherChanges] = changes;
  const subject = [
    SECTION_LABELS[section],
    ...otherChanges.map(change => SECTION_LABELS[change.section].toLowerCase()),
  ];
  const verb = otherChanges.length > 0 || (before && after) ? 'changed' : after ? 'added' : 'removed';
  return `${subject.join(' and ')} ${verb}`;
}

/** Who and when. */
export function describeAuthorship(
  {authorName, editedAt, takenAt}: Snapshot,
  utcOffsets: UtcOffsets,
): string {
  const text = `${authorName} · ${joinWords(formatDateTime(utcOffsets, editedAt))}`;
  return takenAt - editedAt < MIN_NOTED_DELAY_MS
    ? text
    : `${text} · synced ${formatRecentTime(utcOffsets, takenAt, editedAt)}`;
}
