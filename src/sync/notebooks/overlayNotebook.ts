import type {Asset} from 'domain/assets/types';
import type {Member} from 'domain/members/types';
import {buildNote, getNotebookFields, getNoteId, isAssetField} from 'domain/notebooks/notes';
import type {Note, NotebookFields} from 'domain/notebooks/types';
import type {Site} from 'domain/sites/types';
import type {Operation} from 'src/sync/operations';
import {findBlockingItem, type QueueItem} from 'src/sync/queueItem';
import type {QueueState} from 'src/sync/syncQueue';

export interface Notebook {
  fields: NotebookFields;
  /** Newest first. */
  notes: Note[];
  /** By `getNoteId`, for each value that the server does not have yet: the failed item in its way, or null. */
  unsentEdits: Map<string, QueueItem<Operation> | null>;
}

interface ServerNotebook {
  site: Site;
  asset: Asset;
  siteNotes: readonly Note[];
}

/** Returns the asset's notebook with the edits applied that `member` has queued or just sent. */
export function overlayNotebook(
  {site, asset, siteNotes}: ServerNotebook,
  member: Member,
  {items, sentItems}: Pick<QueueState<Operation>, 'items' | 'sentItems'>,
): Notebook {
  const editedAsset = {...asset};
  const notesById = new Map(siteNotes.filter(note => note.assetId === asset.id).map(note => [note.id, note]));
  const unsentEdits: Notebook['unsentEdits'] = new Map();

  for (const item of [...sentItems, ...items]) {
    const {operation, orgId} = item;
    if (operation.kind !== 'notebookEdit' || orgId !== site.orgId || operation.edit.assetId !== asset.id) {
      continue;
    }
    const {edit} = operation;
    if (items.includes(item)) {
      unsentEdits.set(getNoteId(edit), findBlockingItem(items, item) ?? null);
    } else if (site.fieldDataRevision > operation.baseRevision) {
      continue;
    }
    if (isAssetField(edit.section)) {
      editedAsset[edit.section] = edit.body;
    } else {
      notesById.set(getNoteId(edit), buildNote(asset, member, edit, edit.section));
    }
  }

  const notes = [...notesById.values()]
    .filter(({body}) => body !== '')
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return {fields: getNotebookFields(editedAsset, notes), notes, unsentEdits};
}
