/** Bounds the memory and the open requests of a report on many assets or sites. */
const BATCH_SIZE = 20;

/** Maps `items` a batch at a time, and reports the share that is done after each batch. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
  onProgress?: (doneRatio: number) => Promise<unknown>,
): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    results.push(
      ...(await Promise.all(items.slice(results.length, results.length + BATCH_SIZE).map(mapItem))),
    );
    await onProgress?.(results.length / items.length);
  }
  return results;
}
