import { compareStamps, instantOf, toStamp, type Stamp } from '../time/stamp';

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

// The version that an edit replaces may come from a clock that was ahead.
const laterThan = (previous: Stamp | undefined, at: Stamp): Stamp =>
  previous && compareStamps(at, previous) <= 0
    ? toStamp(new Date(instantOf(previous) + 1000))
    : at;

/** Every change sets `updatedAt`, which decides a merge. No change leaves it. */
export function revise<Item extends { updatedAt?: Stamp }>(
  item: Item,
  changes: Partial<NoInfer<Item>>,
  at: Stamp,
): Item {
  const revised = { ...item, ...changes };
  return Object.keys(changesBetween(item, revised)).length > 0
    ? { ...revised, updatedAt: laterThan(item.updatedAt, at) }
    : item;
}
