export type Group<Item> = [Item, ...Item[]];

/** Groups items by getKey, in order of first occurrence. */
export function groupItems<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Group<Item>> {
  const groups = new Map<Key, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns the largest group of items that share a key. items must not be empty. */
export function findLargestGroup<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Group<Item> {
  return [...groupItems(items, getKey).values()].reduce((largest, group) =>
    group.length > largest.length ? group : largest,
  );
}
