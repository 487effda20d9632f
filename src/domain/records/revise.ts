import type { Stamp } from '../time/stamp';

/** The fields that differ, with the values they have in `after`. */
export function changesBetween<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in { ...before, ...after }) {
    if (JSON.stringify(before[field]) !== JSON.stringify(after[field])) {
      changes[field] = after[field];
    }
  }
  return changes;
}

/** Every change sets `updatedAt`, which decides a merge. No change leaves it. */
export function revise<Item extends { updatedAt?: Stamp }>(
  item: Item,
  changes: Partial<NoInfer<Item>>,
  at: Stamp,
): Item {
  const revised = { ...item, ...changes };
  return Object.keys(changesBetween(item, revised)).length > 0
    ? { ...revised, updatedAt: at }
    : item;
}
