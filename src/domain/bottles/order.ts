import { oncePer } from '../cache';
import type { Journal } from '../journal/journal';
import { bottlesOf } from '../journal/lookups';
import { kindOf, type Bottle } from '../records/bottle';
import { compareText } from '../text/fold';
import { dayOf } from '../time/stamp';

// The 0 reading of a past empty is only the day that it was typed in.
const firstSeen = ({ readings }: Bottle) =>
  readings?.find(({ pct }) => pct > 0)?.at;

const startOf = (bottle: Bottle) =>
  dayOf(
    bottle.acquiredOn ??
      bottle.openedOn ??
      firstSeen(bottle) ??
      bottle.emptiedOn ??
      '',
  );

/** By the best-known start of each one's life, so an undated one can come last. */
const oldestFirst = oncePer((bottles: readonly Bottle[]) =>
  [...bottles].sort(
    (a, b) =>
      compareText(startOf(a), startOf(b)) ||
      compareText(firstSeen(a) ?? '', firstSeen(b) ?? ''),
  ),
);

/** 2 for a perfume's second bottle. Decants and samples are numbered apart. */
export const placeAmongItsKind = (journal: Journal, bottle: Bottle): number =>
  oldestFirst(bottlesOf(journal, bottle.perfumeId))
    .filter(other => kindOf(other) === kindOf(bottle))
    .findIndex(({ id }) => id === bottle.id) + 1;

const rankOf = ({ status, parted }: Bottle) =>
  ({ in_use: 0, unopened: 1, empty: 2 })[parted ? 'empty' : status];

/** In use, then sealed, then gone, and the newest of each first. */
export const currentFirst = (bottles: readonly Bottle[]): Bottle[] =>
  [...oldestFirst(bottles)].reverse().sort((a, b) => rankOf(a) - rankOf(b));
