import { groupBy } from './groupBy';
import type { Difference } from './journal/incremental';
import { mergeSorted } from './mergeSorted';

/** Sorted lists, none of them empty. */
export type Groups<Key, Item> = ReadonlyMap<Key, readonly Item[]>;

/** A group keeps its identity until one of its own items changes. */
export function regroup<Key, Item>(
  previous: Groups<Key, Item>,
  { removed, added }: Difference<Item>,
  keyOf: (item: Item) => Key,
  compare: (a: Item, b: Item) => number,
): Groups<Key, Item> {
  const arriving = groupBy(added, keyOf);
  const touched = new Set([...removed.map(keyOf), ...arriving.keys()]);
  if (touched.size === 0) {
    return previous;
  }
  const groups = new Map(previous);
  const gone = new Set(removed);
  for (const key of touched) {
    const before = previous.get(key) ?? [];
    const kept =
      gone.size > 0 ? before.filter(item => !gone.has(item)) : before;
    const items = mergeSorted(kept, arriving.get(key) ?? [], compare);
    if (items.length > 0) {
      groups.set(key, items);
    } else {
      groups.delete(key);
    }
  }
  return groups;
}
