/** Returns a copy of items in ascending, stable order of getValue, which runs once per item. */
export function sortByNumber<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
  return items
    .map(item => ({item, value: getValue(item)}))
    .sort((first, second) => first.value - second.value)
    .map(({item}) => item);
}
