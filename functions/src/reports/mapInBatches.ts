/** Bounds the memory and the open requests of a report on many assets or sites, and fits an `in` filter. */
const BATCH_SIZE = 20;

export function splitBatches<Item>(items: readonly Item[], batchSize = BATCH_SIZE): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Maps `items` a batch at a time, and reports the share that is done after each batch. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
  onProgress?: (doneRatio: number) => Promise<unknown>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitBatches(items)) {
    results.push(...(await Promise.all(batch.map(mapItem))));
    await onProgress?.(results.length / items.length);
  }
  return results;
}
