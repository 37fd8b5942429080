/** As `arrays.flat()`, which copies long arrays many times more slowly. */
export function concatArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
