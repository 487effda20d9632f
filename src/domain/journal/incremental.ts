import { oncePer } from '../cache';
import { allIn, type Buckets } from './buckets';

/** An edited record is in both lists: its old version and its new one. */
export interface Difference<Item> {
  removed: readonly Item[];
  added: readonly Item[];
}

export function onlyIn<Item>(
  buckets: Buckets<Item>,
  other: Buckets<Item>,
): Item[] {
  return Object.keys(buckets)
    .filter(key => buckets[key] !== other[key])
    .flatMap(key => {
      const [own = [], theirs = []] = [buckets[key], other[key]];
      // Nearly every change is to the end of a bucket.
      let same = 0;
      while (same < own.length && own[same] === theirs[same]) {
        same++;
      }
      const shared = new Set(theirs.slice(same));
      return own.slice(same).filter(item => !shared.has(item));
    });
}

// A journal that was just loaded or restored has no record of the last one.
const areRelated = <Item>(a: Buckets<Item>, b: Buckets<Item>): boolean =>
  Object.keys(a).some(
    key => a[key]?.[0] === b[key]?.[0] || a[key]?.at(-1) === b[key]?.at(-1),
  );

/**
 * Derives a value from a whole collection at the cost of what changed in it.
 * `update` must leave `previous` as it is, since older journals still use it.
 */
export function incremental<Item, Value>(
  empty: Value,
  update: (previous: Value, difference: Difference<Item>) => Value,
): (buckets: Buckets<Item>) => Value {
  let last = { buckets: {} as Buckets<Item>, value: empty };

  return oncePer(buckets => {
    const value = areRelated(buckets, last.buckets)
      ? update(last.value, {
          removed: onlyIn(last.buckets, buckets),
          added: onlyIn(buckets, last.buckets),
        })
      : update(empty, { removed: [], added: allIn(buckets) });
    last = { buckets, value };
    return value;
  });
}
