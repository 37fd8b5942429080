import type {DocumentData, DocumentReference, Precondition} from 'firebase-admin/firestore';

/** A `WriteBatch` or a `Transaction`. */
export interface DocumentWriter {
  create<Document>(ref: DocumentReference<Document>, document: Document): unknown;
  set<Document>(ref: DocumentReference<Document>, document: Document): unknown;
  update(ref: DocumentReference<unknown>, fields: DocumentData, precondition?: Precondition): unknown;
}
