import { groupBy } from '../groupBy';
import { mergeSorted } from '../mergeSorted';

export interface Identified {
  id: string;
}

/**
 * Records in small groups. A change replaces only the buckets it touches, so
 * storage and statistics find what is new by comparing references.
 */
export type Buckets<Item> = Readonly<Record<string, readonly Item[]>>;

/** Which bucket a record belongs in, and its place there. */
export interface Filing<Item> {
  keyOf(item: Item): string;
  compare?(a: Item, b: Item): number;
}

export interface Edit<Item> {
  /** Added, or written over the record with the same id in the same bucket. */
  put?: readonly Item[];
  remove?: readonly Item[];
}

export function editBuckets<Item extends Identified>(
  buckets: Buckets<Item>,
  { keyOf, compare }: Filing<Item>,
  { put = [], remove = [] }: Edit<Item>,
): Buckets<Item> {
  if (put.length === 0 && remove.length === 0) {
    return buckets;
  }
  const arriving = groupBy(put, keyOf);
  const leaving = groupBy(remove, keyOf);
  const next = { ...buckets };

  for (const key of new Set([...arriving.keys(), ...leaving.keys()])) {
    const added = arriving.get(key) ?? [];
    const gone = new Set(
      added.concat(leaving.get(key) ?? []).map(({ id }) => id),
    );
    const kept = buckets[key]?.filter(({ id }) => !gone.has(id)) ?? [];
    const items = compare
      ? mergeSorted(kept, added, compare)
      : kept.concat(added);

    if (items.length > 0) {
      next[key] = items;
    } else {
      delete next[key];
    }
  }
  // Immer stops at a frozen object, and would otherwise walk every record.
  return Object.freeze(next);
}

/** Every record, bucket by bucket in key order. */
export const allIn = <Item>(buckets: Buckets<Item>): Item[] =>
  ([] as Item[]).concat(
    ...Object.keys(buckets)
      .sort()
      .map(key => buckets[key] ?? []),
  );

export const countIn = <Item>(buckets: Buckets<Item>): number =>
  Object.values(buckets).reduce((total, bucket) => total + bucket.length, 0);
