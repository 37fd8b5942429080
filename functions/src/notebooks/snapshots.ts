import type {Transaction} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {getNotebookFields, getNoteId} from 'domain/notebooks/notes';
import type {NotebookFields, Snapshot} from 'domain/notebooks/types';
import type {MemberCommandContext} from 'functions/src/commands/handler';

import {getAccessNoteCollection, getNoteCollection, getSnapshotCollection} from './collections';

export async function readNotebookFields(
  {firestore, orgId}: MemberCommandContext,
  transaction: Transaction,
  asset: Asset,
): Promise<NotebookFields> {
  const address = {assetId: asset.id, noteId: null};
  const notes = await transaction.getAll(
    getNoteCollection(firestore, orgId).doc(getNoteId({...address, section: 'wiring'})),
    getAccessNoteCollection(firestore, orgId).doc(getNoteId({...address, section: 'access'})),
  );
  return getNotebookFields(
    asset,
    notes.flatMap(note => note.data() ?? []),
  );
}

export function writeSnapshot(
  {firestore, clock, member, orgId}: MemberCommandContext,
  transaction: Transaction,
  {id: assetId, siteId}: Asset,
  edit: Pick<Snapshot, 'editedAt' | 'fields' | 'changes' | 'isConcurrent'>,
): void {
  const ref = getSnapshotCollection(firestore, orgId).doc();
  transaction.create(ref, {
    ...edit,
    id: ref.id,
    orgId,
    siteId,
    assetId,
    authorId: member.userId,
    authorName: member.displayName,
    takenAt: clock.now(),
  });
}

/** Writes a snapshot if Asset Edit changes the serial or firmware. It reads, so call it before any write. */
export async function recordAssetEdit(
  context: MemberCommandContext,
  transaction: Transaction,
  previousAsset: Asset,
  asset: Asset,
): Promise<void> {
  const changes = (['serial', 'firmware'] as const)
    .map(section => ({section, before: previousAsset[section], after: asset[section]}))
    .filter(({before, after}) => before !== after);
  if (changes.length > 0) {
    const fields = await readNotebookFields(context, transaction, previousAsset);
    const editedAt = context.clock.now();
    writeSnapshot(context, transaction, asset, {editedAt, fields, changes, isConcurrent: false});
  }
}
