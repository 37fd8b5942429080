import type {EpochMs} from 'domain/time';

export type MediaKind = 'photo' | 'video';

/** Only the phone that made an entry knows of a state other than `synced`, so no document stores it. */
export type SyncState = 'pending' | 'synced' | 'failed';

/** `organisations/{orgId}/visits/{visitId}/logEntries/{id}`. An entry is evidence, and never changes. */
export interface LogEntry {
  id: string;
  visitId: string;
  assetId: string | null;
  /** A copy, so that the entry outlasts the asset. */
  assetName: string | null;
  text: string;
  createdAt: EpochMs;
}

/** `organisations/{orgId}/visits/{visitId}/media/{id}` */
export interface Media {
  /** `{logEntryId}_{index}`, by which the rules limit the files of an entry. */
  id: string;
  visitId: string;
  logEntryId: string;
  index: number;
  kind: MediaKind;
  storageKey: string;
  sizeBytes: number;
  /** Null for a photo. */
  durationSec: number | null;
  /** Set by the server, once it has stored the file. */
  uploaded: boolean;
}
