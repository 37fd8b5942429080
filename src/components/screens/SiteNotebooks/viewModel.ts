import {formatCount} from 'domain/format/numbers';
import type {Notebook} from 'src/sync/notebooks/overlayNotebook';

/** "Firmware 1.2 · Wiring · 2 quirks" */
export function summariseNotebook({fields, notes}: Notebook): string {
  const quirkCount = notes.filter(({section}) => section === 'quirk').length;
  const noteCount = notes.filter(({section}) => section === 'general').length;
  const parts = [
    fields.serial && `Serial ${fields.serial}`,
    fields.firmware && `Firmware ${fields.firmware}`,
    fields.wiring && 'Wiring',
    quirkCount > 0 && formatCount(quirkCount, 'quirk'),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ];
  return parts.filter(Boolean).join(' · ') || (fields.access ? 'Access details' : 'Nothing recorded yet');
}
