import type {KeyValueStorage} from 'src/device/storage';

import type {MediaCopy} from './mediaFiles';

export interface EntryDraft {
  text: string;
  assetId: string | null;
  copies: MediaCopy[];
}

export const EMPTY_DRAFT: EntryDraft = {text: '', assetId: null, copies: []};

export function hasContent({text, copies}: EntryDraft): boolean {
  return text.trim() !== '' || copies.length > 0;
}

/** The entry that is being written. It is on disk, because Android may end the app while the camera is open. */
export class EntryDraftStorage {
  private readonly key: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    visitId: string,
  ) {
    this.key = `queue/${userId}/entryDrafts/v1/${visitId}`;
  }

  read(): EntryDraft {
    const json = this.storage.getString(this.key);
    return json === undefined ? EMPTY_DRAFT : (JSON.parse(json) as EntryDraft);
  }

  write(draft: EntryDraft): void {
    if (hasContent(draft)) {
      this.storage.set(this.key, JSON.stringify(draft));
    } else {
      this.storage.remove(this.key);
    }
  }
}
