import type {DocumentReference, Transaction} from 'firebase-admin/firestore';

import {CommandError} from 'domain/commands/commandError';

/** Returns the document at `ref`, or refuses the command with `missingMessage`, in the user's words. */
export async function readRequired<Document>(
  transaction: Transaction,
  ref: DocumentReference<Document>,
  missingMessage: string,
): Promise<Document> {
  const document = (await transaction.get(ref)).data();
  if (document === undefined) {
    throw new CommandError('not-found', missingMessage);
  }
  return document;
}
