import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

/** The limit that a query for `processMatches` must have. */
export const PAGE_SIZE = 25;
/** No further page starts after this much of a run. What is left is the oldest at the next run. */
const TIME_LIMIT_MS = 40_000;

/** Calls `processMatch` once for each match of an ordered query. One failure does not stop the others. */
export async function processMatches<Document>(
  query: Query<Document>,
  processMatch: (snapshot: QueryDocumentSnapshot<Document>) => Promise<void>,
): Promise<void> {
  const deadline = performance.now() + TIME_LIMIT_MS;
  const errors: unknown[] = [];
  let matches = (await query.get()).docs;
  while (matches.length > 0) {
    await Promise.all(matches.map(match => processMatch(match).catch(error => errors.push(error))));
    const hasNextPage = matches.length === PAGE_SIZE && performance.now() < deadline;
    matches = hasNextPage ? (await query.startAfter(matches[PAGE_SIZE - 1]).get()).docs : [];
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} matches failed to be processed`);
  }
}
