/** As `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  let group: Item[] | undefined;
  let previousKey: Key | undefined;
  for (const item of items) {
    const key = getKey(item);
    // Readings come in long runs of one key, which need only one lookup.
    if (key !== previousKey) {
      group = groups.get(key);
      previousKey = key;
    }
    if (group === undefined) {
      group = [];
      groups.set(key, group);
    }
    group.push(item);
  }
  return groups;
}
