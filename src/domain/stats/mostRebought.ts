import type { Buckets } from '../journal/buckets';
import { perfumesById } from '../journal/lookups';
import { compareByName } from '../library/alphabet';
import { kindOf, type Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import { leadersOf, runningCounts } from './counts';

export interface Rebought {
  perfume: Perfume;
  bought: number;
  emptied: number;
}

const LENGTH = 3;

// A bottle that follows a sample is a first purchase, so samples are left out.
const purchasesThat = (count: (bottle: Bottle) => boolean) =>
  runningCounts((bottle: Bottle) =>
    kindOf(bottle) !== 'sample' && count(bottle) ? [bottle.perfumeId] : [],
  );

const allPurchases = purchasesThat(() => true);
const emptiedPurchases = purchasesThat(({ status }) => status === 'empty');

/** Perfumes that were emptied at least once and bought at least twice. */
export function mostRebought(
  perfumes: Buckets<Perfume>,
  bottles: Buckets<Bottle>,
): Rebought[] {
  const purchases = allPurchases(bottles);
  const empties = emptiedPurchases(bottles);
  const repeats = new Map<string, number>();
  purchases.forEach((bought, id) => {
    if (bought > 1 && empties.has(id)) {
      repeats.set(id, bought);
    }
  });

  return leadersOf(repeats, LENGTH)
    .flatMap(([id, bought]) => {
      const perfume = perfumesById(perfumes).get(id);
      return perfume ? { perfume, bought, emptied: empties.get(id) ?? 0 } : [];
    })
    .sort(
      (a, b) =>
        b.bought - a.bought ||
        b.emptied - a.emptied ||
        compareByName(a.perfume, b.perfume),
    )
    .slice(0, LENGTH);
}
