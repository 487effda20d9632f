import { isLow, levelOf } from '../bottles/estimate';
import { bottlesOnHand } from '../bottles/figures';
import type { Journal } from '../journal/journal';
import { bottlesOf } from '../journal/lookups';
import { perfumeByPerfume } from '../journal/perfumeByPerfume';
import { compareByName } from '../library/alphabet';
import type { Bottle } from '../records/bottle';
import { valuesOf, type Names } from '../records/names';
import type { Perfume } from '../records/perfume';
import { regroup, type Groups } from '../regroup';
import { compareText } from '../text/fold';
import { sectionsOf } from '../sections';
import { isOfKind, type KindFilter } from './shelves';

export type Need = 'gone' | 'low' | 'stocked' | 'maybe';

export const NEED_NAMES: Names<Need> = {
  gone: 'To buy',
  low: 'To buy soon',
  stocked: 'Already restocked',
  maybe: 'Maybe',
};

export interface Wanted {
  perfume: Perfume;
  need: Need;
  /** The empty to go by when buying. */
  bottle: Bottle;
  /** Every empty with the same answer, newest first. */
  empties: readonly Bottle[];
}

type ShoppingList = Groups<Need, Wanted>;

function needFor(journal: Journal, { id }: Perfume): Need {
  const onHand = bottlesOnHand(journal, id);
  if (onHand.length === 0) {
    return 'gone';
  }
  return onHand.every(bottle => isLow(levelOf(journal, bottle)))
    ? 'low'
    : 'stocked';
}

// Minds change, so the latest empty with an answer speaks for the perfume.
function wantedOf(journal: Journal, perfume: Perfume): Wanted[] {
  const answered = bottlesOf(journal, perfume.id)
    .filter(({ status, buyAgain }) => status === 'empty' && buyAgain)
    .reverse()
    .sort((a, b) => compareText(b.emptiedOn ?? '', a.emptiedOn ?? ''));
  const [bottle] = answered;
  if (!bottle || bottle.buyAgain === 'no') {
    return [];
  }
  const need = bottle.buyAgain === 'yes' ? needFor(journal, perfume) : 'maybe';
  const empties = answered.filter(other => other.buyAgain === bottle.buyAgain);
  return [{ perfume, need, bottle, empties }];
}

/** Each perfume worth buying again, once, by name. */
export const shoppingListOf = perfumeByPerfume<Wanted, ShoppingList>(
  wantedOf,
  new Map(),
  (previous, difference) =>
    regroup(
      previous,
      difference,
      wanted => wanted.need,
      (a, b) => compareByName(a.perfume, b.perfume),
    ),
);

/** Those that were emptied as this kind, most needed first. */
export const wantedAs = (list: ShoppingList, kind: KindFilter) =>
  sectionsOf(valuesOf(NEED_NAMES), need =>
    kind === 'any'
      ? list.get(need)
      : list.get(need)?.flatMap(wanted => {
          const bottle = wanted.empties.find(empty => isOfKind(empty, kind));
          return bottle ? { ...wanted, bottle } : [];
        }),
  );
