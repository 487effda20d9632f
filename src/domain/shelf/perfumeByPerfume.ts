import { oncePer } from '../cache';
import type { Difference } from '../journal/incremental';
import type { Journal } from '../journal/journal';
import {
  bottlesByPerfume,
  findPerfume,
  perfumesById,
  wearsByPerfume,
} from '../journal/lookups';
import type { Perfume } from '../records/perfume';

type Index = ReadonlyMap<string, unknown>;

const indexesOf = ({ perfumes, bottles, wears }: Journal): Index[] => [
  perfumesById(perfumes),
  bottlesByPerfume(bottles),
  wearsByPerfume(wears),
];

function changedIds(before: Index[], after: Index[]): Set<string> {
  const ids = new Set<string>();
  after.forEach((index, place) => {
    const old = before[place];
    if (index !== old) {
      index.forEach((records, id) => old?.get(id) === records || ids.add(id));
      old?.forEach((_, id) => index.has(id) || ids.add(id));
    }
  });
  return ids;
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
  let last = { indexes: [] as Index[], value: empty };

  return oncePer(journal => {
    const indexes = indexesOf(journal);
    const ids = [...changedIds(last.indexes, indexes)];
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
    last = { indexes, value };
    return value;
  });
}
