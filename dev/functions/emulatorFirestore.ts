import type {App} from 'firebase-admin/app';
import {getFirestore, GrpcStatus, type Firestore} from 'firebase-admin/firestore';

/** The emulator's answer to a query in a transaction that has lost a deadlock. */
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * Returns the app's client for the emulator. The SDK retries a transaction that has expired only if the error
 * has Firestore's own wording, so this client reports the emulator's wording as an abort, which is retried.
 */
export function connectEmulatorFirestore(app: App): Firestore {
  const firestore = getFirestore(app);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction(async transaction => {
      try {
        return await update(transaction);
      } catch (error) {
        const isClosed = (error as Error).message?.includes(CLOSED_TRANSACTION_MESSAGE);
        throw isClosed ? Object.assign(error as Error, {code: GrpcStatus.ABORTED}) : error;
      }
    }, options);
  return firestore;
}
