import { costPerWear, wearsFrom } from '../bottles/figures';
import type { Journal } from '../journal/journal';
import { findPerfume } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import { ownCurrencyFirst } from './summary';

export interface BestValue {
  currency: string;
  costPerWear: number;
  wears: number;
  bottle: Bottle;
  perfume: Perfume;
}

export interface BestValues {
  /** The empty that cost least per wear, in each currency. */
  best: BestValue[];
  /** Empties with no price or no wear, and gifts, which would always win. */
  leftOut: number;
}

export function bestValues(
  journal: Journal,
  empties: readonly Bottle[],
): BestValues {
  const best = new Map<string, BestValue>();
  let leftOut = 0;

  empties.forEach(bottle => {
    const { currency, perfumeId } = bottle;
    const wears = wearsFrom(journal, bottle).length;
    const cost = costPerWear(bottle, wears);
    if (!cost) {
      leftOut++;
    } else if (cost < (best.get(currency)?.costPerWear ?? Infinity)) {
      const perfume = findPerfume(journal, perfumeId);
      if (perfume) {
        best.set(currency, {
          currency,
          costPerWear: cost,
          wears,
          bottle,
          perfume,
        });
      }
    }
  });

  const order = ownCurrencyFirst(journal.settings.defaultCurrency);
  return { best: [...best.values()].sort(order), leftOut };
}
