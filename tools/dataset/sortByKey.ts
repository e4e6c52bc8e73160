/** Returns a copy of items in code unit order of their keys. localeCompare would vary with Node's ICU version. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({item}) => item);
}
