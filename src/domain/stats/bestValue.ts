import { costPerWear, wearsFrom } from '../bottles/figures';
import { cachedIn, oncePer } from '../cache';
import { incremental } from '../journal/incremental';
import type { Journal } from '../journal/journal';
import { findPerfume } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import type { Wear } from '../records/wear';
import { ownCurrencyFirst } from './summary';

interface Cost {
  currency: string;
  costPerWear: number;
  wears: number;
  bottle: Bottle;
}

export interface BestValue extends Cost {
  perfume: Perfume;
}

export interface BestValues {
  /** The empty that cost least per wear, in each currency. */
  best: BestValue[];
  /** Empties with no price or no wear, and gifts, which would always win. */
  leftOut: number;
}

function lowestCosts(journal: Journal, empties: readonly Bottle[]) {
  const lowest = new Map<string, Cost>();
  let leftOut = 0;

  empties.forEach(bottle => {
    const { currency } = bottle;
    const wears = wearsFrom(journal, bottle).length;
    const cost = costPerWear(bottle, wears);
    if (!cost) {
      leftOut++;
    } else if (cost < (lowest.get(currency)?.costPerWear ?? Infinity)) {
      lowest.set(currency, { currency, costPerWear: cost, wears, bottle });
    }
  });
  return { costs: [...lowest.values()], leftOut };
}

/** Stays the same object until a wear from one of the empties changes, which is rare. */
const revisionOf = oncePer((empties: readonly Bottle[]) => {
  const ids = new Set(empties.map(({ id }) => id));
  const isFromEmpty = ({ bottleId = '' }: Wear) => ids.has(bottleId);
  return incremental<Wear, object>({}, (revision, { removed, added }) =>
    removed.some(isFromEmpty) || added.some(isFromEmpty) ? {} : revision,
  );
});

const byRevision = new WeakMap<object, ReturnType<typeof lowestCosts>>();

export function bestValues(
  journal: Journal,
  empties: readonly Bottle[],
): BestValues {
  const { costs, leftOut } = cachedIn(
    byRevision,
    revisionOf(empties)(journal.wears),
    () => lowestCosts(journal, empties),
  );
  const best = costs.flatMap(cost => {
    const perfume = findPerfume(journal, cost.bottle.perfumeId);
    return perfume ? { ...cost, perfume } : [];
  });
  return {
    best: best.sort(ownCurrencyFirst(journal.settings.defaultCurrency)),
    leftOut,
  };
}
