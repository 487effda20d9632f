import { oncePer } from '../cache';
import type { Perfume } from '../records/perfume';
import { allIn, type Buckets } from './buckets';
import { onlyIn, type Difference } from './incremental';
import type { Journal } from './journal';
import { findPerfume } from './lookups';

const changed = <Item>(a: Buckets<Item>, b: Buckets<Item>): Item[] =>
  onlyIn(a, b).concat(onlyIn(b, a));

function perfumesTouched(a: Journal | undefined, b: Journal): string[] {
  if (!a) {
    return allIn(b.perfumes).map(({ id }) => id);
  }
  const ids = new Set(changed(a.perfumes, b.perfumes).map(({ id }) => id));
  changed(a.bottles, b.bottles).forEach(bottle => ids.add(bottle.perfumeId));
  changed(a.wears, b.wears).forEach(wear => ids.add(wear.perfumeId));
  return [...ids];
}

/**
 * Like `incremental`, for a value that needs each perfume with its bottles and
 * wears. `partsOf` runs again only for a perfume whose own records changed.
 */
export function perfumeByPerfume<Part, Value>(
  partsOf: (journal: Journal, perfume: Perfume) => readonly Part[],
  empty: Value,
  update: (previous: Value, difference: Difference<Part>) => Value,
): (journal: Journal) => Value {
  const parts = new Map<string, readonly Part[]>();
  let last: { journal?: Journal; value: Value } = { value: empty };

  return oncePer(journal => {
    const ids = perfumesTouched(last.journal, journal);
    const theirParts = () => ids.flatMap(id => parts.get(id) ?? []);

    const removed = theirParts();
    for (const id of ids) {
      const perfume = findPerfume(journal, id);
      if (perfume) {
        parts.set(id, partsOf(journal, perfume));
      } else {
        parts.delete(id);
      }
    }
    const added = theirParts();

    const value =
      removed.length + added.length > 0
        ? update(last.value, { removed, added })
        : last.value;
    last = { journal, value };
    return value;
  });
}
