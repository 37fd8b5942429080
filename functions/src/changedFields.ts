import {isDeepStrictEqual} from 'node:util';

import type {DocumentData} from 'firebase-admin/firestore';

/**
 * Returns the fields of `next` that differ from `stored`, as the data of an update. A commit's time grows
 * with its number of values. `prefix` is the field path of both, with a final dot.
 */
export function getChangedFields<Fields extends object>(
  next: Fields,
  stored: NoInfer<Partial<Fields>>,
  prefix = '',
): DocumentData {
  const changedFields: DocumentData = {};
  for (const name of Object.keys(next) as (keyof Fields & string)[]) {
    if (next[name] !== stored[name] && !isDeepStrictEqual(next[name], stored[name])) {
      changedFields[prefix + name] = next[name];
    }
  }
  return changedFields;
}
