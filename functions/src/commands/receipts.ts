import {Timestamp, type Transaction} from 'firebase-admin/firestore';

import {DAY_MS} from 'domain/time';
import type {ServerContext} from 'functions/src/context';

/** A TTL policy on `expiresAt` deletes a receipt after this time. */
const RECEIPT_RETENTION_MS = 90 * DAY_MS;

/** Commits the writes of `apply` together with a receipt, unless the receipt `receiptId` exists already. */
export function runWithReceipt<Result>(
  {firestore, clock}: ServerContext,
  receiptId: string,
  apply: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const receiptRef = firestore.collection('commandReceipts').doc(receiptId);
  return firestore.runTransaction(async transaction => {
    const receipt = await transaction.get(receiptRef);
    if (receipt.exists) {
      return receipt.get('result') as Result;
    }
    const result = await apply(transaction);
    transaction.create(receiptRef, {
      result: result ?? null,
      expiresAt: Timestamp.fromMillis(clock.now() + RECEIPT_RETENTION_MS),
    });
    return result;
  });
}
