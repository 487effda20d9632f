const FEW = 16;

/** Adds items to a sorted list. A few are placed by bisection, which spares sorting it again. */
export function mergeSorted<Item>(
  sorted: readonly Item[],
  added: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  if (added.length > Math.min(FEW, sorted.length)) {
    return sorted.concat(added).sort(compare);
  }
  const merged = sorted.slice();
  for (const item of added) {
    let low = 0;
    let high = merged.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compare(merged[middle] as Item, item) <= 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    merged.splice(low, 0, item);
  }
  return merged;
}
