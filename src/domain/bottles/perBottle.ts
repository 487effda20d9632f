import { oncePer } from '../cache';
import type { Journal } from '../journal/journal';
import { wearsOf } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Wear } from '../records/wear';

/** Computes again only when the bottle or one of its perfume's wears changes. */
export function perBottle<Value>(
  compute: (
    bottle: Bottle,
    ownWears: readonly Wear[],
    perfumeWears: readonly Wear[],
  ) => Value,
): (journal: Journal, bottle: Bottle) => Value {
  const cached = oncePer((bottle: Bottle) =>
    oncePer((wears: readonly Wear[]) =>
      compute(
        bottle,
        wears.filter(wear => wear.bottleId === bottle.id),
        wears,
      ),
    ),
  );
  return (journal, bottle) =>
    cached(bottle)(wearsOf(journal, bottle.perfumeId));
}
