export interface Section<Key, Item> {
  key: Key;
  items: readonly Item[];
}

/** In the order of `keys`, without those that have nothing to show. */
export const sectionsOf = <Key, Item>(
  keys: readonly Key[],
  itemsOf: (key: Key) => readonly Item[] | undefined,
): Section<Key, Item>[] =>
  keys
    .map(key => ({ key, items: itemsOf(key) ?? [] }))
    .filter(({ items }) => items.length > 0);
