import type {EpochMs} from 'domain/time';

/** One value for each asset. Serial and firmware are fields of the asset; the other two are notes. */
export const FIXED_SECTIONS = ['serial', 'firmware', 'wiring', 'access'] as const;
export type FixedSection = (typeof FIXED_SECTIONS)[number];

/** Any number of notes, each of which only its author can change. */
export const FREE_SECTIONS = ['quirk', 'general'] as const;

export const NOTE_SECTIONS = [...FIXED_SECTIONS, ...FREE_SECTIONS] as const;
export type NoteSection = (typeof NOTE_SECTIONS)[number];

export type NotebookFields = Record<FixedSection, string>;

interface AssetRecord {
  id: string;
  orgId: string;
  siteId: string;
  assetId: string;
  authorId: string;
  /** A copy, so that it outlasts the member. */
  authorName: string;
}

/** `organisations/{orgId}/notes/{id}`, or `accessNotes/{id}`, which viewers cannot read, for access. */
export interface Note extends AssetRecord {
  section: Exclude<NoteSection, 'serial' | 'firmware'>;
  /** Never empty: emptying a note deletes it. */
  body: string;
  updatedAt: EpochMs;
}

export interface NotebookEdit {
  assetId: string;
  section: NoteSection;
  /** Null for a fixed section. */
  noteId: string | null;
  body: string;
  /** What the author saw when they began. */
  baseBody: string;
  /** By the phone's clock. */
  editedAt: EpochMs;
}

export interface NotebookChange {
  section: NoteSection;
  before: string;
  after: string;
}

/** `organisations/{orgId}/snapshots/{id}`. It holds access details, so viewers cannot read it. */
export interface Snapshot extends AssetRecord {
  /** When the server applied the edit. */
  takenAt: EpochMs;
  /** Earlier than `takenAt` for an edit that was made offline. */
  editedAt: EpochMs;
  /** The fixed fields as they were before the edit. */
  fields: NotebookFields;
  changes: NotebookChange[];
  /** True when the edit replaced a value that its author had not seen. */
  isConcurrent: boolean;
}
