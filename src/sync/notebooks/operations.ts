import type {Asset} from 'domain/assets/types';
import {getNoteId} from 'domain/notebooks/notes';
import type {NotebookEdit} from 'domain/notebooks/types';
import type {Site} from 'domain/sites/types';
import type {QueueEntry} from 'src/sync/queueItem';
import {createId} from 'src/utils/ids';

export interface NotebookOperation {
  kind: 'notebookEdit';
  edit: NotebookEdit;
  assetName: string;
  /** The site's `fieldDataRevision` at the edit. Data of a later revision no longer needs the sent edit. */
  baseRevision: number;
}

/** Only the edits of one field or note depend on each other. */
export function buildNotebookEntry(
  site: Site,
  asset: Asset,
  edit: NotebookEdit,
): QueueEntry<NotebookOperation> {
  return {
    id: createId(),
    orgId: site.orgId,
    scope: `notebook/${asset.id}/${getNoteId(edit)}`,
    operation: {kind: 'notebookEdit', edit, assetName: asset.name, baseRevision: site.fieldDataRevision},
  };
}
