import type {Asset} from 'domain/assets/types';

import {
  FIXED_SECTIONS,
  type FixedSection,
  type Note,
  type NotebookEdit,
  type NotebookFields,
  type NoteSection,
} from './types';

export const SECTION_LABELS: Record<NoteSection, string> = {
  serial: 'Serial number',
  firmware: 'Firmware',
  wiring: 'Wiring',
  access: 'Access',
  quirk: 'Quirk',
  general: 'Note',
};

export function isFixedSection(section: NoteSection): section is FixedSection {
  return FIXED_SECTIONS.some(fixedSection => fixedSection === section);
}

export function isAssetField(section: NoteSection): section is 'serial' | 'firmware' {
  return section === 'serial' || section === 'firmware';
}

/** No id that a client makes has a colon, so a free note cannot take the id of a fixed one. */
export function getNoteId({
  assetId,
  section,
  noteId,
}: Pick<NotebookEdit, 'assetId' | 'section' | 'noteId'>): string {
  return noteId ?? `${assetId}:${section}`;
}

/** `notes` are those of the asset. */
export function getNotebookFields({serial, firmware}: Asset, notes: readonly Note[]): NotebookFields {
  const getBody = (section: NoteSection): string => notes.find(note => note.section === section)?.body ?? '';
  return {serial, firmware, wiring: getBody('wiring'), access: getBody('access')};
}

export function buildNote(
  {id: assetId, orgId, siteId}: Asset,
  author: {userId: string; displayName: string},
  {noteId, body, editedAt}: NotebookEdit,
  section: Note['section'],
): Note {
  return {
    id: getNoteId({assetId, section, noteId}),
    orgId,
    siteId,
    assetId,
    section,
    body,
    authorId: author.userId,
    authorName: author.displayName,
    updatedAt: editedAt,
  };
}
