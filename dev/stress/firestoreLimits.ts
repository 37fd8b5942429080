/** Firestore's limits, which its emulator enforces only in part, by the formulas of its documentation. */
import {Timestamp, type DocumentSnapshot} from 'firebase-admin/firestore';

import indexes from '../../firestore.indexes.json';

export const MAX_DOCUMENT_BYTES = 1_048_576;
export const MAX_COMMIT_BYTES = 10 * 1_048_576;
export const MAX_INDEX_ENTRY_COUNT = 40_000;

const NAME_OVERHEAD_BYTES = 16;
const DOCUMENT_OVERHEAD_BYTES = 32;
/** Ascending and descending. */
const ENTRIES_PER_FIELD = 2;

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function isMap(value: unknown): value is object {
  return typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;
}

function getValueBytes(value: unknown): number {
  if (typeof value === 'string') {
    return Buffer.byteLength(value) + 1;
  }
  if (typeof value === 'number' || value instanceof Timestamp) {
    return 8;
  }
  if (value instanceof Uint8Array) {
    return value.length;
  }
  if (Array.isArray(value)) {
    return sumValues(value.map(getValueBytes));
  }
  return isMap(value) ? DOCUMENT_OVERHEAD_BYTES + getValueBytes(Object.entries(value)) : 1;
}

export function getDocumentBytes(snapshot: DocumentSnapshot): number {
  return NAME_OVERHEAD_BYTES + getValueBytes(snapshot.ref.path.split('/')) + getValueBytes(snapshot.data());
}

/** An exemption also covers the fields within its own. Composite indexes add a few entries, and are left out. */
export function countIndexEntries(snapshot: DocumentSnapshot): number {
  const exemptPaths = indexes.fieldOverrides
    .filter(override => override.collectionGroup === snapshot.ref.parent.id && override.indexes.length === 0)
    .map(({fieldPath}) => fieldPath);
  const countFieldEntries = (fields: object, prefix: string): number =>
    sumValues(
      Object.entries(fields).map(([name, value]) => {
        if (exemptPaths.includes(prefix + name)) {
          return 0;
        }
        const innerCount = isMap(value) ? countFieldEntries(value, `${prefix}${name}.`) : 0;
        return ENTRIES_PER_FIELD + (Array.isArray(value) ? value.length : innerCount);
      }),
    );
  return countFieldEntries(snapshot.data() ?? {}, '');
}
