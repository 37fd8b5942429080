import type {DocumentReference, Transaction} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {CommandError} from 'domain/commands/commandError';
import type {notebookCommands} from 'domain/commands/notebooks';
import {buildNote, getNoteId, isAssetField, isFixedSection} from 'domain/notebooks/notes';
import type {Note, NotebookEdit} from 'domain/notebooks/types';
import {readAsset} from 'functions/src/assets/readAsset';
import {getAssetCollection} from 'functions/src/collections';
import type {CommandHandlers, MemberCommandContext} from 'functions/src/commands/handler';
import {markFieldDataChanged} from 'functions/src/sites/fieldDataRevision';

import {getAccessNoteCollection, getNoteCollection} from './collections';
import {readNotebookFields, writeSnapshot} from './snapshots';

function getNoteRef({firestore, orgId}: MemberCommandContext, edit: NotebookEdit): DocumentReference<Note> {
  const getCollection = edit.section === 'access' ? getAccessNoteCollection : getNoteCollection;
  return getCollection(firestore, orgId).doc(getNoteId(edit));
}

/** Returns an empty text for a new note, and refuses a note that is not the caller's. */
async function readOwnNoteBody(
  context: MemberCommandContext,
  transaction: Transaction,
  edit: NotebookEdit,
): Promise<string> {
  const note = (await transaction.get(getNoteRef(context, edit))).data();
  if (note === undefined) {
    return '';
  }
  if (note.authorId !== context.member.userId) {
    throw new CommandError('permission-denied', `Only ${note.authorName} can change this note.`);
  }
  if (note.assetId !== edit.assetId || note.section !== edit.section) {
    throw new CommandError('invalid-argument', 'This note belongs to another part of the notebook.');
  }
  return note.body;
}

function writeEdit(
  context: MemberCommandContext,
  transaction: Transaction,
  asset: Asset,
  edit: NotebookEdit,
): void {
  const {section, body} = edit;
  if (isAssetField(section)) {
    transaction.update(getAssetCollection(context.firestore, context.orgId).doc(asset.id), section, body);
  } else if (body === '') {
    transaction.delete(getNoteRef(context, edit));
  } else {
    transaction.set(getNoteRef(context, edit), buildNote(asset, context.member, edit, section));
  }
}

export const notebookCommandHandlers: CommandHandlers<typeof notebookCommands> = {
  // The edit that arrives last wins, and its snapshot keeps the value that it replaced.
  editNotebook: (context, input) =>
    context.runOnce(async transaction => {
      const edit = {...input, editedAt: Math.min(input.editedAt, context.clock.now())};
      const {section, body, editedAt} = edit;
      const asset = await readAsset(context, transaction, edit.assetId);
      const fields = await readNotebookFields(context, transaction, asset);
      const before = isFixedSection(section)
        ? fields[section]
        : await readOwnNoteBody(context, transaction, edit);
      if (before !== body) {
        const changes = [{section, before, after: body}];
        const isConcurrent = before !== edit.baseBody;
        writeEdit(context, transaction, asset, edit);
        writeSnapshot(context, transaction, asset, {editedAt, fields, changes, isConcurrent});
        markFieldDataChanged(context, transaction, asset);
      }
      return null;
    }),
};
