import { kindOf, type Bottle, type BottleKind } from '../records/bottle';
import type { Groups } from '../regroup';

export interface Shelf {
  year: number;
  empties: readonly Bottle[];
}

/** With no kind chosen, any will do. */
export const isOfKind = (bottle: Bottle, kinds: readonly BottleKind[]) =>
  kinds.length === 0 || kinds.includes(kindOf(bottle));

/** Newest year first, and the undated last. */
export const shelvesOf = (
  years: Groups<number, Bottle>,
  kinds: readonly BottleKind[] = [],
): Shelf[] =>
  [...years]
    .map(([year, all]) => ({
      year,
      empties: all.filter(bottle => isOfKind(bottle, kinds)),
    }))
    .filter(({ empties }) => empties.length > 0)
    .sort((a, b) => b.year - a.year);
