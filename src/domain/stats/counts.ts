import { incremental } from '../journal/incremental';

export type Counts<Key = string> = ReadonlyMap<Key, number>;

/** A key that comes to nothing is dropped, so no chart shows a deleted thing. */
export function addTo<Key>(counts: Map<Key, number>, key: Key, amount: number) {
  const count = (counts.get(key) ?? 0) + amount;
  if (count === 0) {
    counts.delete(key);
  } else {
    counts.set(key, count);
  }
}

export function sumCounts([first, ...rest]: readonly Counts[]): Counts {
  const sum = new Map(first);
  rest.forEach(part => part.forEach((count, key) => addTo(sum, key, count)));
  return sum;
}

export function totalOf<Key>(counts: Counts<Key>): number {
  let total = 0;
  counts.forEach(count => (total += count));
  return total;
}

/** The `limit` highest and whatever ties with them, so that little is left to sort. */
export function leadersOf(counts: Counts, limit: number): [string, number][] {
  const lowest = Int32Array.from(counts.values()).sort().at(-limit) ?? 0;
  const leaders: [string, number][] = [];
  counts.forEach((count, key) => count >= lowest && leaders.push([key, count]));
  return leaders;
}

/** Counts a collection under each record's keys, at the cost of what changed. */
export const runningCounts = <Item, Key = string>(
  keysOf: (item: Item) => readonly Key[],
  amountOf: (item: Item) => number = () => 1,
) =>
  incremental<Item, Counts<Key>>(new Map(), (previous, { removed, added }) => {
    const counts = new Map(previous);
    const count = (item: Item, amount: number) =>
      keysOf(item).forEach(key => addTo(counts, key, amount));
    removed.forEach(item => count(item, -amountOf(item)));
    added.forEach(item => count(item, amountOf(item)));
    return counts;
  });
